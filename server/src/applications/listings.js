// Maps between the values of `listingSchema` and their rows.
import { metresBetween } from '@maplehound/rules/geo';
import { DRAFT_STATUSES, getPositionError } from '@maplehound/rules/schemas/application';
import { activeBookingsOf } from '../bookings/records.js';
import { requireCityNamed } from '../cities/cities.js';
import { invalid } from '../core/errors.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { positionColumns } from '../providers/profiles.js';

const MIN_OFFSET_M = 200;
const MAX_OFFSET_M = 500;
const POSITION_TOLERANCE_M = 100;

async function readOffers(ctx, providerId) {
  const rows = await ctx.db('serviceOffers').where({ providerId });
  const getOffer = (type) => {
    const {
      active = false,
      rateCents = null,
      extraDogRateCents = null,
    } = rows.find((row) => row.type === type) ?? {};
    return { active, rateCents, extraDogRateCents };
  };
  return {
    boarding: getOffer('boarding'),
    daycare: getOffer('daycare'),
    walk: { active: getOffer('walk').active },
  };
}

/** Returns the last submitted listing, including the private address and position. */
export async function readListing(ctx, user, profile) {
  const { bio, careDescription, homeType, hasYard, otherPets, maxDogWeightKg, lat, lng } = profile;
  const isSubmitted = profile.sealedAddress !== null;
  return {
    bio,
    careDescription,
    photos: profile.photoIds.map((id) => ({ id })),
    homeType,
    // The columns default to false, which must not preselect an answer in a new application.
    hasYard: isSubmitted ? hasYard : null,
    otherPets: isSubmitted ? otherPets : null,
    maxDogWeightKg,
    address: isSubmitted ? ctx.secrets.unseal(profile.sealedAddress, user.id) : '',
    city: user.city,
    postalCode: user.postalCode,
    position: isSubmitted ? { lat, lng } : null,
    offers: await readOffers(ctx, user.id),
  };
}

/** Keeps the shown position whenever it can, because the mean of many random offsets is the true position. */
export function getPositionChanges(profile, position) {
  if (profile.lat === null) return positionColumns(position);
  const offsetM = metresBetween(position, { lat: profile.shownLat, lng: profile.shownLng });
  if (offsetM >= MIN_OFFSET_M && offsetM <= MAX_OFFSET_M) return position;
  return metresBetween(position, profile) <= POSITION_TOLERANCE_M ? {} : positionColumns(position);
}

async function requireValidCity(tx, { user, profile }, { city: cityName, position, offers }) {
  const city = await requireCityNamed(tx, cityName);
  const positionError = getPositionError(position, city);
  if (positionError) throw invalid({ position: positionError });

  const isCityChanged = city.city !== user.city;
  if (isCityChanged && (await activeBookingsOf(tx, { providerId: user.id }).first('id')))
    throw invalid({
      city: `Finish or cancel your jobs and requests in ${user.city} before you change city.`,
    });

  // A listed walker can still edit their listing after an agent disables walks in their city.
  const isNewInCity = isCityChanged || DRAFT_STATUSES.includes(profile.approvalStatus);
  if (isNewInCity && !city.walksEnabled && !offers.boarding.active && !offers.daycare.active)
    throw invalid({
      offers: `Walks aren’t offered in ${city.city} yet. Add boarding or daycare to your services.`,
    });
  return city;
}

async function writeOffers(tx, providerId, offers) {
  for (const [type, offer] of Object.entries(offers)) {
    const query = tx.db('serviceOffers');
    // An inactive offer keeps its stored rates.
    await (offer.active
      ? query
          .insert({ providerId, type, ...offer })
          .onConflict(['providerId', 'type'])
          .merge()
      : query.where({ providerId, type }).update({ active: false }));
  }
}

/** Stores `listing` and the extra profile `columns`. The rows of `user` and `profile` must be locked. */
export async function writeListing(tx, { user, profile }, listing, columns) {
  const { bio, careDescription, homeType, hasYard, otherPets, maxDogWeightKg, postalCode } = listing;
  const photoIds = listing.photos.map(({ id }) => id);
  await requireOwnPhotos(tx, user.id, { photos: photoIds });
  const { city } = await requireValidCity(tx, { user, profile }, listing);

  await tx.db('users').where({ id: user.id }).update({ city, postalCode });
  await writeOffers(tx, user.id, listing.offers);
  await updateProfile(tx, user.id, {
    ...{ bio, careDescription, photoIds, homeType, hasYard, otherPets, maxDogWeightKg },
    sealedAddress: tx.secrets.seal(listing.address, user.id),
    ...getPositionChanges(profile, listing.position),
    ...columns,
  });
}

export const findProfile = (ctx, userId) => ctx.db('providerProfiles').where({ userId }).first();

export const updateProfile = (tx, userId, columns) =>
  tx.db('providerProfiles').where({ userId }).update(columns);
