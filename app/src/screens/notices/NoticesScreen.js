import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useIsOnline, useNow } from '../../hooks/device';
import { useMarkNoticesRead, useNotices } from '../../hooks/notices';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useOpenPath } from '../../navigation/useOpenPath';
import { NoticeTile } from './NoticeTile';

/** Marks `notices` read while the screen is visible. Returns their ids, so that they stay marked as new. */
function useAutoMarkRead(notices) {
  const [markedIds, setMarkedIds] = useState(() => new Set());
  const { mutate: markRead } = useMarkNoticesRead();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();

  useEffect(() => {
    const unreadIds = notices?.filter((notice) => !notice.readAt).map((notice) => notice.id) ?? [];
    if (unreadIds.length === 0 || !isVisible || !isOnline) return;
    setMarkedIds((ids) => new Set([...ids, ...unreadIds]));
    markRead(unreadIds[0]);
  }, [notices, isVisible, isOnline, markRead]);
  return markedIds;
}

export function NoticesScreen() {
  const noticesQuery = useNotices();
  const markedIds = useAutoMarkRead(noticesQuery.data);
  const openPath = useOpenPath();
  const now = useNow();

  return (
    <Screen title="Notices" scroll={false} query={noticesQuery}>
      <PagedList
        query={noticesQuery}
        renderRow={(notice) => (
          <NoticeTile
            notice={notice}
            isNew={!notice.readAt || markedIds.has(notice.id)}
            now={now}
            onPress={() => openPath(notice.link.path, notice.role)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notices yet"
            text="Updates about your bookings, payments and messages will show here."
            action={{ label: 'Go to Home', onPress: () => openPath('/') }}
          />
        }
      />
    </Screen>
  );
}
