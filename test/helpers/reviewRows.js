import { addDays } from '@maplehound/rules/time';
import { requestStay } from './bookings.js';

/** Inserts `count` five-star reviews of `sitter` by `owner`, all with the same `createdAt`. Resolves to the rows. */
export async function insertReviews(backend, { owner, sitter, count }) {
  const reviews = [];
  for (let index = 0; index < count; index += 1) {
    const startDate = addDays('2027-02-01', index * 2);
    const stay = await requestStay(owner, sitter, { startDate, endDate: addDays(startDate, 1) });
    reviews.push({
      bookingId: stay.id,
      providerId: sitter.id,
      authorId: owner.id,
      rating: 5,
      text: 'Biscuit came home happy.',
      createdAt: backend.clock.now(),
    });
  }
  return backend.db('reviews').insert(reviews, '*');
}
