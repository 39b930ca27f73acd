import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { STAY } from './standIns/bookings';
import { PAYOUT, PAYOUT_PAGE } from './standIns/providerTools';
import { createDevice } from './support/device';
import { advanceTimers, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

const renderAsProvider = (path, routes) => renderApp(path, createDevice({ role: 'provider', routes }));
const getCalendarUpdates = (api) => api.getRequests('PATCH /availability').map(({ body }) => body);
const renderJobs = (booking, routes) =>
  renderAsProvider('/jobs', {
    'GET /bookings': { items: [{ ...booking, side: 'provider' }], nextCursor: null },
    ...routes,
  });

test('the earnings banner opens Payouts', async () => {
  await renderAsProvider('/');
  await screen.findByText('$210.00 on its way to your bank');
  await pressControl(/\$2,480\.00/);
  expect(await screen.findByLabelText('Paid, $2,270.00')).toBeOnTheScreen();
});

test('the bank row on Home opens the setup link, and disappears once the bank exists', async () => {
  const { api } = await renderAsProvider('/', {
    'GET /payouts/bank': { label: null },
    'GET /payouts/setup-link': { url: 'https://processor.test/bank' },
  });
  await pressControl(/Set up your bank/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://processor.test/bank');
  api.setRoute('GET /payouts/bank', { label: 'Chequing ending 6789' });
  await advanceTimers(3000);
  expect(screen.queryByText('Set up your bank')).toBeNull();
});

test('the walking hours row on Home opens the walk editor', async () => {
  await renderAsProvider('/', {
    'GET /availability/services': [
      { serviceType: 'boarding', hasAvailability: true },
      { serviceType: 'walk', hasAvailability: false },
    ],
  });
  await pressControl(/Set your walking hours/);
  expect(await screen.findByText('Weekly hours')).toBeOnTheScreen();
});

test('with no payment processor, Home shows earnings and Payouts explains the missing bank setup', async () => {
  const device = createDevice({ role: 'provider' });
  // Home and Payouts each make one request and two retries.
  for (let attempt = 0; attempt < 6; attempt += 1)
    device.api.failNext('GET /payouts/bank', 503, { code: 'payments_unavailable' });
  await renderApp('/', device);
  await pressControl(/\$2,480\.00/);
  await advanceTimers(4000);
  expect(await screen.findByText(/Bank setup isn’t available yet/)).toBeOnTheScreen();
});

test.each([
  [{ waitingFor: 'dueDate' }, /Due Jan 9, 10:00 a.m./],
  [{ waitingFor: 'bank' }, /Waiting for you to set up your bank/],
  [{ waitingFor: 'ticket' }, /resolves a support ticket/],
  [{ status: 'failed', failureReason: 'This account is closed.' }, /This account is closed/],
])('a payout with %j shows its reason', async (overrides, expectedText) => {
  await renderAsProvider('/payouts', {
    'GET /payouts': { ...PAYOUT_PAGE, items: [{ ...PAYOUT, ...overrides }] },
  });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a payout for a reassigned walk is not a link', async () => {
  await renderAsProvider('/payouts', {
    'GET /payouts': { ...PAYOUT_PAGE, items: [PAYOUT, { ...PAYOUT, id: STAY.id, bookingId: null }] },
  });
  await screen.findByText(/Reassigned/);
  expect(screen.getAllByRole('button', { name: /Boarding for/ })).toHaveLength(1);
});

test('"Next 3 months" opens that range for the selected service', async () => {
  const { api } = await renderAsProvider('/availability');
  await pressControl('Daycare', 'tab');
  await pressControl('Next 3 months');
  await pressControl('Open');
  expect(getCalendarUpdates(api)).toEqual([
    { serviceType: 'daycare', from: '2027-01-08', to: '2027-04-08', available: true },
  ]);
});

test('a failed availability update keeps the selection for a retry', async () => {
  const { api } = await renderAsProvider('/availability');
  api.failNext('PATCH /availability', 503, { message: 'Maplehound is busy.' });
  await pressControl(/^January 11, 2027/);
  await pressControl('Block');
  await screen.findByText('Maplehound is busy.');
  await pressControl('Block');
  const expectedUpdate = { serviceType: 'boarding', from: '2027-01-11', to: '2027-01-11', available: false };
  expect(getCalendarUpdates(api)).toEqual([expectedUpdate, expectedUpdate]);
});

test('a booked day is disabled', async () => {
  await renderAsProvider('/availability');
  expect(await screen.findByRole('button', { name: 'January 14, 2027, booked' })).toBeDisabled();
});

test('unsaved walking hours survive a switch to another service', async () => {
  await renderAsProvider('/availability?serviceType=walk');
  await pressControl(/^Remove Monday/);
  await pressControl('Boarding', 'tab');
  await pressControl('Walks', 'tab');
  expect(await screen.findAllByText('Not walking')).toHaveLength(7);
});

test('a provider with no services is asked to choose them', async () => {
  await renderAsProvider('/availability', { 'GET /availability/services': [] });
  expect(await screen.findByRole('button', { name: 'Choose services' })).toBeOnTheScreen();
});

test('a sitter accepts a request from the Jobs list', async () => {
  await renderJobs(STAY, { [`POST /bookings/${STAY.id}/accept`]: { ...STAY, status: 'accepted' } });
  await pressControl('Accept');
  expect(await screen.findByText('Accepted. The booking is confirmed.')).toBeOnTheScreen();
});

test('a request whose payment is being confirmed has no Accept button', async () => {
  await renderJobs({ ...STAY, isConfirming: true });
  await screen.findByText('You accepted. We’re confirming the payment.');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
