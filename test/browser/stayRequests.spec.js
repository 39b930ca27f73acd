import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressCalendarDay, selectRadio } from './support/actions.js';
import { expectBookingStatus, expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { advanceToReview, selectStayDates } from './support/stayRequests.js';

const getRequestPath = (sitter) => `/sitters/${sitter.id}/request`;

test('check 2: the form blocks unavailable dates and names them', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend, {
    rates: { boarding: [5000, 2000] },
    open: ['2027-06-01', '2027-06-03'],
  });
  const page = await openApp(await addOwner(backend), getRequestPath(sitter));
  await selectStayDates(page, 'June 2, 2027', 'June 5, 2027');
  await pressButton(page, 'Continue');

  await expectText(page, 'Amélie isn’t available on Jun 4 and Jun 5.');
  await expectText(page, 'Check the fields marked in red.');
  await expect(page.getByLabel('Step 2 of 4: Dates')).toBeVisible();
});

test('check 3: the price breakdown for 2 dogs and 3 nights totals $261.03', async ({ backend, openApp }) => {
  const owner = await addOwner(backend, { dogs: [{ name: 'Biscuit' }, { name: 'Juno' }] });
  const page = await openApp(owner, getRequestPath(await addSitter(backend)));
  await advanceToReview(page, ['Biscuit', 'Juno']);

  await expect(page.getByLabel(/^Subtotal/)).toContainText('$210.00');
  await expect(page.getByLabel(/^Service fee/)).toContainText('$21.00');
  await expect(page.getByLabel(/^HST/)).toContainText('$30.03');
  await expect(page.getByLabel(/^Total/)).toContainText('$261.03');
});

test('an owner with no card adds one during the request, and the hold is placed', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(
    await addOwner(backend, { card: null }),
    getRequestPath(await addSitter(backend)),
  );
  await advanceToReview(page);
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Add a card');
  await pressButton(await popupPromise, /Visa ending 4242/);
  await expectText(page, 'Visa ending 4242');
  await pressButton(page, 'Request and hold $186.45');

  await expectBookingStatus(page, 'Requested');
  const booking = await backend.db('bookings').first();
  expect(await backend.processor.getApprovedAmounts(booking.id)).toEqual({ hold: [18645] });
});

test('a declined hold keeps the form filled for a second attempt', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), getRequestPath(await addSitter(backend)));
  await advanceToReview(page);
  await expectText(page, 'Visa ending 4242');
  backend.processor.failNext('hold', 'decline');
  await pressButton(page, 'Request and hold $186.45');
  await expectText(page, 'Your card was declined.');

  await pressButton(page, 'Request and hold $186.45');
  await expectBookingStatus(page, 'Requested');
});

test('a price change after the quote shows the new total', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), getRequestPath(await addSitter(backend)));
  await advanceToReview(page);
  await expectText(page, 'Visa ending 4242');
  await backend.db('serviceOffers').update({ rateCents: 6000 });
  await pressButton(page, 'Request and hold $186.45');

  await expect(getButton(page, 'Request and hold $223.74')).toBeVisible();
  expect(await backend.db('bookings')).toEqual([]);
});

test('a dog over the sitter’s weight limit shows the server’s field error', async ({ backend, openApp }) => {
  const owner = await addOwner(backend, { dogs: [{ name: 'Moose', weightKg: 55 }] });
  const page = await openApp(owner, getRequestPath(await addSitter(backend)));
  await selectStayDates(page, 'June 1, 2027', 'June 4, 2027');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('checkbox', { name: 'Moose' })).toBeChecked();
  await pressButton(page, 'Continue');
  await expectText(page, 'Amélie takes dogs up to 40 kg, and Moose is 55 kg.');
});

test('M7: paying offline shows a message, and nothing is sent after reconnecting', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await addOwner(backend), getRequestPath(await addSitter(backend)));
  await advanceToReview(page);
  await expectText(page, 'Visa ending 4242');
  setOffline(page, true);
  await expectText(page, /^You’re offline\.$/);
  await pressButton(page, 'Request and hold $186.45');
  await expectText(page, 'You’re offline, so nothing was sent. Connect to pay.');

  setOffline(page, false);
  await expectNoText(page, /^You’re offline\.$/);
  expect(await backend.db('bookings')).toEqual([]);
});

for (const timezoneId of ['America/St_Johns', 'America/Vancouver']) {
  test(`T1: June 1 is stored and shown unchanged on a device in ${timezoneId}`, async ({
    backend,
    openApp,
  }) => {
    const page = await openApp(await addOwner(backend), getRequestPath(await addSitter(backend)), {
      timezoneId,
    });
    await advanceToReview(page);
    await expectText(page, 'Visa ending 4242');
    await pressButton(page, /^Request and hold/);

    await expect(page.getByLabel(/^Drop-off,/)).toContainText('Tue, Jun 1, 9:00 a.m.');
    expect(await backend.db('bookings').first()).toMatchObject({ startDate: '2027-06-01' });
  });
}

test('T4: a device in St. John’s books Vancouver daycare in Vancouver time', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend, { city: 'Vancouver', open: ['2027-01-15', '2027-01-15'] });
  const page = await openApp(await addOwner(backend), getRequestPath(sitter), {
    timezoneId: 'America/St_Johns',
  });
  await selectRadio(page, /^Daycare/);
  await pressButton(page, 'Continue');
  await pressCalendarDay(page, 'January 15, 2027');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('checkbox', { name: 'Biscuit' })).toBeChecked();
  await pressButton(page, 'Continue');
  await expectText(page, 'Visa ending 4242');
  await pressButton(page, /^Request and hold/);

  await expectText(page, 'When (Vancouver time)');
  await expect(page.getByLabel(/^Drop-off,/)).toContainText('Fri, Jan 15, 9:00 a.m.');
  expect(await backend.db('bookings').first()).toMatchObject({ startAt: new Date('2027-01-15T16:00:00Z') });
});
