import { DOG, STAY } from './bookings';

const CALENDAR = {
  from: '2027-01-08',
  to: '2028-01-08',
  open: ['2027-01-11', '2027-01-12'],
  blocked: ['2027-01-13'],
  booked: ['2027-01-14', '2027-01-15'],
};

export const PAYOUT = {
  id: '00000000-0000-4000-8000-000000000040',
  bookingId: STAY.id,
  bookingStatus: 'completed',
  serviceType: 'boarding',
  dogs: [DOG],
  ownerName: 'Alex M.',
  startDate: '2027-01-04',
  endDate: '2027-01-07',
  amountCents: 21000,
  status: 'pending',
  waitingFor: 'dueDate',
  failureReason: null,
  due: '2027-01-09T10:00:00-05:00',
  paid: null,
};

export const PAYOUT_PAGE = {
  items: [PAYOUT],
  nextCursor: null,
  totals: { earnedCents: 248000, pendingCents: 21000, paidCents: 227000, failedCents: 0 },
};

export const PROVIDER_TOOL_ROUTES = {
  'GET /availability/services': ['boarding', 'daycare', 'walk'].map((serviceType) => ({
    serviceType,
    hasAvailability: true,
  })),
  'GET /availability': CALENDAR,
  'PATCH /availability': CALENDAR,
  'GET /availability/walk': { slots: [{ weekday: 1, startTime: '09:00', endTime: '13:00' }], datesOff: [] },
  'GET /payouts': PAYOUT_PAGE,
  'GET /payouts/bank': { label: 'Chequing ending 6789' },
};
