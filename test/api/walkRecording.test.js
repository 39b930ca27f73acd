import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { moveBy } from '@maplehound/rules/geo';
import { HOUR, MINUTE, SECOND } from '@maplehound/rules/time';
import { WALK_WINDOW_START, createMatchedWalk, createStartedWalk, getStatus } from '../helpers/bookings.js';
import { addOwner, addPhoto, addWalker } from '../helpers/users.js';
import { startServerProcess } from '../helpers/serverProcess.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';

const backend = await startSharedBackend();
const DOOR = { lat: 43.66, lng: -79.41 };
const minute = (count) => WALK_WINDOW_START + count * MINUTE;
const pointAt = (seconds) => ({
  at: WALK_WINDOW_START + seconds * SECOND,
  ...moveBy(DOOR, (seconds / 15) * 20, 0),
});
const sendPoints = (walker, walk, points) =>
  walker.post('/events/walk.point', { bookingId: walk.id, points });
const kindsIn = (record) => record.events.map(({ kind }) => kind);

test('W6: late and repeated points make one route, in order', async () => {
  const { owner, walker, walk } = await createStartedWalk(backend);
  backend.clock.set(minute(1));
  for (const seconds of [0, 45, 15, 30, 0, 45, 15, 30]) await sendPoints(walker, walk, [pointAt(seconds)]);
  const { points, distanceM } = await owner.ok.get(`/walks/${walk.id}`);
  assert.deepEqual(points, [0, 15, 30, 45].map(pointAt));
  assert.equal(distanceM, 60);
});

test('W5: a pee with no fix has no coordinates and no distance', async () => {
  const { owner, walk, sendWalkEvent } = await createStartedWalk(backend);
  await sendWalkEvent('pee');
  const { lat, lng, distanceM } = (await owner.ok.get(`/walks/${walk.id}`)).events.at(-1);
  assert.deepEqual([lat, lng, distanceM], [null, null, null]);
});

test('an undone entry stays gone when it is sent again', async () => {
  const { owner, walk, sendWalkEvent } = await createStartedWalk(backend);
  const id = randomUUID();
  await sendWalkEvent('poo', WALK_WINDOW_START, { id });
  await sendWalkEvent('undo', WALK_WINDOW_START, { targetId: id });
  await sendWalkEvent('poo', WALK_WINDOW_START, { id });
  assert.deepEqual(kindsIn(await owner.ok.get(`/walks/${walk.id}`)), ['start']);
});

test('a walk ends at the tap, and late items are kept only if timed inside it', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.set(minute(50));
  await sendWalkEvent('end', minute(30));
  assert.equal(
    (await sendWalkEvent('photo', minute(10), { photoId: await addPhoto(backend, walker.id) })).status,
    200,
  );
  assert.equal((await sendWalkEvent('pee', minute(31))).status, 409);
  assert.deepEqual((await sendPoints(walker, walk, [-15, 15, 31 * 60].map(pointAt))).body, { kept: 1 });
  const record = await owner.ok.get(`/walks/${walk.id}`);
  assert.deepEqual([record.endedAt, kindsIn(record)], [minute(30), ['start', 'photo', 'end']]);
});

test('an End from a phone that runs fast is no later than the server’s time', async () => {
  const { owner, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.set(minute(20));
  await sendWalkEvent('end', minute(90));
  assert.equal((await owner.ok.get(`/walks/${walk.id}`)).endedAt, minute(20));
});

test('a walker starts from 15 minutes before the window, one walk at a time', async () => {
  const first = await createMatchedWalk(backend);
  const second = await createMatchedWalk(backend, { walker: first.walker, startTime: '14:00' });
  backend.clock.set(minute(-16));
  assert.equal((await first.sendWalkEvent('start')).body.code, 'too_early');
  backend.clock.set(minute(-15));
  assert.equal((await first.sendWalkEvent('start')).status, 200);
  backend.clock.set(minute(120));
  assert.equal((await second.sendWalkEvent('start')).body.code, 'already_walking');
});

test('W11: a walk started offline before a cancellation is kept, and raises a ticket', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createMatchedWalk(backend);
  backend.clock.set(minute(10));
  await owner.ok.post(`/bookings/${walk.id}/cancel`);
  backend.clock.set(minute(30));
  for (const [kind, at] of [
    ['start', 0],
    ['pee', 15],
    ['end', 29],
  ])
    assert.equal((await sendWalkEvent(kind, minute(at))).status, 200);
  assert.deepEqual(kindsIn(await owner.ok.get(`/walks/${walk.id}`)), ['start', 'pee', 'end']);
  assert.equal(await getStatus(owner, walk), 'cancelled');
  assert.deepEqual(await backend.db('tickets').where({ bookingId: walk.id }).pluck('cause'), [
    'walkDisputed',
  ]);
  await backend.sweep();
  assert.ok(
    backend.mail.getMessages(walker.email).some((mail) => /while you were offline/.test(mail.subject)),
  );
});

test('a Start tapped after the cancellation is refused', async () => {
  const { owner, walk, sendWalkEvent } = await createMatchedWalk(backend);
  await owner.ok.post(`/bookings/${walk.id}/cancel`);
  backend.clock.set(WALK_WINDOW_START);
  assert.equal((await sendWalkEvent('start')).body.code, 'released');
});

test('a walk is read by its two sides, and added to by its walker alone', async () => {
  const { owner, walk, sendWalkEvent } = await createStartedWalk(backend);
  await owner.ok.patch('/me', { roles: ['provider'] });
  const strangers = [await addOwner(backend), await addWalker(backend)];
  for (const stranger of strangers) assert.equal((await stranger.get(`/walks/${walk.id}`)).status, 404);
  for (const person of [owner, ...strangers]) {
    const live = await connectSocket(backend, person);
    const answers = [await live.send('walk.point', { bookingId: walk.id, points: [pointAt(0)] })];
    for (const kind of ['start', 'pee', 'undo', 'end']) {
      answers.push(
        await live.send('walk.event', {
          id: randomUUID(),
          targetId: randomUUID(),
          bookingId: walk.id,
          kind,
          at: WALK_WINDOW_START,
        }),
      );
    }
    for (const { error } of answers) assert.ok([403, 404].includes(error.status));
  }
  assert.equal(
    (await sendWalkEvent('photo', WALK_WINDOW_START, { photoId: await addPhoto(backend, owner.id) })).status,
    422,
  );
  assert.deepEqual(kindsIn(await owner.ok.get(`/walks/${walk.id}`)), ['start']);
});

test('a batch past 200 points is refused by name', async () => {
  const { walker, walk } = await createStartedWalk(backend);
  const { status, body } = await sendPoints(
    walker,
    walk,
    Array.from({ length: 201 }, (_, index) => pointAt(index)),
  );
  assert.deepEqual([status, body.message], [422, 'A batch can hold up to 200 points.']);
});

test('events cross to another server process, once and in order', async () => {
  const { owner, walker, walk } = await createStartedWalk(backend);
  const other = await startServerProcess(backend);
  const [watching, walking] = [
    await connectSocket(backend, owner, other.url),
    await connectSocket(backend, walker),
  ];
  const ids = Array.from({ length: 20 }, () => randomUUID());
  const last = watching.waitForEvent('walk.point');
  for (const id of [...ids, ids[0]])
    walking.send('walk.event', { id, bookingId: walk.id, kind: 'pee', at: WALK_WINDOW_START });
  await walking.send('walk.point', { bookingId: walk.id, points: [pointAt(0)] });
  assert.deepEqual((await last).points, [pointAt(0)]);
  assert.deepEqual(
    watching.receivedEvents.filter(({ event }) => event === 'walk.event').map(({ payload }) => payload.id),
    ids,
  );
});

test('when the listener loses the database, sockets are dropped so that they refetch', async () => {
  const { owner, sendWalkEvent } = await createStartedWalk(backend);
  const dropped = (await connectSocket(backend, owner)).waitForEvent('disconnect');
  await backend.db.raw(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'",
  );
  await dropped;
  const receivedEvents = (await connectSocket(backend, owner)).waitForEvent('walk.event');
  await sendWalkEvent('poo');
  assert.equal((await receivedEvents).kind, 'poo');
});

test('access instructions are sealed at rest, and reach no list, event, e-mail or log', async () => {
  const [owner, walker] = [await addOwner(backend), await addWalker(backend)];
  const live = await connectSocket(backend, walker);
  const { walk, agent } = await createStartedWalk(backend, { owner, walker });
  await backend.sweep();
  const everywhere = JSON.stringify([
    await backend.db('bookings').where({ id: walk.id }),
    await walker.ok.get('/bookings?role=provider'),
    await walker.ok.get(`/bookings/${walk.id}`),
    await agent.get(`/walks/${walk.id}`),
    [owner, walker].map(({ email }) => backend.mail.getMessages(email).map((mail) => mail.text)),
    live.receivedEvents,
    backend.logLines,
  ]);
  assert.doesNotMatch(everywhere, /Lockbox|Palmerston/);
});

test('the walker has the door code and the route until 2 hours after the end', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  const newCode = { address: '52 Palmerston Avenue', accessInstructions: 'New code 7733' };
  await owner.ok.put(`/bookings/${walk.id}/access`, newCode);
  backend.clock.set(minute(30));
  await sendPoints(walker, walk, [0, 15].map(pointAt));
  await sendWalkEvent('end', minute(30), DOOR);
  assert.equal((await owner.put(`/bookings/${walk.id}/access`, newCode)).status, 409);

  backend.clock.advance(2 * HOUR);
  assert.equal((await walker.ok.get(`/bookings/${walk.id}/access`)).accessInstructions, 'New code 7733');
  backend.clock.advance(1);
  assert.deepEqual(await walker.ok.get(`/bookings/${walk.id}/access`), { visible: false });
  const record = await walker.ok.get(`/walks/${walk.id}`);
  assert.doesNotMatch(JSON.stringify(record), /43\.66|79\.41/);
  assert.equal(record.distanceM, 20);
  assert.equal((await owner.ok.get(`/walks/${walk.id}`)).points.length, 2);
});

test('an emergency is raised once, mails the on-call address, and closes 24 hours after the booking', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  const emergency = { priority: 'emergency', bookingId: walk.id };
  const [first, second] = await Promise.all([
    owner.ok.post('/tickets', emergency),
    owner.ok.post('/tickets', emergency),
  ]);
  assert.equal(first.id, second.id);
  assert.equal((await (await addOwner(backend)).post('/tickets', emergency)).status, 404);
  await backend.sweep();
  assert.equal(
    backend.mail.getMessages(backend.settings.onCallEmail).filter((mail) => mail.text.includes(first.id))
      .length,
    1,
  );
  await sendWalkEvent('end');
  backend.clock.advance(24 * HOUR + 1);
  assert.equal((await walker.post('/tickets', emergency)).body.code, 'too_late');
});
