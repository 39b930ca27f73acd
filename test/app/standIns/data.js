import { APPLICATION_ROUTES } from './application';
import { BOOKING_ROUTES, DOG } from './bookings';
import { MESSAGE_ROUTES } from './messages';
import { PROVIDER_TOOL_ROUTES } from './providerTools';
import { SITTER_ROUTES } from './sitters';
import { TICKET_ROUTES } from './tickets';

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
  ...APPLICATION_ROUTES,
  ...BOOKING_ROUTES,
  ...MESSAGE_ROUTES,
  ...PROVIDER_TOOL_ROUTES,
  ...SITTER_ROUTES,
  ...TICKET_ROUTES,
};
