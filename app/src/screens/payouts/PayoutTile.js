import { dogNames, formatDay, formatDayRange, formatMoment, formatMoney } from '@maplehound/rules/format';
import { SERVICES, STATUSES } from '@maplehound/rules/words';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

const WAITING_MESSAGES = {
  bank: 'Waiting for you to set up your bank.',
  ticket: 'On hold until our care team resolves a support ticket on this job.',
  transfer: 'Being sent to your bank.',
};

function getPayoutMessage({ status, waitingFor, failureReason, due, paid }) {
  if (status === 'paid') return `Sent to your bank on ${formatDay(paid)}.`;
  if (status === 'failed') return failureReason ?? 'Your bank didn’t accept it.';
  return waitingFor === 'dueDate'
    ? `Due ${formatMoment(due)}, after the 48 hour wait.`
    : WAITING_MESSAGES[waitingFor];
}

export function PayoutTile({ payout }) {
  const navigation = useNavigation();
  const { bookingId, serviceType, startDate, endDate, status } = payout;
  const openBooking = () => navigation.navigate('Booking', { id: bookingId });
  return (
    <Card onPress={bookingId ? openBooking : undefined}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">
            {SERVICES[serviceType].label} for {dogNames(payout.dogs)}
          </Text>
          <Text variant="quiet">
            {payout.ownerName} · {formatDayRange(startDate, endDate)}
            {bookingId ? payout.bookingStatus === 'cancelled' && ' · Cancelled' : ' · Reassigned'}
          </Text>
        </View>
        <Text variant="figure" colour={colours.primary}>
          {formatMoney(payout.amountCents)}
        </Text>
      </View>
      <View style={layout.divider} />
      <View style={layout.row}>
        <Text variant="quiet" colour={status === 'failed' && colours.error} style={layout.fill}>
          {getPayoutMessage(payout)}
        </Text>
        <Pill {...STATUSES[status]} />
      </View>
    </Card>
  );
}
