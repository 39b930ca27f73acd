import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Another real server process on the world's database, with its clock set to the world's. */
export async function startServerProcess(world) {
  const child = fork(new URL('serverProcessMain.js', import.meta.url), { execArgv: [] });
  const exited = once(child, 'exit');
  world.onClose(() => (child.kill('SIGKILL'), exited));
  child.send({ settings: world.settings, startAt: +world.clock.now() });
  const [{ port }] = await once(child, 'message');
  return { child, url: `http://localhost:${port}` };
}
