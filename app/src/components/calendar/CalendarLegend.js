import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Text } from '../Text';
import { DAY_MARKS } from './dayMarks';

export const CalendarLegend = ({ marks }) => (
  <View style={[layout.wrap, styles.legend]}>
    {marks.map((name) => {
      const { label, foreground, background, hasStrikethrough } = DAY_MARKS[name];
      return (
        <View key={name} style={styles.entry}>
          <View aria-hidden style={[layout.centre, styles.sample, { backgroundColor: background }]}>
            <Text
              variant="caption"
              colour={foreground}
              allowFontScaling={false}
              style={hasStrikethrough && styles.struck}
            >
              12
            </Text>
          </View>
          <Text variant="quiet">{label}</Text>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.l },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { width: 24, height: 24, borderRadius: 12 },
  struck: { textDecorationLine: 'line-through' },
});
