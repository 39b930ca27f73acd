// Booking fixtures, created through the real API.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createBooking } from '../../dev/userClient.js';
import { addCareAgent, addOwner, addWalker } from './users.js';

export { buildRequestBody } from '../../dev/userClient.js';

/** The start of the default walk's window: noon in Toronto, one day after TEST_START. */
export const WALK_WINDOW_START = Date.parse('2027-01-08T17:00:00Z');

const getDogIds = (owner) => owner.dogs.map((dog) => dog.id);

/** Defaults to boarding from June 1 at 17:00 to June 4 at 10:00. */
export const buildStayInput = (owner, sitter, overrides) => ({
  providerId: sitter.id,
  serviceType: 'boarding',
  dogIds: getDogIds(owner),
  startDate: '2027-06-01',
  startTime: '17:00',
  endDate: '2027-06-04',
  endTime: '10:00',
  ...overrides,
});

export const buildWalkInput = (owner, overrides) => ({
  dogIds: getDogIds(owner),
  startDate: '2027-01-08',
  startTime: '12:00',
  windowHours: 2,
  durationMinutes: 30,
  address: '52 Palmerston Avenue',
  accessInstructions: 'Lockbox by the side door, code 4821',
  ...overrides,
});

export const requestStay = (owner, sitter, overrides) =>
  createBooking(owner, '/bookings', buildStayInput(owner, sitter, overrides));

export const requestWalk = (owner, overrides) =>
  createBooking(owner, '/walks', buildWalkInput(owner, overrides));

export async function createAcceptedStay(owner, sitter, overrides) {
  const { id } = await requestStay(owner, sitter, overrides);
  await sitter.ok.post(`/bookings/${id}/accept`);
  return owner.ok.get(`/bookings/${id}`);
}

export const getStatus = async (user, booking) => (await user.ok.get(`/bookings/${booking.id}`)).status;

/** The result's `sendWalkEvent(kind, at?, fields?)` posts a walk event as the walker. `at` defaults to now. */
export async function createMatchedWalk(backend, { owner, walker, ...overrides } = {}) {
  owner ??= await addOwner(backend);
  walker ??= await addWalker(backend);
  const walk = await requestWalk(owner, overrides);
  const agent = await addCareAgent(backend);
  assert.equal((await agent.post(`/walks/${walk.id}/assign`, { walkerId: walker.id })).status, 303);
  const sendWalkEvent = (kind, at = +backend.clock.now(), fields) =>
    walker.post('/events/walk.event', { id: randomUUID(), bookingId: walk.id, kind, at, ...fields });
  return { owner, walker, agent, walk, sendWalkEvent };
}

/** Like `createMatchedWalk`, then sets the clock to the window's start and sends the 'start' event. */
export async function createStartedWalk(backend, options) {
  const fixture = await createMatchedWalk(backend, options);
  backend.clock.set(fixture.walk.start);
  assert.equal((await fixture.sendWalkEvent('start', Date.parse(fixture.walk.start))).status, 200);
  return fixture;
}
