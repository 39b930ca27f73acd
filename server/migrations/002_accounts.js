export const up = (knex) =>
  knex.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      display_name text check (char_length(display_name) between 1 and 40),
      phone text check (phone ~ '^[+]1[0-9]{10}$'),
      roles text[] not null default '{}' check (roles <@ array['owner', 'provider']),
      city text references cities,
      postal_code text,
      photo_id uuid,
      muted_topics text[] not null default '{}',
      created_at timestamptz not null,
      deleted_at timestamptz,
      check ((email is null) = (deleted_at is not null)),
      check (roles = '{}' or num_nulls(display_name, phone, city, postal_code) = 0)
    );
    create index on users (city, id);

    create table photos (
      id uuid primary key,
      uploader_id uuid not null references users,
      display bytea not null,
      thumb bytea not null,
      created_at timestamptz not null
    );
    create index on photos (uploader_id);
    -- JPEG is already compressed.
    alter table photos alter display set storage external, alter thumb set storage external;
    alter table users add foreign key (photo_id) references photos on delete set null;
    create index on users (photo_id) where photo_id is not null;

    create table identities (
      issuer text not null,
      auth_subject text not null,
      user_id uuid not null references users,
      primary key (issuer, auth_subject)
    );
    create index on identities (user_id);

    create table sign_in_codes (
      address_hash text primary key,
      code_hash text not null,
      tries integer not null default 0,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table session_tokens (
      access_hash text primary key,
      refresh_hash text not null unique,
      replaces_hash text,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null,
      issued_at timestamptz not null
    );
    create index on session_tokens (session_id);

    -- Counters may be lost in a crash, so they skip the write-ahead log.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table agents (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      removed_at timestamptz
    );

    create table agent_sessions (
      token_hash text primary key,
      agent_id uuid not null references agents,
      expires_at timestamptz not null
    );

    create table agent_actions (
      id bigint generated always as identity primary key,
      agent_id uuid not null references agents,
      action text not null,
      subject_id text not null,
      reason text,
      at timestamptz not null
    );
    create index on agent_actions (subject_id, id);

    create table dogs (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users,
      name text not null check (char_length(name) between 1 and 40),
      breed text not null,
      birth_date date not null,
      weight_kg double precision not null check (weight_kg > 0),
      sex text not null check (sex in ('female', 'male')),
      fixed boolean not null,
      notes text not null default '' check (char_length(notes) <= 1000),
      medical_notes text not null default '',
      photo_id uuid references photos on delete set null
    );
    create index on dogs (owner_id);
    create index on dogs (photo_id) where photo_id is not null;
  `);

export const down = (knex) =>
  knex.raw(`
    drop table dogs, agent_actions, agent_sessions, agents, rate_limits, session_tokens, sessions,
      sign_in_codes, identities, photos, users`);
