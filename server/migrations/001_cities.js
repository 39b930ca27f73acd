// Coordinates are from GeoNames (CC BY 4.0), except Toronto's, which is moved downtown.
const CITIES = [
  ['Vancouver', 'BC', 49.2497, -123.1193, 'America/Vancouver', 'GST', '0.05', true],
  ['Victoria', 'BC', 48.4359, -123.3516, 'America/Vancouver', 'GST', '0.05', false],
  ['Calgary', 'AB', 51.0501, -114.0853, 'America/Edmonton', 'GST', '0.05', true],
  ['Edmonton', 'AB', 53.5501, -113.4687, 'America/Edmonton', 'GST', '0.05', false],
  ['Saskatoon', 'SK', 52.1324, -106.6689, 'America/Regina', 'GST', '0.05', false],
  ['Regina', 'SK', 50.4501, -104.6178, 'America/Regina', 'GST', '0.05', false],
  ['Winnipeg', 'MB', 49.8844, -97.147, 'America/Winnipeg', 'GST', '0.05', false],
  ['Toronto', 'ON', 43.653, -79.384, 'America/Toronto', 'HST', '0.13', true],
  ['Mississauga', 'ON', 43.5789, -79.6583, 'America/Toronto', 'HST', '0.13', false],
  ['Hamilton', 'ON', 43.2501, -79.8496, 'America/Toronto', 'HST', '0.13', false],
  ['Ottawa', 'ON', 45.4112, -75.6981, 'America/Toronto', 'HST', '0.13', true],
  ['Montréal', 'QC', 45.5088, -73.5878, 'America/Toronto', 'GST + QST', '0.14975', true],
  ['Québec', 'QC', 46.8123, -71.2145, 'America/Toronto', 'GST + QST', '0.14975', false],
  ['Moncton', 'NB', 46.0945, -64.7965, 'America/Moncton', 'HST', '0.15', false],
  ['Halifax', 'NS', 44.6427, -63.5769, 'America/Halifax', 'HST', '0.14', false],
  ['Charlottetown', 'PE', 46.2346, -63.1256, 'America/Halifax', 'HST', '0.15', false],
  ["St. John's", 'NL', 47.5649, -52.7093, 'America/St_Johns', 'HST', '0.15', false],
  ['Whitehorse', 'YT', 60.7161, -135.0538, 'America/Whitehorse', 'GST', '0.05', false],
  ['Yellowknife', 'NT', 62.4541, -114.3725, 'America/Edmonton', 'GST', '0.05', false],
  ['Iqaluit', 'NU', 63.747, -68.5173, 'America/Iqaluit', 'GST', '0.05', false],
];

export async function up(knex) {
  await knex.raw(`
    create table cities (
      city text primary key,
      province text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      tax_name text not null,
      tax_rate numeric not null check (tax_rate >= 0 and tax_rate < 1),
      walks_enabled boolean not null,
      short_walk_cents integer not null default 2500 check (short_walk_cents > 0),
      long_walk_cents integer not null default 4000 check (long_walk_cents > 0)
    )`);
  await knex.raw(
    `insert into cities values ${CITIES.map((row) => `(${row.map(() => '?')})`)}`,
    CITIES.flat(),
  );
}

export const down = (knex) => knex.raw('drop table cities');
