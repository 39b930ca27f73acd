import { formatDay } from '@maplehound/rules/format';
import { datePart, daysBetween, offsetOf, stampAt } from '@maplehound/rules/time';

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const getDeviceOffsetMinutes = (instant) => -new Date(instant).getTimezoneOffset();

/** Converts `instant` to a local stamp in the device's time zone. */
export const toDeviceStamp = (instant) => stampAt(new Date(instant), getDeviceOffsetMinutes(instant));

/** Appends "(Vancouver time)" to `text` if the offset of `stamp` differs from the device's. */
export const appendZoneLabel = (text, stamp, city) =>
  offsetOf(stamp) === getDeviceOffsetMinutes(stamp) ? text : `${text} (${city} time)`;

/** Returns "Yesterday", "Today", "Tomorrow" or "Jun 1", comparing dates in the offset of `stamp`. */
export function formatRelativeDay(stamp, now) {
  const daysAhead = daysBetween(datePart(stampAt(now, offsetOf(stamp))), datePart(stamp));
  return RELATIVE_DAY_LABELS[daysAhead] ?? formatDay(stamp);
}
