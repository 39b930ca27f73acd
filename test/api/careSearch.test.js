import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStayFixture } from '../helpers/careTool.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addUser } from '../helpers/users.js';

const backend = await startSharedBackend();
const { owner, sitter, agent, stay } = await createStayFixture(backend, {
  displayName: 'Marie-Ève O’Brien',
  email: 'dog_lover@example.com',
  phone: '+16475550142',
});

/** Resolves to the ids that the results link to. `kind` is 'people' or 'bookings'. */
async function findIds(kind, query, page = 1) {
  const { status, text } = await agent.get(`/search?${new URLSearchParams({ query, page })}`);
  assert.equal(status, 200);
  return [...text.matchAll(new RegExp(`href="/care/${kind}/([^"]+)"`, 'g'))].map(([, id]) => id);
}

const PERSON_QUERIES = {
  name: ['Marie-Ève O’Brien', 'marie eve', "o'brien", 'OBRIEN, Mar', ' ève '],
  'e-mail': [' Dog_Lover@Example.COM ', 'dog_lo'],
  phone: ['(647) 555-0142', '1 647 555 0142', '+16475550142', '647.555.0142', '555-0142', '0142'],
};

for (const [field, queries] of Object.entries(PERSON_QUERIES)) {
  test(`a person is found by ${field} as people type it`, async () => {
    for (const query of queries) assert.deepEqual(await findIds('people', query), [owner.id], query);
  });
}

test('a booking is found by its id or its insurance reference', async () => {
  const { id, insuranceRef } = stay;
  for (const query of [id.toUpperCase(), `/bookings/${id}`, insuranceRef, ` ${insuranceRef.toLowerCase()}.`])
    assert.deepEqual(await findIds('bookings', query), [id], query);
});

test('pattern and query operators are treated as text', async () => {
  for (const query of ['%', '_', '\\', "'", 'zz:* | !(', '🐶', '\u0301'])
    assert.deepEqual(await findIds('people', query), [], query);
});

test('people are paged', async () => {
  const users = await Promise.all(
    Array.from({ length: 21 }, () => addUser(backend, { displayName: 'Wei Li' })),
  );
  const ids = [...(await findIds('people', 'li')), ...(await findIds('people', 'li', 2))];
  assert.deepEqual(ids, users.map(({ id }) => id).sort());
});

test('a person’s page lists their bookings in either role', async () => {
  for (const { id } of [owner, sitter]) assert.ok((await agent.get(`/people/${id}`)).text.includes(stay.id));
});

test('a search that reaches the match limit says so', async () => {
  const createdAt = backend.clock.now();
  await backend
    .db('users')
    .insert(Array.from({ length: 201 }, (_, index) => ({ email: `common${index}@example.com`, createdAt })));
  assert.match((await agent.get('/search?query=common')).text, /stops at 200 people/);
  assert.doesNotMatch((await agent.get('/search?query=common1')).text, /stops at/);
});
