import { EVENTS } from '@maplehound/rules/events';
import { useQueryClient } from '@tanstack/react-query';
import { createEmergencyTicket, createTicket, fetchTicketBookings, fetchTickets } from '../api/tickets';
import { refetchQueries, useApiMutation, useApiQuery, usePagedQuery, useSocketEvent } from './server';

const refetchTickets = (queryClient) => refetchQueries(queryClient, ['tickets']);

export function useTickets() {
  const queryClient = useQueryClient();
  useSocketEvent(EVENTS.noticeNew, ({ kind }) => {
    if (kind === 'ticketResolved') refetchTickets(queryClient);
  });
  return usePagedQuery(['tickets'], fetchTickets, { refetchOnMount: 'always' });
}

/** The bookings that a ticket can be tied to, with `bookingId` first. Keyed so that status events refetch it. */
export const useTicketBookings = (bookingId) =>
  useApiQuery(['bookings', 'ticketChoices', bookingId], (http) => fetchTicketBookings(http, bookingId));

export const useCreateTicket = () => useApiMutation('send your message', createTicket, refetchTickets);

export const useCreateEmergencyTicket = () =>
  useApiMutation('alert us, or phone us now', createEmergencyTicket, refetchTickets);
