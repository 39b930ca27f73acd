import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { formatListTime } from '../../utils/timestamps';

function formatPreview({ lastMessage: { body, senderId, outboxItem }, other }) {
  const content = body.replace(/\s+/g, ' ') || 'Photo';
  if (outboxItem) return `${outboxItem.failure ? 'Not sent' : 'Sending'}: ${content}`;
  return senderId === other.id ? content : `You: ${content}`;
}

export function ConversationRow({ conversation, isSelected, now, onPress }) {
  const { other, lastMessage, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  return (
    <Card
      onPress={onPress}
      aria-current={isSelected}
      style={[layout.row, styles.row, isSelected && styles.selected]}
    >
      <Avatar photo={other.photo} name={other.name} size={52} />
      <View style={[layout.fill, styles.lines]}>
        <View style={layout.row}>
          <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={1} style={layout.fill}>
            {other.name}
          </Text>
          <Text variant="caption">{formatListTime(lastMessage.sentAt, now)}</Text>
        </View>
        <View style={layout.row}>
          <Text
            variant={isUnread ? 'label' : 'quiet'}
            colour={lastMessage.outboxItem?.failure && colours.error}
            numberOfLines={1}
            style={layout.fill}
          >
            {formatPreview(conversation)}
          </Text>
          <CountBadge count={unreadCount} label="unread" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.m, borderWidth: 1, borderColor: colours.card },
  selected: { borderColor: colours.primary, backgroundColor: colours.green },
  lines: { gap: 2 },
});
