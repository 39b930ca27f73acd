import { openDatabase } from '../src/core/database.js';
import { runCommand } from '../src/core/runCommand.js';
import { readDatabaseUrl } from '../src/core/settings.js';

await runCommand(async (env) => {
  const db = openDatabase(readDatabaseUrl(env));
  const [, applied] = await db.migrate.latest();
  console.log(applied.length ? `Applied ${applied.join(', ')}.` : 'The database is up to date.');
  await db.destroy();
});
