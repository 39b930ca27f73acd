import { formatMoment } from '@maplehound/rules/format';
import { STATUSES } from '@maplehound/rules/words';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, radii, space } from '../../styles/theme';
import { toDeviceStamp } from '../../utils/localTime';

const formatInstant = (instant) => formatMoment(toDeviceStamp(instant));

export function TicketCard({ ticket }) {
  const navigation = useNavigation();
  const isEmergency = ticket.priority === 'emergency';
  return (
    <Card>
      <View style={layout.spread}>
        <View>
          <Text variant="strong" colour={isEmergency && colours.error}>
            {isEmergency ? 'Emergency alert' : 'You wrote'}
          </Text>
          <Text variant="quiet">{formatInstant(ticket.createdAt)}</Text>
        </View>
        <Pill {...STATUSES[ticket.status]} />
      </View>
      {ticket.body !== '' && <Text selectable>{ticket.body}</Text>}
      {ticket.status === 'resolved' ? (
        <View style={[layout.tightStack, styles.answer]}>
          <IconText icon="headset">Care team · {formatInstant(ticket.resolvedAt)}</IconText>
          <Text selectable>{ticket.answer}</Text>
        </View>
      ) : (
        <IconText icon="headset">
          {isEmergency ? 'The care team will phone you.' : 'We’ll answer here and by email.'}
        </IconText>
      )}
      {ticket.bookingId && (
        <Button
          kind="outlined"
          label="View booking"
          onPress={() => navigation.navigate('Booking', { id: ticket.bookingId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.m, borderRadius: radii.control, backgroundColor: colours.green },
});
