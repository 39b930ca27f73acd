import { ticketBookingsSchema, ticketSchema } from '@maplehound/rules/schemas/ticket';
import { cursorQuerySchema } from '../core/paging.js';
import { listBookingChoices } from './bookingChoices.js';
import { raiseEmergency } from './emergencies.js';
import { createTicket, listTickets } from './tickets.js';

export const ticketRoutes = {
  'GET /tickets': {
    access: 'user',
    input: cursorQuerySchema,
    run: (ctx, { user, input }) => listTickets(ctx, user.id, input),
  },
  'GET /tickets/bookings': {
    access: 'user',
    input: ticketBookingsSchema,
    run: (ctx, { user, input }) => listBookingChoices(ctx, user.id, input),
  },
  'POST /tickets': {
    access: 'user',
    input: ticketSchema,
    status: 201,
    run: (ctx, { user, input }) =>
      input.priority === 'emergency'
        ? raiseEmergency(ctx, user.id, input)
        : createTicket(ctx, user.id, input),
  },
};
