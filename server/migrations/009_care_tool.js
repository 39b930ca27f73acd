export const up = (knex) =>
  knex.raw(String.raw`
    -- Removes accents and apostrophes, and splits on hyphens and periods.
    create function fold_name(name text) returns text language sql immutable parallel safe as $$
      select translate(regexp_replace(normalize(name, nfd), '[\u0300-\u036f''’]', '', 'g'), '-.', '  ')
    $$;
    create index users_by_name_word on users using gin (to_tsvector('simple', fold_name(display_name)));
    create index users_by_email_prefix on users (email text_pattern_ops);
    create index users_by_phone_suffix on users (reverse(phone) text_pattern_ops);
    create index bookings_by_insurance_suffix on bookings (right(insurance_ref, 12));
    create index resolved_tickets on tickets (resolved_at, id) where status = 'resolved';

    alter table payment_operations
      -- Set on a payout that an agent sends for a released walk run, apart from the booking's own payout.
      add run_id uuid references walk_runs check (run_id is null or kind = 'payout'),
      add is_stuck boolean not null generated always as (
        (status = 'pending' and ticket_raised_at is not null)
        or (status = 'declined' and kind in ('release', 'refund', 'payout') and retried_at is null)) stored;
    create index stuck_operations on payment_operations (position) where is_stuck;
    create index run_payouts on payment_operations (run_id) where run_id is not null;

    drop index charged_and_paid_once;
    create unique index charged_and_paid_once on payment_operations (booking_id, kind)
      where status = 'approved' and kind in ('capture', 'payout') and run_id is null;
  `);

export const down = (knex) =>
  knex.raw(`
    alter table payment_operations drop run_id, drop is_stuck;
    create unique index charged_and_paid_once on payment_operations (booking_id, kind)
      where status = 'approved' and kind in ('capture', 'payout');
    drop index resolved_tickets, bookings_by_insurance_suffix, users_by_phone_suffix, users_by_email_prefix,
      users_by_name_word;
    drop function fold_name;
  `);
