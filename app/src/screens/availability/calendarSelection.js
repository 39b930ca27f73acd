import { countOf, formatDayRange, formatWeekday } from '@maplehound/rules/format';
import { datesInRange } from '@maplehound/rules/time';

export const CALENDAR_MARKS = ['open', 'blocked', 'booked'];

/** Returns the entry of CALENDAR_MARKS whose list in `calendar` contains `date`, or undefined. */
export const getCalendarMark = (calendar, date) =>
  CALENDAR_MARKS.find((mark) => calendar[mark].includes(date));

export function formatSelectionTitle({ from, to }) {
  if (from === to) return formatWeekday(from);
  return `${formatDayRange(from, to)} · ${countOf(datesInRange(from, to).length, 'day')}`;
}

/** Returns the text that warns about blocked and booked dates from `from` to `to`. */
export function formatSelectionDetail(calendar, { from, to }) {
  const countSelected = (dates) => dates.filter((date) => date >= from && date <= to).length;
  const [blockedCount, bookedCount] = [countSelected(calendar.blocked), countSelected(calendar.booked)];
  const warnings = [
    blockedCount > 0 && `Opening unblocks ${countOf(blockedCount, 'day')}.`,
    bookedCount > 0 && `${countOf(bookedCount, 'booked day')} won’t change.`,
  ].filter(Boolean);
  return warnings.length > 0 ? warnings.join(' ') : 'Owners can request only the days that you open.';
}

export const formatSavedMessage = ({ serviceType, from, to, available }) =>
  `${available ? 'Opened' : 'Blocked'} ${formatDayRange(from, to)} for ${serviceType}.`;
