import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radii, sizes, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FormField } from './FormField';

/** A field that opens a Sheet. `children(value, selectValue)` renders the options. */
export function PickerField({
  form,
  name,
  label,
  hint,
  icon,
  placeholder = 'Choose',
  format = String,
  children,
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const displayText = field.value ? format(field.value) : placeholder;

  function selectValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${label}: ${displayText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        <Text colour={!field.value && colours.quiet} style={layout.fill}>
          {displayText}
        </Text>
        <Icon name={icon} size={20} />
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {children(field.value, selectValue)}
        </Sheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colours.card,
  },
  invalid: { borderColor: colours.error },
});
