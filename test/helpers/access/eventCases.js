// One case for each socket event that a client sends, in the format of apiCases.js.
import { randomUUID } from 'node:crypto';
import { ROUTE_POSITION } from './fixture.js';

export const EVENT_CASES = {
  'message.send': {
    access: 'user',
    stranger: 404,
    build: ({ owner, chat }) => ({ caller: owner, input: chat.buildMessage('Hello', { photoId: null }) }),
  },
  'message.read': {
    access: 'user',
    stranger: 404,
    build: ({ sitter, chat }) => ({ caller: sitter, input: { ...chat.participants, sequence: 1 } }),
  },
  'walk.point': {
    access: 'provider',
    stranger: 404,
    otherParty: 404,
    build: ({ backend, owner, walker, walk }) => ({
      caller: walker,
      otherParty: owner,
      input: {
        bookingId: walk.id,
        points: [{ at: +backend.clock.now(), ...ROUTE_POSITION, afterGap: false }],
      },
    }),
  },
  'walk.event': {
    access: 'provider',
    stranger: 404,
    otherParty: 404,
    build: ({ backend, owner, walker, walk }) => ({
      caller: walker,
      otherParty: owner,
      input: {
        id: randomUUID(),
        bookingId: walk.id,
        kind: 'poo',
        at: +backend.clock.now(),
        ...ROUTE_POSITION,
        dogId: owner.dogs[0].id,
        photoId: randomUUID(),
        targetId: randomUUID(),
      },
    }),
  },
};
