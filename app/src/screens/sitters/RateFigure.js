import { formatRate } from '@maplehound/rules/format';
import { withFee } from '@maplehound/rules/prices';
import { SERVICES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colours, space } from '../../styles/theme';

/** A rate with its unit, above the same rate with the service fee. */
export const RateFigure = ({ serviceType, rateCents }) => (
  <View style={styles.figure}>
    <View style={styles.rate}>
      <Text variant="figure" colour={colours.primary} maxFontSizeMultiplier={1.3}>
        {formatRate(rateCents)}
      </Text>
      <Text variant="caption">a {SERVICES[serviceType].unit}</Text>
    </View>
    <Text variant="caption" style={styles.fee}>
      {formatRate(withFee(rateCents))} with fee
    </Text>
  </View>
);

const styles = StyleSheet.create({
  figure: { maxWidth: '34%' },
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  fee: { textAlign: 'right' },
});
