import { hash, randomUUID } from 'node:crypto';

/** Resolves to a valid body for POST /auth/social. `claims` overrides the claims of its ID token. */
export async function buildSocialInput(issuer, email, claims) {
  const nonce = randomUUID();
  const idToken = await issuer.signIdToken(email, { nonce: hash('sha256', nonce), ...claims });
  return { issuer: issuer.config.issuer, idToken, nonce };
}
