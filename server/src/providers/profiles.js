import { randomInt } from 'node:crypto';
import { moveBy } from '@maplehound/rules/geo';
import { presentPerson } from '../accounts/users.js';
import { prepared } from '../core/database.js';
import { notFound } from '../core/errors.js';
import { photoLinks } from '../photos/links.js';

const selectProvider = prepared(`
  select p.*, u.display_name, u.photo_id, u.city,
    (select coalesce(json_agg(json_build_object(
        'type', o.type, 'rateCents', o.rate_cents, 'extraDogRateCents', o.extra_dog_rate_cents) order by o.type), '[]')
      from service_offers o where o.provider_id = p.user_id and o.active and o.type <> 'walk') as stay_offers
  from provider_profiles p join users u on u.id = p.user_id
  where p.user_id = :id`);

export const findProvider = async (ctx, id) => (await selectProvider(ctx, { id }))[0];

export const openDraftProfile = (tx, userId) =>
  tx.db('providerProfiles').insert({ userId }).onConflict('userId').ignore();

/** Makes accepts, matches, starts and suspension take turns. Taken before any booking's lock. */
export const lockProvider = (tx, userId) =>
  tx.db('providerProfiles').where({ userId }).forNoKeyUpdate().first();

export async function requireApprovedProvider(ctx, id) {
  const provider = await findProvider(ctx, id);
  if (provider?.approvalStatus !== 'approved') throw notFound('sitter');
  return provider;
}

export async function providerAddress(ctx, id) {
  return ctx.secrets.unseal((await findProvider(ctx, id)).sealedAddress, id);
}

/** The true position, with a random one 200 to 500 m away for everyone else to see. */
export function positionColumns({ lat, lng }) {
  const [metres, bearing] = [randomInt(201, 500), (randomInt(3600) / 1800) * Math.PI];
  const shown = moveBy({ lat, lng }, metres * Math.cos(bearing), metres * Math.sin(bearing));
  return { lat, lng, shownLat: shown.lat, shownLng: shown.lng };
}

export async function showProvider(ctx, id) {
  const provider = await requireApprovedProvider(ctx, id);
  const { city, bio, careDescription, homeType, hasYard, otherPets, maxDogWeightKg, rating, reviewCount } =
    provider;
  return {
    ...presentPerson(ctx, id, provider.displayName, provider.photoId),
    ...{ city, bio, careDescription, homeType, hasYard, otherPets, maxDogWeightKg, rating, reviewCount },
    lat: provider.shownLat,
    lng: provider.shownLng,
    photos: provider.photoIds.map((photoId) => photoLinks(ctx, photoId)),
    offers: provider.stayOffers,
  };
}
