import { profileSchema } from '@maplehound/rules/schemas/account';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Screen } from '../../components/Screen';
import { useShowToast } from '../../context/ToastHost';
import { useMe, useUpdateMe } from '../../hooks/account';
import { createSubmitHandler, useSchemaForm, useUnsavedChangesGuard } from '../../hooks/forms';
import { ProfileFields, getProfileValues } from '../account/ProfileFields';

export function ProfileEditorScreen({ navigation }) {
  const form = useSchemaForm(profileSchema, getProfileValues(useMe()));
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const updateMe = useUpdateMe();
  const showToast = useShowToast();
  const [isUploading, setIsUploading] = useState(false);

  const handleSubmit = createSubmitHandler(form, async (values) => {
    await updateMe.mutateAsync(values);
    showToast('Your details are saved.');
    disableGuard();
    navigation.goBack();
  });

  const footer = (
    <>
      <FormError form={form} includeFieldErrors />
      <Button label="Save" busy={form.formState.isSubmitting} disabled={isUploading} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen title="Your details" footer={footer}>
      <ProfileFields form={form} onUploadingChange={setIsUploading} />
    </Screen>
  );
}
