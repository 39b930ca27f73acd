import { formatFullDate } from '@maplehound/rules/format';
import { MAX_DOG_AGE_YEARS } from '@maplehound/rules/limits';
import { addMonths, datePart } from '@maplehound/rules/time';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { PickerField } from '../../components/forms/PickerField';
import { useNow } from '../../hooks/device';
import { toDeviceStamp } from '../../utils/localTime';

export function BirthDateField({ form }) {
  const today = datePart(toDeviceStamp(useNow()));
  return (
    <PickerField
      form={form}
      name="birthDate"
      label="Birth date"
      icon="calendar-month-outline"
      format={formatFullDate}
    >
      {(date, selectValue) => (
        <MonthCalendar
          yearArrows
          min={addMonths(today, -12 * MAX_DOG_AGE_YEARS)}
          max={today}
          initialDate={date ?? today}
          range={{ from: date }}
          onPressDay={selectValue}
        />
      )}
    </PickerField>
  );
}
