import { fireEvent, screen } from '@testing-library/react-native';
import { setPermission } from './standIns/expoLocation';
import { fitToCoordinates } from './standIns/reactNativeMaps';
import { REVIEW, SITTER } from './standIns/sitters';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, renderApp } from './support/renderApp';

const SEARCH_ROUTE = 'GET /providers/search';
const PROFILE_PATH = `/sitters/${SITTER.id}`;
const EMPTY_PAGE = { items: [], nextCursor: null };

const getLastSearchParams = (api) => api.getRequests(SEARCH_ROUTE).at(-1).config.params;

/** Opens the search map, 390 points wide, with a viewport that spans `longitudeDelta` degrees. */
async function renderMap(longitudeDelta) {
  await renderApp('/search');
  await pressControl('Show map');
  const map = await screen.findByTestId('google-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390 } } });
  fireEvent(map, 'mapReady');
  const region = { latitude: 43.68, longitude: -79.39, latitudeDelta: longitudeDelta, longitudeDelta };
  fireEvent(map, 'regionChangeComplete', region);
  await advanceTimers();
}

test('a result shows its rate with the fee', async () => {
  await renderApp('/search');
  expect(await screen.findByText('$55 with fee')).toBeOnTheScreen();
});

test('an unrated sitter reads "New"', async () => {
  await renderApp('/search');
  expect(await screen.findByText('New · 5.2 km')).toBeOnTheScreen();
});

test('the list advises messaging several sitters', async () => {
  await renderApp('/search');
  expect(await screen.findByText('Message a few sitters before you book.')).toBeOnTheScreen();
});

test('route params start a search', async () => {
  const { api } = await renderApp('/search?serviceType=daycare&startDate=2027-06-01&endDate=2027-06-04');
  await screen.findByText('Amélie T.');
  expect(getLastSearchParams(api)).toMatchObject({
    serviceType: 'daycare',
    startDate: '2027-06-01',
    endDate: '2027-06-04',
  });
});

test.each(['2027-01-07', 'soon'])('the route param startDate=%s is dropped', async (startDate) => {
  await renderApp(`/search?serviceType=daycare&startDate=${startDate}&endDate=2027-06-04`);
  expect(await screen.findByText('Any dates')).toBeOnTheScreen();
});

test('typed prices are sent in cents', async () => {
  const { api } = await renderApp('/search');
  await pressControl('Filters');
  await fillField('Lowest price', '$40');
  await fillField('Highest price', '55,50');
  await pressControl('Show sitters');
  expect(getLastSearchParams(api)).toMatchObject({ minRateCents: 4000, maxRateCents: 5550 });
});

test('a reversed price range shows a field error', async () => {
  await renderApp('/search');
  await pressControl('Price: Any price');
  await fillField('Lowest price', '60');
  await fillField('Highest price', '40');
  await pressControl('Show sitters');
  expect(screen.getByText('The highest price can’t be below the lowest.')).toBeOnTheScreen();
});

test('Reset clears the dates', async () => {
  await renderApp('/search?serviceType=boarding&startDate=2027-06-01&endDate=2027-06-04');
  await pressControl('Filters');
  await pressControl('Reset');
  await pressControl('Show sitters');
  expect(screen.getByText('Any dates')).toBeOnTheScreen();
});

test('one day of daycare becomes one night when the service changes to boarding', async () => {
  const { api } = await renderApp('/search?serviceType=daycare&startDate=2027-06-01&endDate=2027-06-01');
  await pressControl('Service: Daycare');
  await pressControl('Boarding', 'radio');
  await pressControl('Show sitters');
  expect(getLastSearchParams(api)).toMatchObject({ serviceType: 'boarding', endDate: '2027-06-02' });
});

test('widening raises the radius before it drops the dates', async () => {
  const device = createDevice({ routes: { [SEARCH_ROUTE]: EMPTY_PAGE } });
  await renderApp('/search?serviceType=boarding&startDate=2027-06-01&endDate=2027-06-04', device);
  await pressControl('Widen filters');
  expect(getLastSearchParams(device.api)).toMatchObject({ radiusKm: 100, startDate: '2027-06-01' });

  await pressControl('Widen filters');
  expect(getLastSearchParams(device.api)).toMatchObject({ radiusKm: 100, startDate: undefined });
});

test('denied location shows a message and keeps the city as the centre', async () => {
  setPermission({ granted: false });
  await renderApp('/search');
  await pressControl('Sitters near Toronto');
  await pressControl(/Use my location/, 'radio');
  expect(await screen.findByText(/We couldn’t find you/)).toBeOnTheScreen();
  expect(screen.getByText('Sitters near Toronto')).toBeOnTheScreen();
});

test('without a map key the list works and there is no map button', async () => {
  await renderApp('/search', createDevice({ isMapAvailable: false }));
  await screen.findByText('Amélie T.');
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('pressing a cluster fits the map to its sitters', async () => {
  await renderMap(2);
  fireEvent.press(await screen.findByLabelText('2 sitters, zoom in'));
  expect(fitToCoordinates.mock.lastCall[0]).toMatchObject([{ latitude: 43.66 }, { latitude: 43.7 }]);
});

test('pressing a pin opens its card', async () => {
  await renderMap(0.1);
  fireEvent.press(await screen.findByLabelText('Sitter at $50 a night'));
  expect(await screen.findByRole('button', { name: /Amélie T\./ })).toBeOnTheScreen();
});

test('the profile shows the badges, care description and home details', async () => {
  await renderApp(PROFILE_PATH);
  for (const text of ['Verified', 'Insured', 'Bonded', SITTER.careDescription, 'Takes dogs up to 40 kg'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the profile’s calendar names the searched dates that are unavailable', async () => {
  await renderApp(`${PROFILE_PATH}?serviceType=boarding&startDate=2027-06-09&endDate=2027-06-11`);
  await pressControl('Availability', 'tab');
  expect(await screen.findByText('Amélie isn’t available on Jun 11.')).toBeOnTheScreen();
});

test('a provider with no stay offers cannot be requested', async () => {
  await renderApp(
    PROFILE_PATH,
    createDevice({ routes: { [`GET /providers/${SITTER.id}`]: { ...SITTER, offers: [] } } }),
  );
  await screen.findByRole('button', { name: 'Message' });
  expect(screen.queryByRole('button', { name: 'Request booking' })).toBeNull();
});

test('a failed page of reviews can be retried', async () => {
  const route = `GET /providers/${SITTER.id}/reviews`;
  const firstPage = { items: [REVIEW], nextCursor: 'page2' };
  const { api } = await renderApp(PROFILE_PATH, createDevice({ routes: { [route]: firstPage } }));
  await pressControl('Reviews', 'tab');
  await screen.findByText(REVIEW.text);
  api.failNext(route, 422);
  api.setRoute(route, { items: [{ ...REVIEW, id: 'older', text: 'An older review.' }], nextCursor: null });
  await pressControl('Show more reviews');
  await pressControl('Try again');
  expect(await screen.findByText('An older review.')).toBeOnTheScreen();
});

test('a first message to a sitter can be written offline', async () => {
  const { api } = await renderApp(PROFILE_PATH);
  await screen.findByText(SITTER.bio);
  api.setOffline(true);
  await pressControl('Message');
  await fillField('Your message', 'Are you free in June?');
  await pressControl('Send');
  expect(await screen.findByLabelText('Sending…')).toBeOnTheScreen();
});
