import { QueryState } from '../../components/QueryState';
import { useOpenDates } from '../../hooks/sitters';
import { OpenDatesCalendar } from '../requests/OpenDatesCalendar';
import { selectService } from '../requests/staySelection';
import { ServiceChips } from './ServiceChips';

/** The calendar for the service of `selection`. `onChange` receives the whole new selection. */
export function AvailabilitySection({ sitter, selection, onChange }) {
  const openDatesQuery = useOpenDates(sitter.id, selection.serviceType);
  return (
    <>
      <ServiceChips
        serviceTypes={sitter.offers.map(({ type }) => type)}
        value={selection.serviceType}
        onChange={(serviceType) => onChange(selectService(selection, serviceType))}
      />
      <QueryState query={openDatesQuery}>
        {(openDates) => (
          <OpenDatesCalendar
            sitter={sitter}
            openDates={openDates}
            selection={selection}
            onChangeDates={(dates) => onChange({ ...selection, ...dates })}
          />
        )}
      </QueryState>
    </>
  );
}
