import { metresBetween } from '@maplehound/rules/geo';
import { routeLines } from '@maplehound/rules/route';
import { findUser } from '../accounts/users.js';
import { findBooking } from '../bookings/records.js';
import { notFound } from '../core/errors.js';
import { readRecord } from '../walks/views.js';

/** Loads the data of the `bookings/summary` view. */
export async function loadBookingSummary(ctx, id) {
  const booking = await findBooking(ctx, id);
  if (!booking) throw notFound('booking');
  const [owner, provider, dogProfiles] = await Promise.all([
    findUser(ctx, booking.ownerId),
    booking.providerId && findUser(ctx, booking.providerId),
    ctx.db('dogs').whereIn('id', booking.dogIds),
  ]);
  const dogs = booking.dogs.map((dog) => ({
    ...dogProfiles.find((profile) => profile.id === dog.id),
    ...dog,
  }));
  return { booking, owner, provider, dogs };
}

/** Returns the newest route point or positioned event of the walk's current walker, or undefined. */
export async function findLastPosition(ctx, walk) {
  const { points, events } = await readRecord(ctx, walk.id, walk.providerId);
  return [...points, ...events.filter(({ lat }) => lat !== null)].sort((a, b) => a.at - b.at).at(-1);
}

/** Projects `points` to metres from their north-west corner. Returns SVG attributes, or null if there is no line. */
function projectRoute(points) {
  const lines = routeLines(points);
  if (lines.length === 0) return null;
  const north = points.reduce((maximum, { lat }) => Math.max(maximum, lat), -90);
  const west = points.reduce((minimum, { lng }) => Math.min(minimum, lng), 180);
  const projectPoint = (point) => [
    Math.round(metresBetween(point, { ...point, lng: west })),
    Math.round(metresBetween(point, { ...point, lat: north })),
  ];
  const projectedLines = lines.map((line) => line.map(projectPoint));
  const getExtent = (axis) => projectedLines.flat().reduce((maximum, xy) => Math.max(maximum, xy[axis]), 1);
  return {
    viewBox: `0 0 ${getExtent(0)} ${getExtent(1)}`,
    path: projectedLines.map((line) => `M${line.join(' ')}`).join(''),
  };
}

/** Lists the walk's started runs, including released ones, each with its `walker`, `record` and `route`. */
export async function listStartedRuns(ctx, bookingId) {
  const runs = await ctx.db('walkRuns').where({ bookingId }).whereNotNull('startedAt').orderBy('startedAt');
  return Promise.all(
    runs.map(async (run) => {
      const record = await readRecord(ctx, bookingId, run.walkerId);
      return {
        ...run,
        record,
        route: projectRoute(record.points),
        walker: await findUser(ctx, run.walkerId),
      };
    }),
  );
}

export const listHistory = (ctx, bookingId) =>
  ctx
    .db('bookingHistory as h')
    .leftJoin('agents', 'agents.id', 'h.actorId')
    .where({ bookingId })
    .orderBy('h.id')
    .select('h.*', 'agents.name as agentName');
