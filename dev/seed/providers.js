import { moveBy } from '@maplehound/rules/geo';
import { addDays } from '@maplehound/rules/time';
import { findCity } from '@maplehound/server/cities/cities';
import { localDate } from '@maplehound/server/core/zones';
import { drawExterior, drawLivingRoom, drawPark, pickCyclic, saveSvgPhoto } from './pictures.js';
import { insertProvider, markDates } from './rows.js';
import { CARE_DESCRIPTIONS, PROVIDERS } from './sampleData.js';
import { seedUser } from './users.js';

export const HISTORY_DAYS = 170;
const STREET_NAMES = [
  'Maple Grove Avenue',
  'Birchwood Road',
  'Lakeview Drive',
  'Cedar Lane',
  'Orchard Street',
];
const GOLDEN_ANGLE_RADIANS = 2.4;

/** Returns a position 1 to 9 km from the centre of `city`. */
function getHomePosition(city, index) {
  const distanceM = 900 + (index % 16) * 520;
  const bearing = index * GOLDEN_ANGLE_RADIANS;
  return moveBy(city, distanceM * Math.abs(Math.cos(bearing)), distanceM * Math.sin(bearing));
}

function getRates(index) {
  const boardingCents = pickCyclic([5000, 4500, 4000, 6500, 5500, 3800, 7200, 4800, 6000], index);
  const boarding = [boardingCents, pickCyclic([2000, 1500, 2500], index)];
  return index % 5 === 4 ? { boarding } : { boarding, daycare: [boardingCents - 1500, 1500] };
}

function drawHomePhotos({ homeType, walks }, index) {
  const [exterior, livingRoom] = [drawExterior(index, homeType), drawLivingRoom(index)];
  // The scripted walk uploads the third photo. Variant 0 has the coat of the demo owner's dog.
  const park = drawPark(walks ? 0 : index + 1);
  return homeType === 'apartment' ? [livingRoom, exterior, park] : [exterior, livingRoom, park];
}

async function seedProvider(backend, sample, index) {
  const { ctx, clock, processor } = backend;
  const { name, city: cityName, portrait, reviewCount, ...profile } = sample;
  const provider = await seedUser(backend, sample, 'provider', index);
  const city = await findCity(ctx, provider.city);
  const rates = getRates(index);
  await insertProvider(ctx, provider.id, {
    ...profile,
    rates,
    careDescription: pickCyclic(CARE_DESCRIPTIONS, index),
    address: `${18 + index * 7} ${pickCyclic(STREET_NAMES, index)}`,
    position: getHomePosition(city, index),
    photoIds: await Promise.all(
      drawHomePhotos(profile, index).map((svg) => saveSvgPhoto(ctx, provider.id, svg)),
    ),
  });
  await processor.addBank(provider.id);

  const today = localDate(clock.now(), city.timeZone);
  const holidayStart = addDays(today, 40 - (index % 12) * 3);
  for (const serviceType of Object.keys(rates)) {
    await markDates(ctx, provider.id, serviceType, [addDays(today, -HISTORY_DAYS), addDays(today, 200)]);
    await markDates(ctx, provider.id, serviceType, [holidayStart, addDays(holidayStart, 3)], false);
  }
  return { ...provider, reviewCount };
}

/** The first provider is the demo sitter, and the second is the demo walker. */
export const seedProviders = (backend) =>
  Promise.all(PROVIDERS.map((sample, index) => seedProvider(backend, sample, index)));
