import { createStartedWalk } from '../helpers/bookings.js';
import { getButton, pressButton } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';

test('check 12: Emergency creates a ticket linked to the booking, and shows a confirmation', async ({
  backend,
  openApp,
}) => {
  const { owner, walk } = await createStartedWalk(backend);
  const page = await openApp(owner, `/bookings/${walk.id}`);
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Alert the care team');

  await expectText(page, 'The care team has been alerted');
  expect(await backend.db('tickets')).toMatchObject([
    { bookingId: walk.id, userId: owner.id, priority: 'emergency' },
  ]);
});

test('offline, Emergency says that nothing was sent and shows the support phone', async ({
  backend,
  openApp,
}) => {
  const { owner, walk } = await createStartedWalk(backend);
  const page = await openApp(owner, `/bookings/${walk.id}`);
  await expectText(page, backend.settings.insuranceWording);
  setOffline(page, true);
  await expectText(page, 'You’re offline.');
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Alert the care team');

  await expectText(page, 'nothing was sent');
  await expect(getButton(page, 'Call (888) 555-0100')).toBeVisible();
});
