export const up = (knex) =>
  knex.raw(`
    -- One row for each walker who has had the walk, so that a record survives a swap or a cancellation.
    create table walk_runs (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null references bookings,
      walker_id uuid not null references provider_profiles,
      released_at timestamptz,
      started_at timestamptz,
      ended_at timestamptz check (ended_at >= started_at),
      last_signal_at timestamptz,
      unique (booking_id, walker_id)
    );
    create index on walk_runs (walker_id);

    create table walk_events (
      run_id uuid not null references walk_runs,
      id uuid not null,
      kind text not null check (kind in ('start', 'pee', 'poo', 'photo', 'end')),
      at timestamptz not null,
      lat double precision,
      lng double precision check ((lat is null) = (lng is null)),
      dog_id uuid,
      photo_id uuid references photos on delete cascade check ((photo_id is not null) = (kind = 'photo')),
      undone boolean not null default false,
      primary key (run_id, id)
    );
    create index on walk_events (photo_id) where photo_id is not null;

    create table route_points (
      run_id uuid not null references walk_runs,
      at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      after_gap boolean not null default false,
      primary key (run_id, at)
    );
  `);

export const down = (knex) => knex.raw('drop table route_points, walk_events, walk_runs');
