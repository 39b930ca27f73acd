import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOLD_LAPSED } from '@maplehound/rules/paymentPlan';

/**
 * The tests that any processor adapter must pass, against its sandbox. The caller supplies what a person
 * would do on the processor's own pages: `addCard(ownerId)`, `addRefusedCard(ownerId)` and `addBank(providerId)`,
 * and `lapseHold(reference)`, which makes a hold expire.
 */
export function testProcessorContract({ processor, addCard, addRefusedCard, addBank, lapseHold }) {
  const request = (target, amountCents = 5000) => ({
    key: randomUUID(),
    bookingId: randomUUID(),
    amountCents,
    target,
  });

  async function cardFrom(add) {
    const ownerId = randomUUID();
    await add(ownerId);
    return { ownerId, card: (await processor.listCards({ ownerId }))[0] };
  }

  async function approved(answering) {
    const answer = await answering;
    assert.equal(answer.status, 'approved');
    assert.equal(typeof answer.reference, 'string');
    return answer.reference;
  }

  async function declined(answering) {
    const answer = await answering;
    assert.equal(answer.status, 'declined');
    assert.ok(answer.code && answer.message);
    return answer.code;
  }

  const newHold = async () => approved(processor.hold(request((await cardFrom(addCard)).card.id)));

  test('lists a card for its owner only, with no more than brand and last four', async () => {
    const { ownerId, card } = await cardFrom(addCard);
    assert.deepEqual(Object.keys(card).sort(), ['brand', 'id', 'last4']);
    assert.deepEqual(await processor.listCards({ ownerId: randomUUID() }), []);
    await processor.removeCard({ ownerId, cardId: card.id });
    assert.deepEqual(await processor.listCards({ ownerId }), []);
  });

  test('gives links to its own card and bank pages', async () => {
    assert.match(await processor.cardSetupLink({ ownerId: randomUUID() }), /^https?:/);
    assert.match(await processor.bankSetupLink({ providerId: randomUUID() }), /^https?:/);
  });

  test('a decline is an answer, and the same one when asked again', async () => {
    const hold = request((await cardFrom(addRefusedCard)).card.id);
    assert.equal(await declined(processor.hold(hold)), await declined(processor.hold(hold)));
  });

  test('the same key acts once, even when sent at the same time', async () => {
    const hold = request((await cardFrom(addCard)).card.id);
    const racing = await Promise.allSettled([1, 2, 3].map(() => processor.hold(hold)));
    const reference = await approved(processor.hold(hold));
    for (const { value } of racing) if (value) assert.equal(value.reference, reference);
  });

  test('a hold is captured once', async () => {
    const capture = request(await newHold());
    assert.equal(await approved(processor.capture(capture)), await approved(processor.capture(capture)));
    await declined(processor.capture(request(capture.target)));
  });

  test('a hold outlives the removal of its card', async () => {
    const { ownerId, card } = await cardFrom(addCard);
    const hold = await approved(processor.hold(request(card.id)));
    await processor.removeCard({ ownerId, cardId: card.id });
    await approved(processor.capture(request(hold)));
  });

  test('a released hold cannot be captured', async () => {
    const hold = await newHold();
    await approved(processor.release(request(hold)));
    await declined(processor.capture(request(hold)));
  });

  test('refunds repeat safely, and never add up to more than the charge', async () => {
    const charge = await approved(processor.capture(request(await newHold())));
    const refund = request(charge, 3000);
    assert.equal(await approved(processor.refund(refund)), await approved(processor.refund(refund)));
    await declined(processor.refund(request(charge, 2001)));
    await approved(processor.refund(request(charge, 2000)));
  });

  test('pays out to a bank once it is set up', async () => {
    const providerId = randomUUID();
    assert.equal(await processor.findBankAccount({ providerId }), null);
    await addBank(providerId);
    const bank = await processor.findBankAccount({ providerId });
    assert.equal(typeof bank.label, 'string');
    const payout = request(bank.id);
    assert.equal(await approved(processor.payout(payout)), await approved(processor.payout(payout)));
  });

  test('a lapsed hold says so at capture, and can still be released', async () => {
    const hold = await newHold();
    await lapseHold(hold);
    assert.equal(await declined(processor.capture(request(hold))), HOLD_LAPSED);
    await approved(processor.release(request(hold)));
  });
}
