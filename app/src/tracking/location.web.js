// Uses navigator.geolocation directly, because expo-location's web watcher can cancel itself.
import { toFix } from './toFix';

const POSITION_OPTIONS = { enableHighAccuracy: true };
const PERMISSION_DENIED = 1;

const requestPosition = (timeout) =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...POSITION_OPTIONS, timeout }),
  );

let fixListener;
let watchId = null;

export const location = {
  // Only a position request opens the permission prompt. Errors other than PERMISSION_DENIED are transient.
  getStatus: () =>
    requestPosition(1000).then(
      () => 'available',
      (error) => (error.code === PERMISSION_DENIED ? 'denied' : 'available'),
    ),

  setFixListener(listener) {
    fixListener = listener;
  },

  async startUpdates() {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => fixListener([toFix(position)]),
      null,
      POSITION_OPTIONS,
    );
  },

  async stopUpdates() {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  },

  getCurrentFix: () => requestPosition(10_000).then(toFix, () => null),
};
