// Renders the mark as the app's icons and the e-mails' logo: node dev/drawIcons.js
import { fileURLToPath } from 'node:url';
import { colours, markShapes } from '@maplehound/rules/brand';
import sharp from 'sharp';

// `margin` is in the mark's own units. Android crops an adaptive icon to its middle two thirds.
const PICTURES = {
  'app/assets/icon.png': { size: 1024, margin: 22, background: colours.cream },
  'app/assets/adaptive-icon.png': { size: 1024, margin: 48 },
  'app/assets/splash.png': { size: 512, margin: 4 },
  'app/assets/favicon.png': { size: 64, margin: 0 },
  'server/src/core/mark.png': { size: 96, margin: 0 },
};

for (const [file, { size, margin, background = 'none' }] of Object.entries(PICTURES)) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/><g transform="translate(${margin} ${margin})">${markShapes}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${file}`, import.meta.url)));
}
