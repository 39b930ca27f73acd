import { endSessions } from '@maplehound/server/accounts/sessions';
import { buildChat, createChat, getUnreadCount } from '../helpers/messages.js';
import { addOwner } from '../helpers/users.js';
import { fillField, pressButton, pressDialogButton, pressTab, signInWithCode } from './support/actions.js';
import { expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { expectThread, getStatuses, sendPhoto, sendText } from './support/messages.js';
import { readStorage, waitForPersistedText } from './support/storage.js';

/** Opens a cached conversation from the list as its owner, goes offline, and queues a message. */
async function queueMessageOffline({ backend, openApp }) {
  const chat = await createChat(backend);
  await chat.sendMessage(chat.owner, 'Delivered earlier');
  const page = await openApp(chat.owner, '/messages');
  await pressButton(page, /Amélie T\./);
  await expectThread(page, ['Delivered earlier']);
  await waitForPersistedText(page, 'snapshot');
  setOffline(page, true);
  await sendText(page, 'Still queued');
  await expect(getStatuses(page, 'Sending')).toBeVisible();
  await pressButton(page, 'Back');
  return { ...chat, page };
}

test('C1: a message whose acknowledgement is lost is stored and shown once', async ({ backend, openApp }) => {
  const { owner, sitter, appPath } = await createChat(backend);
  const page = await openApp(owner, appPath);
  let isConnected = false;
  let hasDroppedSocket = false;
  // Socket.IO frames: "40" confirms the connection, "42" is an event and "43" is an acknowledgement.
  await page.routeWebSocket(/socket\.io/, (client) =>
    client.connectToServer().onMessage((frame) => {
      if (!hasDroppedSocket && /^4[23]/.test(frame)) {
        hasDroppedSocket = true;
        return client.close();
      }
      client.send(frame);
      isConnected ||= frame.startsWith('40');
    }),
  );
  await page.reload();
  await expect.poll(() => isConnected).toBe(true);
  await sendText(page, 'hello');
  await expect.poll(() => hasDroppedSocket).toBe(true);
  await expect.poll(() => readStorage(page, 'localStorage')).not.toContain('outbox.v1');

  await expectThread(page, ['hello']);
  expect(await getUnreadCount(sitter)).toBe(1);
});

test('C2: text and a photo queued offline survive a restart, and arrive once and in order', async ({
  backend,
  openApp,
}) => {
  const { owner, sitter, appPath } = await createChat(backend);
  const [ownerPage, sitterPage] = [await openApp(owner, appPath), await openApp(sitter, '/messages')];
  await waitForPersistedText(ownerPage, 'Amélie T.');
  setOffline(ownerPage, true);
  await sendText(ownerPage, '1');
  await sendPhoto(ownerPage);
  await sendText(ownerPage, '3');
  await expect(getStatuses(ownerPage, 'Sending')).toHaveCount(3);
  await ownerPage.reload();
  await expectThread(ownerPage, ['1', 'photo', '3']);
  setOffline(ownerPage, false);
  await pressButton(sitterPage, /Alex M\./);

  await expect(getStatuses(ownerPage, /^Read/)).toHaveCount(3);
  await expectThread(ownerPage, ['1', 'photo', '3']);
  await expectThread(sitterPage, ['1', 'photo', '3']);
});

test('the list and a thread show after an offline restart', async ({ backend, openApp }) => {
  const { page } = await queueMessageOffline({ backend, openApp });
  await page.waitForURL('**/messages');
  await page.reload();
  await expectText(page, 'Last updated');
  await pressButton(page, /Amélie T\..*Sending: Still queued/);

  await expectThread(page, ['Delivered earlier', 'Still queued']);
});

test('offline, a conversation that was never opened shows its latest message', async ({
  backend,
  openApp,
}) => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'Use the side gate');
  const page = await openApp(sitter);
  await waitForPersistedText(page, 'Use the side gate');
  setOffline(page, true);
  await page.reload();
  await pressTab(page, 'Messages');
  await pressButton(page, /Alex M\./);

  await expectThread(page, ['Use the side gate']);
});

test('a first message to a sitter who was suspended can be discarded after a restart', async ({
  backend,
  openApp,
}) => {
  const { owner, sitter, appPath } = await createChat(backend);
  const page = await openApp(owner, appPath);
  await expectText(page, 'Say hello');
  setOffline(page, true);
  await sendText(page, 'hello');
  await backend.db('providerProfiles').where({ userId: sitter.id }).update({ approvalStatus: 'suspended' });
  setOffline(page, false);
  await page.goto(`${backend.settings.appUrl}/messages`);
  await pressButton(page, /Not sent: hello/);
  await pressButton(page, 'Discard');
  await pressDialogButton(page, 'Discard it');
  await pressButton(page, 'Back');

  await expectText(page, 'No messages yet');
});

test('a draft survives a restart', async ({ backend, openApp }) => {
  const { owner, appPath } = await createChat(backend);
  const page = await openApp(owner, appPath);
  await fillField(page, 'Your message', 'Half a thought');
  await waitForPersistedText(page, 'Half a thought');
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue('Half a thought');
});

test('C3: after a sign-out, the next user’s offline restart has none of the first user’s chat', async ({
  backend,
  openApp,
}) => {
  const { page } = await queueMessageOffline({ backend, openApp });
  await pressTab(page, 'More');
  await pressButton(page, /^Sign out/);
  await pressDialogButton(page, /^Sign out/);
  await expectText(page, 'Email me a code');
  setOffline(page, false);
  await signInWithCode(page, backend, (await addOwner(backend, { displayName: 'Mei Lin' })).email);
  await pressTab(page, 'Messages');
  await expectText(page, 'No messages yet');
  await waitForPersistedText(page, '["conversations","list"]');
  setOffline(page, true);
  await page.reload();

  await expectText(page, 'No messages yet');
  expect(await readStorage(page, 'localStorage')).not.toMatch(/Delivered earlier|Still queued/);
});

test('C3: the queue of an expired session is not sent as the next user', async ({ backend, openApp }) => {
  const { page, owner, sitter } = await queueMessageOffline({ backend, openApp });
  const nextOwner = await addOwner(backend, { displayName: 'Mei Lin' });
  await buildChat(nextOwner, sitter).sendMessage(nextOwner, 'First from Mei');
  await endSessions(backend.ctx, owner.id);
  setOffline(page, false);
  await signInWithCode(page, backend, nextOwner.email);
  await pressTab(page, 'Messages');
  await pressButton(page, /Amélie T\./);
  await sendText(page, 'Second from Mei');
  await expect(getStatuses(page, /^Sent /)).toHaveCount(2);

  await expectNoText(page, 'Still queued');
  expect(await backend.db('messages').pluck('body')).not.toContain('Still queued');
  // An attempt with the wrong credentials would have been refused, and stored with a failure.
  expect(await readStorage(page, 'localStorage')).not.toContain('"failure"');
});
