import { USER } from './standIns/accounts';
import { createDevice } from './support/device';

function launchDevice() {
  const device = createDevice();
  return { api: device.api, ...device.launchRuntime() };
}

test('requests carry the stored access token', async () => {
  const { api, http } = launchDevice();
  await http.get('/me');
  expect(api.getRequests('GET /me')[0].config.headers.Authorization).toBe('Bearer access-1');
});

test('parallel 401 responses share one refresh, and are retried with the new token', async () => {
  const { api, http } = launchDevice();
  api.failNext('GET /me', 401);
  api.failNext('GET /dogs', 401);
  await Promise.all([http.get('/me'), http.get('/dogs')]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(api.getRequests('GET /dogs')[1].config.headers.Authorization).toBe('Bearer access-2');
});

test('a 401 from the refresh ends the session', async () => {
  const { api, http, session, services } = launchDevice();
  api.failNext('GET /me', 401);
  api.failNext('POST /auth/refresh', 401);

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(session.state.get().userId).toBeNull();
  expect(await services.secureStore.getAllKeys()).toEqual([]);
});

test('a 503 from the refresh keeps the session', async () => {
  const { api, http, session } = launchDevice();
  api.failNext('GET /me', 401);
  api.failNext('POST /auth/refresh', 503);

  await expect(http.get('/me')).rejects.toMatchObject({ status: 503 });
  expect(session.state.get().userId).toBe(USER.id);
});

test('a request with another user’s asUserId is never sent', async () => {
  const { api, http } = launchDevice();
  await expect(http.get('/me', { asUserId: 'another-user' })).rejects.toMatchObject({ status: 401 });
  expect(api.getRequests('GET /me')).toEqual([]);
});
