import { WAITING_STATUSES, findMove, isWalk } from './bookingStates.js';
import { HOUR, later } from './time.js';

/** From this instant on, an owner who cancels gets half back. The 48 hours are elapsed, not wall-clock. */
export const fullRefundEnds = (startAt) => later(startAt, -48 * HOUR);

function refundBasis(booking, role, now) {
  if (WAITING_STATUSES.includes(booking.status)) return 'notCharged';
  if (role !== 'owner') return 'notOwner';
  if (now < fullRefundEnds(booking.startAt)) return 'early';
  if (booking.unmatchedNoticeAt) return 'matchedLate';
  if (booking.providerSuspended) return 'providerUnavailable';
  if (isWalk(booking) && now >= booking.endAt) return 'notStarted';
  return 'late';
}

/** What goes back to the owner if `role` cancels now, and why; null if they cannot cancel. */
export function cancellationTerms(booking, role, now) {
  if (!findMove(booking, 'cancel', role)) return null;
  const basis = refundBasis(booking, role, now);
  // The odd cent of a half refund goes to the owner.
  return { basis, refundCents: basis === 'late' ? Math.ceil(booking.totalCents / 2) : booking.totalCents };
}
