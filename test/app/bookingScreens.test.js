import { act, screen } from '@testing-library/react-native';
import { STAY } from './standIns/bookings';
import { failNextHold } from './standIns/payments';
import { SITTER } from './standIns/sitters';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, renderApp } from './support/renderApp';

async function renderReviewStep(device = createDevice()) {
  await renderApp(`/sitters/${SITTER.id}/request`, device);
  await pressControl('Continue');
  await pressControl(/^June 1, 2027/);
  await pressControl(/^June 4, 2027/);
  await pressControl('Continue');
  await screen.findByRole('checkbox', { checked: true });
  await pressControl('Continue');
  await screen.findByText('Service fee');
  return device;
}

test('signing in with a code opens Owner Home', async () => {
  await renderApp('/', createDevice({ isSignedIn: false }));
  await fillField('Email', 'alex@example.com');
  await pressControl('Email me a code');
  await fillField('Code', '123 456');
  await pressControl('Sign in');
  expect(await screen.findByText('Request a walk')).toBeOnTheScreen();
});

test('an account with no role opens the account setup', async () => {
  await renderApp('/', createDevice({ role: null }));
  await pressControl('Continue');
  expect(await screen.findByLabelText('Postal code')).toBeOnTheScreen();
});

test('the review step shows the server’s total', async () => {
  await renderReviewStep();
  expect(screen.getByLabelText('Total, $186.45')).toBeOnTheScreen();
});

test('with no processor, the review step says so and disables the request', async () => {
  const device = createDevice();
  const refusal = { code: 'payments_unavailable', message: 'Payments aren’t set up.' };
  // Enough failures for the query's retries too.
  for (let count = 0; count < 10; count += 1) device.api.failNext('GET /cards', 503, refusal);
  await renderReviewStep(device);
  await advanceTimers(10_000);

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Request and hold/ })).toBeDisabled();
});

test('a retry after a failed hold uses a new booking id', async () => {
  const { api } = await renderReviewStep();
  failNextHold(api);
  await pressControl('Request and hold $186.45');
  await screen.findByText('Your card was declined.');
  await pressControl('Request and hold $186.45');

  const [first, second] = api.getRequests('POST /bookings');
  expect(second.body.id).not.toBe(first.body.id);
});

test('a retry after an unknown outcome reuses the booking id', async () => {
  const { api } = await renderReviewStep();
  api.failNext('POST /bookings', 503, { code: 'payment_pending', message: 'Your bank hasn’t answered yet.' });
  await pressControl('Request and hold $186.45');
  await screen.findByText('Your bank hasn’t answered yet.');
  await pressControl('Request and hold $186.45');

  const [first, second] = api.getRequests('POST /bookings');
  expect(second.body).toEqual(first.body);
});

test('a booking.status event refreshes Booking Detail', async () => {
  const { api, socketServer } = await renderApp(`/bookings/${STAY.id}`);
  await screen.findByText(/has until Jan 9/);
  api.setRoute(`GET /bookings/${STAY.id}`, { ...STAY, status: 'accepted' });
  act(() => socketServer.emitEvent('booking.status', { bookingId: STAY.id, status: 'accepted' }));
  expect(await screen.findByText(/You’re booked/)).toBeOnTheScreen();
});

test('a slow list shows a spinner until its data arrives', async () => {
  const { api } = await renderApp('/bookings');
  await screen.findByText('Amélie T.');
  api.setDelay(2000);
  await pressControl('Past', 'tab');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await advanceTimers(2000);
  expect(await screen.findByText('No past bookings')).toBeOnTheScreen();
});

test('the dog editor shows a 422 field message', async () => {
  const { api } = await renderApp('/dogs');
  await pressControl(/Biscuit/);
  api.failNext(`PUT /dogs/${STAY.dogs[0].id}`, 422, {
    message: 'Invalid.',
    fields: { breed: 'Enter another breed.' },
  });
  await pressControl('Save');
  expect(await screen.findByText('Enter another breed.')).toBeOnTheScreen();
});

test('Provider Home shows a request’s time left and earnings', async () => {
  await renderApp('/', createDevice({ role: 'provider' }));
  expect(await screen.findByText('You earn $150.00')).toBeOnTheScreen();
  expect(screen.getByText(/2[01] h left/)).toBeOnTheScreen();
});
