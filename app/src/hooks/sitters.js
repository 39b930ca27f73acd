import { fetchOpenDates, fetchSitter, searchSitters } from '../api/providers';
import { useApiQuery, usePagedQuery } from './server';

export const useSitterSearch = (filters) =>
  usePagedQuery(['search', filters], (http, cursor) => searchSitters(http, { ...filters, cursor }));
export const useSitter = (id) => useApiQuery(['sitters', id], (http) => fetchSitter(http, id));
export const useOpenDates = (id, serviceType) =>
  useApiQuery(['sitters', id, 'dates', serviceType], (http) => fetchOpenDates(http, id, serviceType));
