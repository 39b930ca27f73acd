const TRANSITION_TABLES = { insert: 'new', update: 'new', delete: 'old' };

const buildTriggerSql = ([operation, transitionTable]) => `
  create trigger sync_open_dates_on_${operation} after ${operation} on availability
    referencing ${transitionTable} table as changed_rows execute function sync_open_dates();`;

export const up = (knex) =>
  knex.raw(`
    -- A copy of the available dates in \`availability\`, so that search reads them with the rate, from one index entry.
    alter table service_offers add open_dates datemultirange not null default '{}';

    -- Dates can be marked 12 months ahead, so those 380 days before the last one have passed. Omitting them keeps
    -- the value below the size limit of an index entry.
    create function get_open_dates(offer service_offers) returns datemultirange language sql stable return (
      select coalesce(range_agg(daterange(date, date + 1)) * multirange(daterange(max(date) - 380, null)), '{}')
      from availability where provider_id = offer.provider_id and service_type = offer.type and available);

    -- Writers hold the provider's lock, so two transactions never recompute the same offer at once.
    create function sync_open_dates() returns trigger language plpgsql as $$
    begin
      update service_offers o set open_dates = get_open_dates(o)
      where (provider_id, type) in (select provider_id, service_type from changed_rows);
      return null;
    end $$;
    ${Object.entries(TRANSITION_TABLES).map(buildTriggerSql).join('')}

    update service_offers o set open_dates = get_open_dates(o);
    drop index search_offers;
    create index search_offers on service_offers (provider_id, type, rate_cents) include (open_dates) where active;
    create index search_booked_dates on bookings (provider_id, service_type, start_date, end_date)
      where status in ('capturing', 'accepted', 'matched', 'in_progress');
  `);

export const down = (knex) =>
  knex.raw(`
    drop index search_booked_dates;
    drop function sync_open_dates, get_open_dates cascade;
    alter table service_offers drop open_dates;
    create index search_offers on service_offers (provider_id, type, rate_cents) where active;
  `);
