import { getStatus, requestStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { pressButton, pressDialogButton } from './support/actions.js';
import { expectBookingStatus, expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';

async function createRequestedStay(backend) {
  const owner = await addOwner(backend);
  const sitter = await addSitter(backend);
  return { owner, sitter, stay: await requestStay(owner, sitter) };
}

test('accepting captures the hold, and the owner’s screen updates live', async ({ backend, openApp }) => {
  const { owner, sitter, stay } = await createRequestedStay(backend);
  const ownerPage = await openApp(owner, `/bookings/${stay.id}`);
  await expectBookingStatus(ownerPage, 'Requested');
  await pressButton(await openApp(sitter), 'Accept');

  await expectBookingStatus(ownerPage, 'Accepted');
  await expectText(ownerPage, '$186.45 charged to Visa ending 4242');
  expect(await backend.processor.getApprovedAmounts(stay.id)).toEqual({ hold: [18645], capture: [18645] });
});

test('check 4: declining releases the hold and notifies the owner', async ({ backend, openApp }) => {
  const { owner, sitter, stay } = await createRequestedStay(backend);
  const ownerPage = await openApp(owner, `/bookings/${stay.id}`);
  await expectBookingStatus(ownerPage, 'Requested');
  const sitterPage = await openApp(sitter);
  await pressButton(sitterPage, 'Decline');
  await pressDialogButton(sitterPage, 'Decline');

  await expectText(ownerPage, 'Your boarding booking is declined.');
  await expectBookingStatus(ownerPage, 'Declined');
  await expectText(ownerPage, '$186.45 hold released on Visa ending 4242');
  expect(await backend.processor.getApprovedAmounts(stay.id)).toEqual({ hold: [18645], release: [18645] });
});

test('M7: accepting offline shows a message, and nothing is sent after reconnecting', async ({
  backend,
  openApp,
}) => {
  const { sitter, stay } = await createRequestedStay(backend);
  const page = await openApp(sitter, `/bookings/${stay.id}`);
  await expectBookingStatus(page, 'Requested');
  setOffline(page, true);
  await expectText(page, 'Last updated');
  await pressButton(page, 'Accept');
  await expectText(page, 'You’re offline, so nothing was sent.');

  setOffline(page, false);
  await expectNoText(page, 'Last updated');
  expect(await getStatus(sitter, stay)).toBe('requested');
});
