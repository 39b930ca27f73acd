// One server process of a fault run. The processor is remote, so that its records outlive a SIGKILL.
import { openDatabase } from '@maplehound/server/core/database';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createProcessorClient } from './remoteProcessor.js';
import { openSharedClock } from './sharedClock.js';

process.once('disconnect', () => process.exit());

const { settings, processorUrl, clockPath } = JSON.parse(process.env.FAULT_RUN_CONFIG);
const log = createLog({ level: 'warn' });
const server = createServer({
  settings,
  log,
  db: openDatabase(settings.databaseUrl, { log }),
  clock: openSharedClock(clockPath),
  processor: createProcessorClient(processorUrl),
});
process.send(await server.listen({ port: 0, host: '127.0.0.1' }));
server.startSweeping();
