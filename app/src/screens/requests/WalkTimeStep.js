import { countOf, formatShortTime } from '@maplehound/rules/format';
import { WINDOW_HOURS } from '@maplehound/rules/schemas/booking';
import { datePart, lastBookableDate, minutesOf, timeOf, timePart } from '@maplehound/rules/time';
import { useController, useWatch } from 'react-hook-form';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { ChipsField } from '../../components/forms/ChipsField';
import { FormField } from '../../components/forms/FormField';
import { TimeField } from '../../components/forms/TimeField';
import { appendZoneLabel } from '../../utils/localTime';

const WINDOW_OPTIONS = WINDOW_HOURS.map((hours) => ({ value: hours, label: countOf(hours, 'hour') }));

function formatWindowHint(city, startTime, windowHours) {
  if (!startTime) return 'A longer window is easier to match.';
  const endTime = timeOf(minutesOf(startTime) + windowHours * 60);
  return appendZoneLabel(
    `The walk starts between ${formatShortTime(startTime)} and ${formatShortTime(endTime)}`,
    city.now,
    city.city,
  );
}

export function WalkTimeStep({ form, city }) {
  const { field: dateField, fieldState } = useController({ control: form.control, name: 'startDate' });
  const [startTime, windowHours] = useWatch({ control: form.control, name: ['startTime', 'windowHours'] });
  const today = datePart(city.now);

  return (
    <>
      <Card>
        <FormField error={fieldState.error?.message}>
          <MonthCalendar
            min={today}
            max={lastBookableDate(today)}
            initialDate={dateField.value}
            range={{ from: dateField.value }}
            onPressDay={dateField.onChange}
          />
        </FormField>
      </Card>
      <Card>
        <TimeField
          form={form}
          name="startTime"
          label="Earliest start"
          stepMinutes={15}
          after={dateField.value === today ? timePart(city.now) : undefined}
        />
        <ChipsField
          form={form}
          name="windowHours"
          label="Window"
          options={WINDOW_OPTIONS}
          hint={formatWindowHint(city, startTime, windowHours)}
        />
      </Card>
    </>
  );
}
