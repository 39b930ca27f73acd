import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@maplehound/rules/time';
import { acceptedStay, requestStay, statusOf } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/people.js';
import { sharedWorld } from '../helpers/sharedWorld.js';
import { connectSocket } from '../helpers/sockets.js';

const world = await sharedWorld();
const pair = async () => [
  await addOwner(world, { dogs: [{ name: 'Biscuit' }, { name: 'Juno' }] }),
  await addSitter(world),
];
const accept = (sitter, stay) => sitter.post(`/bookings/${stay.id}/accept`);
const subjectsFor = (person) => world.mail.to(person.email).map((mail) => mail.subject);

for (const [manner, acceptBoth] of Object.entries({
  'in turn': async (sitter, [first, second]) => [await accept(sitter, first), await accept(sitter, second)],
  'at once': (sitter, stays) => Promise.all(stays.map((stay) => accept(sitter, stay))),
})) {
  test(`M1: overlapping requests accepted ${manner} leave one captured and one released`, async () => {
    const sitter = await addSitter(world);
    const stays = [
      await requestStay(await addOwner(world), sitter, { startDate: '2027-06-01', endDate: '2027-06-03' }),
      await requestStay(await addOwner(world), sitter, { startDate: '2027-06-02', endDate: '2027-06-04' }),
    ];
    assert.deepEqual((await acceptBoth(sitter, stays)).map(({ status }) => status).sort(), [200, 409]);
    const outcomes = {};
    for (const stay of stays)
      outcomes[await statusOf(sitter, stay)] = await world.processor.approvedFor(stay.id);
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
  assert.deepEqual(await world.processor.approvedFor(stay.id), { hold: [26103], capture: [26103] });
});

test('a decline reaches the owner live and by e-mail, and no stranger', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  const [live, stranger] = [
    await connectSocket(world, owner),
    await connectSocket(world, await addOwner(world)),
  ];
  const heard = live.next('booking.status', ({ status }) => status === 'declined');
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  assert.deepEqual(await heard, {
    bookingId: stay.id,
    serviceType: 'boarding',
    status: 'declined',
    newsFor: [owner.id],
  });
  await world.sweep();
  assert.ok(subjectsFor(owner).includes('Your request was declined'));
  assert.deepEqual(stranger.heard, []);
});

test('only the two sides see a booking, and only its sitter answers it', async () => {
  const [owner, sitter] = await pair();
  const [stay, stranger] = [await requestStay(owner, sitter), await addSitter(world)];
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
  world.clock.advance(24 * HOUR);
  assert.match((await accept(sitter, stay)).body.message, /expired/);
  await world.sweep();
  assert.equal(await statusOf(owner, stay), 'expired');
  assert.deepEqual(await world.processor.approvedFor(stay.id), { hold: [26103], release: [26103] });
});

test('a request for later today expires at its start', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter, { startDate: '2027-01-07', endDate: '2027-01-08' });
  await world.sweepAt(stay.start);
  assert.equal(await statusOf(owner, stay), 'expired');
});

test('the clock starts and completes a stay, and the address shows only in between', async () => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  const address = async () => (await owner.ok.get(`/bookings/${stay.id}/access`)).address;
  assert.equal(await address(), undefined);
  await accept(sitter, stay);
  assert.equal(await address(), '18 Maple Grove Avenue');
  await world.sweepAt(stay.start);
  assert.equal(await statusOf(owner, stay), 'in_progress');
  assert.equal((await owner.post(`/bookings/${stay.id}/cancel`)).status, 409);
  await world.sweepAt(stay.end);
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
  const stay = await acceptedStay(owner, sitter);
  assert.deepEqual([await isOpen('boarding'), await isOpen('daycare')], [false, true]);
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  assert.equal(await isOpen('boarding'), true);
  assert.deepEqual((await world.processor.approvedFor(stay.id)).refund, [26103]);
});

test('a refund that has shrunk since the dialog opened is asked about again', async () => {
  const [owner, sitter] = await pair();
  const stay = await acceptedStay(owner, sitter);
  world.clock.set(stay.fullRefundEnds);
  const { status, body } = await owner.post(`/bookings/${stay.id}/cancel`, {
    expectedRefundCents: stay.cancellation.refundCents,
  });
  assert.deepEqual([status, body.cancellation.refundCents], [409, 13052]);
  assert.equal(await statusOf(owner, stay), 'accepted');
});

test('mail waits out a dead mail server, and holds up no deadline', async (t) => {
  const [owner, sitter] = await pair();
  const stay = await requestStay(owner, sitter);
  world.mail.setDown(true);
  t.after(() => world.mail.setDown(false));
  await world.sweepAt(stay.expires);
  assert.equal(await statusOf(owner, stay), 'expired');
  world.mail.setDown(false);
  world.clock.advance(MINUTE);
  await world.sweep();
  assert.deepEqual(subjectsFor(owner).sort(), ['Your request expired', 'Your request is in']);
});
