import { MAX_MONTHS_AHEAD } from '@maplehound/rules/limits';
import { publicName } from '@maplehound/rules/names';
import { UUID_PATTERN } from '@maplehound/rules/schemas/fields';
import { LARGE_DOG_KG, MAX_MAP_PINS, MAX_RATE_FILTER_CENTS } from '@maplehound/rules/schemas/search';
import { lastBookableDate } from '@maplehound/rules/time';
import { invalid } from '../core/errors.js';
import { NIL_UUID, badCursor, toPage } from '../core/paging.js';
import { localDate } from '../core/zones.js';
import { photoLinks } from '../photos/links.js';
import { selectPageByDistance, selectPageByRating, selectPins } from './searchQueries.js';

const CURSOR_PATTERN = /^([a-z]+)_(\d{1,6}(?:\.\d{1,24})?(?:e-\d\d?)?)_(\d{1,9})_(.+)$/;

/** `initialValue` sorts before every row. */
const SORTS = {
  distance: { selectPage: selectPageByDistance, initialValue: -1, getValue: (row) => row.distanceM },
  rating: { selectPage: selectPageByRating, initialValue: 6, getValue: (row) => row.rating ?? 0 },
};

const formatCursor = (sort, row) => [sort, SORTS[sort].getValue(row), row.reviewCount, row.id].join('_');

function parseCursor(sort, cursor) {
  if (!cursor) return { afterValue: SORTS[sort].initialValue, afterReviewCount: 0, afterId: NIL_UUID };
  const [, cursorSort, afterValue, afterReviewCount, afterId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (cursorSort !== sort || !UUID_PATTERN.test(afterId)) throw badCursor();
  return { afterValue, afterReviewCount, afterId };
}

/** A search can span time zones, so this rejects only the dates that no Canadian city can book. */
function assertBookableDates(now, { startDate, endDate }) {
  if (startDate < localDate(now, 'America/Vancouver'))
    throw invalid({ startDate: 'That day has passed. Choose new dates.' });
  if (endDate > lastBookableDate(localDate(now, 'America/St_Johns')))
    throw invalid({ endDate: `You can search up to ${MAX_MONTHS_AHEAD} months ahead.` });
}

/** Runs `selectRows` on the search pool, with `filters` and the optional `keyset` as its bindings. */
function runSearchQuery(ctx, selectRows, { user, filters, keyset }) {
  if (filters.startDate) assertBookableDates(ctx.clock.now(), filters);
  const bindings = {
    userId: user.id,
    city: user.city,
    lat: filters.lat ?? null,
    lng: filters.lng ?? null,
    radiusM: filters.radiusKm * 1000,
    serviceType: filters.serviceType,
    startDate: filters.startDate ?? null,
    endDate: filters.endDate ?? null,
    minRateCents: filters.minRateCents ?? 0,
    maxRateCents: filters.maxRateCents ?? MAX_RATE_FILTER_CENTS,
    minWeightKg: filters.acceptsLargeDogs ? LARGE_DOG_KG : 0,
    hasYard: filters.hasYard,
    allowsOtherPets: !filters.noOtherPets,
    ...keyset,
  };
  return selectRows({ db: ctx.searchDb }, bindings);
}

function presentResult(ctx, row) {
  return {
    id: row.id,
    name: publicName(row.displayName),
    photo: photoLinks(ctx, row.photoId),
    cover: photoLinks(ctx, row.coverId),
    homeType: row.homeType,
    hasYard: row.hasYard,
    otherPets: row.otherPets,
    maxDogWeightKg: row.maxDogWeightKg,
    rating: row.rating,
    reviewCount: row.reviewCount,
    rateCents: row.rateCents,
    distanceM: Math.round(row.distanceM),
  };
}

/** Returns one page of the sitters that match `filters`, the output of searchQuerySchema. */
export async function searchProviders(ctx, user, filters) {
  const { sort, cursor } = filters;
  const keyset = parseCursor(sort, cursor);
  const rows = await runSearchQuery(ctx, SORTS[sort].selectPage, { user, filters, keyset });
  return toPage(rows, {
    present: (row) => presentResult(ctx, row),
    cursorOf: (row) => formatCursor(sort, row),
  });
}

/** Returns the MAX_MAP_PINS nearest matches. `filters.sort` and `filters.cursor` are ignored. */
export async function listMapPins(ctx, user, filters) {
  const rows = await runSearchQuery(ctx, selectPins, { user, filters });
  return { items: rows.slice(0, MAX_MAP_PINS), isTruncated: rows.length > MAX_MAP_PINS };
}
