// A provider's view of their own availability, and changes to it.
import { formatDay } from '@maplehound/rules/format';
import { MAX_MONTHS_AHEAD } from '@maplehound/rules/limits';
import { datesInRange } from '@maplehound/rules/time';
import { inTransaction, prepared } from '../core/database.js';
import { conflict, invalid } from '../core/errors.js';
import { lockProvider } from '../providers/profiles.js';
import { bookableRange, readCalendar } from './calendar.js';

const selectServices = prepared(`
  select o.type as service_type,
    case when o.type = 'walk'
      then exists (select from walk_slots where provider_id = :providerId)
      else exists (select from availability
        where provider_id = :providerId and service_type = o.type and date >= :from and available)
    end as has_availability
  from service_offers o
  where o.provider_id = :providerId and o.active
  order by o.type`);

/** Returns `{ serviceType, hasAvailability }` for each active offer of `provider`. */
export async function listOfferedServices(ctx, provider) {
  const { from } = await bookableRange(ctx, provider.city);
  return selectServices(ctx, { providerId: provider.id, from });
}

export async function showOwnCalendar(ctx, provider, serviceType) {
  const range = await bookableRange(ctx, provider.city);
  return { ...range, ...(await readCalendar(ctx, { providerId: provider.id, serviceType, ...range })) };
}

/** Returns the dates from `from` to `to` that are neither past nor booked. Throws if there are none. */
function getEditableDates(calendar, { from, to }) {
  if (to < calendar.from) throw invalid({ to: `${formatDay(to)} has already passed.` });
  if (to > calendar.to) throw invalid({ to: `Dates can be up to ${MAX_MONTHS_AHEAD} months ahead.` });
  // `from` is clamped, because a screen that was opened before midnight still offers yesterday.
  const firstDate = from < calendar.from ? calendar.from : from;
  const dates = datesInRange(firstDate, to).filter((date) => !calendar.booked.includes(date));
  if (dates.length === 0) throw conflict('dates_taken', 'Booked dates can’t be changed.');
  return dates;
}

export const updateOwnCalendar = (ctx, provider, { serviceType, from, to, available }) =>
  inTransaction(ctx, async (tx) => {
    const providerId = provider.id;
    // Accepting a request takes the same lock, so no date becomes booked during this transaction.
    await lockProvider(tx, providerId);
    const offer = await tx.db('serviceOffers').where({ providerId, type: serviceType, active: true }).first();
    if (!offer) throw invalid({ serviceType: `Add ${serviceType} to your services first.` });

    const dates = getEditableDates(await showOwnCalendar(tx, provider, serviceType), { from, to });
    await tx
      .db('availability')
      .insert(dates.map((date) => ({ providerId, serviceType, date, available })))
      .onConflict(['providerId', 'serviceType', 'date'])
      .merge(['available']);
    return showOwnCalendar(tx, provider, serviceType);
  });
