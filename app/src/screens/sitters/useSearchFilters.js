import { datePart } from '@maplehound/rules/time';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../../context/runtime';
import { useCity, useMe } from '../../hooks/account';
import { getLatestSearchFilters } from '../../hooks/sitters';
import { toDeviceStamp } from '../../utils/localTime';
import { parseStaySelection } from '../requests/staySelection';
import { NO_DATES, createFilters } from './searchFilters';

const parseFilters = (params) => (params?.serviceType ? createFilters(parseStaySelection(params)) : null);

/**
 * Returns the Search tab's `filters`, `updateFilters(changes)` and `today`, the date in the owner's city. Route
 * params start a new search. Without them the latest cached search is restored, so that it shows offline.
 */
export function useSearchFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const queryClient = useQueryClient();
  const { clock } = useRuntime();
  const { city } = useMe();
  const today = datePart(useCity(city)?.now ?? toDeviceStamp(clock.now()));

  const [filters, setFilters] = useState(
    () => parseFilters(params) ?? getLatestSearchFilters(queryClient) ?? createFilters({}),
  );
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setFilters(parseFilters(params) ?? filters);
  }

  function updateFilters(changes) {
    setFilters((previous) => ({ ...previous, ...changes }));
    // Otherwise a browser reload would restart the search that the params describe.
    if (params?.serviceType) navigation.replaceParams({});
  }

  return { filters: { ...filters, city, ...(filters.startDate < today && NO_DATES) }, updateFilters, today };
}
