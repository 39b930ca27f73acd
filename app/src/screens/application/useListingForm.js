import { formatRate } from '@maplehound/rules/format';
import { useWatch } from 'react-hook-form';
import { useCity } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/forms';
import { usePhotoUploads } from './usePhotoUploads';

// A stored rate is a number of cents. A draft's rate is the dollars as typed.
const toRateText = (rate) => (typeof rate === 'number' ? formatRate(rate).replace('$', '') : (rate ?? ''));

const toOfferValues = ({ active, rateCents, extraDogRateCents }) => ({
  active,
  rateCents: toRateText(rateCents),
  extraDogRateCents: toRateText(extraDogRateCents),
});

const toFormValues = ({ maxDogWeightKg, offers, ...fields }) => ({
  ...fields,
  maxDogWeightKg: String(maxDogWeightKg ?? ''),
  offers: {
    boarding: toOfferValues(offers.boarding),
    daycare: toOfferValues(offers.daycare),
    walk: offers.walk,
  },
});

/** Creates a form for the fields of `schema`, initialised from `listing`. Returns the props of a section's `Fields`. */
export function useListingForm(schema, listing) {
  const entries = Object.entries(toFormValues(listing)).filter(([name]) => name in schema.fields);
  const form = useSchemaForm(schema, Object.fromEntries(entries));
  const city = useCity(useWatch({ control: form.control, name: 'city' }) ?? listing.city);
  return { form, city, uploads: usePhotoUploads(form) };
}
