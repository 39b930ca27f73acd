import { applicationSchema, draftSchema, listingSchema } from '@maplehound/rules/schemas/application';
import {
  getApplication,
  getApprovalStatus,
  saveDraft,
  submitApplication,
  updateListing,
} from './applications.js';

export const applicationRoutes = {
  'GET /application': { access: 'provider', run: (ctx, { user }) => getApplication(ctx, user.id) },
  'GET /application/status': { access: 'provider', run: (ctx, { user }) => getApprovalStatus(ctx, user.id) },
  'PUT /application/draft': {
    access: 'provider',
    input: draftSchema,
    run: (ctx, { user, input }) => saveDraft(ctx, user.id, input),
  },
  'POST /application/submit': {
    access: 'provider',
    input: applicationSchema,
    run: (ctx, { user, input }) => submitApplication(ctx, user.id, input),
  },
  'PUT /application/listing': {
    access: 'provider',
    input: listingSchema,
    run: (ctx, { user, input }) => updateListing(ctx, user.id, input),
  },
};
