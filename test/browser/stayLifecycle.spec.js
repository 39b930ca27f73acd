import { addOwner, addSitter } from '../helpers/users.js';
import { fillField, getButton, pressButton, selectRadio } from './support/actions.js';
import { expectAccessible, expectBookingStatus, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { selectStayDates } from './support/stayRequests.js';

// All are within 30 days of TEST_START, so the pages' refresh tokens stay valid.
const DURING_STAY = '2027-01-13T12:00:00-05:00';
const AFTER_STAY = '2027-01-15T20:00:00-05:00';
const AFTER_PAYOUT_DUE = '2027-01-17T20:00:00-05:00';

test('search, request, accept, stay, review and payout', async ({ backend, openApp }) => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  await backend.processor.addBank(sitter.id);
  const [ownerPage, sitterPage] = [await openApp(owner), await openApp(sitter)];

  await test.step('the owner finds the sitter and requests a stay', async () => {
    await pressButton(ownerPage, /^Find a sitter/);
    await pressButton(ownerPage, /^Amélie T\./);
    await pressButton(ownerPage, 'Request booking');
    await selectStayDates(ownerPage, 'January 12, 2027', 'January 15, 2027');
    await pressButton(ownerPage, 'Continue');
    await expect(ownerPage.getByRole('checkbox', { name: 'Biscuit' })).toBeChecked();
    await pressButton(ownerPage, 'Continue');
    await expectText(ownerPage, 'Visa ending 4242');
    await pressButton(ownerPage, 'Request and hold $186.45');
    await expectBookingStatus(ownerPage, 'Requested');
  });

  await test.step('the sitter accepts', async () => {
    await pressButton(sitterPage, 'Accept');
    await expectBookingStatus(ownerPage, 'Accepted');
  });

  await test.step('the clock starts and completes the stay', async () => {
    await backend.sweepAt(DURING_STAY);
    await expectBookingStatus(ownerPage, 'In progress');
    await backend.sweepAt(AFTER_STAY);
    await expectBookingStatus(ownerPage, 'Completed');
    await expectText(sitterPage, '$150.00 on its way to your bank');
  });

  await test.step('the owner’s review changes the rating in search', async () => {
    await selectRadio(ownerPage, '4 stars');
    await fillField(ownerPage, 'Your review (optional)', 'Biscuit came home happy.');
    await expectAccessible(ownerPage);
    await pressButton(ownerPage, 'Post review');
    await expect(ownerPage.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
    await ownerPage.goto(`${backend.settings.appUrl}/search`);
    await expect(getButton(ownerPage, /^Amélie T\./)).toContainText('4.0 (1)');
  });

  await test.step('the sitter is paid, and reads the review', async () => {
    await pressButton(sitterPage, /^Earnings to date/);
    await backend.sweepAt(AFTER_PAYOUT_DUE);
    await pressButton(sitterPage, /Sent to your bank on Jan 17/);
    await expectText(sitterPage, 'Biscuit came home happy.');
  });

  const [stay] = (await owner.ok.get('/bookings?view=past')).items;
  expect(await backend.processor.getApprovedAmounts(stay.id)).toEqual({
    hold: [18645],
    capture: [18645],
    payout: [15000],
  });
});
