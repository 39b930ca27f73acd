import { act, screen } from '@testing-library/react-native';
import { USER } from './standIns/accounts';
import { STAY, WALK } from './standIns/bookings';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, pressDialogButton, renderApp } from './support/renderApp';
import { queueUnsentMessage } from './support/unsentMessage';

const getBodies = (api, route) => api.getRequests(route).map(({ body }) => body);
const findWelcomeScreen = () => screen.findByRole('button', { name: 'Email me a code' });

async function listAccountKeys({ storage, secureStore }) {
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.includes(USER.id));
  return [...storageKeys, ...(await secureStore.getAllKeys())];
}

async function renderWithUnsentMessage(path) {
  const device = await renderApp(path);
  await screen.findByText(/^(Settings|What we erase)$/);
  await device.services.storage.setItem(`role.v1.${USER.id}`, 'owner');
  await act(() => queueUnsentMessage(device));
  return device;
}

test('a provider’s Settings links to the provider profile and payouts, not to cards', async () => {
  await renderApp('/more', createDevice({ role: 'provider' }));
  expect(await screen.findByRole('button', { name: /^Provider profile/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Payouts' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Payment cards' })).toBeNull();
});

test('Settings shows the new name after a save', async () => {
  await renderApp('/more');
  await pressControl('Your details');
  await fillField('Full name', '  Alex   Roy ');
  await pressControl('Save');
  expect(await screen.findByText('Alex Roy')).toBeOnTheScreen();
});

test('the profile editor shows a 422 beside the city', async () => {
  const { api } = await renderApp('/settings/profile');
  api.failNext('PATCH /me', 422, { fields: { city: 'Change it in your provider profile.' } });
  await pressControl('Save');
  expect(await screen.findByText('Change it in your provider profile.')).toBeOnTheScreen();
});

test('a save that gets a 401 succeeds after one refresh', async () => {
  const { api } = await renderApp('/settings/profile');
  api.failNext('PATCH /me', 401);
  await pressControl('Save');
  expect(await screen.findByText('Your details are saved.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 from both the save and the refresh returns to Welcome', async () => {
  const { api } = await renderApp('/settings/profile');
  api.failNext('PATCH /me', 401);
  api.failNext('POST /auth/refresh', 401);
  await pressControl('Save');
  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

test('two quick switch presses both reach the server', async () => {
  const { api } = await renderApp('/settings/email');
  await screen.findByRole('switch', { name: /^Bookings/ });
  api.setDelay(1000);
  await pressControl(/^Bookings/, 'switch');
  await pressControl(/^Messages/, 'switch');
  await advanceTimers(2000);
  expect(getBodies(api, 'PATCH /me').at(-1)).toEqual({ mutedTopics: ['bookings', 'messages'] });
});

test('a switch moves back when its save fails', async () => {
  const { api } = await renderApp('/settings/email');
  api.failNext('PATCH /me', 503, { message: 'Maplehound is busy.' });
  await pressControl(/^Bookings/, 'switch');
  expect(await screen.findByText('Maplehound is busy.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Bookings/ })).toBeChecked();
});

test('removing the last card shows the empty state', async () => {
  const { api } = await renderApp('/settings/cards');
  await pressControl(/^Remove Visa/);
  api.setRoute('GET /cards', []);
  await pressDialogButton('Remove');
  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});

test('a 409 from removing a card shows its reason', async () => {
  const { api } = await renderApp('/settings/cards');
  api.failNext('DELETE /cards/card_1', 409, { message: 'This card has a hold.' });
  await pressControl(/^Remove Visa/);
  await pressDialogButton('Remove');
  expect(await screen.findByText('This card has a hold.')).toBeOnTheScreen();
});

test('sign-out warns of an unsent message', async () => {
  await renderWithUnsentMessage('/more');
  await pressControl('Sign out');
  expect(screen.getByText('1 unsent message will be lost.')).toBeOnTheScreen();
});

test('sign-out warns of a running walk', async () => {
  const { runtime } = await renderApp('/more', createDevice({ role: 'provider' }));
  await screen.findByText('Settings');
  await act(() => runtime.tracker.startWalk(USER.id, WALK.id));
  await pressControl('Sign out');
  expect(screen.getByText(/^You have a walk running/)).toBeOnTheScreen();
});

test('sign-out leaves nothing of the account on the device', async () => {
  const { services } = await renderWithUnsentMessage('/more');
  await pressControl('Sign out');
  await pressDialogButton('Sign out');
  await findWelcomeScreen();
  await advanceTimers(1000);
  expect(await listAccountKeys(services)).toEqual([]);
  expect(services.clearImageCache).toHaveBeenCalled();
});

test('deletion leaves nothing of the account on the device', async () => {
  const { services } = await renderWithUnsentMessage('/settings/delete');
  await pressControl('Delete my account');
  await pressDialogButton('Delete');
  await findWelcomeScreen();
  await advanceTimers(1000);
  expect(await listAccountKeys(services)).toEqual([]);
});

test('a 409 from deletion shows its reason, and links to the booking', async () => {
  const { api } = await renderApp('/settings/delete');
  api.failNext('DELETE /me', 409, { message: 'You have an active booking.', bookingId: STAY.id });
  await pressControl('Delete my account');
  await pressDialogButton('Delete');
  expect(await screen.findByText('You have an active booking.')).toBeOnTheScreen();

  await pressControl('View');
  expect(await screen.findByText(new RegExp(STAY.insuranceRef))).toBeOnTheScreen();
});
