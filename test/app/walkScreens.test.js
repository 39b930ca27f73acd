import { MINUTE } from '@maplehound/rules/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { USER } from './standIns/accounts';
import { LIVE_WALK, WALK, WALK_RECORD } from './standIns/bookings';
import { expoLocation, setPermission } from './standIns/expoLocation';
import { fitToCoordinates } from './standIns/reactNativeMaps';
import { createDevice } from './support/device';
import { advanceTimers, pressControl, pressDialogButton, renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

async function renderWalkRunner(device = createDevice({ role: 'provider' })) {
  await renderApp(`/walks/${WALK.id}`, device);
  await pressControl('Start walk');
  return device;
}

test('pressing Pee triggers haptic feedback and sends the event', async () => {
  const { api } = await renderWalkRunner();
  await pressControl('Pee, 0 logged');

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(api.getRequests('POST /events/walk.event').map(({ body }) => body.kind)).toEqual(['start', 'pee']);
});

test('approximate location shows its own notice', async () => {
  setPermission({ granted: true, android: { accuracy: 'coarse' } });
  await renderWalkRunner();
  expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
});

test('disabled location services show their own notice', async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  await renderWalkRunner();
  expect(await screen.findByText(/Location is switched off/)).toBeOnTheScreen();
});

test('a minute with no fix shows the weak signal notice', async () => {
  await renderWalkRunner();
  await advanceTimers(MINUTE);
  expect(screen.getByText(/GPS signal is weak/)).toBeOnTheScreen();
});

test('a rejected start event shows the server’s reason', async () => {
  const device = createDevice({ role: 'provider' });
  device.api.failNext('POST /events/walk.event', 409, { message: 'This walk was cancelled.' });
  await renderWalkRunner(device);
  expect(await screen.findByText('1 update didn’t send. This walk was cancelled.')).toBeOnTheScreen();
});

test('a start that cannot be saved shows an error', async () => {
  const { services } = await renderApp(`/walks/${WALK.id}`, createDevice({ role: 'provider' }));
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  await pressControl('Start walk');
  expect(await screen.findByText(/couldn’t start the walk/)).toBeOnTheScreen();
});

test('a walk can be continued after its rejected end event is discarded', async () => {
  const routes = {
    [`GET /bookings/${WALK.id}`]: { ...WALK, status: 'in_progress' },
    [`GET /walks/${WALK.id}`]: { ...WALK_RECORD, bookingId: WALK.id },
  };
  const { api } = await renderApp(`/walks/${WALK.id}`, createDevice({ role: 'provider', routes }));
  await pressControl('Continue on this device');
  api.failNext('POST /events/walk.event', 422);
  await pressControl('End walk');
  await pressDialogButton('End walk');
  await pressControl('Discard');
  await pressDialogButton('Discard');

  expect(await screen.findByRole('button', { name: 'Continue on this device' })).toBeOnTheScreen();
});

test('a walk that ended offline stays finished after the next walk starts', async () => {
  const device = createDevice({ role: 'provider' });
  const { runtime } = await renderApp(`/walks/${WALK.id}`, device);
  await pressControl('Start walk');
  device.api.setOffline(true);
  await act(runtime.tracker.endWalk);
  await act(() => runtime.tracker.startWalk(USER.id, LIVE_WALK.id));

  expect(screen.getByText('Walk finished')).toBeOnTheScreen();
});

test('an offline relaunch reopens the Walk Runner from the saved cache', async () => {
  const device = await renderWalkRunner();
  await pressControl('Poo, 0 logged');
  await advanceTimers(2000);
  screen.unmount();
  device.api.setOffline(true);
  await renderApp('/', device);

  expect(await screen.findByText('Walking Biscuit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Poo, 1 logged')).toBeOnTheScreen();
});

test('a walk.event is added to the owner’s timeline', async () => {
  const { socketServer } = await renderApp(`/walks/${LIVE_WALK.id}`);
  await screen.findByText('Walk started');
  act(() =>
    socketServer.emitEvent('walk.event', {
      bookingId: LIVE_WALK.id,
      id: 'event-2',
      kind: 'pee',
      at: Date.now(),
      lat: 43.653,
      lng: -79.41,
    }),
  );
  expect(await screen.findByText('110 m into the walk')).toBeOnTheScreen();
});

test('with no Google Maps key, Live Walk mounts no map and still shows the distance', async () => {
  await renderApp(`/walks/${LIVE_WALK.id}`, createDevice({ isMapAvailable: false }));
  expect(await screen.findByLabelText('110 m distance')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('the map is fitted to the route only after onMapReady', async () => {
  await renderApp(`/walks/${LIVE_WALK.id}`);
  const map = await screen.findByTestId('google-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  expect(fitToCoordinates).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});
