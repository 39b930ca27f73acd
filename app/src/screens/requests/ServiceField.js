import { formatRate } from '@maplehound/rules/format';
import { withFee } from '@maplehound/rules/prices';
import { SERVICES } from '@maplehound/rules/words';
import { TilesField } from '../../components/forms/TilesField';

function toOption({ type, rateCents }) {
  const { label, icon, unit, blurb } = SERVICES[type];
  return {
    value: type,
    title: label,
    icon,
    detail: `${blurb}\n${formatRate(rateCents)} a ${unit} · ${formatRate(withFee(rateCents))} with fee`,
  };
}

export const ServiceField = ({ form, offers }) => (
  <TilesField
    form={form}
    name="serviceType"
    title="What does your dog need?"
    options={offers.map(toOption)}
  />
);
