import { noticeListSchema, noticeReadSchema } from '@maplehound/rules/schemas/notice';
import { countUnreadNotices, listNotices, markNoticesRead } from './inbox.js';

export const noticeRoutes = {
  'GET /notices': {
    access: 'user',
    input: noticeListSchema,
    run: (ctx, { user, input }) => listNotices(ctx, user.id, input),
  },
  'GET /notices/unread-count': { access: 'user', run: (ctx, { user }) => countUnreadNotices(ctx, user.id) },
  'POST /notices/read': {
    access: 'user',
    input: noticeReadSchema,
    run: (ctx, { user, input }) => markNoticesRead(ctx, user.id, input),
  },
};
