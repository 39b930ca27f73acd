import { SECOND } from '@maplehound/rules/time';
import { CLOCK_OFFSET_KEY } from '../config/storageKeys';
import { createStore } from '../utils/store';

// A smaller difference is network latency, and applying it would make the time jitter.
const TOLERANCE_MS = 3 * SECOND;

/** Estimates the server's time, so that a wrong device clock cannot misdate a walk. Times are epoch ms. */
export function createServerClock(storage) {
  const offset = createStore(0);
  // After a failed read, the next API response sets `offset`.
  const ready = storage.getItem(CLOCK_OFFSET_KEY).then(
    (storedOffset) => offset.set(Number(storedOffset)),
    () => {},
  );

  return {
    ready,
    offset,
    now: () => Date.now() + offset.get(),
    toServerTime: (deviceTime) => Math.round(deviceTime + offset.get()),

    /** `serverTime` is a response's Server-Time header, and `sentAt` the device time of its request. */
    syncOffset(serverTime, sentAt) {
      const roundTripMs = Date.now() - sentAt;
      const measuredOffset = Math.round(serverTime - sentAt - roundTripMs / 2);
      if (roundTripMs > TOLERANCE_MS || Math.abs(measuredOffset - offset.get()) <= TOLERANCE_MS) return;
      offset.set(measuredOffset);
      storage.setItem(CLOCK_OFFSET_KEY, String(measuredOffset));
    },
  };
}
