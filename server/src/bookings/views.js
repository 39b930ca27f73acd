// Bookings as their two sides see them.
import {
  CONFIRMED_STATUSES,
  PAST_STATUSES,
  WAITING_STATUSES,
  isActive,
  shownStatus,
} from '@maplehound/rules/bookingStates';
import { canRaiseEmergency, isReviewable, requestExpiry } from '@maplehound/rules/deadlines';
import { moneySummary } from '@maplehound/rules/paymentPlan';
import { providerEarnings } from '@maplehound/rules/prices';
import { cancellationTerms, fullRefundEnds } from '@maplehound/rules/refunds';
import { presentPerson } from '../accounts/users.js';
import { prepared } from '../core/database.js';
import { PAGE_LIMIT_SQL } from '../core/listSql.js';
import { readTimeCursor, timeCursor, toPage } from '../core/paging.js';
import { localStamp } from '../core/zones.js';
import { photoLinks } from '../photos/links.js';
import { knownProviderId, requireSide } from './records.js';

const VIEW_STATUSES = {
  upcoming: [...WAITING_STATUSES, ...CONFIRMED_STATUSES],
  requests: WAITING_STATUSES,
  confirmed: CONFIRMED_STATUSES,
  past: PAST_STATUSES,
};

// The inputs of `canReview`, which can be true only in an owner's past list.
const REVIEW_COLUMNS = 'b.closed_at, (select id from reviews where booking_id = b.id) as review,';

function prepareListQuery({ side, otherSide, isPast }) {
  const [beyond, direction] = isPast ? ['<', 'desc'] : ['>', 'asc'];
  return prepared(`
    select b.id, b.owner_id, b.provider_id, b.service_type, b.status, b.dogs, b.city, b.time_zone, b.start_at, b.end_at,
      b.duration_minutes, b.units, b.subtotal_cents, b.total_cents, b.refund_due_cents, b.requested_at, b.confirmed_at,
      ${side === 'owner' && isPast ? REVIEW_COLUMNS : ''}
      other.display_name as other_name, other.photo_id as other_photo_id,
      (select photo_id from dogs where id = b.dog_ids[1]) as dog_photo_id
    from bookings b left join users other on other.id = b.${otherSide}_id
    where b.${side}_id = :userId and b.active = ${!isPast} and b.status = any(:statuses)
      ${side === 'provider' ? "and (b.service_type <> 'walk' or b.confirmed_at is not null)" : ''}
      and (b.start_at, b.id) ${beyond} (:afterAt, :afterId)
    order by b.start_at ${direction}, b.id ${direction}
    ${PAGE_LIMIT_SQL}`);
}

const prepareListQueries = (side, otherSide) => ({
  active: prepareListQuery({ side, otherSide, isPast: false }),
  past: prepareListQuery({ side, otherSide, isPast: true }),
});
const LIST_QUERIES = {
  owner: prepareListQueries('owner', 'provider'),
  provider: prepareListQueries('provider', 'owner'),
};

// One statement, so that the status, the money and the history are from the same moment.
const selectDetail = prepared(`
  select b.*, other.display_name as other_name, other.photo_id as other_photo_id,
    (select photo_id from dogs where id = b.dog_ids[1]) as dog_photo_id,
    (select json_object_agg(id, json_build_object(
        'breed', breed, 'birthDate', birth_date, 'sex', sex, 'fixed', fixed, 'notes', notes,
        'medicalNotes', medical_notes, 'photoId', photo_id))
      from dogs where id = any(b.dog_ids)) as dog_profiles,
    (select json_agg(json_build_object(
        'kind', kind, 'status', status, 'amountCents', amount_cents, 'declineCode', decline_code) order by position)
      from payment_operations where booking_id = b.id) as operations,
    (select json_agg(json_build_object(
        'from', from_status, 'to', to_status, 'by', actor_role, 'at', at) order by id)
      from booking_history where booking_id = b.id) as history,
    (select json_build_object('rating', rating, 'text', text) from reviews where booking_id = b.id) as review
  from bookings b left join users other on other.id = case when b.owner_id = :userId then b.provider_id else b.owner_id end
  where b.id = :id`);

export function presentPrice(booking) {
  const { units, rateCents, extraDogRateCents, subtotalCents, feeCents, taxName, taxCents, totalCents } =
    booking;
  return {
    units,
    dogCount: booking.dogs.length,
    rateCents,
    extraDogRateCents,
    subtotalCents,
    feeCents,
    taxName,
    taxCents,
    totalCents,
  };
}

function presentSummary(ctx, booking, side) {
  const { id, serviceType, city, durationMinutes, units, dogs, timeZone } = booking;
  const status = shownStatus(booking.status);
  const otherId = side === 'owner' ? knownProviderId(booking) : booking.ownerId;
  const earnsAnything = isActive(booking) || booking.confirmedAt;
  return {
    ...{ id, serviceType, status, side, city, durationMinutes, units, dogs },
    other: otherId && presentPerson(ctx, otherId, booking.otherName, booking.otherPhotoId),
    dogPhoto: photoLinks(ctx, booking.dogPhotoId),
    start: localStamp(booking.startAt, timeZone),
    end: localStamp(booking.endAt, timeZone),
    expires: status === 'requested' ? localStamp(requestExpiry(booking), timeZone) : null,
    isConfirming: booking.status === 'capturing',
    ...(side === 'owner'
      ? {
          totalCents: booking.totalCents,
          canReview: !booking.review && isReviewable(booking, ctx.clock.now()),
        }
      : { earningsCents: earnsAnything ? providerEarnings(booking) : 0 }),
  };
}

export async function listBookings(ctx, userId, { role, view, cursor }) {
  const isPast = view === 'past';
  const rows = await LIST_QUERIES[role][isPast ? 'past' : 'active'](ctx, {
    userId,
    statuses: VIEW_STATUSES[view],
    ...readTimeCursor(cursor, { newestFirst: isPast }),
  });
  return toPage(rows, {
    present: (row) => presentSummary(ctx, row, role),
    cursorOf: (row) => timeCursor(row.startAt, row.id),
  });
}

/** Names and weights are as booked. The rest is today's profile, which a provider reads only while it matters. */
const presentDogs = (ctx, booking, side) =>
  booking.dogs.map((dog) => {
    const { photoId, breed, ...care } = booking.dogProfiles?.[dog.id] ?? {};
    return {
      ...dog,
      breed,
      photo: photoLinks(ctx, photoId),
      ...((side === 'owner' || isActive(booking)) && care),
    };
  });

const presentHistory = ({ history, timeZone }) =>
  (history ?? [])
    .filter((entry) => shownStatus(entry.from) !== shownStatus(entry.to))
    .map((entry) => ({ status: entry.to, by: entry.by, at: localStamp(new Date(entry.at), timeZone) }));

export async function showBooking(ctx, userId, id) {
  const [booking] = await selectDetail(ctx, { id, userId });
  const side = requireSide(booking, userId);
  const now = ctx.clock.now();
  return {
    ...presentSummary(ctx, booking, side),
    dogs: presentDogs(ctx, booking, side),
    notes: booking.notes,
    insuranceRef: booking.insuranceRef,
    history: presentHistory(booking),
    matchIsLate: booking.unmatchedNoticeAt !== null,
    cancellation: cancellationTerms(booking, side, now),
    canRaiseEmergency: canRaiseEmergency(booking, now),
    review: booking.review,
    price: presentPrice(booking),
    ...(side === 'owner' && {
      card: { brand: booking.card.brand, last4: booking.card.last4 },
      money: moneySummary(booking, booking.operations ?? []),
      fullRefundEnds: localStamp(fullRefundEnds(booking.startAt), booking.timeZone),
    }),
  };
}
