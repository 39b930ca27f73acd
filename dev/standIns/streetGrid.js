// An endless grid of streets. The demo tiles draw it, and simulated walks follow it.
import { metresBetween } from '@maplehound/rules/geo';

export const BLOCK = { lat: 0.001, lng: 0.0013 };

// Blocks north and east from the door, out around a park and home again.
const CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [2, 1],
  [2, 2],
  [3, 2],
  [3, 4],
  [1, 4],
  [1, 5],
  [-1, 5],
  [-1, 2],
  [0, 2],
  [0, 0],
];

/** The position so many metres into a loop that starts at the crossing nearest `home`. */
export function positionOnLoop(home, metres) {
  const [row, column] = [Math.round(home.lat / BLOCK.lat), Math.round(home.lng / BLOCK.lng)];
  const corners = CORNERS.map(([north, east]) => ({
    lat: (row + north) * BLOCK.lat,
    lng: (column + east) * BLOCK.lng,
  }));
  let left = metres;
  for (let leg = 0; ; leg = (leg + 1) % (corners.length - 1)) {
    const [from, to] = corners.slice(leg);
    const length = metresBetween(from, to);
    const share = left / length;
    if (share <= 1)
      return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
    left -= length;
  }
}
