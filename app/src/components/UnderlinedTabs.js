import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colours, sizes, space } from '../styles/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `options` are `{ value, label }`. */
export const UnderlinedTabs = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.tabs}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[layout.centre, styles.tab, isSelected && styles.selected]}
        >
          <Text
            variant={isSelected ? 'strong' : 'body'}
            colour={isSelected ? colours.primary : colours.quiet}
          >
            {option.label}
          </Text>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.l },
  tab: { flex: 1, minHeight: sizes.control, borderBottomWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colours.primary },
});
