// Creates past bookings through the real API, with the clock set back.
import { DAY, HOUR, MINUTE, SECOND } from '@maplehound/rules/time';
import { sweepDeadlines } from '@maplehound/server/bookings/moves';
import { sweepOperations } from '@maplehound/server/payments/operations';
import { sweepPayouts } from '@maplehound/server/payments/payouts';
import { pickCyclic } from './pictures.js';
import { HISTORY_DAYS } from './providers.js';
import { seedReview } from './reviews.js';
import { matchWalker, requestDemoWalk, startScriptedWalk } from './scriptedWalk.js';
import { createAcceptedSeedStay } from './stays.js';

const PERIOD_DAYS = 18;
const PERIOD_COUNT = Math.floor(HISTORY_DAYS / PERIOD_DAYS);

/** Runs the deadline and payment sweeps at `instant`. The e-mail sweep is skipped, because it is slow. */
async function sweepAt({ ctx, clock }, instant) {
  clock.set(instant);
  const sweepContext = { ...ctx, inBackground: true, stopping: new AbortController().signal };
  await sweepDeadlines(sweepContext);
  await sweepPayouts(sweepContext);
  await sweepOperations(sweepContext);
}

/** Books, completes and reviews one stay for each sitter with more than `periodIndex` reviews. */
async function seedPeriod(backend, { owners, providers }, periodIndex, periodStart) {
  backend.clock.set(periodStart);
  const reviewers = owners.slice(1);
  const sitters = providers.filter(({ reviewCount }) => reviewCount > periodIndex);
  const stays = await Promise.all(
    sitters.map(async (sitter, index) => {
      const owner = pickCyclic(reviewers, index + periodIndex);
      // One dog's stays must not overlap, so each pass through `reviewers` starts 3 days later.
      const daysAhead = 4 + 3 * Math.floor(index / reviewers.length);
      const stay = await createAcceptedSeedStay(backend, owner, sitter, {
        daysAhead,
        nights: 1 + ((index + periodIndex) % 3),
      });
      return { owner, sitter, stay, variant: index * 5 + periodIndex };
    }),
  );
  // Swept daily, so that each payout's date is close to its due date.
  for (let day = 1; day <= PERIOD_DAYS; day += 1) await sweepAt(backend, periodStart + day * DAY);
  await Promise.all(stays.map(seedReview));
}

async function seedCompletedWalk(backend, owner, walker, windowStart) {
  backend.clock.set(windowStart - 5 * HOUR);
  const walk = await requestDemoWalk(backend, owner, windowStart);
  backend.clock.advance(20 * MINUTE);
  await matchWalker(backend, walk.id, walker.id);
  backend.clock.set(windowStart + 4 * MINUTE);
  const finishWalk = await startScriptedWalk(backend, walk.id, walker.id);
  await finishWalk(() => backend.clock.advance(14.5 * SECOND));
}

export async function seedBookingHistory(backend, users) {
  const now = +backend.clock.now();
  for (let periodIndex = 0; periodIndex < PERIOD_COUNT; periodIndex += 1) {
    await seedPeriod(backend, users, periodIndex, now + (periodIndex * PERIOD_DAYS - HISTORY_DAYS) * DAY);
  }

  // The demo owner's last stay and walk are recent, so both can be reviewed and their payouts are pending.
  const [owner] = users.owners;
  const [sitter, walker] = users.providers;
  backend.clock.set(now - 5 * DAY);
  await createAcceptedSeedStay(backend, owner, sitter, { daysAhead: 2, nights: 2, dogs: owner.dogs });
  await seedCompletedWalk(backend, owner, walker, (Math.floor(now / DAY) - 1) * DAY + 17 * HOUR);
  await sweepAt(backend, now);
  await backend.db('notices').update({ readAt: backend.db.ref('createdAt') });
}
