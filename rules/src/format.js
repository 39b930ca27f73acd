// Canadian English for the app, the care tool and e-mails. Dates are read from their text rather than
// through Intl, whose zone data is out of date on many devices.
import { DAY, HOUR, MINUTE, SECOND, datePart, minutesOf, timePart, twoDigits, weekdayOf } from './time.js';

export const MONTHS =
  'January February March April May June July August September October November December'.split(' ');
export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const dollars = new Intl.NumberFormat('en-CA', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const monthName = (date) => MONTHS[Number(date.slice(5, 7)) - 1];
export const dayNumber = (date) => Number(date.slice(8, 10));

/** $1,250.00 */
export const formatMoney = (cents) => `$${dollars.format(cents / 100)}`;
/** $50, or $52.50 */
export const formatRate = (cents) => formatMoney(cents).replace(/\.00$/, '');

/** 1 night, 3 nights */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
/** Biscuit, Juno and Moose */
export const listOf = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
export const dogNames = (dogs) => listOf(dogs.map((dog) => dog.name));

/** Jun 1 */
export const formatDay = (date) => `${monthName(date).slice(0, 3)} ${dayNumber(date)}`;
/** Tue, Jun 1 */
export const formatWeekday = (date) =>
  `${WEEKDAYS[weekdayOf(datePart(date))].slice(0, 3)}, ${formatDay(date)}`;
/** June 1, 2027 */
export const formatFullDate = (date) => `${monthName(date)} ${dayNumber(date)}, ${date.slice(0, 4)}`;
/** June 2027 */
export const formatMonth = (date) => `${monthName(date)} ${date.slice(0, 4)}`;

/** Jun 1 – 4, or Jun 30 – Jul 2 */
export function formatDayRange(from, to) {
  if (datePart(from) === datePart(to)) return formatDay(from);
  return `${formatDay(from)} – ${from.slice(0, 7) === to.slice(0, 7) ? dayNumber(to) : formatDay(to)}`;
}

/** 9:00 a.m., from `HH:mm` or a local stamp */
export function formatTime(time) {
  const minutes = minutesOf(time.length > 5 ? timePart(time) : time);
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${twoDigits(minutes % 60)} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

/** 9 a.m., or 9:30 a.m. */
export const formatShortTime = (time) => formatTime(time).replace(':00', '');

/** 2 – 4 p.m., or 11 a.m. – 1 p.m. */
export function formatTimeRange(from, to) {
  const [start, end] = [formatShortTime(from), formatShortTime(to)];
  return `${start.slice(-4) === end.slice(-4) ? start.slice(0, -5) : start} – ${end}`;
}

/** Jun 1, 5:00 p.m. */
export const formatMoment = (stamp) => `${formatDay(stamp)}, ${formatTime(stamp)}`;

/** 18:24, or 1:02:09 */
export function formatStopwatch(ms) {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** 18 min, 21 h or 3 days */
export function formatSpan(ms) {
  if (ms < 2 * HOUR) return `${Math.max(0, Math.floor(ms / MINUTE))} min`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h` : `${Math.floor(ms / DAY)} days`;
}

export const formatAge = (ms) => (ms < MINUTE ? 'just now' : `${formatSpan(ms)} ago`);

/** 380 m, or 1.2 km */
export function formatDistance(metres) {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** (416) 555-0123, from E.164 */
export const formatPhone = (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
