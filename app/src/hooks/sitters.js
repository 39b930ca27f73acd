import {
  fetchOpenDates,
  fetchSitter,
  fetchSitterPins,
  fetchSitterReviews,
  searchSitters,
} from '../api/providers';
import { useApiQuery, usePagedQuery } from './server';

// The device's position may be the owner's home, so a search with one has a root key that is not persisted.
const getRootKey = (filters) => (filters.lat === undefined ? 'search' : 'nearbySearch');

/** Returns the filters of the most recently loaded search that is persisted, or undefined if there is none. */
export const getLatestSearchFilters = (queryClient) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['search', 'list'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)[0]?.queryKey[2];

/** `filters.city` is not sent. It is in the key because the server centres on the account's city. */
export function useSitterSearch(filters, options) {
  const { city, ...params } = filters;
  const fetchPage = (http, cursor) => searchSitters(http, { ...params, cursor });
  return usePagedQuery([getRootKey(filters), 'list', filters], fetchPage, options);
}

export function useSitterPins(filters, options) {
  const { city, sort, ...params } = filters;
  return useApiQuery(
    [getRootKey(filters), 'pins', city, params],
    (http) => fetchSitterPins(http, params),
    options,
  );
}

export const useSitter = (id) => useApiQuery(['sitters', id], (http) => fetchSitter(http, id));

export const useSitterReviews = (id) =>
  usePagedQuery(['sitters', id, 'reviews'], (http, cursor) => fetchSitterReviews(http, id, cursor));

export const useOpenDates = (id, serviceType) =>
  useApiQuery(['sitters', id, 'dates', serviceType], (http) => fetchOpenDates(http, id, serviceType));
