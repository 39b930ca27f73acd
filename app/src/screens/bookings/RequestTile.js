import { countOf, dogNames, formatDayRange, formatMoney, formatSpan } from '@maplehound/rules/format';
import { SERVICES, STATUSES } from '@maplehound/rules/words';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { RequestActions } from './RequestActions';

/** An unanswered stay request, as its sitter sees it. */
export function RequestTile({ booking }) {
  const navigation = useNavigation();
  const now = useNow();
  const service = SERVICES[booking.serviceType];
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Booking', { id: booking.id })} style={layout.stack}>
        <View style={layout.row}>
          <Avatar photo={booking.dogPhoto} />
          <View style={[layout.fill, layout.spread]}>
            <View style={layout.shrink}>
              <Text variant="strong">{dogNames(booking.dogs)}</Text>
              <Text variant="quiet">
                {booking.other.name} · {service.label}
              </Text>
            </View>
            <Pill {...STATUSES.requested} label={`${formatSpan(Date.parse(booking.expires) - now)} left`} />
          </View>
        </View>
        <View style={layout.divider} />
        <View style={layout.spread}>
          <IconText icon="calendar">
            {formatDayRange(booking.start, booking.end)} · {countOf(booking.units, service.unit)}
          </IconText>
          <Text variant="strong" colour={colours.primary}>
            You earn {formatMoney(booking.earningsCents)}
          </Text>
        </View>
      </Tappable>
      {booking.isConfirming ? (
        <Strip icon="credit-card-clock-outline">You accepted. We’re confirming the payment.</Strip>
      ) : (
        <RequestActions booking={booking} />
      )}
    </Card>
  );
}
