import { MINUTE } from '@maplehound/rules/time';
import { startSession } from '@maplehound/server/accounts/sessions';
import { apiClient } from './apiClient.js';

/** An API client for a user, which stays signed in however far the clock is moved. */
export function actAs(world, userId, apiUrl = world.apiUrl) {
  let session;
  let issuedAt = -Infinity;

  function tokens() {
    if (Math.abs(world.clock.now() - issuedAt) > 10 * MINUTE) {
      [session, issuedAt] = [startSession(world.ctx, userId), world.clock.now()];
    }
    return session;
  }

  return { ...apiClient(apiUrl, async () => (await tokens()).accessToken), tokens };
}
