import { foldPlaceName } from '@maplehound/rules/names';
import { percentToRate } from '@maplehound/rules/schemas/city';
import { prepared } from '../core/database.js';
import { invalid } from '../core/errors.js';
import { CANADIAN_ZONES, offsetMinutes } from '../core/zones.js';

export const listCities = prepared('select * from cities order by city');
const selectCity = prepared('select * from cities where city = :city');

export const findCity = async (ctx, city) => (await selectCity(ctx, { city }))[0];

export const findCityNamed = async (ctx, typed) =>
  (await listCities(ctx)).find(({ city }) => foldPlaceName(city) === foldPlaceName(typed));

export async function requireCityNamed(ctx, typed) {
  const city = await findCityNamed(ctx, typed);
  if (!city) throw invalid({ city: 'Choose a city from the list.' });
  return city;
}

/** The offset lets the app tell the city's date and time without zone data of its own. */
export const presentCity = (ctx, city) => ({
  ...city,
  taxRate: Number(city.taxRate),
  utcOffsetMinutes: offsetMinutes(ctx.clock.now(), city.timeZone),
});

const toRow = ({ taxPercent, ...rest }) => ({ ...rest, taxRate: percentToRate(taxPercent) });

export async function addCity(tx, input) {
  if (!CANADIAN_ZONES.includes(input.timeZone))
    throw invalid({ timeZone: 'Choose a time zone from the list.' });
  // Names that differ only in accents or case are one city, which a unique index would not see.
  await tx.db.raw('lock table cities in share row exclusive mode');
  const existing = await findCityNamed(tx, input.city);
  if (existing) throw invalid({ city: `${existing.city} is already on the list.` });
  await tx.db('cities').insert(toRow(input));
}

export const lockCity = (tx, city) => tx.db('cities').where({ city }).forNoKeyUpdate().first();

export const changeCityTerms = (tx, city, terms) => tx.db('cities').where({ city }).update(toRow(terms));
