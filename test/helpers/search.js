import { moveBy } from '@maplehound/rules/geo';
import { addSitter } from './users.js';

export const TORONTO = { lat: 43.653, lng: -79.384 };

export const getIds = (rows) => rows.map(({ id }) => id);

/** Like `addSitter`, with the public position set to exactly `position`. */
export const addSitterAt = (backend, position, { profile, ...options } = {}) =>
  addSitter(backend, { ...options, profile: { shownLat: position.lat, shownLng: position.lng, ...profile } });

/** Adds "Sitter1" to "Sitter{count}", with no open dates, 100 m apart in a line north of `origin`. */
export const addSitterLine = (backend, count, origin = TORONTO) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      addSitterAt(backend, moveBy(origin, (index + 1) * 100, 0), {
        displayName: `Sitter${index + 1}`,
        open: null,
      }),
    ),
  );

/** Follows `nextCursor` to the last page, and resolves to the items of all pages. */
export async function fetchAllResults(owner, filters = {}) {
  const { items, nextCursor } = await owner.ok.get(`/providers/search?${new URLSearchParams(filters)}`);
  return nextCursor
    ? [...items, ...(await fetchAllResults(owner, { ...filters, cursor: nextCursor }))]
    : items;
}
