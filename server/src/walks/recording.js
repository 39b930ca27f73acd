// What a walker's phone sends during a walk. Items may come late or twice; those timed inside the walk are
// kept once. Each write is a single statement that also publishes, since thousands of walks run at once.
import { EVENTS } from '@maplehound/rules/events';
import { MINUTE } from '@maplehound/rules/time';
import { prepared } from '../core/database.js';
import { conflict, invalid, notFound } from '../core/errors.js';
import { LIVE_CHANNEL, liveMessage } from '../core/live.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { endWalk, notStarted, startWalk } from './startAndEnd.js';

const CLOCK_TOLERANCE = MINUTE;

const selectRun = prepared(`
  select r.id, r.booking_id, r.started_at, r.ended_at, b.owner_id, b.dog_ids, b.provider_id = r.walker_id as is_current
  from walk_runs r join bookings b on b.id = r.booking_id
  where r.booking_id = :bookingId and r.walker_id = :walkerId`);

const writeAndPublish = (write) =>
  prepared(`
    with written as (${write} returning 1),
      signal as (update walk_runs set last_signal_at = :now where id = :runId)
    select pg_notify('${LIVE_CHANNEL}', :message) where exists (select from written)`);

const insertPoints = writeAndPublish(`
  insert into route_points (run_id, at, lat, lng, after_gap)
  select :runId, to_timestamp(at / 1000.0), lat, lng, "afterGap" is true
  from json_to_recordset(:points) as point(at bigint, lat float8, lng float8, "afterGap" boolean)
  on conflict do nothing`);

const insertEvent = writeAndPublish(`
  insert into walk_events (run_id, id, kind, at, lat, lng, dog_id, photo_id)
  values (:runId, :id, :kind, :at, :lat, :lng, :dogId, :photoId)
  on conflict do nothing`);

const undoEvent = writeAndPublish(`
  update walk_events set undone = true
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
