import { formatTime } from '@maplehound/rules/format';
import { minutesOf, timeOf } from '@maplehound/rules/time';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { FormField } from './FormField';

// 00:00 to 05:59 is listed last, because it is rarely selected.
const PARTS_OF_DAY = [
  { label: 'Morning', from: '06:00', to: '11:59' },
  { label: 'Afternoon', from: '12:00', to: '16:59' },
  { label: 'Evening', from: '17:00', to: '24:00' },
  { label: 'Before dawn', from: '00:00', to: '05:59' },
];

/** Times every `stepMinutes`, later than `after` if given, up to `latest`. */
export function TimeChips({ value, onSelect, stepMinutes = 30, after = '', latest = '23:59' }) {
  const count = Math.floor(minutesOf(latest) / stepMinutes) + 1;
  const times = Array.from({ length: count }, (_, index) => timeOf(index * stepMinutes)).filter(
    (time) => time > after,
  );
  if (times.length === 0) return <Text>There are no times left that day. Choose a later day.</Text>;

  return PARTS_OF_DAY.map(({ label, from, to }) => {
    const part = times.filter((time) => time >= from && time <= to);
    return (
      part.length > 0 && (
        <FormField key={label} label={label}>
          <View role="radiogroup" aria-label={label} style={layout.wrap}>
            {part.map((time) => (
              <Chip
                key={time}
                label={time === '24:00' ? 'Midnight' : formatTime(time)}
                selected={time === value}
                onPress={() => onSelect(time)}
                style={styles.chip}
              />
            ))}
          </View>
        </FormField>
      )
    );
  });
}

// A shared minimum width aligns the chips in columns.
const styles = StyleSheet.create({ chip: { minWidth: 83, justifyContent: 'center', paddingHorizontal: 4 } });
