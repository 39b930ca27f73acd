import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { Lightbox } from '../../components/Lightbox';
import { NextPageStatus } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { useReadReceipt } from '../../hooks/messages';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { formatDayLabel, getDeviceDate } from '../../utils/timestamps';
import { Bubble } from './Bubble';

// Within this scroll offset, the latest message is on screen.
const LATEST_OFFSET_THRESHOLD = 48;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_OFFSET_THRESHOLD };

function OlderPagesStatus({ query }) {
  if (query.data) return <NextPageStatus query={query} />;
  if (query.isPaused)
    return (
      <Text variant="quiet" centred>
        Earlier messages will load when you’re connected.
      </Text>
    );
  return <QueryState query={query} />;
}

/** An inverted list of `messages`, newest first. It sends read receipts while the latest message is on screen. */
export function BubbleList({ conversation, messages, query }) {
  const { other } = conversation;
  const listRef = useRef(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const [openPhoto, setOpenPhoto] = useState(null);
  const now = useNow();

  const unreadMessages = messages.filter((message) => message.senderId === other.id && !message.readAt);
  const isLatestVisible = useIsScreenVisible() && isAtLatest && !openPhoto;
  useReadReceipt(conversation, isLatestVisible ? unreadMessages[0]?.sequence : undefined);

  const scrollToLatest = () => listRef.current.scrollToOffset({ offset: 0, animated: false });
  const latestQueuedId = messages[0].outboxItem?.id;
  useEffect(() => {
    if (latestQueuedId) scrollToLatest();
  }, [latestQueuedId]);

  // A refetch in progress is awaited, because cancelling it would drop the newest messages.
  async function fetchOlderPage() {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  function renderMessage({ item: message, index }) {
    const previous = messages[index + 1];
    const startsDay = !previous || getDeviceDate(previous.sentAt) !== getDeviceDate(message.sentAt);
    return (
      <View style={previous?.senderId === message.senderId ? styles.sameSender : styles.newSender}>
        {startsDay && (
          <Text variant="label" colour={colours.quiet} centred style={styles.dayLabel}>
            {formatDayLabel(message.sentAt, now)}
          </Text>
        )}
        <Bubble message={message} other={other} onOpenPhoto={setOpenPhoto} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={messages}
        renderItem={renderMessage}
        onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y < LATEST_OFFSET_THRESHOLD)}
        onEndReached={fetchOlderPage}
        ListFooterComponent={<OlderPagesStatus query={query} />}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content]}
      />
      {!isAtLatest && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            backgroundColor={colours.card}
            onPress={scrollToLatest}
            style={styles.jumpButton}
          />
          <CountBadge count={unreadMessages.length} label="unread" style={styles.jumpBadge} />
        </View>
      )}
      {openPhoto && (
        <Lightbox photo={openPhoto} label="Photo from the conversation" onClose={() => setOpenPhoto(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.m },
  sameSender: { paddingTop: space.xs },
  newSender: { paddingTop: space.m },
  dayLabel: { paddingTop: space.xs, paddingBottom: space.m },
  jump: { position: 'absolute', right: space.l, bottom: space.m },
  jumpButton: { borderWidth: 1, borderColor: colours.inputBorder },
  jumpBadge: { position: 'absolute', top: -6, right: -4, pointerEvents: 'none' },
});
