// What else happens, in the same transaction, when a booking makes a move.
import { CONFIRMED_STATUSES, isWalk } from '@maplehound/rules/bookingStates';
import { providerEarnings } from '@maplehound/rules/prices';
import { addNotice } from '../notices/notices.js';
import { raiseTicket } from '../tickets/systemTickets.js';
import { assignRun, closeRun, releaseRun } from '../walks/runs.js';
import { applyMove, lockCurrentBooking } from './moves.js';
import { knownProviderId, publishStatus } from './records.js';
import { overlappingStays } from './stays.js';

const tellOwner = (tx, booking, kind, details) =>
  addNotice(tx, booking.ownerId, kind, {
    bookingId: booking.id,
    personId: knownProviderId(booking),
    details,
  });

const tellProvider = (tx, booking, kind, details) =>
  knownProviderId(booking) &&
  addNotice(tx, booking.providerId, kind, { bookingId: booking.id, personId: booking.ownerId, details });

async function tellBoth(tx, booking, kind, details) {
  await tellOwner(tx, booking, kind, details);
  await tellProvider(tx, booking, kind, details);
}

async function declineOverlappingRequests(tx, stay) {
  // An 'authorizing' request is locked too, because its hold may be recorded concurrently with this capture.
  const ids = await overlappingStays(tx, stay, ['authorizing', 'requested']).orderBy('id').pluck('id');
  for (const id of ids) {
    const request = await lockCurrentBooking(tx, id);
    if (request.status === 'requested') await applyMove(tx, request, 'decline');
  }
}

async function handleCancellation(tx, booking, { by }) {
  if (isWalk(booking)) await releaseRun(tx, booking);
  await tellBoth(tx, booking, 'cancelled', { by: by.role, refundCents: booking.refundDueCents });
}

const CONSEQUENCES = {
  async holdPlaced(tx, booking) {
    await tellOwner(tx, booking, 'requested');
    if (isWalk(booking)) return;
    // While the hold was being placed, the sitter may have been booked or suspended.
    const isTooLate =
      booking.providerSuspended || (await overlappingStays(tx, booking, CONFIRMED_STATUSES).first('id'));
    await (isTooLate ? applyMove(tx, booking, 'decline') : tellProvider(tx, booking, 'requested'));
  },

  async captured(tx, booking) {
    await tellBoth(tx, booking, 'confirmed');
    await tellOwner(tx, booking, 'receipt');
    await (isWalk(booking) ? assignRun(tx, booking) : declineOverlappingRequests(tx, booking));
  },

  captureDeclined: (tx, booking) => tellBoth(tx, booking, 'paymentFailed'),
  decline: (tx, booking) => tellOwner(tx, booking, 'declined'),
  expire: (tx, booking) => tellBoth(tx, booking, 'expired'),
  cancel: handleCancellation,
  loseProvider: handleCancellation,
  start: (tx, booking) => tellOwner(tx, booking, 'started'),

  async complete(tx, booking) {
    // A run with no Start stays open, so that a record made offline can still be uploaded.
    if (isWalk(booking) && booking.startedAt) await closeRun(tx, booking);
    await tellBoth(tx, booking, 'completed');
  },

  async swap(tx, walk, { before }) {
    await releaseRun(tx, before);
    await tellProvider(tx, before, 'walkReassigned');
    await publishStatus(tx, before, { to: [before.providerId] });
    await assignRun(tx, walk);
    await tellBoth(tx, walk, 'confirmed');
  },

  refund: (tx, booking) =>
    tellProvider(tx, booking, 'earningsReduced', { earningsCents: providerEarnings(booking) }),

  warnUnmatched: (tx, walk) => tellOwner(tx, walk, 'walkUnmatched'),

  async flagNotStarted(tx, walk) {
    await raiseTicket(tx, walk.id, 'walkNotStarted');
    await tellOwner(tx, walk, 'walkNotStarted');
  },

  flagOverdue: (tx, walk) => raiseTicket(tx, walk.id, 'walkOverdue'),
};

export const followMove = (tx, event, booking, move) => CONSEQUENCES[event]?.(tx, booking, move);
