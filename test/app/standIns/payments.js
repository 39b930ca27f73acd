import { STAY } from './bookings';

/** Every quote and booking has the fixed totals of STAY. */
export const PAYMENT_ROUTES = {
  'GET /cards': [{ id: 'card_1', ...STAY.card }],
  'DELETE /cards/card_1': '',
  'POST /bookings/quote': STAY,
  'POST /bookings': ({ body }) => ({ ...STAY, id: body.id }),
};

export const failNextHold = (api) =>
  api.failNext('POST /bookings', 402, { code: 'card_declined', message: 'Your card was declined.' });
