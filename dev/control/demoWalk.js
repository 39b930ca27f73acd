import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE } from '@maplehound/rules/time';
import { DEMO_EMAILS } from '../seed/demoAccounts.js';
import { loadOwner, matchWalker, requestDemoWalk, startScriptedWalk } from '../seed/scriptedWalk.js';
import { createUserClient } from '../userClient.js';

const QUARTER_HOUR_MS = 15 * MINUTE;
const POINT_INTERVAL_MS = 1200;

/** Stopping the server during a demo walk leaves it in progress, and the dog cannot be booked twice. */
async function endInterruptedWalks(backend, ownerId) {
  const walks = await backend.db('bookings').where({ ownerId, serviceType: 'walk', status: 'in_progress' });
  for (const { id: bookingId, providerId } of walks) {
    const endEvent = { id: randomUUID(), bookingId, kind: 'end', at: +backend.clock.now() };
    await createUserClient(backend, providerId).ok.post('/events/walk.event', endEvent);
  }
}

/** Returns `playDemoWalk()`, which starts a scripted walk unless one is playing, and resolves to its id. */
export function createDemoWalkPlayer(backend) {
  let bookingIdPromise = null;

  function resetPlayer() {
    bookingIdPromise = null;
  }

  async function startDemoWalk() {
    const owner = await loadOwner(backend, DEMO_EMAILS.owner);
    await endInterruptedWalks(backend, owner.id);
    const nextQuarterHour = (Math.floor(backend.clock.now() / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;
    const walk = await requestDemoWalk(backend, owner, nextQuarterHour);
    const walkerId = await matchWalker(backend, walk.id);
    const finishWalk = await startScriptedWalk(backend, walk.id, walkerId);
    finishWalk(() => delay(POINT_INTERVAL_MS, undefined, { ref: false }))
      .catch((err) => backend.log.warn({ err, bookingId: walk.id }, 'The demo walk failed'))
      .finally(resetPlayer);
    return walk.id;
  }

  return function playDemoWalk() {
    bookingIdPromise ??= startDemoWalk();
    bookingIdPromise.catch(resetPlayer);
    return bookingIdPromise;
  };
}
