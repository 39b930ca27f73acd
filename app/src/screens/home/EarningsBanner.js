import { formatMoney } from '@maplehound/rules/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useNeedsBankSetup, usePayoutTotals } from '../../hooks/payouts';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

function getCaption({ data: totals, isFetching }, needsBankSetup) {
  if (!totals) return isFetching ? 'Adding up your jobs…' : 'We couldn’t load your earnings';
  if (totals.failedCents > 0) return `${formatMoney(totals.failedCents)} couldn’t be sent to your bank`;
  if (totals.pendingCents > 0) {
    const amount = formatMoney(totals.pendingCents);
    return needsBankSetup ? `${amount} waiting for your bank details` : `${amount} on its way to your bank`;
  }
  return totals.earnedCents > 0 ? 'All paid to your bank' : 'Paid 48 hours after each job';
}

export function EarningsBanner() {
  const navigation = useNavigation();
  const totalsQuery = usePayoutTotals();
  const needsBankSetup = useNeedsBankSetup();
  return (
    <Tappable accessibilityHint="Opens your payouts" onPress={() => navigation.navigate('Payouts')}>
      <Banner>
        <View style={layout.spread}>
          <Text colour={colours.onDark}>Earnings to date</Text>
          <Icon name="chevron-right" colour={colours.onDark} />
        </View>
        <Text variant="figure" colour={colours.onDark} maxFontSizeMultiplier={1.2} style={styles.amount}>
          {totalsQuery.data ? formatMoney(totalsQuery.data.earnedCents) : '–'}
        </Text>
        <Text colour={colours.onDark}>{getCaption(totalsQuery, needsBankSetup)}</Text>
      </Banner>
    </Tappable>
  );
}

const styles = StyleSheet.create({ amount: { fontSize: 38, lineHeight: 46 } });
