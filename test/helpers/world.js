import { randomBytes } from 'node:crypto';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createDatabase, dropDatabase, siblingUrl } from '../../dev/postgres.js';
import { createMovableClock } from '../../dev/standIns/clock.js';
import { startWorld } from '../../dev/world.js';

/** Thursday, 10 a.m. in Toronto. */
export const TEST_START = '2027-01-07T15:00:00Z';

/** The real server on a throwaway database, with a clock that the test moves. Nothing sweeps until asked. */
export async function startTestWorld({ ticking = false, appUrl = 'http://app.localhost', ...options } = {}) {
  const databaseUrl = siblingUrl(`maplehound_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl);
  const logLines = [];
  const log = createLog({ destination: { write: (line) => logLines.push(line) } });
  const clock = createMovableClock({ startAt: TEST_START, ticking });
  const world = await startWorld({ databaseUrl, clock, appUrl, log, ...options });
  const cleanUps = [];

  return {
    ...world,
    logLines,
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    sweep: world.server.sweepOnce,

    async sweepAt(instant) {
      clock.set(instant);
      await world.server.sweepOnce();
    },

    /** The address of one more server on the same database, with any parts replaced. */
    async anotherServer(parts) {
      const server = createServer({ ...world.parts, ...parts });
      cleanUps.push(server.close);
      return `http://localhost:${(await server.listen({ port: 0, host: '127.0.0.1' })).port}`;
    },

    async close() {
      for (const cleanUp of cleanUps.reverse()) await cleanUp();
      await world.close();
      await dropDatabase(databaseUrl);
    },
  };
}
