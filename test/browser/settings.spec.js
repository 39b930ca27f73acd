import { requestStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressDialogButton, pressTab, selectRadio } from './support/actions.js';
import { expectAccessible, expectBookingStatus, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { readStorage } from './support/storage.js';

async function saveCity(page, cityLabel) {
  await pressButton(page, 'Your details');
  await pressButton(page, /^City/);
  await pressButton(page, cityLabel);
  await pressButton(page, 'Save');
}

async function deleteAccount(page) {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressDialogButton(page, 'Delete');
}

test('an owner adds the provider role, which stays selected after a restart', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await addOwner(backend), '/more');
  await selectRadio(page, 'Provider');
  await pressDialogButton(page, 'Add role');
  await expect.poll(() => readStorage(page, 'localStorage')).toMatch(/role\.v1\.[\w-]+,provider/);

  await page.goto(`${backend.settings.appUrl}/more`);
  await expect(getButton(page, 'Payouts')).toBeVisible();
});

test('switching role changes the tabs', async ({ backend, openApp }) => {
  const page = await openApp(await addSitter(backend, { roles: ['provider', 'owner'] }), '/more');
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
  await selectRadio(page, 'Owner');
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toHaveCount(0);
});

test('moving to a city without walks hides "Request a walk"', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend));
  await expect(getButton(page, /^Request a walk/)).toBeVisible();
  await pressTab(page, 'More');
  await saveCity(page, 'Halifax, NS');
  await pressTab(page, 'Home');
  await expect(getButton(page, /^Find a sitter/).first()).toBeVisible();
  await expect(getButton(page, /^Request a walk/)).toHaveCount(0);
});

test('an approved provider’s city change points to the provider profile', async ({ backend, openApp }) => {
  const page = await openApp(await addSitter(backend), '/more');
  await saveCity(page, 'Halifax, NS');
  await expectText(page, 'change your address in your provider profile');
});

test('an owner adds a card, then removes it', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend, { card: null }), '/settings/cards');
  await expectText(page, 'No cards yet');
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Add a card');
  await pressButton(await popupPromise, /Visa ending 4242/);

  await pressButton(page, 'Remove Visa ending 4242');
  await pressDialogButton(page, 'Remove');
  await expectText(page, 'No cards yet');
});

test('switching an e-mail topic off saves it', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  const page = await openApp(owner, '/settings/email');
  const messagesSwitch = page.getByRole('switch', { name: /^Messages/ });
  await messagesSwitch.click();
  await expect.poll(async () => (await owner.ok.get('/me')).mutedTopics).toEqual(['messages']);
  await expect(messagesSwitch).not.toBeChecked();
});

test('deletion is refused during an active booking, and links to it', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  await requestStay(owner, await addSitter(backend));
  const page = await openApp(owner, '/more');
  await deleteAccount(page);
  await expect(page.getByRole('alert')).toContainText('You have an active booking');
  await expectAccessible(page);

  await pressButton(page, 'View');
  await expectBookingStatus(page, 'Requested');
});

test('deletion returns to Welcome, and leaves nothing in the browser', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  const page = await openApp(owner, '/more');
  await deleteAccount(page);

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect(page).toHaveURL(`${backend.settings.appUrl}/`);
  expect((await owner.get('/me')).status).toBe(401);
  for (const storageName of ['localStorage', 'sessionStorage'])
    await expect.poll(() => readStorage(page, storageName)).not.toContain(owner.id);
});
