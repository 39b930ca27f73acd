import { addOwner } from '../helpers/users.js';
import { fillField, getButton, pressButton } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

async function openIssuerPopup(page) {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Continue with Demo ID');
  return popupPromise;
}

async function signInWithIssuer(page, email, buttonName = /^Sign in/) {
  const popup = await openIssuerPopup(page);
  await fillField(popup, 'Email', email);
  await pressButton(popup, buttonName);
}

test('social sign-in with a new address opens the account setup', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithIssuer(page, 'zoe@example.com');
  await expectText(page, 'How will you use Maplehound?');
});

test('social sign-in with a known address opens that account at the linked screen', async ({
  backend,
  openApp,
}) => {
  const owner = await addOwner(backend);
  const page = await openApp(null, '/dogs');
  await signInWithIssuer(page, owner.email);
  await expect(getButton(page, /^Biscuit/)).toBeVisible();
});

test('social sign-in with an unverified address is refused', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  const page = await openApp(null);
  await signInWithIssuer(page, owner.email, /^Use an unverified address/);
  await expect(page.getByRole('alert')).toContainText('no verified email address');
});

test('social sign-in works after the first popup was closed', async ({ openApp }) => {
  const page = await openApp(null);
  await (await openIssuerPopup(page)).close();
  await signInWithIssuer(page, 'zoe@example.com');
  await expectText(page, 'How will you use Maplehound?');
});
