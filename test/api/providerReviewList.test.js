import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { insertReviews } from '../helpers/reviewRows.js';
import { getIds } from '../helpers/search.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const reader = await addOwner(backend);
const getPath = (sitter) => `/providers/${sitter.id}/reviews`;

async function addReviewedSitter(count) {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  return { owner, sitter, reviews: await insertReviews(backend, { owner, sitter, count }) };
}

test('a review has its author’s public name, and no user or booking id', async () => {
  const { sitter, reviews } = await addReviewedSitter(1);
  assert.deepEqual((await reader.ok.get(getPath(sitter))).items, [
    {
      id: reviews[0].id,
      rating: 5,
      text: 'Biscuit came home happy.',
      serviceType: 'boarding',
      createdAt: '2027-01-07T10:00:00-05:00',
      author: { name: 'Alex M.', photo: null },
    },
  ]);
});

test('the newest review is first', async () => {
  const { sitter, reviews: olderReviews } = await addReviewedSitter(1);
  backend.clock.advance(1000);
  const newerReviews = await insertReviews(backend, { owner: await addOwner(backend), sitter, count: 1 });
  const { items } = await reader.ok.get(getPath(sitter));
  assert.deepEqual(getIds(items), getIds([...newerReviews, ...olderReviews]));
});

test('paging returns each review once when all have the same createdAt', async () => {
  const { sitter, reviews } = await addReviewedSitter(22);
  const firstPage = await reader.ok.get(getPath(sitter));
  const secondPage = await reader.ok.get(`${getPath(sitter)}?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]).sort(), getIds(reviews).sort());
  assert.equal(secondPage.nextCursor, null);
});

test('a deleted author is "Deleted user"', async () => {
  const { owner, sitter } = await addReviewedSitter(1);
  await backend.db('users').where({ id: owner.id }).update({ email: null, deletedAt: backend.clock.now() });
  const { items } = await reader.ok.get(getPath(sitter));
  assert.deepEqual(items[0].author, { name: 'Deleted user', photo: null });
});

test('a sitter with no reviews has an empty page', async () => {
  assert.deepEqual(await reader.ok.get(getPath(await addSitter(backend))), { items: [], nextCursor: null });
});

test('a suspended sitter’s reviews return 404', async () => {
  const { sitter } = await addReviewedSitter(1);
  await backend.db('providerProfiles').where({ userId: sitter.id }).update({ approvalStatus: 'suspended' });
  assert.equal((await reader.get(getPath(sitter))).status, 404);
});

test('reviews return 401 without a token', async () => {
  assert.equal((await createApiClient(backend.apiUrl).get(getPath(await addSitter(backend)))).status, 401);
});
