import { once } from 'node:events';
import { openDatabase } from '@maplehound/server/core/database';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createMovableClock } from '../../dev/standIns/clock.js';

const [{ settings, startAt }] = await once(process, 'message');
const server = createServer({
  settings,
  db: openDatabase(settings.databaseUrl),
  log: createLog({ level: 'silent' }),
  clock: createMovableClock({ startAt }),
  processor: null,
});
process.send(await server.listen({ port: 0, host: '127.0.0.1' }));
process.once('disconnect', () => process.exit());
