import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { ChoiceTile } from '../ChoiceTile';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';
import { FormField } from './FormField';

/** A radio group of cards. Each of `options` is `{ value, title, detail, icon }`. */
export function TilesField({ form, name, title, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FormField error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={title} style={layout.stack}>
        <Text variant="heading">{title}</Text>
        {options.map(({ value, icon, ...tileProps }) => (
          <ChoiceTile
            key={value}
            {...tileProps}
            leading={<IconBadge square icon={icon} size={48} />}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FormField>
  );
}
