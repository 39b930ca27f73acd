import { CONFIRMED_STATUSES, isActive, isWalk } from './bookingStates.js';
import { DAY, HOUR, MINUTE, later } from './time.js';

const ANSWER_WITHIN = 24 * HOUR;
const UNMATCHED_NOTICE_BEFORE = 2 * HOUR;
const OVERDUE_AFTER = 30 * MINUTE;
const EMERGENCY_AFTER = 24 * HOUR;
const REVIEW_WITHIN = 14 * DAY;
export const EARLY_START = 15 * MINUTE;
export const ACCESS_AFTER = 2 * HOUR;

export const requestExpiry = (booking) =>
  isWalk(booking)
    ? booking.endAt
    : new Date(Math.min(later(booking.requestedAt, ANSWER_WITHIN), booking.startAt));

function stayDeadline(stay) {
  if (stay.status === 'requested') return { event: 'expire', at: requestExpiry(stay) };
  if (stay.status === 'accepted') return { event: 'start', at: stay.startAt };
  if (stay.status === 'in_progress') return { event: 'complete', at: stay.endAt };
  return null;
}

// A walk's startAt and endAt are its window. The clock never starts or completes one.
function walkDeadline(walk) {
  if (walk.status === 'requested') {
    return walk.unmatchedNoticeAt
      ? { event: 'expire', at: requestExpiry(walk) }
      : { event: 'warnUnmatched', at: later(walk.startAt, -UNMATCHED_NOTICE_BEFORE) };
  }
  if (walk.status === 'matched' && !walk.notStartedFlagAt) return { event: 'flagNotStarted', at: walk.endAt };
  if (walk.status === 'in_progress' && !walk.overdueFlagAt) {
    return { event: 'flagOverdue', at: later(walk.startedAt, walk.durationMinutes * MINUTE + OVERDUE_AFTER) };
  }
  return null;
}

/** The move that the clock will make next, and when, or null. */
export function nextDeadline(booking) {
  if (booking.providerSuspended && ['accepted', 'matched'].includes(booking.status)) {
    return { event: 'loseProvider', at: booking.startAt };
  }
  return isWalk(booking) ? walkDeadline(booking) : stayDeadline(booking);
}

const completedWithin = (booking, span, now) =>
  booking.status === 'completed' && now - booking.closedAt <= span;

/** Whether the walker may see the address, the access instructions and the route's coordinates. */
export const walkerHasAccess = (walk, now) =>
  !walk.providerSuspended &&
  (CONFIRMED_STATUSES.includes(walk.status) || completedWithin(walk, ACCESS_AFTER, now));

export const canRaiseEmergency = (booking, now) =>
  isActive(booking) || now - booking.closedAt <= EMERGENCY_AFTER;

export const isReviewable = (booking, now) => completedWithin(booking, REVIEW_WITHIN, now);
