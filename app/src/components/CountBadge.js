import { StyleSheet, View } from 'react-native';
import { colours } from '../styles/theme';
import { Text } from './Text';

/** An unread badge. Renders nothing when `count` is 0. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  const countText = count > 99 ? '99+' : count;
  return (
    <View accessible role="img" aria-label={`${countText} unread`} style={[styles.badge, style]}>
      <Text variant="label" centred allowFontScaling={false} colour={colours.onDark} style={styles.count}>
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colours.card,
    backgroundColor: colours.error,
  },
  count: { fontSize: 12, lineHeight: 18 },
});
