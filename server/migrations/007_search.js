export const up = (knex) =>
  knex.raw(`
    create extension if not exists cube;

    -- Earth-centred x, y and z in metres. The Euclidean distance between two such points has the same order as
    -- the great-circle distance at any latitude, and is about 1 m shorter at 100 km.
    create function to_earth_point(lat double precision, lng double precision) returns cube
      language sql immutable strict parallel safe
      return cube(array[
        6371008.8 * cosd(lat) * cosd(lng), 6371008.8 * cosd(lat) * sind(lng), 6371008.8 * sind(lat)]);

    alter table provider_profiles
      add shown_point cube generated always as (to_earth_point(shown_lat, shown_lng)) stored;

    -- Both indexes hold the filtered columns, so that a scan can reject a row without reading the table.
    create index search_by_distance on provider_profiles using gist (shown_point)
      include (user_id, shown_lat, shown_lng, max_dog_weight_kg, has_yard, other_pets)
      where approval_status = 'approved';
    create index search_by_rating on provider_profiles (
      coalesce(rating, 0), review_count, user_id,
      (shown_point -> 1), (shown_point -> 3), has_yard, other_pets, max_dog_weight_kg
    ) include (rating) where approval_status = 'approved';

    create index search_offers on service_offers (provider_id, type, rate_cents) where active;
  `);

export const down = (knex) =>
  knex.raw(`
    drop index search_offers;
    alter table provider_profiles drop shown_point;
    drop function to_earth_point;
  `);
