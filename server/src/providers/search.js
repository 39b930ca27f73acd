import { metresBetween } from '@maplehound/rules/geo';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { presentPerson } from '../accounts/users.js';
import { findCity } from '../cities/cities.js';
import { prepared } from '../core/database.js';
import { photoLinks } from '../photos/links.js';

const selectNearest = prepared(`
  select p.user_id, u.display_name, u.photo_id, p.photo_ids[1] as cover_id, p.shown_lat as lat, p.shown_lng as lng,
    p.home_type, p.has_yard, p.other_pets, p.max_dog_weight_kg, p.rating, p.review_count, o.rate_cents
  from provider_profiles p
    join users u on u.id = p.user_id
    join service_offers o on o.provider_id = p.user_id and o.type = :serviceType and o.active
  where p.approval_status = 'approved' and u.city = :city and p.user_id <> :userId
  order by point(p.shown_lng * cosd(:lat), p.shown_lat) <-> point(:lng * cosd(:lat), :lat)
  limit ${PAGE_SIZE}`);

export async function searchProviders(ctx, user, { serviceType }) {
  const centre = await findCity(ctx, user.city);
  const rows = await selectNearest(ctx, { ...centre, serviceType, userId: user.id });
  const items = rows.map(({ userId, displayName, photoId, coverId, ...facts }) => ({
    ...presentPerson(ctx, userId, displayName, photoId),
    ...facts,
    cover: photoLinks(ctx, coverId),
    distanceM: Math.round(metresBetween(centre, facts)),
  }));
  return { items, nextCursor: null };
}
