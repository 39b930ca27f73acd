import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '@maplehound/rules/time';
import { RATE_LIMITS } from '@maplehound/server/core/rateLimits';
import { MESSAGE_PAGE_SQL } from '@maplehound/server/messages/views';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { buildChat, createChat, getUnreadCount, insertMessageHistory } from '../helpers/messages.js';
import { startServerProcess } from '../helpers/serverProcess.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { addOwner, addPhoto, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const createRange = (length) => Array.from({ length }, (_, index) => index + 1);
const getConversations = async (user) => (await user.ok.get('/conversations')).items;

async function fetchAllPages(user, path) {
  let page = await user.ok.get(path);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await user.ok.get(`${path}?cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}

test('a message reaches the recipient and the sender’s other device', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  const sockets = [await connectSocket(backend, owner), await connectSocket(backend, sitter)];
  const deliveries = Promise.all(sockets.map((socket) => socket.waitForEvent('message.new')));
  const { body: message } = await sendMessage(owner, ' <b>Hello</b> Zoë 🐶 ');

  assert.equal(message.body, '<b>Hello</b> Zoë 🐶');
  assert.deepEqual(await deliveries, [message, message]);
});

test('C1: a message resent after a lost acknowledgement is stored once', async () => {
  const { owner, sitter, buildMessage, getBodies } = await createChat(backend);
  const message = buildMessage('hello');
  const delivery = (await connectSocket(backend, sitter)).waitForEvent('message.new');
  const { socket } = await connectSocket(backend, owner);
  socket.emit('message.send', message);
  const storedMessage = await delivery;
  socket.close();
  const acknowledgement = await (await connectSocket(backend, owner)).send('message.send', message);

  assert.deepEqual(acknowledgement.data, storedMessage);
  assert.deepEqual(await getBodies(sitter), ['hello']);
  assert.equal(await getUnreadCount(sitter), 1);
});

test('C1: the same text typed twice is two messages', async () => {
  const { owner, sitter, sendMessage, getBodies } = await createChat(backend);
  await sendMessage(owner, 'hello');
  await sendMessage(owner, 'hello');
  assert.deepEqual(await getBodies(sitter), ['hello', 'hello']);
});

test('ten concurrent sends of one id all succeed and store one message', async () => {
  const { owner, sitter, sendMessage, getBodies } = await createChat(backend);
  const id = randomUUID();
  const responses = await Promise.all(createRange(10).map(() => sendMessage(owner, 'hello', { id })));

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([200]));
  assert.deepEqual(await getBodies(sitter), ['hello']);
});

test('concurrent messages through two server processes arrive once and in sequence order', async () => {
  const { owner, sitter, buildMessage } = await createChat(backend);
  // The booking lets the sitter's first message precede the owner's.
  await requestStay(owner, sitter);
  const otherProcess = await startServerProcess(backend);
  const sockets = [
    await connectSocket(backend, owner),
    await connectSocket(backend, sitter, otherProcess.url),
  ];
  const lastDeliveries = sockets.map((socket) =>
    socket.waitForEvent('message.new', ({ sequence }) => sequence === 40),
  );
  for (const number of createRange(20))
    for (const socket of sockets) socket.send('message.send', buildMessage(String(number)));
  await Promise.all(lastDeliveries);

  for (const { receivedEvents } of sockets) {
    const messages = receivedEvents.map(({ payload }) => payload);
    const ownerMessages = messages.filter(({ senderId }) => senderId === owner.id);
    assert.deepEqual(
      messages.map(({ sequence }) => sequence),
      createRange(40),
    );
    assert.deepEqual(
      ownerMessages.map(({ body }) => Number(body)),
      createRange(20),
    );
  }
});

test('a read receipt reaches both participants', async () => {
  const { owner, sitter, participants, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'hello');
  const sockets = [await connectSocket(backend, sitter), await connectSocket(backend, owner)];
  const deliveries = Promise.all(sockets.map((socket) => socket.waitForEvent('message.read')));
  await sockets[0].send('message.read', { ...participants, sequence: 1 });

  const expected = {
    ...participants,
    readerId: sitter.id,
    sequence: 1,
    readAt: backend.clock.now().toJSON(),
  };
  assert.deepEqual(await deliveries, [expected, expected]);
});

test('message.read marks only received messages up to its sequence', async () => {
  const { owner, sitter, apiPath, sendMessage, markRead } = await createChat(backend);
  for (const sender of [owner, sitter, owner]) await sendMessage(sender, 'hello');
  await markRead(sitter, 2);

  const { items } = await owner.ok.get(`${apiPath}/messages`);
  assert.deepEqual(
    items.filter(({ readAt }) => readAt).map(({ sequence }) => sequence),
    [1],
  );
});

test('the list has the conversations of both roles, most recent first, with previews and unread counts', async () => {
  const user = await addSitter(backend, { roles: ['owner', 'provider'] });
  const { owner, sitter } = await createChat(backend);
  await buildChat(owner, user).sendMessage(owner, 'first');
  await buildChat(user, sitter).sendMessage(user, 'second');
  backend.clock.advance(MINUTE);
  await buildChat(owner, user).sendMessage(owner, 'third');

  assert.deepEqual(
    (await getConversations(user)).map((row) => [row.other.name, row.lastMessage.body, row.unreadCount]),
    [
      ['Alex M.', 'third', 2],
      ['Amélie T.', 'second', 0],
    ],
  );
});

test('list pages contain each conversation once when their times are equal', async () => {
  const sitter = await addSitter(backend);
  const owners = await Promise.all(createRange(23).map(() => addOwner(backend, { dogs: [], card: null })));
  for (const owner of owners) await buildChat(owner, sitter).sendMessage(owner, 'hello');

  const conversations = await fetchAllPages(sitter, '/conversations');
  assert.deepEqual(conversations.map(({ ownerId }) => ownerId).sort(), owners.map(({ id }) => id).sort());
});

test('history pages contain each message once, newest first', async () => {
  const { owner, participants, apiPath } = await createChat(backend);
  await insertMessageHistory(backend, participants, 45);

  const messages = await fetchAllPages(owner, `${apiPath}/messages`);
  assert.deepEqual(
    messages.map(({ sequence }) => sequence),
    createRange(45).reverse(),
  );
});

test('opening a conversation of 10,000 messages reads one page of rows from an index', async () => {
  const { participants } = await createChat(backend);
  await insertMessageHistory(backend, participants, 10_000);
  // Many short conversations make the planner expect few rows for any one of them.
  await backend.db.raw(
    `with owners as (
      insert into users (email, created_at)
      select gen_random_uuid() || '@example.com', now() from generate_series(1, 20000) returning id),
    inserted as (
      insert into conversations (owner_id, provider_id, last_sequence, last_message_at)
      select id, :providerId, 1, now() from owners returning *)
    insert into messages (id, conversation_id, sequence, sender_id, recipient_id, body, sent_at)
    select gen_random_uuid(), id, 1, owner_id, provider_id, 'hello', now() from inserted`,
    participants,
  );
  await backend.db.raw('analyze conversations, messages');
  const { rows } = await backend.db.raw(`explain (analyze, format json) ${MESSAGE_PAGE_SQL}`, {
    ...participants,
    cursor: 10_001,
  });

  const scan = rows[0]['QUERY PLAN'][0].Plan.Plans.at(-1);
  assert.deepEqual(
    [scan['Node Type'], scan['Actual Rows'], scan['Rows Removed by Filter'] ?? 0],
    ['Index Scan', 21, 0],
  );
});

test('a photo message has a link that the recipient can load', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, undefined, { photoId: await addPhoto(backend, owner.id) });

  const [{ lastMessage }] = await getConversations(sitter);
  assert.equal((await fetch(lastMessage.photo.url)).status, 200);
});

test('a blank message is refused', async () => {
  const { owner, sendMessage } = await createChat(backend);
  assert.equal((await sendMessage(owner, ' \n ')).body.message, 'Write a message or add a photo.');
});

test('the length limit is 2,000 code points', async () => {
  const { owner, sendMessage } = await createChat(backend);
  assert.equal((await sendMessage(owner, '🐶'.repeat(2000))).status, 200);
  assert.match((await sendMessage(owner, 'a'.repeat(2001))).body.message, /up to 2000 characters/);
});

test('messages past the rate limit get a 429 that names it', async () => {
  const { owner, buildMessage } = await createChat(backend);
  const rateLimits = { ...RATE_LIMITS, messages: { ...RATE_LIMITS.messages, count: 2 } };
  const socket = await connectSocket(backend, owner, await backend.startExtraServer({ rateLimits }));
  const acknowledgements = await Promise.all(
    createRange(3).map(() => socket.send('message.send', buildMessage('hello'))),
  );

  assert.deepEqual(
    acknowledgements.map(({ error }) => error?.status),
    [undefined, undefined, 429],
  );
  assert.match(acknowledgements[2].error.message, /2 messages a minute/);
});

test('hasConfirmedBooking is false for a request, and true once one is accepted', async () => {
  const { owner, sitter, apiPath } = await createChat(backend);
  await requestStay(owner, sitter, { startDate: '2027-05-01', endDate: '2027-05-03' });
  assert.equal((await owner.ok.get(apiPath)).hasConfirmedBooking, false);

  await createAcceptedStay(owner, sitter);
  assert.equal((await owner.ok.get(apiPath)).hasConfirmedBooking, true);
});

test('account deletion leaves the other participant’s messages, with a correct preview and unread count', async () => {
  const { owner, sitter, sendMessage, getBodies } = await createChat(backend);
  await sendMessage(owner, 'question');
  await sendMessage(sitter, 'answer');
  await sendMessage(owner, 'thanks', { photoId: await addPhoto(backend, owner.id) });
  await owner.ok.delete('/me');

  const [{ lastMessage, unreadCount }] = await getConversations(sitter);
  assert.deepEqual(await getBodies(sitter), ['answer']);
  assert.deepEqual([lastMessage.body, unreadCount], ['answer', 0]);
});

test('account deletion removes a conversation that it leaves empty', async () => {
  const { owner, participants, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'question');
  await owner.ok.delete('/me');

  assert.deepEqual(await backend.db('conversations').where(participants), []);
});
