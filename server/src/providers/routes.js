import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import * as yup from 'yup';
import { showProvider } from './profiles.js';
import { searchProviders } from './search.js';

const searchSchema = yup.object({ serviceType: yup.string().oneOf(STAY_SERVICES).default('boarding') });

export const providerRoutes = {
  'GET /providers/search': {
    access: 'owner',
    input: searchSchema,
    run: (ctx, { user, input }) => searchProviders(ctx, user, input),
  },
  'GET /providers/:id': { access: 'user', run: (ctx, { params }) => showProvider(ctx, params.id) },
};
