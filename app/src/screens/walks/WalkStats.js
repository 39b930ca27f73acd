import { formatDistance, formatStopwatch } from '@maplehound/rules/format';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours, radii, space } from '../../styles/theme';
import { countEvents } from './walkEvents';

const Stat = ({ value, label }) => (
  <View accessible role="group" aria-label={`${value} ${label}`} style={layout.centre}>
    <Text variant="figure" style={styles.value}>
      {value}
    </Text>
    <Text variant="quiet">{label}</Text>
  </View>
);

export function WalkStats({ walk, durationMinutes, isLive }) {
  const now = useNow(isLive ? SECOND : MINUTE);
  // A walk that an agent cancelled has no `endedAt`.
  const endTime = isLive ? now : (walk.endedAt ?? walk.lastSignalAt);
  const peeCount = countEvents(walk.events, 'pee');
  const pooCount = countEvents(walk.events, 'poo');
  return (
    <View style={styles.stats}>
      <Stat value={formatStopwatch(endTime - walk.startedAt)} label={`of ${durationMinutes} min`} />
      <Stat value={formatDistance(walk.distanceM)} label="distance" />
      <Stat value={peeCount} label={peeCount === 1 ? 'pee' : 'pees'} />
      <Stat value={pooCount} label={pooCount === 1 ? 'poo' : 'poos'} />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: space.m,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.page,
  },
  value: { fontVariant: ['tabular-nums'] },
});
