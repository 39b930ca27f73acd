export const up = (knex) =>
  knex.raw(`
    create table tickets (
      id uuid primary key default gen_random_uuid(),
      -- A ticket comes from a user, or from the server with a cause.
      user_id uuid references users,
      cause text check ((cause is null) = (user_id is not null)),
      booking_id uuid references bookings,
      priority text not null default 'normal' check (priority in ('normal', 'emergency')),
      body text not null default '',
      status text not null default 'open' check (status in ('open', 'resolved')),
      answer text,
      resolved_by uuid references agents,
      created_at timestamptz not null,
      resolved_at timestamptz,
      alert_due_at timestamptz
    );
    create index on tickets (user_id, created_at, id);
    create index on tickets (booking_id);
    create index on tickets (status, priority, created_at, id);
    create index on tickets (alert_due_at) where alert_due_at is not null;
    create unique index one_open_emergency on tickets (booking_id, user_id)
      where priority = 'emergency' and status = 'open';
    create unique index one_open_ticket_for_a_cause on tickets (booking_id, cause) where status = 'open';

    -- The wording is made when a notice is read, so that no name outlives its account.
    create table notices (
      id bigint generated always as identity primary key,
      user_id uuid not null references users,
      kind text not null,
      booking_id uuid references bookings,
      person_id uuid references users,
      details jsonb not null default '{}',
      created_at timestamptz not null,
      read_at timestamptz,
      email_due_at timestamptz
    );
    create index on notices (user_id, id);
    create index on notices (user_id) where read_at is null;
    create index on notices (email_due_at) where email_due_at is not null;
  `);

export const down = (knex) => knex.raw('drop table notices, tickets');
