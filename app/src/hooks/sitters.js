// A live search can hold any number of pages, so its key, 'liveSearch', is not persisted. Only the first page of
// the latest searches is, as a snapshot under ['search', filters].
import { MINUTE } from '@maplehound/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import {
  fetchOpenDates,
  fetchSitter,
  fetchSitterPins,
  fetchSitterReviews,
  searchSitters,
} from '../api/providers';
import { useApiQuery, usePagedQuery } from './server';

const MAX_SEARCH_SNAPSHOTS = 5;
const MAX_INACTIVE_SITTER_QUERIES = 30;
const LIVE_SEARCH_GC_MS = 5 * MINUTE;

/** Returns the queries under `rootKey` that no screen uses, most recently updated first. */
const findInactiveQueries = (queryClient, rootKey) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [rootKey], type: 'inactive' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

function evictOldestQueries(queryClient, rootKey, keepCount) {
  for (const query of findInactiveQueries(queryClient, rootKey).slice(keepCount))
    queryClient.getQueryCache().remove(query);
}

/** Returns the filters of each search snapshot, newest first. */
export const getSnapshotFilters = (queryClient) =>
  findInactiveQueries(queryClient, 'search').map(({ queryKey }) => queryKey[1]);

/** `filters.city` is not sent. It is in the key because the server centres on the account's city. */
export function useSitterSearch(filters, options) {
  const queryClient = useQueryClient();
  const { city, ...params } = filters;
  const snapshotKey = ['search', filters];

  async function fetchPage(http, cursor) {
    const page = await searchSitters(http, { ...params, cursor });
    // The device's position may be the owner's home, so a search with one is never persisted.
    if (!cursor && filters.lat === undefined) {
      queryClient.setQueryData(snapshotKey, { pages: [page], pageParams: [null] });
      evictOldestQueries(queryClient, 'search', MAX_SEARCH_SNAPSHOTS);
    }
    return page;
  }

  return usePagedQuery(['liveSearch', 'list', filters], fetchPage, {
    gcTime: LIVE_SEARCH_GC_MS,
    initialData: () => queryClient.getQueryData(snapshotKey),
    initialDataUpdatedAt: () => queryClient.getQueryState(snapshotKey).dataUpdatedAt,
    ...options,
  });
}

export function useSitterPins(filters, options) {
  const { city, sort, ...params } = filters;
  return useApiQuery(['liveSearch', 'pins', city, params], (http) => fetchSitterPins(http, params), {
    gcTime: LIVE_SEARCH_GC_MS,
    ...options,
  });
}

export function useSitter(id) {
  const queryClient = useQueryClient();
  return useApiQuery(['sitters', id], (http) => {
    evictOldestQueries(queryClient, 'sitters', MAX_INACTIVE_SITTER_QUERIES);
    return fetchSitter(http, id);
  });
}

export const useSitterReviews = (id) =>
  usePagedQuery(['sitters', id, 'reviews'], (http, cursor) => fetchSitterReviews(http, id, cursor));

export const useOpenDates = (id, serviceType) =>
  useApiQuery(['sitters', id, 'dates', serviceType], (http) => fetchOpenDates(http, id, serviceType));
