import { openDatabase, requireMigrated } from './src/core/database.js';
import { createLog } from './src/core/log.js';
import { runCommand } from './src/core/runCommand.js';
import { readSettings } from './src/core/settings.js';
import { createServer } from './src/createServer.js';
import { loadProcessor } from './src/payments/processor.js';

await runCommand(async (env) => {
  const settings = readSettings(env);
  const log = createLog();
  const db = openDatabase(settings.databaseUrl, { log });
  await requireMigrated(db);

  const processor = await loadProcessor(settings.paymentProcessor, env);
  if (!processor) log.warn('PAYMENT_PROCESSOR is not set, so every payment call will answer 503.');

  // The listeners stay registered: npm forwards a signal that the process group has already received.
  const stopRequested = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const server = createServer({ settings, db, log, processor, clock: { now: () => new Date() } });
  const { port } = await server.listen({ port: settings.port, host: settings.host });
  server.startSweeping();
  log.info({ port }, 'Maplehound is listening');

  log.info({ signal: await stopRequested }, 'Maplehound is stopping');
  await server.close();
  await Promise.all([db.destroy(), processor?.close?.()]);
  log.info('Maplehound has stopped');
});
