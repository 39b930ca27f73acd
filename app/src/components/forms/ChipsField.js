import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Chip } from '../Chip';
import { FormField } from './FormField';

/** One choice from `options`, which are `{ value, label }`. */
export function ChipsField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FormField>
  );
}
