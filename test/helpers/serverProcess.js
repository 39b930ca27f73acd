import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Another real server process on the backend's database, with its clock set to the backend's. */
export async function startServerProcess(backend) {
  const child = fork(new URL('serverProcessMain.js', import.meta.url), { execArgv: [] });
  const exited = once(child, 'exit');
  backend.onClose(() => (child.kill('SIGKILL'), exited));
  child.send({ settings: backend.settings, startAt: +backend.clock.now() });
  const [{ port }] = await once(child, 'message');
  return { child, url: `http://localhost:${port}` };
}
