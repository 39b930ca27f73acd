// Reads and writes of booking rows that several services share.
import { isWalk, shownStatus } from '@maplehound/rules/bookingStates';
import { nextDeadline } from '@maplehound/rules/deadlines';
import { EVENTS } from '@maplehound/rules/events';
import { prepared } from '../core/database.js';
import { notFound } from '../core/errors.js';
import { publish } from '../core/live.js';

const selectBooking = prepared('select * from bookings where id = :id');
const selectLocked = prepared('select * from bookings where id = :id for no key update');
const selectActiveWithDogs = prepared(`
  select * from bookings where owner_id = :ownerId and active and dog_ids && :dogIds`);

export const findBooking = async (ctx, id) => (await selectBooking(ctx, { id }))[0];

export async function lockBooking(tx, id) {
  const [booking] = await selectLocked(tx, { id });
  if (!booking) throw notFound('booking');
  return booking;
}

export const activeBookingsWithDogs = (ctx, ownerId, dogIds) =>
  selectActiveWithDogs(ctx, { ownerId, dogIds });

/** A query for the active bookings of `{ ownerId }` or `{ providerId }`, to narrow further. */
export const activeBookingsOf = (ctx, party) => ctx.db('bookings').where({ ...party, active: true });

/** Writes changes to a locked booking, with the deadline that follows from them. */
export async function saveBooking(tx, booking, changes) {
  const changed = { ...booking, ...changes };
  const deadlineAt = nextDeadline(changed)?.at ?? null;
  await tx
    .db('bookings')
    .where({ id: booking.id })
    .update({ ...changes, deadlineAt });
  return { ...changed, deadlineAt };
}

/** The provider as users know it. A walker joins a walk only once its money is captured. */
export const knownProviderId = (booking) =>
  isWalk(booking) && !booking.confirmedAt ? null : booking.providerId;

/** Which side of the booking this user is on. To anyone else, it does not exist. */
export function requireSide(booking, userId) {
  if (booking && shownStatus(booking.status)) {
    if (booking.ownerId === userId) return 'owner';
    if (knownProviderId(booking) === userId) return 'provider';
  }
  throw notFound('booking');
}

/** Tells both sides to read the booking again. `newsFor` are those to whom its status is news. */
export function publishStatus(
  tx,
  booking,
  { newsFor = [], to = [booking.ownerId, knownProviderId(booking)] } = {},
) {
  const status = shownStatus(booking.status);
  if (!status) return null;
  return publish(tx, EVENTS.bookingStatus, to.filter(Boolean), {
    bookingId: booking.id,
    serviceType: booking.serviceType,
    status,
    newsFor,
  });
}
