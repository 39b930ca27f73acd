// Takes bookings to a given point through the real API.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addCareAgent, addOwner, addWalker } from './people.js';

const dogIdsOf = (owner) => owner.dogs.map((dog) => dog.id);

/** Boarding from June 1 at 5 p.m. to June 4 at 10 a.m. */
export const stayInput = (owner, sitter, changes) => ({
  providerId: sitter.id,
  serviceType: 'boarding',
  dogIds: dogIdsOf(owner),
  startDate: '2027-06-01',
  startTime: '17:00',
  endDate: '2027-06-04',
  endTime: '10:00',
  ...changes,
});

/** The opening of the default walk's window: noon in Toronto, the day after the tests' clock starts. */
export const WALK_OPENS = Date.parse('2027-01-08T17:00:00Z');

export const walkInput = (owner, changes) => ({
  dogIds: dogIdsOf(owner),
  startDate: '2027-01-08',
  startTime: '12:00',
  windowHours: 2,
  durationMinutes: 30,
  address: '52 Palmerston Avenue',
  accessInstructions: 'Lockbox by the side door, code 4821',
  ...changes,
});

/** The input with what the form adds to it: an id, the card and the quoted total. */
export async function readyToSend(owner, path, input) {
  const quote = await owner.ok.post(`${path}/quote`, input);
  return { id: randomUUID(), cardId: owner.cardId, expectedTotalCents: quote.price.totalCents, ...input };
}

export const requestStay = async (owner, sitter, changes) =>
  owner.ok.post('/bookings', await readyToSend(owner, '/bookings', stayInput(owner, sitter, changes)));

export const requestWalk = async (owner, changes) =>
  owner.ok.post('/walks', await readyToSend(owner, '/walks', walkInput(owner, changes)));

export async function acceptedStay(owner, sitter, changes) {
  const { id } = await requestStay(owner, sitter, changes);
  await sitter.ok.post(`/bookings/${id}/accept`);
  return owner.ok.get(`/bookings/${id}`);
}

export const statusOf = async (person, booking) => (await person.ok.get(`/bookings/${booking.id}`)).status;

/** A matched walk, with its people. `tap(kind, at)` sends an event as the walker, by default timed now. */
export async function matchedWalk(world, { owner, walker, ...changes } = {}) {
  owner ??= await addOwner(world);
  walker ??= await addWalker(world);
  const [walk, agent] = [await requestWalk(owner, changes), await addCareAgent(world)];
  assert.equal((await agent.post(`/walks/${walk.id}/assign`, { walkerId: walker.id })).status, 303);
  const tap = (kind, at = +world.clock.now(), extra) =>
    walker.post('/events/walk.event', { id: randomUUID(), bookingId: walk.id, kind, at, ...extra });
  return { owner, walker, agent, walk, tap };
}

/** As `matchedWalk`, with the clock moved to the window and Start tapped. */
export async function startedWalk(world, options) {
  const scene = await matchedWalk(world, options);
  world.clock.set(scene.walk.start);
  assert.equal((await scene.tap('start', Date.parse(scene.walk.start))).status, 200);
  return scene;
}
