import { formatDistance, formatStopwatch } from '@maplehound/rules/format';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

export function WalkTimer({ walk, durationMinutes }) {
  const elapsedMs = Math.max(0, useNow(SECOND) - walk.startedAt);
  const progress = durationMinutes ? Math.min(1, elapsedMs / (durationMinutes * MINUTE)) : 0;
  const remainingMinutes = Math.ceil(durationMinutes - elapsedMs / MINUTE);
  return (
    <Card style={styles.card}>
      <Text role="timer" variant="figure" centred maxFontSizeMultiplier={1.2} style={styles.time}>
        {formatStopwatch(elapsedMs)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      </View>
      <View style={layout.spread}>
        <IconText icon="crosshairs-gps">{formatDistance(walk.distanceM)} tracked</IconText>
        {durationMinutes && (
          <Text variant="quiet">
            {remainingMinutes > 0 ? `${remainingMinutes} min to go` : 'Time to head home'}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  time: { fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colours.stone },
  progress: { height: 8, borderRadius: 4, backgroundColor: colours.primary },
});
