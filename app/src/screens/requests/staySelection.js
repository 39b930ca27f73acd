// A stay selection is `{ serviceType, startDate?, endDate? }`. Search, the profile and the request form share it.
import { countOf, formatDayRange, formatWeekday } from '@maplehound/rules/format';
import { stayUnits } from '@maplehound/rules/prices';
import { staySelectionSchema } from '@maplehound/rules/schemas/search';
import { addDays, datesInRange } from '@maplehound/rules/time';
import { SERVICES, unavailableMessage } from '@maplehound/rules/words';
import { extendRange } from '../../components/calendar/MonthCalendar';

/** Reads a selection from route `params`, which may come from a typed URL. Invalid parts are dropped. */
export function parseStaySelection({ serviceType, startDate, endDate }) {
  const candidates = [{ serviceType, startDate, endDate }, { serviceType }, {}];
  return staySelectionSchema.cast(candidates.find((candidate) => staySelectionSchema.isValidSync(candidate)));
}

/** Like `parseStaySelection`, but falls back to the first of `offers` if the service is not among them. */
export function parseOfferedSelection(params, offers) {
  const offer = offers.find(({ type }) => type === params.serviceType) ?? offers[0];
  return parseStaySelection({ ...params, serviceType: offer?.type });
}

/** Converts a selection to route params. Dates are included only if both are set. */
export const toSelectionParams = ({ serviceType, startDate, endDate }) =>
  endDate ? { serviceType, startDate, endDate } : { serviceType };

/** Returns the selection with `serviceType`. A single day of daycare becomes one night of boarding. */
export function selectService({ startDate, endDate }, serviceType) {
  const hasNoNights = serviceType === 'boarding' && endDate && endDate === startDate;
  return { serviceType, startDate, endDate: hasNoNights ? addDays(startDate, 1) : endDate };
}

/** Returns `{ startDate, endDate }` after `date` is pressed in a calendar. */
export function selectStayDate({ serviceType, startDate, endDate }, date) {
  // One press selects a whole day of daycare. A second press can still extend that single-day range.
  const { from, to } = extendRange({ from: startDate, to: endDate === startDate ? null : endDate }, date);
  return { startDate: from, endDate: serviceType === 'daycare' ? (to ?? from) : to };
}

/** Sets the two date fields of `form`, and clears their errors. */
export function setStayDates(form, { startDate, endDate }) {
  form.setValue('startDate', startDate, { shouldDirty: true });
  form.setValue('endDate', endDate, { shouldDirty: true });
  form.clearErrors(['startDate', 'endDate']);
}

/** Returns the selected dates and their length, or a prompt for the next date to press. */
export function formatStaySelection(selection) {
  const { serviceType, startDate, endDate } = selection;
  if (!startDate) return 'Tap the drop-off day, then the pick-up day.';
  if (!endDate) return `Drop-off is ${formatWeekday(startDate)}. Now tap the pick-up day.`;
  return `${formatDayRange(startDate, endDate)} · ${countOf(stayUnits(selection), SERVICES[serviceType].unit)}`;
}

/** Returns a message that names the selected dates missing from `openDates.open`, or null if there are none. */
export function getUnavailableDatesError(sitter, openDates, { startDate, endDate }) {
  if (!openDates || !startDate) return null;
  const unavailableDates = datesInRange(startDate, endDate ?? startDate).filter(
    (date) => !openDates.open.includes(date),
  );
  return unavailableDates.length > 0 ? unavailableMessage(sitter.name, unavailableDates) : null;
}
