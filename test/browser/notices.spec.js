import { MINUTE } from '@maplehound/rules/time';
import { requestStay } from '../helpers/bookings.js';
import { createChat } from '../helpers/messages.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { pressButton, pressTab } from './support/actions.js';
import { expectAccessible, expectBookingStatus, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { expectThread } from './support/messages.js';

const WIDE_CONTEXT = { viewport: { width: 1280, height: 800 } };

test('the More tab counts a new notice until Notices is opened', async ({ backend, openApp }) => {
  const { owner, sitter } = await createChat(backend);
  const page = await openApp(sitter, '/', WIDE_CONTEXT);
  await page.getByRole('tab', { name: 'More' }).waitFor();
  await requestStay(owner, sitter);
  await expect(page.getByRole('tab', { name: 'More 1 unread' })).toBeVisible();

  await pressTab(page, 'More');
  await pressButton(page, 'Notices 1 unread');
  await expectText(page, 'New request from Alex M.');
  await expect(page.getByRole('tab', { name: 'More', exact: true })).toBeVisible();
});

test('a notice opens its booking in the role that it concerns', async ({ backend, openApp }) => {
  const user = await addSitter(backend, { roles: ['owner', 'provider'] });
  await requestStay(await addOwner(backend), user);
  const page = await openApp(user, '/notices', WIDE_CONTEXT);
  await expect(page.getByRole('radio', { name: 'Owner' })).toBeChecked();
  await expectAccessible(page);
  await pressButton(page, /New request from Alex M\./);

  await expectBookingStatus(page, 'Requested');
  await expect(page.getByRole('radio', { name: 'Provider' })).toBeChecked();
});

test('the link in a chat reminder e-mail opens the conversation', async ({ backend, openApp }) => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'Are you free in June?');
  await backend.sweepAt(+backend.clock.now() + 10 * MINUTE);
  const [link] = backend.mail.getMessages(sitter.email)[0].text.match(/http\S+/);

  await expectThread(await openApp(sitter, new URL(link).pathname), ['Are you free in June?']);
});
