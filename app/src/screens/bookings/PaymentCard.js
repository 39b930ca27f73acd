import { isActive } from '@maplehound/rules/bookingStates';
import { formatMoment, formatMoney } from '@maplehound/rules/format';
import { cardName } from '@maplehound/rules/words';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ValueRow } from '../../components/ValueRow';
import { PriceRows, formatSubtotalFormula } from './PriceRows';

const TRANSACTIONS = [
  { field: 'heldCents', icon: 'lock-outline', label: 'held on' },
  { field: 'releasedCents', icon: 'lock-open-variant-outline', label: 'hold released on' },
  { field: 'chargedCents', icon: 'credit-card-check-outline', label: 'charged to' },
  { field: 'refundedCents', icon: 'cash-refund', label: 'refunded to' },
  { field: 'refundOwedCents', icon: 'clock-outline', label: 'on its way back to' },
];

function EarningsCard({ booking }) {
  const navigation = useNavigation();
  if (booking.earningsCents === 0) return null;
  const isReduced = booking.earningsCents < booking.price.subtotalCents;
  return (
    <Card>
      <ValueRow
        isTotal
        label={isActive(booking) ? 'You earn' : 'You earned'}
        detail={isReduced ? 'After the owner’s refund' : formatSubtotalFormula(booking)}
        value={formatMoney(booking.earningsCents)}
      />
      {!isActive(booking) && (
        <Button
          kind="outlined"
          label="View payouts"
          onPress={() => navigation.navigate('Payouts', undefined, { pop: true })}
        />
      )}
    </Card>
  );
}

export function PaymentCard({ booking }) {
  if (booking.side === 'provider') return <EarningsCard booking={booking} />;
  const { money, card } = booking;
  return (
    <Card title="Payment">
      <PriceRows booking={booking} />
      {TRANSACTIONS.filter(({ field }) => money[field] > 0).map(({ field, icon, label }) => (
        <IconText key={field} large icon={icon}>
          {formatMoney(money[field])} {label} {cardName(card)}
        </IconText>
      ))}
      {booking.cancellation?.basis === 'late' && (
        <IconText large icon="calendar-remove-outline">
          It’s within 48 hours of the start, so cancelling refunds half.
        </IconText>
      )}
      {booking.cancellation?.basis === 'early' && (
        <IconText large icon="calendar-remove-outline">
          Full refund before {formatMoment(booking.fullRefundEnds)} Half after that.
        </IconText>
      )}
    </Card>
  );
}
