import { EVENTS } from '@maplehound/rules/events';
import { publicName } from '@maplehound/rules/names';
import { JOBS_LINK } from '../bookings/noticeKinds.js';
import { publish } from '../core/live.js';
import { NOTICE_KINDS } from './kinds.js';

/** Stores a notice, to be listed in the app and e-mailed. `details` must name nobody: use `personId`. */
export async function addNotice(tx, userId, kind, { bookingId, personId, details } = {}) {
  const now = tx.clock.now();
  const [{ id }] = await tx
    .db('notices')
    .insert({ userId, kind, bookingId, personId, details, createdAt: now, emailDueAt: now }, 'id');
  await publish(tx, EVENTS.noticeNew, [userId], { id, kind });
}

export function renderNotice({ userId, kind, details }, { booking, personName }) {
  const notice = NOTICE_KINDS[kind]({ userId, details, booking, person: publicName(personName) });
  // A swapped-out walker can no longer open the booking that their earlier notices link to.
  const isSwappedOut = booking && ![booking.ownerId, booking.providerId].includes(userId);
  return isSwappedOut && notice.link.path.includes(booking.id) ? { ...notice, link: JOBS_LINK } : notice;
}
