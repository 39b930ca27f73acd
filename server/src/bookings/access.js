// Street addresses and door codes. They leave the server by this route only.
import { CONFIRMED_STATUSES, isActive, isWalk } from '@maplehound/rules/bookingStates';
import { ACCESS_AFTER, walkerHasAccess } from '@maplehound/rules/deadlines';
import { MINUTE, later } from '@maplehound/rules/time';
import { inTransaction } from '../core/database.js';
import { conflict, forbidden } from '../core/errors.js';
import { providerAddress } from '../providers/profiles.js';
import { lockCurrentBooking } from './moves.js';
import { findBooking, publishStatus, requireSide } from './records.js';

const HIDDEN = { visible: false };

export const sealAccess = (ctx, bookingId, { address, accessInstructions }) =>
  ctx.secrets.seal({ address, accessInstructions }, bookingId);

/** When a phone that has heard nothing more must drop its copy. */
function keepUntil(walk) {
  const latestEnd =
    walk.closedAt ?? later(Math.max(walk.endAt, walk.startedAt), walk.durationMinutes * MINUTE);
  return +later(latestEnd, ACCESS_AFTER);
}

export async function showAccess(ctx, userId, id) {
  const booking = await findBooking(ctx, id);
  const side = requireSide(booking, userId);
  if (!isWalk(booking)) {
    return CONFIRMED_STATUSES.includes(booking.status)
      ? { visible: true, address: await providerAddress(ctx, booking.providerId) }
      : HIDDEN;
  }
  if (!booking.sealedAccess || (side === 'provider' && !walkerHasAccess(booking, ctx.clock.now())))
    return HIDDEN;
  return {
    visible: true,
    ...ctx.secrets.unseal(booking.sealedAccess, id),
    ...(side === 'provider' && { keepUntil: keepUntil(booking) }),
  };
}

export const changeAccess = (ctx, userId, id, access) =>
  inTransaction(ctx, async (tx) => {
    const booking = await lockCurrentBooking(tx, id);
    if (requireSide(booking, userId) !== 'owner' || !isWalk(booking))
      throw forbidden('Only a walk’s owner can change how to get in.');
    if (!isActive(booking))
      throw conflict('wrong_status', 'This walk is over, so its instructions can’t be changed.');
    await tx
      .db('bookings')
      .where({ id })
      .update({ sealedAccess: sealAccess(tx, id, access) });
    await publishStatus(tx, booking);
    return showAccess(tx, userId, id);
  });
