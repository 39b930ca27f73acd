import { formatPhone } from '@maplehound/rules/format';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { PhotoField } from '../../components/forms/PhotoField';
import { TextField } from '../../components/forms/TextField';
import { useMe } from '../../hooks/account';
import { CityField } from './CityField';
import { PostalCodeField } from './PostalCodeField';

/** Returns the default values of a `profileSchema` form. */
export const getProfileValues = (me) => ({
  displayName: me.displayName ?? '',
  phone: formatPhone(me.phone ?? ''),
  city: me.city ?? '',
  postalCode: me.postalCode ?? '',
  photoId: me.photo?.id ?? null,
});

export function ProfileFields({ form, onUploadingChange }) {
  const me = useMe();
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <Card>
      <PhotoField
        form={form}
        initialPhoto={me.photo}
        personName={displayName.trim() || me.email}
        hint="A photo is optional."
        onUploadingChange={onUploadingChange}
      />
      <TextField
        form={form}
        name="displayName"
        label="Full name"
        hint="Others see your first name and last initial."
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        hint="Only our care team sees it."
        inputMode="tel"
        autoComplete="tel"
      />
      <CityField form={form} />
      <PostalCodeField form={form} />
    </Card>
  );
}
