import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@maplehound/rules/time';
import { createAcceptedStay } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const { clock, processor } = backend;

/** Creates an accepted stay of 3 nights for 2 dogs: a subtotal of 21000 cents and a total of 26103. */
async function createTwoDogStay(overrides) {
  const owner = await addOwner(backend, { dogs: [{ name: 'Biscuit' }, { name: 'Juno' }] });
  const sitter = await addSitter(backend);
  await processor.addBank(sitter.id);
  return { owner, sitter, stay: await createAcceptedStay(owner, sitter, overrides) };
}

const cancelStay = (user, stay) => user.ok.post(`/bookings/${stay.id}/cancel`);

test('M4: cancelling twice, 24 hours ahead, refunds 13052 in all and pays out 10500 once', async () => {
  const { owner, stay } = await createTwoDogStay();
  clock.set(Date.parse(stay.start) - 24 * HOUR);
  await Promise.all([cancelStay(owner, stay), cancelStay(owner, stay)]);
  await cancelStay(owner, stay);
  await backend.sweepAt(+clock.now() + 48 * HOUR);
  assert.deepEqual(await processor.getApprovedAmounts(stay.id), {
    hold: [26103],
    capture: [26103],
    refund: [13052],
    payout: [10500],
  });
});

test('M5: a refund whose reply is lost is made once and recorded once', async () => {
  const { owner, stay } = await createTwoDogStay();
  processor.failNext('refund', 'loseReply');
  assert.equal((await cancelStay(owner, stay)).money.refundOwedCents, 26103);
  await backend.sweepAt(+clock.now() + MINUTE);

  assert.deepEqual((await processor.getApprovedAmounts(stay.id)).refund, [26103]);
  assert.deepEqual(
    await backend
      .db('paymentOperations')
      .where({ bookingId: stay.id, kind: 'refund' })
      .select('status', 'amountCents'),
    [{ status: 'approved', amountCents: 26103 }],
  );
});

test('T3: the full refund for a Toronto stay on Mar 15 at 09:00 ends on Mar 13 at 08:00', async () => {
  const { owner, stay } = await createTwoDogStay({
    startDate: '2027-03-15',
    startTime: '09:00',
    endDate: '2027-03-18',
  });
  assert.equal(stay.fullRefundEnds, '2027-03-13T08:00:00-05:00');
  clock.set('2027-03-13T07:59:59-05:00');
  assert.equal((await owner.ok.get(`/bookings/${stay.id}`)).cancellation.refundCents, 26103);
  clock.set('2027-03-13T08:00:00-05:00');
  assert.equal((await cancelStay(owner, stay)).money.refundedCents, 13052);
});

test('a sitter’s cancellation one hour ahead refunds in full and earns nothing', async () => {
  const { sitter, stay } = await createTwoDogStay();
  clock.set(Date.parse(stay.start) - HOUR);
  await cancelStay(sitter, stay);
  assert.deepEqual((await processor.getApprovedAmounts(stay.id)).refund, [26103]);
  assert.deepEqual((await sitter.ok.get('/payouts')).items, []);
});
