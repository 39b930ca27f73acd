import { StyleSheet, View } from 'react-native';
import { colours } from '../styles/theme';
import { Text } from './Text';

/** Renders nothing when `count` is 0. A screen reader reads `label`, such as "unread", after the count. */
export function CountBadge({ count, label, style }) {
  if (!count) return null;
  const countText = count > 99 ? '99+' : count;
  const labelProps = label && { accessible: true, role: 'img', 'aria-label': `${countText} ${label}` };
  return (
    <View {...labelProps} style={[styles.badge, style]}>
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
