// Each function takes a locked booking and an `action` of `{ agentId, reason, ...input }`.
import { canRetryOperation, getUnpaidRunCents } from '@maplehound/rules/agentLimits';
import { formatMoney } from '@maplehound/rules/format';
import { conflict, invalid } from '../core/errors.js';
import { resolveSystemTicket } from '../tickets/systemTickets.js';
import { openOperation, operationsOf, planPayment } from './operations.js';

/** The ticket is resolved too, because an open ticket blocks the payout. Another decline raises a new one. */
async function markRetried(tx, { id, bookingId, kind }, { agentId, reason }) {
  await tx.db('paymentOperations').where({ id }).update({ retriedAt: tx.clock.now() });
  await resolveSystemTicket(tx, bookingId, `${kind}Declined`, { agentId, answer: reason });
}

/** Replaces the declined `action.operationId` with a new operation for what is owed now. Returns its kind. */
export async function retryOperation(tx, booking, action) {
  const operation = (await operationsOf(tx, booking.id)).find(({ id }) => id === action.operationId);
  if (!operation || !canRetryOperation(operation))
    throw conflict('not_retryable', 'That payment doesn’t need a retry.');
  await markRetried(tx, operation, action);

  if (operation.kind === 'payout') {
    // The payout sweep opens the operation, with the provider's current bank account.
    await tx
      .db('payouts')
      .where({ bookingId: booking.id, status: 'failed' })
      .update({ status: 'pending', failureReason: null, nextCheckAt: tx.clock.now() });
  } else {
    await planPayment(tx, booking);
  }
  return operation.kind;
}

/** Pays `action.amountCents` for the released `action.run` to `action.bankId`. The owner is not charged. */
export async function payReleasedRun(tx, walk, action) {
  const { run, amountCents, bankId, agentId, reason } = action;
  const operations = await operationsOf(tx, walk.id);
  const unpaidCents = getUnpaidRunCents(walk, run, operations);
  if (unpaidCents === 0) throw conflict('nothing_owed', 'There is nothing to pay this walker for this walk.');
  if (amountCents > unpaidCents)
    throw invalid({ amountCents: `The payment can be up to ${formatMoney(unpaidCents)}.` });
  if (operations.some(({ status }) => status === 'pending'))
    throw conflict(
      'payment_pending',
      'Another payment on this walk is under way. Try again once it is done.',
    );

  const declinedPayout = operations.find(({ runId, isStuck }) => runId === run.id && isStuck);
  if (declinedPayout) await markRetried(tx, declinedPayout, action);
  await openOperation(tx, walk.id, { kind: 'payout', amountCents, target: bankId, runId: run.id });
  await resolveSystemTicket(tx, walk.id, 'walkDisputed', { agentId, answer: reason });
}
