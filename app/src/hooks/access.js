// Addresses and door codes. They are excluded from the persisted query cache; see runtime/accessCache.js.
import { isWalk } from '@maplehound/rules/bookingStates';
import { ACCESS_AFTER } from '@maplehound/rules/deadlines';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAccess, saveAccess } from '../api/bookings';
import { useRuntime } from '../context/runtime';
import { useMe } from './account';
import { useBookings } from './bookings';
import { useNow } from './device';
import { refetchQueries, useApiMutation, useApiQuery } from './server';
import { useStore } from './useStore';

const HIDDEN_ACCESS = { visible: false };
const getAccessKey = (bookingId) => ['access', bookingId];
const startsWithinOneDay = (walk, now) => Date.parse(walk.start) - now < DAY;

export const refetchAccess = (queryClient) => refetchQueries(queryClient, ['access']);

/** Fetches a booking's access details, and updates the access cache to match. */
function syncAccess({ http, accessCache }, bookingId, { shouldCache }) {
  // A 404 means that the walk was reassigned.
  const fetchAccessOrHidden = () =>
    fetchAccess(http, bookingId).catch((error) =>
      error.status === 404 ? HIDDEN_ACCESS : Promise.reject(error),
    );
  return accessCache.syncEntry(bookingId, fetchAccessOrHidden, { shouldCache });
}

/** Returns `{ visible, address?, accessInstructions? }` for the viewer, or undefined while loading. */
export function useAccess(booking) {
  const runtime = useRuntime();
  const now = useNow();
  const { id } = booking;
  const isWalker = isWalk(booking) && booking.side === 'provider';
  const shouldCache = isWalker && startsWithinOneDay(booking, now);
  const serverQuery = useApiQuery(getAccessKey(id), () => syncAccess(runtime, id, { shouldCache }), {
    gcTime: 0,
  });
  const cacheQuery = useQuery({
    queryKey: [...getAccessKey(id), 'cached'],
    queryFn: () => runtime.accessCache.findEntry(id),
    enabled: isWalker,
    networkMode: 'always',
    gcTime: 0,
  });
  const trackedWalk = useStore(runtime.tracker.trackedWalk);

  const access = serverQuery.data ?? cacheQuery.data ?? undefined;
  // The expiry is enforced offline too, using the local `endedAt` if the server has not received it yet.
  const localEndedAt = trackedWalk?.bookingId === id ? trackedWalk.endedAt : null;
  const expiresAt = localEndedAt ? localEndedAt + ACCESS_AFTER : (access?.keepUntil ?? Infinity);
  return now > expiresAt ? HIDDEN_ACCESS : access;
}

export const useSaveAccess = (bookingId) =>
  useApiMutation(
    'save the instructions',
    (http, access) => saveAccess(http, bookingId, access),
    (queryClient, access) => queryClient.setQueryData(getAccessKey(bookingId), access),
  );

/** Caches the access details of the walker's next 24 hours of walks, and evicts reassigned or expired ones. */
export function usePrefetchWalks() {
  const runtime = useRuntime();
  const { data: jobs, dataUpdatedAt } = useBookings('provider', 'confirmed', {
    enabled: useMe().roles.includes('provider'),
  });

  useEffect(() => {
    async function prefetchWalks() {
      const walkIds = jobs
        .filter((job) => isWalk(job) && startsWithinOneDay(job, runtime.clock.now()))
        .map((job) => job.id);
      const cachedIds = await runtime.accessCache.listBookingIds();
      for (const id of new Set([...cachedIds, ...walkIds]))
        await syncAccess(runtime, id, { shouldCache: true });
    }
    // A network error leaves the cache unchanged. The effect runs again when `jobs` is next fetched.
    if (jobs) prefetchWalks().catch(() => {});
  }, [jobs, dataUpdatedAt, runtime]);

  useEffect(() => {
    // A locked keychain rejects, and the next interval retries.
    const timer = setInterval(() => runtime.accessCache.removeExpired().catch(() => {}), MINUTE);
    return () => clearInterval(timer);
  }, [runtime]);
}
