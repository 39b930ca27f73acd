import { later } from '@maplehound/rules/time';
import * as yup from 'yup';
import { inTransaction } from '../core/database.js';
import { Refusal } from '../core/errors.js';
import { REPLAY_WINDOW_MS, createInvalidTokenError, verifyIdToken } from './idTokens.js';
import { startSession } from './sessions.js';
import { findOrCreateUserId } from './users.js';

// Validated before lower-casing, which maps some non-ASCII letters onto another user's address.
const verifiedEmailSchema = yup
  .object({
    email: yup.string().email().max(254).required(),
    // Some issuers send the boolean as a string.
    email_verified: yup.mixed().oneOf([true, 'true']).required(),
  })
  .strict();

function requireVerifiedEmail(claims) {
  if (verifiedEmailSchema.isValidSync(claims)) return claims.email.toLowerCase();
  throw new Refusal(
    403,
    'email_unverified',
    'That account has no verified email address. Sign in with an email code instead.',
  );
}

async function consumeNonce(ctx, nonceHash) {
  const now = ctx.clock.now();
  await ctx.db('usedSocialNonces').where('expiresAt', '<', now).delete();
  const insertedRows = await ctx
    .db('usedSocialNonces')
    .insert({ nonceHash, expiresAt: later(now, REPLAY_WINDOW_MS) }, 'nonceHash')
    .onConflict('nonceHash')
    .ignore();
  if (insertedRows.length === 0) throw createInvalidTokenError();
}

/** A known identity keeps its account, even if its address at the issuer has changed. */
async function findOrLinkUserId(tx, claims) {
  const identity = { issuer: claims.iss, authSubject: claims.sub };
  const knownIdentity = await tx.db('identities').where(identity).first();
  if (knownIdentity) return knownIdentity.userId;

  const userId = await findOrCreateUserId(tx, requireVerifiedEmail(claims));
  await tx
    .db('identities')
    .insert({ ...identity, userId })
    .onConflict()
    .ignore();
  return userId;
}

/** Resolves to session tokens. `input` is `{ issuer, idToken, nonce }`, and works once. */
export async function signInWithIdToken(ctx, input) {
  const claims = await verifyIdToken(ctx, input);
  await consumeNonce(ctx, claims.nonce);
  return inTransaction(ctx, async (tx) => startSession(tx, await findOrLinkUserId(tx, claims)));
}
