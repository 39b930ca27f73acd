import { isWalk } from '@maplehound/rules/bookingStates';
import { walkRate } from '@maplehound/rules/prices';
import { HOUR, later } from '@maplehound/rules/time';
import { sealAccess } from '../bookings/access.js';
import { activeBookingsWithDogs } from '../bookings/records.js';
import { placeRequest } from '../bookings/requests.js';
import { bookableInstant } from '../bookings/schedule.js';
import { findCity } from '../cities/cities.js';
import { invalid } from '../core/errors.js';
import { requireOwnDogs } from '../dogs/dogs.js';

export async function draftWalk(ctx, owner, input) {
  const { dogIds, durationMinutes, windowHours } = input;
  const city = await findCity(ctx, owner.city);
  if (!city.walksEnabled) throw invalid({ city: `Walks aren’t offered in ${city.city} yet.` });

  const dogs = await requireOwnDogs(ctx, owner.id, dogIds);
  const startAt = bookableInstant(ctx, city, input, 'start');
  // Catches the same walk asked for twice, as when the first request's answer never came.
  const others = await activeBookingsWithDogs(ctx, owner.id, dogIds);
  if (others.some((other) => isWalk(other) && +other.startAt === +startAt)) {
    throw invalid({ startTime: 'You’ve already requested a walk for this dog at that time.' });
  }

  const endAt = later(startAt, windowHours * HOUR);
  return {
    serviceType: 'walk',
    city,
    dogs,
    startAt,
    endAt,
    durationMinutes,
    units: 1,
    rateCents: walkRate(city, durationMinutes),
    extraDogRateCents: 0,
  };
}

export const requestWalk = (ctx, owner, input) =>
  placeRequest(ctx, owner, input, draftWalk, { sealedAccess: sealAccess(ctx, input.id, input) });
