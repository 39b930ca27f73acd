import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { toFix } from './toFix';

const TASK_NAME = 'maplehound-walk';

const UPDATE_OPTIONS = {
  // Android requires both timeInterval and distanceInterval to pass, and iOS ignores timeInterval. So request
  // every fix, and let the route filter apply "15 s or 20 m".
  accuracy: Location.Accuracy.Highest,
  timeInterval: 5000,
  distanceInterval: 0,
  // With the default (true), iOS stops updates permanently once the walker stands still.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, "while using the app" permission is enough.
  foregroundService: {
    notificationTitle: 'Walk in progress',
    notificationBody: 'Maplehound is recording the route until you end the walk.',
  },
};

/** Resolves to 'denied', 'off', 'approximate' or 'available'. The OS reports the middle two as granted. */
async function getStatus({ shouldPrompt }) {
  const permission = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  return permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'available';
}

export const location = {
  getStatus,

  /** Must be called while the bundle loads, because TaskManager unregisters a task that is not defined by then. */
  setFixListener(listener) {
    TaskManager.defineTask(TASK_NAME, async ({ data }) => listener(data?.locations?.map(toFix) ?? []));
  },

  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  /** Resolves to one fix, or null if location is denied or unavailable. */
  async getCurrentFix() {
    if (['denied', 'off'].includes(await getStatus({ shouldPrompt: true }))) return null;
    return Location.getCurrentPositionAsync().then(toFix, () => null);
  },
};
