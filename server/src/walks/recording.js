// What a walker's phone sends during a walk. Items may come late or twice; those timed inside the walk are
// kept once. Each write is a single statement that also publishes, since thousands of walks run at once.
import { EVENTS } from '@maplehound/rules/events';
import { MAX_WALK_EVENTS, MAX_WALK_POINTS } from '@maplehound/rules/limits';
import { MINUTE } from '@maplehound/rules/time';
import { prepared } from '../core/database.js';
import { conflict, invalid, notFound } from '../core/errors.js';
import { LIVE_CHANNEL, liveMessage } from '../core/live.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { endWalk, notStarted, startWalk } from './startAndEnd.js';

const CLOCK_TOLERANCE = MINUTE;

const selectRun = prepared(`
  select r.id, r.booking_id, r.started_at, r.ended_at, r.point_count, r.event_count, b.owner_id, b.dog_ids,
    b.provider_id = r.walker_id as is_current
  from walk_runs r join bookings b on b.id = r.booking_id
  where r.booking_id = :bookingId and r.walker_id = :walkerId`);

/**
 * `write` can read `run.is_route_erased`, whose lock waits for an account deletion in progress. The number of
 * written rows is added to `countColumn`, if one is given.
 */
const prepareRunWrite = (write, countColumn) =>
  prepared(`
    with run as (select is_route_erased from walk_runs where id = :runId for no key update),
      written as (${write} returning 1),
      signal as (
        update walk_runs set last_signal_at = :now
          ${countColumn ? `, ${countColumn} = ${countColumn} + (select count(*) from written)` : ''}
        where id = :runId)
    select pg_notify('${LIVE_CHANNEL}', :message) where exists (select from written)`);

const insertPoints = prepareRunWrite(
  `insert into route_points (run_id, at, lat, lng, after_gap)
  select :runId, to_timestamp(at / 1000.0), lat, lng, "afterGap" is true
  from run, json_to_recordset(:points) as point(at bigint, lat float8, lng float8, "afterGap" boolean)
  where not is_route_erased
  on conflict do nothing`,
  'point_count',
);

const insertEvent = prepareRunWrite(
  `insert into walk_events (run_id, id, kind, at, dog_id, photo_id, lat, lng)
  select :runId, :id, :kind, :at, :dogId, :photoId,
    case when not is_route_erased then cast(:lat as float8) end,
    case when not is_route_erased then cast(:lng as float8) end
  from run where not (is_route_erased and :kind = 'photo')
  on conflict do nothing`,
  'event_count',
);

const undoEvent = prepareRunWrite(`
  update walk_events set undone = true from run
  where run_id = :runId and id = :targetId and kind in ('pee', 'poo') and not undone`);

async function requireStartedRun(ctx, walkerId, bookingId) {
  const [run] = await selectRun(ctx, { bookingId, walkerId });
  if (!run) throw notFound('booking');
  if (!run.startedAt) throw notStarted();
  return run;
}

const isInside = (ctx, run, at) =>
  at >= run.startedAt && at <= (run.endedAt ?? +ctx.clock.now() + CLOCK_TOLERANCE);

/** The values that every write needs. The owner follows only the walker who has the walk now. */
const publishing = (ctx, run, event, ids) => ({
  runId: run.id,
  now: ctx.clock.now(),
  message: liveMessage(event, run.isCurrent ? [run.ownerId] : [], {
    bookingId: run.bookingId,
    runId: run.id,
    ...ids,
  }),
});

export async function recordPoints(ctx, walkerId, { bookingId, points }) {
  const run = await requireStartedRun(ctx, walkerId, bookingId);
  const kept = points.filter((point) => isInside(ctx, run, point.at));
  if (run.pointCount + kept.length > MAX_WALK_POINTS)
    throw invalid({ points: `A walk can have up to ${MAX_WALK_POINTS} route points.` });
  if (kept.length > 0) {
    const times = kept.map((point) => point.at);
    await insertPoints(ctx, {
      points: JSON.stringify(kept),
      ...publishing(ctx, run, EVENTS.walkPoint, { from: Math.min(...times), to: Math.max(...times) }),
    });
  }
  return { kept: kept.length };
}

async function recordEntry(ctx, walkerId, event) {
  const run = await requireStartedRun(ctx, walkerId, event.bookingId);
  if (!isInside(ctx, run, event.at)) throw conflict('outside_walk', 'That is timed outside the walk.');
  if (event.dogId && !run.dogIds.includes(event.dogId))
    throw invalid({ dogId: 'That dog isn’t on this walk.' });
  if (run.eventCount >= MAX_WALK_EVENTS)
    throw invalid({ kind: `A walk can have up to ${MAX_WALK_EVENTS} pees, poos and photos.` });
  await requireOwnPhotos(ctx, walkerId, { photoId: event.photoId });
  const at = new Date(Math.min(event.at, ctx.clock.now()));
  await insertEvent(ctx, {
    photoId: null,
    ...event,
    at,
    ...publishing(ctx, run, EVENTS.walkEvent, { eventId: event.id }),
  });
}

async function undoEntry(ctx, walkerId, { bookingId, targetId }) {
  const run = await requireStartedRun(ctx, walkerId, bookingId);
  await undoEvent(ctx, { targetId, ...publishing(ctx, run, EVENTS.walkEvent, { undoneId: targetId }) });
}

export async function recordEvent(ctx, walkerId, event) {
  const record = { start: startWalk, end: endWalk, undo: undoEntry }[event.kind] ?? recordEntry;
  await record(ctx, walkerId, event);
  return { id: event.id };
}
