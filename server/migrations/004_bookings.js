export const up = (knex) =>
  knex.raw(`
    create extension if not exists btree_gist;

    create table bookings (
      id uuid primary key,
      request_hash text not null,
      owner_id uuid not null references users,
      provider_id uuid references provider_profiles check (provider_id <> owner_id),
      provider_suspended boolean not null default false,
      service_type text not null check (service_type in ('boarding', 'daycare', 'walk')),
      status text not null check (status in ('authorizing', 'failed', 'requested', 'capturing', 'accepted',
        'matched', 'in_progress', 'completed', 'declined', 'expired', 'cancelled')),
      dog_ids uuid[] not null check (cardinality(dog_ids) between 1 and 4),
      dogs jsonb not null,
      notes text not null default '',
      sealed_access text,

      city text not null references cities,
      time_zone text not null,
      -- For a walk, the window in which it starts.
      start_at timestamptz not null,
      end_at timestamptz not null check (end_at > start_at),
      start_date date not null,
      end_date date not null,
      duration_minutes integer check ((duration_minutes is not null) = (service_type = 'walk')),

      units integer not null check (units > 0),
      rate_cents integer not null,
      extra_dog_rate_cents integer not null,
      tax_name text not null,
      tax_rate numeric not null,
      subtotal_cents integer not null check (subtotal_cents > 0),
      fee_cents integer not null,
      tax_cents integer not null,
      total_cents integer not null check (total_cents = subtotal_cents + fee_cents + tax_cents),
      refund_due_cents integer not null default 0 check (refund_due_cents between 0 and total_cents),
      card jsonb not null,
      payment_intent_id text,
      insurance_ref text not null,

      created_at timestamptz not null,
      requested_at timestamptz,
      confirmed_at timestamptz,
      started_at timestamptz,
      closed_at timestamptz,
      active boolean not null generated always as (closed_at is null) stored,
      unmatched_notice_at timestamptz,
      not_started_flag_at timestamptz,
      overdue_flag_at timestamptz,
      deadline_at timestamptz,

      constraint stay_has_provider check (service_type = 'walk' or provider_id is not null),
      constraint confirmed_by_capture check (
        status not in ('accepted', 'matched', 'in_progress', 'completed')
        or (confirmed_at is not null and provider_id is not null)),
      constraint no_double_booking exclude using gist (
        provider_id with =, service_type with =, daterange(start_date, end_date, '[]') with &&
      ) where (service_type <> 'walk' and status in ('capturing', 'accepted', 'in_progress'))
    );
    create index on bookings (owner_id, active, start_at, id);
    create index on bookings (provider_id, active, start_at, id);
    create index on bookings (deadline_at) where deadline_at is not null;
    create index on bookings (status, start_at, id) where service_type = 'walk' and active;

    create table booking_history (
      id bigint generated always as identity primary key,
      booking_id uuid not null references bookings,
      event text not null,
      from_status text not null,
      to_status text not null,
      actor_role text not null check (actor_role in ('owner', 'provider', 'agent', 'system')),
      actor_id uuid,
      reason text,
      at timestamptz not null
    );
    create index on booking_history (booking_id, id);

    create table payment_operations (
      -- Also the idempotency key.
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      booking_id uuid not null references bookings,
      kind text not null check (kind in ('hold', 'capture', 'release', 'refund', 'payout')),
      amount_cents integer not null check (amount_cents > 0),
      target text not null,
      status text not null default 'pending' check (status in ('pending', 'approved', 'declined')),
      reference text check ((reference is not null) = (status = 'approved')),
      decline_code text,
      decline_message text,
      created_at timestamptz not null,
      next_attempt_at timestamptz,
      answered_at timestamptz,
      ticket_raised_at timestamptz,
      retried_at timestamptz
    );
    create index on payment_operations (booking_id, position);
    create index on payment_operations (next_attempt_at) where next_attempt_at is not null;
    create unique index one_pending_operation on payment_operations (booking_id) where status = 'pending';
    create unique index charged_and_paid_once on payment_operations (booking_id, kind)
      where status = 'approved' and kind in ('capture', 'payout');

    create table payouts (
      id uuid primary key default gen_random_uuid(),
      provider_id uuid not null references provider_profiles,
      booking_id uuid not null unique references bookings,
      amount_cents integer not null check (amount_cents > 0),
      status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
      failure_reason text,
      earned_at timestamptz not null,
      due_at timestamptz not null,
      next_check_at timestamptz,
      paid_at timestamptz
    );
    create index on payouts (provider_id, earned_at, id) include (amount_cents, status);
    create index on payouts (next_check_at) where next_check_at is not null;

    create table reviews (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null unique references bookings,
      provider_id uuid not null references provider_profiles,
      author_id uuid not null references users,
      rating integer not null check (rating between 1 and 5),
      text text not null check (char_length(text) <= 1000),
      created_at timestamptz not null
    );
    create index on reviews (provider_id, created_at, id);
    create index on reviews (author_id);
  `);

export const down = (knex) =>
  knex.raw('drop table reviews, payouts, payment_operations, booking_history, bookings');
