import { dogSchema } from '@maplehound/rules/schemas/dog';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipsField } from '../../components/forms/ChipsField';
import { FormError } from '../../components/forms/FormError';
import { PhotoField } from '../../components/forms/PhotoField';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { useShowDialog } from '../../context/DialogHost';
import { useDeleteDog, useSaveDog } from '../../hooks/dogs';
import { createSubmitHandler, useSchemaForm, useUnsavedChangesGuard } from '../../hooks/forms';
import { BirthDateField } from './BirthDateField';

const EMPTY_VALUES = {
  name: '',
  breed: '',
  birthDate: null,
  weightKg: '',
  sex: null,
  fixed: null,
  notes: '',
  medicalNotes: '',
  photoId: null,
};
const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];
const FIXED_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const toFormValues = ({ id, ownerId, photo, ...fields }) => ({
  ...fields,
  weightKg: String(fields.weightKg),
  photoId: photo?.id ?? null,
});

export function DogForm({ dog }) {
  const navigation = useNavigation();
  const form = useSchemaForm(dogSchema, dog ? toFormValues(dog) : EMPTY_VALUES);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const saveDog = useSaveDog();
  const deleteDog = useDeleteDog();
  const showDialog = useShowDialog();
  const [isUploading, setIsUploading] = useState(false);

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  const handleSubmit = createSubmitHandler(form, async (values) => {
    await saveDog.mutateAsync({ ...values, id: dog?.id });
    closeScreen();
  });

  function confirmDelete() {
    showDialog({
      title: `Delete ${dog.name}’s profile?`,
      body: 'Past bookings keep the name. This can’t be undone.',
      confirmLabel: 'Delete',
      danger: true,
      onConfirm: () => deleteDog.mutateAsync(dog.id).then(closeScreen),
    });
  }

  const footer = (
    <>
      <FormError form={form} includeFieldErrors />
      <Button label="Save" busy={form.formState.isSubmitting} disabled={isUploading} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen title={dog ? dog.name : 'Add a dog'} footer={footer}>
      <Card>
        <PhotoField form={form} initialPhoto={dog?.photo} onUploadingChange={setIsUploading} />
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        <TextField form={form} name="breed" label="Breed" autoCapitalize="words" />
        <BirthDateField form={form} />
        <TextField form={form} name="weightKg" label="Weight (kg)" inputMode="decimal" />
        <ChipsField form={form} name="sex" label="Sex" options={SEX_OPTIONS} />
        <ChipsField form={form} name="fixed" label="Spayed or neutered" options={FIXED_OPTIONS} />
      </Card>
      <Card>
        <TextField
          form={form}
          name="notes"
          label="Temperament notes"
          hint="How they are with people, other dogs and being alone."
          multiline
        />
        <TextField
          form={form}
          name="medicalNotes"
          label="Medical notes"
          hint="Allergies, medication and your vet’s name."
          multiline
        />
      </Card>
      {dog && (
        <Button
          kind="plain"
          danger
          icon="trash-can-outline"
          label="Delete this profile"
          onPress={confirmDelete}
        />
      )}
    </Screen>
  );
}
