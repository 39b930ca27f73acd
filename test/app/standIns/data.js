import { BOOKING_ROUTES, DOG } from './bookings';
import { SITTER_ROUTES } from './sitters';

const TORONTO = {
  city: 'Toronto',
  province: 'ON',
  lat: 43.653,
  lng: -79.384,
  utcOffsetMinutes: -300,
  taxName: 'HST',
  taxRate: 0.13,
  walksEnabled: true,
  shortWalkCents: 2500,
  longWalkCents: 4000,
};

/** The seeded records that every screen test starts with. */
export const DATA_ROUTES = {
  'GET /health': { status: 'ok' },
  'GET /config': { supportPhone: '+18885550100', insuranceWording: 'Covers vet care.', socialIssuers: [] },
  'GET /cityconfig': [TORONTO],
  'GET /dogs': [DOG],
  ...BOOKING_ROUTES,
  ...SITTER_ROUTES,
};
