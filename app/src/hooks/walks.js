import { EVENTS } from '@maplehound/rules/events';
import { mergeEvent, mergePoints, routeDistance } from '@maplehound/rules/route';
import { HOUR, MINUTE, timePart } from '@maplehound/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAccess, fetchBooking } from '../api/bookings';
import { fetchDogs } from '../api/dogs';
import { fetchWalk } from '../api/walks';
import { useRuntime } from '../context/runtime';
import { isWalkOpen } from '../tracking/tracker';
import { useBooking } from './bookings';
import { patchQuery, refetchQueries, useApiQuery, useOutbox, useSocketEvent } from './server';
import { useStore } from './useStore';

const getWalkKey = (bookingId) => ['walks', bookingId];

export const refetchWalk = (queryClient, bookingId) => refetchQueries(queryClient, getWalkKey(bookingId));

// A route reveals the owner's address, so it is not persisted and has a short `gcTime`.
export const useWalk = (bookingId, options) =>
  useApiQuery(getWalkKey(bookingId), (http) => fetchWalk(http, bookingId), {
    refetchOnMount: 'always',
    gcTime: 10 * MINUTE,
    ...options,
  });

async function fetchWalkTemplate(http, bookingId) {
  const [booking, access, dogs] = await Promise.all([
    fetchBooking(http, bookingId),
    fetchAccess(http, bookingId),
    fetchDogs(http),
  ]);
  return {
    // A dog on the earlier walk may since have been deleted.
    dogIds: booking.dogs.map((dog) => dog.id).filter((id) => dogs.some((dog) => dog.id === id)),
    durationMinutes: booking.durationMinutes,
    startTime: timePart(booking.start),
    windowHours: (Date.parse(booking.end) - Date.parse(booking.start)) / HOUR,
    address: access.address,
    accessInstructions: access.accessInstructions,
    notes: booking.notes,
  };
}

/** Loads the walk request form's values from the earlier walk `bookingId`. Disabled when that is undefined. */
export const useWalkTemplate = (bookingId) =>
  useApiQuery(['walkTemplate', bookingId], (http) => fetchWalkTemplate(http, bookingId), {
    enabled: Boolean(bookingId),
    gcTime: 0,
  });

/** Returns the walk that this device is tracking or last tracked, or null. */
export const useTrackedWalk = () => useStore(useRuntime().tracker.trackedWalk);

/** Like `useOutbox`, with `items` limited to walk points and events. */
export function useWalkOutbox() {
  const { outbox, items } = useOutbox();
  return {
    outbox,
    items: items.filter(({ event }) => event === EVENTS.walkPoint || event === EVENTS.walkEvent),
  };
}

/** Stops tracking when an agent or another device completes the tracked walk. */
export function useRemoteWalkCompletion() {
  const { tracker } = useRuntime();
  const walk = useTrackedWalk();
  const { data: booking } = useBooking(walk?.bookingId, { enabled: isWalkOpen(walk) });
  const shouldStop = isWalkOpen(walk) && booking?.status === 'completed';
  useEffect(() => {
    if (shouldStop) tracker.discardWalk();
  }, [shouldStop, tracker]);
}

function recalculateDistances(walk) {
  const events = walk.events.map((event) => ({
    ...event,
    distanceM: event.lat === null ? null : routeDistance(walk.points, event.at),
  }));
  return { ...walk, events, distanceM: routeDistance(walk.points) };
}

/** Merges `walk.point` and `walk.event` payloads into cached walks. */
export function useLiveWalkUpdates() {
  const queryClient = useQueryClient();
  const { clock } = useRuntime();

  function patchWalk(bookingId, getChanges) {
    patchQuery(queryClient, getWalkKey(bookingId), (walk) =>
      recalculateDistances({ ...walk, ...getChanges(walk), lastSignalAt: clock.now() }),
    );
  }

  useSocketEvent(EVENTS.walkPoint, ({ bookingId, points }) =>
    patchWalk(bookingId, (walk) => ({ points: mergePoints(walk.points, points) })),
  );
  useSocketEvent(EVENTS.walkEvent, ({ bookingId, ...event }) =>
    patchWalk(bookingId, (walk) => ({ events: mergeEvent(walk.events, event) })),
  );
}
