import { SECOND } from '@maplehound/rules/time';
import axios from 'axios';
import { ApiError, createNetworkError } from './errors';

// Android's HTTP client has no default timeout.
const TIMEOUT_MS = 25 * SECOND;

/**
 * Creates the axios client. Calls resolve to the response body and reject with an ApiError. Two extra request
 * options: `anonymous: true` sends no token, and `asUserId` fails with 401 unless that user is signed in.
 */
export function createHttp({ apiUrl, adapter, session, connection, clock }) {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter });

  http.interceptors.request.use(async (config) => {
    if (!config.anonymous) {
      const tokens = await session.getTokens();
      config.asUserId ??= tokens?.userId;
      if (!tokens || tokens.userId !== config.asUserId) {
        throw new ApiError(401, { code: 'signed_out', message: 'Sign in to continue.' });
      }
      config.accessToken = tokens.accessToken;
      config.headers.Authorization = `Bearer ${tokens.accessToken}`;
    }
    config.sentAt = Date.now();
    return config;
  });

  // A response from a captive portal or proxy has no Server-Time header, and must not count as delivered.
  function assertApiResponse(response) {
    const serverTime = Number(response?.headers['server-time']);
    connection.isOnline.set(Boolean(serverTime));
    if (!serverTime) throw createNetworkError();
    clock.syncOffset(serverTime, response.config.sentAt);
  }

  http.interceptors.response.use(
    (response) => {
      assertApiResponse(response);
      return response.data;
    },
    async (error) => {
      if (!axios.isAxiosError(error)) throw error;
      const { response, config } = error;
      assertApiResponse(response);
      if (response.status !== 401 || config.anonymous || config.isRetry)
        throw new ApiError(response.status, response.data);
      await session.refreshTokens(config.accessToken);
      return http.request({ ...config, isRetry: true });
    },
  );
  return http;
}

export const pingServer = (http) => http.get('/health', { anonymous: true, timeout: 5 * SECOND });
