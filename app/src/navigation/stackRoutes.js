import { APPLICATION_ROUTES } from '../screens/application/routes';
import { BOOKING_ROUTES } from '../screens/bookings/routes';
import { DOG_ROUTES } from '../screens/dogs/routes';
import { MESSAGE_ROUTES } from '../screens/messages/routes';
import { NOTICE_ROUTES } from '../screens/notices/routes';
import { PAYOUT_ROUTES } from '../screens/payouts/routes';
import { REQUEST_ROUTES } from '../screens/requests/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { SITTER_ROUTES } from '../screens/sitters/routes';
import { SUPPORT_ROUTES } from '../screens/support/routes';
import { WALK_ROUTES } from '../screens/walks/routes';

/**
 * The screens that open above the tabs. Maps each route name to `{ path, component, parentTab?, role? }`.
 * `parentTab` is the tab beneath the screen when a link opens it, by default Home. `role` is the role that the
 * account must have.
 */
export const STACK_ROUTES = {
  ...APPLICATION_ROUTES,
  ...BOOKING_ROUTES,
  ...DOG_ROUTES,
  ...MESSAGE_ROUTES,
  ...NOTICE_ROUTES,
  ...PAYOUT_ROUTES,
  ...REQUEST_ROUTES,
  ...SETTINGS_ROUTES,
  ...SITTER_ROUTES,
  ...SUPPORT_ROUTES,
  ...WALK_ROUTES,
};
