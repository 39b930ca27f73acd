import { once } from 'node:events';
import { openDatabase } from '@maplehound/server/core/database';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createMovableClock } from '../../dev/standIns/clock.js';
import { createStandInProcessor } from '../../dev/standIns/processor/processor.js';

const [{ settings, startAt, pagesUrl }] = await once(process, 'message');
const db = openDatabase(settings.databaseUrl);
const clock = createMovableClock({ startAt });
const server = createServer({
  settings,
  db,
  log: createLog({ level: 'silent' }),
  clock,
  processor: await createStandInProcessor({ db, clock, pagesUrl }),
});
process.send(await server.listen({ port: 0, host: '127.0.0.1' }));
process.once('disconnect', () => process.exit());
