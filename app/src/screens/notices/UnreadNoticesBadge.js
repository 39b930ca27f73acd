import { CountBadge } from '../../components/CountBadge';
import { useUnreadNoticeCount } from '../../hooks/notices';

export const UnreadNoticesBadge = ({ style }) => (
  <CountBadge count={useUnreadNoticeCount()} label="unread" style={style} />
);
