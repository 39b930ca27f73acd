import { notFound } from '../core/errors.js';
import { cursorQuerySchema } from '../core/paging.js';
import { createBankSetupLink, showBankAccount } from './bankAccounts.js';
import { cardSetupLink, findCard, listCards, removeCard } from './cards.js';
import { listPayouts } from './payoutViews.js';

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
  'GET /payouts': {
    access: 'provider',
    input: cursorQuerySchema,
    run: (ctx, { user, input }) => listPayouts(ctx, user.id, input),
  },
  'GET /payouts/bank': { access: 'provider', run: (ctx, { user }) => showBankAccount(ctx, user.id) },
  'GET /payouts/setup-link': {
    access: 'provider',
    run: async (ctx, { user }) => ({ url: await createBankSetupLink(ctx, user.id) }),
  },
};
