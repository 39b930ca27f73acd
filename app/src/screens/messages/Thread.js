import { firstName } from '@maplehound/rules/names';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState, hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConversation, useThread } from '../../hooks/messages';
import { isAccessDenied } from '../../utils/isAccessDenied';
import { BubbleList } from './BubbleList';
import { Composer } from './Composer';

const EmptyThread = ({ conversation: { other, providerId } }) => (
  <EmptyState
    icon="hand-wave-outline"
    title={`Say hello to ${firstName(other.name)}`}
    text={
      other.id === providerId
        ? 'Share a little about your dog and your dates, or ask a question.'
        : 'Introduce yourself, and ask about their dog’s routine.'
    }
  />
);

/** One conversation. Give it a `key` that changes with `participants`. */
export function Thread({ participants, showBack }) {
  const navigation = useNavigation();
  const conversationQuery = useConversation(participants);
  const { query, messages } = useThread(participants);
  // A first message that the server refused must stay reachable, so that it can be copied or discarded.
  const fallback = messages[0]?.outboxItem && {
    ...participants,
    other: messages[0].other,
    canSend: !isAccessDenied(conversationQuery),
  };
  const conversation = hasData(conversationQuery) ? conversationQuery.data : fallback;
  if (!conversation) return <Screen title="Chat" showBack={showBack} query={conversationQuery} />;

  const { other, canSend = true, hasSitterProfile } = conversation;
  const isEmpty = messages.length === 0;
  return (
    <Screen
      title={other.name}
      leading={<Avatar photo={other.photo} name={other.name} size={40} />}
      actions={
        hasSitterProfile && (
          <Button
            kind="plain"
            label="Profile"
            onPress={() => navigation.navigate('Sitter', { id: other.id }, { pop: true })}
          />
        )
      }
      showBack={showBack}
      query={query}
      scroll={isEmpty}
      footer={
        canSend ? (
          <Composer conversation={conversation} />
        ) : (
          <Text variant="quiet" centred>
            This person is no longer available, so you can’t write to them.
          </Text>
        )
      }
    >
      {isEmpty ? (
        <QueryState query={query}>{() => <EmptyThread conversation={conversation} />}</QueryState>
      ) : (
        <BubbleList conversation={conversation} messages={messages} query={query} />
      )}
    </Screen>
  );
}
