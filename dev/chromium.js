import { execSync } from 'node:child_process';

function findChromium() {
  try {
    return execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
      encoding: 'utf8',
    }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

/** Returns Playwright's launch options for the system's Chromium. */
export const getLaunchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
});
