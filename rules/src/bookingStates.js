const STAYS = ['boarding', 'daycare'];
const WALKS = ['walk'];
const ALL = [...STAYS, ...WALKS];

export { STAYS as STAY_SERVICES };

/** Paid for and not yet over. */
export const CONFIRMED_STATUSES = ['accepted', 'matched', 'in_progress'];
/** Waiting for an answer, as users see it. */
export const WAITING_STATUSES = ['requested', 'capturing'];
export const ACTIVE_STATUSES = ['authorizing', ...WAITING_STATUSES, ...CONFIRMED_STATUSES];
export const PAST_STATUSES = ['completed', 'declined', 'expired', 'cancelled'];
/** These take up the provider's dates. `capturing` is among them, or two captures could race. */
export const BLOCKING_STATUSES = ['capturing', ...CONFIRMED_STATUSES];

const BEFORE_START = [...WAITING_STATUSES, 'accepted', 'matched'];

/**
 * Every move that a booking can make. `stamps` is the field that records when; a move with no `to` leaves
 * the status alone. `authorizing`, `capturing` and `failed` never leave the server.
 */
// prettier-ignore
export const MOVES = [
  { event: 'holdPlaced',      services: ALL,   from: ['authorizing'],         to: 'requested',   by: ['system'],             stamps: 'requestedAt' },
  { event: 'holdDeclined',    services: ALL,   from: ['authorizing'],         to: 'failed',      by: ['system'],             stamps: 'closedAt' },
  { event: 'accept',          services: STAYS, from: ['requested'],           to: 'capturing',   by: ['provider'] },
  { event: 'match',           services: WALKS, from: ['requested'],           to: 'capturing',   by: ['agent'] },
  { event: 'captured',        services: STAYS, from: ['capturing'],           to: 'accepted',    by: ['system'],             stamps: 'confirmedAt' },
  { event: 'captured',        services: WALKS, from: ['capturing'],           to: 'matched',     by: ['system'],             stamps: 'confirmedAt' },
  { event: 'captureDeclined', services: ALL,   from: ['capturing'],           to: 'cancelled',   by: ['system'],             stamps: 'closedAt' },
  { event: 'decline',         services: STAYS, from: ['requested'],           to: 'declined',    by: ['provider', 'system'], stamps: 'closedAt' },
  { event: 'expire',          services: ALL,   from: ['requested'],           to: 'expired',     by: ['system'],             stamps: 'closedAt' },
  { event: 'cancel',          services: ALL,   from: BEFORE_START,            to: 'cancelled',   by: ['owner', 'provider', 'agent'], stamps: 'closedAt' },
  { event: 'cancel',          services: ALL,   from: ['in_progress'],         to: 'cancelled',   by: ['agent'],              stamps: 'closedAt' },
  { event: 'loseProvider',    services: ALL,   from: ['accepted', 'matched'], to: 'cancelled',   by: ['system'],             stamps: 'closedAt' },
  { event: 'start',           services: STAYS, from: ['accepted'],            to: 'in_progress', by: ['system'],             stamps: 'startedAt' },
  { event: 'start',           services: WALKS, from: ['matched'],             to: 'in_progress', by: ['provider'],           stamps: 'startedAt' },
  { event: 'complete',        services: STAYS, from: ['in_progress'],         to: 'completed',   by: ['system'],             stamps: 'closedAt' },
  { event: 'complete',        services: WALKS, from: ['in_progress'],         to: 'completed',   by: ['provider', 'agent'],  stamps: 'closedAt' },
  { event: 'complete',        services: WALKS, from: ['matched'],             to: 'completed',   by: ['agent'],              stamps: 'closedAt' },
  { event: 'swap',            services: WALKS, from: ['matched'],                                by: ['agent'] },
  { event: 'warnUnmatched',   services: WALKS, from: ['requested'],                              by: ['system'],             stamps: 'unmatchedNoticeAt' },
  { event: 'flagNotStarted',  services: WALKS, from: ['matched'],                                by: ['system'],             stamps: 'notStartedFlagAt' },
  { event: 'flagOverdue',     services: WALKS, from: ['in_progress'],                            by: ['system'],             stamps: 'overdueFlagAt' },
  { event: 'refund',          services: ALL,   from: ['completed', 'cancelled'],                 by: ['agent'] },
];

export const findMove = ({ serviceType, status }, event, role) =>
  MOVES.find(
    (move) =>
      move.event === event &&
      move.services.includes(serviceType) &&
      move.from.includes(status) &&
      move.by.includes(role),
  );

export const isWalk = (booking) => booking.serviceType === 'walk';
export const isActive = (booking) => ACTIVE_STATUSES.includes(booking.status);

/** The status that users see, or null while there is no booking as far as they know. */
export function shownStatus(status) {
  if (status === 'authorizing' || status === 'failed') return null;
  return status === 'capturing' ? 'requested' : status;
}
