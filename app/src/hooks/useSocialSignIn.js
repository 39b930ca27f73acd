import { useQuery, useQueryClient } from '@tanstack/react-query';
import { verifyIdToken } from '../api/account';
import { useRuntime } from '../context/runtime';
import { useApiMutation } from './server';

const formatIssuerError = ({ name }, error) =>
  error.code === 'ERR_WEB_BROWSER_BLOCKED'
    ? 'Your browser blocked the sign-in window. Allow pop-ups for this site, then try again.'
    : `We couldn’t sign you in with ${name}. Try again, or use an email code.`;

/** Returns a mutation that signs in through `issuerConfig`, an entry of GET /config's `socialIssuers`. */
export function useSocialSignIn(issuerConfig) {
  const { session } = useRuntime();
  const queryClient = useQueryClient();
  const requestOptions = {
    queryKey: ['authRequest', issuerConfig],
    queryFn: async () => (await import('../api/openId')).createAuthRequest(issuerConfig),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    retry: false,
  };
  // Prepared before the press, because browsers block a popup that opens after a network round trip.
  useQuery(requestOptions);

  async function promptUser() {
    try {
      return await (await queryClient.fetchQuery(requestOptions)).promptUser();
    } catch (error) {
      throw new Error(formatIssuerError(issuerConfig, error), { cause: error });
    } finally {
      // The next attempt needs a new state, nonce and code verifier.
      queryClient.invalidateQueries({ queryKey: requestOptions.queryKey });
    }
  }

  return useApiMutation('sign in', async (http) => {
    const credentials = await promptUser();
    if (credentials) await session.saveTokens(await verifyIdToken(http, credentials));
  });
}
