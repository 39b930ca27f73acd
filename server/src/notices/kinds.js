import { applicationNoticeKinds } from '../applications/noticeKinds.js';
import { bookingNoticeKinds } from '../bookings/noticeKinds.js';
import { ticketNoticeKinds } from '../tickets/noticeKinds.js';

/**
 * Each kind is a function of `{ userId, booking, person, details }`, where `person` is a name. It returns
 * `{ topic, icon, tone, title, body, link: { label, path }, rows? }`. `topic` is what a user can mute, `path`
 * is a screen of the app, and `rows` are the label and value pairs that an e-mail adds.
 */
export const NOTICE_KINDS = { ...applicationNoticeKinds, ...bookingNoticeKinds, ...ticketNoticeKinds };
