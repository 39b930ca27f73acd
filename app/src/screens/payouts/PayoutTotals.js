import { formatMoney } from '@maplehound/rules/format';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { usePayoutTotals } from '../../hooks/payouts';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

const Total = ({ label, cents }) => (
  <View accessible role="group" aria-label={`${label}, ${formatMoney(cents)}`} style={styles.total}>
    <Text colour={colours.onDark}>{label}</Text>
    <Text variant="figure" colour={colours.onDark} style={styles.amount}>
      {formatMoney(cents)}
    </Text>
  </View>
);

export function PayoutTotals() {
  const { data: totals } = usePayoutTotals();
  return (
    <>
      <Banner>
        <View style={layout.wrap}>
          <Total label="Pending" cents={totals.pendingCents} />
          <Total label="Paid" cents={totals.paidCents} />
        </View>
      </Banner>
      {totals.failedCents > 0 && (
        <Strip tone="bad">
          We couldn’t send {formatMoney(totals.failedCents)}. Check your bank details, and our care team will
          send it again.
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, amount: { fontSize: 26, lineHeight: 34 } });
