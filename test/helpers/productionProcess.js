import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');
// Entry points read .env from the working directory, so this keeps a developer's own settings out.
const WORKING_DIRECTORY = import.meta.dirname;

export const STAND_IN_ADAPTER_PATH = path.join(
  import.meta.dirname,
  '../../dev/standIns/processor/adapter.js',
);

/** Runs `entryPath`, relative to server/, with only `env`. Rejects with `{ code, stderr }` on failure. */
export const runEntryPoint = (entryPath, env, args = []) =>
  promisify(execFile)(process.execPath, [path.join(SERVER_DIRECTORY, entryPath), ...args], {
    cwd: WORKING_DIRECTORY,
    env,
  });

export const buildProductionEnv = ({ settings }) => ({
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name))),
  DATABASE_URL: settings.databaseUrl,
  SECRET_KEY: settings.secretKey,
  PUBLIC_URL: settings.publicUrl,
  APP_URL: settings.appUrl,
  SMTP_URL: settings.smtpUrl,
  MAIL_FROM: settings.mailFrom,
  ON_CALL_EMAIL: settings.onCallEmail,
  SUPPORT_PHONE: settings.supportPhone,
  INSURANCE_POLICY: settings.insurancePolicy,
  INSURANCE_WORDING: settings.insuranceWording,
});

/** Starts server/index.js on the database of `backend` and a free port. `env` adds settings. */
export async function startProductionServer(backend, env) {
  const child = spawn(process.execPath, [path.join(SERVER_DIRECTORY, 'index.js')], {
    cwd: WORKING_DIRECTORY,
    env: { ...buildProductionEnv(backend), PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  backend.onClose(() => {
    child.kill('SIGKILL');
    return exited;
  });

  const lines = createInterface(child.stdout);
  const waitForLog = (message) =>
    new Promise((resolve, reject) => {
      lines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      exited.then(() => reject(new Error(`The server exited before logging "${message}".`)));
    });

  const { port } = await waitForLog('Maplehound is listening');
  return { child, exited, waitForLog, url: `http://127.0.0.1:${port}` };
}
