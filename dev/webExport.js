import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { spawnExpo } from './expo.js';
import { startSite } from './standIns/site.js';

/** Exports a minified web bundle to `outputPath` within `projectDirectory`. Resolves to its absolute path. */
export async function exportWebBundle(projectDirectory, outputPath) {
  const args = ['export', '--platform', 'web', '--output-dir', outputPath];
  const [exitCode] = await once(spawnExpo(args, {}, { stdout: 'ignore', cwd: projectDirectory }), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  return path.join(projectDirectory, outputPath);
}

/** Exports the dev entry point, and serves it on a free loopback port. */
export async function serveWebExport() {
  const outputDirectory = await exportWebBundle(import.meta.dirname, 'dist');
  const site = await startSite();
  site.app.use(express.static(outputDirectory));
  site.app.use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  return { url: `http://localhost:${site.port}`, close: site.close };
}
