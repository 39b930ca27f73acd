import { act, screen } from '@testing-library/react-native';
import { LIVE_WALK, STAY } from './standIns/bookings';
import { OPEN_TICKET, RESOLVED_EMERGENCY } from './standIns/tickets';
import { createDevice } from './support/device';
import { fillField, pressControl, renderApp } from './support/renderApp';

const getPostedTickets = (api) => api.getRequests('POST /tickets').map((request) => request.body);

test('Support lists the tickets with their answers', async () => {
  await renderApp('/support');
  expect(await screen.findByText(OPEN_TICKET.body)).toBeOnTheScreen();
  expect(screen.getByText(RESOLVED_EMERGENCY.answer)).toBeOnTheScreen();
});

test('Support has an empty state', async () => {
  await renderApp('/support', createDevice({ routes: { 'GET /tickets': { items: [], nextCursor: null } } }));
  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});

test('a ticketResolved notice refetches the list', async () => {
  const { api, socketServer } = await renderApp('/support');
  await screen.findByText(OPEN_TICKET.body);
  api.setRoute('GET /tickets', {
    items: [{ ...RESOLVED_EMERGENCY, answer: 'All sorted.' }],
    nextCursor: null,
  });
  act(() => socketServer.emitEvent('notice.new', { id: 1, kind: 'ticketResolved' }));
  expect(await screen.findByText('All sorted.')).toBeOnTheScreen();
});

test('the ticket form posts the message with the route’s bookingId', async () => {
  const { api } = await renderApp(`/support/new?bookingId=${STAY.id}`);
  await fillField('Your message', ' Can we bring a crate? ');
  await pressControl('Send');
  await screen.findByText('Your requests');
  expect(getPostedTickets(api)).toEqual([
    { priority: 'normal', bookingId: STAY.id, body: 'Can we bring a crate?' },
  ]);
});

test('the ticket form requires a message', async () => {
  const { api } = await renderApp('/support/new');
  await pressControl('Send');
  expect(await screen.findByText('Tell us what you need help with.')).toBeOnTheScreen();
  expect(getPostedTickets(api)).toEqual([]);
});

test('a failed send keeps the message', async () => {
  const { api } = await renderApp('/support/new');
  api.failNext('POST /tickets', 429, { message: 'The limit is 20 support requests an hour.' });
  await fillField('Your message', 'Hello');
  await pressControl('Send');
  await screen.findByText('The limit is 20 support requests an hour.');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello');
});

test('Emergency defaults to the first eligible booking', async () => {
  const routes = { 'GET /tickets/bookings': [{ ...STAY, canRaiseEmergency: false }, LIVE_WALK] };
  const { api } = await renderApp('/emergency', createDevice({ routes }));
  await pressControl('Alert the care team');
  await screen.findByText('The care team has been alerted');
  expect(getPostedTickets(api)).toEqual([{ priority: 'emergency', bookingId: LIVE_WALK.id }]);
});

test('Emergency posts the booking that the user selects', async () => {
  const { api } = await renderApp('/emergency');
  await pressControl(/Change/);
  await pressControl(/Boarding for Biscuit/, 'radio');
  await pressControl('Alert the care team');
  expect(getPostedTickets(api)).toEqual([{ priority: 'emergency', bookingId: STAY.id }]);
});

test('Emergency with no eligible booking offers only the phone', async () => {
  await renderApp('/emergency', createDevice({ routes: { 'GET /tickets/bookings': [] } }));
  await screen.findByText('Phone us now');
  expect(screen.getByRole('button', { name: 'Call (888) 555-0100' })).toBeOnTheScreen();
  expect(screen.queryByText('Alert the care team')).not.toBeOnTheScreen();
});
