// Each function takes a locked booking and an `action` of `{ agentId, reason, ...input }`.
import { canAgentComplete, getRefundableCents, isPayoutSent } from '@maplehound/rules/agentLimits';
import { isActive } from '@maplehound/rules/bookingStates';
import { formatMoney } from '@maplehound/rules/format';
import { conflict, invalid } from '../core/errors.js';
import { operationsOf } from '../payments/operations.js';
import { resolveSystemTicket } from '../tickets/systemTickets.js';
import { applyMove } from './moves.js';

/** Resolves the system tickets that apply only to an active booking, because an open ticket blocks the payout. */
async function resolveObsoleteTickets(tx, bookingId, { agentId, reason }) {
  for (const cause of ['providerSuspended', 'walkNotStarted', 'walkOverdue'])
    await resolveSystemTicket(tx, bookingId, cause, { agentId, answer: reason });
}

const applyAgentMove = (tx, booking, event, { agentId, reason }, changes) =>
  applyMove(tx, booking, event, { by: { role: 'agent', id: agentId }, reason, changes });

/** `action.refundCents` defaults to the total. It is ignored if the booking is not yet confirmed. */
export async function cancelAsAgent(tx, booking, action) {
  const { totalCents } = booking;
  const refundDueCents = booking.confirmedAt ? (action.refundCents ?? totalCents) : totalCents;
  if (refundDueCents > totalCents)
    throw invalid({ refundCents: `The refund can be up to ${formatMoney(totalCents)}.` });
  await applyAgentMove(tx, booking, 'cancel', action, { refundDueCents });
  await resolveObsoleteTickets(tx, booking.id, action);
}

export async function completeAsAgent(tx, booking, action) {
  if (!canAgentComplete(booking))
    throw conflict('wrong_status', 'Only a walk that is under way, or past its window, can be completed.');
  await applyAgentMove(tx, booking, 'complete', action);
  await resolveObsoleteTickets(tx, booking.id, action);
}

export async function refundAsAgent(tx, booking, action) {
  if (isActive(booking))
    throw conflict('wrong_status', 'This booking is still active. Cancel it to refund it.');
  const operations = await operationsOf(tx, booking.id);
  if (isPayoutSent(operations))
    throw conflict('paid_out', 'The provider’s payout has been sent, so this booking can’t be refunded.');
  const refundableCents = getRefundableCents(booking, operations);
  if (action.amountCents > refundableCents)
    throw invalid({ amountCents: `The refund can be up to ${formatMoney(refundableCents)}.` });
  const refundDueCents = booking.refundDueCents + action.amountCents;
  await applyAgentMove(tx, booking, 'refund', action, { refundDueCents });
}
