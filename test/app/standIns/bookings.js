import { SITTER } from './sitters';

export const DOG = {
  id: '00000000-0000-4000-8000-000000000010',
  name: 'Biscuit',
  breed: 'Beagle',
  birthDate: '2022-04-09',
  weightKg: 12,
  sex: 'male',
  fixed: true,
  notes: '',
  medicalNotes: '',
  photo: null,
};

export const STAY = {
  id: '00000000-0000-4000-8000-000000000011',
  serviceType: 'boarding',
  status: 'requested',
  side: 'owner',
  city: 'Toronto',
  durationMinutes: null,
  units: 3,
  dogs: [DOG],
  dogPhoto: null,
  other: { id: SITTER.id, name: SITTER.name, photo: SITTER.photo },
  start: '2027-06-01T17:00:00-04:00',
  end: '2027-06-04T10:00:00-04:00',
  expires: '2027-01-09T09:00:00-05:00',
  fullRefundEnds: '2027-05-30T17:00:00-04:00',
  notes: '',
  insuranceRef: 'MH-2027-000000000011',
  history: [{ status: 'requested', by: 'system', at: '2027-01-08T09:00:00-05:00' }],
  isConfirming: false,
  matchIsLate: false,
  cancellation: { basis: 'notCharged', refundCents: 18645 },
  canRaiseEmergency: true,
  canReview: false,
  review: null,
  totalCents: 18645,
  earningsCents: 15000,
  price: {
    units: 3,
    dogCount: 1,
    rateCents: 5000,
    extraDogRateCents: 2000,
    subtotalCents: 15000,
    feeCents: 1500,
    taxName: 'HST',
    taxCents: 2145,
    totalCents: 18645,
  },
  card: { brand: 'Visa', last4: '4242' },
  money: { heldCents: 18645, releasedCents: 0, chargedCents: 0, refundedCents: 0, refundOwedCents: 0 },
};

/** A matched walk as its walker sees it. Its window opens at the tests' start time. */
export const WALK = {
  ...STAY,
  id: '00000000-0000-4000-8000-000000000012',
  serviceType: 'walk',
  status: 'matched',
  side: 'provider',
  durationMinutes: 30,
  units: 1,
  start: '2027-01-08T12:00:00-05:00',
  end: '2027-01-08T14:00:00-05:00',
  expires: null,
};

/** A walk in progress as its owner sees it. */
export const LIVE_WALK = {
  ...WALK,
  id: '00000000-0000-4000-8000-000000000013',
  status: 'in_progress',
  side: 'owner',
  cancellation: null,
};

const STARTED_AT = Date.parse('2027-01-08T16:58:00Z');
export const WALK_RECORD = {
  bookingId: LIVE_WALK.id,
  utcOffsetMinutes: -300,
  routeHidden: false,
  startedAt: STARTED_AT,
  endedAt: null,
  lastSignalAt: STARTED_AT + 90_000,
  distanceM: 111,
  points: [
    { at: STARTED_AT, lat: 43.652, lng: -79.41 },
    { at: STARTED_AT + 90_000, lat: 43.653, lng: -79.41 },
  ],
  events: [
    {
      id: 'event-1',
      kind: 'start',
      at: STARTED_AT,
      lat: null,
      lng: null,
      dogId: null,
      photo: null,
      distanceM: null,
    },
  ],
};

const BOOKING_LISTS = {
  upcoming: [STAY],
  requests: [{ ...STAY, side: 'provider' }],
  confirmed: [WALK],
  past: [],
};

export const BOOKING_ROUTES = {
  'GET /bookings': ({ config }) => ({ items: BOOKING_LISTS[config.params.view], nextCursor: null }),
  [`GET /bookings/${STAY.id}`]: STAY,
  [`GET /bookings/${STAY.id}/access`]: { visible: false },
  [`GET /bookings/${WALK.id}`]: WALK,
  [`GET /bookings/${WALK.id}/access`]: {
    visible: true,
    address: '52 Palmerston Avenue',
    accessInstructions: 'Lockbox 4821',
    keepUntil: Date.parse('2027-01-08T21:30:00Z'),
  },
  [`GET /bookings/${LIVE_WALK.id}`]: LIVE_WALK,
  [`GET /walks/${LIVE_WALK.id}`]: WALK_RECORD,
  'POST /events/walk.event': {},
  'POST /events/walk.point': {},
};
