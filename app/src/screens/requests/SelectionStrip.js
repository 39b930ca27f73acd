import { Strip } from '../../components/Strip';
import { formatStaySelection } from './staySelection';

/** The line above a calendar: `errorMessage` if there is one, or else the dates of `selection`. */
export const SelectionStrip = ({ selection, errorMessage }) =>
  errorMessage ? (
    <Strip tone="bad">{errorMessage}</Strip>
  ) : (
    <Strip icon="calendar-month-outline">{formatStaySelection(selection)}</Strip>
  );
