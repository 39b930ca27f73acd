import {
  acceptBooking,
  cancelBooking,
  createBooking,
  declineBooking,
  fetchBooking,
  fetchBookings,
  fetchQuote,
} from '../api/bookings';
import { refetchCalendars } from './availability';
import { refetchPayouts } from './payouts';
import { refetchQueries, useApiMutation, useApiQuery, usePagedQuery } from './server';

export const getBookingKey = (id) => ['bookings', 'detail', id];

/** Refetches bookings, and the data that the server derives from them. */
export function refetchBookings(queryClient) {
  refetchQueries(queryClient, ['bookings']);
  refetchCalendars(queryClient);
  refetchPayouts(queryClient);
}

export function cacheBooking(queryClient, booking) {
  queryClient.setQueryData(getBookingKey(booking.id), booking);
  refetchBookings(queryClient);
}

/** `view` is 'upcoming', 'requests', 'confirmed' or 'past'. */
export const useBookings = (role, view, options) =>
  usePagedQuery(
    ['bookings', role, view],
    (http, cursor) => fetchBookings(http, { role, view, cursor }),
    options,
  );

export const useBooking = (id, options) =>
  useApiQuery(getBookingKey(id), (http) => fetchBooking(http, id), { refetchOnMount: 'always', ...options });

/** `kind` is 'stay' or 'walk'. */
export const useFetchQuote = (kind) =>
  useApiMutation('see the price', (http, request) => fetchQuote(http, kind, request));
export const useCreateBooking = (kind) =>
  useApiMutation('pay', (http, request) => createBooking(http, kind, request), cacheBooking);
export const useAcceptBooking = () => useApiMutation('accept this request', acceptBooking, cacheBooking);
export const useDeclineBooking = () => useApiMutation('decline this request', declineBooking, cacheBooking);
export const useCancelBooking = () => useApiMutation('cancel', cancelBooking, cacheBooking);
