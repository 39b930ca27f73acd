import { notFound } from '../core/errors.js';
import { cardSetupLink, findCard, listCards, removeCard } from './cards.js';

export const paymentRoutes = {
  'GET /cards': { access: 'owner', run: (ctx, { user }) => listCards(ctx, user.id) },
  'GET /cards/setup-link': {
    access: 'owner',
    run: async (ctx, { user }) => ({ url: await cardSetupLink(ctx, user.id) }),
  },
  'DELETE /cards/:reference': {
    access: 'owner',
    async run(ctx, { user, params }) {
      if (!(await findCard(ctx, user.id, params.reference))) throw notFound('card');
      await removeCard(ctx, user.id, params.reference);
    },
  },
};
