// `npm run dev`: the API, the stand-ins and the Expo dev server. Pass --phone to serve the local network.
import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startBackend } from './backend.js';
import { createControlRouter } from './control/router.js';
import { readDevState } from './devState.js';
import { spawnExpo } from './expo.js';
import { DATABASE_URL, ensureDatabase } from './postgres.js';
import { spawnSeed } from './seed/spawnSeed.js';
import { createMovableClock } from './standIns/clock.js';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? exitWithError('--phone needs a network interface with an IPv4 address.');
}

async function readFreePort(variableName, defaultPort, host) {
  const port = Number(process.env[variableName] ?? defaultPort);
  try {
    const probe = net.createServer().listen(port, host);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    exitWithError(`Port ${port} is not available (${error.code}). Set ${variableName} to a free port.`);
  }
  return port;
}

const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
const host = phone ? '0.0.0.0' : '127.0.0.1';
const hostname = phone ? getLanAddress() : 'localhost';
const apiPort = await readFreePort('PORT', 3000, host);
const standInPort = await readFreePort('STAND_IN_PORT', 3001, host);
const appPort = await readFreePort('APP_PORT', 8081, host);
const appUrl = `http://${hostname}:${appPort}`;

await ensureDatabase(DATABASE_URL).catch((error) =>
  exitWithError(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL, such as postgres://user:password@localhost/maplehound_dev`,
  ),
);

await spawnSeed(DATABASE_URL).catch((error) => exitWithError(error.message));

const clock = createMovableClock();
const backend = await startBackend({
  databaseUrl: DATABASE_URL,
  clock,
  appUrl,
  host,
  hostname,
  apiPort,
  standInPort,
});
clock.advance((await readDevState(backend.db)).clockOffsetMs);
backend.site.app.use('/control', createControlRouter(backend));
backend.server.startSweeping();

const expo = spawnExpo(['start', phone ? '--lan' : '--localhost', '--port', String(appPort)], {
  PUBLIC_URL: backend.apiUrl,
  STAND_IN_URL: backend.standInUrl,
  // Otherwise the first calendar and the first map each wait for a bundle of their own.
  EXPO_NO_METRO_LAZY: '1',
});
process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());

console.log(`
Maplehound is running. The first page load builds the app, which can take a minute. Ctrl-C stops it.

  App        ${appUrl}  (open "Demo controls" at the bottom to sign in)
  Care tool  ${backend.apiUrl}/care
  Inbox      ${backend.standInUrl}/inbox
  API        ${backend.apiUrl}/health
`);

const [exitCode] = await once(expo, 'exit');
await backend.close();
process.exit(exitCode ?? 0);
