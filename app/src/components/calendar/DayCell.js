import { dayNumber, formatFullDate } from '@maplehound/rules/format';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, sizes, tones } from '../../styles/theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { DAY_MARKS } from './dayMarks';

function getDayColours(mark, { isRangeEnd, isInRange }) {
  if (mark.isLocked) return mark;
  if (isRangeEnd) return tones.solid;
  return isInRange ? {} : mark;
}

export function DayCell({ date, min, max, range = {}, getMark, onPressDay }) {
  const isOutOfBounds = date < min || date > max;
  const mark = (!isOutOfBounds && DAY_MARKS[getMark?.(date)]) || {};
  const isRangeEnd = date === range.from || date === range.to;
  const isInRange = range.from < range.to && date >= range.from && date <= range.to;
  const { foreground, background } = getDayColours(mark, { isRangeEnd, isInRange });
  const isSelected = (isRangeEnd || isInRange) && !mark.isLocked;
  const label = [formatFullDate(date), mark.label?.toLowerCase(), isSelected && 'selected']
    .filter(Boolean)
    .join(', ');

  return (
    <Tappable
      aria-label={label}
      disabled={isOutOfBounds || mark.isLocked || !onPressDay}
      onPress={() => onPressDay(date)}
      style={[layout.centre, styles.cell, isOutOfBounds && styles.outside]}
    >
      {isInRange && (
        <View
          style={[styles.band, date === range.from && styles.bandStart, date === range.to && styles.bandEnd]}
        />
      )}
      <View style={[layout.centre, styles.disc, { backgroundColor: background }]}>
        <Text
          variant={isRangeEnd ? 'strong' : 'body'}
          colour={foreground}
          maxFontSizeMultiplier={1.3}
          style={mark.hasStrikethrough && styles.struck}
        >
          {dayNumber(date)}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: sizes.touch },
  outside: { opacity: 0.3 },
  disc: { width: 34, height: 34, borderRadius: 17 },
  band: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, backgroundColor: colours.stone },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  struck: { textDecorationLine: 'line-through' },
});
