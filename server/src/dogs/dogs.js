import { MAX_DOGS_PER_OWNER, MAX_DOG_AGE_YEARS } from '@maplehound/rules/limits';
import { addMonths } from '@maplehound/rules/time';
import { lockUser } from '../accounts/users.js';
import { activeBookingsWithDogs } from '../bookings/records.js';
import { findCity } from '../cities/cities.js';
import { inTransaction, prepared } from '../core/database.js';
import { conflict, invalid, notFound } from '../core/errors.js';
import { localDate } from '../core/zones.js';
import { photoLinks } from '../photos/links.js';
import { requireOwnPhotos } from '../photos/photos.js';

const selectDogs = prepared('select * from dogs where owner_id = :ownerId order by name, id');
const presentDog = (ctx, { photoId, ...dog }) => ({ ...dog, photo: photoLinks(ctx, photoId) });

export const listDogs = async (ctx, ownerId) =>
  (await selectDogs(ctx, { ownerId })).map((dog) => presentDog(ctx, dog));

export async function requireOwnDogs(ctx, ownerId, dogIds) {
  const dogs = (await selectDogs(ctx, { ownerId })).filter((dog) => dogIds.includes(dog.id));
  if (dogs.length < dogIds.length) throw invalid({ dogIds: 'Choose from your own dogs.' });
  return dogs;
}

async function checkDog(ctx, owner, { birthDate, photoId }) {
  const today = localDate(ctx.clock.now(), (await findCity(ctx, owner.city)).timeZone);
  if (birthDate > today) throw invalid({ birthDate: 'The birth date can’t be in the future.' });
  if (birthDate < addMonths(today, -12 * MAX_DOG_AGE_YEARS))
    throw invalid({ birthDate: `The birth date must be in the last ${MAX_DOG_AGE_YEARS} years.` });
  await requireOwnPhotos(ctx, owner.id, { photoId });
}

export const addDog = (ctx, owner, input) =>
  inTransaction(ctx, async (tx) => {
    await lockUser(tx, owner.id);
    await checkDog(tx, owner, input);
    if ((await selectDogs(tx, { ownerId: owner.id })).length >= MAX_DOGS_PER_OWNER) {
      throw invalid({ name: `An account can have up to ${MAX_DOGS_PER_OWNER} dogs.` });
    }
    const [dog] = await tx.db('dogs').insert({ ...input, ownerId: owner.id }, '*');
    return presentDog(tx, dog);
  });

export async function changeDog(ctx, owner, id, input) {
  await checkDog(ctx, owner, input);
  const [dog] = await ctx.db('dogs').where({ id, ownerId: owner.id }).update(input, '*');
  if (!dog) throw notFound('dog');
  return presentDog(ctx, dog);
}

export const deleteDog = (ctx, ownerId, id) =>
  inTransaction(ctx, async (tx) => {
    await lockUser(tx, ownerId);
    const dog = await tx.db('dogs').where({ id, ownerId }).first();
    if (!dog) throw notFound('dog');
    if ((await activeBookingsWithDogs(tx, ownerId, [id])).length > 0) {
      throw conflict(
        'dog_booked',
        `${dog.name} is in an active booking. Once it has finished or been cancelled, you can delete this profile.`,
      );
    }
    await tx.db('dogs').where({ id }).delete();
  });

export const eraseUserDogs = (tx, ownerId) => tx.db('dogs').where({ ownerId }).delete();
