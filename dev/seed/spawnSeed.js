import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Seeds `databaseUrl` in a child process, because the seed moves the clock and enables sharp's SVG decoder. */
export async function spawnSeed(databaseUrl, stdout = 'inherit') {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'run.js')], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`The seed exited with code ${exitCode}.`);
}
