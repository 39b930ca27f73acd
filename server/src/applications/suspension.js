// Applies a suspension, or its end, to the provider's bookings. The provider's row must be locked.
import { BLOCKING_STATUSES } from '@maplehound/rules/bookingStates';
import { ACCESS_AFTER } from '@maplehound/rules/deadlines';
import { later } from '@maplehound/rules/time';
import { applyMove, lockCurrentBooking } from '../bookings/moves.js';
import { publishStatus, saveBooking } from '../bookings/records.js';
import { raiseTicket, resolveSystemTicket } from '../tickets/systemTickets.js';

/** Sets `providerSuspended` on the bookings that are active or whose access instructions may still be visible. */
async function flagBookings(tx, providerId, providerSuspended) {
  const ids = await tx
    .db('bookings')
    .where({ providerId })
    .where((query) =>
      query.where({ active: true }).orWhere('closedAt', '>=', later(tx.clock.now(), -ACCESS_AFTER)),
    )
    // Recording a capture locks its stay and then the overlapping requests. The same order avoids a deadlock.
    .orderByRaw("status <> 'capturing', id")
    .pluck('id');

  const bookings = [];
  for (const id of ids) {
    const booking = await lockCurrentBooking(tx, id);
    // An agent may have swapped the walker before the lock was acquired.
    if (booking.providerId !== providerId) continue;
    bookings.push(await saveBooking(tx, booking, { providerSuspended }));
    await publishStatus(tx, booking);
  }
  return bookings;
}

/** Declines open requests, and raises a ticket for each job. Resolves to the number of jobs. */
export async function suspendBookings(tx, providerId) {
  const bookings = await flagBookings(tx, providerId, true);
  const requests = bookings.filter(({ status }) => status === 'requested');
  const jobs = bookings.filter(({ status }) => BLOCKING_STATUSES.includes(status));
  for (const request of requests) await applyMove(tx, request, 'decline');
  for (const job of jobs) await raiseTicket(tx, job.id, 'providerSuspended');
  return jobs.length;
}

/** Restores the remaining jobs and resolves their suspension tickets, which would otherwise block the payouts. */
export async function reinstateBookings(tx, providerId, agentId) {
  const bookings = await flagBookings(tx, providerId, false);
  for (const { id } of bookings.filter(({ status }) => BLOCKING_STATUSES.includes(status)))
    await resolveSystemTicket(tx, id, 'providerSuspended', {
      agentId,
      answer: 'The provider was reinstated.',
    });
}
