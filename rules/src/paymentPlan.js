// What to ask the card processor next, worked out from a booking and its operations so far, oldest first.
import { isActive } from './bookingStates.js';

/** The decline code with which a processor says that a hold has lapsed. */
export const HOLD_LAPSED = 'hold_lapsed';

const approved = (operations, kind) =>
  operations.filter((operation) => operation.kind === kind && operation.status === 'approved');
const sum = (operations) => operations.reduce((cents, operation) => cents + operation.amountCents, 0);

const endsHold = ({ kind, status, declineCode }) =>
  (kind !== 'hold' && status === 'approved') || declineCode === HOLD_LAPSED;

function openHold(operations) {
  const hold = approved(operations, 'hold').at(-1);
  return hold && !operations.slice(operations.indexOf(hold)).some(endsHold) ? hold : null;
}

/** A declined release or refund is not tried again until an agent says so. */
const awaitsAgent = (operations, kind) =>
  operations.some(
    (operation) => operation.kind === kind && operation.status === 'declined' && !operation.retriedAt,
  );

export function moneySummary(booking, operations) {
  const chargedCents = sum(approved(operations, 'capture'));
  const refundedCents = sum(approved(operations, 'refund'));
  return {
    heldCents: openHold(operations)?.amountCents ?? 0,
    releasedCents: sum(approved(operations, 'release')),
    chargedCents,
    refundedCents,
    refundOwedCents: Math.min(booking.refundDueCents, chargedCents) - refundedCents,
  };
}

/** The next operation on the owner's card, or null. Payouts have their own schedule. */
export function nextOperation(booking, operations) {
  if (operations.some((operation) => operation.status === 'pending')) return null;
  const hold = openHold(operations);
  const onHold = (kind) => ({ kind, amountCents: hold.amountCents, target: hold.reference });

  if (booking.status === 'authorizing' || booking.status === 'capturing') {
    return hold
      ? onHold('capture')
      : { kind: 'hold', amountCents: booking.totalCents, target: booking.card.id };
  }
  if (hold) return isActive(booking) || awaitsAgent(operations, 'release') ? null : onHold('release');

  const { refundOwedCents } = moneySummary(booking, operations);
  if (refundOwedCents <= 0 || awaitsAgent(operations, 'refund')) return null;
  return {
    kind: 'refund',
    amountCents: refundOwedCents,
    target: approved(operations, 'capture')[0].reference,
  };
}

/** The booking move that the processor's latest answer allows, or null. */
export function moveAfterAnswer(booking, operations) {
  const { kind, status, declineCode } = operations.at(-1);
  if (booking.status === 'authorizing') return status === 'approved' ? 'holdPlaced' : 'holdDeclined';
  if (booking.status !== 'capturing') return null;
  if (status === 'approved') return kind === 'capture' ? 'captured' : null;
  const mayHoldAgain =
    kind === 'capture' && declineCode === HOLD_LAPSED && approved(operations, 'hold').length === 1;
  return mayHoldAgain ? null : 'captureDeclined';
}
