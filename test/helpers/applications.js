// Application fixtures, created through the real API and care tool.
import { addPhoto, addUser } from './users.js';

export const BIO =
  'I grew up with border collies and have fostered eleven dogs. I work from home, so guests always have company.';
export const HOME_POSITION = { lat: 43.66, lng: -79.4 };
export const ALL_CHECKS = { identity: 'true', background: 'true', bonding: 'true' };

/** Adds a provider with an empty draft. The result's `application` is a valid body for submitting. */
export async function addApplicant(backend, user) {
  const applicant = await addUser(backend, { displayName: 'Noor Haddad', ...user });
  await applicant.ok.patch('/me', { roles: ['provider'] });
  const photoIds = await Promise.all([1, 2, 3].map(() => addPhoto(backend, applicant.id)));
  const application = {
    bio: BIO,
    careDescription: 'Two long walks a day, and meals on your schedule.',
    photos: photoIds.map((id) => ({ id })),
    homeType: 'house',
    hasYard: true,
    otherPets: false,
    maxDogWeightKg: 30,
    address: '7 Brunswick Avenue',
    city: 'Toronto',
    postalCode: 'M5S 2L8',
    position: HOME_POSITION,
    offers: { boarding: { active: true, rateCents: 5000, extraDogRateCents: 2000 } },
    idConsent: true,
    backgroundConsent: true,
  };
  return { ...applicant, application };
}

export async function addPendingApplicant(backend, user) {
  const applicant = await addApplicant(backend, user);
  await applicant.ok.post('/application/submit', applicant.application);
  return applicant;
}

/** Loads the provider's care page. Resolves to `postDecision(decision, fields)`, which posts from that page. */
export async function openReview(agent, provider) {
  const path = `/applications/${provider.id}`;
  const [, fingerprint] = /name="fingerprint" value="(.+?)"/.exec((await agent.get(path)).text);
  return (decision, fields) => agent.post(`${path}/${decision}`, { fingerprint, ...fields });
}

export const postDecision = async (agent, provider, decision, fields) =>
  (await openReview(agent, provider))(decision, fields);

export const getListing = async (provider) => (await provider.ok.get('/application')).listing;

export const editListing = async (provider, changes) =>
  provider.put('/application/listing', { ...(await getListing(provider)), ...changes });

export const getApproval = (provider) => provider.ok.get('/application/status');
