import { findMove, isActive, shownStatus } from '@maplehound/rules/bookingStates';
import { nextDeadline } from '@maplehound/rules/deadlines';
import { SECOND } from '@maplehound/rules/time';
import { STATUSES } from '@maplehound/rules/words';
import { inTransaction } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { workThroughDue } from '../core/sweeper.js';
import { planPayment } from '../payments/operations.js';
import { settleEarnings } from '../payments/payouts.js';
import { followMove } from './consequences.js';
import { knownProviderId, lockBooking, publishStatus, saveBooking } from './records.js';

const SYSTEM = { role: 'system', id: null };

function wrongStatus({ status }) {
  const state =
    status === 'capturing' ? 'being confirmed' : (STATUSES[status]?.label.toLowerCase() ?? 'not placed');
  return conflict('wrong_status', `That can’t be done, because the booking is ${state}.`);
}

/**
 * The one way that a booking changes status. It runs under the booking's row lock, and writes the history,
 * the next deadline, the notices and the next payment operation in the caller's transaction.
 */
export async function applyMove(
  tx,
  booking,
  event,
  { by = SYSTEM, at = tx.clock.now(), reason = null, changes } = {},
) {
  const move = findMove(booking, event, by.role);
  if (!move) throw wrongStatus(booking);

  const status = move.to ?? booking.status;
  const moved = await saveBooking(tx, booking, {
    status,
    ...(move.stamps && { [move.stamps]: at }),
    // A cancelled booking is refunded in full, unless the caller's terms say less.
    ...(move.to === 'cancelled' && { refundDueCents: booking.totalCents }),
    ...changes,
  });
  await tx.db('bookingHistory').insert({
    bookingId: booking.id,
    event,
    fromStatus: booking.status,
    toStatus: status,
    actorRole: by.role,
    actorId: by.id,
    reason,
    at,
  });
  await planPayment(tx, moved);
  if (!isActive(moved)) await settleEarnings(tx, moved);

  const isNews = shownStatus(status) !== shownStatus(booking.status);
  // A hold follows the owner's own tap, and a stay's capture the sitter's.
  const causedBy = by.id ?? { requested: moved.ownerId, accepted: moved.providerId }[status];
  const newsFor = [moved.ownerId, knownProviderId(moved)].filter((id) => isNews && id && id !== causedBy);
  await publishStatus(tx, moved, { newsFor });
  await followMove(tx, event, moved, { before: booking, by });
  return moved;
}

/** Locks a booking and first makes any move that is already due, so that a slow sweep changes no outcome. */
export async function lockCurrentBooking(tx, id) {
  let booking = await lockBooking(tx, id);
  for (let due = nextDeadline(booking); due?.at <= tx.clock.now(); due = nextDeadline(booking)) {
    // A deadline can predate the booking: a walk requested an hour ahead is already inside its last two.
    const at = new Date(Math.max(due.at, booking.confirmedAt ?? booking.requestedAt));
    booking = await applyMove(tx, booking, due.event, { at });
  }
  return booking;
}

export const sweepDeadlines = (ctx) =>
  workThroughDue(ctx, { table: 'bookings', column: 'deadlineAt', retryMs: 10 * SECOND }, (sweep, { id }) =>
    inTransaction(sweep, (tx) => lockCurrentBooking(tx, id)),
  );
