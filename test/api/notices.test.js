import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@maplehound/rules/time';
import { addNotice } from '@maplehound/server/notices/notices';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { createChat } from '../helpers/messages.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();
const getNotices = async (user) => (await user.ok.get('/notices')).items;
const getUnreadCount = async (user) => (await user.ok.get('/notices/unread-count')).count;
const getEmails = (user) => backend.mail.getMessages(user.email);
const sweepAfter = (minutes) => backend.sweepAt(+backend.clock.now() + minutes * MINUTE);

test('a booking notice has the wording, link and role of its recipient', async () => {
  const { owner, sitter } = await createChat(backend);
  const { id } = await requestStay(owner, sitter);
  const getSummaries = async (user) =>
    (await getNotices(user)).map(({ title, link, role }) => [title, link.path, role]);

  assert.deepEqual(await getSummaries(owner), [['Your request is in', `/bookings/${id}`, 'owner']]);
  assert.deepEqual(await getSummaries(sitter), [['New request from Alex M.', `/bookings/${id}`, 'provider']]);
});

test('notices are paged, newest first', async () => {
  const { owner, sitter, participants } = await createChat(backend);
  for (let index = 0; index < 23; index += 1)
    await addNotice(backend.ctx, owner.id, 'messagesUnread', { personId: sitter.id, details: participants });
  const firstPage = await owner.ok.get('/notices');
  const secondPage = await owner.ok.get(`/notices?cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    await backend.db('notices').where({ userId: owner.id }).orderBy('id', 'desc').pluck('id'),
  );
});

test('marking notices read leaves those after throughId unread', async () => {
  const { owner, sitter } = await createChat(backend);
  await createAcceptedStay(owner, sitter);
  const [, secondNewest] = await getNotices(owner);
  await owner.ok.post('/notices/read', { throughId: secondNewest.id });
  assert.equal(await getUnreadCount(owner), 1);
});

test('a user cannot mark another user’s notice read', async () => {
  const { owner, sitter } = await createChat(backend);
  await requestStay(owner, sitter);
  const [sitterNotice] = await getNotices(sitter);
  await owner.ok.post('/notices/read', { throughId: sitterNotice.id });
  assert.equal(await getUnreadCount(sitter), 1);
});

test('a chat reminder is sent after 10 minutes unread, and not before', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'hello');
  await sweepAfter(9);
  assert.deepEqual(getEmails(sitter), []);

  await sweepAfter(1);
  assert.deepEqual(
    getEmails(sitter).map(({ subject }) => subject),
    ['Alex M. sent you a message'],
  );
});

test('a chat reminder links to the conversation and quotes no message text', async () => {
  const { owner, sitter, appPath, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'The key is under the flowerpot');
  await sweepAfter(10);

  const [{ text, html }] = getEmails(sitter);
  for (const content of [text, html, JSON.stringify(await getNotices(sitter))]) {
    assert.ok(content.includes(appPath));
    assert.doesNotMatch(content, /flowerpot/);
  }
});

test('a run of unread messages has one reminder', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await sendMessage(owner, 'first');
  await sendMessage(owner, 'second');
  await sweepAfter(10);
  await sendMessage(owner, 'third');
  await sweepAfter(10);
  assert.equal(getEmails(sitter).length, 1);
});

test('a new unread run has a new reminder', async () => {
  const { owner, sitter, sendMessage, markRead } = await createChat(backend);
  await sendMessage(owner, 'first');
  await sweepAfter(10);
  await markRead(sitter, 1);
  await sendMessage(owner, 'second');
  await sweepAfter(10);
  assert.equal(getEmails(sitter).length, 2);
});

test('a message read within 10 minutes has no reminder', async () => {
  const { owner, sitter, sendMessage, markRead } = await createChat(backend);
  await sendMessage(owner, 'hello');
  await markRead(sitter, 1);
  await sweepAfter(10);
  assert.deepEqual(await getNotices(sitter), []);
});

test('reading a conversation marks its reminder read', async () => {
  const { owner, sitter, sendMessage, markRead } = await createChat(backend);
  await sendMessage(owner, 'hello');
  await sweepAfter(10);
  assert.equal(await getUnreadCount(sitter), 1);

  await markRead(sitter, 1);
  assert.equal(await getUnreadCount(sitter), 0);
});

test('muting the messages topic stops the e-mail and keeps the notice', async () => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  await backend
    .db('users')
    .where({ id: sitter.id })
    .update({ mutedTopics: ['messages'] });
  await sendMessage(owner, 'hello');
  await sweepAfter(10);

  assert.deepEqual(getEmails(sitter), []);
  assert.equal((await getNotices(sitter)).length, 1);
});

test('only an e-mail that can be switched off links to the e-mail settings', async () => {
  const { owner, sitter } = await createChat(backend);
  await createAcceptedStay(owner, sitter);
  await backend.sweep();
  const getText = (subjectPattern) =>
    getEmails(owner).find(({ subject }) => subjectPattern.test(subject)).text;

  assert.match(getText(/accepted your request/), /\/settings\/email/);
  assert.doesNotMatch(getText(/receipt/), /\/settings\/email/);
});
