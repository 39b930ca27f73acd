import { stayQuoteSchema } from '@maplehound/rules/schemas/booking';
import { walkHoursSchema } from '@maplehound/rules/schemas/walk';
import { showOpenDates } from './calendar.js';
import { saveWalkHours, showWalkHours } from './walkHours.js';

export const availabilityRoutes = {
  'GET /providers/:id/availability': {
    access: 'user',
    input: stayQuoteSchema.pick(['serviceType']),
    run: (ctx, { params, input }) => showOpenDates(ctx, params.id, input.serviceType),
  },
  'GET /availability/walk': { access: 'provider', run: (ctx, { user }) => showWalkHours(ctx, user.id) },
  'PUT /availability/walk': {
    access: 'provider',
    input: walkHoursSchema,
    run: (ctx, { user, input }) => saveWalkHours(ctx, user, input),
  },
};
