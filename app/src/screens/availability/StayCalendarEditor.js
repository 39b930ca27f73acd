import { countOf, formatDay } from '@maplehound/rules/format';
import { addMonths } from '@maplehound/rules/time';
import { useState } from 'react';
import { View } from 'react-native';
import { CalendarLegend } from '../../components/calendar/CalendarLegend';
import { MonthCalendar, extendRange } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconText } from '../../components/IconText';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useCalendar, useUpdateCalendar } from '../../hooks/availability';
import { layout } from '../../styles/layout';
import {
  CALENDAR_MARKS,
  formatSavedMessage,
  formatSelectionDetail,
  formatSelectionTitle,
  getCalendarMark,
} from './calendarSelection';
import { SelectionActions } from './SelectionActions';

const EMPTY_RANGE = { from: null, to: null };
const PRESET_MONTH_COUNT = 3;

/** Opens and blocks a sitter's dates for `serviceType`. `screenProps` are passed to Screen. */
export function StayCalendarEditor({ serviceType, ...screenProps }) {
  const calendarQuery = useCalendar(serviceType);
  const updateCalendar = useUpdateCalendar();
  const [range, setRange] = useState(EMPTY_RANGE);
  if (!hasData(calendarQuery)) return <Screen {...screenProps} query={calendarQuery} />;

  const calendar = calendarQuery.data;
  const lastOpenDate = calendar.open.at(-1);
  const selection = { from: range.from, to: range.to ?? range.from };

  function selectRange(nextRange) {
    if (updateCalendar.isPending) return;
    updateCalendar.reset();
    setRange(nextRange);
  }

  const saveSelection = (available) =>
    updateCalendar.mutate(
      { serviceType, ...selection, available },
      { onSuccess: () => setRange(EMPTY_RANGE) },
    );

  // The confirmation is inline, because a toast would cover the buttons of the next selection.
  function renderFooter() {
    if (updateCalendar.isSuccess)
      return <Strip tone="good">{formatSavedMessage(updateCalendar.variables)}</Strip>;
    if (!range.from)
      return <Strip icon="gesture-tap">Tap a day, or the first and last day of a range.</Strip>;
    return (
      <SelectionActions
        title={formatSelectionTitle(selection)}
        detail={range.to ? formatSelectionDetail(calendar, selection) : 'Tap a later day to make it a range.'}
        mutation={updateCalendar}
        onSave={saveSelection}
        onClear={() => selectRange(EMPTY_RANGE)}
      />
    );
  }

  return (
    <Screen {...screenProps} query={calendarQuery} footer={renderFooter()}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="heading">
            {lastOpenDate ? `${countOf(calendar.open.length, 'day')} open` : 'No days open'}
          </Text>
          <Text variant="quiet">
            {lastOpenDate
              ? `For ${serviceType}, until ${formatDay(lastOpenDate)}`
              : `Owners can’t request ${serviceType}`}
          </Text>
        </View>
        <Chip
          role="button"
          label={`Next ${PRESET_MONTH_COUNT} months`}
          onPress={() =>
            selectRange({ from: calendar.from, to: addMonths(calendar.from, PRESET_MONTH_COUNT) })
          }
        />
      </View>
      <Card>
        <MonthCalendar
          min={calendar.from}
          max={calendar.to}
          range={range}
          getMark={(date) => getCalendarMark(calendar, date)}
          onPressDay={(date) => selectRange(extendRange(range, date))}
        />
        <CalendarLegend marks={CALENDAR_MARKS} />
      </Card>
      {serviceType === 'boarding' && (
        <IconText large icon="home-heart">
          A stay needs every day open, pick-up day included.
        </IconText>
      )}
      <IconText large icon="lock-outline">
        Booked days can’t be changed here. To free one, cancel its job.
      </IconText>
    </Screen>
  );
}
