import { EVENTS } from '@maplehound/rules/events';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../context/runtime';
import { useShowToast } from '../context/ToastHost';
import { refetchAccess, usePrefetchWalks } from './access';
import { useConfig, useMe } from './account';
import { refetchBookings } from './bookings';
import { refetchNotices } from './notices';
import { refetchQueries, useSocketEvent } from './server';
import { useLiveMessages } from './useLiveMessages';
import { refetchWalk, useLiveWalkUpdates, useRemoteWalkCompletion } from './walks';

function useNotifier() {
  const { services, socket } = useRuntime();
  const { notifier } = services;
  const { id: userId } = useMe();
  const navigation = useNavigation();
  const showToast = useShowToast();

  useEffect(() => notifier?.register({ userId, socket }), [notifier, userId, socket]);
  useEffect(
    () =>
      notifier?.onMessage(({ text, bookingId }) =>
        showToast(
          text,
          bookingId && { label: 'View', onPress: () => navigation.navigate('Booking', { id: bookingId }) },
        ),
      ),
    [notifier, navigation, showToast],
  );
}

/** Keeps the query cache in sync with socket events. Mounted once, while a user is signed in. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();

  // The server does not replay events that were emitted while the socket was disconnected.
  useSocketEvent('connect', () => refetchQueries(queryClient));
  // The first 'connect' can precede this hook, which would leave restored queries within `staleTime` unrefetched.
  useEffect(() => {
    queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [queryClient]);
  useSocketEvent(EVENTS.bookingStatus, ({ bookingId }) => {
    refetchBookings(queryClient);
    refetchAccess(queryClient);
    refetchWalk(queryClient, bookingId);
  });
  useSocketEvent(EVENTS.noticeNew, () => refetchNotices(queryClient));
  useLiveMessages();
  useLiveWalkUpdates();
  useRemoteWalkCompletion();
  usePrefetchWalks();
  useNotifier();
  // Prefetched, so that `supportPhone` is cached before an offline emergency.
  useConfig();
}
