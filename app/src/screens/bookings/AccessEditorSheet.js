import { accessSchema } from '@maplehound/rules/schemas/booking';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/Sheet';
import { useSaveAccess } from '../../hooks/access';
import { createSubmitHandler, useSchemaForm } from '../../hooks/forms';
import { AccessFields } from './AccessFields';

export function AccessEditorSheet({ bookingId, access, onClose }) {
  const form = useSchemaForm(accessSchema, {
    address: access.address,
    accessInstructions: access.accessInstructions,
  });
  const saveAccess = useSaveAccess(bookingId);
  const handleSubmit = createSubmitHandler(form, (values) => saveAccess.mutateAsync(values).then(onClose));
  return (
    <Sheet
      title="Edit instructions"
      onClose={onClose}
      footer={<Button label="Save" busy={form.formState.isSubmitting} onPress={handleSubmit} />}
    >
      <AccessFields form={form} />
      <FormError form={form} />
    </Sheet>
  );
}
