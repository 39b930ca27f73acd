import { useController } from 'react-hook-form';
import { FormField } from './FormField';
import { TextBox } from './TextBox';

export function TextField({ form, name, label, hint, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        accessibilityHint={fieldState.error?.message ?? hint}
        // The input grows with its text, so that iOS scrolls the form to keep the cursor above the keyboard.
        scrollEnabled={false}
        {...props}
      />
    </FormField>
  );
}
