// Like the app, these clients repeat the same request after a network error, a 401, a 429 or a 5xx.
import { setTimeout as delay } from 'node:timers/promises';
import { createApiClient } from '../../dev/apiClient.js';

const MIN_BACKOFF_MS = 50;
const MAX_BACKOFF_MS = 1000;
const NETWORK_ERROR = { status: 0 };

const isRetryable = (status) => status >= 500 || [0, 401, 429].includes(status);

/** Calls `sendRequest` until its `{ status }` is final. `label` identifies the request in a violation. */
export async function retryRequest(run, label, sendRequest) {
  for (let backoffMs = MIN_BACKOFF_MS; ; backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS)) {
    run.signal.throwIfAborted();
    const response = await sendRequest().catch(() => NETWORK_ERROR);
    if (!isRetryable(response.status)) {
      await run.recordStep();
      return response;
    }
    if (response.status === 500) run.report.addViolation('fault answered with 500 instead of 503', label);
    run.report.addCount('effects', `client retries after ${response.status || 'a network error'}`);
    await delay(backoffMs);
  }
}

/** A client for one attempt as `user`, on the next live process. */
export const createAttemptClient = (run, user) =>
  createApiClient(run.cluster.getNextUrl(), async () => (await user.getTokens()).accessToken);

export const postAsUser = (run, user, path, body) =>
  retryRequest(run, path, async () => createAttemptClient(run, user).post(path, body));

export const postAsAgent = (run, path, form) =>
  retryRequest(run, path, async () => {
    const response = await fetch(`${run.cluster.getNextUrl()}/care${path}`, {
      method: 'POST',
      redirect: 'manual',
      headers: {
        cookie: `care_session=${await run.agent.createSessionToken()}`,
        origin: run.backend.settings.publicUrl,
      },
      body: new URLSearchParams(form),
    });
    return { status: response.status, body: await response.text() };
  });
