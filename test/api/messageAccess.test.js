import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { createMatchedWalk, requestStay } from '../helpers/bookings.js';
import { buildChat, createChat, getUnreadCount } from '../helpers/messages.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { addOwner, addPhoto, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();

async function createChatWithThirdParty() {
  const chat = await createChat(backend);
  const { body: message } = await chat.sendMessage(chat.owner, 'private');
  return { ...chat, message, thirdParty: await addOwner(backend) };
}

test('a provider cannot start a conversation without a booking', async () => {
  const { sitter, sendMessage } = await createChat(backend);
  assert.equal((await sendMessage(sitter, 'hello')).status, 404);
});

test('a provider cannot look up an owner without a conversation or a booking', async () => {
  const { sitter, apiPath } = await createChat(backend);
  assert.equal((await sitter.get(apiPath)).status, 404);
});

test('a sitter can start a conversation after a booking request', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await requestStay(owner, sitter);
  assert.equal((await sendMessage(sitter, 'hello')).status, 200);
});

test('a matched walker can start a conversation', async () => {
  const { owner, walker } = await createMatchedWalk(backend);
  assert.equal((await buildChat(owner, walker).sendMessage(walker, 'hello')).status, 200);
});

for (const approvalStatus of ['draft', 'pending', 'rejected', 'suspended'])
  test(`an owner cannot start a conversation with a ${approvalStatus} provider`, async () => {
    const { owner, sitter, sendMessage } = await createChat(backend);
    await backend.db('providerProfiles').where({ userId: sitter.id }).update({ approvalStatus });
    assert.equal((await sendMessage(owner, 'hello')).status, 404);
  });

test('a user without the owner role cannot write as an owner', async () => {
  const [sender, sitter] = [await addSitter(backend), await addSitter(backend)];
  assert.equal((await buildChat(sender, sitter).sendMessage(sender, 'hello')).status, 404);
});

test('a user with both roles cannot message themselves', async () => {
  const user = await addSitter(backend, { roles: ['owner', 'provider'] });
  assert.equal((await buildChat(user, user).sendMessage(user, 'hello')).status, 403);
});

test('a message to a deleted user is refused', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'hello');
  await backend.db('users').where({ id: sitter.id }).update({ email: null, deletedAt: backend.clock.now() });
  assert.equal((await sendMessage(owner, 'hello again')).body.code, 'recipient_deleted');
});

test('another user’s photo cannot be attached', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  assert.equal((await sendMessage(owner, '', { photoId: await addPhoto(backend, sitter.id) })).status, 422);
});

test('a third party gets 404 from the routes of a conversation', async () => {
  const { thirdParty, apiPath, sendMessage, markRead } = await createChatWithThirdParty();
  const responses = await Promise.all([
    thirdParty.get(apiPath),
    thirdParty.get(`${apiPath}/messages`),
    sendMessage(thirdParty, 'hello'),
    markRead(thirdParty, 1),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404],
  );
});

test('a third party gets 404 from the socket events of a conversation', async () => {
  const { thirdParty, participants, buildMessage } = await createChatWithThirdParty();
  const { send } = await connectSocket(backend, thirdParty);
  assert.equal((await send('message.send', buildMessage('hello'))).error.status, 404);
  assert.equal((await send('message.read', { ...participants, sequence: 1 })).error.status, 404);
});

test('a third party’s list and unread count exclude the conversation', async () => {
  const { thirdParty } = await createChatWithThirdParty();
  assert.deepEqual((await thirdParty.ok.get('/conversations')).items, []);
  assert.equal(await getUnreadCount(thirdParty), 0);
});

test('a third party receives no events of the conversation', async () => {
  const { owner, sitter, thirdParty, sendMessage, markRead } = await createChatWithThirdParty();
  const { receivedEvents, waitForEvent } = await connectSocket(backend, thirdParty);
  // Events arrive in commit order, so any leaked event would precede this one.
  const ownDelivery = waitForEvent('message.new', ({ senderId }) => senderId === thirdParty.id);
  await sendMessage(owner, 'private');
  await markRead(sitter, 2);
  await buildChat(thirdParty, sitter).sendMessage(thirdParty, 'hello');
  await ownDelivery;
  assert.equal(receivedEvents.length, 1);
});

test('reusing the id of another user’s message does not return that message', async () => {
  const { sitter, thirdParty, message } = await createChatWithThirdParty();
  const response = await buildChat(thirdParty, sitter).sendMessage(thirdParty, 'hello', { id: message.id });
  assert.deepEqual([response.status, response.body.code], [409, 'message_id_taken']);
});

test('every chat and notice route answers 401 without a token', async () => {
  const { apiPath } = await createChat(backend);
  const client = createApiClient(backend.apiUrl);
  const getPaths = [
    '/conversations',
    '/conversations/unread-count',
    apiPath,
    `${apiPath}/messages`,
    '/notices',
    '/notices/unread-count',
  ];
  for (const path of getPaths) assert.equal((await client.get(path)).status, 401, path);
  for (const path of ['/events/message.send', '/events/message.read', '/notices/read'])
    assert.equal((await client.post(path, {})).status, 401, path);
});

test('a socket accepts the events of a role that was added after it connected', async () => {
  const user = await addOwner(backend);
  const { send } = await connectSocket(backend, user);
  assert.equal((await send('walk.event', {})).error.code, 'forbidden');

  await user.ok.patch('/me', { roles: ['provider'] });
  assert.equal((await send('walk.event', {})).error.code, 'invalid');
});
