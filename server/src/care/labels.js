// How stored values read to an agent. Agents also see the statuses that users do not.
import { isWalk } from '@maplehound/rules/bookingStates';
import { dogNames } from '@maplehound/rules/format';
import { SERVICES, STATUSES } from '@maplehound/rules/words';

export const BOOKING_STATUSES = {
  ...STATUSES,
  authorizing: { ...STATUSES.pending, label: 'Placing the hold' },
  capturing: { ...STATUSES.pending, label: 'Charging the card' },
  failed: { ...STATUSES.failed, label: 'Hold declined' },
};

export const OPERATION_KINDS = {
  hold: 'Hold',
  capture: 'Charge',
  release: 'Release',
  refund: 'Refund',
  payout: 'Payout',
};

export const OPERATION_STATUSES = {
  pending: { ...STATUSES.pending, label: 'No answer yet' },
  approved: { ...STATUSES.approved, label: 'Done' },
  declined: STATUSES.declined,
};

/** Labels for the booking events that do not change the status. */
export const HISTORY_EVENTS = {
  swap: 'Walker swapped',
  warnUnmatched: 'Owner told that no walker is matched',
  flagNotStarted: 'Not started in its window',
  flagOverdue: 'Running overdue',
  refund: 'Refund ordered',
};

export const ACTOR_ROLES = { owner: 'Owner', provider: 'Provider', system: 'Automatic' };

export const WALK_EVENT_KINDS = { start: 'Started', pee: 'Pee', poo: 'Poo', end: 'Ended' };

export const formatBookingTitle = (booking) =>
  `${SERVICES[booking.serviceType].label} for ${dogNames(booking.dogs)}`;

export const formatCount = (count) => (count > 99 ? '99+' : count);

export function getPartyRole(booking, userId) {
  if (userId === booking.ownerId) return 'Owner';
  return isWalk(booking) ? 'Walker' : 'Sitter';
}
