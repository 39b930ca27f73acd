import { SESSION_KEY } from '../config/storageKeys';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStore } from '../utils/store';

/**
 * Holds the tokens, `{ userId, accessToken, refreshToken }`. `fetchTokens(refreshToken)` requests new ones, and
 * `onCleared(userId)` runs when they are erased.
 */
export function createSession({ secureStore, fetchTokens, onCleared }) {
  const state = createStore({ isLoaded: false, userId: null });
  let tokens = null;
  let pendingRefresh = null;

  function setTokens(nextTokens) {
    tokens = nextTokens;
    const userId = nextTokens?.userId ?? null;
    if (!state.get().isLoaded || state.get().userId !== userId) state.set({ isLoaded: true, userId });
  }

  /** Rejects if the keychain is locked. That does not sign the user out: the next call reads it again. */
  async function getTokens() {
    if (!state.get().isLoaded) {
      const storedTokens = parseStoredJson(await secureStore.getItem(SESSION_KEY));
      if (!state.get().isLoaded) setTokens(storedTokens);
    }
    return tokens;
  }

  async function saveTokens(nextTokens) {
    setTokens(nextTokens);
    await secureStore.setItem(SESSION_KEY, JSON.stringify(nextTokens));
  }

  async function clearTokens() {
    const { userId } = state.get();
    setTokens(null);
    await Promise.all([secureStore.removeItem(SESSION_KEY), userId && onCleared(userId)]);
  }

  async function replaceTokens(staleTokens) {
    try {
      const freshTokens = await fetchTokens(staleTokens.refreshToken);
      if (tokens === staleTokens) await saveTokens(freshTokens);
    } catch (error) {
      // Only a 401 ends the session. After a network error the refresh token is still valid.
      if (error.status === 401 && tokens === staleTokens) await clearTokens();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Concurrent calls with the same `rejectedAccessToken` share one refresh request. */
  async function refreshTokens(rejectedAccessToken) {
    if (!tokens || tokens.accessToken !== rejectedAccessToken) return;
    pendingRefresh ??= replaceTokens(tokens);
    await pendingRefresh;
  }

  return { state, getTokens, saveTokens, clearTokens, refreshTokens };
}
