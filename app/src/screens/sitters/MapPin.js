import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { cardShadow, colours, radii, sizes, space } from '../../styles/theme';

/** A price pill, or a round count if `isCluster`, inside a full-size touch target. */
export function MapPin({ label, isCluster, isSelected }) {
  const isFilled = isCluster || isSelected;
  return (
    <View style={[layout.centre, styles.target, isCluster && styles.halo]}>
      <View style={[layout.centre, styles.pin, isCluster && styles.cluster, isFilled && styles.filled]}>
        <Text variant="label" allowFontScaling={false} colour={isFilled && colours.onDark}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.control, height: sizes.control },
  halo: { borderRadius: sizes.control / 2, backgroundColor: colours.halo },
  pin: {
    height: 30,
    paddingHorizontal: space.s + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.primary,
    backgroundColor: colours.card,
    boxShadow: cardShadow,
  },
  cluster: { width: 36, height: 36, paddingHorizontal: 0 },
  filled: { borderColor: colours.card, backgroundColor: colours.primary },
});
