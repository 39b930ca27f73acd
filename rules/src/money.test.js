import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findMove, isActive } from './bookingStates.js';
import { HOLD_LAPSED, moneySummary, moveAfterAnswer, nextOperation } from './paymentPlan.js';
import { priceOf, providerEarnings } from './prices.js';
import { cancellationTerms } from './refunds.js';
import { HOUR } from './time.js';

fc.configureGlobal({ seed: 2027, numRuns: 1000 });

const terms = fc.record({
  units: fc.integer({ min: 1, max: 366 }),
  dogCount: fc.integer({ min: 1, max: 4 }),
  rateCents: fc.integer({ min: 500, max: 50_000 }),
  extraDogRateCents: fc.integer({ min: 0, max: 50_000 }),
  taxRate: fc.constantFrom('0.05', '0.13', '0.14', '0.14975', '0.15'),
});

test('$50 + $20 for two dogs over three nights at 13% is $261.03', () => {
  const price = priceOf({ units: 3, dogCount: 2, rateCents: 5000, extraDogRateCents: 2000, taxRate: '0.13' });
  assert.deepEqual(price, { subtotalCents: 21000, feeCents: 2100, taxCents: 3003, totalCents: 26103 });
});

test('fee and tax agree with whole-number arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(terms, (given) => {
      const { subtotalCents, feeCents, taxCents, totalCents } = priceOf(given);
      assert.equal(feeCents, Math.floor((subtotalCents + 5) / 10));
      assert.equal(
        taxCents,
        Math.floor(((subtotalCents + feeCents) * Math.round(given.taxRate * 1e5) + 5e4) / 1e5),
      );
      assert.equal(totalCents, subtotalCents + feeCents + taxCents);
    }),
  );
});

test('an owner gets all back before 48 hours and half from then, and the provider earns the rest', () => {
  const lead = fc.oneof(fc.constantFrom(48 * HOUR, 48 * HOUR + 1), fc.integer({ min: 1, max: 96 * HOUR }));
  fc.assert(
    fc.property(terms, lead, (given, msAhead) => {
      const booking = {
        ...priceOf(given),
        serviceType: 'boarding',
        status: 'accepted',
        startAt: new Date(msAhead),
      };
      const { refundCents } = cancellationTerms(booking, 'owner', new Date(0));
      const isEarly = msAhead > 48 * HOUR;
      assert.equal(refundCents, isEarly ? booking.totalCents : Math.ceil(booking.totalCents / 2));
      assert.ok(
        Math.abs(
          providerEarnings({ ...booking, refundDueCents: refundCents }) -
            (isEarly ? 0 : booking.subtotalCents / 2),
        ) <= 0.5,
      );
      assert.equal(cancellationTerms(booking, 'provider', new Date(0)).refundCents, booking.totalCents);
    }),
  );
});

test('whatever people and the processor do, in any order, the money adds up', () => {
  const PEOPLE = { accept: 'provider', decline: 'provider', cancel: 'owner', expire: 'system' };
  const steps = fc.array(
    fc.constantFrom('approve', 'approve', 'approve', 'refuse', 'lapse', 'accept', ...Object.keys(PEOPLE)),
    { maxLength: 14, size: 'max' },
  );
  fc.assert(
    fc.property(steps, (script) => {
      const booking = {
        serviceType: 'boarding',
        status: 'authorizing',
        totalCents: 999,
        refundDueCents: 0,
        card: { id: 'card' },
      };
      const operations = [];
      const move = (event, role) => {
        booking.status = findMove(booking, event, role)?.to ?? booking.status;
        if (booking.status === 'cancelled') booking.refundDueCents = booking.totalCents;
      };

      for (const step of [...script, 'approve', 'approve', 'approve', 'approve']) {
        const next = nextOperation(booking, operations);
        if (next) operations.push({ ...next, status: 'pending' });
        const pending = operations.find(({ status }) => status === 'pending');
        if (PEOPLE[step]) move(step, PEOPLE[step]);
        else if (pending) {
          const isRefused = step !== 'approve' && ['hold', 'capture'].includes(pending.kind);
          const declineCode = step === 'lapse' && pending.kind === 'capture' ? HOLD_LAPSED : 'declined';
          Object.assign(
            pending,
            isRefused ? { status: 'declined', declineCode } : { status: 'approved', reference: 'ref' },
          );
          move(moveAfterAnswer(booking, operations), 'system');
        }
        if (booking.status === 'accepted') assert.equal(moneySummary(booking, operations).chargedCents, 999);
      }

      const { heldCents, chargedCents, refundedCents } = moneySummary(booking, operations);
      assert.equal(nextOperation(booking, operations), null);
      assert.ok(chargedCents <= 999);
      assert.equal(heldCents, booking.status === 'requested' ? 999 : 0);
      assert.equal(refundedCents, isActive(booking) ? 0 : chargedCents);
    }),
  );
});
