import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The title bar. `onBack` adds a back button, and `leading` precedes the title. Either makes the title smaller. */
export function TopBar({ title, onBack, leading, actions }) {
  const isCompact = Boolean(onBack || leading);
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <Text
        variant={isCompact ? 'title' : 'display'}
        numberOfLines={1}
        style={[layout.fill, isCompact && styles.smaller]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.l,
  },
  withBack: { paddingLeft: space.xs },
  leading: { marginRight: space.s },
  smaller: { fontSize: 20 },
});
