// Boarding and daycare.
import { BLOCKING_STATUSES, isWalk } from '@maplehound/rules/bookingStates';
import { dogNames, formatDayRange, listOf } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { stayUnits } from '@maplehound/rules/prices';
import { unavailableMessage } from '@maplehound/rules/words';
import { unavailableDates } from '../availability/calendar.js';
import { findCity } from '../cities/cities.js';
import { inTransaction } from '../core/database.js';
import { datesTaken, forbidden, invalid } from '../core/errors.js';
import { requireOwnDogs } from '../dogs/dogs.js';
import { requireProcessor } from '../payments/processor.js';
import { lockProvider, requireApprovedProvider } from '../providers/profiles.js';
import { applyMove, lockCurrentBooking } from './moves.js';
import { activeBookingsOf, activeBookingsWithDogs, requireSide } from './records.js';
import { bookableInstant } from './schedule.js';

/** A query for the sitter's other stays of this service that share a date with `stay`. */
export const overlappingStays = (ctx, stay, statuses) =>
  activeBookingsOf(ctx, { providerId: stay.providerId, serviceType: stay.serviceType })
    .whereNot({ id: stay.id })
    .whereIn('status', statuses)
    .where('startDate', '<=', stay.endDate)
    .where('endDate', '>=', stay.startDate);

function requireLightEnough(dogs, provider) {
  const heavy = dogs.filter((dog) => dog.weightKg > provider.maxDogWeightKg);
  if (heavy.length === 0) return;
  const weights = listOf(heavy.map((dog) => `${dog.name} is ${dog.weightKg} kg`));
  throw invalid({
    dogIds: `${firstName(provider.displayName)} takes dogs up to ${provider.maxDogWeightKg} kg, and ${weights}.`,
  });
}

async function requireDogsFree(ctx, owner, { dogIds, startAt, endAt }) {
  const others = await activeBookingsWithDogs(ctx, owner.id, dogIds);
  const clash = others.find((other) => !isWalk(other) && other.startAt < endAt && other.endAt > startAt);
  if (!clash) return;
  const names = dogNames(clash.dogs.filter((dog) => dogIds.includes(dog.id)));
  throw invalid({
    dogIds: `You already have a stay for ${names} on ${formatDayRange(clash.startDate, clash.endDate)}.`,
  });
}

export async function draftStay(ctx, owner, input) {
  const { providerId, serviceType, dogIds, startDate, endDate } = input;
  if (providerId === owner.id) throw invalid({ providerId: 'You can’t book yourself.' });
  // A request, unlike a quote, must not slip past a suspension or a deletion that is under way.
  if (ctx.db.isTransaction) await lockProvider(ctx, providerId);
  const provider = await requireApprovedProvider(ctx, providerId);
  const offer = provider.stayOffers.find(({ type }) => type === serviceType);
  if (!offer)
    throw invalid({ serviceType: `${firstName(provider.displayName)} doesn’t offer ${serviceType}.` });

  const dogs = await requireOwnDogs(ctx, owner.id, dogIds);
  requireLightEnough(dogs, provider);

  const city = await findCity(ctx, provider.city);
  const [startAt, endAt] = [
    bookableInstant(ctx, city, input, 'start'),
    bookableInstant(ctx, city, input, 'end'),
  ];
  const closed = await unavailableDates(ctx, { providerId, serviceType, from: startDate, to: endDate });
  if (closed.length > 0) throw invalid({ endDate: unavailableMessage(provider.displayName, closed) });
  await requireDogsFree(ctx, owner, { dogIds, startAt, endAt });

  const { rateCents, extraDogRateCents } = offer;
  return {
    serviceType,
    providerId,
    city,
    dogs,
    startAt,
    endAt,
    units: stayUnits(input),
    rateCents,
    extraDogRateCents,
  };
}

async function lockAsSitter(tx, userId, id) {
  const stay = await lockCurrentBooking(tx, id);
  if (requireSide(stay, userId) !== 'provider') throw forbidden('Only the sitter can answer a request.');
  return stay;
}

/** Blocks the dates and opens the capture. The booking is Accepted only once that capture is recorded. */
export const acceptStay = (ctx, userId, id) =>
  inTransaction(ctx, async (tx) => {
    // The provider's lock comes first. With only the constraint, racing accepts deadlock.
    const provider = await lockProvider(tx, userId);
    const stay = await lockAsSitter(tx, userId, id);
    if (!isWalk(stay) && [...BLOCKING_STATUSES, 'completed'].includes(stay.status)) return;

    requireProcessor(tx);
    if (provider.approvalStatus !== 'approved')
      throw forbidden('You can’t accept requests while your profile is suspended.');
    if (stay.status === 'requested' && (await overlappingStays(tx, stay, BLOCKING_STATUSES).first('id')))
      throw datesTaken();
    await applyMove(tx, stay, 'accept', { by: { role: 'provider', id: userId } });
  });

export const declineStay = (ctx, userId, id) =>
  inTransaction(ctx, async (tx) => {
    const stay = await lockAsSitter(tx, userId, id);
    if (stay.status !== 'declined')
      await applyMove(tx, stay, 'decline', { by: { role: 'provider', id: userId } });
  });
