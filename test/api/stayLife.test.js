import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@maplehound/rules/time';
import { createAcceptedStay, requestStay, getStatus } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';

const backend = await startSharedBackend();
const pair = async () => [
  await addOwner(backend, { dogs: [{ name: 'Biscuit' }, { name: 'Juno' }] }),
  await addSitter(backend),
];
const accept = (sitter, stay) => sitter.post(`/bookings/${stay.id}/accept`);
const subjectsFor = (person) => backend.mail.getMessages(person.email).map((mail) => mail.subject);

for (const [manner, acceptBoth] of Object.entries({
  'in turn': async (sitter, [first, second]) => [await accept(sitter, first), await accept(sitter, second)],
  'at once': (sitter, stays) => Promise.all(stays.map((stay) => accept(sitter, stay))),
})) {
  test(`M1: overlapping requests accepted ${manner} leave one captured and one released`, async () => {
    const sitter = await addSitter(backend);
    const stays = [
      await requestStay(await addOwner(backend), sitter, { startDate: '2027-06-01', endDate: '2027-06-03' }),
      await requestStay(await addOwner(backend), sitter, { startDate: '2027-06-02', endDate: '2027-06-04' }),
    ];
    assert.deepEqual((await acceptBoth(sitter, stays)).map(({ status }) => status).sort(), [200, 409]);
    const outcomes = {};
    for (const stay of stays)
      outcomes[await getStatus(sitter, stay)] = await backend.processor.getApprovedAmounts(stay.id);
    assert.deepEqual(outcomes, {
      accepted: { hold: [12430], capture: [12430] },
      declined: { hold: [12430], release: [12430] },
    });
  });
}

test('M3: accepting twice at once captures once and refunds nothing', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  const answers = await Promise.all([accept(sitter, stay), accept(sitter, stay)]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 200],
  );
  assert.deepEqual(await backend.processor.getApprovedAmounts(stay.id), { hold: [26103], capture: [26103] });
});

test('a decline reaches the owner live and by e-mail, and no stranger', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  const [live, stranger] = [
    await connectSocket(backend, owner),
    await connectSocket(backend, await addOwner(backend)),
  ];
  const receivedEvents = live.waitForEvent('booking.status', ({ status }) => status === 'declined');
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  assert.deepEqual(await receivedEvents, {
    bookingId: stay.id,
    serviceType: 'boarding',
    status: 'declined',
    newsFor: [owner.id],
  });
  await backend.sweep();
  assert.ok(subjectsFor(owner).includes('Your request was declined'));
  assert.deepEqual(stranger.receivedEvents, []);
});

test('only the two sides see a booking, and only its sitter answers it', async () => {
  const [owner, sitter] = await pair();
  const [stay, stranger] = [await requestStay(owner, sitter), await addSitter(backend)];
  for (const action of ['accept', 'decline', 'cancel'])
    assert.equal((await stranger.post(`/bookings/${stay.id}/${action}`)).status, 404);
  for (const path of ['', '/access'])
    assert.equal((await stranger.get(`/bookings/${stay.id}${path}`)).status, 404);
  await owner.ok.patch('/me', { roles: ['provider'] });
  assert.equal((await accept(owner, stay)).status, 403);
});

test('at hour 24 a request cannot be accepted, swept or not', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  backend.clock.advance(24 * HOUR);
  assert.match((await accept(sitter, stay)).body.message, /expired/);
  await backend.sweep();
  assert.equal(await getStatus(owner, stay), 'expired');
  assert.deepEqual(await backend.processor.getApprovedAmounts(stay.id), { hold: [26103], release: [26103] });
});

test('a request for later today expires at its start', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter, { startDate: '2027-01-07', endDate: '2027-01-08' });
  await backend.sweepAt(stay.start);
  assert.equal(await getStatus(owner, stay), 'expired');
});

test('the clock starts and completes a stay, and the address shows only in between', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  const address = async () => (await owner.ok.get(`/bookings/${stay.id}/access`)).address;
  assert.equal(await address(), undefined);
  await accept(sitter, stay);
  assert.equal(await address(), '18 Maple Grove Avenue');
  await backend.sweepAt(stay.start);
  assert.equal(await getStatus(owner, stay), 'in_progress');
  assert.equal((await owner.post(`/bookings/${stay.id}/cancel`)).status, 409);
  await backend.sweepAt(stay.end);
  const { history } = await owner.ok.get(`/bookings/${stay.id}`);
  assert.deepEqual(
    history.map(({ status }) => status),
    ['requested', 'accepted', 'in_progress', 'completed'],
  );
  assert.equal(await address(), undefined);
});

test('accepting blocks the dates for that service, and cancelling gives them back', async () => {
  const [owner, sitter] = await pair();
  const isOpen = async (service) =>
    (await owner.ok.get(`/providers/${sitter.id}/availability?serviceType=${service}`)).open.includes(
      '2027-06-04',
    );
  const stay = await createAcceptedStay(owner, sitter);
  assert.deepEqual([await isOpen('boarding'), await isOpen('daycare')], [false, true]);
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  assert.equal(await isOpen('boarding'), true);
  assert.deepEqual((await backend.processor.getApprovedAmounts(stay.id)).refund, [26103]);
});

test('a refund that has shrunk since the dialog opened is asked about again', async () => {
  const [owner, sitter] = await pair();
  const stay = await createAcceptedStay(owner, sitter);
  backend.clock.set(stay.fullRefundEnds);
  const { status, body } = await owner.post(`/bookings/${stay.id}/cancel`, {
    expectedRefundCents: stay.cancellation.refundCents,
  });
  assert.deepEqual([status, body.cancellation.refundCents], [409, 13052]);
  assert.equal(await getStatus(owner, stay), 'accepted');
});

test('mail waits out a dead mail server, and holds up no deadline', async (t) => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  backend.mail.setDown(true);
  t.after(() => backend.mail.setDown(false));
  await backend.sweepAt(stay.expires);
  assert.equal(await getStatus(owner, stay), 'expired');
  backend.mail.setDown(false);
  backend.clock.advance(MINUTE);
  await backend.sweep();
  assert.deepEqual(subjectsFor(owner).sort(), ['Your request expired', 'Your request is in']);
});
