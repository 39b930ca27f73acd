import { PAGE_SIZE } from '@maplehound/rules/limits';
import { HOUR } from '@maplehound/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchBooking } from '../api/bookings';
import { useRuntime } from '../context/runtime';
import { useMe } from './account';
import { getBookingKey, useBookings } from './bookings';
import { useDogs } from './dogs';

const DETAIL_MAX_AGE_MS = HOUR;

// Every booking event invalidates all details, so `isStale` would refetch each of them on each event.
function isDetailCurrent(queryClient, summary) {
  const { data: detail, dataUpdatedAt } = queryClient.getQueryState(getBookingKey(summary.id)) ?? {};
  return (
    detail?.status === summary.status &&
    detail.other?.id === summary.other?.id &&
    Date.now() - dataUpdatedAt < DETAIL_MAX_AGE_MS
  );
}

function usePrefetchUpcomingBookings(role) {
  const { http } = useRuntime();
  const queryClient = useQueryClient();
  const enabled = useMe().roles.includes(role);
  const { data: summaries, dataUpdatedAt } = useBookings(role, 'upcoming', { enabled });

  useEffect(() => {
    for (const summary of summaries?.slice(0, PAGE_SIZE) ?? []) {
      if (isDetailCurrent(queryClient, summary)) continue;
      queryClient.prefetchQuery({
        queryKey: getBookingKey(summary.id),
        queryFn: () => fetchBooking(http, summary.id),
      });
    }
  }, [summaries, dataUpdatedAt, http, queryClient]);
}

/** Caches the user's dogs and next bookings, so that they open offline even if they were never opened online. */
export function useOfflinePrefetch() {
  useDogs({ enabled: useMe().roles.includes('owner') });
  usePrefetchUpcomingBookings('owner');
  usePrefetchUpcomingBookings('provider');
}
