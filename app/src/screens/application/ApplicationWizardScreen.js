import { DRAFT_STATUSES, applicationSchema, getPositionError } from '@maplehound/rules/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { Wizard } from '../../components/forms/Wizard';
import { Pill } from '../../components/Pill';
import { useSubmitApplication } from '../../hooks/applications';
import { useUnsavedChangesGuard } from '../../hooks/forms';
import { ApplicationLoader } from './ApplicationLoader';
import { ApplicationScreen } from './ApplicationScreen';
import { ConsentStep } from './ConsentStep';
import { LISTING_SECTIONS } from './listingSections';
import { useDraftAutosave, useDraftBackup } from './useDraftAutosave';
import { useListingForm } from './useListingForm';

const TITLE = 'Apply';
const SAVE_STATUS_PILLS = {
  saving: { label: 'Saving…', tone: 'over', icon: 'cloud-upload-outline' },
  saved: { label: 'Draft saved', tone: 'good', icon: 'cloud-check-outline' },
  failed: { label: 'Not saved yet', tone: 'warning', icon: 'cloud-off-outline' },
};

function ApplicationWizard({ listing }) {
  const navigation = useNavigation();
  const fieldProps = useListingForm(applicationSchema, {
    ...listing,
    ...useDraftBackup(),
    idConsent: false,
    backgroundConsent: false,
  });
  const { form, city, uploads } = fieldProps;
  const { saveStatus, discardUnsaved } = useDraftAutosave(form);
  const disableGuard = useUnsavedChangesGuard(saveStatus === 'failed' || uploads.isBusy);
  const submitApplication = useSubmitApplication();
  const position = form.watch('position');
  const isStepDisabled = {
    photos: uploads.isBusy,
    address: Boolean(position && getPositionError(position, city)),
  };

  async function handleSubmit(values) {
    await submitApplication.mutateAsync(values);
    discardUnsaved();
    disableGuard();
    navigation.goBack();
  }

  const sectionSteps = LISTING_SECTIONS.map(({ id, label, fields, Fields }) => ({
    label,
    fields,
    content: <Fields {...fieldProps} />,
    isDisabled: isStepDisabled[id],
  }));
  const consentStep = {
    label: 'Submit',
    fields: ['idConsent', 'backgroundConsent'],
    content: <ConsentStep form={form} city={city} />,
    buttonLabel: 'Submit application',
    onNext: handleSubmit,
  };
  return (
    <Wizard
      title={TITLE}
      form={form}
      steps={[...sectionSteps, consentStep]}
      actions={saveStatus !== 'idle' && <Pill {...SAVE_STATUS_PILLS[saveStatus]} />}
    />
  );
}

export const ApplicationWizardScreen = () => (
  <ApplicationLoader title={TITLE}>
    {({ status, listing }) =>
      DRAFT_STATUSES.includes(status) ? <ApplicationWizard listing={listing} /> : <ApplicationScreen />
    }
  </ApplicationLoader>
);
