import { moveBy } from '@maplehound/rules/geo';
import { routeDistance } from '@maplehound/rules/route';
import { SECOND } from '@maplehound/rules/time';
import { AppState } from 'react-native';
import { USER } from './standIns/accounts';
import { WALK } from './standIns/bookings';
import { expoLocation, runLocationTask, setTaskRegistered } from './standIns/expoLocation';
import { createDevice } from './support/device';

const HOME = { lat: 43.652, lng: -79.41 };
const STARTED_AT = Date.parse(WALK.start);

const createFix = (seconds, northM, eastM = 0) => ({
  ...moveBy(HOME, northM, eastM),
  at: STARTED_AT + seconds * SECOND,
});
const THREE_FIXES = [createFix(0, 0), createFix(15, 20), createFix(30, 40)];
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getUploadedPoints = ({ api }) =>
  api.getRequests('POST /events/walk.point').flatMap(({ body }) => body.points);

/** Starts a walk with no UI mounted, and with the app in the background. */
async function startBackgroundWalk() {
  AppState.currentState = 'background';
  const device = createDevice({ role: 'provider' });
  const runtime = device.launchRuntime();
  await runtime.tracker.startWalk(USER.id, WALK.id);
  await flushPromises();
  return { device, runtime };
}

/** Simulates a killed process, whose retry timers never fire, and a new launch. */
function relaunchRuntime(device) {
  jest.clearAllTimers();
  jest.clearAllMocks();
  return device.launchRuntime();
}

test('W2: with no screen mounted, 100 m north and 100 m east measures 170 to 200 m', async () => {
  const { device } = await startBackgroundWalk();
  for (let metres = 0; metres <= 200; metres += 5) {
    await runLocationTask([createFix(metres / 1.25, Math.min(metres, 100), Math.max(metres - 100, 0))]);
  }
  const distanceM = routeDistance(getUploadedPoints(device));
  expect(distanceM).toBeGreaterThanOrEqual(170);
  expect(distanceM).toBeLessThanOrEqual(200);
});

test('W7: a relaunch mid-walk restarts tracking and keeps the start time', async () => {
  const { device } = await startBackgroundWalk();
  jest.setSystemTime(STARTED_AT + 90 * SECOND);
  const runtime = relaunchRuntime(device);
  runtime.startListeners();
  await flushPromises();

  expect(expoLocation.startLocationUpdatesAsync).toHaveBeenCalled();
  expect(runtime.tracker.trackedWalk.get().startedAt).toBe(STARTED_AT);
});

test('W7: 5 queued points survive a relaunch and are uploaded once', async () => {
  const { device } = await startBackgroundWalk();
  const fixes = [...THREE_FIXES, createFix(45, 60), createFix(60, 80)];
  device.api.setOffline(true);
  await runLocationTask(fixes);
  device.api.setOffline(false);
  relaunchRuntime(device).startListeners();
  await flushPromises();

  expect(getUploadedPoints(device)).toEqual(fixes);
});

test('W8: a fix that arrives after the end is discarded, and stops the task', async () => {
  const { device, runtime } = await startBackgroundWalk();
  await runtime.tracker.endWalk();
  await flushPromises();
  const relaunchedRuntime = relaunchRuntime(device);
  setTaskRegistered(true);
  await runLocationTask(THREE_FIXES);

  expect(getUploadedPoints(device)).toEqual([]);
  expect(relaunchedRuntime.getOutbox(USER.id).items.get()).toEqual([]);
  expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('W9: a keychain read error keeps the session, and the 3 queued points upload later', async () => {
  const { device } = await startBackgroundWalk();
  const runtime = relaunchRuntime(device);
  const getItem = jest
    .spyOn(device.services.secureStore, 'getItem')
    .mockRejectedValue(new Error('User interaction is not allowed.'));
  await runLocationTask(THREE_FIXES);
  expect(getUploadedPoints(device)).toEqual([]);

  getItem.mockRestore();
  await runLocationTask([]);
  expect(runtime.session.state.get().userId).toBe(USER.id);
  expect(getUploadedPoints(device)).toEqual(THREE_FIXES);
});

test('overlapping task calls record each point once and in order', async () => {
  const { device } = await startBackgroundWalk();
  await Promise.all(THREE_FIXES.map((fix) => runLocationTask([fix])));
  expect(getUploadedPoints(device)).toEqual(THREE_FIXES);
});

test('fixes from before the start are dropped', async () => {
  const { device } = await startBackgroundWalk();
  await runLocationTask([createFix(-40, -40), createFix(-20, -20), ...THREE_FIXES]);
  expect(getUploadedPoints(device)).toEqual(THREE_FIXES);
});

test('in the background, points are uploaded over HTTP with a timeout even if the socket is connected', async () => {
  const { device, runtime } = await startBackgroundWalk();
  runtime.startListeners();
  await flushPromises();
  await runLocationTask(THREE_FIXES);

  expect(runtime.socket.isConnectedAs(USER.id)).toBe(true);
  expect(device.api.getRequests('POST /events/walk.point')[0].config.timeout).toBeGreaterThan(0);
});

test('ending the walk stops location updates', async () => {
  const { runtime } = await startBackgroundWalk();
  await runtime.tracker.endWalk();
  expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a launch with no open walk stops a leftover task registration', async () => {
  setTaskRegistered(true);
  createDevice().launchRuntime().startListeners();
  await flushPromises();

  expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(expoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
});
