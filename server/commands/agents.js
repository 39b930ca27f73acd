import { addAgent, listAgents, removeAgent } from '../src/care/agents.js';
import { openDatabase, requireMigrated } from '../src/core/database.js';
import { runCommand } from '../src/core/runCommand.js';
import { readDatabaseUrl } from '../src/core/settings.js';

const USAGE = 'Use: npm run agents -- add EMAIL NAME | remove EMAIL | list';

await runCommand(async (env) => {
  const [action, email, ...name] = process.argv.slice(2);
  if (!['add', 'remove', 'list'].includes(action)) throw new Error(USAGE);
  const ctx = { db: openDatabase(readDatabaseUrl(env)), clock: { now: () => new Date() } };
  await requireMigrated(ctx.db);

  if (action === 'add') await addAgent(ctx, { email, name: name.join(' ') });
  if (action === 'remove') await removeAgent(ctx, { email });
  const agents = await listAgents(ctx);
  console.log(agents.map((agent) => `${agent.name} <${agent.email}>`).join('\n') || 'There are no agents.');
  await ctx.db.destroy();
});
