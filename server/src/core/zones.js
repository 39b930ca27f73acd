// The only module that knows time zones. moment-timezone carries its own data; Node 20's still has British
// Columbia, Alberta, Manitoba and the Northwest Territories changing their clocks.
import { datePart, stampAt } from '@maplehound/rules/time';
import moment from 'moment-timezone';

export const CANADIAN_ZONES = moment.tz
  .zonesForCountry('CA')
  .filter((zone) => !/Panama|Phoenix|Puerto_Rico/.test(zone));

export const offsetMinutes = (instant, zone) => -moment.tz.zone(zone).utcOffset(+instant);

/** ISO 8601 with the place's offset. Passes null through. */
export const localStamp = (instant, zone) => instant && stampAt(instant, offsetMinutes(instant, zone));

export const localDate = (instant, zone) => datePart(localStamp(instant, zone));

/** The instant of a local date and time: the first if clocks repeat it, and null if they skip it. */
export function instantOf(date, time, zone) {
  const local = moment.tz(`${date}T${time}`, zone);
  return local.format('HH:mm') === time ? local.toDate() : null;
}
