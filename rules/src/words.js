// How stored values read to a person, wherever they are shown. Icons are Material Community names.
import { countOf, formatDay, formatMoment, formatTimeRange, listOf } from './format.js';
import { firstName } from './names.js';

export const SERVICES = {
  boarding: {
    label: 'Boarding',
    unit: 'night',
    icon: 'home-heart',
    unitIcon: 'weather-night',
    blurb: 'Overnight in the sitter’s home',
  },
  daycare: {
    label: 'Daycare',
    unit: 'day',
    icon: 'white-balance-sunny',
    unitIcon: 'weather-sunny',
    blurb: 'Daytime care, home by evening',
  },
  walk: { label: 'Walk', unit: 'walk', icon: 'dog-side', unitIcon: 'walk', blurb: '30 or 60 minutes' },
};

/** Booking, application, ticket and payout statuses. */
export const STATUSES = {
  requested: { label: 'Requested', tone: 'waiting', icon: 'clock-outline' },
  accepted: { label: 'Accepted', tone: 'good', icon: 'check-circle-outline' },
  matched: { label: 'Matched', tone: 'good', icon: 'account-check-outline' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'play-circle-outline' },
  completed: { label: 'Completed', tone: 'over', icon: 'flag-checkered' },
  declined: { label: 'Declined', tone: 'bad', icon: 'close-circle-outline' },
  expired: { label: 'Expired', tone: 'over', icon: 'timer-sand-complete' },
  cancelled: { label: 'Cancelled', tone: 'over', icon: 'cancel' },
  draft: { label: 'Draft', tone: 'over', icon: 'pencil-outline' },
  pending: { label: 'Pending', tone: 'waiting', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'good', icon: 'check-circle-outline' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'close-circle-outline' },
  suspended: { label: 'Suspended', tone: 'bad', icon: 'pause-circle-outline' },
  open: { label: 'Open', tone: 'waiting', icon: 'clock-outline' },
  resolved: { label: 'Resolved', tone: 'good', icon: 'check-circle-outline' },
  paid: { label: 'Paid', tone: 'good', icon: 'check-circle-outline' },
  failed: { label: 'Failed', tone: 'bad', icon: 'alert-circle-outline' },
};

/** "Jun 1, 5:00 p.m. – Jun 4, 10:00 a.m." for a stay, "Jun 1, 2 – 4 p.m." for a walk's window. */
export const bookingPeriod = ({ serviceType, start, end }) =>
  serviceType === 'walk'
    ? `${formatDay(start)}, ${formatTimeRange(start, end)}`
    : `${formatMoment(start)} – ${formatMoment(end)}`;

export const cardName = (card) => `${card.brand} ending ${card.last4}`;

const MOST_DATES_NAMED = 8;

export function unavailableMessage(sitterName, dates) {
  const named = dates.slice(0, MOST_DATES_NAMED).map(formatDay);
  if (dates.length > named.length) named.push(countOf(dates.length - named.length, 'later date'));
  return `${firstName(sitterName)} isn’t available on ${listOf(named)}.`;
}
