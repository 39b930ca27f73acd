// Queries that read only part of a list must give the same rows as if they read all of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { datesInRange } from '@maplehound/rules/time';
import { findBooking } from '@maplehound/server/bookings/records';
import { rankWalkers } from '@maplehound/server/walks/matching';
import { createMatchedWalk, requestWalk } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent, addOwner, addWalker } from '../helpers/users.js';

const backend = await startSharedBackend();
const busyOwner = await addOwner(backend);
const walkIds = [];
for (const startDate of datesInRange('2027-02-01', '2027-02-25'))
  walkIds.push((await requestWalk(busyOwner, { startDate })).id);

const getIds = (rows) => rows.map(({ id }) => id);

test('a ticket’s booking choices are the nearest page', async () => {
  assert.deepEqual(getIds(await busyOwner.ok.get('/tickets/bookings')), walkIds.slice(0, PAGE_SIZE));
});

test('a ticket’s named booking is the first choice, even beyond the nearest page', async () => {
  const [firstChoice] = await busyOwner.ok.get(`/tickets/bookings?bookingId=${walkIds.at(-1)}`);
  assert.equal(firstChoice.id, walkIds.at(-1));
});

test('the second page of a person’s bookings in the care tool has the remaining ones', async () => {
  const { text } = await (await addCareAgent(backend)).get(`/people/${busyOwner.id}?page=2`);
  assert.deepEqual(
    walkIds.filter((id) => text.includes(id)),
    walkIds.slice(0, -PAGE_SIZE),
  );
});

test('a walker who knows the dog precedes a full page of better-rated walkers', async () => {
  const { owner, walker, sendWalkEvent } = await createMatchedWalk(backend, {
    startDate: '2027-01-07',
    startTime: '10:15',
  });
  for (const kind of ['start', 'end']) await sendWalkEvent(kind);
  const ratedWalkers = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
      addWalker(backend, { profile: { rating: 5 - index / 10, reviewCount: 1 } }),
    ),
  );
  const walk = await findBooking(backend.ctx, (await requestWalk(owner)).id);

  assert.deepEqual(
    getIds(await rankWalkers(backend.ctx, walk)),
    getIds([walker, ...ratedWalkers].slice(0, PAGE_SIZE)),
  );
});
