import { prepared } from '../core/database.js';
import { PAGE_LIMIT_SQL, buildUnreadCountSql } from '../core/listSql.js';
import { toPage } from '../core/paging.js';
import { getNoticeRole } from './kinds.js';
import { renderNotice } from './notices.js';

const selectNoticePage = prepared(`
  select n.*, (select display_name from users where id = n.person_id) as person_name
  from notices n where n.user_id = :userId and n.id < :cursor
  order by n.id desc ${PAGE_LIMIT_SQL}`);

const selectBookings = prepared('select * from bookings where id = any(:ids)');

const selectUnreadCount = prepared(`select ${buildUnreadCountSql('notices', 'user_id = :userId')} as count`);

function presentNotice(notice, booking) {
  const { id, kind, createdAt, readAt, personName } = notice;
  const { icon, tone, title, body, link } = renderNotice(notice, { booking, personName });
  return { id, kind, icon, tone, title, body, link, role: getNoticeRole(notice, booking), createdAt, readAt };
}

/** Lists the notices of `userId` whose id is below `cursor`, newest first. */
export async function listNotices(ctx, userId, { cursor = Number.MAX_SAFE_INTEGER }) {
  const notices = await selectNoticePage(ctx, { userId, cursor });
  const bookings = await selectBookings(ctx, { ids: notices.map((notice) => notice.bookingId) });
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return toPage(notices, {
    present: (notice) => presentNotice(notice, bookingsById.get(notice.bookingId)),
    cursorOf: (notice) => notice.id,
  });
}

export const countUnreadNotices = async (ctx, userId) => (await selectUnreadCount(ctx, { userId }))[0];

export async function markNoticesRead(ctx, userId, { throughId }) {
  await ctx
    .db('notices')
    .where({ userId, readAt: null })
    .where('id', '<=', throughId)
    .update({ readAt: ctx.clock.now() });
}
