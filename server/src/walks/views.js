// A walk's route and timeline. Times are epoch milliseconds, with the place's offset beside them.
import { isWalk } from '@maplehound/rules/bookingStates';
import { walkerHasAccess } from '@maplehound/rules/deadlines';
import { routeDistance } from '@maplehound/rules/route';
import { findBooking, knownProviderId, requireSide } from '../bookings/records.js';
import { prepared } from '../core/database.js';
import { notFound } from '../core/errors.js';
import { offsetMinutes } from '../core/zones.js';
import { photoLinks } from '../photos/links.js';

const epochMs = (column) => `cast(extract(epoch from ${column}) * 1000 as bigint)`;

const POINTS_JSON = `coalesce(json_agg(json_build_array(${epochMs('at')}, lat, lng, after_gap) order by at), '[]')`;
const EVENT_JSON = `json_build_object(
  'id', id, 'kind', kind, 'at', ${epochMs('at')}, 'lat', lat, 'lng', lng, 'dogId', dog_id, 'photoId', photo_id)`;

const selectRecord = prepared(`
  select ${epochMs('started_at')} as started_at, ${epochMs('ended_at')} as ended_at,
    ${epochMs('last_signal_at')} as last_signal_at,
    (select ${POINTS_JSON} from route_points where run_id = r.id) as points,
    (select coalesce(json_agg(${EVENT_JSON} order by at, kind <> 'start', kind = 'end'), '[]')
      from walk_events where run_id = r.id and not undone) as events
  from walk_runs r where booking_id = :bookingId and walker_id = :walkerId`);

const selectPoints = prepared(
  `select ${POINTS_JSON} as points from route_points where run_id = :runId and at between :from and :to`,
);
const selectEvent = prepared(
  `select ${EVENT_JSON} as event from walk_events where run_id = :runId and id = :eventId`,
);

const NOT_BEGUN = { startedAt: null, endedAt: null, lastSignalAt: null, points: [], events: [] };

const presentPoint = ([at, lat, lng, afterGap]) => (afterGap ? { at, lat, lng, afterGap } : { at, lat, lng });
const presentEvent = (ctx, { photoId, ...event }) => ({ ...event, photo: photoLinks(ctx, photoId) });

/** Everything that one walker recorded on a walk. */
export async function readRecord(ctx, bookingId, walkerId) {
  const [record = NOT_BEGUN] = await selectRecord(ctx, { bookingId, walkerId });
  const points = record.points.map(presentPoint);
  const metresBy = (at) => Math.round(routeDistance(points, at));
  const events = record.events.map((event) => ({
    ...presentEvent(ctx, event),
    distanceM: event.lat === null ? null : metresBy(event.at),
  }));
  return { ...record, points, events, distanceM: metresBy() };
}

// A route starts at the owner's door, so the walker loses it along with the address.
const withoutCoordinates = (record) => ({
  ...record,
  points: [],
  events: record.events.map((event) => ({ ...event, lat: null, lng: null })),
});

export async function showWalk(ctx, userId, id) {
  const walk = await findBooking(ctx, id);
  const side = requireSide(walk, userId);
  if (!isWalk(walk)) throw notFound('walk');
  const record = await readRecord(ctx, id, knownProviderId(walk));
  const routeHidden = side === 'provider' && !walkerHasAccess(walk, ctx.clock.now());
  return {
    bookingId: id,
    utcOffsetMinutes: offsetMinutes(record.startedAt ?? walk.startAt, walk.timeZone),
    routeHidden,
    ...(routeHidden ? withoutCoordinates(record) : record),
  };
}

export async function relayPoints(ctx, { bookingId, runId, from, to }) {
  const [{ points }] = await selectPoints(ctx, { runId, from: new Date(from), to: new Date(to) });
  return { bookingId, points: points.map(presentPoint) };
}

export async function relayEvent(ctx, { bookingId, runId, eventId, undoneId }) {
  if (undoneId) return { bookingId, kind: 'undo', targetId: undoneId };
  const [row] = await selectEvent(ctx, { runId, eventId });
  return row && { bookingId, ...presentEvent(ctx, row.event) };
}
