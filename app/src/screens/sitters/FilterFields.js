// The fields of FilterSheet. Each takes the sheet's `form`.
import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import { LARGE_DOG_KG, MAX_RADIUS_KM } from '@maplehound/rules/schemas/search';
import { lastBookableDate } from '@maplehound/rules/time';
import { SERVICES } from '@maplehound/rules/words';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Chip } from '../../components/Chip';
import { ChipsField } from '../../components/forms/ChipsField';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { SelectionStrip } from '../requests/SelectionStrip';
import { selectService, selectStayDate, setStayDates } from '../requests/staySelection';
import { HOME_FILTERS } from './searchFilters';
import { ServiceChips } from './ServiceChips';

const RADIUS_OPTIONS = [2, 5, 10, 25, 50, MAX_RADIUS_KM].map((value) => ({ value, label: `${value} km` }));
const RATE_FIELDS = [
  { name: 'minRateCents', label: 'Lowest price' },
  { name: 'maxRateCents', label: 'Highest price' },
];

export function ServiceFilter({ form }) {
  const values = useWatch({ control: form.control });

  function changeService(serviceType) {
    form.setValue('serviceType', serviceType);
    setStayDates(form, selectService(values, serviceType));
  }

  return (
    <FormField label="Service" hint={SERVICES[values.serviceType].blurb}>
      <ServiceChips serviceTypes={STAY_SERVICES} value={values.serviceType} onChange={changeService} />
    </FormField>
  );
}

export const DistanceFilter = ({ form }) => (
  <ChipsField form={form} name="radiusKm" label="Distance" options={RADIUS_OPTIONS} />
);

export function HomeFilter({ form }) {
  const values = useWatch({ control: form.control });
  return (
    <FormField label="Home" hint={`Large dogs are ${LARGE_DOG_KG} kg or more.`}>
      <View role="group" aria-label="Home" style={layout.wrap}>
        {HOME_FILTERS.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            selected={values[name]}
            onPress={() => form.setValue(name, !values[name])}
          />
        ))}
      </View>
    </FormField>
  );
}

export function PriceFilter({ form }) {
  const serviceType = useWatch({ control: form.control, name: 'serviceType' });
  return (
    <FormField hint={`Dollars a ${SERVICES[serviceType].unit} for one dog, before the fee and tax.`}>
      <View style={styles.rates}>
        {RATE_FIELDS.map(({ name, label }) => (
          <View key={name} style={layout.fill}>
            <TextField form={form} name={name} label={label} placeholder="Any" inputMode="decimal" />
          </View>
        ))}
      </View>
    </FormField>
  );
}

export function DatesFilter({ form, today }) {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  return (
    <FormField label="Dates">
      <SelectionStrip selection={values} errorMessage={(errors.startDate ?? errors.endDate)?.message} />
      <MonthCalendar
        min={today}
        max={lastBookableDate(today)}
        initialDate={values.startDate}
        range={{ from: values.startDate, to: values.endDate }}
        onPressDay={(date) => setStayDates(form, selectStayDate(values, date))}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({ rates: { flexDirection: 'row', gap: space.m } });
