import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The title bar. `onBack` adds a back button and uses the smaller title style. */
export const TopBar = ({ title, onBack, actions }) => (
  <View style={[styles.bar, onBack && styles.withBack]}>
    {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
    <Text
      variant={onBack ? 'title' : 'display'}
      numberOfLines={1}
      style={[layout.fill, onBack && styles.smaller]}
    >
      {title}
    </Text>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.l,
  },
  withBack: { paddingLeft: space.xs },
  smaller: { fontSize: 20 },
});
