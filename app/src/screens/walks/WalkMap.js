import { routeLines } from '@maplehound/rules/route';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconBadge } from '../../components/IconBadge';
import { StreetMap } from '../../components/map/StreetMap';
import { cardShadow, colours } from '../../styles/theme';
import { EVENT_APPEARANCE } from './walkEvents';

const PINNED_KINDS = ['pee', 'poo', 'photo'];

export const hasPin = (event) => PINNED_KINDS.includes(event.kind) && event.lat !== null;

const PinFrame = ({ isHighlighted, children }) => (
  <View style={[styles.halo, isHighlighted && styles.highlighted]}>
    <View style={styles.border}>{children}</View>
  </View>
);

/** `walker`, `{ name, photo }`, is drawn at the newest point. Pass null for a finished walk. */
export function WalkMap({ walk, walker, selectedEventId, onPressEvent, style }) {
  const { points, events } = walk;
  const lines = useMemo(() => routeLines(points), [points]);
  const selectedEvent = events.find(({ id }) => id === selectedEventId);

  function toEventPin({ id, kind, lat, lng }) {
    const { label, icon, tone } = EVENT_APPEARANCE[kind];
    const isSelected = id === selectedEventId;
    const view = (
      <PinFrame isHighlighted={isSelected}>
        <IconBadge icon={icon} tone={tone} size={isSelected ? 40 : 28} />
      </PinFrame>
    );
    return {
      id,
      lat,
      lng,
      view,
      label: `${label} pin${isSelected ? ', selected' : ''}`,
      raised: isSelected,
      onPress: () => onPressEvent(id),
    };
  }

  const pins = [
    {
      ...points[0],
      id: 'start',
      label: 'Start of the route',
      view: (
        <PinFrame>
          <IconBadge icon="home" tone="solid" size={28} />
        </PinFrame>
      ),
    },
    ...events.filter(hasPin).map(toEventPin),
  ];
  if (walker) {
    const view = (
      <PinFrame isHighlighted>
        <Avatar photo={walker.photo} name={walker.name} size={40} />
      </PinFrame>
    );
    pins.push({
      ...points.at(-1),
      id: 'walker',
      label: 'The walker’s position',
      raised: !selectedEvent,
      view,
    });
  }
  return (
    <StreetMap
      label="Map of the walk"
      fitTo={selectedEvent ? [selectedEvent] : points}
      lines={lines}
      pins={pins}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  halo: { padding: 8, borderRadius: 40 },
  highlighted: { backgroundColor: colours.halo },
  border: { padding: 2, borderRadius: 30, backgroundColor: colours.card, boxShadow: cardShadow },
});
