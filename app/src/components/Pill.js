import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** For a status, spread an entry of the rules' `STATUSES` into it. */
export function Pill({ label, tone, icon }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={15} colour={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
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
