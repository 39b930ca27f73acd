import { walkRequestSchema } from '@maplehound/rules/schemas/booking';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/forms/TextField';
import { Wizard } from '../../components/forms/Wizard';
import { Screen } from '../../components/Screen';
import { useCities, useCity, useMe } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/forms';
import { useWalkTemplate } from '../../hooks/walks';
import { useOpenTab } from '../../navigation/useOpenTab';
import { AccessFields } from '../bookings/AccessFields';
import { DogsField } from './DogsField';
import { useCheckout } from './useCheckout';
import { WalkDurationField } from './WalkDurationField';
import { WalkTimeStep } from './WalkTimeStep';

const TITLE = 'Request a walk';
const EMPTY_VALUES = {
  dogIds: [],
  durationMinutes: 30,
  startDate: null,
  startTime: null,
  windowHours: 2,
  address: '',
  accessInstructions: '',
  notes: '',
  cardId: '',
};

function WalkRequestWizard({ city, template }) {
  const form = useSchemaForm(walkRequestSchema, { ...EMPTY_VALUES, ...template });
  const { loadQuote, reviewStep } = useCheckout({ kind: 'walk', form });

  const steps = [
    {
      label: 'Dogs',
      fields: ['dogIds', 'durationMinutes'],
      content: (
        <>
          <DogsField form={form} title="Who’s walking?" />
          <WalkDurationField form={form} city={city} />
        </>
      ),
    },
    {
      label: 'When',
      fields: ['startDate', 'startTime', 'windowHours'],
      content: <WalkTimeStep form={form} city={city} />,
      onNext: loadQuote,
    },
    {
      label: 'Getting in',
      fields: ['address', 'accessInstructions', 'notes'],
      content: (
        <Card>
          <AccessFields form={form} />
          <TextField
            form={form}
            name="notes"
            label="Notes for the walker"
            hint="Optional. Keep door codes out of here."
            multiline
          />
        </Card>
      ),
    },
    reviewStep,
  ];
  return <Wizard title={TITLE} form={form} steps={steps} />;
}

/** `route.params.templateId` is an earlier walk whose details prefill the form. */
export function WalkRequestScreen({ route }) {
  const templateId = route.params?.templateId;
  const citiesQuery = useCities();
  const city = useCity(useMe().city);
  const templateQuery = useWalkTemplate(templateId);
  const openTab = useOpenTab();

  if (!city) return <Screen title={TITLE} query={citiesQuery} />;
  if (templateId && !templateQuery.data) return <Screen title={TITLE} query={templateQuery} />;
  if (city.walksEnabled) return <WalkRequestWizard city={city} template={templateQuery.data} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="dog-side"
        tone="maple"
        title={`Walks aren’t offered in ${city.city} yet`}
        text="You can still book boarding and daycare."
        action={{ label: 'Find a sitter', onPress: () => openTab('Search') }}
      />
    </Screen>
  );
}
