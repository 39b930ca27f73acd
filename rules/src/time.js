// Calendar dates are `YYYY-MM-DD` strings and clock times `HH:mm`. The arithmetic runs in UTC, so that
// the device's own zone can never shift a date.
import { MAX_MONTHS_AHEAD } from './limits.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_A_DAY = 24 * 60;

const toDate = (ms) => new Date(ms).toISOString().slice(0, 10);
export const twoDigits = (number) => String(number).padStart(2, '0');

export function isCalendarDate(text) {
  const ms = Date.parse(text);
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(ms) && toDate(ms) === text;
}

export const later = (instant, ms) => new Date(+instant + ms);
export const addDays = (date, days) => toDate(Date.parse(date) + days * DAY);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** Every date from `from` to `to`, both included. */
export const datesInRange = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** A day that the target month lacks becomes that month's last. */
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  return toDate(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
}

export const lastBookableDate = (today) => addMonths(today, MAX_MONTHS_AHEAD);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const timeOf = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

// A "local stamp" is ISO 8601 with the offset of the place, such as 2027-06-01T17:00:00-04:00.
export const datePart = (stamp) => stamp.slice(0, 10);
export const timePart = (stamp) => stamp.slice(11, 16);
export const offsetOf = (stamp) => (stamp.at(-6) === '-' ? -1 : 1) * minutesOf(stamp.slice(-5));

export function stampAt(instant, offsetMinutes) {
  const wallClock = later(instant, offsetMinutes * MINUTE)
    .toISOString()
    .slice(0, 19);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${timeOf(Math.abs(offsetMinutes))}`;
}
