import { shownStatus } from '@maplehound/rules/bookingStates';
import { formatMoney } from '@maplehound/rules/format';
import { eraseProviderProfile } from '../applications/erasure.js';
import { eraseBookingDetails } from '../bookings/erasure.js';
import { activeBookingsOf, knownProviderId } from '../bookings/records.js';
import { inTransaction } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { eraseUserDogs } from '../dogs/dogs.js';
import { eraseUserMessages } from '../messages/erasure.js';
import { eraseUserNotices } from '../notices/erasure.js';
import { removeAllCards } from '../payments/cards.js';
import { hasUsableBank, sumUnpaidCents } from '../payments/unpaidEarnings.js';
import { eraseUserPhotos } from '../photos/photos.js';
import { lockProvider } from '../providers/profiles.js';
import { eraseReviewTexts } from '../reviews/erasure.js';
import { eraseUserTickets } from '../tickets/erasure.js';
import { eraseUserRoutes } from '../walks/erasure.js';
import { endSessions } from './sessions.js';
import { lockUser } from './users.js';

async function anonymiseUser(tx, userId) {
  await tx.db('identities').where({ userId }).delete();
  await tx.db('users').where({ id: userId }).update({
    email: null,
    displayName: null,
    phone: null,
    city: null,
    postalCode: null,
    roles: [],
    mutedTopics: [],
    deletedAt: tx.clock.now(),
  });
}

/** Each is called with `(tx, userId)`, in this order. */
const ERASURE_STEPS = [
  eraseProviderProfile,
  eraseBookingDetails,
  eraseUserRoutes,
  eraseReviewTexts,
  eraseUserMessages,
  eraseUserNotices,
  eraseUserTickets,
  eraseUserDogs,
  // After the messages, which reference photos.
  eraseUserPhotos,
  endSessions,
  // Last, because changing `email` blocks foreign key checks on this row, such as a refund's notice.
  anonymiseUser,
];

async function requireNoActiveBooking(ctx, userId) {
  const findFirstBooking = (party) => activeBookingsOf(ctx, party).orderBy('startAt').first();
  const booking =
    (await findFirstBooking({ ownerId: userId })) ?? (await findFirstBooking({ providerId: userId }));
  if (!booking) return;

  const isVisibleToUser =
    shownStatus(booking.status) && [booking.ownerId, knownProviderId(booking)].includes(userId);
  if (!isVisibleToUser)
    throw conflict('active_booking', 'A booking’s payment is being processed. Try again in a few minutes.');
  throw conflict(
    'active_booking',
    'You have an active booking. You can delete your account once it has finished or been cancelled.',
    { bookingId: booking.id },
  );
}

/** Erases the personal data of `userId`. Bookings, payment operations and payouts remain, and are still settled. */
export async function deleteAccount(ctx, userId) {
  // Checked first, because the processor must not be called inside a transaction.
  const canBePaid = (await sumUnpaidCents(ctx, userId)) > 0 && (await hasUsableBank(ctx, userId));

  await inTransaction(ctx, async (tx) => {
    // A request, a match and a swap each take one of these locks, so none can commit between check and erasure.
    await lockUser(tx, userId);
    await lockProvider(tx, userId);
    await requireNoActiveBooking(tx, userId);

    const unpaidCents = await sumUnpaidCents(tx, userId);
    if (unpaidCents > 0 && !canBePaid) {
      throw conflict(
        'bank_needed',
        `We still owe you ${formatMoney(unpaidCents)}. Set up a bank account that we can pay it to first.`,
      );
    }
    for (const eraseStep of ERASURE_STEPS) await eraseStep(tx, userId);
  });

  // The account is already deleted, so a processor outage must not be reported as a failed deletion.
  await removeAllCards(ctx, userId).catch((err) =>
    ctx.log.error({ err, userId }, 'Failed to remove a deleted user’s cards from the processor'),
  );
}
