import { HOUR } from '@maplehound/rules/time';
import { WALK_WINDOW_START, createMatchedWalk, requestWalk } from '../helpers/bookings.js';
import { addCareAgent, addOwner, addWalker } from '../helpers/users.js';
import {
  fillField,
  getButton,
  pressButton,
  pressCalendarDay,
  pressDialogButton,
  selectRadio,
} from './support/actions.js';
import { expectBookingStatus, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

test('check 5: "Request a walk" is not shown in a city with walks disabled', async ({ backend, openApp }) => {
  // The deep link proves that the city has loaded before Home is checked.
  const page = await openApp(await addOwner(backend, { city: 'Halifax' }), '/request-walk');
  await expectText(page, 'Walks aren’t offered in Halifax yet');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Find a sitter/)).toBeVisible();
  await expect(getButton(page, /^Request a walk/)).toHaveCount(0);
});

test('an owner requests a walk, and the hold is placed', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend));
  await pressButton(page, /^Request a walk/);
  await expect(page.getByRole('checkbox', { name: 'Biscuit' })).toBeChecked();
  await selectRadio(page, /^60 minutes/);
  await pressButton(page, 'Continue');
  await pressCalendarDay(page, 'January 8, 2027');
  await pressButton(page, /^Earliest start/);
  await selectRadio(page, '2:15 p.m.');
  await pressButton(page, 'Continue');
  await fillField(page, 'Street address', '52 Palmerston Avenue');
  await fillField(page, 'Access instructions', 'Lockbox 4821');
  await pressButton(page, 'Continue');
  await expectText(page, 'Visa ending 4242');
  await pressButton(page, 'Request and hold $49.72');

  await expectBookingStatus(page, 'Requested');
  await expectText(page, '2:15 – 4:15 p.m.');
  await expectText(page, '$49.72 held on Visa ending 4242');
});

test('the owner sees the walker as soon as an agent assigns one', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const owner = await addOwner(backend);
  await addWalker(backend);
  const ownerPage = await openApp(owner, `/bookings/${(await requestWalk(owner)).id}`);
  await expectBookingStatus(ownerPage, 'Requested');
  const carePage = await openCareTool(await addCareAgent(backend), '/walks');
  await carePage.getByRole('link', { name: 'Find a walker' }).click();
  await pressButton(carePage, /^Assign/);

  await expectBookingStatus(ownerPage, 'Matched');
  await expectText(ownerPage, 'Sam O.');
});

test('an unmatched walk can be cancelled for free after the 2 hour notice', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  const walk = await requestWalk(owner);
  await backend.sweepAt(WALK_WINDOW_START - 2 * HOUR);
  const page = await openApp(owner, `/bookings/${walk.id}`);
  await expectText(page, 'you can cancel for free');
  await pressButton(page, 'Cancel booking');
  await pressDialogButton(page, 'Yes, cancel');

  await expectText(page, '$31.08 hold released');
});

test('"Book again" prefills the form from an earlier walk', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  const walk = await requestWalk(owner, { durationMinutes: 60 });
  await owner.ok.post(`/bookings/${walk.id}/cancel`);
  const page = await openApp(owner, `/bookings/${walk.id}`);
  await pressButton(page, 'Book again');

  await expect(page.getByRole('radio', { name: '60 minutes' })).toBeChecked();
  await pressButton(page, 'Continue');
  await pressCalendarDay(page, 'January 12, 2027');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Access instructions' })).toHaveValue(/code 4821/);
});

test('edited access instructions reach the walker live', async ({ backend, openApp }) => {
  const { owner, walker, walk } = await createMatchedWalk(backend);
  const walkerPage = await openApp(walker, `/bookings/${walk.id}`);
  await expectText(walkerPage, 'code 4821');
  const ownerPage = await openApp(owner, `/bookings/${walk.id}`);
  await pressButton(ownerPage, 'Edit instructions');
  await fillField(ownerPage, 'Access instructions', 'Key under the mat');
  await pressDialogButton(ownerPage, 'Save');

  await expectText(walkerPage, 'Key under the mat');
});

test('a walker saves weekly hours and a date off', async ({ backend, openApp }) => {
  const walker = await addWalker(backend);
  await walker.ok.put('/availability/walk', { slots: [], datesOff: [] });
  const page = await openApp(walker, '/availability');
  await pressButton(page, 'Add hours on Monday');
  await selectRadio(page, '9:00 a.m.');
  await selectRadio(page, '1:00 p.m.');
  await pressCalendarDay(page, 'January 18, 2027');
  await pressButton(page, 'Save');

  await expectText(page, 'Your walking hours are saved.');
  expect(await walker.ok.get('/availability/walk')).toEqual({
    slots: [{ weekday: 1, startTime: '09:00', endTime: '13:00' }],
    datesOff: ['2027-01-18'],
  });
});
