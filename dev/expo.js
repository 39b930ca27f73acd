import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// Without these, the CLI calls Expo's servers and downloads DevTools.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI with `args` in `cwd`, by default the dev project. `env` is added to the environment. */
export const spawnExpo = (args, env, { stdout = 'inherit', cwd = import.meta.dirname } = {}) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
