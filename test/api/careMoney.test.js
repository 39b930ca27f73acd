// Each test compares with the stand-in processor's own records.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { getStatus, requestStay } from '../helpers/bookings.js';
import { createCompletedStayFixture, createStayFixture, submitBookingForm } from '../helpers/careTool.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent, addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const { processor } = backend;

const getAmounts = (booking) => processor.getApprovedAmounts(booking.id);
const isListedAsStuck = async (agent, booking) => (await agent.get('/payments')).text.includes(booking.id);
const postRefund = (agent, stay, amountCents) =>
  agent.post(`/bookings/${stay.id}/refund`, { amountCents, reason: 'Goodwill' });

async function createRequestFixture() {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  return { sitter, agent: await addCareAgent(backend), stay: await requestStay(owner, sitter) };
}

test('cancelling a request releases its hold', async () => {
  const { agent, stay } = await createRequestFixture();
  await submitBookingForm(agent, stay, 'cancel');
  assert.deepEqual(await getAmounts(stay), { hold: [18645], release: [18645] });
});

test('cancelling a stay in progress refunds the typed amount, and pays the sitter for the rest', async () => {
  const { sitter, agent, stay } = await createStayFixture(backend);
  await processor.addBank(sitter.id);
  await backend.sweepAt(stay.start);
  await submitBookingForm(agent, stay, 'cancel', { refundCents: '$124.30' });
  await backend.sweepAt(Date.parse(stay.start) + 2 * DAY);
  assert.deepEqual(await getAmounts(stay), {
    hold: [18645],
    capture: [18645],
    refund: [12430],
    payout: [5000],
  });
});

test('a cancellation cannot refund more than was captured', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  const { text } = await submitBookingForm(agent, stay, 'cancel', { refundCents: '186.46' });
  assert.match(text, /The refund can be up to \$186\.45/);
  assert.equal(await getStatus(owner, stay), 'accepted');
});

test('an action without a reason changes nothing', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  assert.equal((await submitBookingForm(agent, stay, 'cancel', { reason: ' ' })).status, 422);
  assert.equal(await getStatus(owner, stay), 'accepted');
});

test('an action is recorded with its agent, time and reason', async () => {
  const { agent, stay } = await createStayFixture(backend);
  await submitBookingForm(agent, stay, 'cancel', { reason: 'The sitter is ill' });
  assert.deepEqual(
    await backend.db('agentActions').where({ subjectId: stay.id }).select('agentId', 'at', 'reason'),
    [{ agentId: agent.id, at: backend.clock.now(), reason: 'The sitter is ill' }],
  );
});

test('refunds never add up to more than was captured', async () => {
  const { agent, stay, payoutDueAt } = await createCompletedStayFixture(backend);
  const statuses = [];
  for (const amountCents of ['100', '86.46', '86,45'])
    statuses.push((await submitBookingForm(agent, stay, 'refund', { amountCents })).status);
  await backend.sweepAt(payoutDueAt);

  assert.deepEqual(statuses, [303, 422, 303]);
  assert.deepEqual(await getAmounts(stay), { hold: [18645], capture: [18645], refund: [10000, 8645] });
});

test('a booking that was never captured cannot be refunded', async () => {
  const { sitter, agent, stay } = await createRequestFixture();
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  assert.equal((await postRefund(agent, stay, '1')).status, 422);
  assert.equal((await getAmounts(stay)).refund, undefined);
});

test('a partial refund reduces the payout by the same share, and the sitter is told', async () => {
  const { sitter, agent, stay, payoutDueAt } = await createCompletedStayFixture(backend);
  await postRefund(agent, stay, '62.15');
  await backend.sweepAt(payoutDueAt);
  assert.deepEqual((await getAmounts(stay)).payout, [10000]);
  assert.ok(backend.mail.getMessages(sitter.email).some(({ text }) => text.includes('you now earn $100.00')));
});

test('a refund is refused once the booking is paid out', async () => {
  const { agent, stay, payoutDueAt } = await createCompletedStayFixture(backend);
  await backend.sweepAt(payoutDueAt);
  assert.equal((await postRefund(agent, stay, '10')).status, 409);
  assert.equal((await getAmounts(stay)).refund, undefined);
});

test('a refund is refused while the payout is in flight', async () => {
  const { agent, stay, payoutDueAt } = await createCompletedStayFixture(backend);
  const stall = processor.stallNext('payout');
  const sweepPromise = backend.sweepAt(payoutDueAt);
  await stall.reached;
  const { status } = await postRefund(agent, stay, '10');
  stall.resume();
  await sweepPromise;

  assert.equal(status, 409);
  assert.deepEqual(await getAmounts(stay), { hold: [18645], capture: [18645], payout: [15000] });
});

test('of two agents refunding at once, only the first refund is made', async () => {
  const { agent, stay } = await createCompletedStayFixture(backend);
  const agents = [agent, await addCareAgent(backend)];
  const responses = await Promise.all(agents.map((eachAgent) => postRefund(eachAgent, stay, '20')));
  assert.match(
    responses.find(({ status }) => status === 409).text,
    /Robin Lee changed this booking while you had it open/,
  );
  assert.deepEqual((await getAmounts(stay)).refund, [2000]);
});

test('a declined release is stuck until an agent retries it', async () => {
  const { sitter, agent, stay } = await createRequestFixture();
  processor.failNext('release', 'decline');
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  assert.equal(await isListedAsStuck(agent, stay), true);

  await submitBookingForm(agent, stay, 'retry');
  assert.equal(await isListedAsStuck(agent, stay), false);
  assert.deepEqual((await getAmounts(stay)).release, [18645]);
});

test('a refund that is declined twice is made once, by the second retry', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  processor.failNext('refund', 'decline');
  processor.failNext('refund', 'decline');
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  await submitBookingForm(agent, stay, 'retry');
  assert.equal((await getAmounts(stay)).refund, undefined);

  await submitBookingForm(agent, stay, 'retry');
  assert.deepEqual((await getAmounts(stay)).refund, [18645]);
});

test('a retried payout goes to the sitter’s new bank account', async () => {
  const { sitter, agent, stay, payoutDueAt } = await createCompletedStayFixture(backend, 'closed');
  await backend.sweepAt(payoutDueAt);
  await processor.addBank(sitter.id);
  await submitBookingForm(agent, stay, 'retry');
  await backend.sweep();
  assert.deepEqual((await getAmounts(stay)).payout, [15000]);
});

test('an unanswered operation is listed as stuck, but cannot be retried with a new key', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  processor.failNext('refund', 'loseReply');
  processor.failNext('refund', 'loseReply');
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  await backend.sweepAt(+backend.clock.now() + 15 * MINUTE);
  const { id } = await backend.db('paymentOperations').where({ bookingId: stay.id, kind: 'refund' }).first();

  assert.equal(await isListedAsStuck(agent, stay), true);
  assert.equal(
    (await agent.post(`/bookings/${stay.id}/payments/${id}/retry`, { reason: 'Slow' })).status,
    409,
  );
  assert.deepEqual((await getAmounts(stay)).refund, [18645]);
});

test('a cancellation whose refund field is left blank is refused', async () => {
  const { agent, stay } = await createStayFixture(backend);
  const { text } = await submitBookingForm(agent, stay, 'cancel', { refundCents: '' });
  assert.match(text, /Enter the amount to refund, or 0/);
  assert.equal((await getAmounts(stay)).refund, undefined);
});
