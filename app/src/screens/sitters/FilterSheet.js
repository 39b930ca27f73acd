import { formatRate } from '@maplehound/rules/format';
import { searchFilterSchema } from '@maplehound/rules/schemas/search';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/Sheet';
import { createSubmitHandler, useSchemaForm } from '../../hooks/forms';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { DatesFilter, DistanceFilter, HomeFilter, PriceFilter, ServiceFilter } from './FilterFields';
import { createFilters } from './searchFilters';

/** `resetFields` are the form fields that the sheet's Reset button restores. */
const SHEETS = {
  all: {
    title: 'Filters',
    components: [ServiceFilter, DistanceFilter, HomeFilter, PriceFilter, DatesFilter],
    resetFields: Object.keys(searchFilterSchema.omit(['serviceType']).fields),
  },
  service: { title: 'What does your dog need?', components: [ServiceFilter] },
  dates: { title: 'When?', components: [DatesFilter], resetFields: ['startDate', 'endDate'] },
  distance: { title: 'How far?', components: [DistanceFilter] },
  price: {
    title: 'What’s your budget?',
    components: [PriceFilter],
    resetFields: ['minRateCents', 'maxRateCents'],
  },
};

const toRateText = (cents) => (cents === undefined ? '' : formatRate(cents));

// react-hook-form needs a defined value for each field.
const toFormValues = ({ city, sort, lat, lng, ...filters }) => ({
  ...filters,
  startDate: filters.startDate ?? null,
  endDate: filters.endDate ?? null,
  minRateCents: toRateText(filters.minRateCents),
  maxRateCents: toRateText(filters.maxRateCents),
});

const toFilterChanges = ({ startDate, endDate, minRateCents, maxRateCents, ...values }) => ({
  ...values,
  startDate: startDate ?? undefined,
  endDate: endDate ?? undefined,
  minRateCents,
  maxRateCents,
});

/** Edits some or all of `filters`, then calls `onApply(changes)`. `name` is a key of SHEETS. */
export function FilterSheet({ name, filters, today, onApply, onClose }) {
  const { title, components, resetFields } = SHEETS[name];
  const form = useSchemaForm(searchFilterSchema, toFormValues(filters));

  const applyFilters = createSubmitHandler(form, (values) => {
    onApply(toFilterChanges(values));
    onClose();
  });

  function resetFilters() {
    const defaultValues = toFormValues(createFilters({}));
    for (const fieldName of resetFields) form.setValue(fieldName, defaultValues[fieldName]);
    form.clearErrors();
  }

  const footer = (
    <View style={styles.footer}>
      <FormError form={form} includeFieldErrors />
      <View style={layout.row}>
        {resetFields && <Button kind="outlined" label="Reset" onPress={resetFilters} style={layout.fill} />}
        <Button label="Show sitters" onPress={applyFilters} style={styles.apply} />
      </View>
    </View>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View style={styles.fields}>
        {components.map((Filter, index) => (
          <Filter key={index} form={form} today={today} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.l },
  footer: { gap: space.s, paddingTop: space.s },
  apply: { flex: 2 },
});
