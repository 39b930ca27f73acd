import { QueryClient, dehydrate } from '@tanstack/react-query';
import fc from 'fast-check';
import { CACHE_MAX_BYTES, serializeCache, shouldDehydrateQuery } from '../../app/src/context/serializeCache';

/** `entries` are `[queryKey, data]` pairs, from the least to the most recently updated. */
function createClient(entries) {
  const client = new QueryClient();
  entries.forEach(([queryKey, data], index) =>
    client.setQueryData(queryKey, data, { updatedAt: Date.now() - entries.length + index }),
  );
  return client;
}

const serializeClient = (client) =>
  serializeCache({
    timestamp: Date.now(),
    buster: '',
    clientState: dehydrate(client, { shouldDehydrateQuery }),
  });
const getPersistedQueries = (client) => JSON.parse(serializeClient(client)).clientState.queries;
const getPersistedKeys = (client) => getPersistedQueries(client).map(({ queryKey }) => queryKey.join('/'));
const createText = (shareOfLimit) => 'a'.repeat(CACHE_MAX_BYTES * shareOfLimit);

test('the output never exceeds CACHE_MAX_BYTES in UTF-8', () => {
  const text = fc
    .tuple(fc.constantFrom('a', 'é', '犬', '🐶', '"'), fc.integer({ min: 0, max: 300_000 }))
    .map(([character, count]) => character.repeat(count));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 8 }), (texts) => {
      const client = createClient(texts.map((data, index) => [['search', index], data]));
      expect(Buffer.byteLength(serializeClient(client))).toBeLessThanOrEqual(CACHE_MAX_BYTES);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a full cache omits the least recently updated search', () => {
  const client = createClient([1, 2, 3].map((index) => [['search', index], createText(0.4)]));
  expect(getPersistedKeys(client)).toEqual(['search/3', 'search/2']);
});

test('a full cache keeps the account and bookings before newer searches', () => {
  const client = createClient([['me'], ['bookings'], ['search']].map((key) => [key, createText(0.4)]));
  expect(getPersistedKeys(client)).toEqual(['me', 'bookings']);
});

test('one oversized query does not evict the others', () => {
  const client = createClient([
    [['search'], 'results'],
    [['bookings'], createText(2)],
  ]);
  expect(getPersistedKeys(client)).toEqual(['search']);
});

test('a paged query keeps its first three pages', () => {
  const client = createClient([[['bookings'], { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] }]]);
  expect(getPersistedQueries(client)[0].state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

test('access instructions are not persisted', () => {
  expect(getPersistedKeys(createClient([[['access', 'walk-1'], 'code 4821']]))).toEqual([]);
});

test.each([
  [0, ['bookings']],
  [404, []],
])('after a refetch fails with status %i, the persisted keys are %j', async (status, expectedKeys) => {
  const client = createClient([[['bookings'], 'detail']]);
  await client.prefetchQuery({ queryKey: ['bookings'], queryFn: () => Promise.reject({ status }) });
  expect(getPersistedKeys(client)).toEqual(expectedKeys);
});
