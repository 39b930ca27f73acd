import { createStartedWalk } from '../helpers/bookings.js';
import { addOwner, addWalker } from '../helpers/users.js';
import { fillField, getButton, pressButton } from './support/actions.js';
import { expectAccessible, expectText } from './support/assertions.js';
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

test('an emergency goes from the owner’s tap to the agent’s answer without a reload', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const owner = await addOwner(backend, {
    phone: '+14165550111',
    dogs: [{ name: 'Biscuit', medicalNotes: 'Allergic to bee stings' }],
  });
  const walker = await addWalker(backend, { phone: '+14165550122' });
  const { agent, sendWalkEvent } = await createStartedWalk(backend, { owner, walker });
  await sendWalkEvent('pee', +backend.clock.now(), { lat: 43.6531, lng: -79.4112 });
  const carePage = await openCareTool(agent);
  await expectText(carePage, 'All clear');

  const appPage = await openApp(owner, '/support');
  await pressButton(appPage, 'Emergency');
  await pressButton(appPage, 'Alert the care team');
  await expectText(appPage, 'The care team has been alerted');
  await pressButton(appPage, 'Back');

  await carePage.getByRole('link', { name: 'Emergency in Toronto' }).click();
  for (const text of ['(416) 555-0111', '(416) 555-0122', 'Allergic to bee stings', '43.65310, -79.41120'])
    await expectText(carePage, text);
  await expectAccessible(carePage);
  await fillField(carePage, 'Answer', 'Sam is taking Biscuit to the vet on Queen Street.');
  await pressButton(carePage, 'Resolve the ticket');

  await expectText(appPage, 'Sam is taking Biscuit to the vet on Queen Street.');
});

test('a new emergency appears while an agent types, and keeps the text and the focus', async ({
  backend,
  openCareTool,
}) => {
  const { owner, agent, walk } = await createStartedWalk(backend);
  const ticket = await owner.ok.post('/tickets', { body: 'Can we bring a crate?' });
  const page = await openCareTool(agent, `/tickets/${ticket.id}`);
  // A page that shows a refused form must keep refreshing too.
  await pressButton(page, 'Resolve the ticket');
  await expectText(page, 'Write an answer.');
  await fillField(page, 'Answer', 'Yes, you can');
  await owner.ok.post('/tickets', { priority: 'emergency', bookingId: walk.id });

  await expect(page.getByRole('link', { name: '1 emergency' })).toBeInViewport();
  await expect(page.getByLabel('Answer')).toHaveValue('Yes, you can');
  await expect(page.getByLabel('Answer')).toBeFocused();
});
