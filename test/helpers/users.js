// Each person is their database row plus an API client: `await owner.ok.get('/dogs')`.
import { randomUUID } from 'node:crypto';
import { addAgent, startShift } from '@maplehound/server/care/agents';
import { findCity } from '@maplehound/server/cities/cities';
import sharp from 'sharp';
import { createUserClient } from '../../dev/userClient.js';
import { insertDog, insertProvider, insertUser, markDates } from '../../dev/seed/rows.js';

export const createUniqueEmail = (name = 'person') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

export const createSolidImage = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'darkseagreen' } }).jpeg();

export async function addPhoto(backend, uploaderId) {
  const [id, bytes] = [randomUUID(), await createSolidImage().toBuffer()];
  await backend
    .db('photos')
    .insert({ id, uploaderId, display: bytes, thumb: bytes, createdAt: backend.clock.now() });
  return id;
}

export async function addUser(backend, user) {
  const row = await insertUser(backend.ctx, {
    email: createUniqueEmail(),
    displayName: 'Pat Singh',
    ...user,
  });
  return { ...row, ...createUserClient(backend, row.id) };
}

export async function addOwner(backend, { dogs = [{ name: 'Biscuit' }], card = 'visa', ...user } = {}) {
  const owner = await addUser(backend, { displayName: 'Alex Morgan', roles: ['owner'], ...user });
  return {
    ...owner,
    dogs: await Promise.all(dogs.map((dog) => insertDog(backend.ctx, owner.id, dog))),
    cardId: card && (await backend.processor.addCard(owner.id, card)),
  };
}

/** An approved sitter at $50 + $20 a night and $35 + $15 a day, with `open` dates for each service offered. */
export async function addSitter(
  backend,
  {
    rates = { boarding: [5000, 2000], daycare: [3500, 1500] },
    open = ['2027-01-07', '2027-07-31'],
    walks,
    profile,
    ...user
  } = {},
) {
  const sitter = await addUser(backend, { displayName: 'Amélie Tremblay', roles: ['provider'], ...user });
  await insertProvider(backend.ctx, sitter.id, {
    bio: 'I work from home and have a fenced garden. Guests get two long park walks a day, and a spot on the sofa.',
    careDescription: 'Meals and bedtime follow your dog’s own routine.',
    homeType: 'house',
    maxDogWeightKg: 40,
    photoIds: await Promise.all([1, 2, 3].map(() => addPhoto(backend, sitter.id))),
    address: '18 Maple Grove Avenue',
    position: await findCity(backend.ctx, sitter.city),
    rates,
    walks,
    ...profile,
  });
  if (open) for (const service of Object.keys(rates)) await markDates(backend.ctx, sitter.id, service, open);
  return sitter;
}

export const addWalker = (backend, options) =>
  addSitter(backend, { displayName: 'Sam Okafor', rates: {}, walks: true, ...options });

/** An agent whose `get` and `post` use the care tool as a browser would, and resolve to `{ status, text, location }`. */
export async function addCareAgent(backend, name = 'Robin Lee') {
  const agent = await addAgent(backend.ctx, { email: createUniqueEmail('agent'), name });
  const cookie = async () => `care_session=${await startShift(backend.ctx, agent.id)}`;

  async function send(path, { headers, ...request }) {
    const response = await fetch(`${backend.apiUrl}/care${path}`, {
      ...request,
      redirect: 'manual',
      headers: { cookie: await cookie(), origin: backend.apiUrl, ...headers },
    });
    return {
      status: response.status,
      text: await response.text(),
      location: response.headers.get('location'),
    };
  }

  return {
    ...agent,
    createSessionToken: () => startShift(backend.ctx, agent.id),
    get: (path) => send(path, {}),
    post: (path, form, headers) => send(path, { method: 'POST', body: new URLSearchParams(form), headers }),
  };
}
