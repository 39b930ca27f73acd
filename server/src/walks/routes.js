import { EVENTS } from '@maplehound/rules/events';
import { walkQuoteSchema, walkRequestSchema } from '@maplehound/rules/schemas/booking';
import { walkEventSchema, walkPointsSchema } from '@maplehound/rules/schemas/walk';
import { quoteRequest } from '../bookings/requests.js';
import { recordEvent, recordPoints } from './recording.js';
import { draftWalk, requestWalk } from './requests.js';
import { relayEvent, relayPoints, showWalk } from './views.js';

export const walkRoutes = {
  'POST /walks/quote': {
    access: 'owner',
    input: walkQuoteSchema,
    run: (ctx, { user, input }) => quoteRequest(ctx, user, input, draftWalk),
  },
  'POST /walks': {
    access: 'owner',
    input: walkRequestSchema,
    status: 201,
    run: (ctx, { user, input }) => requestWalk(ctx, user, input),
  },
  'GET /walks/:id': { access: 'user', run: (ctx, { user, params }) => showWalk(ctx, user.id, params.id) },
};

export const walkEvents = {
  [EVENTS.walkPoint]: {
    access: 'provider',
    input: walkPointsSchema,
    run: (ctx, { user, input }) => recordPoints(ctx, user.id, input),
  },
  [EVENTS.walkEvent]: {
    access: 'provider',
    input: walkEventSchema,
    run: (ctx, { user, input }) => recordEvent(ctx, user.id, input),
  },
};

export const walkRelays = { [EVENTS.walkPoint]: relayPoints, [EVENTS.walkEvent]: relayEvent };
