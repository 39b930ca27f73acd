export const up = (knex) =>
  knex.raw(`
    -- The nonce of each ID token that has signed in, kept until that token expires.
    create table used_social_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );
    create index on used_social_nonces (expires_at);
  `);

export const down = (knex) => knex.raw('drop table used_social_nonces');
