import { isWalk } from '@maplehound/rules/bookingStates';
import { ticketAnswerSchema } from '@maplehound/rules/schemas/ticket';
import { findUser } from '../../accounts/users.js';
import { showAccess } from '../../bookings/access.js';
import { findCity } from '../../cities/cities.js';
import { notFound } from '../../core/errors.js';
import { resolveTicket } from '../../tickets/tickets.js';
import { findLastPosition, loadBookingSummary } from '../bookingDetails.js';
import { countUpTo100, createListSchema, readPage } from '../paging.js';

// For a ticket with no booking, from a user who has not chosen a city.
const DEFAULT_TIME_ZONE = 'America/Toronto';

const LISTS = {
  open: { label: 'Open', empty: 'Nobody is waiting for an answer.' },
  resolved: { label: 'Resolved', empty: 'No ticket has been resolved yet.' },
};

export const queryTickets = (ctx) =>
  ctx
    .db('tickets as t')
    .leftJoin('users as author', 'author.id', 't.userId')
    .leftJoin('bookings as b', 'b.id', 't.bookingId')
    .leftJoin('agents', 'agents.id', 't.resolvedBy')
    .select(
      't.*',
      'author.displayName as authorName',
      'author.email as authorEmail',
      'author.phone as authorPhone',
    )
    .select('agents.name as agentName', 'b.serviceType', 'b.dogs', 'b.city');

/** Emergencies come first, because 'emergency' sorts before 'normal'. Each priority is oldest first. */
export const queryOpenTickets = (ctx) =>
  queryTickets(ctx).where('t.status', 'open').orderBy(['t.priority', 't.createdAt', 't.id']);

export const countOpenEmergencies = (ctx) =>
  countUpTo100(ctx, queryOpenTickets(ctx).where('t.priority', 'emergency'));

const queryResolvedTickets = (ctx) =>
  queryTickets(ctx).where('t.status', 'resolved').orderByRaw('t.resolved_at desc, t.id desc');

/** Returns the street address that the owner sees, without the access instructions, and the last position. */
async function loadWhereabouts(ctx, booking) {
  const { address } = await showAccess(ctx, booking.ownerId, booking.id);
  return { address, position: isWalk(booking) ? await findLastPosition(ctx, booking) : null };
}

async function loadTicketPage(ctx, { params }) {
  const ticket = await queryTickets(ctx).where('t.id', params.id).first();
  if (!ticket) throw notFound('ticket');
  const isEmergency = ticket.priority === 'emergency';
  const isOpenEmergency = isEmergency && ticket.status === 'open';
  const author = ticket.userId && (await findUser(ctx, ticket.userId));
  const summary = ticket.bookingId ? await loadBookingSummary(ctx, ticket.bookingId) : { booking: null };
  const place = summary.booking ?? (author.city && (await findCity(ctx, author.city)));
  return {
    ...summary,
    title: isEmergency ? 'Emergency' : 'Ticket',
    ticket,
    author,
    zone: place?.timeZone ?? DEFAULT_TIME_ZONE,
    whereabouts: isOpenEmergency ? await loadWhereabouts(ctx, summary.booking) : null,
    shownEmergencyCount: isOpenEmergency ? 1 : 0,
  };
}

export const ticketSection = {
  path: '/tickets',
  label: 'Tickets',
  icon: 'lifebuoy',
  count: (ctx) => countUpTo100(ctx, queryOpenTickets(ctx)),
  pages: {
    'GET /tickets': {
      view: 'tickets/list',
      input: createListSchema(LISTS),
      load: async (ctx, { input: { list, page } }) => ({
        title: 'Tickets',
        lists: LISTS,
        list,
        tickets: await readPage(list === 'open' ? queryOpenTickets(ctx) : queryResolvedTickets(ctx), page),
      }),
    },

    'GET /tickets/:id': { view: 'tickets/detail', load: loadTicketPage },

    'POST /tickets/:id/resolve': {
      page: 'GET /tickets/:id',
      input: ticketAnswerSchema,
      async act(tx, { agent, params, input }) {
        await resolveTicket(tx, params.id, { agentId: agent.id, answer: input.answer });
        return {
          action: 'Resolved the ticket',
          subjectId: params.id,
          message: 'The ticket is resolved.',
          goTo: '/tickets',
        };
      },
    },
  },
};
