import { BOOKING_ROUTES } from '../screens/bookings/routes';
import { DOG_ROUTES } from '../screens/dogs/routes';
import { REQUEST_ROUTES } from '../screens/requests/routes';
import { SITTER_ROUTES } from '../screens/sitters/routes';
import { SUPPORT_ROUTES } from '../screens/support/routes';
import { WALK_ROUTES } from '../screens/walks/routes';

/** The screens that open above the tabs. Maps each route name to `{ path, component }`. */
export const STACK_ROUTES = {
  ...BOOKING_ROUTES,
  ...DOG_ROUTES,
  ...REQUEST_ROUTES,
  ...SITTER_ROUTES,
  ...SUPPORT_ROUTES,
  ...WALK_ROUTES,
};
