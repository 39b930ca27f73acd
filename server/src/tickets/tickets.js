import { findBooking, requireSide } from '../bookings/records.js';
import { prepared } from '../core/database.js';
import { conflict, notFound } from '../core/errors.js';
import { PAGE_LIMIT_SQL } from '../core/listSql.js';
import { readTimeCursor, timeCursor, toPage } from '../core/paging.js';
import { addNotice } from '../notices/notices.js';

const selectTickets = prepared(`
  select id, booking_id, priority, body, status, answer, created_at, resolved_at from tickets
  where user_id = :userId and (created_at, id) < (:afterAt, :afterId)
  order by created_at desc, id desc
  ${PAGE_LIMIT_SQL}`);

export const presentTicket = ({ id, bookingId, priority, body, status, answer, createdAt, resolvedAt }) => ({
  id,
  bookingId,
  priority,
  body,
  status,
  answer,
  createdAt,
  resolvedAt,
});

export async function listTickets(ctx, userId, { cursor }) {
  const rows = await selectTickets(ctx, { userId, ...readTimeCursor(cursor, { newestFirst: true }) });
  return toPage(rows, { present: presentTicket, cursorOf: (row) => timeCursor(row.createdAt, row.id) });
}

export async function createTicket(ctx, userId, { bookingId, body }) {
  if (bookingId) requireSide(await findBooking(ctx, bookingId), userId);
  await ctx.spend('tickets', userId);
  const [ticket] = await ctx
    .db('tickets')
    .insert({ userId, bookingId, body, createdAt: ctx.clock.now() }, '*');
  return presentTicket(ticket);
}

/** Resolves a ticket and notifies its author. Throws a 409 if it is already resolved. */
export async function resolveTicket(tx, id, { agentId, answer }) {
  const [ticket] = await tx
    .db('tickets')
    .where({ id, status: 'open' })
    .update({ status: 'resolved', answer, resolvedBy: agentId, resolvedAt: tx.clock.now() }, '*');
  if (!ticket) {
    const resolver = await tx
      .db('tickets')
      .join('agents', 'agents.id', 'resolvedBy')
      .where('tickets.id', id)
      .first('agents.name');
    if (!resolver) throw notFound('ticket');
    throw conflict(
      'already_resolved',
      `${resolver.name} resolved this ticket first. Your answer wasn’t sent.`,
    );
  }
  if (ticket.userId) await addNotice(tx, ticket.userId, 'ticketResolved', { details: { answer } });
}
