import { formatDistance, formatTime } from '@maplehound/rules/format';
import { stampAt } from '@maplehound/rules/time';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, radii, space } from '../../styles/theme';
import { EVENT_APPEARANCE } from './walkEvents';
import { hasPin } from './WalkMap';

const BADGE_SIZE = 40;

function formatEventLocation(event, walk) {
  if (event.kind === 'start') return 'At home';
  if (event.kind === 'end')
    return walk.distanceM > 0 ? `After ${formatDistance(walk.distanceM)}` : 'All done';
  return event.distanceM === null ? 'No location' : `${formatDistance(event.distanceM)} into the walk`;
}

/** Lists the events newest first. With `onPressEvent`, those that have a map pin are pressable. */
export function WalkTimeline({ walk, dogs, selectedEventId, onPressEvent }) {
  function renderEvent(event, index) {
    const { label, icon, tone } = EVENT_APPEARANCE[event.kind];
    const dog = dogs.find(({ id }) => id === event.dogId);
    const rowStyle = [layout.row, styles.row, event.id === selectedEventId && styles.selectedRow];
    const content = (
      <>
        <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />
        <View style={layout.fill}>
          <Text variant="strong">{dog ? `${label} · ${dog.name}` : label}</Text>
          <Text variant="quiet">{formatEventLocation(event, walk)}</Text>
        </View>
        <Text variant="quiet">{formatTime(stampAt(event.at, walk.utcOffsetMinutes))}</Text>
      </>
    );
    return (
      <View key={event.id} role="listitem">
        {index > 0 && <View style={styles.connector} />}
        {onPressEvent && hasPin(event) ? (
          <Tappable onPress={() => onPressEvent(event.id)} style={rowStyle}>
            {content}
          </Tappable>
        ) : (
          <View style={rowStyle}>{content}</View>
        )}
      </View>
    );
  }

  return (
    <View role="list" aria-label="Timeline">
      {[...walk.events].reverse().map(renderEvent)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
  selectedRow: { backgroundColor: colours.page },
  connector: { width: 2, height: space.m, marginLeft: BADGE_SIZE / 2 - 1, backgroundColor: colours.divider },
});
