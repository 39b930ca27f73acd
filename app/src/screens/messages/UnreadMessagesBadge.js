import { CountBadge } from '../../components/CountBadge';
import { useUnreadMessageCount } from '../../hooks/messages';

export const UnreadMessagesBadge = ({ style }) => (
  <CountBadge count={useUnreadMessageCount()} label="unread" style={style} />
);
