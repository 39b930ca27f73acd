// When DELETE /me is refused, and what happens to sessions and money. accountErasure.test.js covers the data.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { savePhoto } from '@maplehound/server/photos/photos';
import { createApiClient } from '../../dev/apiClient.js';
import { createUserClient } from '../../dev/userClient.js';
import {
  buildRequestBody,
  buildStayInput,
  createAcceptedStay,
  createMatchedWalk,
  requestStay,
  requestWalk,
} from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { buildSocialInput } from '../helpers/socialSignIn.js';
import { connectSocket } from '../helpers/sockets.js';
import { addCareAgent, addOwner, addSitter, addWalker, createSolidImage } from '../helpers/users.js';

const backend = await startSharedBackend();
const { db, clock, processor } = backend;
const visitor = createApiClient(backend.apiUrl);
const RACE_COUNT = 10;

const addParties = async () => ({ owner: await addOwner(backend), sitter: await addSitter(backend) });

async function assertDeletionRefused(user, expectedCode) {
  const { status, body } = await user.delete('/me');
  assert.deepEqual([status, body.code], [409, expectedCode]);
  assert.equal((await user.ok.get('/me')).email, user.email);
  return body;
}

async function createCompletedStay() {
  const { owner, sitter } = await addParties();
  const stay = await createAcceptedStay(owner, sitter);
  await backend.sweepAt(stay.end);
  return { sitter, stay };
}

/** Deletes `user` while `startBooking()` runs. `party` selects that user's bookings. */
async function assertOneWinsRace(user, party, startBooking) {
  await user.getTokens();
  const [, deletion] = await Promise.all([startBooking(), user.delete('/me')]);
  const activeBookings = await db('bookings').where({ ...party, active: true });
  assert.equal(deletion.status, activeBookings.length === 0 ? 204 : 409);
}

test('a visitor cannot delete an account', async () => {
  assert.equal((await visitor.delete('/me')).status, 401);
});

for (const party of ['owner', 'sitter']) {
  test(`a requested stay blocks deleting its ${party}, and is named`, async () => {
    const parties = await addParties();
    const stay = await requestStay(parties.owner, parties.sitter);
    assert.equal((await assertDeletionRefused(parties[party], 'active_booking')).bookingId, stay.id);
  });

  test(`a hold that is being placed blocks deleting the ${party}`, async () => {
    const parties = await addParties();
    const stall = processor.stallNext('hold');
    const request = requestStay(parties.owner, parties.sitter);
    await stall.reached;
    assert.equal((await assertDeletionRefused(parties[party], 'active_booking')).bookingId, undefined);
    stall.resume();
    await request;
  });

  test(`of a request and a concurrent deletion of its ${party}, only one succeeds`, async () => {
    for (let index = 0; index < RACE_COUNT; index += 1) {
      const { owner, sitter } = await addParties();
      const body = await buildRequestBody(owner, '/bookings', buildStayInput(owner, sitter));
      const user = { owner, sitter }[party];
      await assertOneWinsRace(user, { ownerId: owner.id }, () => owner.post('/bookings', body));
    }
  });
}

test('of a match and a concurrent deletion of its walker, only one succeeds', async () => {
  const agent = await addCareAgent(backend);
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const walker = await addWalker(backend);
    const walk = await requestWalk(await addOwner(backend));
    await assertOneWinsRace(walker, { providerId: walker.id }, () =>
      agent.post(`/walks/${walk.id}/assign`, { walkerId: walker.id }),
    );
  }
});

test('a matched walk blocks deleting its walker', async () => {
  await assertDeletionRefused((await createMatchedWalk(backend)).walker, 'active_booking');
});

test('a deleted sitter’s profile is not found', async () => {
  const { owner, sitter } = await addParties();
  await sitter.ok.delete('/me');
  assert.equal((await owner.get(`/providers/${sitter.id}`)).status, 404);
});

test('a sitter who is owed money and has no bank is asked to set one up', async () => {
  const { sitter } = await createCompletedStay();
  assert.match((await assertDeletionRefused(sitter, 'bank_needed')).message, /\$150\.00/);
});

test('a sitter whose bank declined a payout is asked for another', async () => {
  const { sitter } = await createCompletedStay();
  await processor.addBank(sitter.id, 'closed');
  await backend.sweepAt(+clock.now() + 3 * DAY);
  await assertDeletionRefused(sitter, 'bank_needed');

  await processor.addBank(sitter.id, 'open');
  assert.equal((await sitter.delete('/me')).status, 204);
});

test('a pending payout is paid after the sitter is deleted', async () => {
  const { sitter, stay } = await createCompletedStay();
  await processor.addBank(sitter.id);
  await sitter.ok.delete('/me');
  await backend.sweepAt(+clock.now() + 3 * DAY);
  assert.deepEqual((await processor.getApprovedAmounts(stay.id)).payout, [15000]);
});

test('a pending refund is paid after the owner is deleted', async () => {
  const { owner, sitter } = await addParties();
  const stay = await createAcceptedStay(owner, sitter);
  processor.failNext('refund', 'unreachable');
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  await owner.ok.delete('/me');
  assert.equal((await processor.getApprovedAmounts(stay.id)).refund, undefined);

  await backend.sweepAt(+clock.now() + MINUTE);
  assert.deepEqual((await processor.getApprovedAmounts(stay.id)).refund, [stay.totalCents]);
});

test('deletion revokes the tokens of the user’s other sessions', async () => {
  const owner = await addOwner(backend);
  const otherDevice = createUserClient(backend, owner.id);
  const { refreshToken } = await otherDevice.getTokens();
  await owner.ok.delete('/me');
  assert.equal((await otherDevice.get('/me')).status, 401);
  assert.equal((await visitor.post('/auth/refresh', { refreshToken })).status, 401);
});

test('deletion disconnects the user’s sockets', async () => {
  const owner = await addOwner(backend);
  const { socket } = await connectSocket(backend, owner);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
  await owner.ok.delete('/me');
  assert.equal(await disconnectReason, 'transport close');
});

test('an upload that finishes after the deletion is not stored', async () => {
  const owner = await addOwner(backend);
  await owner.ok.delete('/me');
  await assert.rejects(savePhoto(backend.ctx, owner.id, await createSolidImage().toBuffer()), {
    status: 401,
  });
});

test('a deleted user’s identity signs in to a new account', async () => {
  const owner = await addOwner(backend);
  const signIn = async () =>
    visitor.ok.post('/auth/social', await buildSocialInput(backend.issuer, owner.email));
  await signIn();
  await owner.ok.delete('/me');
  assert.notEqual((await signIn()).userId, owner.id);
});
