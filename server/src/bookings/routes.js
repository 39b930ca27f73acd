import {
  accessSchema,
  bookingListSchema,
  cancelSchema,
  stayQuoteSchema,
  stayRequestSchema,
} from '@maplehound/rules/schemas/booking';
import { changeAccess, showAccess } from './access.js';
import { cancelBooking } from './cancelling.js';
import { placeRequest, quoteRequest } from './requests.js';
import { acceptStay, declineStay, draftStay } from './stays.js';
import { listBookings, showBooking } from './views.js';

/** Does `act` to the booking, then answers with the booking as it now stands. */
const thenShow =
  (act) =>
  async (ctx, { user, params, input }) => {
    await act(ctx, user.id, params.id, input);
    return showBooking(ctx, user.id, params.id);
  };

export const bookingRoutes = {
  'GET /bookings': {
    access: 'user',
    input: bookingListSchema,
    run: (ctx, { user, input }) => listBookings(ctx, user.id, input),
  },
  'POST /bookings/quote': {
    access: 'owner',
    input: stayQuoteSchema,
    run: (ctx, { user, input }) => quoteRequest(ctx, user, input, draftStay),
  },
  'POST /bookings': {
    access: 'owner',
    input: stayRequestSchema,
    status: 201,
    run: (ctx, { user, input }) => placeRequest(ctx, user, input, draftStay),
  },
  'GET /bookings/:id': {
    access: 'user',
    run: (ctx, { user, params }) => showBooking(ctx, user.id, params.id),
  },
  'POST /bookings/:id/accept': { access: 'provider', run: thenShow(acceptStay) },
  'POST /bookings/:id/decline': { access: 'provider', run: thenShow(declineStay) },
  'POST /bookings/:id/cancel': { access: 'user', input: cancelSchema, run: thenShow(cancelBooking) },
  'GET /bookings/:id/access': {
    access: 'user',
    run: (ctx, { user, params }) => showAccess(ctx, user.id, params.id),
  },
  'PUT /bookings/:id/access': {
    access: 'owner',
    input: accessSchema,
    run: (ctx, { user, params, input }) => changeAccess(ctx, user.id, params.id, input),
  },
};
