import { BLOCKING_STATUSES } from '@maplehound/rules/bookingStates';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import {
  MINUTES_A_DAY,
  datePart,
  datesInRange,
  minutesOf,
  timePart,
  weekdayOf,
} from '@maplehound/rules/time';
import { applyMove, lockCurrentBooking } from '../bookings/moves.js';
import { prepared } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { localStamp } from '../core/zones.js';
import { requireProcessor } from '../payments/processor.js';
import { lockProvider } from '../providers/profiles.js';
import { resolveSystemTicket } from '../tickets/systemTickets.js';
import { followRun } from './startAndEnd.js';

// OFFSET 0 keeps each subquery as a filter, so that a scan by rating can stop after one page.
const FROM_ELIGIBLE_WALKERS_SQL = `
  from provider_profiles p
    join users u on u.id = p.user_id
    join service_offers o on o.provider_id = p.user_id and o.type = 'walk' and o.active
  where u.city = :city and p.approval_status = 'approved' and p.max_dog_weight_kg >= :heaviestKg and u.id <> :ownerId
    and exists (
      select from json_to_recordset(:days) as day(date date, weekday int, opens int, closes int)
        join walk_slots s on s.provider_id = o.provider_id and s.weekday = day.weekday
      where greatest(s.start_minute, day.opens) <= least(day.closes, s.end_minute - :durationMinutes)
        and not exists (
          select from availability a
          where a.provider_id = u.id and a.service_type = 'walk' and a.date = day.date and not a.available)
        and not exists (
          select from bookings b
          where b.provider_id = u.id and b.active and b.service_type = 'walk'
            and b.status = any(:blocking) and b.start_at < :endAt and b.end_at > :startAt)
      offset 0)`;

const BEST_RATED_FIRST_SQL = 'coalesce(p.rating, 0) desc, p.review_count desc, p.user_id desc';

const selectWalker = prepared(
  `select u.id, u.display_name ${FROM_ELIGIBLE_WALKERS_SQL} and u.id = :walkerId`,
);

const selectRankedWalkers = prepared(`
  with familiar as (
    select provider_id as id, count(*) as walks from bookings
    where owner_id = :ownerId and service_type = 'walk' and status = 'completed' and dog_ids && :dogIds
    group by provider_id),
  candidates as (
    select u.id ${FROM_ELIGIBLE_WALKERS_SQL} and u.id = any(array(select id from familiar))
    union
    (select u.id ${FROM_ELIGIBLE_WALKERS_SQL} order by ${BEST_RATED_FIRST_SQL} limit ${PAGE_SIZE}))
  select id, u.display_name, u.photo_id, u.phone, p.rating, p.review_count, p.max_dog_weight_kg,
    coalesce(familiar.walks, 0) as walks_with_dog
  from candidates join users u using (id) left join familiar using (id) join provider_profiles p on p.user_id = id
  order by walks_with_dog desc, ${BEST_RATED_FIRST_SQL}
  limit ${PAGE_SIZE}`);

/** The minutes at which the walk could still start, on each local date that its window touches. */
function startingMinutes(walk, now) {
  const lastStart = walk.endAt - 1;
  const [opens, closes] = [Math.min(Math.max(walk.startAt, now), lastStart), lastStart].map((at) =>
    localStamp(at, walk.timeZone),
  );
  return datesInRange(datePart(opens), datePart(closes)).map((date) => ({
    date,
    weekday: weekdayOf(date),
    opens: date === datePart(opens) ? minutesOf(timePart(opens)) : 0,
    closes: date === datePart(closes) ? minutesOf(timePart(closes)) : MINUTES_A_DAY,
  }));
}

const getEligibilityBindings = (ctx, walk) => ({
  ...walk,
  heaviestKg: Math.max(...walk.dogs.map((dog) => dog.weightKg)),
  blocking: BLOCKING_STATUSES,
  days: JSON.stringify(startingMinutes(walk, ctx.clock.now())),
});

/** Lists the walkers who can take `walk`: those who know the dog first, then by rating. */
export const rankWalkers = (ctx, walk) => selectRankedWalkers(ctx, getEligibilityBindings(ctx, walk));

/**
 * Matches a walker, which captures the hold, or swaps one in with no new charge. `replacesId` is the walker
 * that the agent was looking at, so that of two agents acting at once only the first succeeds.
 */
export async function assignWalker(tx, agentId, walkId, { walkerId, replacesId = null }) {
  await lockProvider(tx, walkerId);
  const walk = await lockCurrentBooking(tx, walkId);
  if (walk.providerId !== replacesId)
    throw conflict('already_assigned', 'Another agent has just assigned this walk.');
  requireProcessor(tx);
  const [walker] = await selectWalker(tx, { ...getEligibilityBindings(tx, walk), walkerId });
  if (!walker) throw conflict('walker_unavailable', 'That walker can no longer take this walk.');

  const changes = { providerId: walkerId, providerSuspended: false };
  const assigned = await applyMove(tx, walk, replacesId ? 'swap' : 'match', {
    by: { role: 'agent', id: agentId },
    changes,
  });
  if (replacesId) {
    // An open ticket would block the new walker's payout.
    await resolveSystemTicket(tx, walkId, 'providerSuspended', {
      agentId,
      answer: 'The walker was swapped.',
    });
    // A walker who is swapped back in may have already started or ended the walk offline.
    await followRun(tx, assigned);
  }
  return walker;
}
