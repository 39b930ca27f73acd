import { fetchNotices, fetchUnreadNoticeCount, markNoticesRead } from '../api/notices';
import { refetchQueries, useApiMutation, useApiQuery, usePagedQuery } from './server';

export const refetchNotices = (queryClient) => refetchQueries(queryClient, ['notices']);

export const useNotices = () =>
  usePagedQuery(['notices', 'list'], fetchNotices, { refetchOnMount: 'always' });

export const useUnreadNoticeCount = () =>
  useApiQuery(['notices', 'unreadCount'], fetchUnreadNoticeCount).data?.count ?? 0;

/** The mutation's input is `throughId`, the id of the newest notice to mark. */
export const useMarkNoticesRead = () =>
  useApiMutation('mark notices as read', markNoticesRead, refetchNotices);
