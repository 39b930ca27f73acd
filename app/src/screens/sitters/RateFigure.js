import { formatRate } from '@maplehound/rules/format';
import { withFee } from '@maplehound/rules/prices';
import { SERVICES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colours } from '../../styles/theme';

/** A rate with its unit, above the same rate with the service fee. */
export const RateFigure = ({ serviceType, rateCents }) => (
  <View style={styles.rate}>
    <Text variant="figure" colour={colours.primary}>
      {formatRate(rateCents)}
      <Text variant="caption" style={styles.unit}>
        {' '}
        a {SERVICES[serviceType].unit}
      </Text>
    </Text>
    <Text variant="caption">{formatRate(withFee(rateCents))} with fee</Text>
  </View>
);

const styles = StyleSheet.create({
  rate: { alignItems: 'flex-end', maxWidth: '50%' },
  // A smaller nested lineHeight would clip the figure on Android.
  unit: { lineHeight: 28 },
});
