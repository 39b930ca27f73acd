export const up = (knex) =>
  knex.raw(`
    -- When each photo is next checked for references. Apart from photos, so that the sweep loads no image bytes.
    create table photo_checks (
      id uuid primary key references photos on delete cascade,
      due_at timestamptz not null
    );
    create index on photo_checks (due_at);
  `);

export const down = (knex) => knex.raw('drop table photo_checks');
