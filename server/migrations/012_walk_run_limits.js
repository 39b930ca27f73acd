export const up = (knex) =>
  knex.raw(`
    alter table walk_runs
      -- Set by an account deletion. Items that arrive later are stored without coordinates.
      add is_route_erased boolean not null default false,
      add point_count integer not null default 0,
      add event_count integer not null default 0`);

export const down = (knex) =>
  knex.raw('alter table walk_runs drop is_route_erased, drop point_count, drop event_count');
