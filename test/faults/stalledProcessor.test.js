import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@maplehound/rules/time';
import { MAX_CONCURRENT_ROWS } from '@maplehound/server/core/sweeper';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const { processor } = backend;

const countTimeouts = () => backend.logLines.filter((line) => line.includes('did not answer in time')).length;

test('a stalled capture does not delay the same sitter’s other booking', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const stalledStay = await requestStay(owner, sitter);
  const otherStay = await requestStay(owner, sitter, { startDate: '2027-07-01', endDate: '2027-07-04' });
  const capture = processor.stallNext('capture');
  const stalledAccept = sitter.ok.post(`/bookings/${stalledStay.id}/accept`);
  await capture.reached;

  const { status } = await sitter.ok.post(`/bookings/${otherStay.id}/accept`);
  capture.resume();
  await stalledAccept;

  assert.equal(status, 'accepted');
  assert.equal(countTimeouts(), 0);
});

test('a stalled call does not delay the rest of a sweep', async () => {
  const operationCount = MAX_CONCURRENT_ROWS + 1;
  for (let index = 0; index < operationCount; index += 1) {
    processor.failNext('capture', 'unreachable');
    await createAcceptedStay(await addOwner(backend), await addSitter(backend));
  }
  const [stalledCall, ...otherCalls] = Array.from({ length: operationCount }, () =>
    processor.stallNext('capture'),
  );

  const sweep = backend.sweepAt(+backend.clock.now() + MINUTE);
  await Promise.all(otherCalls.map((call) => call.reached.then(call.resume)));
  stalledCall.resume();
  await sweep;

  assert.equal(countTimeouts(), 0);
});
