import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();

for (const approvalStatus of ['pending', 'approved', 'suspended']) {
  test(`a provider who is ${approvalStatus} cannot change city through PATCH /me`, async () => {
    const sitter = await addSitter(backend, { profile: { approvalStatus } });
    const { status, body } = await sitter.patch('/me', { city: 'Ottawa' });
    assert.equal(status, 422);
    assert.match(body.fields.city, /provider profile/);
  });
}

for (const approvalStatus of ['draft', 'rejected']) {
  test(`a provider with a ${approvalStatus} application can change city`, async () => {
    const sitter = await addSitter(backend, { profile: { approvalStatus } });
    assert.equal((await sitter.ok.patch('/me', { city: 'Ottawa' })).city, 'Ottawa');
  });
}

test('an approved provider can save a profile that repeats their city', async () => {
  const sitter = await addSitter(backend);
  const me = await sitter.ok.patch('/me', { city: ' toronto ', displayName: 'Amélie Roy' });
  assert.equal(me.displayName, 'Amélie Roy');
});

test('muting bookings leaves only the receipt e-mail', async () => {
  const owner = await addOwner(backend);
  await owner.ok.patch('/me', { mutedTopics: ['bookings'] });
  await createAcceptedStay(owner, await addSitter(backend));
  await backend.sweep();
  const subjects = backend.mail.getMessages(owner.email).map(({ subject }) => subject);
  assert.equal(subjects.length, 1);
  assert.match(subjects[0], /receipt/i);
});

for (const topic of ['receipts', 'emergencies']) {
  test(`${topic} cannot be muted`, async () => {
    const owner = await addOwner(backend);
    assert.equal((await owner.patch('/me', { mutedTopics: [topic] })).status, 422);
  });
}

test('a profile update keeps the muted topics', async () => {
  const owner = await addOwner(backend, { mutedTopics: ['messages'] });
  assert.deepEqual((await owner.ok.patch('/me', { displayName: 'Alex Roy' })).mutedTopics, ['messages']);
});

test('a card with a waiting request cannot be removed', async () => {
  const owner = await addOwner(backend);
  await requestStay(owner, await addSitter(backend));
  const { status, body } = await owner.delete(`/cards/${owner.cardId}`);
  assert.deepEqual([status, body.code], [409, 'card_in_use']);
});

test('a waiting request does not block removing another card', async () => {
  const owner = await addOwner(backend);
  await requestStay(owner, await addSitter(backend));
  const otherCardId = await backend.processor.addCard(owner.id, 'mastercard');
  assert.equal((await owner.delete(`/cards/${otherCardId}`)).status, 204);
});

test('a booking is refunded after its charged card is removed', async () => {
  const owner = await addOwner(backend);
  const stay = await createAcceptedStay(owner, await addSitter(backend));
  await owner.ok.delete(`/cards/${owner.cardId}`);
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  assert.deepEqual((await backend.processor.getApprovedAmounts(stay.id)).refund, [stay.totalCents]);
});

test('another owner cannot remove a card', async () => {
  const [owner, otherOwner] = [await addOwner(backend), await addOwner(backend)];
  assert.equal((await otherOwner.delete(`/cards/${owner.cardId}`)).status, 404);
  assert.equal((await owner.ok.get('/cards')).length, 1);
});
