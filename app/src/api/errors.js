const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed API call. `status` is 0 when there was no response. `message` is user-facing text. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body?.message ?? 'Something went wrong. Try again.');
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields ?? {};
    this.body = body;
  }
}

export const createNetworkError = () =>
  new ApiError(0, {
    code: 'unreachable',
    message: 'We couldn’t reach Maplehound. Check your connection, then try again.',
  });

/** `actionLabel` completes the sentence "Connect to …". */
export const createOfflineError = (actionLabel) =>
  new ApiError(0, {
    code: 'offline',
    message: `You’re offline, so nothing was sent. Connect to ${actionLabel}.`,
  });

/** True for a 4xx `status` that a retry cannot change. */
export const isPermanentError = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
