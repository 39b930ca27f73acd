import { moveBy } from '@maplehound/rules/geo';
import { findCity } from '@maplehound/server/cities/cities';
import { drawExterior, drawLivingRoom, drawPark, pickCyclic, saveSvgPhoto } from './pictures.js';
import { CARE_DESCRIPTIONS } from './sampleData.js';
import { seedUser } from './users.js';

const APPLICANTS = [
  {
    name: 'Natalie Fraser',
    city: 'Toronto',
    portrait: { head: 'bun', skinIndex: 1 },
    listing: {
      bio: 'I grew up with border collies and have fostered eleven dogs for a local rescue. I work from home, so guests always have company.',
      homeType: 'house',
      hasYard: true,
      otherPets: false,
      maxDogWeightKg: 35,
      address: '41 Larchwood Crescent',
      offers: {
        boarding: { active: true, rateCents: 5200, extraDogRateCents: 2000 },
        daycare: { active: true, rateCents: 3600, extraDogRateCents: 1500 },
      },
    },
  },
  {
    name: 'Kenji Mori',
    city: 'Vancouver',
    portrait: { head: 'short1', skinIndex: 0 },
    listing: {
      bio: 'I’m a trail runner and a part-time obedience trainer. I’m good with young, bouncy dogs who need a job to do, and I hold a pet first aid certificate.',
      homeType: 'apartment',
      hasYard: false,
      otherPets: true,
      maxDogWeightKg: 25,
      address: '508 – 12 Seawall Mews',
      offers: {
        daycare: { active: true, rateCents: 4000, extraDogRateCents: 1800 },
        walk: { active: true },
      },
    },
  },
];

async function seedPendingApplication(backend, sample, index) {
  const applicant = await seedUser(backend, sample, 'provider', index);
  const svgs = [drawExterior(index, sample.listing.homeType), drawLivingRoom(index), drawPark(index)];
  const photoIds = await Promise.all(svgs.map((svg) => saveSvgPhoto(backend.ctx, applicant.id, svg)));
  // Creates the draft profile.
  await applicant.ok.patch('/me', { roles: ['provider'] });
  await applicant.ok.post('/application/submit', {
    ...sample.listing,
    careDescription: pickCyclic(CARE_DESCRIPTIONS, index),
    photos: photoIds.map((id) => ({ id })),
    city: applicant.city,
    postalCode: applicant.postalCode,
    position: moveBy(await findCity(backend.ctx, applicant.city), 1200, -900),
    idConsent: true,
    backgroundConsent: true,
  });
}

async function seedReReview(backend, provider) {
  const { listing } = await provider.ok.get('/application');
  const photoId = await saveSvgPhoto(backend.ctx, provider.id, drawLivingRoom(0));
  await provider.ok.put('/application/listing', {
    ...listing,
    bio: `${listing.bio} We’ve just turned the sunroom into a nap room for guests.`,
    photos: [...listing.photos, { id: photoId }],
  });
}

export async function seedApplications(backend, { providers }) {
  for (const [index, sample] of APPLICANTS.entries())
    await seedPendingApplication(backend, sample, providers.length + index);
  await seedReReview(backend, providers[3]);
}
