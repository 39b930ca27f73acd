import {
  loginSchema,
  profileChangeSchema,
  refreshSchema,
  socialSignInSchema,
} from '@maplehound/rules/schemas/account';
import { deleteAccount } from './deletion.js';
import { endSessions, refreshSession, startSession } from './sessions.js';
import { redeemCode, sendCode, spendCodeAllowance } from './signInCodes.js';
import { signInWithIdToken } from './socialSignIn.js';
import { findOrCreateUserId, showAccount, updateAccount } from './users.js';

export const accountRoutes = {
  'POST /auth/login': {
    access: 'public',
    input: loginSchema,
    async run(ctx, { input, request }) {
      const attempt = { ...input, audience: 'user', networkAddress: request.ip };
      if (input.code) {
        await redeemCode(ctx, attempt);
        return startSession(ctx, await findOrCreateUserId(ctx, input.email));
      }
      await spendCodeAllowance(ctx, attempt);
      await sendCode(ctx, attempt);
      return { sent: true };
    },
  },
  'POST /auth/social': {
    access: 'public',
    input: socialSignInSchema,
    async run(ctx, { input, request }) {
      await ctx.spend('codesForNetwork', request.ip);
      return signInWithIdToken(ctx, input);
    },
  },
  'POST /auth/refresh': {
    access: 'public',
    input: refreshSchema,
    run: (ctx, { input }) => refreshSession(ctx, input.refreshToken),
  },
  'POST /auth/logout': { access: 'user', run: (ctx, { user }) => endSessions(ctx, user.id, user.sessionId) },
  'GET /me': { access: 'user', run: (ctx, { user }) => showAccount(ctx, user.id) },
  'PATCH /me': {
    access: 'user',
    input: profileChangeSchema,
    run: (ctx, { user, input }) => updateAccount(ctx, user.id, input),
  },
  'DELETE /me': { access: 'user', run: (ctx, { user }) => deleteAccount(ctx, user.id) },
};
