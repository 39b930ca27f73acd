import { moveBy } from '@maplehound/rules/geo';
import { insertReviews } from '../helpers/reviewRows.js';
import { TORONTO, addSitterAt, addSitterLine } from '../helpers/search.js';
import { addOwner, addSitter } from '../helpers/users.js';
import {
  fillField,
  getButton,
  pressButton,
  pressCalendarDay,
  pressTab,
  selectRadio,
} from './support/actions.js';
import { expectAccessible, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { readStorage, waitForPersistedText } from './support/storage.js';

const HALIFAX_DEVICE = {
  geolocation: { latitude: 44.6427, longitude: -63.5769 },
  permissions: ['geolocation'],
};

/** Asserts the list's results, in order. */
const expectResults = (page, names) =>
  expect(getButton(page, /with fee/)).toHaveText(names.map((name) => new RegExp(name)));

const getResult = (page, name) => getButton(page, new RegExp(`^${name} `));

async function scrollToResult(page, name) {
  await getButton(page, /with fee/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getResult(page, name)).toBeAttached({ timeout: 300 });
  }).toPass();
  await getResult(page, name).scrollIntoViewIfNeeded();
}

async function searchNearDevice(page) {
  await pressButton(page, 'Sitters near Toronto');
  await selectRadio(page, /^Use my location/);
}

test('each of the seven filters removes the sitter that fails it', async ({ backend, openApp }) => {
  const profile = { hasYard: true };
  await Promise.all([
    addSitter(backend, { displayName: 'Match', profile }),
    addSitter(backend, { profile, rates: { boarding: [3500, 0] } }),
    addSitter(backend, { profile, open: ['2027-01-20', '2027-01-21'] }),
    addSitter(backend, { profile, rates: { daycare: [4100, 0] } }),
    addSitter(backend, { profile: { ...profile, maxDogWeightKg: 20 } }),
    addSitter(backend, { profile: { hasYard: false } }),
    addSitter(backend, { profile: { ...profile, otherPets: true } }),
    addSitterAt(backend, moveBy(TORONTO, 6000, 0), { profile }),
  ]);
  const page = await openApp(await addOwner(backend), '/search');
  await pressButton(page, 'Filters');
  await selectRadio(page, 'Daycare');
  await selectRadio(page, '5 km');
  for (const name of ['Has yard', 'Accepts large dogs', 'No other pets'])
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await fillField(page, 'Highest price', '$40');
  await pressCalendarDay(page, 'January 20, 2027');
  await pressCalendarDay(page, 'January 22, 2027');
  await expectAccessible(page);
  await pressButton(page, 'Show sitters');

  await expectResults(page, ['Match']);
});

test('sorting by rating puts an unrated sitter last', async ({ backend, openApp }) => {
  await addSitter(backend, { displayName: 'Unrated' });
  await addSitterAt(backend, moveBy(TORONTO, 3000, 0), {
    displayName: 'Reviewed',
    profile: { rating: 4, reviewCount: 1 },
  });
  const page = await openApp(await addOwner(backend), '/search');
  await expectResults(page, ['Unrated', 'Reviewed']);

  await pressButton(page, 'Nearest first');
  await selectRadio(page, 'Top rated first');
  await expectResults(page, ['Reviewed', 'Unrated']);
});

test('the empty state’s button finds a sitter outside the radius', async ({ backend, openApp }) => {
  await addSitter(backend, { city: 'Hamilton' });
  const page = await openApp(await addOwner(backend), '/search');
  await expectText(page, 'No sitters match; widen filters');
  await pressButton(page, 'Widen filters');
  await expectResults(page, ['Amélie T.']);
});

test('the list keeps its scroll position on the third page after a profile closes', async ({
  backend,
  openApp,
}) => {
  await addSitterLine(backend, 65);
  const page = await openApp(await addOwner(backend), '/search');
  await scrollToResult(page, 'Sitter45');
  await getResult(page, 'Sitter45').click();
  await pressTab(page, 'Reviews');
  await expectText(page, 'No reviews yet');
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await expect(getResult(page, 'Sitter45')).toBeInViewport({ ratio: 0.9 });
});

test('"Use my location" centres the search on the device', async ({ backend, openApp }) => {
  await addSitter(backend);
  await addSitter(backend, { displayName: 'Morag', city: 'Halifax' });
  const page = await openApp(await addOwner(backend), '/search', HALIFAX_DEVICE);
  await searchNearDevice(page);
  await expectResults(page, ['Morag']);
});

test('the device’s position is not persisted', async ({ backend, openApp }) => {
  await addSitterAt(backend, { lat: 44.66, lng: -63.6 });
  const page = await openApp(await addOwner(backend), '/search', HALIFAX_DEVICE);
  await searchNearDevice(page);
  await getResult(page, 'Amélie').click();
  await waitForPersistedText(page, 'fenced garden');
  expect(await readStorage(page, 'localStorage')).not.toContain('-63.577');
});

test('a cluster zooms to its pins, and a pin’s card opens the profile', async ({ backend, openApp }) => {
  await addSitterAt(backend, moveBy(TORONTO, 15_000, 0));
  await addSitterAt(backend, moveBy(TORONTO, 15_000, 200), {
    displayName: 'Raj',
    rates: { boarding: [4000, 0] },
  });
  const page = await openApp(await addOwner(backend), '/search');
  await pressButton(page, 'Show map');
  await pressButton(page, '2 sitters, zoom in');
  await pressButton(page, 'Sitter at $40 a night');
  await expectAccessible(page);
  await getResult(page, 'Raj').click();
  await expect(page.getByRole('heading', { name: 'Raj' })).toBeVisible();
});

test('a wide window shows the list beside the map', async ({ backend, openApp }) => {
  await addSitter(backend);
  const page = await openApp(await addOwner(backend), '/search', { viewport: { width: 1280, height: 800 } });
  await expect(getResult(page, 'Amélie')).toBeInViewport();
  await expect(getButton(page, 'Sitter at $50 a night')).toBeInViewport();
});

test('the last search shows with its age after an offline restart', async ({ backend, openApp }) => {
  await addSitter(backend, { rates: { daycare: [3500, 0] } });
  const page = await openApp(await addOwner(backend), '/search');
  await pressButton(page, 'Service: Boarding');
  await selectRadio(page, 'Daycare');
  await pressButton(page, 'Show sitters');
  await waitForPersistedText(page, 'Amélie T.');

  await setOffline(page, true);
  await page.reload();
  await expectResults(page, ['Amélie T.']);
  await expectText(page, /Last updated/);
});

test('the search’s service and dates carry into the request', async ({ backend, openApp }) => {
  await addSitter(backend);
  const page = await openApp(
    await addOwner(backend),
    '/search?serviceType=daycare&startDate=2027-06-01&endDate=2027-06-04',
  );
  await getResult(page, 'Amélie').click();
  await pressButton(page, 'Request booking');
  await expect(page.getByRole('radio', { name: /^Daycare/ })).toBeChecked();
  await pressButton(page, 'Continue');
  await expectText(page, 'Jun 1 – 4 · 4 days');
});

test('dates pressed in the profile’s calendar carry into the request', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), `/sitters/${(await addSitter(backend)).id}`);
  await pressTab(page, 'Availability');
  await pressCalendarDay(page, 'January 20, 2027');
  await pressCalendarDay(page, 'January 22, 2027');
  await pressButton(page, 'Request booking');
  await pressButton(page, 'Continue');
  await page.getByLabel('Step 2 of 4: Dates').waitFor();
  await expectText(page, 'Jan 20 – 22 · 2 nights');
});

test('the gallery pages to a photo and opens it at full screen', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), `/sitters/${(await addSitter(backend)).id}`);
  await pressButton(page, 'Next photo');
  await expectText(page, '2 / 3');
  await pressButton(page, 'Photo 2 of 3');
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('reviews load a page at a time', async ({ backend, openApp }) => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  await insertReviews(backend, { owner, sitter, count: 21 });
  const page = await openApp(await addOwner(backend), `/sitters/${sitter.id}`);
  await pressTab(page, 'Reviews');
  await expect(page.getByRole('article')).toHaveCount(20);

  await pressButton(page, 'Show more reviews');
  await expect(page.getByRole('article')).toHaveCount(21);
});

test('Message opens a chat with the sitter', async ({ backend, openApp }) => {
  const sitter = await addSitter(backend);
  const page = await openApp(await addOwner(backend), `/sitters/${sitter.id}`);
  await pressButton(page, 'Message');
  await page.getByRole('textbox').fill('Are you free in June?');
  await pressButton(page, 'Send');
  await expect.poll(async () => (await sitter.ok.get('/conversations')).items).toHaveLength(1);
});
