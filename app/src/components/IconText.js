import { StyleSheet, View } from 'react-native';
import { colours } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Secondary text with a leading icon. `large` increases the icon size and gap, for a full sentence. */
export const IconText = ({ icon, iconColour = colours.quiet, large, children }) => (
  <View style={[styles.row, large && styles.large]}>
    <Icon name={icon} size={large ? 18 : 15} colour={iconColour} />
    <Text variant="quiet">{children}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
  large: { gap: 12 },
});
