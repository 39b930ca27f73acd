import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { cardShadow, colours, space, tones } from '../../styles/theme';
import { formatDeviceTime } from '../../utils/timestamps';
import { BubblePhoto } from './BubblePhoto';
import { SendFailure } from './SendFailure';

const PALETTES = {
  own: { background: colours.primary, foreground: colours.onDark, statusColour: colours.onDark },
  received: { background: colours.card, foreground: colours.text, statusColour: colours.quiet },
  failed: { background: tones.bad.background, foreground: colours.text, statusColour: tones.bad.foreground },
};

/** Returns the visible `text` and `icon` of a bubble's status, its accessibility `label`, and the `palette`. */
function getStatus({ senderId, sentAt, readAt, outboxItem }, other) {
  const time = formatDeviceTime(sentAt);
  if (senderId === other.id) return { text: time, label: `From ${other.name}, ${time}`, palette: 'received' };
  if (outboxItem?.failure) return { text: 'Not sent', icon: 'alert-circle-outline', palette: 'failed' };
  if (outboxItem) return { text: 'Sending…', icon: 'clock-outline' };
  if (readAt) return { text: time, label: `Read, sent ${time}`, icon: 'check-all' };
  return { text: time, label: `Sent ${time}`, icon: 'check' };
}

export const Bubble = memo(function Bubble({ message, other, onOpenPhoto }) {
  const { body, photo, senderId, outboxItem } = message;
  const isOwn = senderId !== other.id;
  const { text, label = text, icon, palette = 'own' } = getStatus(message, other);
  const { background, foreground, statusColour } = PALETTES[palette];

  return (
    <View role="article">
      <View style={[styles.bubble, isOwn ? styles.own : styles.received, { backgroundColor: background }]}>
        {(photo || outboxItem?.hasPhoto) && <BubblePhoto message={message} onOpen={onOpenPhoto} />}
        {body !== '' && (
          <Text selectable colour={foreground} style={styles.body}>
            {body}
          </Text>
        )}
        <View accessible role="img" aria-label={label} style={styles.status}>
          <Text variant="caption" colour={statusColour}>
            {text}
          </Text>
          {icon && <Icon name={icon} size={15} colour={statusColour} />}
        </View>
      </View>
      {outboxItem?.failure && <SendFailure outboxItem={outboxItem} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', minWidth: 108, padding: space.xs, borderRadius: 18, boxShadow: cardShadow },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  body: { paddingHorizontal: 10, paddingTop: space.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
});
