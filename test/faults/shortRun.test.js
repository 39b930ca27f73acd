import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaults } from './runFaults.js';

const { counts, violations } = await runFaults({ seed: 1, bookingCount: 40 });

test('40 bookings under faults violate no invariant', () => {
  assert.deepEqual(violations, {});
});

test('the short run injects every kind of fault', () => {
  assert.deepEqual(Object.keys(counts.faults).sort(), [
    'SIGKILL',
    'database connection terminated',
    'mail outage',
    'processor decline',
    'processor reply lost',
    'processor request lost',
    'processor stall',
  ]);
});
