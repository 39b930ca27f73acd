import { countOf, formatDistance, formatSpan } from '@maplehound/rules/format';
import { View } from 'react-native';
import { IconText } from '../../components/IconText';
import { useNow } from '../../hooks/device';
import { useTrackedWalk, useWalk } from '../../hooks/walks';
import { layout } from '../../styles/layout';
import { EVENT_APPEARANCE, countEvents } from './walkEvents';

/** The figures of a walk in progress, for its BookingTile. */
export function LiveWalkDetails({ bookingId }) {
  const now = useNow();
  const trackedWalk = useTrackedWalk();
  const isTrackedLocally = trackedWalk?.bookingId === bookingId;
  const walkQuery = useWalk(bookingId, { enabled: !isTrackedLocally });
  const walk = isTrackedLocally ? trackedWalk : walkQuery.data;

  if (!walk?.startedAt) return <IconText icon="walk">Out on the walk</IconText>;
  return (
    <View style={layout.spread}>
      <IconText icon="timer-outline">{formatSpan((walk.endedAt ?? now) - walk.startedAt)}</IconText>
      <IconText icon="map-marker-distance">{formatDistance(walk.distanceM)}</IconText>
      <IconText icon={EVENT_APPEARANCE.pee.icon}>{countOf(countEvents(walk.events, 'pee'), 'pee')}</IconText>
      <IconText icon={EVENT_APPEARANCE.poo.icon}>{countOf(countEvents(walk.events, 'poo'), 'poo')}</IconText>
    </View>
  );
}
