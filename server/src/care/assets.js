import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { colours, markSvg, tones } from '@maplehound/rules/brand';
import express from 'express';

const read = (file) => readFileSync(new URL(`public/${file}`, import.meta.url), 'utf8');
const font = (family, weight) =>
  readFileSync(
    fileURLToPath(import.meta.resolve(`@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`)),
  );

const themeCss = [
  `:root {${Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('')}}`,
  ...Object.entries(tones).map(
    ([name, { ink, ground }]) => `.tone-${name} {color: ${ink}; background: ${ground};}`,
  ),
].join('\n');

const FILES = {
  'care.css': [read('shell.css'), read('parts.css'), themeCss].join('\n'),
  'refresh.js': read('refresh.js'),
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
