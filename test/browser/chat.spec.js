import { createAcceptedStay, createStartedWalk } from '../helpers/bookings.js';
import { buildChat, createChat, getUnreadCount, insertMessageHistory } from '../helpers/messages.js';
import { fillField, getButton, pressButton, pressTab } from './support/actions.js';
import { expectAccessible, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { expectThread, getStatuses, sendPhoto, sendText } from './support/messages.js';
import { readStorage, waitForPersistedText } from './support/storage.js';

/** Opens a thread of 50 messages as its owner, and scrolls up to the first. */
async function openThreadAtFirstMessage({ backend, openApp }) {
  const chat = await createChat(backend);
  await insertMessageHistory(backend, chat.participants, 50);
  const page = await openApp(chat.owner, chat.appPath);
  await page.getByRole('article').getByText('Message 50').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  return { ...chat, page };
}

test('an owner and a sitter chat, with unread badges and read receipts', async ({ backend, openApp }) => {
  const { owner, sitter } = await createChat(backend);
  const [ownerPage, sitterPage] = [await openApp(owner, `/sitters/${sitter.id}`), await openApp(sitter)];
  await pressButton(ownerPage, 'Message');
  await expectText(ownerPage, 'Say hello to Amélie');
  await sendText(ownerPage, 'Can you take <b>Rex</b> 🐶?');
  await pressTab(sitterPage, 'Messages 1 unread');
  await expect(getStatuses(ownerPage, /^Sent /)).toBeVisible();
  await expectAccessible(sitterPage);

  await pressButton(sitterPage, /Alex M\..*1 unread/);
  await expect(getStatuses(ownerPage, /^Read/)).toBeVisible();
  await sendText(sitterPage, 'Of course');
  await expectThread(ownerPage, ['Can you take <b>Rex</b> 🐶?', 'Of course']);

  await pressButton(sitterPage, 'Back');
  await expectText(sitterPage, 'You: Of course');
  await expect(sitterPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a sent bubble is mounted once and stays mounted through its acknowledgement', async ({
  backend,
  openApp,
}) => {
  const { owner, appPath } = await createChat(backend);
  const page = await openApp(owner, appPath);
  await expectText(page, 'Say hello');
  const seenBubbles = await page.evaluateHandle(() => {
    const bubbles = new Set();
    const collectBubbles = () =>
      document.querySelectorAll('article').forEach((bubble) => bubbles.add(bubble));
    new MutationObserver(collectBubbles).observe(document.body, { childList: true, subtree: true });
    return bubbles;
  });
  await sendText(page, 'hello');
  await expect(getStatuses(page, /^Sent /)).toBeVisible();

  expect(await seenBubbles.evaluate((bubbles) => bubbles.size)).toBe(1);
});

test('a photo reaches the other person and opens at full screen', async ({ backend, openApp }) => {
  const { owner, sitter, appPath } = await createChat(backend);
  await sendPhoto(await openApp(owner, appPath));
  const sitterPage = await openApp(sitter, '/messages');
  await pressButton(sitterPage, /Alex M\..*Photo/);
  await pressButton(sitterPage, 'Open the photo');

  await expect(sitterPage.getByRole('dialog').getByAltText('Photo from the conversation')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

test('C4: a phone number is held by a warning until the sender confirms', async ({ backend, openApp }) => {
  const { owner, appPath } = await createChat(backend);
  const page = await openApp(owner, appPath);
  await sendText(page, '2027-06-01, $1,250.00, code 4821');
  await sendText(page, '416.555.0123');
  await expectText(page, 'Sharing a phone number or email?');
  await expectAccessible(page);
  await expectThread(page, ['2027-06-01, $1,250.00, code 4821']);

  await pressButton(page, 'Send anyway');
  await expectThread(page, ['2027-06-01, $1,250.00, code 4821', '416.555.0123']);
});

test('C4: a chat opened from an accepted booking has no contact warning', async ({ backend, openApp }) => {
  const { owner, sitter } = await createChat(backend);
  const stay = await createAcceptedStay(owner, sitter);
  const page = await openApp(owner, `/bookings/${stay.id}`);
  await pressButton(page, 'Message Amélie');
  await getButton(page, 'Profile').waitFor();
  await sendText(page, 'me@example.com');

  await expectThread(page, ['me@example.com']);
});

test('Live Walk opens a chat with the walker', async ({ backend, openApp }) => {
  const { owner, walker, walk } = await createStartedWalk(backend);
  const page = await openApp(owner, `/walks/${walk.id}`);
  await pressButton(page, 'Message Sam');
  await sendText(page, 'His towel is by the door');

  await expect.poll(() => buildChat(owner, walker).getBodies(walker)).toEqual(['His towel is by the door']);
});

test('a message that arrives while older pages are on screen stays unread', async ({ backend, openApp }) => {
  const { page, owner, sitter, sendMessage } = await openThreadAtFirstMessage({ backend, openApp });
  await sendMessage(sitter, 'Newest');
  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();
  expect(await getUnreadCount(owner)).toBe(1);

  await pressButton(page, 'Go to the latest message');
  await expect(page.getByRole('article').getByText('Newest')).toBeInViewport();
  await expect.poll(() => getUnreadCount(owner)).toBe(0);
});

test('only the latest page of a thread is persisted', async ({ backend, openApp }) => {
  const { page, sitter, sendMessage } = await openThreadAtFirstMessage({ backend, openApp });
  await sendMessage(sitter, 'Message 51');
  await waitForPersistedText(page, 'Message 51');

  expect(new Set((await readStorage(page, 'localStorage')).match(/Message \d+/g)).size).toBe(20);
});

test('a wide screen shows the list beside the thread', async ({ backend, openApp }) => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'Hello');
  const page = await openApp(sitter, '/messages', { viewport: { width: 1280, height: 800 } });
  await pressButton(page, /Alex M\./);
  await fillField(page, 'Your message', 'Hi Alex');
  await page.keyboard.press('Enter');

  await expectThread(page, ['Hello', 'Hi Alex']);
  await expect(getButton(page, /Alex M\..*You: Hi Alex$/)).toBeInViewport();
});
