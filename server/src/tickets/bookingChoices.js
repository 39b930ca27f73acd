import { shownStatus } from '@maplehound/rules/bookingStates';
import { canRaiseEmergency } from '@maplehound/rules/deadlines';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { prepared } from '../core/database.js';
import { PAGE_LIMIT_SQL } from '../core/listSql.js';
import { localStamp } from '../core/zones.js';

// IS TRUE keeps the planner from using this as an index condition, which would read the user's whole history.
const IS_VISIBLE_SQL = `requested_at is not null
  and (owner_id = :userId or (provider_id = :userId and (service_type <> 'walk' or confirmed_at is not null))) is true`;

// The active and the closed bookings that start nearest to now, so that a long history is never sorted.
const buildNearestIdsSql = (side) => `
  select id from (values (true), (false)) states (is_active), lateral (
    (select id from bookings
      where ${side}_id = :userId and active = is_active and start_at <= :now order by start_at desc ${PAGE_LIMIT_SQL})
    union all
    (select id from bookings
      where ${side}_id = :userId and active = is_active and start_at > :now order by start_at ${PAGE_LIMIT_SQL})
  ) nearest`;

const selectNearestBookings = prepared(`
  select id, service_type, status, dogs, time_zone, start_at, end_at, closed_at from bookings
  where ${IS_VISIBLE_SQL} and id = any(array(
    select cast(:bookingId as uuid) union all ${buildNearestIdsSql('owner')} union all ${buildNearestIdsSql('provider')}))
  order by id is not distinct from :bookingId desc, status = 'in_progress' desc,
    greatest(start_at - :now, :now - end_at, interval '0'), active desc, id
  limit ${PAGE_SIZE}`);

/**
 * Lists the bookings, in either role, that a ticket can be tied to: `bookingId` first, then those in progress,
 * then the nearest in time.
 */
export async function listBookingChoices(ctx, userId, { bookingId = null }) {
  const now = ctx.clock.now();
  const bookings = await selectNearestBookings(ctx, { userId, bookingId, now });
  return bookings.map((booking) => ({
    id: booking.id,
    serviceType: booking.serviceType,
    status: shownStatus(booking.status),
    dogs: booking.dogs,
    start: localStamp(booking.startAt, booking.timeZone),
    end: localStamp(booking.endAt, booking.timeZone),
    canRaiseEmergency: canRaiseEmergency(booking, now),
  }));
}
