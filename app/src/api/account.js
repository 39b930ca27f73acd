import { SECOND } from '@maplehound/rules/time';

const ANONYMOUS = { anonymous: true };

export const requestSignInCode = (http, { email }) => http.post('/auth/login', { email }, ANONYMOUS);
export const verifySignInCode = (http, { email, code }) =>
  http.post('/auth/login', { email, code }, ANONYMOUS);
export const verifyIdToken = (http, credentials) => http.post('/auth/social', credentials, ANONYMOUS);
export const refreshTokens = (http, refreshToken) => http.post('/auth/refresh', { refreshToken }, ANONYMOUS);
export const revokeSession = (http) => http.post('/auth/logout', {}, { timeout: 5 * SECOND });
export const fetchMe = (http) => http.get('/me');
export const updateMe = (http, changes) => http.patch('/me', changes);
export const deleteMe = (http) => http.delete('/me');
export const fetchCities = (http) => http.get('/cityconfig', ANONYMOUS);
export const fetchConfig = (http) => http.get('/config', ANONYMOUS);
