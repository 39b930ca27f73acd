const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle metres between two `{ lat, lng }`. */
export function metresBetween(a, b) {
  const halfChord =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** The position so many metres north and east. Good for distances within a city. */
export const moveBy = ({ lat, lng }, northM, eastM) => ({
  lat: lat + northM / EARTH_RADIUS_M / RADIANS,
  lng: lng + eastM / (EARTH_RADIUS_M * Math.cos(lat * RADIANS)) / RADIANS,
});
