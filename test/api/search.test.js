import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { metresBetween, moveBy } from '@maplehound/rules/geo';
import { DAY } from '@maplehound/rules/time';
import { createApiClient } from '../../dev/apiClient.js';
import { createAcceptedStay } from '../helpers/bookings.js';
import { TORONTO, addSitterAt, addSitterLine, fetchAllResults, getIds } from '../helpers/search.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter, addWalker } from '../helpers/users.js';

const backend = await startSharedBackend();
const owner = await addOwner(backend);

// Hides the sitters of earlier tests.
beforeEach(async () => {
  await backend.db('serviceOffers').update({ active: false });
});

test('the default centre is the owner’s city', async () => {
  await addSitter(backend);
  const halifaxSitter = await addSitter(backend, { city: 'Halifax' });
  const results = await fetchAllResults(await addOwner(backend, { city: 'Halifax' }));
  assert.deepEqual(getIds(results), [halifaxSitter.id]);
});

test('distanceM is measured from lat and lng when they are given', async () => {
  const iqaluit = { lat: 63.747, lng: -68.5173 };
  await addSitterAt(backend, moveBy(iqaluit, 0, 3000));
  const [result] = await fetchAllResults(owner, iqaluit);
  assert.equal(result.distanceM, 3000);
});

test('a sitter who is also an owner does not find themselves', async () => {
  const sitter = await addSitter(backend, { roles: ['owner', 'provider'] });
  assert.deepEqual(await fetchAllResults(sitter), []);
});

test('a provider who offers only walks is not listed', async () => {
  await addWalker(backend);
  assert.deepEqual(await fetchAllResults(owner), []);
});

test('an update of the position columns moves the sitter in search', async () => {
  const sitter = await addSitter(backend);
  const { lat, lng } = moveBy(TORONTO, 7000, 0);
  await backend.db('providerProfiles').where({ userId: sitter.id }).update({ shownLat: lat, shownLng: lng });
  const [result] = await fetchAllResults(owner);
  assert.equal(result.distanceM, 7000);
});

test('cancelling a stay lists the sitter for its dates again', async () => {
  const sitter = await addSitter(backend);
  const stay = await createAcceptedStay(await addOwner(backend), sitter);
  const dates = { startDate: '2027-06-04', endDate: '2027-06-06' };
  assert.deepEqual(await fetchAllResults(owner, dates), []);

  await sitter.ok.post(`/bookings/${stay.id}/cancel`);
  assert.deepEqual(getIds(await fetchAllResults(owner, dates)), [sitter.id]);
});

test('the next page is unchanged when the cursor’s own row leaves the results', async () => {
  const sitters = await addSitterLine(backend, 22);
  const { nextCursor } = await owner.ok.get('/providers/search');
  await backend.db('serviceOffers').where({ providerId: sitters[19].id }).update({ active: false });
  assert.deepEqual(getIds(await fetchAllResults(owner, { cursor: nextCursor })), getIds(sitters.slice(20)));
});

test('the map has the nearest 200 pins', async () => {
  const sitters = await addSitterLine(backend, 201);
  const { items, isTruncated } = await owner.ok.get('/providers/search/pins');
  assert.deepEqual(getIds(items), getIds(sitters.slice(0, 200)));
  assert.equal(isTruncated, true);
});

test('a search runs two queries, including authentication', async (context) => {
  await addSitterLine(backend, 21);
  await owner.getTokens();
  const onQuery = context.mock.fn();
  for (const db of [backend.db, backend.ctx.searchDb]) {
    db.on('query', onQuery);
    context.after(() => db.off('query', onQuery));
  }
  await owner.ok.get('/providers/search?sort=rating&acceptsLargeDogs=true');
  assert.equal(onQuery.mock.callCount(), 2);
});

test('a result’s cached photo link is renewed before it expires', async () => {
  await addSitter(backend);
  await fetchAllResults(owner);
  backend.clock.advance(2 * DAY);
  const [{ cover }] = await fetchAllResults(owner);
  assert.equal((await fetch(cover.thumbUrl)).status, 200);
});

test('search connections have a statement timeout', async () => {
  const { rows } = await backend.ctx.searchDb.raw('show statement_timeout');
  assert.deepEqual(rows, [{ statement_timeout: '3s' }]);
});

test('no response to another user contains the true position', async () => {
  const position = { lat: 43.66123456, lng: -79.39654321 };
  const sitter = await addSitter(backend, { profile: { position } });
  const stay = await createAcceptedStay(owner, sitter);
  const paths = [
    '/providers/search',
    '/providers/search?sort=rating',
    '/providers/search/pins',
    `/providers/${sitter.id}`,
    '/bookings',
    `/bookings/${stay.id}`,
  ];
  for (const path of paths) {
    const json = JSON.stringify(await owner.ok.get(path));
    assert.match(json, new RegExp(sitter.id), path);
    assert.doesNotMatch(json, /43\.6612345|79\.3965432/, path);
  }
});

test('distanceM is measured to the public position, so it cannot locate the true one', async () => {
  await addSitter(backend, { profile: { position: TORONTO } });
  const [result] = await fetchAllResults(owner, TORONTO);
  const [pin] = (await owner.ok.get('/providers/search/pins')).items;
  assert.equal(result.distanceM, Math.round(metresBetween(TORONTO, pin)));
  assert.ok(result.distanceM >= 200 && result.distanceM <= 500, `distanceM is ${result.distanceM}`);
});

for (const path of ['/providers/search', '/providers/search/pins']) {
  test(`${path} returns 401 without a token`, async () => {
    assert.equal((await createApiClient(backend.apiUrl).get(path)).status, 401);
  });

  test(`${path} returns 403 without the owner role`, async () => {
    assert.equal((await (await addSitter(backend)).get(path)).status, 403);
  });
}

const INVALID_QUERIES = [
  ['serviceType=walk', 'serviceType', /boarding or daycare/],
  ['radiusKm=101', 'radiusKm', /100 km/],
  ['startDate=2027-06-01', 'endDate', /pick-up day/],
  ['startDate=2027-06-04&endDate=2027-06-01', 'endDate', /after drop-off/],
  ['startDate=2027-06-01&endDate=2027-06-01', 'endDate', /book daycare/],
  ['startDate=2027-02-30&endDate=2027-03-02', 'startDate', /does not exist/],
  ['startDate=2027-01-06&endDate=2027-01-09', 'startDate', /has passed/],
  ['startDate=2028-01-06&endDate=2028-01-08', 'endDate', /12 months/],
  ['minRateCents=5000&maxRateCents=4000', 'maxRateCents', /below the lowest/],
  ['lat=43.6', 'lng', /required with lat/],
  ['lat=91&lng=0', 'lat', /-90 to 90/],
  ['sort=price', 'sort', /distance, rating/],
  ['cursor=2', 'cursor', /does not exist/],
  ['sort=rating&cursor=distance_1_0_00000000-0000-0000-0000-000000000000', 'cursor', /does not exist/],
];

for (const [query, fieldName, expectedMessage] of INVALID_QUERIES) {
  test(`${query} returns 422 for ${fieldName}`, async () => {
    const { status, body } = await owner.get(`/providers/search?${query}`);
    assert.equal(status, 422);
    assert.match(body.fields[fieldName], expectedMessage);
  });
}
