import { ticketSchema } from '@maplehound/rules/schemas/ticket';
import { raiseEmergency } from './emergencies.js';

export const ticketRoutes = {
  'POST /tickets': {
    access: 'user',
    input: ticketSchema,
    status: 201,
    run: (ctx, { user, input }) => raiseEmergency(ctx, user.id, input),
  },
};
