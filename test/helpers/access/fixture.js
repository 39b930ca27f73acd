// The records that the access cases act on, and the callers who must not reach them.
import { randomUUID } from 'node:crypto';
import { createAcceptedStay, createMatchedWalk, requestStay } from '../bookings.js';
import { buildChat } from '../messages.js';
import { addCareAgent, addOwner, addSitter, addUser, addWalker } from '../users.js';

export const BOTH_ROLES = { roles: ['owner', 'provider'] };
export const ROUTE_POSITION = { lat: 43.651234, lng: -79.411234 };
const SITTER_POSITION = { lat: 43.667891, lng: -79.397891 };
const SITTER_ADDRESS = '91 Hidden Garden Lane';

/** Creates a matched walk, then sends a walk event of each of `kinds`. */
export async function createWalkWithEvents(backend, kinds, options) {
  // The window opens 15 minutes after TEST_START, so the walk can start without moving the clock.
  const fixture = await createMatchedWalk(backend, {
    startDate: '2027-01-07',
    startTime: '10:15',
    ...options,
  });
  for (const kind of kinds) {
    await fixture.walker.ok.post('/events/walk.event', {
      id: randomUUID(),
      bookingId: fixture.walk.id,
      kind,
      at: +backend.clock.now(),
      ...ROUTE_POSITION,
    });
  }
  return fixture;
}

/** Both parties have both roles, so that a refusal shows a check of the booking and not of the role. */
export async function createRequestedStay(backend) {
  const [owner, sitter] = await Promise.all([addOwner(backend, BOTH_ROLES), addSitter(backend, BOTH_ROLES)]);
  return { owner, sitter, stay: await requestStay(owner, sitter) };
}

async function addStranger(backend) {
  const stranger = await addSitter(backend, { ...BOTH_ROLES, walks: true, displayName: 'Casey Stranger' });
  await backend.processor.addCard(stranger.id, 'mastercard');
  return stranger;
}

export async function createAccessFixture(backend) {
  const [owner, sitter, walker, stranger, agent] = await Promise.all([
    addOwner(backend, {
      ...BOTH_ROLES,
      phone: '+14165550171',
      dogs: [{ name: 'Biscuit', medicalNotes: 'Insulin at noon' }],
    }),
    addSitter(backend, {
      ...BOTH_ROLES,
      phone: '+14165550172',
      profile: { address: SITTER_ADDRESS, position: SITTER_POSITION },
    }),
    addWalker(backend, { ...BOTH_ROLES, phone: '+14165550173' }),
    addStranger(backend),
    addCareAgent(backend),
  ]);
  await backend.processor.addBank(walker.id);
  const stay = await createAcceptedStay(owner, sitter);
  const { walk: pastWalk } = await createWalkWithEvents(backend, ['start', 'end'], { owner, walker });
  await owner.ok.post('/reviews', { bookingId: pastWalk.id, rating: 5, text: 'Right on time.' });
  const { walk } = await createWalkWithEvents(backend, ['start', 'pee'], { owner, walker });
  const chat = buildChat(owner, sitter);
  await owner.ok.post('/events/message.send', chat.buildMessage('The spare key is under the pot'));
  const ticket = await owner.ok.post('/tickets', { priority: 'emergency', bookingId: walk.id });

  return {
    ...{ backend, owner, sitter, walker, stranger, agent, stay, walk, chat, ticket },
    /** Keyed by the role that the user lacks. */
    usersWithoutRole: {
      owner: await addUser(backend, { roles: ['provider'] }),
      provider: await addUser(backend, { roles: ['owner'] }),
    },
    /** Each `text` may appear only in a response to one of its `readers`. */
    privateValues: [
      ...[owner, sitter, walker].flatMap((user) => [
        { text: user.email, readers: [user] },
        { text: user.phone, readers: [user] },
      ]),
      { text: owner.cardId, readers: [owner] },
      { text: ticket.id, readers: [owner] },
      { text: String(SITTER_POSITION.lat), readers: [sitter] },
      { text: 'Chequing ending 6789', readers: [walker] },
      { text: stay.id, readers: [owner, sitter] },
      { text: SITTER_ADDRESS, readers: [owner, sitter] },
      { text: 'The spare key', readers: [owner, sitter] },
      { text: walk.id, readers: [owner, walker] },
      { text: pastWalk.id, readers: [owner, walker] },
      { text: '52 Palmerston Avenue', readers: [owner, walker] },
      { text: 'Lockbox by the side door', readers: [owner, walker] },
      { text: String(ROUTE_POSITION.lat), readers: [owner, walker] },
      { text: owner.id, readers: [owner, sitter, walker] },
      { text: 'Insulin at noon', readers: [owner, sitter, walker] },
    ],
  };
}
