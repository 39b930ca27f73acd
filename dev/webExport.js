import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { spawnExpo } from './expo.js';
import { startSite } from './standIns/site.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/** Exports the dev entry point as a minified web bundle, and serves it on a free loopback port. */
export async function serveWebExport() {
  const [exitCode] = await once(
    spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {}, 'ignore'),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const site = await startSite();
  site.app.use(express.static(OUTPUT_DIRECTORY));
  site.app.use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  return { url: `http://localhost:${site.port}`, close: site.close };
}
