import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** For a status, spread an entry of the rules' `STATUSES` into it. */
export function Pill({ label, tone, icon }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={15} colour={foreground} />}
      <Text variant="label" colour={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { fontSize: 13 },
});
