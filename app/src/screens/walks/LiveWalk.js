import { dogNames } from '@maplehound/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useIsMapAvailable } from '../../components/map/StreetMap';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useIsWide } from '../../hooks/device';
import { useWalk } from '../../hooks/walks';
import { layout } from '../../styles/layout';
import { colours, radii } from '../../styles/theme';
import { EmergencyButton } from '../support/EmergencyButton';
import { WalkerStatusRow } from './WalkerStatusRow';
import { WalkMap } from './WalkMap';
import { WalkPhotos } from './WalkPhotos';
import { WalkStats } from './WalkStats';
import { WalkTimeline } from './WalkTimeline';

function getMissingRouteMessage(walk, isLive) {
  if (walk.routeHidden)
    return 'The route starts at the owner’s door, so it’s hidden along with their address.';
  return isLive
    ? 'No location from the walker’s phone yet. Updates still arrive here.'
    : 'No route was recorded for this walk.';
}

function WalkRecord({ booking, walk }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedEventId, setSelectedEventId] = useState(null);
  const isLive = booking.status === 'in_progress' && !walk.endedAt;
  const hasMap = useIsMapAvailable() && walk.points.length > 0;
  const toggleEvent = (eventId) => setSelectedEventId(eventId === selectedEventId ? null : eventId);
  const openBooking = () => navigation.navigate('Booking', { id: booking.id }, { pop: true });
  const panelStyle = isWide ? styles.sidePanel : styles.bottomPanel;

  return (
    <View style={[layout.fill, isWide && styles.wideContainer]}>
      {hasMap && (
        <WalkMap
          walk={walk}
          walker={isLive ? booking.other : null}
          selectedEventId={selectedEventId}
          onPressEvent={toggleEvent}
          style={styles.map}
        />
      )}
      <View style={[styles.panel, hasMap && panelStyle]}>
        <ScrollView contentContainerStyle={[layout.column, layout.padded]}>
          <WalkerStatusRow booking={booking} walk={walk} isLive={isLive} />
          <WalkStats walk={walk} durationMinutes={booking.durationMinutes} isLive={isLive} />
          {booking.canReview && <Button icon="star" label="Review this walk" onPress={openBooking} />}
          {walk.points.length === 0 && (
            <Strip icon="map-marker-off-outline">{getMissingRouteMessage(walk, isLive)}</Strip>
          )}
          <WalkPhotos events={walk.events} />
          <WalkTimeline
            walk={walk}
            dogs={booking.dogs}
            selectedEventId={selectedEventId}
            onPressEvent={hasMap ? toggleEvent : null}
          />
          <Button kind="outlined" label="Booking details" onPress={openBooking} />
        </ScrollView>
      </View>
    </View>
  );
}

/** The server's record of a walk: live while it is in progress, and a summary afterwards. */
export function LiveWalk({ booking }) {
  const walkQuery = useWalk(booking.id);
  return (
    <Screen
      title={`${dogNames(booking.dogs)}’s walk`}
      query={walkQuery}
      scroll={false}
      fullWidth
      actions={booking.canRaiseEmergency && <EmergencyButton bookingId={booking.id} />}
    >
      {(walk) =>
        walk.startedAt ? (
          <WalkRecord booking={booking} walk={walk} />
        ) : (
          <EmptyState
            icon="dog-side"
            tone="maple"
            title="This walk hasn’t started"
            text="The route and updates appear here as soon as it does."
          />
        )
      }
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideContainer: { flexDirection: 'row' },
  map: { flex: 4 },
  panel: { flex: 5, backgroundColor: colours.card },
  bottomPanel: {
    marginTop: -radii.card,
    overflow: 'hidden',
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
  sidePanel: { maxWidth: 420 },
});
