import { randomBytes } from 'node:crypto';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createDatabase, dropDatabase, siblingUrl } from '../../dev/postgres.js';
import { createMovableClock } from '../../dev/standIns/clock.js';
import { startBackend } from '../../dev/backend.js';

/** Thursday, 10 a.m. in Toronto. */
export const TEST_START = '2027-01-07T15:00:00Z';

/** The real server on a throwaway database, with a clock that the test moves. Nothing sweeps until asked. */
export async function startTestBackend({
  ticking = false,
  appUrl = 'http://app.localhost',
  ...options
} = {}) {
  const databaseUrl = siblingUrl(`maplehound_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl);
  const logLines = [];
  const log = createLog({ destination: { write: (line) => logLines.push(line) } });
  const clock = createMovableClock({ startAt: TEST_START, ticking });
  const backend = await startBackend({ databaseUrl, clock, appUrl, log, ...options });
  const cleanups = [];

  return {
    ...backend,
    logLines,
    onClose: (cleanup) => cleanups.push(cleanup),
    sweep: backend.server.sweepOnce,

    async sweepAt(instant) {
      clock.set(instant);
      await backend.server.sweepOnce();
    },

    /** The address of one more server on the same database, with any parts replaced. */
    async startExtraServer(parts) {
      const server = createServer({ ...backend.parts, ...parts });
      cleanups.push(server.close);
      return `http://localhost:${(await server.listen({ port: 0, host: '127.0.0.1' })).port}`;
    },

    async close() {
      for (const cleanup of cleanups.reverse()) await cleanup();
      await backend.close();
      await dropDatabase(databaseUrl);
    },
  };
}
