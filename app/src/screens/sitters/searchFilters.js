// Filters are the output of searchFilterSchema, plus `city`, `sort` and an optional `lat` and `lng`. An unset
// filter is undefined and never null, so that equal searches have equal query keys.
import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import { formatRate } from '@maplehound/rules/format';
import { MAX_RADIUS_KM, searchFilterSchema } from '@maplehound/rules/schemas/search';
import { SERVICES } from '@maplehound/rules/words';

export const HOME_FILTERS = [
  { name: 'hasYard', label: 'Has yard' },
  { name: 'acceptsLargeDogs', label: 'Accepts large dogs' },
  { name: 'noOtherPets', label: 'No other pets' },
];

export const NO_DATES = { startDate: undefined, endDate: undefined };
export const NO_POSITION = { lat: undefined, lng: undefined };
const NO_PREFERENCES = {
  minRateCents: undefined,
  maxRateCents: undefined,
  hasYard: false,
  acceptsLargeDogs: false,
  noOtherPets: false,
};

/** Returns the default filters for a stay `selection`. */
export const createFilters = (selection) => ({ ...searchFilterSchema.cast(selection), sort: 'distance' });

/** Counts the price range and the home filters that are set. Their chips can be scrolled out of view. */
export const countPreferences = (filters) =>
  [formatRateRange(filters), ...HOME_FILTERS.map(({ name }) => filters[name])].filter(Boolean).length;

/** Returns "$40 – $60", "From $40" or "Up to $60", or null if neither bound is set. */
export function formatRateRange({ minRateCents, maxRateCents }) {
  if (maxRateCents === undefined)
    return minRateCents === undefined ? null : `From ${formatRate(minRateCents)}`;
  if (minRateCents === undefined) return `Up to ${formatRate(maxRateCents)}`;
  return `${formatRate(minRateCents)} – ${formatRate(maxRateCents)}`;
}

/** Returns the next wider search as `{ changes, description }`. Dates are the hardest to move, so they stay longest. */
export function getWidening(filters) {
  if (countPreferences(filters) > 0)
    return {
      changes: { ...NO_PREFERENCES, radiusKm: MAX_RADIUS_KM },
      description: `We’ll look for any home at any price, up to ${MAX_RADIUS_KM} km away.`,
    };
  if (filters.radiusKm < MAX_RADIUS_KM)
    return {
      changes: { radiusKm: MAX_RADIUS_KM },
      description: `We’ll look up to ${MAX_RADIUS_KM} km away.`,
    };
  if (filters.startDate) return { changes: NO_DATES, description: 'We’ll look for sitters on any dates.' };
  if (filters.lat !== undefined)
    return { changes: NO_POSITION, description: `We’ll look around ${filters.city}.` };
  const serviceType = STAY_SERVICES.find((type) => type !== filters.serviceType);
  return {
    changes: { serviceType },
    description: `Nobody offers this here yet. We’ll look for ${SERVICES[serviceType].label.toLowerCase()}.`,
  };
}
