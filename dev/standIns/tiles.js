import express from 'express';
import { BLOCK } from './streetGrid.js';

const TILE_PX = 256;
const STREET_LEVEL_ZOOM = 15;
const PAINT = { land: '#EBECE4', street: '#FFFFFF', avenue: '#FAF0CD', park: '#D2E6BC', pond: '#C3DEEE' };

const between = (from, to) =>
  Array.from({ length: Math.ceil(to) - Math.floor(from) + 1 }, (_, index) => Math.floor(from) + index);
const scatter = (row, column) =>
  (Math.imul(Math.imul(row, 73856093) ^ Math.imul(column, 19349663), 2654435761) >>> 8) % 100;

/** One Web Mercator tile. Further out, only every second, fourth, eighth… street is drawn. */
function drawTile(zoom, tileX, tileY) {
  const tiles = 2 ** zoom;
  const spacing = 2 ** Math.max(0, STREET_LEVEL_ZOOM - zoom);
  const [latStep, lngStep] = [BLOCK.lat * spacing, BLOCK.lng * spacing];
  const lngAt = (x) => (x / tiles) * 360 - 180;
  const latAt = (y) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tiles))) * 180) / Math.PI;
  const xOf = (column) => (((column * lngStep + 180) / 360) * tiles - tileX) * TILE_PX;
  const yOf = (row) =>
    (((1 - Math.asinh(Math.tan((row * latStep * Math.PI) / 180)) / Math.PI) / 2) * tiles - tileY) * TILE_PX;
  const columns = between(lngAt(tileX) / lngStep, lngAt(tileX + 1) / lngStep);
  const rows = between(latAt(tileY + 1) / latStep, latAt(tileY) / latStep);

  const parks = rows.flatMap((row) =>
    columns
      .filter((column) => scatter(row, column) < 12)
      .map((column) => {
        const [x, y, width, height] = [
          xOf(column),
          yOf(row + 1),
          xOf(column + 1) - xOf(column),
          yOf(row) - yOf(row + 1),
        ];
        const pond = `<ellipse cx="${x + width / 2}" cy="${y + height / 2}" rx="${width / 3.4}" ry="${height / 5}" fill="${PAINT.pond}"/>`;
        return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${PAINT.park}"/>${scatter(row, column) < 4 ? pond : ''}`;
      }),
  );
  const width = 4 * 2 ** Math.max(0, zoom - STREET_LEVEL_ZOOM);
  const street = (index, path) =>
    `<path d="${path}" stroke="${index % 8 ? PAINT.street : PAINT.avenue}" stroke-width="${width}"/>`;
  const streets = [
    ...columns.map((column) => street(column, `M${xOf(column)} 0v${TILE_PX}`)),
    ...rows.map((row) => street(row, `M0 ${yOf(row)}h${TILE_PX}`)),
  ];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}">
    <rect width="100%" height="100%" fill="${PAINT.land}"/>${parks.join('')}${streets.join('')}</svg>`;
}

export const tilePages = express.Router().get('/tiles/:zoom/:x/:y', ({ params }, response) =>
  response
    .type('svg')
    .set('Cache-Control', 'max-age=3600')
    .send(drawTile(Number(params.zoom), Number(params.x), Number(params.y))),
);
