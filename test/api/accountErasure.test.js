// What DELETE /me erases, and what the other party keeps.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { createApiClient } from '../../dev/apiClient.js';
import { createStartedWalk } from '../helpers/bookings.js';
import { findTablesContaining } from '../helpers/databaseScan.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { buildSocialInput } from '../helpers/socialSignIn.js';
import { addOwner, addPhoto, addWalker } from '../helpers/users.js';

const backend = await startSharedBackend();
const { db, clock } = backend;
const visitor = createApiClient(backend.apiUrl);
const POSITION = { lat: 43.652, lng: -79.4105 };

const formatSignature = ({ displayName, email, phone }) => `From ${displayName}, ${email}, ${phone}.`;
const getIdentifiers = ({ displayName, email, phone }) => [...displayName.split(' '), email, phone.slice(2)];

async function createCompletedWalk(options) {
  const fixture = await createStartedWalk(backend, options);
  const { walker, walk, sendWalkEvent } = fixture;
  clock.advance(10 * MINUTE);
  await walker.ok.post('/events/walk.point', {
    bookingId: walk.id,
    points: [{ ...POSITION, at: +clock.now() }],
  });
  await sendWalkEvent('pee', undefined, POSITION);
  clock.advance(10 * MINUTE);
  await sendWalkEvent('photo', undefined, { photoId: await addPhoto(backend, walker.id) });
  clock.advance(10 * MINUTE);
  await sendWalkEvent('end');
  await backend.processor.addBank(walker.id);
  return fixture;
}

/** Puts the name, e-mail address and phone of `user` everywhere that both roles can write or sign in. */
async function writeSignatures(user, { owner, walker, walk }) {
  const body = formatSignature(user);
  await visitor.ok.post('/auth/login', { email: user.email });
  await visitor.ok.post(
    '/auth/social',
    await buildSocialInput(backend.issuer, user.email, { sub: user.email }),
  );
  await user.ok.post('/tickets', { bookingId: walk.id, priority: 'emergency', body });
  await user.ok.post('/tickets', { priority: 'normal', body });
  const [{ id: conversationId }] = await db('conversations').insert(
    { ownerId: owner.id, providerId: walker.id, lastSequence: 1, lastMessageAt: clock.now() },
    'id',
  );
  await db('messages').insert({
    id: randomUUID(),
    conversationId,
    sequence: 1,
    senderId: user.id,
    recipientId: user === owner ? walker.id : owner.id,
    body,
    photoId: await addPhoto(backend, user.id),
    sentAt: clock.now(),
  });
}

async function assertDeletionErasesIdentifiers(user) {
  assert.ok((await findTablesContaining(db, user.email)).length >= 5);
  await user.ok.delete('/me');
  for (const identifier of getIdentifiers(user))
    assert.deepEqual(await findTablesContaining(db, identifier), [], identifier);
}

test('no table has a deleted owner’s name, e-mail address or phone', async () => {
  const owner = await addOwner(backend, { displayName: 'Philippa Quennell', phone: '+14165550171' });
  const fixture = await createCompletedWalk({ owner, notes: formatSignature(owner) });
  await writeSignatures(owner, fixture);
  await db('dogs')
    .where({ ownerId: owner.id })
    .update({ medicalNotes: formatSignature(owner) });
  await owner.ok.post('/reviews', { bookingId: fixture.walk.id, rating: 5, text: formatSignature(owner) });
  await assertDeletionErasesIdentifiers(owner);
});

test('no table has a deleted provider’s name, e-mail address or phone', async () => {
  const walker = await addWalker(backend, { displayName: 'Thaddeus Wojciechowski', phone: '+14165550172' });
  await writeSignatures(walker, await createCompletedWalk({ walker }));
  await db('providerProfiles')
    .where({ userId: walker.id })
    .update({ careDescription: formatSignature(walker) });
  await assertDeletionErasesIdentifiers(walker);
});

test('a deleted owner’s address and access instructions are erased', async () => {
  const { owner, walk } = await createCompletedWalk();
  await owner.ok.delete('/me');
  assert.equal((await db('bookings').where({ id: walk.id }).first()).sealedAccess, null);
});

test('a deleted owner’s cards are removed from the processor', async () => {
  const owner = await addOwner(backend);
  await owner.ok.delete('/me');
  assert.deepEqual(await backend.processor.listCards({ ownerId: owner.id }), []);
});

for (const [deletedParty, otherParty] of [
  ['owner', 'walker'],
  ['walker', 'owner'],
]) {
  test(`deleting the ${deletedParty} erases their photos only`, async () => {
    const fixture = await createCompletedWalk();
    await addPhoto(backend, fixture.owner.id);
    await fixture[deletedParty].ok.delete('/me');
    const uploaders = db('photos').whereIn('uploaderId', [fixture.owner.id, fixture.walker.id]);
    assert.deepEqual(await uploaders.distinct('uploaderId'), [{ uploaderId: fixture[otherParty].id }]);
  });

  test(`deleting the ${deletedParty} erases the walk’s coordinates and keeps its timeline`, async () => {
    const fixture = await createCompletedWalk();
    await fixture[deletedParty].ok.delete('/me');
    const { routeHidden, points, events } = await fixture[otherParty].ok.get(`/walks/${fixture.walk.id}`);
    const { lat, lng } = events.find(({ kind }) => kind === 'pee');
    assert.deepEqual(
      { routeHidden, points, lat, lng },
      { routeHidden: false, points: [], lat: null, lng: null },
    );
  });

  test(`the ${otherParty} keeps the booking, with "Deleted user" as the ${deletedParty}`, async () => {
    const fixture = await createCompletedWalk();
    await fixture[deletedParty].ok.delete('/me');
    const { other, status, price, dogs } = await fixture[otherParty].ok.get(`/bookings/${fixture.walk.id}`);
    assert.deepEqual(
      [other.name, status, price, dogs[0].name],
      ['Deleted user', 'completed', fixture.walk.price, 'Biscuit'],
    );
  });

  test(`the care tool shows "Deleted user" on the deleted ${deletedParty}’s booking and ticket`, async () => {
    const fixture = await createCompletedWalk();
    const user = fixture[deletedParty];
    const ticket = await user.ok.post('/tickets', { bookingId: fixture.walk.id, priority: 'emergency' });
    await user.ok.delete('/me');
    for (const path of [`/bookings/${fixture.walk.id}`, `/tickets/${ticket.id}`, '/tickets'])
      assert.match((await fixture.agent.get(path)).text, /Deleted user/, path);
  });

  test(`pending e-mail reaches the ${otherParty} but not the deleted ${deletedParty}`, async () => {
    const fixture = await createCompletedWalk();
    await fixture[deletedParty].ok.delete('/me');
    await backend.sweep();
    assert.deepEqual(backend.mail.getMessages(fixture[deletedParty].email), []);
    assert.ok(
      backend.mail.getMessages(fixture[otherParty].email).some(({ subject }) => /complete/.test(subject)),
    );
  });
}

test('deleting an owner keeps another owner’s route with the same walker', async () => {
  const { owner, walker } = await createCompletedWalk();
  const other = await createCompletedWalk({ walker, startDate: '2027-01-09' });
  await owner.ok.delete('/me');
  assert.equal((await other.owner.ok.get(`/walks/${other.walk.id}`)).points.length, 1);
});

test('a deleted owner’s rating still counts, without its text or author', async () => {
  const { owner, walker, walk } = await createCompletedWalk();
  await owner.ok.post('/reviews', { bookingId: walk.id, rating: 4, text: 'A good walk.' });
  await owner.ok.delete('/me');
  const reader = await addOwner(backend);
  assert.equal((await reader.ok.get(`/providers/${walker.id}`)).rating, 4);
  const {
    items: [review],
  } = await reader.ok.get(`/providers/${walker.id}/reviews`);
  assert.deepEqual([review.author.name, review.text], ['Deleted user', '']);
});

test('a walker is paid after the owner is deleted', async () => {
  const { owner, walker } = await createCompletedWalk();
  await owner.ok.delete('/me');
  await backend.sweepAt(+clock.now() + 3 * DAY);
  const {
    items: [payout],
  } = await walker.ok.get('/payouts');
  assert.deepEqual([payout.status, payout.amountCents], ['paid', 2500]);
});
