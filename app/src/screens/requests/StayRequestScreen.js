import { firstName } from '@maplehound/rules/names';
import { stayRequestSchema } from '@maplehound/rules/schemas/booking';
import { ApiError } from '../../api/errors';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { Wizard } from '../../components/forms/Wizard';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useSchemaForm } from '../../hooks/forms';
import { useOpenDates, useSitter } from '../../hooks/sitters';
import { DogsField } from './DogsField';
import { ServiceField } from './ServiceField';
import { StayDatesStep } from './StayDatesStep';
import { getUnavailableDatesError, parseOfferedSelection } from './staySelection';
import { useCheckout } from './useCheckout';

const TITLE = 'Request booking';

function StayRequestWizard({ sitter, params }) {
  const { serviceType, startDate = null, endDate = null } = parseOfferedSelection(params, sitter.offers);
  const form = useSchemaForm(stayRequestSchema, {
    providerId: sitter.id,
    serviceType,
    startDate,
    endDate,
    startTime: '09:00',
    endTime: '17:00',
    dogIds: [],
    notes: '',
    cardId: '',
  });
  const openDatesQuery = useOpenDates(sitter.id, form.watch('serviceType'));
  const { loadQuote, reviewStep } = useCheckout({ kind: 'stay', form, sitter });

  function assertDatesAvailable(values) {
    const message = getUnavailableDatesError(sitter, openDatesQuery.data, values);
    if (message) throw new ApiError(422, { message, fields: { endDate: message } });
  }

  const steps = [
    {
      label: 'Service',
      fields: ['serviceType'],
      content: <ServiceField form={form} offers={sitter.offers} />,
    },
    {
      label: 'Dates',
      fields: ['startDate', 'endDate', 'startTime', 'endTime'],
      content: <StayDatesStep form={form} sitter={sitter} openDatesQuery={openDatesQuery} />,
      onNext: assertDatesAvailable,
    },
    {
      label: 'Dogs',
      fields: ['dogIds', 'notes'],
      content: (
        <>
          <DogsField form={form} title="Who’s staying?" />
          <Card>
            <TextField
              form={form}
              name="notes"
              label={`Notes for ${firstName(sitter.name)}`}
              hint="Optional. Meals, routines, or anything else to know."
              multiline
            />
          </Card>
        </>
      ),
      onNext: loadQuote,
    },
    reviewStep,
  ];
  return <Wizard title={TITLE} form={form} steps={steps} />;
}

/** `route.params` is `{ id, serviceType?, startDate?, endDate? }`, where `id` is the sitter's. */
export function StayRequestScreen({ route }) {
  const sitterQuery = useSitter(route.params.id);
  if (!hasData(sitterQuery)) return <Screen title={TITLE} query={sitterQuery} />;
  return <StayRequestWizard sitter={sitterQuery.data} params={route.params} />;
}
