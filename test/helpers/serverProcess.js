import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Forks a server process that shares the database, the processor's records and the current time of `backend`. */
export async function startServerProcess(backend) {
  const child = fork(new URL('serverProcessMain.js', import.meta.url), { execArgv: [] });
  const exited = once(child, 'exit');
  backend.onClose(() => (child.kill('SIGKILL'), exited));
  child.send({ settings: backend.settings, startAt: +backend.clock.now(), pagesUrl: backend.standInUrl });
  const [{ port }] = await once(child, 'message');
  return { child, url: `http://localhost:${port}` };
}
