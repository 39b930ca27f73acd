import { canRaiseEmergency } from '@maplehound/rules/deadlines';
import { formatPhone } from '@maplehound/rules/format';
import { DELETED_USER } from '@maplehound/rules/names';
import { SECOND } from '@maplehound/rules/time';
import { findUser } from '../accounts/users.js';
import { lockCurrentBooking } from '../bookings/moves.js';
import { bookingRows } from '../bookings/noticeKinds.js';
import { findBooking, requireSide } from '../bookings/records.js';
import { inTransaction } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { workThroughDue } from '../core/sweeper.js';
import { addNotice } from '../notices/notices.js';
import { presentTicket } from './tickets.js';

/** Needs no text and has no rate limit. A second tap returns the ticket that is already open. */
export const raiseEmergency = (ctx, userId, { bookingId, body }) =>
  inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const booking = await lockCurrentBooking(tx, bookingId);
    requireSide(booking, userId);
    const emergency = { bookingId, userId, priority: 'emergency', status: 'open' };
    const open = await tx.db('tickets').where(emergency).first();
    if (open) return presentTicket(open);
    if (!canRaiseEmergency(booking, now)) {
      throw conflict(
        'too_late',
        `This booking ended over 24 hours ago. Call us at ${formatPhone(tx.settings.supportPhone)}.`,
      );
    }

    const [ticket] = await tx
      .db('tickets')
      .insert({ ...emergency, body, createdAt: now, alertDueAt: now }, '*');
    await addNotice(tx, userId, 'emergencyRaised', { bookingId });
    return presentTicket(ticket);
  });

async function mailOnCall(ctx, ticket) {
  const [booking, caller] = [await findBooking(ctx, ticket.bookingId), await findUser(ctx, ticket.userId)];
  await ctx.mailer.send({
    to: ctx.settings.onCallEmail,
    title: `Emergency in ${booking.city}`,
    isUrgent: true,
    body: `${caller.displayName ?? DELETED_USER}, the ${caller.id === booking.ownerId ? 'owner' : 'provider'}, needs help now. ${ticket.body}`.trim(),
    rows: [...(caller.phone ? [['Call', formatPhone(caller.phone)]] : []), ...bookingRows(booking)],
    action: { label: 'Open the ticket', url: `${ctx.settings.publicUrl}/care/tickets/${ticket.id}` },
  });
  await ctx.db('tickets').where({ id: ticket.id }).update({ alertDueAt: null });
}

export const alertOnCall = (ctx) =>
  workThroughDue(ctx, { table: 'tickets', column: 'alertDueAt', retryMs: 30 * SECOND }, mailOnCall);
