import { DAY } from '@maplehound/rules/time';
import { isAccessDenied } from '../utils/isAccessDenied';

export const CACHE_MAX_AGE_MS = 14 * DAY;
/** Android's AsyncStorage cannot read a value over about 2 MB, and shares 6 MB in total with the outbox. */
export const CACHE_MAX_BYTES = 1_000_000;
const MAX_PERSISTED_PAGES = 3;

/** The `queryKey[0]` values that are kept first when the cache is full, in order of priority. */
const PRIORITY_QUERY_ROOTS = [
  'me',
  'config',
  'cities',
  'approvalStatus',
  'dogs',
  'bookings',
  'conversations',
];
/** Allowlist of `queryKey[0]` values that are persisted. Addresses, door codes and routes are excluded. */
const PERSISTED_QUERY_ROOTS = [
  ...PRIORITY_QUERY_ROOTS,
  'search',
  'sitters',
  'availability',
  'walkHours',
  'payouts',
  'notices',
  'tickets',
];

// The default predicate drops a query whose last refetch failed, which is every query when offline.
export const shouldDehydrateQuery = ({ queryKey, state }) =>
  PERSISTED_QUERY_ROOTS.includes(queryKey[0]) &&
  !isAccessDenied(state) &&
  Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;

const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

function getPriorityIndex({ queryKey }) {
  const index = PRIORITY_QUERY_ROOTS.indexOf(queryKey[0]);
  return index === -1 ? PRIORITY_QUERY_ROOTS.length : index;
}

const compareQueries = (a, b) =>
  getPriorityIndex(a) - getPriorityIndex(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

const truncatePages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MAX_PERSISTED_PAGES),
  pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
});

/** Errors are dropped, because JSON loses their `message`. */
function compactQuery({ state, ...query }) {
  const data = state.data?.pageParams ? truncatePages(state.data) : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** Returns JSON of at most CACHE_MAX_BYTES. The least recently updated queries of the lowest priority are omitted. */
export function serializeCache(persistedClient) {
  const queries = [];
  const boundedClient = { ...persistedClient, clientState: { mutations: [], queries } };
  let remainingBytes = CACHE_MAX_BYTES - countJsonBytes(boundedClient);

  for (const query of persistedClient.clientState.queries.map(compactQuery).sort(compareQueries)) {
    const byteCount = countJsonBytes(query) + ','.length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify(boundedClient);
}
