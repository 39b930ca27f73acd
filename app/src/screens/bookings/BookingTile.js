import { isWalk } from '@maplehound/rules/bookingStates';
import { countOf, dogNames, formatDayRange, formatTimeRange } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { SERVICES, STATUSES } from '@maplehound/rules/words';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { appendZoneLabel, formatRelativeDay } from '../../utils/localTime';
import { LiveWalkDetails } from '../walks/LiveWalkDetails';

function getTitle(booking) {
  if (!booking.other) return 'Finding a walker';
  return isWalk(booking) && booking.side === 'owner'
    ? `Walk with ${firstName(booking.other.name)}`
    : booking.other.name;
}

function ScheduleDetails({ booking }) {
  const now = useNow();
  const { start, end, city, units, durationMinutes } = booking;
  const service = SERVICES[booking.serviceType];
  if (isWalk(booking)) {
    return (
      <View style={layout.spread}>
        <IconText icon="calendar">{formatRelativeDay(start, now)}</IconText>
        <IconText icon="clock-outline">{appendZoneLabel(formatTimeRange(start, end), start, city)}</IconText>
        <IconText icon="walk">{durationMinutes} min walk</IconText>
      </View>
    );
  }
  return (
    <View style={layout.spread}>
      <IconText icon="calendar">{formatDayRange(start, end)}</IconText>
      <IconText icon={service.unitIcon}>{countOf(units, service.unit)}</IconText>
      <IconText icon="home-outline">{service.label}</IconText>
    </View>
  );
}

export function BookingTile({ booking }) {
  const navigation = useNavigation();
  const { id, other, status } = booking;
  const isLiveWalk = isWalk(booking) && status === 'in_progress';
  return (
    <Card onPress={() => navigation.navigate(isLiveWalk ? 'Walk' : 'Booking', { id })}>
      <View style={layout.row}>
        {other ? <Avatar photo={other.photo} name={other.name} /> : <Avatar photo={booking.dogPhoto} />}
        <View style={[layout.fill, layout.spread]}>
          <View style={layout.shrink}>
            <Text variant="strong" numberOfLines={2}>
              {getTitle(booking)}
            </Text>
            <IconText icon="paw">{dogNames(booking.dogs)}</IconText>
          </View>
          <Pill {...STATUSES[status]} />
        </View>
      </View>
      <View style={layout.divider} />
      {isLiveWalk ? <LiveWalkDetails bookingId={id} /> : <ScheduleDetails booking={booking} />}
      {booking.canReview && (
        <IconText icon="star" iconColour={colours.star}>
          <Text variant="label" colour={colours.primary}>
            Leave a review
          </Text>
        </IconText>
      )}
    </Card>
  );
}
