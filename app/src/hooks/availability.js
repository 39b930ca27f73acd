import { useIsFocused } from '@react-navigation/native';
import {
  fetchCalendar,
  fetchOfferedServices,
  fetchWalkHours,
  saveWalkHours,
  updateCalendar,
} from '../api/availability';
import { patchQuery, refetchQueries, useApiMutation, useApiQuery } from './server';

const SERVICES_KEY = ['availability', 'services'];
const WALK_HOURS_KEY = ['walkHours'];
const CALENDARS_KEY = ['availability', 'calendar'];
const getCalendarKey = (serviceType) => [...CALENDARS_KEY, serviceType];

export const refetchCalendars = (queryClient) => refetchQueries(queryClient, CALENDARS_KEY);

/** Refetches when the screen regains focus, because tabs stay mounted while the provider edits their services. */
export const useOfferedServices = () =>
  useApiQuery(SERVICES_KEY, fetchOfferedServices, { subscribed: useIsFocused(), staleTime: 0 });

export const useCalendar = (serviceType) =>
  useApiQuery(getCalendarKey(serviceType), (http) => fetchCalendar(http, serviceType));

export const useWalkHours = () => useApiQuery(WALK_HOURS_KEY, fetchWalkHours);

function cacheAvailability(queryClient, queryKey, data) {
  patchQuery(queryClient, queryKey, () => data);
  refetchQueries(queryClient, SERVICES_KEY);
}

export const useUpdateCalendar = () =>
  useApiMutation('change your dates', updateCalendar, (queryClient, calendar, { serviceType }) =>
    cacheAvailability(queryClient, getCalendarKey(serviceType), calendar),
  );

export const useSaveWalkHours = () =>
  useApiMutation('save your hours', saveWalkHours, (queryClient, hours) =>
    cacheAvailability(queryClient, WALK_HOURS_KEY, hours),
  );
