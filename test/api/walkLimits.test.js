// What a run stops accepting: coordinates after an account deletion, and items past its limits.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BATCH_ITEMS, MAX_WALK_EVENTS, MAX_WALK_POINTS } from '@maplehound/rules/limits';
import { MINUTE } from '@maplehound/rules/time';
import { eraseUserRoutes } from '@maplehound/server/walks/erasure';
import { WALK_WINDOW_START, createMatchedWalk, createStartedWalk, getStatus } from '../helpers/bookings.js';
import { findTablesContaining } from '../helpers/databaseScan.js';
import { overlapWithTransaction } from '../helpers/locks.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();

const getTimeAtMinute = (minute) => WALK_WINDOW_START + minute * MINUTE;
const sendPoints = ({ walker, walk }, points) =>
  walker.post('/events/walk.point', { bookingId: walk.id, points });

/** The owner cancels and deletes their account at minute 10. The clock is left at minute 30. */
async function createWalkOfDeletedOwner() {
  const fixture = await createMatchedWalk(backend);
  backend.clock.set(getTimeAtMinute(10));
  await fixture.owner.ok.post(`/bookings/${fixture.walk.id}/cancel`);
  await fixture.owner.ok.delete('/me');
  backend.clock.set(getTimeAtMinute(30));
  return fixture;
}

test('an offline record stores no coordinates after its owner has deleted their account', async () => {
  const fixture = await createWalkOfDeletedOwner();
  const position = { lat: 43.651111, lng: -79.4 };
  await fixture.sendWalkEvent('start', getTimeAtMinute(0), position);
  await sendPoints(fixture, [{ at: getTimeAtMinute(1), ...position }]);
  await fixture.sendWalkEvent('pee', getTimeAtMinute(2), position);
  await fixture.sendWalkEvent('end', getTimeAtMinute(29), position);
  assert.deepEqual(await findTablesContaining(backend.db, String(position.lat)), []);
});

test('an offline record keeps its times and kinds after its owner has deleted their account', async () => {
  const { walker, walk, sendWalkEvent } = await createWalkOfDeletedOwner();
  const kinds = ['start', 'pee', 'end'];
  for (const [minute, kind] of kinds.entries()) await sendWalkEvent(kind, getTimeAtMinute(minute));
  const { events } = await walker.ok.get(`/walks/${walk.id}`);
  assert.deepEqual(
    events.map(({ kind, at }) => [kind, at]),
    kinds.map((kind, minute) => [kind, getTimeAtMinute(minute)]),
  );
});

test('points that arrive during an erasure are not stored', async () => {
  const fixture = await createStartedWalk(backend);
  const point = { at: getTimeAtMinute(0), lat: 43.652222, lng: -79.4 };
  await overlapWithTransaction(
    backend,
    (tx) => eraseUserRoutes(tx, fixture.owner.id),
    () => sendPoints(fixture, [point]),
  );
  assert.deepEqual(await findTablesContaining(backend.db, String(point.lat)), []);
});

test('a walk refuses points past its limit, and can still be ended', async () => {
  const fixture = await createStartedWalk(backend);
  const buildBatch = (offset) =>
    Array.from({ length: MAX_BATCH_ITEMS }, (_, index) => ({
      at: getTimeAtMinute(0) + offset + index,
      lat: 43,
      lng: -79,
    }));
  await sendPoints(fixture, buildBatch(0));
  // The first batch here is a repeat, which must not count.
  for (let offset = 0; offset < MAX_WALK_POINTS; offset += MAX_BATCH_ITEMS)
    assert.equal((await sendPoints(fixture, buildBatch(offset))).status, 200);

  const { body } = await sendPoints(fixture, buildBatch(MAX_WALK_POINTS));
  assert.equal(body.message, 'A walk can have up to 5000 route points.');
  await fixture.sendWalkEvent('end');
  assert.equal(await getStatus(fixture.owner, fixture.walk), 'completed');
});

test('a walk refuses events past its limit', async () => {
  const { sendWalkEvent } = await createStartedWalk(backend);
  for (let count = 0; count < MAX_WALK_EVENTS; count += 1)
    assert.equal((await sendWalkEvent('pee')).status, 200);
  assert.equal((await sendWalkEvent('pee')).body.message, 'A walk can have up to 300 pees, poos and photos.');
});
