import { OPTIONAL_EMAIL_TOPICS } from '@maplehound/rules/schemas/account';
import { MINUTE } from '@maplehound/rules/time';
import { findUser } from '../accounts/users.js';
import { findBooking } from '../bookings/records.js';
import { isUndeliverable } from '../core/mailer.js';
import { workThroughDue } from '../core/sweeper.js';
import { renderNotice } from './notices.js';

const EMAIL_SETTINGS_LINK = { label: 'Choose which emails you get', path: '/settings/email' };

const toAbsoluteLink = (ctx, { label, path }) => ({ label, url: `${ctx.settings.appUrl}${path}` });

async function emailNotice(ctx, notice) {
  const user = await findUser(ctx, notice.userId);
  const booking = notice.bookingId && (await findBooking(ctx, notice.bookingId));
  const person = notice.personId && (await findUser(ctx, notice.personId));
  const { topic, title, body, rows, link } = renderNotice(notice, {
    booking,
    personName: person?.displayName,
  });

  if (user.email && !user.mutedTopics.includes(topic)) {
    const action = toAbsoluteLink(ctx, link);
    const footerLink = OPTIONAL_EMAIL_TOPICS.includes(topic)
      ? toAbsoluteLink(ctx, EMAIL_SETTINGS_LINK)
      : null;
    await ctx.mailer.send({ to: user.email, title, body, rows, action, footerLink }).catch((error) => {
      if (!isUndeliverable(error)) throw error;
      ctx.log.warn({ id: notice.id }, 'A notice’s address was refused');
    });
  }
  await ctx.db('notices').where({ id: notice.id }).update({ emailDueAt: null });
}

export const emailDueNotices = (ctx) =>
  workThroughDue(ctx, { table: 'notices', column: 'emailDueAt', retryMs: MINUTE }, emailNotice);
