// Drives a walk through the real API. The seed and "Play a demo walk" share it.
import { randomUUID } from 'node:crypto';
import { datePart, timePart } from '@maplehound/rules/time';
import { findBooking } from '@maplehound/server/bookings/records';
import { findAgent } from '@maplehound/server/care/agents';
import { findCity } from '@maplehound/server/cities/cities';
import { inTransaction } from '@maplehound/server/core/database';
import { localStamp } from '@maplehound/server/core/zones';
import { readPhoto } from '@maplehound/server/photos/photos';
import { findProvider } from '@maplehound/server/providers/profiles';
import { assignWalker, rankWalkers } from '@maplehound/server/walks/matching';
import { positionOnLoop } from '../standIns/streetGrid.js';
import { createBooking, createUserClient } from '../userClient.js';
import { DEMO_EMAILS, DEMO_HOME } from './demoAccounts.js';

const PARK_PHOTO_INDEX = 2;
const POINT_COUNT = 128;
const POINT_SPACING_M = 15;
const EVENT_KINDS_BY_POINT_INDEX = { 9: 'pee', 24: 'pee', 36: 'poo', 48: 'photo', 92: 'pee' };

/** Resolves to an existing owner's row, API client, `dogs` and `cardId`. */
export async function loadOwner(backend, email) {
  const user = await backend.db('users').where({ email }).first();
  const client = createUserClient(backend, user.id);
  const [dogs, cards] = await Promise.all([client.ok.get('/dogs'), client.ok.get('/cards')]);
  return { ...user, ...client, dogs, cardId: cards.at(-1)?.id };
}

export async function requestDemoWalk(backend, owner, windowStart, windowHours = 1) {
  const start = localStamp(windowStart, (await findCity(backend.ctx, owner.city)).timeZone);
  return createBooking(owner, '/walks', {
    dogIds: [owner.dogs[0].id],
    startDate: datePart(start),
    startTime: timePart(start),
    windowHours,
    durationMinutes: 30,
    address: '52 Palmerston Avenue',
    accessInstructions: 'Lockbox by the side door, code 4821. The leash is on the hook.',
  });
}

// A walker with an unfinished walk from an earlier window is still ranked, but cannot start another.
async function findIdleWalkerId(ctx, bookingId) {
  const busyIds = await ctx
    .db('bookings')
    .where({ serviceType: 'walk', status: 'in_progress' })
    .pluck('provider_id');
  const walkers = await rankWalkers(ctx, await findBooking(ctx, bookingId));
  const walker = walkers.find(({ id }) => !busyIds.includes(id));
  if (!walker) throw new Error('No walker is free. Complete the unfinished walks in the care tool.');
  return walker.id;
}

/** Assigns `walkerId`, by default the top-ranked idle walker, as the demo agent. Resolves to that id. */
export async function matchWalker({ ctx }, bookingId, walkerId) {
  const agent = await findAgent(ctx, DEMO_EMAILS.agent);
  walkerId ??= await findIdleWalkerId(ctx, bookingId);
  await inTransaction(ctx, (tx) => assignWalker(tx, agent.id, bookingId, { walkerId }));
  return walkerId;
}

/** Sends the 'start' event. Resolves to `finishWalk(waitForNextPoint)`, which sends the route and 'end'. */
export async function startScriptedWalk(backend, bookingId, walkerId) {
  const walker = createUserClient(backend, walkerId);
  const createPoint = (index) => ({
    ...positionOnLoop(DEMO_HOME, index * POINT_SPACING_M),
    at: +backend.clock.now(),
  });

  async function uploadParkPhoto() {
    const { photoIds } = await findProvider(backend.ctx, walkerId);
    const form = new FormData();
    form.append('photo', new Blob([await readPhoto(backend.ctx, photoIds[PARK_PHOTO_INDEX], 'display')]));
    return (await walker.ok.post('/photos', form)).id;
  }

  async function sendEvent(kind, point) {
    const photoId = kind === 'photo' ? await uploadParkPhoto() : undefined;
    await walker.ok.post('/events/walk.event', { id: randomUUID(), bookingId, kind, photoId, ...point });
  }

  await sendEvent('start', createPoint(0));

  return async function finishWalk(waitForNextPoint) {
    for (let index = 0; index <= POINT_COUNT; index += 1) {
      const point = createPoint(index);
      await walker.ok.post('/events/walk.point', { bookingId, points: [point] });
      if (EVENT_KINDS_BY_POINT_INDEX[index]) await sendEvent(EVENT_KINDS_BY_POINT_INDEX[index], point);
      await waitForNextPoint();
    }
    await sendEvent('end', createPoint(POINT_COUNT));
  };
}
