import { formatTimeRange } from '@maplehound/rules/format';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

const formatSlot = ({ startTime, endTime }) =>
  startTime === '00:00' && endTime === '24:00' ? 'All day' : formatTimeRange(startTime, endTime);

export const WeekdaySlotsRow = ({ name, slots, onAdd, onRemove }) => (
  <View style={[layout.row, styles.row]}>
    <Text variant="strong" style={styles.weekday}>
      {name.slice(0, 3)}
    </Text>
    <View style={[layout.fill, layout.wrap]}>
      {slots.length === 0 && <Text variant="quiet">Not walking</Text>}
      {slots.map((slot) => (
        <Chip
          key={slot.startTime}
          role="button"
          icon="close"
          label={formatSlot(slot)}
          accessibilityLabel={`Remove ${name}, ${formatSlot(slot)}`}
          onPress={() => onRemove(slot)}
        />
      ))}
    </View>
    <IconButton icon="plus" label={`Add hours on ${name}`} onPress={onAdd} />
  </View>
);

const styles = StyleSheet.create({ row: { paddingVertical: space.s }, weekday: { minWidth: 36 } });
