export const up = (knex) =>
  knex.raw(`
    create table provider_profiles (
      user_id uuid primary key references users,
      bio text not null default '' check (char_length(bio) <= 2000),
      care_description text not null default '',
      home_type text check (home_type in ('house', 'apartment', 'other')),
      has_yard boolean not null default false,
      other_pets boolean not null default false,
      max_dog_weight_kg double precision check (max_dog_weight_kg > 0),
      photo_ids uuid[] not null default '{}' check (cardinality(photo_ids) <= 12),
      sealed_address text,
      -- The true position stays private. Everyone else sees, and measures from, the shown one.
      lat double precision,
      lng double precision,
      shown_lat double precision,
      shown_lng double precision,
      approval_status text not null default 'draft'
        check (approval_status in ('draft', 'pending', 'approved', 'rejected', 'suspended')),
      rejection_reason text,
      suspended_at timestamptz,
      rating double precision check (rating between 1 and 5),
      review_count integer not null default 0,
      payout_account_id text,
      constraint complete_once_submitted check (
        approval_status not in ('pending', 'approved')
        or (char_length(bio) >= 100 and cardinality(photo_ids) >= 3
          and num_nulls(home_type, max_dog_weight_kg, sealed_address, lat, lng, shown_lat, shown_lng) = 0))
    );

    create table service_offers (
      id uuid primary key default gen_random_uuid(),
      provider_id uuid not null references provider_profiles,
      type text not null check (type in ('boarding', 'daycare', 'walk')),
      -- The city sets the price of a walk.
      rate_cents integer check (rate_cents > 0) check ((rate_cents is null) = (type = 'walk')),
      extra_dog_rate_cents integer not null default 0 check (extra_dog_rate_cents >= 0),
      active boolean not null,
      unique (provider_id, type)
    );

    -- For walks, a row that is not available is a date off.
    create table availability (
      provider_id uuid not null references provider_profiles,
      service_type text not null check (service_type in ('boarding', 'daycare', 'walk')),
      date date not null,
      available boolean not null,
      primary key (provider_id, service_type, date) include (available)
    );

    create table walk_slots (
      provider_id uuid not null references provider_profiles,
      weekday smallint not null check (weekday between 0 and 6),
      start_minute smallint not null check (start_minute >= 0),
      end_minute smallint not null check (end_minute > start_minute and end_minute <= 1440),
      primary key (provider_id, weekday, start_minute)
    );
  `);

export const down = (knex) =>
  knex.raw('drop table walk_slots, availability, service_offers, provider_profiles');
