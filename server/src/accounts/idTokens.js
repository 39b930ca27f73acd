// Verifies OpenID Connect ID tokens against the issuers in `settings.socialIssuers`.
import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal, unavailable } from '../core/errors.js';

const DISCOVERY_TIMEOUT_MS = 5 * SECOND;
const MAX_TOKEN_AGE_MS = 10 * MINUTE;
const CLOCK_TOLERANCE_MS = 30 * SECOND;
const SIGNING_ALGORITHMS = ['RS256', 'PS256', 'ES256', 'EdDSA'];

/** A token that is valid now is rejected as too old after this duration, whatever its `exp`. */
export const REPLAY_WINDOW_MS = MAX_TOKEN_AGE_MS + 2 * CLOCK_TOLERANCE_MS + SECOND;

const keySets = new WeakMap();

export const createInvalidTokenError = () =>
  new Refusal(401, 'invalid_token', 'We couldn’t confirm that sign-in. Try again, or use an email code.');

async function discoverKeySet(issuer) {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`OpenID discovery returned status ${response.status}.`);
  return createRemoteJWKSet(new URL((await response.json()).jwks_uri));
}

/** Rejects with a 503 if the issuer's keys cannot be fetched, so that an outage is not reported as a bad token. */
async function getSigningKey(ctx, issuerConfig, header) {
  try {
    if (!keySets.has(issuerConfig)) keySets.set(issuerConfig, await discoverKeySet(issuerConfig.issuer));
    return await keySets.get(issuerConfig)(header);
  } catch (error) {
    if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
      throw error;
    ctx.log.warn({ err: error, issuer: issuerConfig.issuer }, 'Failed to fetch the issuer’s signing keys');
    throw unavailable(
      'issuer_unavailable',
      `${issuerConfig.name} isn’t answering. Try again, or use an email code.`,
    );
  }
}

/**
 * Resolves to the claims of `idToken`. Its `nonce` claim must be the SHA-256 hex digest of `nonce`, which only
 * the app that started the sign-in has, so a leaked token is not enough to sign in.
 */
export async function verifyIdToken(ctx, { issuer, idToken, nonce }) {
  const issuerConfig = ctx.settings.socialIssuers.find((candidate) => candidate.issuer === issuer);
  if (!issuerConfig) throw createInvalidTokenError();

  const { payload: claims } = await jwtVerify(idToken, (header) => getSigningKey(ctx, issuerConfig, header), {
    issuer,
    audience: issuerConfig.clientId,
    algorithms: SIGNING_ALGORITHMS,
    requiredClaims: ['sub', 'exp'],
    currentDate: ctx.clock.now(),
    maxTokenAge: MAX_TOKEN_AGE_MS / SECOND,
    clockTolerance: CLOCK_TOLERANCE_MS / SECOND,
  }).catch((error) => {
    throw error instanceof errors.JOSEError ? createInvalidTokenError() : error;
  });

  // `aud` may list several clients. `azp` then names the one that the token was issued to.
  const isForOtherClient = claims.azp !== undefined && claims.azp !== issuerConfig.clientId;
  if (isForOtherClient || claims.nonce !== hash('sha256', nonce)) throw createInvalidTokenError();
  return claims;
}
