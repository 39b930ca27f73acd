import { LIVE_WALK, STAY } from './bookings';

export const OPEN_TICKET = {
  id: '00000000-0000-4000-8000-000000000071',
  bookingId: STAY.id,
  priority: 'normal',
  body: 'What if we are late for pick-up?',
  status: 'open',
  answer: null,
  createdAt: '2027-01-08T16:00:00.000Z',
  resolvedAt: null,
};

export const RESOLVED_EMERGENCY = {
  id: '00000000-0000-4000-8000-000000000072',
  bookingId: LIVE_WALK.id,
  priority: 'emergency',
  body: '',
  status: 'resolved',
  answer: 'Biscuit is home and well.',
  createdAt: '2027-01-07T16:00:00.000Z',
  resolvedAt: '2027-01-07T16:20:00.000Z',
};

export const TICKET_ROUTES = {
  'GET /tickets': { items: [OPEN_TICKET, RESOLVED_EMERGENCY], nextCursor: null },
  'GET /tickets/bookings': [LIVE_WALK, STAY],
  'POST /tickets': OPEN_TICKET,
};
