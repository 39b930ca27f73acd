// Messages and notices have no place, so their times are in the device's time zone.
import { formatFullDate, formatTime, formatWeekday } from '@maplehound/rules/format';
import { datePart, daysBetween } from '@maplehound/rules/time';
import { formatRelativeDay, toDeviceStamp } from './localTime';

// Beyond this age a date without its year is ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 300;

export const getDeviceDate = (instant) => datePart(toDeviceStamp(instant));
const countDaysSince = (instant, now) => daysBetween(getDeviceDate(instant), getDeviceDate(now));

export const formatDeviceTime = (instant) => formatTime(toDeviceStamp(instant));

/** Returns "9:05 a.m.", "Yesterday", "Jun 1" or "June 1, 2026". */
export function formatListTime(instant, now) {
  const dayCount = countDaysSince(instant, now);
  if (dayCount <= 0) return formatDeviceTime(instant);
  const stamp = toDeviceStamp(instant);
  return dayCount > MAX_DAYS_WITHOUT_YEAR ? formatFullDate(stamp) : formatRelativeDay(stamp, now);
}

/** Returns "Today", "Yesterday", "Tue, Jun 1" or "June 1, 2026". */
export function formatDayLabel(instant, now) {
  const dayCount = countDaysSince(instant, now);
  const stamp = toDeviceStamp(instant);
  if (dayCount <= 1) return formatRelativeDay(stamp, now);
  return dayCount > MAX_DAYS_WITHOUT_YEAR ? formatFullDate(stamp) : formatWeekday(stamp);
}
