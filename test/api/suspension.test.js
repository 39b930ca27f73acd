import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { BIO, editListing, getListing, openReview, postDecision } from '../helpers/applications.js';
import {
  WALK_WINDOW_START,
  createAcceptedStay,
  createMatchedWalk,
  createStartedWalk,
  getStatus,
  requestStay,
} from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { addCareAgent, addOwner, addSitter, addWalker } from '../helpers/users.js';

const backend = await startSharedBackend();
const agent = await addCareAgent(backend);
const REASON = { reason: 'We are looking into a complaint.' };

const suspendProvider = async (provider) =>
  assert.equal((await postDecision(agent, provider, 'suspend', REASON)).status, 303);
const reinstateProvider = async (provider) =>
  assert.equal((await postDecision(agent, provider, 'reinstate', REASON)).status, 303);
const addParties = async () => ({ owner: await addOwner(backend), sitter: await addSitter(backend) });
const readTickets = ({ id }) => backend.db('tickets').where({ bookingId: id }).select('cause', 'status');
const readLastOperation = ({ id }) =>
  backend
    .db('paymentOperations')
    .where({ bookingId: id, status: 'approved' })
    .orderBy('position', 'desc')
    .first('kind', 'amountCents');
const hasAccess = async (walker, walk) => (await walker.ok.get(`/bookings/${walk.id}/access`)).visible;

test('a provider is hidden while suspended and listed again when reinstated', async () => {
  const { owner, sitter } = await addParties();
  await suspendProvider(sitter);
  assert.equal((await owner.get(`/providers/${sitter.id}`)).status, 404);
  await reinstateProvider(sitter);
  assert.equal((await owner.get(`/providers/${sitter.id}`)).status, 200);
});

test('suspension declines an open request and releases its hold', async () => {
  const { owner, sitter } = await addParties();
  const request = await requestStay(owner, sitter);
  await suspendProvider(sitter);
  assert.equal(await getStatus(owner, request), 'declined');
  assert.equal((await readLastOperation(request)).kind, 'release');
});

test('suspension raises a ticket for an accepted stay', async () => {
  const { owner, sitter } = await addParties();
  const stay = await createAcceptedStay(owner, sitter);
  await suspendProvider(sitter);
  assert.equal(await getStatus(sitter, stay), 'accepted');
  assert.deepEqual(await readTickets(stay), [{ cause: 'providerSuspended', status: 'open' }]);
});

test('a suspended sitter’s stay is cancelled at its start with a full refund', async () => {
  const { owner, sitter } = await addParties();
  const stay = await createAcceptedStay(owner, sitter);
  await suspendProvider(sitter);
  await backend.sweepAt(stay.start);
  assert.equal(await getStatus(owner, stay), 'cancelled');
  assert.deepEqual(await readLastOperation(stay), { kind: 'refund', amountCents: stay.price.totalCents });
});

test('after reinstatement the stay starts and its ticket is resolved', async () => {
  const { owner, sitter } = await addParties();
  const stay = await createAcceptedStay(owner, sitter);
  await suspendProvider(sitter);
  await reinstateProvider(sitter);
  await backend.sweepAt(stay.start);
  assert.equal(await getStatus(owner, stay), 'in_progress');
  assert.deepEqual(await readTickets(stay), [{ cause: 'providerSuspended', status: 'resolved' }]);
});

test('suspension hides access instructions and notifies the walker’s socket', async () => {
  const { walker, walk } = await createMatchedWalk(backend);
  assert.equal(await hasAccess(walker, walk), true);
  const statusEvent = (await connectSocket(backend, walker)).waitForEvent('booking.status');
  await suspendProvider(walker);
  assert.equal((await statusEvent).bookingId, walk.id);
  assert.equal(await hasAccess(walker, walk), false);
});

test('suspension hides the access instructions of a walk that has just ended', async () => {
  const { walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.set(WALK_WINDOW_START + 30 * MINUTE);
  await sendWalkEvent('end');
  assert.equal(await hasAccess(walker, walk), true);
  await suspendProvider(walker);
  assert.equal(await hasAccess(walker, walk), false);
});

test('a suspended walker cannot start a walk', async () => {
  const { walker, sendWalkEvent } = await createMatchedWalk(backend);
  await suspendProvider(walker);
  backend.clock.set(WALK_WINDOW_START - 5 * MINUTE);
  assert.equal((await sendWalkEvent('start')).status, 403);
});

test('a walker suspended during a walk can still end it', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  await suspendProvider(walker);
  await sendWalkEvent('end');
  assert.equal(await getStatus(owner, walk), 'completed');
});

test('a walk swapped away from a suspended walker is not cancelled', async () => {
  const { owner, walker, walk } = await createMatchedWalk(backend);
  await suspendProvider(walker);
  await agent.post(`/walks/${walk.id}/assign`, {
    walkerId: (await addWalker(backend)).id,
    replacesId: walker.id,
  });
  await backend.sweepAt(walk.start);
  assert.equal(await getStatus(owner, walk), 'matched');
});

test('a suspended provider cannot change their status by editing or resubmitting', async () => {
  const sitter = await addSitter(backend);
  await suspendProvider(sitter);
  const application = { ...(await getListing(sitter)), idConsent: true, backgroundConsent: true };
  assert.equal((await sitter.post('/application/submit', application)).status, 409);
  assert.equal((await editListing(sitter, { bio: BIO })).body.status, 'suspended');
});

test('an edit after the agent opened the page does not block a suspension', async () => {
  const sitter = await addSitter(backend);
  const postFromStalePage = await openReview(agent, sitter);
  await editListing(sitter, { bio: BIO });
  assert.equal((await postFromStalePage('suspend', REASON)).status, 303);
});

test('an accept that races a suspension ends declined, or accepted with a ticket', async () => {
  const { owner, sitter } = await addParties();
  const request = await requestStay(owner, sitter);
  const postFromPage = await openReview(agent, sitter);
  const [suspension] = await Promise.all([
    postFromPage('suspend', REASON),
    sitter.post(`/bookings/${request.id}/accept`),
  ]);

  assert.equal(suspension.status, 303);
  const expectedTicketCounts = { declined: 0, accepted: 1 };
  assert.equal((await readTickets(request)).length, expectedTicketCounts[await getStatus(owner, request)]);
});

test('the suspension ticket does not hold the payout of a walker who is swapped in', async () => {
  const { walker, walk } = await createMatchedWalk(backend);
  const substitute = await addWalker(backend);
  await backend.processor.addBank(substitute.id);
  await suspendProvider(walker);
  await agent.post(`/walks/${walk.id}/assign`, { walkerId: substitute.id, replacesId: walker.id });
  backend.clock.set(WALK_WINDOW_START);
  for (const kind of ['start', 'end'])
    await substitute.ok.post('/events/walk.event', {
      id: randomUUID(),
      bookingId: walk.id,
      kind,
      at: WALK_WINDOW_START,
    });
  await backend.sweepAt(WALK_WINDOW_START + 2 * DAY);
  assert.deepEqual((await backend.processor.getApprovedAmounts(walk.id)).payout, [2500]);
});
