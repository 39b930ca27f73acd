import { StyleSheet } from 'react-native';
import { colours, radii, sizes, space } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `role` is 'radio', 'checkbox' or 'button'. */
export function Chip({ label, icon, selected = false, role = 'radio', onPress, accessibilityLabel, style }) {
  const colour = selected ? colours.onDark : colours.text;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, style]}
    >
      <Text variant="quiet" colour={colour}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} colour={colour} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    borderRadius: radii.pill + 2,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
});
