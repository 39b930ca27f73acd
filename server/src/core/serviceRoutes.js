import { runClientEvent } from './routes.js';

/** Routes that belong to no one subject. */
export const serviceRoutes = (clientEvents) => ({
  'GET /health': {
    access: 'public',
    async run(ctx) {
      await ctx.db.raw('select 1');
      return { status: 'ok' };
    },
  },

  'GET /config': {
    access: 'public',
    run: ({ settings }) => ({
      supportPhone: settings.supportPhone,
      insuranceWording: settings.insuranceWording,
      socialIssuers: settings.socialIssuers.map(({ name, issuer, clientId }) => ({ name, issuer, clientId })),
    }),
  },

  'POST /events/:name': {
    access: 'user',
    run: (ctx, { user, params, request }) =>
      runClientEvent(ctx, clientEvents, { name: params.name, user, payload: request.body }),
  },
});
