import { foldPlaceName } from '@maplehound/rules/names';
import { DAY } from '@maplehound/rules/time';
import { createUserClient } from '../userClient.js';
import { drawPortrait, saveSvgPhoto } from './pictures.js';
import { insertUser } from './rows.js';

const CITY_CONTACT_DETAILS = {
  Toronto: { areaCode: 416, postalCode: 'M6J 2H8' },
  Vancouver: { areaCode: 604, postalCode: 'V5Y 1V4' },
  Montréal: { areaCode: 514, postalCode: 'H2X 1Y4' },
  Calgary: { areaCode: 403, postalCode: 'T2P 2M5' },
  Ottawa: { areaCode: 613, postalCode: 'K1P 1J1' },
  Halifax: { areaCode: 902, postalCode: 'B3J 3A5' },
  Winnipeg: { areaCode: 204, postalCode: 'R3B 1B9' },
  Victoria: { areaCode: 250, postalCode: 'V8W 1P6' },
};

// Older than the seeded booking history.
const ACCOUNT_AGE_MS = 300 * DAY;

/** Inserts a user with a portrait. The e-mail address is the first name at example.com. */
export async function seedUser(backend, { name, city = 'Toronto', portrait }, role, index) {
  const { areaCode, postalCode } = CITY_CONTACT_DETAILS[city];
  const user = await insertUser(backend.ctx, {
    email: `${foldPlaceName(name.split(' ')[0])}@example.com`,
    displayName: name,
    // 555-0100 to 555-0199 are reserved for fiction.
    phone: `+1${areaCode}5550${100 + index}`,
    city,
    postalCode,
    roles: [role],
    createdAt: new Date(backend.clock.now() - ACCOUNT_AGE_MS),
  });
  const photoId = await saveSvgPhoto(backend.ctx, user.id, drawPortrait(portrait, index));
  await backend.db('users').where({ id: user.id }).update({ photoId });
  return { ...user, ...createUserClient(backend, user.id) };
}
