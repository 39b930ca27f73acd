// Data on the device survives storage faults, and does not outlive the right to see it.
import { EVENTS } from '@maplehound/rules/events';
import { moveBy } from '@maplehound/rules/geo';
import { SECOND } from '@maplehound/rules/time';
import { act, screen } from '@testing-library/react-native';
import {
  CLOCK_OFFSET_KEY,
  TRACKED_WALK_KEY,
  getAccessEntryKey,
  getOutboxKeyPrefix,
  getQueryCacheKey,
} from '../../app/src/config/storageKeys';
import { USER } from './standIns/accounts';
import { BOOKING_ROUTES, WALK } from './standIns/bookings';
import { expoLocation, runLocationTask } from './standIns/expoLocation';
import { createDevice } from './support/device';
import { advanceTimers, renderApp } from './support/renderApp';

const MESSAGE_ROUTE = `POST /events/${EVENTS.messageSend}`;
const ACCESS_ROUTE = `GET /bookings/${WALK.id}/access`;
const STORAGE_ERROR = new Error('database is locked');

const createMessageItem = (body) => ({
  id: body,
  lane: 'chat',
  event: EVENTS.messageSend,
  payload: { body },
});
const getSentBodies = ({ api }) => api.getRequests(MESSAGE_ROUTE).map((request) => request.body.body);

describe('the outbox', () => {
  async function createDeviceWithQueuedMessage() {
    const device = createDevice();
    device.api.setOffline(true);
    await device.launchRuntime().getOutbox(USER.id).addItem(createMessageItem('first'));
    await advanceTimers();
    jest.clearAllTimers();
    device.api.setOffline(false);
    return device;
  }

  test('a corrupt item does not block the others', async () => {
    const device = await createDeviceWithQueuedMessage();
    await device.services.storage.setItem(`${getOutboxKeyPrefix(USER.id)}corrupt`, '{"id":');
    await device.launchRuntime().getOutbox(USER.id).flush();
    expect(getSentBodies(device)).toEqual(['first']);
  });

  test('after a failed read at launch, a new item does not overtake a stored one', async () => {
    const device = await createDeviceWithQueuedMessage();
    jest.spyOn(device.services.storage, 'multiGet').mockRejectedValueOnce(STORAGE_ERROR);
    await device.launchRuntime().getOutbox(USER.id).addItem(createMessageItem('second'));
    await advanceTimers();
    expect(getSentBodies(device)).toEqual(['first', 'second']);
  });

  test('an item that cannot be written leaves no photo behind', async () => {
    const { services, launchRuntime } = createDevice();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(STORAGE_ERROR);
    const item = { ...createMessageItem('photo'), photoUri: 'file:///photo.jpg' };

    await expect(launchRuntime().getOutbox(USER.id).addItem(item)).rejects.toBe(STORAGE_ERROR);
    expect(await services.photoStore.getUri(item.id)).toBeNull();
  });
});

describe('the tracker', () => {
  const createFixes = () =>
    [0, 1, 2].map((index) => ({
      ...moveBy({ lat: 43.652, lng: -79.41 }, index * 20, 0),
      at: Date.now() + index * 15 * SECOND,
    }));

  test.each([TRACKED_WALK_KEY, CLOCK_OFFSET_KEY])(
    'one failed read of %s does not stop tracking',
    async (key) => {
      const { api, services, launchRuntime } = createDevice({ role: 'provider' });
      await launchRuntime().tracker.startWalk(USER.id, WALK.id);
      await advanceTimers();
      const { getItem } = services.storage;
      const getItemAfterFailure = jest.fn(getItem).mockRejectedValueOnce(STORAGE_ERROR);
      services.storage.getItem = (readKey) => (readKey === key ? getItemAfterFailure : getItem)(readKey);
      launchRuntime();
      await runLocationTask(createFixes());

      expect(api.getRequests('POST /events/walk.point').flatMap(({ body }) => body.points)).toHaveLength(3);
    },
  );

  test('a recorded point clears the "off" status', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    const { tracker } = createDevice({ role: 'provider' }).launchRuntime();
    await tracker.startWalk(USER.id, WALK.id);
    await runLocationTask(createFixes());
    expect(tracker.locationStatus.get()).toBe('available');
  });
});

describe('a late response with a door code', () => {
  /** Opens Home while the prefetch of WALK's access details is in flight. `deliverResponse()` completes it. */
  async function renderWithPendingAccess() {
    const device = createDevice({ role: 'provider' });
    let resolveResponse;
    device.api.setRoute(
      ACCESS_ROUTE,
      new Promise((resolve) => {
        resolveResponse = resolve;
      }),
    );
    const app = await renderApp('/', device);
    await screen.findByText('Upcoming jobs');

    async function deliverResponse() {
      resolveResponse(BOOKING_ROUTES[ACCESS_ROUTE]);
      await advanceTimers();
    }
    const readStoredAccess = () => device.services.secureStore.getItem(getAccessEntryKey(WALK.id));
    return { ...app, deliverResponse, readStoredAccess };
  }

  test('is stored for the walker', async () => {
    const { deliverResponse, readStoredAccess } = await renderWithPendingAccess();
    await deliverResponse();
    expect(await readStoredAccess()).toContain('Lockbox 4821');
  });

  test('is not stored after sign-out', async () => {
    const { runtime, deliverResponse, readStoredAccess } = await renderWithPendingAccess();
    await act(runtime.signOut);
    await deliverResponse();
    expect(await readStoredAccess()).toBeNull();
  });

  test('is not stored after a newer response has hidden it', async () => {
    const { api, socketServer, deliverResponse, readStoredAccess } = await renderWithPendingAccess();
    api.setRoute(ACCESS_ROUTE, { visible: false });
    await advanceTimers(SECOND);
    act(() => socketServer.emitEvent(EVENTS.bookingStatus, { bookingId: WALK.id }));
    await advanceTimers(SECOND);
    await advanceTimers();
    await deliverResponse();
    expect(await readStoredAccess()).toBeNull();
  });

  test('is not stored after the walk has left the walker’s jobs', async () => {
    const { api, socketServer, deliverResponse, readStoredAccess } = await renderWithPendingAccess();
    api.setRoute(ACCESS_ROUTE, { visible: false });
    api.setRoute('GET /bookings', { items: [], nextCursor: null });
    act(() => socketServer.emitEvent(EVENTS.bookingStatus, { bookingId: WALK.id }));
    await screen.findByText('No upcoming jobs');
    await advanceTimers();
    await deliverResponse();
    expect(await readStoredAccess()).toBeNull();
  });
});

test('sign-out erases the query cache even if the keychain rejects', async () => {
  const { services, launchRuntime } = createDevice();
  const { session, signOut } = launchRuntime();
  await session.getTokens();
  await services.storage.setItem(getQueryCacheKey(USER.id), '{}');
  jest.spyOn(services.secureStore, 'removeItem').mockRejectedValueOnce(STORAGE_ERROR);

  await expect(signOut()).rejects.toBe(STORAGE_ERROR);
  expect(await services.storage.getItem(getQueryCacheKey(USER.id))).toBeNull();
});
