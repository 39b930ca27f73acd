import { searchQuerySchema } from '@maplehound/rules/schemas/search';
import { cursorQuerySchema } from '../core/paging.js';
import { showProvider } from './profiles.js';
import { listProviderReviews } from './reviewList.js';
import { listMapPins, searchProviders } from './search.js';

export const providerRoutes = {
  'GET /providers/search': {
    access: 'owner',
    input: searchQuerySchema,
    run: (ctx, { user, input }) => searchProviders(ctx, user, input),
  },
  'GET /providers/search/pins': {
    access: 'owner',
    input: searchQuerySchema,
    run: (ctx, { user, input }) => listMapPins(ctx, user, input),
  },
  'GET /providers/:id': { access: 'user', run: (ctx, { params }) => showProvider(ctx, params.id) },
  'GET /providers/:id/reviews': {
    access: 'user',
    input: cursorQuerySchema,
    run: (ctx, { params, input }) => listProviderReviews(ctx, params.id, input.cursor),
  },
};
