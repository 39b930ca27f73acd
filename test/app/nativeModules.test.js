// Pins how the app calls native modules. None of these calls has run on a device.
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import appConfig from '../../app/app.config';
import { secureStore } from '../../app/src/runtime/secureStore';
import { location } from '../../app/src/tracking/location';
import { expoLocation, expoTaskManager, setPermission } from './standIns/expoLocation';
import { createDevice } from './support/device';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

async function getUpdateOptions() {
  await location.startUpdates();
  return expoLocation.startLocationUpdatesAsync.mock.lastCall[1];
}

test('location updates request every fix at the highest accuracy', async () => {
  expect(await getUpdateOptions()).toMatchObject({
    accuracy: expoLocation.Accuracy.Highest,
    timeInterval: 5000,
    distanceInterval: 0,
  });
});

test('location updates do not pause automatically', async () => {
  expect(await getUpdateOptions()).toMatchObject({
    pausesUpdatesAutomatically: false,
    activityType: expoLocation.ActivityType.Fitness,
  });
});

test('location updates run in a foreground service', async () => {
  expect(await getUpdateOptions()).toHaveProperty('foregroundService.notificationTitle');
});

test('only the foreground location permission is requested', async () => {
  await location.getStatus({ shouldPrompt: true });
  expect(expoLocation.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(expoLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the build enables background updates without the "always" permission', () => {
  const [, options] = appConfig.plugins.find(([name]) => name === 'expo-location');
  expect(options).toMatchObject({
    isIosBackgroundLocationEnabled: true,
    isAndroidForegroundServiceEnabled: true,
    locationAlwaysPermission: false,
  });
  expect(options.isAndroidBackgroundLocationEnabled).toBeUndefined();
});

test('the Android build declares RECEIVE_BOOT_COMPLETED', () => {
  expect(appConfig.android.permissions).toContain('RECEIVE_BOOT_COMPLETED');
});

test('the location task is defined synchronously at launch', () => {
  createDevice().launchRuntime();
  expect(expoTaskManager.defineTask).toHaveBeenCalledTimes(1);
});

test.each([
  ['denied', { granted: false }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['available', { granted: true, ios: { accuracy: 'full' } }],
])('the location status is %s for the permission %j', async (expectedStatus, permission) => {
  setPermission(permission);
  expect(await location.getStatus({ shouldPrompt: false })).toBe(expectedStatus);
});

test('the location status is off when location services are disabled', async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getStatus({ shouldPrompt: false })).toBe('off');
});

test('keychain items are readable after the first unlock, on this device only', async () => {
  await secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('NetInfo is configured with our health route before any listener is added', () => {
  createDevice().launchRuntime().startListeners();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://api.test/health' }),
  );
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
