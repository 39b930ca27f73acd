import { readFileSync, renameSync, writeFileSync } from 'node:fs';

// Shortens the server's retry delays: 10 s for a payment operation and 1 min for an e-mail.
const CLOCK_RATE = 10;

/** An accelerated clock whose origin is stored at `filePath`, so that `set` applies to every process at once. */
export const openSharedClock = (filePath) => ({
  filePath,
  now() {
    const { businessTime, systemTime } = JSON.parse(readFileSync(filePath, 'utf8'));
    return new Date(businessTime + (Date.now() - systemTime) * CLOCK_RATE);
  },
  set(instant) {
    const origin = { businessTime: +new Date(instant), systemTime: Date.now() };
    writeFileSync(`${filePath}.next`, JSON.stringify(origin));
    renameSync(`${filePath}.next`, filePath);
  },
});
