import { randomUUID } from 'node:crypto';
import { MINUTE } from '@maplehound/rules/time';
import { startSession } from '@maplehound/server/accounts/sessions';
import { createApiClient } from './apiClient.js';

const TOKEN_MAX_AGE_MS = 10 * MINUTE;

/** An API client for `userId`. It starts a new session whenever the clock has moved past its token's age. */
export function createUserClient(backend, userId, apiUrl = backend.apiUrl) {
  let tokensPromise;
  let issuedAt = -Infinity;

  function getTokens() {
    if (Math.abs(backend.clock.now() - issuedAt) > TOKEN_MAX_AGE_MS) {
      tokensPromise = startSession(backend.ctx, userId);
      issuedAt = backend.clock.now();
    }
    return tokensPromise;
  }

  return { ...createApiClient(apiUrl, async () => (await getTokens()).accessToken), getTokens };
}

/** Adds the `id`, `cardId` and quoted `expectedTotalCents` to `input`. `path` is '/bookings' or '/walks'. */
export async function buildRequestBody(owner, path, input) {
  const quote = await owner.ok.post(`${path}/quote`, input);
  return { id: randomUUID(), cardId: owner.cardId, expectedTotalCents: quote.price.totalCents, ...input };
}

export const createBooking = async (owner, path, input) =>
  owner.ok.post(path, await buildRequestBody(owner, path, input));
