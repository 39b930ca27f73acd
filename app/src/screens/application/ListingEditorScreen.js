import { listingSchema } from '@maplehound/rules/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useShowToast } from '../../context/ToastHost';
import { useUpdateListing } from '../../hooks/applications';
import { createSubmitHandler, useUnsavedChangesGuard } from '../../hooks/forms';
import { ApplicationLoader } from './ApplicationLoader';
import { ApplicationScreen } from './ApplicationScreen';
import { LISTING_SECTIONS } from './listingSections';
import { useListingForm } from './useListingForm';

const RE_REVIEWED_SECTION_IDS = ['about', 'photos'];

function SectionForm({ section: { id, title, fields, Fields }, status, listing }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const fieldProps = useListingForm(listingSchema.pick(fields), listing);
  const { form, uploads } = fieldProps;
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty || uploads.isBusy);
  const updateListing = useUpdateListing();

  const handleSubmit = createSubmitHandler(form, async (values) => {
    await updateListing.mutateAsync({ ...listing, ...values });
    showToast('Your changes are saved.');
    disableGuard();
    navigation.goBack();
  });

  const footer = (
    <>
      <FormError form={form} includeFieldErrors />
      <Button
        label="Save changes"
        busy={form.formState.isSubmitting}
        disabled={uploads.isBusy}
        onPress={handleSubmit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Fields {...fieldProps} />
      {status === 'approved' && RE_REVIEWED_SECTION_IDS.includes(id) && (
        <Strip>Changes go live right away. Our care team reviews them afterwards.</Strip>
      )}
    </Screen>
  );
}

/** Edits the entry of `LISTING_SECTIONS` whose id is `route.params.id`. */
export function ListingEditorScreen({ route }) {
  const section = LISTING_SECTIONS.find(({ id }) => id === route.params.id);
  if (!section) return <ApplicationScreen />;
  return (
    <ApplicationLoader title={section.title}>
      {(application) => <SectionForm section={section} {...application} />}
    </ApplicationLoader>
  );
}
