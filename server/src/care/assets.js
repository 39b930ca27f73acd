import { readFileSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { colours, markSvg, tones } from '@maplehound/rules/brand';
import express from 'express';

const PUBLIC_DIRECTORY = new URL('public/', import.meta.url);
const stylesheetNames = readdirSync(PUBLIC_DIRECTORY).filter(
  (name) => name.endsWith('.css') && name !== 'shell.css',
);
const readAsset = (name) => readFileSync(new URL(name, PUBLIC_DIRECTORY), 'utf8');
const font = (family, weight) =>
  readFileSync(
    fileURLToPath(import.meta.resolve(`@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`)),
  );

const themeCss = [
  `:root {${Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('')}}`,
  ...Object.entries(tones).map(
    ([name, { foreground, background }]) =>
      `.tone-${name} {color: ${foreground}; background: ${background};}`,
  ),
].join('\n');

const FILES = {
  // shell.css has the base rules, so it comes first in the cascade.
  'care.css': [readAsset('shell.css'), ...stylesheetNames.map(readAsset), themeCss].join('\n'),
  'refresh.js': readAsset('refresh.js'),
  'mark.svg': markSvg,
  'jost-400.woff2': font('jost', 400),
  'jost-600.woff2': font('jost', 600),
  'playfair-600.woff2': font('playfair-display', 600),
};

export const assets = express.Router();
for (const [name, content] of Object.entries(FILES)) {
  assets.get(`/${name}`, (_request, response) =>
    response.type(name).set('Cache-Control', 'max-age=600').send(content),
  );
}
