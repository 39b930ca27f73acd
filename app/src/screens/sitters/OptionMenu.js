import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '../../components/ChoiceTile';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, sizes } from '../../styles/theme';

/** A text button that opens a sheet of choices. `options` maps each value to `{ title, detail?, icon }`. */
export function OptionMenu({ title, label, options, value, disabled, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(optionValue) {
    setIsOpen(false);
    onSelect(optionValue);
  }

  return (
    <View style={layout.shrink}>
      <Tappable aria-label={label} disabled={disabled} onPress={() => setIsOpen(true)} style={styles.button}>
        <Text variant="quiet">{label}</Text>
        <Icon name="chevron-down" size={18} colour={colours.quiet} />
      </Tappable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} style={layout.stack}>
            {Object.entries(options).map(([optionValue, { icon, ...tileProps }]) => (
              <ChoiceTile
                key={optionValue}
                {...tileProps}
                leading={<IconBadge square icon={icon} />}
                selected={optionValue === value}
                onPress={() => selectOption(optionValue)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: sizes.touch },
});
