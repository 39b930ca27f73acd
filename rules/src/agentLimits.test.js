import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getRefundableCents, getUnpaidRunCents } from './agentLimits.js';
import { priceOf, providerEarnings } from './prices.js';

fc.configureGlobal({ seed: 2027, numRuns: 500 });

const RUN = { id: 'run', walkerId: 'walker', startedAt: new Date(1), releasedAt: new Date(2) };

const rateArbitrary = fc.integer({ min: 500, max: 50_000 });
const stepsArbitrary = fc.array(
  fc.record({ kind: fc.constantFrom('refund', 'payout'), percent: fc.integer({ min: 1, max: 100 }) }),
);

/** Applies `steps` to a captured, cancelled walk. Each step takes `percent` of the current limit for its `kind`. */
function applySteps(rateCents, steps) {
  const price = priceOf({ units: 1, dogCount: 1, rateCents, extraDogRateCents: 0, taxRate: '0.13' });
  const walk = {
    ...price,
    serviceType: 'walk',
    status: 'cancelled',
    providerId: RUN.walkerId,
    refundDueCents: 0,
  };
  const operations = [{ kind: 'capture', status: 'approved', amountCents: price.totalCents, runId: null }];
  let runPayoutCents = 0;
  for (const { kind, percent } of steps) {
    const isRefund = kind === 'refund';
    const limitCents = isRefund
      ? getRefundableCents(walk, operations)
      : getUnpaidRunCents(walk, RUN, operations);
    const amountCents = Math.ceil((limitCents * percent) / 100);
    operations.push({ kind, status: 'approved', amountCents, runId: isRefund ? null : RUN.id });
    if (isRefund) walk.refundDueCents += amountCents;
    else runPayoutCents += amountCents;
  }
  return { walk, runPayoutCents };
}

test('after any steps, refunding the limit brings the refunds to exactly the captured total', () => {
  fc.assert(
    fc.property(rateArbitrary, stepsArbitrary, (rateCents, steps) => {
      const { walk } = applySteps(rateCents, [...steps, { kind: 'refund', percent: 100 }]);
      assert.equal(walk.refundDueCents, walk.totalCents);
    }),
  );
});

test('after any steps, paying the limit brings the walker’s pay to exactly the subtotal', () => {
  fc.assert(
    fc.property(rateArbitrary, stepsArbitrary, (rateCents, steps) => {
      const { walk, runPayoutCents } = applySteps(rateCents, [...steps, { kind: 'payout', percent: 100 }]);
      assert.equal(providerEarnings(walk) + runPayoutCents, walk.subtotalCents);
    }),
  );
});
