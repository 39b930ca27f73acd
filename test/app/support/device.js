import { createRuntime } from '../../../app/src/runtime/createRuntime';
import { location } from '../../../app/src/tracking/location';
import { TOKENS, createAccountRoutes } from '../standIns/accounts';
import { createApiServer } from '../standIns/apiServer';
import { DATA_ROUTES } from '../standIns/data';
import { PAYMENT_ROUTES } from '../standIns/payments';
import { createSocketServer } from '../standIns/socketServer';
import { createMemoryPhotoStore, createMemoryStorage } from '../standIns/storage';

/**
 * A simulated phone with its stand-in `api` and `socketServer`. `routes` adds or overrides canned responses.
 * Each call of `launchRuntime()` simulates a new process that has the same storage.
 */
export function createDevice({ role = 'owner', isSignedIn = true, isMapAvailable = true, routes } = {}) {
  const api = createApiServer({ ...createAccountRoutes(role), ...DATA_ROUTES, ...PAYMENT_ROUTES, ...routes });
  const socketServer = createSocketServer(api);
  const services = {
    apiUrl: 'http://api.test',
    httpAdapter: api.adapter,
    openSocket: socketServer.openSocket,
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(isSignedIn ? { 'session.v1': JSON.stringify(TOKENS) } : {}),
    photoStore: createMemoryPhotoStore(),
    clearImageCache: jest.fn(),
    location,
    isMapAvailable,
    notifier: null,
  };
  return { api, socketServer, services, launchRuntime: () => createRuntime(services) };
}
