import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { WALK_WINDOW_START, createMatchedWalk, createStartedWalk, getStatus } from '../helpers/bookings.js';
import { submitBookingForm } from '../helpers/careTool.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addWalker } from '../helpers/users.js';

const backend = await startSharedBackend();
const { processor } = backend;

const getTimeAtMinute = (minute) => WALK_WINDOW_START + minute * MINUTE;
const payWalker = (agent, walk, amountCents) => submitBookingForm(agent, walk, 'pay', { amountCents });
const swapWalker = (agent, walk, from, to) =>
  agent.post(`/walks/${walk.id}/assign`, { replacesId: from.id, walkerId: to.id });

/** Sweeps after every payout is due. Resolves to the amounts that the processor paid to `bankId`. */
async function sweepAndGetPayouts(bankId) {
  await backend.sweepAt(WALK_WINDOW_START + 3 * DAY);
  return backend.db('processor.entries').where({ target: bankId, status: 'approved' }).pluck('amount_cents');
}

/** The walker starts offline at minute 0, `interrupt(fixture)` runs at minute 10, and the record arrives at 30. */
async function createDisputedWalk(
  interrupt = ({ owner, walk }) => owner.ok.post(`/bookings/${walk.id}/cancel`),
) {
  const fixture = await createMatchedWalk(backend);
  backend.clock.set(getTimeAtMinute(10));
  await interrupt(fixture);
  backend.clock.set(getTimeAtMinute(30));
  await fixture.sendWalkEvent('start', getTimeAtMinute(0));
  await fixture.sendWalkEvent('poo', getTimeAtMinute(15));
  await fixture.sendWalkEvent('end', getTimeAtMinute(29));
  return fixture;
}

async function createSwappedWalk() {
  const substitute = await addWalker(backend);
  const fixture = await createDisputedWalk(({ agent, walk, walker }) =>
    swapWalker(agent, walk, walker, substitute),
  );
  return { ...fixture, substitute };
}

test('completing an overdue walk pays the walker', async () => {
  const { walker, agent, walk } = await createStartedWalk(backend);
  const bankId = await processor.addBank(walker.id);
  await backend.sweepAt(getTimeAtMinute(90));
  await submitBookingForm(agent, walk, 'complete');
  assert.deepEqual(await sweepAndGetPayouts(bankId), [2500]);
});

test('a walk with no Start can be completed only after its window', async () => {
  const { owner, agent, walk } = await createMatchedWalk(backend);
  backend.clock.set(getTimeAtMinute(119));
  assert.equal((await agent.post(`/bookings/${walk.id}/complete`, { reason: 'Dead phone' })).status, 409);
  await backend.sweepAt(getTimeAtMinute(120));
  await submitBookingForm(agent, walk, 'complete');
  assert.equal(await getStatus(owner, walk), 'completed');
});

test('an offline record is kept when it arrives after an agent completed the walk', async () => {
  const { owner, agent, walk, sendWalkEvent } = await createMatchedWalk(backend);
  await backend.sweepAt(getTimeAtMinute(120));
  await submitBookingForm(agent, walk, 'complete');
  await sendWalkEvent('start', getTimeAtMinute(0));
  await sendWalkEvent('end', getTimeAtMinute(30));
  assert.equal((await owner.ok.get(`/walks/${walk.id}`)).endedAt, getTimeAtMinute(30));
});

test('a disputed walk’s page shows the kept record', async () => {
  const { agent, walk } = await createSwappedWalk();
  assert.match((await agent.get(`/bookings/${walk.id}`)).text, /Kept record.*29 min.*Poo/s);
});

test('the walker of a cancelled walk can be paid up to the subtotal in all', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  const bankId = await processor.addBank(walker.id);
  assert.equal((await payWalker(agent, walk, '12.51')).status, 422);
  await payWalker(agent, walk, '12.50');
  assert.deepEqual(await sweepAndGetPayouts(bankId), [1250, 1250]);
});

test('the owner can be refunded in full while the walker is paid in full', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  const bankId = await processor.addBank(walker.id);
  await submitBookingForm(agent, walk, 'refund', { amountCents: '15.54' });
  await payWalker(agent, walk, '25');
  assert.deepEqual((await processor.getApprovedAmounts(walk.id)).refund, [1554, 1554]);
  assert.deepEqual(await sweepAndGetPayouts(bankId), [2500]);
});

test('a payment for a kept record is in the walker’s payout list and totals', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  await processor.addBank(walker.id);
  await payWalker(agent, walk, '10');
  const { items, totals } = await walker.ok.get('/payouts');
  assert.deepEqual(
    items.map(({ amountCents }) => amountCents),
    [1000, 1250],
  );
  assert.equal(totals.paidCents, 1000);
});

test('a kept record is not paid twice', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  await processor.addBank(walker.id);
  await payWalker(agent, walk, '12.50');
  const run = await backend.db('walkRuns').where({ bookingId: walk.id }).first();
  const [{ max: lastActionId }] = await backend.db('agentActions').max('id');
  const form = { amountCents: '1', reason: 'Again', lastActionId };
  assert.equal((await agent.post(`/bookings/${walk.id}/runs/${run.id}/pay`, form)).status, 409);
  assert.deepEqual((await processor.getApprovedAmounts(walk.id)).payout, [1250]);
});

test('swapping the first walker back in completes the walk and pays them', async () => {
  const { walker, substitute, agent, walk } = await createSwappedWalk();
  const bankId = await processor.addBank(walker.id);
  await swapWalker(agent, walk, substitute, walker);
  const ticket = await backend.db('tickets').where({ bookingId: walk.id, cause: 'walkDisputed' }).first();
  await agent.post(`/tickets/${ticket.id}/resolve`, { answer: 'Swapped back' });
  assert.deepEqual(await sweepAndGetPayouts(bankId), [2500]);
});

test('when two walkers did one walk, each can be paid', async () => {
  const { walker, substitute, agent, walk } = await createSwappedWalk();
  const bankIds = [await processor.addBank(walker.id), await processor.addBank(substitute.id)];
  await backend.sweepAt(getTimeAtMinute(120));
  await submitBookingForm(agent, walk, 'complete');
  await payWalker(agent, walk, '25');
  for (const bankId of bankIds) assert.deepEqual(await sweepAndGetPayouts(bankId), [2500]);
});

test('paying a walker who has no bank account is refused with the cause', async () => {
  const { agent, walk } = await createDisputedWalk();
  assert.match((await payWalker(agent, walk, '12.50')).text, /This walker has no bank account yet/);
});

test('a declined payment for a kept record can be sent again', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  await processor.addBank(walker.id, 'closed');
  await payWalker(agent, walk, '12.50');
  const bankId = await processor.addBank(walker.id);
  await payWalker(agent, walk, '12.50');
  assert.deepEqual(await sweepAndGetPayouts(bankId), [1250, 1250]);
});

test('a declined payment for a kept record is listed as failed until it is sent again', async () => {
  const { walker, agent, walk } = await createDisputedWalk();
  const getFailedCents = async () => (await walker.ok.get('/payouts')).totals.failedCents;
  await processor.addBank(walker.id, 'closed');
  await payWalker(agent, walk, '10');
  assert.equal(await getFailedCents(), 1000);
  await processor.addBank(walker.id);
  await payWalker(agent, walk, '10');
  assert.equal(await getFailedCents(), 0);
});

/** An agent completes the substitute's walk, and pays the swapped-out walker. `bank` is a key of TEST_BANKS. */
async function createSettledSwap(bank) {
  const fixture = await createSwappedWalk();
  await processor.addBank(fixture.walker.id, bank);
  await backend.sweepAt(getTimeAtMinute(120));
  await submitBookingForm(fixture.agent, fixture.walk, 'complete');
  await payWalker(fixture.agent, fixture.walk, '25');
  return fixture;
}

test('a walker whose payment for a kept record was declined needs a new bank to delete their account', async () => {
  const { walker } = await createSettledSwap('closed');
  assert.equal((await walker.delete('/me')).body.code, 'bank_needed');
  await processor.addBank(walker.id);
  assert.equal((await walker.delete('/me')).status, 204);
});

test('a payout has a booking id only for the walker who can open that booking', async () => {
  const { walker, substitute, walk } = await createSettledSwap('open');
  const getBookingId = async (provider) => (await provider.ok.get('/payouts')).items[0].bookingId;
  assert.deepEqual([await getBookingId(walker), await getBookingId(substitute)], [null, walk.id]);
});

test('a Start that is tapped after an agent completed the walk is refused', async () => {
  const { agent, walk, sendWalkEvent } = await createMatchedWalk(backend);
  await backend.sweepAt(getTimeAtMinute(120));
  await submitBookingForm(agent, walk, 'complete');
  backend.clock.set(getTimeAtMinute(130));
  assert.equal((await sendWalkEvent('start')).status, 409);
});

test('no notice of a swapped-out walker links to the booking', async () => {
  const { walker, walk } = await createSettledSwap('open');
  const { items } = await walker.ok.get('/notices');
  assert.ok(items.some(({ kind }) => kind === 'confirmed'));
  assert.ok(items.every(({ link }) => !link.path.includes(walk.id)));
});
