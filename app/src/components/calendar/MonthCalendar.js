import { Suspense, lazy } from 'react';
import { StyleSheet } from 'react-native';
import { Spinner } from '../Spinner';

// Loaded lazily, to keep react-native-calendars out of the initial web bundle.
const MonthGrid = lazy(() => import('./MonthGrid'));

/**
 * A month grid limited to the dates `min` to `max`, opened at `initialDate`. `range`, `{ from, to? }`, is
 * highlighted. `getMark(date)` may return a key of DAY_MARKS. Without `onPressDay` it is read-only.
 * `yearArrows` adds buttons that move a year at a time.
 */
export const MonthCalendar = (props) => (
  <Suspense fallback={<Spinner style={styles.placeholder} />}>
    <MonthGrid {...props} />
  </Suspense>
);

/** Returns the range after `date` is pressed: the first press sets `from`, the second `to`, the third resets. */
export const extendRange = ({ from, to }, date) =>
  from && !to && date >= from ? { from, to: date } : { from: date, to: null };

const styles = StyleSheet.create({ placeholder: { height: 320 } });
