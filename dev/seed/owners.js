import { addDays, datePart } from '@maplehound/rules/time';
import { drawDogPortrait, saveSvgPhoto } from './pictures.js';
import { insertDog } from './rows.js';
import { OWNERS } from './sampleData.js';
import { seedUser } from './users.js';

// Keeps the owners' phone numbers apart from the providers'.
const INDEX_OFFSET = 60;

async function seedOwner(backend, sample, index) {
  const { ctx, clock, processor } = backend;
  const owner = await seedUser(backend, sample, 'owner', INDEX_OFFSET + index);
  const dogs = [];
  for (const { ageYears, ...dog } of sample.dogs) {
    const photoId = await saveSvgPhoto(ctx, owner.id, drawDogPortrait(index + dogs.length));
    const birthDate = addDays(datePart(clock.now().toISOString()), -ageYears * 365 - 40);
    dogs.push(await insertDog(ctx, owner.id, { ...dog, birthDate, photoId }));
  }
  return { ...owner, dogs, cardId: await processor.addCard(owner.id) };
}

/** The first owner is the demo login. */
export const seedOwners = (backend) =>
  Promise.all(OWNERS.map((sample, index) => seedOwner(backend, sample, index)));
