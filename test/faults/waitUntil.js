import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `predicate` until it is true. Resolves to false if `signal` aborts first. */
export async function waitUntil(predicate, signal) {
  while (!(await predicate())) {
    if (signal.aborted) return false;
    await delay(POLL_INTERVAL_MS);
  }
  return true;
}
