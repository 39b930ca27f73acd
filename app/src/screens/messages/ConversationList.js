import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useRole } from '../../context/RoleProvider';
import { useNow } from '../../hooks/device';
import { getPairId } from '../../hooks/messageCache';
import { useConversations } from '../../hooks/messages';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ConversationRow } from './ConversationRow';

const EMPTY_STATES = {
  owner: {
    text: 'Message a few sitters before you book, to find the best fit for your dog.',
    actionLabel: 'Find a sitter',
    actionTab: 'Search',
  },
  provider: {
    text: 'Owners can write to you from your profile, and you can write to them from a job.',
    actionLabel: 'View your jobs',
    actionTab: 'Jobs',
  },
};

/** `onSelect` receives the `{ ownerId, providerId }` of the pressed row. */
export function ConversationList({ selectedPairId, onSelect }) {
  const { query, conversations } = useConversations();
  const { text, actionLabel, actionTab } = EMPTY_STATES[useRole().role];
  const openTab = useOpenTab();
  const now = useNow();

  return (
    <Screen title="Messages" scroll={false} query={query}>
      <PagedList
        query={query}
        data={conversations}
        keyExtractor={getPairId}
        renderRow={(conversation) => (
          <ConversationRow
            conversation={conversation}
            isSelected={getPairId(conversation) === selectedPairId}
            now={now}
            onPress={() => onSelect({ ownerId: conversation.ownerId, providerId: conversation.providerId })}
          />
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
            title="No messages yet"
            text={text}
            action={{ label: actionLabel, onPress: () => openTab(actionTab) }}
          />
        }
      />
    </Screen>
  );
}
