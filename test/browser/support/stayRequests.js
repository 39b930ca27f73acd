import { pressButton, pressCalendarDay } from './actions.js';

/** Completes the Service step with its default, and selects a range in the Dates step. */
export async function selectStayDates(page, startDate, endDate) {
  await pressButton(page, 'Continue');
  await pressCalendarDay(page, startDate);
  await pressCalendarDay(page, endDate);
}

/** Advances the stay wizard to its Review step, for June 1 to 4. An owner's only dog is preselected. */
export async function advanceToReview(page, dogNames = []) {
  await selectStayDates(page, 'June 1, 2027', 'June 4, 2027');
  await pressButton(page, 'Continue');
  await page.getByRole('group', { name: 'Dogs' }).waitFor();
  for (const name of dogNames) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Continue');
  await page.getByText('Service fee').waitFor();
}
