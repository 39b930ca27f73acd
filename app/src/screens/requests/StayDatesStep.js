import { countOf, formatDayRange, formatWeekday } from '@maplehound/rules/format';
import { stayUnits } from '@maplehound/rules/prices';
import { datesInRange } from '@maplehound/rules/time';
import { SERVICES, unavailableMessage } from '@maplehound/rules/words';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CalendarLegend } from '../../components/calendar/CalendarLegend';
import { MonthCalendar, extendRange } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { TimeField } from '../../components/forms/TimeField';
import { QueryState } from '../../components/QueryState';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

/** Returns a message that names the selected dates missing from `openDates.open`, or null if there are none. */
export function getUnavailableDatesError(sitter, openDates, { startDate, endDate }) {
  if (!openDates || !startDate) return null;
  const unavailableDates = datesInRange(startDate, endDate ?? startDate).filter(
    (date) => !openDates.open.includes(date),
  );
  return unavailableDates.length > 0 ? unavailableMessage(sitter.name, unavailableDates) : null;
}

function formatSelection(values) {
  const { serviceType, startDate, endDate } = values;
  if (!startDate) return 'Tap the drop-off day, then the pick-up day.';
  if (!endDate) return `Drop-off is ${formatWeekday(startDate)}. Now tap the pick-up day.`;
  return `${formatDayRange(startDate, endDate)} · ${countOf(stayUnits(values), SERVICES[serviceType].unit)}`;
}

export function StayDatesStep({ form, sitter, openDatesQuery }) {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const { serviceType, startDate, endDate } = values;
  const errorMessage =
    getUnavailableDatesError(sitter, openDatesQuery.data, values) ??
    (errors.startDate ?? errors.endDate)?.message;

  function selectDate(date) {
    // One press selects a whole day of daycare. A second press can still extend that single-day range.
    const { from, to } = extendRange({ from: startDate, to: endDate === startDate ? null : endDate }, date);
    form.setValue('startDate', from, { shouldDirty: true });
    form.setValue('endDate', serviceType === 'daycare' ? (to ?? from) : to, { shouldDirty: true });
    form.clearErrors(['startDate', 'endDate']);
  }

  return (
    <QueryState query={openDatesQuery}>
      {({ from, to, open }) => (
        <>
          {errorMessage ? (
            <Strip tone="bad">{errorMessage}</Strip>
          ) : (
            <Strip icon="calendar-month-outline">{formatSelection(values)}</Strip>
          )}
          <Card>
            <MonthCalendar
              min={from}
              max={to}
              initialDate={startDate ?? open[0]}
              range={{ from: startDate, to: endDate }}
              getMark={(date) => (open.includes(date) ? 'open' : 'closed')}
              onPressDay={selectDate}
            />
            <CalendarLegend marks={['open', 'closed']} />
          </Card>
          <Card>
            <View style={styles.times}>
              <View style={layout.fill}>
                <TimeField form={form} name="startTime" label="Drop-off time" />
              </View>
              <View style={layout.fill}>
                <TimeField form={form} name="endTime" label="Pick-up time" />
              </View>
            </View>
            <Text variant="quiet">Times are local to {sitter.city}.</Text>
          </Card>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', gap: space.m } });
