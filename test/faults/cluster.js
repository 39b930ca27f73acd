import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const SERVER_NAMES = ['fault_server_1', 'fault_server_2'];

/** Starts two server processes, and restarts each one whenever it is killed. */
export async function startCluster({ backend, report }, processorUrl) {
  const config = { settings: backend.settings, processorUrl, clockPath: backend.clock.filePath };
  const servers = new Map();
  let isStopping = false;

  function countLogLine(line) {
    // A SIGKILL can truncate the last line, so it is not parsed as JSON.
    if (line.includes('"table":"notices"')) report.addCount('effects', 'e-mail attempts failed');
    if (line.includes('did not answer in time')) report.addCount('effects', 'processor calls timed out');
  }

  /** Resolves when the process is listening or has exited. */
  function startServer(name) {
    const child = fork(new URL('serverMain.js', import.meta.url), {
      execArgv: [],
      env: { ...process.env, PGAPPNAME: name, FAULT_RUN_CONFIG: JSON.stringify(config) },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const server = { name, child, url: null, exited: once(child, 'exit') };
    servers.set(name, server);
    createInterface(child.stdout).on('line', countLogLine);
    child.once('message', ({ port }) => (server.url = `http://127.0.0.1:${port}`));
    child.once('exit', (exitCode, signal) => {
      if (!child.killed) report.addViolation('server process crashed', `${name}: ${exitCode ?? signal}`);
      if (server.url && !isStopping) startServer(name);
    });
    return Promise.race([once(child, 'message'), server.exited]);
  }

  backend.onClose(async () => {
    isStopping = true;
    for (const { child, exited } of servers.values()) {
      child.kill('SIGKILL');
      await exited;
    }
  });
  await Promise.all(SERVER_NAMES.map(startServer));

  const getLiveServers = () => [...servers.values()].filter(({ url, child }) => url && !child.killed);
  let requestCount = 0;

  return {
    getLiveServers,
    /** Alternates between the live processes, as a load balancer does. */
    getNextUrl() {
      const liveServers = getLiveServers();
      requestCount += 1;
      return liveServers[requestCount % liveServers.length].url;
    },
  };
}
