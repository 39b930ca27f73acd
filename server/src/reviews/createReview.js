import { isReviewable } from '@maplehound/rules/deadlines';
import { lockUser } from '../accounts/users.js';
import { findBooking, publishStatus, requireSide } from '../bookings/records.js';
import { inTransaction, prepared } from '../core/database.js';
import { conflict, forbidden } from '../core/errors.js';
import { lockProvider } from '../providers/profiles.js';

const recalculateRating = prepared(`
  update provider_profiles
  set (rating, review_count) = (select avg(rating), count(*) from reviews where provider_id = user_id)
  where user_id = :providerId`);

function requireReviewable(booking, now) {
  if (booking.status !== 'completed')
    throw conflict('wrong_status', 'You can leave a review once a booking is completed.');
  if (!isReviewable(booking, now))
    throw conflict('review_closed', 'Reviews close 14 days after a booking is completed.');
}

/** Stores the review and updates the provider's rating. Repeating the same `rating` and `text` is a no-op. */
export const createReview = (ctx, authorId, { bookingId, rating, text }) =>
  inTransaction(ctx, async (tx) => {
    // Serialises this author's duplicate requests, and their account deletion.
    await lockUser(tx, authorId);
    const booking = await findBooking(tx, bookingId);
    if (requireSide(booking, authorId) !== 'owner') throw forbidden('Only the owner can review a booking.');

    const existingReview = await tx.db('reviews').where({ bookingId }).first();
    if (existingReview?.rating === rating && existingReview.text === text) return;
    if (existingReview) throw conflict('already_reviewed', 'You’ve already reviewed this booking.');
    const createdAt = tx.clock.now();
    requireReviewable(booking, createdAt);

    const { providerId } = booking;
    // Without this lock, concurrent transactions would each average a snapshot that lacks the other's row.
    await lockProvider(tx, providerId);
    await tx.db('reviews').insert({ bookingId, providerId, authorId, rating, text, createdAt });
    await recalculateRating(tx, { providerId });
    await publishStatus(tx, booking);
  });
