// The wording of notices about bookings. notices/kinds.js describes what each function gets and returns.
import { isWalk } from '@maplehound/rules/bookingStates';
import { dogNames, formatMoment, formatMoney } from '@maplehound/rules/format';
import { providerEarnings } from '@maplehound/rules/prices';
import { SERVICES, STATUSES, bookingPeriod, cardName } from '@maplehound/rules/words';
import { localStamp } from '../core/zones.js';

export const JOBS_LINK = { label: 'View your jobs', path: '/jobs' };
const HOLD_RELEASED_TEXT = 'We’re releasing the hold on your card, and you haven’t been charged.';

export const periodOf = ({ serviceType, startAt, endAt, timeZone }) =>
  bookingPeriod({ serviceType, start: localStamp(startAt, timeZone), end: localStamp(endAt, timeZone) });

function buildScheduleRows(booking) {
  if (isWalk(booking))
    return [
      ['Start window', periodOf(booking)],
      ['Length', `${booking.durationMinutes} minutes`],
    ];
  return [
    ['Drop-off', formatMoment(localStamp(booking.startAt, booking.timeZone))],
    ['Pick-up', formatMoment(localStamp(booking.endAt, booking.timeZone))],
  ];
}

export const bookingRows = (booking) => [
  ['Service', SERVICES[booking.serviceType].label],
  ['For', dogNames(booking.dogs)],
  ...buildScheduleRows(booking),
  ['Time zone', booking.city],
];

/** Adds what all booking notices share to the `title` and `body` that `write` gives. */
const defineKind = (status, write) => (notice) => {
  const { booking } = notice;
  const facts = {
    ...notice,
    isOwner: notice.userId === booking.ownerId,
    dogs: dogNames(booking.dogs),
    noun: isWalk(booking) ? 'walk' : 'stay',
  };
  const { icon, tone } = STATUSES[status];
  return {
    topic: 'bookings',
    icon,
    tone,
    rows: bookingRows(booking),
    link: { label: 'View booking', path: `/bookings/${booking.id}` },
    ...write(facts),
  };
};

function getCancellerName({ details, isOwner, person }) {
  if (details.by === (isOwner ? 'owner' : 'provider')) return 'You';
  return ['owner', 'provider'].includes(details.by) ? person : 'Maplehound';
}

function describeCancellation({ booking, details, isOwner }) {
  if (isOwner)
    return booking.confirmedAt
      ? `We’re refunding ${formatMoney(details.refundCents)} to your card.`
      : 'You won’t pay anything for it.';
  const earnings = providerEarnings({ ...booking, refundDueCents: details.refundCents });
  return earnings > 0
    ? `Because it was a late cancellation, you still earn ${formatMoney(earnings)}.`
    : 'That time is free again.';
}

export const bookingNoticeKinds = {
  requested: defineKind('requested', ({ booking, isOwner, person, dogs }) =>
    isOwner
      ? {
          title: 'Your request is in',
          body: `We’re holding ${formatMoney(booking.totalCents)} on your card, and will charge it only ${isWalk(booking) ? 'once a walker is matched' : `if ${person} accepts`}.`,
        }
      : {
          title: `New request from ${person}`,
          body: `Can you look after ${dogs}? You’d earn ${formatMoney(booking.subtotalCents)}. Requests expire within 24 hours.`,
          link: { label: 'View request', path: `/bookings/${booking.id}` },
        },
  ),

  confirmed: defineKind('accepted', ({ booking, isOwner, person, dogs, noun }) =>
    isOwner
      ? {
          title: isWalk(booking) ? `${person} will walk ${dogs}` : `${person} accepted your request`,
          body: `The ${noun} is confirmed: ${periodOf(booking)}`,
        }
      : {
          title: `You have a ${noun} with ${dogs}`,
          body: `You earn ${formatMoney(booking.subtotalCents)} for ${periodOf(booking)}`,
        },
  ),

  receipt: defineKind('paid', ({ booking }) => ({
    topic: 'receipts',
    icon: 'receipt-text-outline',
    title: `Your receipt for ${formatMoney(booking.totalCents)}`,
    body: `We charged your ${cardName(booking.card)}. Thank you for booking with Maplehound.`,
    rows: [
      ...bookingRows(booking),
      ['Insurance', booking.insuranceRef],
      ['Subtotal', formatMoney(booking.subtotalCents)],
      ['Service fee', formatMoney(booking.feeCents)],
      [booking.taxName, formatMoney(booking.taxCents)],
      ['Total', formatMoney(booking.totalCents), { isTotal: true }],
    ],
  })),

  refunded: defineKind('paid', ({ booking, details }) => ({
    topic: 'receipts',
    icon: 'cash-refund',
    title: `We refunded ${formatMoney(details.amountCents)}`,
    body: `It’s on its way to your ${cardName(booking.card)}. Your bank may take a few days to show it.`,
  })),

  paymentFailed: defineKind('failed', ({ isOwner, dogs, noun }) => ({
    title: `The ${noun} for ${dogs} is cancelled`,
    body: isOwner
      ? 'Your card was declined, so you haven’t been charged. You can request again with another card.'
      : 'The owner’s payment didn’t go through, so those dates are free again.',
  })),

  declined: defineKind('declined', ({ person, dogs }) => ({
    title: 'Your request was declined',
    body: `${person} can’t look after ${dogs} this time. ${HOLD_RELEASED_TEXT}`,
  })),

  expired: defineKind('expired', ({ booking, isOwner, person, dogs }) =>
    isOwner
      ? {
          title: 'Your request expired',
          body: `${isWalk(booking) ? 'We couldn’t find a walker' : `${person} didn’t answer`} in time. ${HOLD_RELEASED_TEXT}`,
        }
      : { title: `The request for ${dogs} expired`, body: 'It wasn’t answered in time.' },
  ),

  cancelled: defineKind('cancelled', (facts) => ({
    title: `${getCancellerName(facts)} cancelled the ${facts.noun} for ${facts.dogs}`,
    body: describeCancellation(facts),
  })),

  started: defineKind('in_progress', ({ booking, person, dogs }) =>
    isWalk(booking)
      ? {
          title: `${person} started walking ${dogs}`,
          body: 'See the route, with each pee, poo and photo along the way.',
          link: { label: 'View the walk', path: `/walks/${booking.id}` },
        }
      : {
          title: `The stay for ${dogs} has begun`,
          body: 'Support is open all day, every day, if you need us.',
          icon: 'home-heart',
        },
  ),

  completed: defineKind('completed', ({ booking, isOwner, person, dogs, noun }) => ({
    title: `The ${noun} for ${dogs} is complete`,
    body: isOwner
      ? `How did ${person} do? You have 14 days to leave a review.`
      : `You earned ${formatMoney(booking.subtotalCents)}. It’s paid out after 48 hours.`,
  })),

  walkUnmatched: defineKind('requested', ({ dogs }) => ({
    title: `No walker yet for ${dogs}`,
    body: 'We’re still looking. You can wait, or cancel for free at any time until the walk starts.',
  })),

  walkNotStarted: defineKind('failed', ({ dogs }) => ({
    title: `The walk for ${dogs} hasn’t started`,
    body: 'Our care team is looking into it. You can wait, or cancel for a full refund.',
  })),

  walkReassigned: defineKind('cancelled', ({ dogs }) => ({
    title: `The walk for ${dogs} went to another walker`,
    body: 'Please don’t go to the home. That time is free again.',
    link: JOBS_LINK,
  })),

  walkDisputed: defineKind('failed', ({ dogs }) => ({
    title: `The walk for ${dogs} changed while you were offline`,
    body: 'It was cancelled or reassigned after you started. We’ve kept your record of it, and our care team will settle your pay.',
    link: JOBS_LINK,
  })),

  payoutSent: defineKind('paid', ({ details, dogs, noun }) => ({
    topic: 'payouts',
    icon: 'bank-outline',
    title: `We sent you ${formatMoney(details.amountCents)}`,
    body: `Your pay for the ${noun} with ${dogs} is on its way to your bank.`,
    link: { label: 'View payouts', path: '/payouts' },
  })),

  payoutFailed: defineKind('failed', ({ details }) => ({
    topic: 'payouts',
    title: `We couldn’t send you ${formatMoney(details.amountCents)}`,
    body: 'Check your bank details. Our care team has been told, and will send it again.',
    link: { label: 'View payouts', path: '/payouts' },
  })),
};
