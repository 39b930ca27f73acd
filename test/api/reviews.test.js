import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { createAcceptedStay, createStartedWalk } from '../helpers/bookings.js';
import { createCompletedStay } from '../helpers/completedStays.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const REVIEW = { rating: 4, text: 'Biscuit came home happy. <b>Zoë 🐶</b>' };

const postReview = (user, booking, overrides) =>
  user.post('/reviews', { bookingId: booking.id, ...REVIEW, ...overrides });
const getRating = (provider) =>
  backend.db('providerProfiles').where({ userId: provider.id }).first('rating', 'reviewCount');

test('both sides of the booking see a posted review as it was typed', async () => {
  const { owner, sitter, stay } = await createCompletedStay(backend);
  const { status, body } = await postReview(owner, stay);
  assert.deepEqual([status, body.review, body.canReview], [201, REVIEW, false]);
  assert.deepEqual((await sitter.ok.get(`/bookings/${stay.id}`)).review, REVIEW);
});

test('the past list offers a review until one is posted', async () => {
  const { owner, stay } = await createCompletedStay(backend);
  const getCanReview = async () => (await owner.ok.get('/bookings?view=past')).items[0].canReview;
  assert.equal(await getCanReview(), true);
  await postReview(owner, stay);
  assert.equal(await getCanReview(), false);
});

test('a review of a walk, with no text, sets the walker’s rating', async () => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.advance(30 * MINUTE);
  await sendWalkEvent('end');
  await postReview(owner, walk, { text: undefined });
  assert.deepEqual(await getRating(walker), { rating: 4, reviewCount: 1 });
});

test('concurrent reviews from different owners all count towards the rating', async () => {
  const sitter = await addSitter(backend);
  const reviews = await Promise.all(
    [5, 5, 4, 4, 3, 2, 2, 1].map(async (rating, index) => {
      const owner = await addOwner(backend);
      const dates = { startDate: `2027-06-${10 + 2 * index}`, endDate: `2027-06-${11 + 2 * index}` };
      return { owner, rating, stay: await createAcceptedStay(owner, sitter, dates) };
    }),
  );
  await backend.sweepAt(reviews.at(-1).stay.end);
  await Promise.all(reviews.map(({ owner, stay, rating }) => postReview(owner, stay, { rating })));
  assert.deepEqual(await getRating(sitter), { rating: 3.25, reviewCount: 8 });
});

test('identical concurrent requests all succeed and store one review', async () => {
  const { owner, sitter, stay } = await createCompletedStay(backend);
  const responses = await Promise.all([1, 2, 3].map(() => postReview(owner, stay)));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [201, 201, 201],
  );
  assert.deepEqual(await getRating(sitter), { rating: 4, reviewCount: 1 });
});

test('a second, different review is refused', async () => {
  const { owner, sitter, stay } = await createCompletedStay(backend);
  await postReview(owner, stay);
  assert.equal((await postReview(owner, stay, { rating: 1 })).body.code, 'already_reviewed');
  assert.deepEqual(await getRating(sitter), { rating: 4, reviewCount: 1 });
});

test('a review is accepted exactly 14 days after completion', async () => {
  const { owner, stay } = await createCompletedStay(backend);
  backend.clock.advance(14 * DAY);
  assert.equal((await postReview(owner, stay)).status, 201);
});

test('a review is refused after 14 days', async () => {
  const { owner, stay } = await createCompletedStay(backend);
  backend.clock.advance(14 * DAY + 1);
  assert.equal((await postReview(owner, stay)).body.code, 'review_closed');
});

test('a booking that is not completed cannot be reviewed', async () => {
  const owner = await addOwner(backend);
  const stay = await createAcceptedStay(owner, await addSitter(backend));
  assert.equal((await postReview(owner, stay)).body.code, 'wrong_status');
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  assert.equal((await postReview(owner, stay)).body.code, 'wrong_status');
});

test('only the booking’s owner can review it', async () => {
  const { sitter, stay } = await createCompletedStay(backend);
  await sitter.ok.patch('/me', { roles: ['owner'] });
  assert.equal((await postReview(sitter, stay)).status, 403);
  assert.equal((await postReview(await addOwner(backend), stay)).status, 404);
});

test('an invalid rating or an overlong text returns a field message', async () => {
  const { owner, stay } = await createCompletedStay(backend);
  for (const rating of [0, 6, 4.5, 'five', null]) {
    const { body } = await postReview(owner, stay, { rating, text: 'a'.repeat(1001) });
    assert.deepEqual(body.fields, {
      rating: 'Choose 1 to 5 stars.',
      text: 'Your review can have up to 1000 characters.',
    });
  }
});
