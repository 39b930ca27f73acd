import { WEEKDAYS, formatMonth } from '@maplehound/rules/format';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const toMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export function MonthHeader({ month, addMonth, min, max, yearArrows }) {
  const [minOffset, maxOffset] = [
    toMonthIndex(min) - toMonthIndex(month),
    toMonthIndex(max) - toMonthIndex(month),
  ];

  function renderArrow(icon, label, months) {
    const offset = Math.min(Math.max(months, minOffset), maxOffset);
    return <IconButton icon={icon} label={label} disabled={offset === 0} onPress={() => addMonth(offset)} />;
  }

  return (
    <>
      <View style={styles.row}>
        {yearArrows && renderArrow('chevron-double-left', 'Previous year', -12)}
        {renderArrow('chevron-left', 'Previous month', -1)}
        <Text variant="strong" centred aria-live="polite" style={layout.fill}>
          {formatMonth(month)}
        </Text>
        {renderArrow('chevron-right', 'Next month', 1)}
        {yearArrows && renderArrow('chevron-double-right', 'Next year', 12)}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" centred style={layout.fill}>
            {weekday.slice(0, 3)}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 } });
