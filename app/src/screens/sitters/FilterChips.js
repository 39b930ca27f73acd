import { formatDayRange } from '@maplehound/rules/format';
import { DEFAULT_RADIUS_KM } from '@maplehound/rules/schemas/search';
import { SERVICES } from '@maplehound/rules/words';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space } from '../../styles/theme';
import { HOME_FILTERS, formatRateRange } from './searchFilters';

/** One chip for each filter. A boolean filter toggles, and the others call `onOpenSheet(sheetName)`. */
export function FilterChips({ filters, onChange, onOpenSheet }) {
  const { serviceType, startDate, endDate, radiusKm } = filters;
  const rateRange = formatRateRange(filters);
  const sheetChips = [
    { sheetName: 'service', title: 'Service', label: SERVICES[serviceType].label, isSet: true },
    {
      sheetName: 'dates',
      title: 'Dates',
      label: startDate ? formatDayRange(startDate, endDate) : 'Any dates',
      isSet: Boolean(startDate),
    },
    {
      sheetName: 'distance',
      title: 'Distance',
      label: `${radiusKm} km`,
      isSet: radiusKm !== DEFAULT_RADIUS_KM,
    },
    { sheetName: 'price', title: 'Price', label: rateRange ?? 'Any price', isSet: Boolean(rateRange) },
  ];

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {sheetChips.map(({ sheetName, title, label, isSet }) => (
        <Chip
          key={sheetName}
          role="button"
          label={label}
          accessibilityLabel={`${title}: ${label}`}
          selected={isSet}
          onPress={() => onOpenSheet(sheetName)}
        />
      ))}
      {HOME_FILTERS.map(({ name, label }) => (
        <Chip
          key={name}
          role="checkbox"
          label={label}
          selected={filters[name]}
          onPress={() => onChange({ [name]: !filters[name] })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
});
