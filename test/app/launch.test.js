// Launching the app offline, with corrupt storage, and after a crash.
import { HOUR } from '@maplehound/rules/time';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { SESSION_KEY, getOutboxKeyPrefix, getQueryCacheKey } from '../../app/src/config/storageKeys';
import { USER } from './standIns/accounts';
import { DOG, STAY } from './standIns/bookings';
import { createDevice } from './support/device';
import { advanceTimers, pressControl, renderApp } from './support/renderApp';
import { queueUnsentMessage } from './support/unsentMessage';

const CACHE_KEY = getQueryCacheKey(USER.id);

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

/** Opens Home online, waits until the cache is persisted, and closes the app. Resolves to the device. */
async function createDeviceWithCache() {
  const device = await renderApp();
  await findHomeTab();
  await advanceTimers(1000);
  await advanceTimers(1000);
  screen.unmount();
  return device;
}

async function corruptCachedAccount({ services: { storage } }) {
  const cache = JSON.parse(await storage.getItem(CACHE_KEY));
  cache.clientState.queries.find(({ queryKey }) => queryKey[0] === 'me').state.data.displayName = 42;
  await storage.setItem(CACHE_KEY, JSON.stringify(cache));
}

test('an upcoming booking that was never opened shows after an offline restart', async () => {
  const device = await createDeviceWithCache();
  device.api.setOffline(true);
  await advanceTimers(2 * HOUR);
  await renderApp(`/bookings/${STAY.id}`, device);
  expect(await screen.findByText(new RegExp(STAY.insuranceRef))).toBeOnTheScreen();
  expect(await screen.findByText(/Last updated 2 h ago/)).toBeOnTheScreen();
});

test('dogs show after an offline restart', async () => {
  const device = await createDeviceWithCache();
  device.api.setOffline(true);
  await renderApp('/dogs', device);
  expect(await screen.findByText(DOG.name)).toBeOnTheScreen();
});

test('the splash screen stays until the cache is restored', async () => {
  const device = await createDeviceWithCache();
  const { storage } = device.services;
  const { getItem } = storage;
  storage.getItem = (key) => new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 1000));
  SplashScreen.hide.mockClear();

  await renderApp('/', device);
  await advanceTimers(900);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await findHomeTab();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a corrupt session opens Welcome', async () => {
  const device = createDevice();
  await device.services.secureStore.setItem(SESSION_KEY, '{"userId":');
  await renderApp('/', device);
  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a failed keychain read offers a retry, and signs nobody out', async () => {
  const device = createDevice();
  const getItem = jest.spyOn(device.services.secureStore, 'getItem').mockRejectedValue(new Error('locked'));
  await renderApp('/', device);
  await screen.findByText('We couldn’t open your account');

  getItem.mockRestore();
  await pressControl('Try again');
  expect(await findHomeTab()).toBeOnTheScreen();
});

describe('with a corrupt cache', () => {
  // React and react-query log the errors that these tests cause.
  let consoleSpies;
  beforeEach(() => {
    consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method).mockImplementation());
  });
  afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

  test('invalid JSON does not block the launch', async () => {
    const device = createDevice();
    await device.services.storage.setItem(CACHE_KEY, '{"timestamp":');
    await renderApp('/', device);
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('a failed read does not block the launch', async () => {
    const device = createDevice();
    const { storage } = device.services;
    const { getItem } = storage;
    storage.getItem = (key) => (key === CACHE_KEY ? Promise.reject(new Error('Row too big')) : getItem(key));
    await renderApp('/', device);
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('"Download a fresh copy" recovers from a crash, and keeps the outbox', async () => {
    const device = await createDeviceWithCache();
    await act(() => queueUnsentMessage(device));
    await corruptCachedAccount(device);
    await renderApp('/more', device);
    await pressControl('Download a fresh copy');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    expect(await device.services.storage.getAllKeys()).toContain(`${getOutboxKeyPrefix(USER.id)}message-1`);
  });

  test('"Try again" keeps the cache', async () => {
    const device = await createDeviceWithCache();
    const validCache = await device.services.storage.getItem(CACHE_KEY);
    await corruptCachedAccount(device);
    device.api.setOffline(true);
    await renderApp('/more', device);
    await screen.findByText('Something went wrong');
    await advanceTimers(1000);

    await device.services.storage.setItem(CACHE_KEY, validCache);
    await pressControl('Try again');
    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
