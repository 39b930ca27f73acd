import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@maplehound/rules/time';
import {
  createAcceptedStay,
  buildRequestBody,
  requestStay,
  getStatus,
  buildStayInput,
} from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();
const { processor } = backend;
const TOTAL = 18645;
const causesOn = (booking) => backend.db('tickets').where({ bookingId: booking.id }).pluck('cause');
const sweepIn = (minutes) => backend.sweepAt(+backend.clock.now() + minutes * MINUTE);

test('a hold whose reply is lost is not guessed at, and becomes one request', async () => {
  const owner = await addOwner(backend);
  const request = await buildRequestBody(owner, '/bookings', buildStayInput(owner, await addSitter(backend)));
  processor.failNext('hold', 'loseReply');
  assert.equal((await owner.post('/bookings', request)).body.code, 'payment_pending');
  await sweepIn(1);
  assert.equal(await getStatus(owner, request), 'requested');
  assert.deepEqual(await processor.getApprovedAmounts(request.id), { hold: [TOTAL] });
});

test('a booking stays Requested, with its dates blocked, until the capture is recorded', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const [stay, rival] = [
    await requestStay(owner, sitter),
    await requestStay(await addOwner(backend), sitter),
  ];
  processor.failNext('capture', 'loseReply');
  assert.equal((await sitter.ok.post(`/bookings/${stay.id}/accept`)).status, 'requested');
  assert.equal((await sitter.post(`/bookings/${rival.id}/accept`)).body.code, 'dates_taken');
  await sweepIn(1);
  assert.deepEqual([await getStatus(sitter, stay), await getStatus(sitter, rival)], ['accepted', 'declined']);
  assert.deepEqual(await processor.getApprovedAmounts(stay.id), { hold: [TOTAL], capture: [TOTAL] });
});

test('a declined capture cancels the booking, releases the hold and tells both', async () => {
  const [owner, sitter] = [await addOwner(backend, { card: 'unpaid' }), await addSitter(backend)];
  const stay = await createAcceptedStay(owner, sitter);
  assert.equal(stay.status, 'cancelled');
  assert.deepEqual(await processor.getApprovedAmounts(stay.id), { hold: [TOTAL], release: [TOTAL] });
  await backend.sweep();
  for (const { email } of [owner, sitter])
    assert.ok(backend.mail.getMessages(email).some((mail) => /is cancelled/.test(mail.subject)));
});

test('cancelling during a capture succeeds at once, and a full refund follows', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const stay = await requestStay(owner, sitter, { startDate: '2027-01-08', endDate: '2027-01-11' });
  const capture = processor.stallNext('capture');
  const accepting = sitter.post(`/bookings/${stay.id}/accept`);
  await capture.reached;
  assert.equal((await owner.ok.post(`/bookings/${stay.id}/cancel`)).status, 'cancelled');
  capture.resume();
  assert.equal((await accepting).body.status, 'cancelled');
  assert.deepEqual(await processor.getApprovedAmounts(stay.id), {
    hold: [TOTAL],
    capture: [TOTAL],
    refund: [TOTAL],
  });
  assert.deepEqual(await backend.db('payouts').where({ bookingId: stay.id }), []);
});

test('an operation unknown for 15 minutes raises one ticket, and is still finished', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  for (let call = 0; call < 4; call += 1) processor.failNext('capture', 'unreachable');
  const stay = await createAcceptedStay(owner, sitter);
  await sweepIn(14);
  assert.deepEqual(await causesOn(stay), []);
  for (let minute = 0; minute < 3; minute += 1) await sweepIn(1);
  assert.deepEqual(await causesOn(stay), ['paymentUnknown']);
  assert.equal(await getStatus(owner, stay), 'accepted');
});

test('a declined refund raises a ticket and waits for a person', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const stay = await createAcceptedStay(owner, sitter);
  processor.failNext('refund', 'decline');
  await sitter.ok.post(`/bookings/${stay.id}/cancel`);
  await sweepIn(60);
  assert.deepEqual(await causesOn(stay), ['refundDeclined']);
  assert.equal((await owner.ok.get(`/bookings/${stay.id}`)).money.refundOwedCents, TOTAL);
});
