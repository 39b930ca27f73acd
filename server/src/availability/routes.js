import { calendarQuerySchema, calendarUpdateSchema } from '@maplehound/rules/schemas/availability';
import { walkHoursSchema } from '@maplehound/rules/schemas/walk';
import { showOpenDates } from './calendar.js';
import { listOfferedServices, showOwnCalendar, updateOwnCalendar } from './ownCalendar.js';
import { saveWalkHours, showWalkHours } from './walkHours.js';

export const availabilityRoutes = {
  'GET /providers/:id/availability': {
    access: 'user',
    input: calendarQuerySchema,
    run: (ctx, { params, input }) => showOpenDates(ctx, params.id, input.serviceType),
  },
  'GET /availability': {
    access: 'provider',
    input: calendarQuerySchema,
    run: (ctx, { user, input }) => showOwnCalendar(ctx, user, input.serviceType),
  },
  'PATCH /availability': {
    access: 'provider',
    input: calendarUpdateSchema,
    run: (ctx, { user, input }) => updateOwnCalendar(ctx, user, input),
  },
  'GET /availability/services': {
    access: 'provider',
    run: (ctx, { user }) => listOfferedServices(ctx, user),
  },
  'GET /availability/walk': { access: 'provider', run: (ctx, { user }) => showWalkHours(ctx, user.id) },
  'PUT /availability/walk': {
    access: 'provider',
    input: walkHoursSchema,
    run: (ctx, { user, input }) => saveWalkHours(ctx, user, input),
  },
};
