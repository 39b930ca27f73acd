import { HOUR, datesInRange } from '@maplehound/rules/time';
import { requestStay } from '../helpers/bookings.js';
import { createCompletedStay } from '../helpers/completedStays.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressCalendarDay, pressTab } from './support/actions.js';
import { expectAccessible, expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';

const getBoardingCalendar = (sitter) => sitter.ok.get('/availability?serviceType=boarding');

test('a new sitter opens the next three months from Home', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend, { rates: { boarding: [5000, 2000] }, open: null });
  const page = await openApp(sitter);
  await pressButton(page, /^Open your dates/);
  await pressButton(page, 'Next 3 months');
  await expectAccessible(page);
  await pressButton(page, 'Open');
  await expectText(page, 'Opened Jan 7 – Apr 7 for boarding.');
  expect((await getBoardingCalendar(sitter)).open).toEqual(datesInRange('2027-01-07', '2027-04-07'));

  await pressTab(page, 'Home');
  await expectText(page, 'Set up your bank');
  await expectNoText(page, 'Open your dates');
});

test('a sitter blocks a range of dates', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend);
  const page = await openApp(sitter, '/availability');
  await pressCalendarDay(page, 'January 30, 2027');
  await pressCalendarDay(page, 'February 2, 2027');
  await pressButton(page, 'Block');

  await expect(getButton(page, 'February 1, 2027, blocked')).toBeVisible();
  expect((await getBoardingCalendar(sitter)).blocked).toEqual(datesInRange('2027-01-30', '2027-02-02'));
});

test('accepting from the Jobs list locks those dates on the calendar', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend);
  await requestStay(await addOwner(backend), sitter, { startDate: '2027-01-12', endDate: '2027-01-14' });
  const page = await openApp(sitter, '/availability');
  await expect(getButton(page, 'January 13, 2027, available')).toBeEnabled();
  await pressTab(page, 'Jobs');
  await pressButton(page, 'Accept');
  await pressTab(page, 'Availability');

  await expect(getButton(page, 'January 13, 2027, booked')).toBeDisabled();
});

test('a payout that waits for a bank is paid once the bank is set up', async ({ backend, openApp }) => {
  const { sitter, stay } = await createCompletedStay(backend);
  await backend.sweepAt(Date.parse(stay.end) + 48 * HOUR);
  const page = await openApp(sitter, '/payouts');
  await expectText(page, 'Waiting for you to set up your bank.');
  const bankPagePromise = page.context().waitForEvent('page');
  await pressButton(page, 'Set up your bank');
  await pressButton(await bankPagePromise, /^Chequing/);
  await expectText(page, 'Chequing ending 6789');
  await backend.sweep();

  await expect(page.getByRole('group', { name: 'Paid, $150.00' })).toBeVisible();
});

test('a failed payout and its reason stay visible offline', async ({ backend, openApp }) => {
  const { sitter, stay } = await createCompletedStay(backend, { bank: 'closed' });
  await backend.sweepAt(Date.parse(stay.end) + 48 * HOUR);
  const page = await openApp(sitter);
  await expectText(page, '$150.00 couldn’t be sent to your bank');
  setOffline(page, true);
  await expectText(page, 'Last updated');
  await pressButton(page, /^Earnings to date/);

  await expectText(page, 'The bank says that this account is closed.');
});
