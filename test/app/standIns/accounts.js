export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'alex@example.com',
  displayName: 'Alex Morgan',
  phone: '+14165550123',
  city: 'Toronto',
  postalCode: 'M5W 1E6',
  photo: null,
  mutedTopics: [],
};

export const TOKENS = { userId: USER.id, accessToken: 'access-1', refreshToken: 'refresh-1' };

/** A fixed user with `role`, or with no role if it is null. `api.failNext(route, 401 or 409)` makes a call fail. */
export const createAccountRoutes = (role) => ({
  'POST /auth/login': ({ body }) => (body.code ? TOKENS : { sent: true }),
  'POST /auth/social': TOKENS,
  'POST /auth/refresh': { userId: USER.id, accessToken: 'access-2', refreshToken: 'refresh-2' },
  'POST /auth/logout': '',
  'GET /me': { ...USER, roles: role ? [role] : [] },
  'PATCH /me': ({ body }) => ({ ...USER, roles: [role], ...body }),
  'DELETE /me': '',
});
