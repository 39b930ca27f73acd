import { CalendarLegend } from '../../components/calendar/CalendarLegend';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { SelectionStrip } from './SelectionStrip';
import { getUnavailableDatesError, selectStayDate } from './staySelection';

/** The calendar of `sitter` for one service. A press calls `onChangeDates({ startDate, endDate })`. */
export function OpenDatesCalendar({ sitter, openDates, selection, fieldError, onChangeDates }) {
  const { from, to, open } = openDates;
  const errorMessage = getUnavailableDatesError(sitter, openDates, selection) ?? fieldError;
  return (
    <>
      <SelectionStrip selection={selection} errorMessage={errorMessage} />
      <Card>
        <MonthCalendar
          min={from}
          max={to}
          initialDate={selection.startDate ?? open[0]}
          range={{ from: selection.startDate, to: selection.endDate }}
          getMark={(date) => (open.includes(date) ? 'open' : 'closed')}
          onPressDay={(date) => onChangeDates(selectStayDate(selection, date))}
        />
        <CalendarLegend marks={['open', 'closed']} />
      </Card>
    </>
  );
}
