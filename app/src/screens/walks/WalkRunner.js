import { dogNames } from '@maplehound/rules/format';
import { useNavigation } from '@react-navigation/native';
import { View, useWindowDimensions } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useShowDialog } from '../../context/DialogHost';
import { useRuntime } from '../../context/runtime';
import { layout } from '../../styles/layout';
import { formatDogSummary } from '../dogs/formatDogSummary';
import { EmergencyButton } from '../support/EmergencyButton';
import { EventLogger } from './EventLogger';
import { LocationNotice } from './LocationNotice';
import { WalkSyncNotice } from './WalkSyncNotice';
import { WalkTimer } from './WalkTimer';

// Below this window height, a JobLink above the Pee and Poo buttons would push them out of view.
const SHORT_WINDOW_HEIGHT = 740;

function JobLink({ booking }) {
  const navigation = useNavigation();
  const { dogs } = booking;
  const title = dogs.length === 1 ? `${dogs[0].name} · ${formatDogSummary(dogs[0])}` : dogNames(dogs);
  return (
    <Card
      aria-label={`${title}. Notes and access instructions`}
      onPress={() => navigation.push('Booking', { id: booking.id })}
      style={layout.row}
    >
      <Avatar photo={dogs[0].photo} size={56} />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="quiet" numberOfLines={2}>
          {booking.notes || dogs[0].notes || 'Notes and access instructions'}
        </Text>
      </View>
      <Icon name="key-outline" size={26} />
    </Card>
  );
}

/** `walk` is the tracker's state. `bookingQuery.data` may be missing or stale: logging and ending still work. */
export function WalkRunner({ walk, bookingQuery }) {
  const { tracker } = useRuntime();
  const showDialog = useShowDialog();
  const booking = bookingQuery.data;
  const isRevoked = booking?.status === 'cancelled' || bookingQuery.error?.status === 404;
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const jobLink = booking && <JobLink booking={booking} />;

  function confirmEnd() {
    showDialog({
      title: 'End this walk?',
      body: 'Tracking stops, and the owner gets the summary.',
      cancelLabel: 'Keep walking',
      confirmLabel: 'End walk',
      onConfirm: tracker.endWalk,
    });
  }

  return (
    <Screen
      title={booking ? `Walking ${dogNames(booking.dogs)}` : 'Walking'}
      actions={<EmergencyButton bookingId={walk.bookingId} />}
      strip={<WalkSyncNotice flush />}
      footer={<Button icon="flag-checkered" label="End walk" onPress={confirmEnd} />}
    >
      {isRevoked && (
        <Strip tone="bad">
          This walk was cancelled or reassigned. Bring the dog home, then end the walk. Our care team will
          follow up.
        </Strip>
      )}
      <LocationNotice walk={walk} />
      {!isShortWindow && jobLink}
      <WalkTimer walk={walk} durationMinutes={booking?.durationMinutes} />
      <EventLogger walk={walk} booking={booking} />
      {isShortWindow && jobLink}
    </Screen>
  );
}
