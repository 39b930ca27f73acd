import { screen } from '@testing-library/react-native';
import { getStatusMessage } from '../../app/src/screens/bookings/statusMessages';
import { LIVE_WALK, STAY } from './standIns/bookings';
import { createDevice } from './support/device';
import { fillField, pressControl, renderApp } from './support/renderApp';

const COMPLETED = { status: 'completed', cancellation: null, canReview: true };
const ACCEPTED_ENTRY = { ...STAY.history[0], status: 'accepted' };

const renderStay = (overrides, routes) =>
  renderApp(
    `/bookings/${STAY.id}`,
    createDevice({ routes: { [`GET /bookings/${STAY.id}`]: { ...STAY, ...overrides }, ...routes } }),
  );

/** Returns STAY after the actor `by` has moved it to `status`. */
const buildClosedStay = ({ status = 'cancelled', by, history = STAY.history, money, ...overrides }) => ({
  ...STAY,
  status,
  cancellation: null,
  earningsCents: 0,
  history: [...history, { ...STAY.history[0], status, by }],
  money: { ...STAY.money, ...money },
  ...overrides,
});

test('a posted review replaces the form', async () => {
  const review = { rating: 4, text: 'Lovely stay.' };
  const reviewedStay = { ...STAY, ...COMPLETED, canReview: false, review };
  const { api } = await renderStay(COMPLETED, { 'POST /reviews': reviewedStay });
  await pressControl('4 stars', 'radio');
  await fillField('Your review (optional)', ' Lovely stay. ');
  api.setRoute(`GET /bookings/${STAY.id}`, reviewedStay);
  await pressControl('Post review');

  expect(await screen.findByLabelText('4 out of 5 stars')).toBeOnTheScreen();
  expect(api.getRequests('POST /reviews')[0].body).toEqual({ bookingId: STAY.id, ...review });
});

test('a review with no stars is not sent', async () => {
  const { api } = await renderStay(COMPLETED);
  await pressControl('Post review');
  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  expect(api.getRequests('POST /reviews')).toEqual([]);
});

test('a review that fails to post keeps its text', async () => {
  const { api } = await renderStay(COMPLETED);
  api.failNext('POST /reviews', 503, { message: 'Maplehound is busy.' });
  await pressControl('5 stars', 'radio');
  await fillField('Your review (optional)', 'Lovely stay.');
  await pressControl('Post review');
  await screen.findByText('Maplehound is busy.');
  expect(screen.getByDisplayValue('Lovely stay.')).toBeOnTheScreen();
});

test('leaving with an unposted review asks for confirmation', async () => {
  await renderStay(COMPLETED);
  await fillField('Your review (optional)', 'Lovely stay.');
  await pressControl('Back');
  expect(await screen.findByText('Leave without finishing?')).toBeOnTheScreen();
});

test('a provider sees a review that has no text', async () => {
  await renderStay({ ...COMPLETED, side: 'provider', canReview: false, review: { rating: 3, text: '' } });
  expect(await screen.findByLabelText('3 out of 5 stars')).toBeOnTheScreen();
});

test('a walk’s summary leads to the review form', async () => {
  const routes = { [`GET /bookings/${LIVE_WALK.id}`]: { ...LIVE_WALK, ...COMPLETED } };
  await renderApp(`/walks/${LIVE_WALK.id}`, createDevice({ routes }));
  await pressControl('Review this walk');
  expect(await screen.findByText('How did Amélie do?')).toBeOnTheScreen();
});

test('"Contact support" sends a ticket about this booking', async () => {
  const { api } = await renderStay();
  await pressControl('Contact support');
  await fillField('Your message', 'Can I bring a crate?');
  await pressControl('Send');
  expect(api.getRequests('POST /tickets')[0].body.bookingId).toBe(STAY.id);
});

test('an expired request whose dates have passed offers a search without them', async () => {
  await renderStay(buildClosedStay({ status: 'expired', by: 'system', start: '2027-01-07T17:00:00-05:00' }));
  expect(await screen.findByRole('button', { name: 'Find another sitter' })).toBeOnTheScreen();
});

test.each([
  ['You cancelled this booking. You haven’t been charged.', { by: 'owner' }],
  [
    'You cancelled this booking. You get $93.23 back.',
    { by: 'owner', money: { chargedCents: 18645, refundedCents: 9323 } },
  ],
  [
    'Amélie cancelled this booking. You get the full $186.45 back.',
    { by: 'provider', money: { chargedCents: 18645, refundOwedCents: 18645 } },
  ],
  ['Your card was declined, so this booking is cancelled. You haven’t been charged.', { by: 'system' }],
  [
    'Amélie cancelled this booking. You still earn $75.00.',
    { by: 'owner', side: 'provider', earningsCents: 7500 },
  ],
  [
    'We cancelled this booking because your profile was suspended. There’s no payout for it.',
    { by: 'system', side: 'provider', history: [ACCEPTED_ENTRY] },
  ],
  [
    'We declined this request for you, because you were no longer available on those dates.',
    { status: 'declined', by: 'system', side: 'provider' },
  ],
])('a closed booking reads "%s"', (expectedMessage, overrides) => {
  expect(getStatusMessage(buildClosedStay(overrides))).toBe(expectedMessage);
});
