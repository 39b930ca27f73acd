import { createAcceptedStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { getButton, pressButton, pressTab } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { startWalkInApp } from './support/walks.js';

test('Back from a linked chat opens the Messages tab', async ({ backend, openApp }) => {
  const [owner, sitter] = await Promise.all([addOwner(backend), addSitter(backend)]);
  const page = await openApp(owner, `/messages/${owner.id}/${sitter.id}`);
  await expectText(page, 'Amélie T.');
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});

test('a link to a screen of a role that the account lacks leads to Settings', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await addSitter(backend), '/request-walk');
  await expectText(page, 'This is for owners');
  await pressButton(page, 'Open Settings');
  await expect(page.getByRole('radio', { name: 'Owner' })).toBeVisible();
});

test('the browser’s Back button closes a dialog with its screen', async ({ backend, openApp }) => {
  const owner = await addOwner(backend);
  await createAcceptedStay(owner, await addSitter(backend));
  const page = await openApp(owner);
  await pressButton(page, /^Amélie T\./);
  await pressButton(page, 'Cancel booking');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the browser’s Back button closes a sheet with its tab', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend));
  await pressTab(page, 'Search');
  await pressButton(page, /^Filters/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast stays above a footer with two buttons', async ({ backend, openApp }) => {
  const { walkerPage } = await startWalkInApp({ backend, openApp });
  await pressButton(walkerPage, /^Pee/);
  await pressButton(walkerPage, 'Emergency');
  const alertBox = await getButton(walkerPage, 'Alert the care team').boundingBox();
  await expect(async () => {
    const undoBox = await getButton(walkerPage, 'Undo').boundingBox();
    expect(undoBox.y + undoBox.height).toBeLessThan(alertBox.y);
  }).toPass();
});
