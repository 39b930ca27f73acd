import { HOUR } from '@maplehound/rules/time';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressDialogButton } from './support/actions.js';
import { expectBookingStatus, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

const TWO_DOGS = [{ name: 'Biscuit' }, { name: 'Juno' }];

/** Creates an accepted stay with a total of $261.03, and sets the clock to `hoursAhead` hours before it starts. */
async function createUpcomingStay(backend, hoursAhead) {
  const owner = await addOwner(backend, { dogs: TWO_DOGS });
  const sitter = await addSitter(backend);
  const stay = await createAcceptedStay(owner, sitter);
  backend.clock.set(Date.parse(stay.start) - hoursAhead * HOUR);
  return { owner, sitter, stay };
}

test('check 9: an owner who cancels 24 hours before the start is refunded 50%', async ({
  backend,
  openApp,
}) => {
  const { owner, stay } = await createUpcomingStay(backend, 24);
  const page = await openApp(owner, `/bookings/${stay.id}`);
  await pressButton(page, 'Cancel booking');
  await expectText(page, 'you’ll get half back: $130.52 of $261.03.');
  await pressDialogButton(page, 'Yes, cancel');

  await expectBookingStatus(page, 'Cancelled');
  await expectText(page, '$130.52 refunded to Visa ending 4242');
  expect((await backend.processor.getApprovedAmounts(stay.id)).refund).toEqual([13052]);
});

test('the cancel dialog asks again if the refund shrinks while it is open', async ({ backend, openApp }) => {
  const { owner, stay } = await createUpcomingStay(backend, 49);
  const page = await openApp(owner, `/bookings/${stay.id}`);
  await pressButton(page, 'Cancel booking');
  await expectText(page, 'You’ll get a full refund of $261.03.');
  backend.clock.advance(2 * HOUR);
  await pressDialogButton(page, 'Yes, cancel');

  await expectText(page, 'The refund has changed.');
  await pressDialogButton(page, 'Keep it');
  await expectBookingStatus(page, 'Accepted');
});

test('a sitter’s late cancellation refunds the owner in full', async ({ backend, openApp }) => {
  const { owner, sitter, stay } = await createUpcomingStay(backend, 24);
  const ownerPage = await openApp(owner, `/bookings/${stay.id}`);
  const sitterPage = await openApp(sitter, `/bookings/${stay.id}`);
  await pressButton(sitterPage, 'Cancel booking');
  await expectText(sitterPage, 'Alex gets a full refund');
  await pressDialogButton(sitterPage, 'Yes, cancel');

  await expectText(ownerPage, 'Amélie cancelled this booking. You get the full $261.03 back.');
  await expectText(ownerPage, '$261.03 refunded to Visa ending 4242');
  await expect(getButton(ownerPage, 'Search these dates again')).toBeVisible();
});

test('an unanswered request expires after 24 hours, and its hold is released', async ({
  backend,
  openApp,
}) => {
  const owner = await addOwner(backend);
  const stay = await requestStay(owner, await addSitter(backend));
  const page = await openApp(owner, `/bookings/${stay.id}`);
  await expectBookingStatus(page, 'Requested');
  await backend.sweepAt(+backend.clock.now() + 24 * HOUR);

  await expectBookingStatus(page, 'Expired');
  await expectText(page, '$186.45 hold released on Visa ending 4242');
});

test('after a decline, one tap finds the sitters who are free on the same dates', async ({
  backend,
  openApp,
}) => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  await addSitter(backend, { displayName: 'Raj Sharma', open: ['2027-06-01', '2027-06-04'] });
  await addSitter(backend, { displayName: 'Mei Lin', open: ['2027-06-01', '2027-06-03'] });
  const stay = await requestStay(owner, sitter);
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  const page = await openApp(owner, `/bookings/${stay.id}`);
  await pressButton(page, 'Search these dates again');

  await expect(getButton(page, /Raj S\./)).toBeVisible();
  await expect(getButton(page, /Mei L\./)).toHaveCount(0);
});
