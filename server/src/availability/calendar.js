import { BLOCKING_STATUSES } from '@maplehound/rules/bookingStates';
import { datesInRange, lastBookableDate } from '@maplehound/rules/time';
import { findCity } from '../cities/cities.js';
import { prepared } from '../core/database.js';
import { localDate } from '../core/zones.js';
import { requireApprovedProvider } from '../providers/profiles.js';

const marksThatAre = (condition) => `(
  select coalesce(json_agg(date order by date), '[]') from availability
  where provider_id = :providerId and service_type = :serviceType and date between :from and :to and ${condition})`;

// Booked dates come from the bookings themselves, so a cancellation uncovers the sitter's own marks.
const selectCalendar = prepared(`
  select ${marksThatAre('available')} as open, ${marksThatAre('not available')} as blocked,
    (select coalesce(json_agg(array[greatest(start_date, :from), least(end_date, :to)] order by start_date), '[]')
      from bookings
      where provider_id = :providerId and active and service_type = :serviceType
        and status = any(:blocking) and start_date <= :to and end_date >= :from) as booked`);

/** The dates from `from` to `to` that are open, blocked and booked. An unmarked date is in none. */
export async function readCalendar(ctx, { providerId, serviceType, from, to }) {
  const [marks] = await selectCalendar(ctx, {
    providerId,
    serviceType,
    from,
    to,
    blocking: BLOCKING_STATUSES,
  });
  const booked = new Set(marks.booked.flatMap(([start, end]) => datesInRange(start, end)));
  const isFree = (date) => !booked.has(date);
  return { open: marks.open.filter(isFree), blocked: marks.blocked.filter(isFree), booked: [...booked] };
}

export async function unavailableDates(ctx, range) {
  const open = new Set((await readCalendar(ctx, range)).open);
  return datesInRange(range.from, range.to).filter((date) => !open.has(date));
}

/** From today in that city to the last date that can be booked. */
export async function bookableRange(ctx, city) {
  const from = localDate(ctx.clock.now(), (await findCity(ctx, city)).timeZone);
  return { from, to: lastBookableDate(from) };
}

/** What an owner sees: which dates are open, and not why the others aren't. */
export async function showOpenDates(ctx, providerId, serviceType) {
  const range = await bookableRange(ctx, (await requireApprovedProvider(ctx, providerId)).city);
  const { open } = await readCalendar(ctx, { providerId, serviceType, ...range });
  return { ...range, open };
}
