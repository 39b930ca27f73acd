import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@maplehound/rules/time';
import {
  WALK_WINDOW_START,
  createMatchedWalk,
  requestWalk,
  createStartedWalk,
  getStatus,
  buildWalkInput,
} from '../helpers/bookings.js';
import { addCareAgent, addOwner, addWalker } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();
const agent = await addCareAgent(backend);
const TOTAL = 3108;
const assign = (walk, walker, form) =>
  agent.post(`/walks/${walk.id}/assign`, { walkerId: walker.id, ...form });
const offeredFor = async (walk) =>
  [...(await agent.get(`/walks/${walk.id}`)).text.matchAll(/name="walkerId" value="(.+?)"/g)].map(
    (match) => match[1],
  );
const refundOf = async (owner, walk) =>
  (await owner.ok.post(`/bookings/${walk.id}/cancel`)).money.refundedCents;

test('walks are refused where the city has none, until an agent switches them on', async () => {
  const owner = await addOwner(backend, { city: 'Halifax' });
  assert.match(
    (await owner.post('/walks/quote', buildWalkInput(owner))).body.message,
    /aren’t offered in Halifax/,
  );
  const terms = {
    walksEnabled: 'true',
    shortWalkCents: '$30',
    longWalkCents: '45,50',
    taxName: 'HST',
    taxPercent: '14 %',
  };
  assert.equal((await agent.post('/cities/Halifax', terms)).status, 303);
  assert.equal((await requestWalk(owner, { durationMinutes: 60 })).price.subtotalCents, 4550);
  assert.match(
    (await agent.post('/cities/Halifax', terms)).text,
    /Robin Lee changed Halifax while you had it open/,
  );
});

test('an agent adds a city once, and a refused form keeps what was typed', async () => {
  const city = {
    city: 'Kingston',
    province: 'ON',
    timeZone: 'America/Toronto',
    lat: '44,23',
    lng: '−76.49',
    shortWalkCents: '25',
    longWalkCents: '40',
    taxName: 'HST',
    taxPercent: '13',
  };
  const refused = await agent.post('/cities', { ...city, taxPercent: '0.13' });
  assert.equal(refused.status, 422);
  assert.match(refused.text, /value="Kingston"/);
  assert.equal((await agent.post('/cities', city)).status, 303);
  assert.equal((await backend.db('cities').where({ city: 'Kingston' }).first()).taxRate, '0.13');
  assert.match(
    (await agent.post('/cities', { ...city, city: 'MONTREAL' })).text,
    /Montréal is already on the list/,
  );
});

test('T5: noon is noon on both sides of the spring change', async () => {
  const owner = await addOwner(backend);
  const starts = [
    (await requestWalk(owner, { startDate: '2027-03-12' })).start,
    (await requestWalk(owner, { startDate: '2027-03-15' })).start,
  ];
  assert.deepEqual(starts, ['2027-03-12T12:00:00-05:00', '2027-03-15T12:00:00-04:00']);
  assert.deepEqual(
    starts.map((start) => new Date(start).getUTCHours()),
    [17, 16],
  );
});

test('only walkers who fit are offered, and those who know the dog come first', async () => {
  const city = 'Ottawa';
  const owner = await addOwner(backend, { city });
  const [stranger, friend, busy, away, earlyBird] = await Promise.all(
    [5, 3, 5, 5, 5].map((rating) => addWalker(backend, { city, profile: { rating } })),
  );
  await addWalker(backend, { city, profile: { maxDogWeightKg: 10 } });
  await addWalker(backend, { city, profile: { approvalStatus: 'pending' } });
  await away.ok.put('/availability/walk', {
    ...(await away.ok.get('/availability/walk')),
    datesOff: ['2027-01-11'],
  });
  await earlyBird.ok.put('/availability/walk', {
    slots: [{ weekday: 1, startTime: '08:00', endTime: '12:15' }],
    datesOff: [],
  });
  await createMatchedWalk(backend, {
    owner: await addOwner(backend, { city }),
    walker: busy,
    startDate: '2027-01-11',
    startTime: '13:00',
  });
  await (await createStartedWalk(backend, { owner, walker: friend })).sendWalkEvent('end');

  const walk = await requestWalk(owner, { startDate: '2027-01-11' });
  assert.deepEqual(await offeredFor(walk), [friend.id, stranger.id]);
  assert.equal((await assign(walk, busy)).status, 409);
});

test('of two agents assigning at once, the first wins and the second is told', async () => {
  const walk = await requestWalk(await addOwner(backend));
  const walkers = [await addWalker(backend), await addWalker(backend)];
  const answers = await Promise.all(walkers.map((walker) => assign(walk, walker)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [303, 409]);
  assert.deepEqual(await backend.processor.getApprovedAmounts(walk.id), { hold: [TOTAL], capture: [TOTAL] });
});

test('M8: a match after the hold has lapsed places one new hold and captures it', async () => {
  const owner = await addOwner(backend);
  const walk = await requestWalk(owner, { startDate: '2027-01-20' });
  await backend.sweepAt(+backend.clock.now() + 10 * DAY);
  await assign(walk, await addWalker(backend));
  assert.equal(await getStatus(owner, walk), 'matched');
  assert.deepEqual(await backend.processor.getApprovedAmounts(walk.id), {
    hold: [TOTAL, TOTAL],
    capture: [TOTAL],
  });
});

test('a walker learns nothing until the money is captured', async () => {
  const [walk, walker] = [await requestWalk(await addOwner(backend)), await addWalker(backend)];
  backend.processor.failNext('capture', 'unreachable');
  await assign(walk, walker);
  assert.equal((await walker.get(`/bookings/${walk.id}/access`)).status, 404);
  assert.deepEqual((await walker.ok.get('/bookings?role=provider')).items, []);
});

test('a swap charges nothing more, and takes the door code from the first walker', async () => {
  const [{ walk, walker }, second] = [await createMatchedWalk(backend), await addWalker(backend)];
  await assign(walk, second, { replacesId: walker.id });
  assert.equal((await walker.get(`/bookings/${walk.id}/access`)).status, 404);
  assert.match((await second.ok.get(`/bookings/${walk.id}/access`)).accessInstructions, /4821/);
  assert.deepEqual((await backend.processor.getApprovedAmounts(walk.id)).capture, [TOTAL]);
});

test('the 2 hour notice goes once, and makes cancelling free even after a match', async () => {
  const owner = await addOwner(backend);
  const walk = await requestWalk(owner);
  await backend.sweepAt(WALK_WINDOW_START - 2 * HOUR);
  await backend.sweepAt(WALK_WINDOW_START - HOUR);
  assert.equal(
    backend.mail.getMessages(owner.email).filter((mail) => /No walker yet/.test(mail.subject)).length,
    1,
  );
  await assign(walk, await addWalker(backend));
  assert.equal(await refundOf(owner, walk), TOTAL);
});

test('a walk matched in good time cancels on a stay’s terms', async () => {
  const { owner, walk } = await createMatchedWalk(backend);
  assert.equal(await refundOf(owner, walk), TOTAL / 2);
  assert.equal((await backend.db('payouts').where({ bookingId: walk.id }).first()).amountCents, 1250);
});

test('an unmatched walk outlives 24 hours, and expires at its window’s end', async () => {
  const owner = await addOwner(backend);
  const walk = await requestWalk(owner);
  await backend.sweepAt(Date.parse(walk.end) - 1);
  assert.equal(await getStatus(owner, walk), 'requested');
  await backend.sweepAt(walk.end);
  assert.equal(await getStatus(owner, walk), 'expired');
  assert.deepEqual((await backend.processor.getApprovedAmounts(walk.id)).release, [TOTAL]);
});

test('a walk that never starts raises a ticket, refunds in full and earns nothing', async () => {
  const { owner, walk } = await createMatchedWalk(backend);
  await backend.sweepAt(walk.end);
  assert.deepEqual(await backend.db('tickets').where({ bookingId: walk.id }).pluck('cause'), [
    'walkNotStarted',
  ]);
  assert.equal(await refundOf(owner, walk), TOTAL);
  assert.deepEqual(await backend.db('payouts').where({ bookingId: walk.id }), []);
});

test('an overdue walk raises a ticket, and the clock never completes it', async () => {
  const { owner, walk } = await createStartedWalk(backend);
  await backend.sweepAt(WALK_WINDOW_START + 60 * MINUTE);
  await backend.sweepAt(WALK_WINDOW_START + DAY);
  assert.deepEqual(await backend.db('tickets').where({ bookingId: walk.id }).pluck('cause'), ['walkOverdue']);
  assert.equal(await getStatus(owner, walk), 'in_progress');
});
