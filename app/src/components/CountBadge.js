import { StyleSheet, View } from 'react-native';
import { colours } from '../styles/theme';
import { Text } from './Text';

/** An unread badge. Renders nothing when `count` is 0. */
export const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text variant="label" centred allowFontScaling={false} colour={colours.onDark} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );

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
