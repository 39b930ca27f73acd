// What an agent may do to a booking. `operations` are the booking's payment operations, oldest first.
import { findMove, isActive } from './bookingStates.js';
import { moneySummary } from './paymentPlan.js';
import { providerEarnings } from './prices.js';

/** Sums the pending and approved payouts for `runId`. A null `runId` selects the booking's own payout. */
const sumSentPayouts = (operations, runId) =>
  operations
    .filter(
      (operation) =>
        operation.kind === 'payout' && operation.status !== 'declined' && operation.runId === runId,
    )
    .reduce((cents, operation) => cents + operation.amountCents, 0);

export const isPayoutSent = (operations) => sumSentPayouts(operations, null) > 0;

/** The captured amount that is not yet refunded or due to be. Zero once the provider's payout is sent. */
export function getRefundableCents(booking, operations) {
  if (!findMove(booking, 'refund', 'agent') || isPayoutSent(operations)) return 0;
  return Math.max(0, moneySummary(booking, operations).chargedCents - booking.refundDueCents);
}

/** A walk that has no Start can be completed only after its window has ended. */
export const canAgentComplete = (booking) =>
  Boolean(findMove(booking, 'complete', 'agent') && (booking.startedAt ?? booking.notStartedFlagAt));

/**
 * The part of the subtotal that the walker of a started, then released, `run` does not otherwise earn.
 * Zero while `walk` is active, because swapping that walker back in would pay them again.
 */
export function getUnpaidRunCents(walk, run, operations) {
  if (isActive(walk) || !run.startedAt || !run.releasedAt) return 0;
  const earnedCents = run.walkerId === walk.providerId ? providerEarnings(walk) : 0;
  return walk.subtotalCents - earnedCents - sumSentPayouts(operations, run.id);
}

/** A declined payout for a run is sent again as a new one, so it is excluded. */
export const canRetryOperation = ({ isStuck, status, runId }) => isStuck && status === 'declined' && !runId;
