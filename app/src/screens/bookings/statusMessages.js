import { isWalk } from '@maplehound/rules/bookingStates';
import { dogNames, formatMoment, formatMoney } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { getLastActor, wasConfirmed } from './bookingHistory';

function getCancellationCause(booking, otherName) {
  const actor = getLastActor(booking);
  const isOwner = booking.side === 'owner';
  if (actor === booking.side) return 'You cancelled this booking.';
  if (actor === 'agent') return 'Our care team cancelled this booking.';
  if (actor !== 'system') return `${otherName} cancelled this booking.`;
  if (!wasConfirmed(booking))
    return `${isOwner ? 'Your' : 'The owner’s'} card was declined, so this booking is cancelled.`;
  return isOwner
    ? `We cancelled this booking because ${otherName} is no longer available.`
    : 'We cancelled this booking because your profile was suspended.';
}

/** Returns the sentence that states what a cancelled `booking` costs its owner or earns its provider. */
function getCancellationOutcome(booking) {
  if (booking.side === 'provider') {
    return booking.earningsCents > 0
      ? `You still earn ${formatMoney(booking.earningsCents)}.`
      : 'There’s no payout for it.';
  }
  const { chargedCents, refundedCents, refundOwedCents } = booking.money;
  const refundCents = refundedCents + refundOwedCents;
  if (chargedCents === 0) return 'You haven’t been charged.';
  if (refundCents === 0) return 'There’s no refund for it.';
  return `You get ${refundCents === chargedCents ? 'the full ' : ''}${formatMoney(refundCents)} back.`;
}

function getOwnerRequestMessage(booking, otherName) {
  if (!isWalk(booking))
    return `${otherName} has until ${formatMoment(booking.expires)} to answer. Your card is charged only if they accept.`;
  if (booking.matchIsLate)
    return 'We haven’t matched a walker yet. We’re still looking, and you can cancel for free until the walk starts.';
  return 'Our care team is matching a vetted walker. Your card is charged once we have one.';
}

function getOwnerMessage(booking, otherName) {
  const dogs = dogNames(booking.dogs);
  switch (booking.status) {
    case 'requested':
      return getOwnerRequestMessage(booking, otherName);
    case 'accepted':
      return `You’re booked. ${otherName} is expecting ${dogs} on ${formatMoment(booking.start)}`;
    case 'matched':
      if (booking.cancellation.basis === 'notStarted')
        return 'This walk wasn’t started in its window. Our care team knows, and you can cancel for a full refund.';
      return `${otherName} will walk ${dogs}. You can follow along live once the walk starts.`;
    case 'in_progress':
      return isWalk(booking)
        ? `${otherName} is out walking ${dogs}.`
        : `${otherName} is looking after ${dogs} until ${formatMoment(booking.end)}`;
    case 'completed':
      return `All done. We hope ${dogs} had a good time.`;
    case 'declined':
      return `${otherName} can’t take this booking. You haven’t been charged.`;
    case 'expired':
      return `${isWalk(booking) ? 'We couldn’t match a walker' : `${otherName} didn’t answer`} in time. You haven’t been charged.`;
  }
}

function getProviderMessage(booking, otherName) {
  const dogs = dogNames(booking.dogs);
  switch (booking.status) {
    case 'requested':
      return `${otherName} is waiting to hear from you. Answer by ${formatMoment(booking.expires)}`;
    case 'accepted':
      return `Confirmed and paid. ${otherName} drops off ${dogs} on ${formatMoment(booking.start)}`;
    case 'matched':
      return 'This walk is yours. You can start it from 15 minutes before its window.';
    case 'in_progress':
      return isWalk(booking)
        ? `You’re walking ${dogs}.`
        : `You’re looking after ${dogs} until ${formatMoment(booking.end)}`;
    case 'completed':
      return `All done. Thank you for looking after ${dogs}.`;
    case 'declined':
      return getLastActor(booking) === 'provider'
        ? `You declined this request, and we told ${otherName}.`
        : 'We declined this request for you, because you were no longer available on those dates.';
    case 'expired':
      return 'This request expired before it was answered.';
  }
}

/** Returns the sentence that explains `booking.status` to `booking.side`. */
export function getStatusMessage(booking) {
  if (booking.isConfirming) return 'We’re confirming the payment. This usually takes a moment.';
  const otherName = booking.other && firstName(booking.other.name);
  if (booking.status === 'cancelled')
    return `${getCancellationCause(booking, otherName)} ${getCancellationOutcome(booking)}`;
  return booking.side === 'owner'
    ? getOwnerMessage(booking, otherName)
    : getProviderMessage(booking, otherName);
}
