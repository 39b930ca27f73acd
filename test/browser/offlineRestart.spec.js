import { createAcceptedStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressDialogButton, pressTab, signInWithCode } from './support/actions.js';
import { expectBookingStatus, expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { readStorage, waitForPersistedText } from './support/storage.js';

/** Opens Home as an owner with an accepted stay, and waits until the stay's detail is persisted. */
async function openWithCachedStay(backend, openApp) {
  const owner = await addOwner(backend);
  const stay = await createAcceptedStay(owner, await addSitter(backend));
  const page = await openApp(owner);
  await waitForPersistedText(page, stay.insuranceRef);
  return { owner, stay, page };
}

async function restartOffline(page) {
  await setOffline(page, true);
  await page.reload();
}

test('a booking that was never opened shows after an offline restart', async ({ backend, openApp }) => {
  const { page, stay } = await openWithCachedStay(backend, openApp);
  await restartOffline(page);
  await pressTab(page, 'Bookings');
  await pressButton(page, /^Amélie T\. Biscuit/);

  await expectBookingStatus(page, 'Accepted');
  await expectText(page, stay.insuranceRef);
  await expectText(page, /You’re offline\. Last updated/);
});

test('dogs show after an offline restart', async ({ backend, openApp }) => {
  const { page } = await openWithCachedStay(backend, openApp);
  await restartOffline(page);
  await pressTab(page, 'More');
  await pressButton(page, 'Your dogs');

  await expect(getButton(page, /^Biscuit/)).toBeVisible();
  await expectText(page, /You’re offline\. Last updated/);
});

test('search results show after an offline restart', async ({ backend, openApp }) => {
  await addSitter(backend);
  const page = await openApp(await addOwner(backend), '/search');
  await waitForPersistedText(page, 'Amélie T.');
  await restartOffline(page);

  await expectText(page, 'Amélie T.');
  await expectText(page, /You’re offline\. Last updated/);
});

test('reconnecting replaces a cached booking with its current status', async ({ backend, openApp }) => {
  const { page, owner, stay } = await openWithCachedStay(backend, openApp);
  await restartOffline(page);
  await pressButton(page, /^Amélie T\. Biscuit/);
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  await setOffline(page, false);

  await expectBookingStatus(page, 'Cancelled');
  await expectNoText(page, /You’re offline/);
});

test('C3: after A signs out, B’s offline restart has nothing of A’s', async ({ backend, openApp }) => {
  const { page, owner: userA } = await openWithCachedStay(backend, openApp);
  const userB = await addOwner(backend, { displayName: 'Noor Haddad', dogs: [{ name: 'Pepper' }] });
  await pressTab(page, 'More');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await signInWithCode(page, backend, userB.email);
  await waitForPersistedText(page, 'Pepper');
  await waitForPersistedText(page, 'upcoming');
  await restartOffline(page);

  const userAPattern = new RegExp(`Alex|Biscuit|Amélie|${userA.id}|${userA.email}`);
  await expectText(page, 'Nothing booked yet');
  await expectNoText(page, userAPattern);
  for (const storageName of ['localStorage', 'sessionStorage'])
    expect(await readStorage(page, storageName)).not.toMatch(userAPattern);
});
