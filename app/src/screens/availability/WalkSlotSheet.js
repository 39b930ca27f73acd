import { WEEKDAYS, formatTime } from '@maplehound/rules/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/forms/FormField';
import { TimeChips } from '../../components/forms/TimeChips';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../styles/layout';
import { sizes } from '../../styles/theme';
import { toggleItem } from '../../utils/toggleItem';

/** Asks for a start time and then an end time. Calls `onAdd` with one slot for each selected weekday. */
export function WalkSlotSheet({ weekday: initialWeekday, onAdd, onClose }) {
  const [weekdays, setWeekdays] = useState([initialWeekday]);
  const [startTime, setStartTime] = useState(null);
  const addSlots = (endTime) => onAdd(weekdays.map((weekday) => ({ weekday, startTime, endTime })));

  return (
    <Sheet
      title={startTime ? `From ${formatTime(startTime)} until when?` : 'When can you start?'}
      onClose={onClose}
      footer={
        startTime && <Button kind="plain" label="Change the start" onPress={() => setStartTime(null)} />
      }
    >
      <FormField label="Days">
        <View style={layout.wrap}>
          {WEEKDAYS.map((name, weekday) => (
            <Chip
              key={name}
              role="checkbox"
              label={name.slice(0, 3)}
              accessibilityLabel={name}
              style={styles.weekday}
              selected={weekdays.includes(weekday)}
              onPress={() => setWeekdays(toggleItem(weekdays, weekday))}
            />
          ))}
        </View>
      </FormField>
      {startTime ? (
        <TimeChips after={startTime} latest="24:00" onSelect={addSlots} />
      ) : (
        <TimeChips onSelect={setStartTime} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: sizes.touch, justifyContent: 'center', paddingHorizontal: 4 },
});
