import { DAY, HOUR, MINUTE } from '@maplehound/rules/time';
import { matchWalker, requestDemoWalk } from './scriptedWalk.js';
import { createAcceptedSeedStay, requestSeedStay } from './stays.js';

/** Gives each demo login something to act on. */
export async function seedUpcomingBookings(backend, { owners, providers }) {
  const [alex, mei, tom, nadia, jordan] = owners;
  const [amelie, sam, raj] = providers;
  const now = +backend.clock.now();

  backend.clock.set(now - 3 * HOUR - 10 * MINUTE);
  await createAcceptedSeedStay(backend, alex, amelie, {
    daysAhead: 26,
    nights: 3,
    dogs: alex.dogs,
    notes: 'They eat at 7 and 6. We’ll bring their beds.',
  });
  await requestSeedStay(backend, alex, raj, { daysAhead: 31, nights: 0, dogs: [alex.dogs[1]] });
  await createAcceptedSeedStay(backend, tom, amelie, { daysAhead: 3, nights: 0 });
  await requestSeedStay(backend, nadia, amelie, {
    daysAhead: 18,
    nights: 4,
    notes: 'It’s her first time away from home.',
  });

  // This window is already open, so the demo walker can start at once.
  const currentWalk = await requestDemoWalk(backend, mei, Math.floor(now / HOUR) * HOUR, 4);
  await matchWalker(backend, currentWalk.id, sam.id);
  // This one is left for the demo agent to match.
  await requestDemoWalk(backend, jordan, (Math.floor(now / DAY) + 1) * DAY + 19 * HOUR, 2);
  backend.clock.set(now);
}
