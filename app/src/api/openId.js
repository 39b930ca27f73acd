// The OpenID Connect authorization code flow with PKCE. Imported lazily, because only Welcome uses it.
import { exchangeCodeAsync, fetchDiscoveryAsync, loadAsync, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/**
 * Prepares one sign-in attempt. The result's `promptUser()` opens the issuer's page, and resolves to the body of
 * POST /auth/social, or to null if the user cancels.
 */
export async function createAuthRequest({ issuer, clientId }) {
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const nonce = randomUUID();
  const extraParams = { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
  const request = await loadAsync(
    { clientId, redirectUri, scopes: ['openid', 'email'], usePKCE: true, extraParams },
    discovery,
  );

  async function promptUser() {
    const { type, error, params } = await request.promptAsync(discovery);
    if (error && error.code !== 'access_denied') throw error;
    if (type !== 'success') return null;
    const { idToken } = await exchangeCodeAsync(
      { clientId, redirectUri, code: params.code, extraParams: { code_verifier: request.codeVerifier } },
      discovery,
    );
    return { issuer, idToken, nonce };
  }

  return { promptUser };
}
