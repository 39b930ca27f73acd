import { applicationNoticeKinds } from '../applications/noticeKinds.js';
import { bookingNoticeKinds } from '../bookings/noticeKinds.js';
import { messageNoticeKinds } from '../messages/noticeKinds.js';
import { ticketNoticeKinds } from '../tickets/noticeKinds.js';

/**
 * Each kind is a function of `{ userId, booking, person, details }`, where `person` is a name. It returns
 * `{ topic, icon, tone, title, body, link: { label, path }, rows? }`. `topic` is what a user can mute, `path`
 * is a screen of the app, and `rows` are the label and value pairs that an e-mail adds.
 */
export const NOTICE_KINDS = {
  ...applicationNoticeKinds,
  ...bookingNoticeKinds,
  ...messageNoticeKinds,
  ...ticketNoticeKinds,
};

/** Returns the role in which the app opens a notice's link, or null if either role can. */
export function getNoticeRole({ userId, kind }, booking) {
  if (booking) return booking.ownerId === userId ? 'owner' : 'provider';
  return kind in applicationNoticeKinds ? 'provider' : null;
}
