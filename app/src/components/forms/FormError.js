import { useFormState } from 'react-hook-form';
import { Strip } from '../Strip';

/** Shows the form's root error. With `includeFieldErrors`, it also flags field errors that may be off screen. */
export function FormError({ form, includeFieldErrors }) {
  const { errors } = useFormState({ control: form.control });
  if (errors.root) return <Strip tone="bad">{errors.root.message}</Strip>;
  if (includeFieldErrors && Object.keys(errors).length > 0)
    return <Strip tone="bad">Check the fields marked in red.</Strip>;
  return null;
}
