import { createContext, use } from 'react';
import { Calendar } from 'react-native-calendars';
import { colours } from '../../styles/theme';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

// react-native-calendars memoises day components, so props are passed through context.
const GridContext = createContext(null);
const Day = ({ date }) => <DayCell date={date.dateString} {...use(GridContext)} />;
const Header = ({ month, addMonth }) => (
  <MonthHeader month={month.toString('yyyy-MM')} addMonth={addMonth} {...use(GridContext)} />
);

const THEME = { calendarBackground: colours.card, weekVerticalMargin: 1 };
const NO_PADDING = { paddingLeft: 0, paddingRight: 0 };

export default function MonthGrid({ initialDate, ...props }) {
  return (
    <GridContext value={props}>
      <Calendar
        current={initialDate || props.min}
        hideExtraDays
        dayComponent={Day}
        customHeader={Header}
        theme={THEME}
        style={NO_PADDING}
      />
    </GridContext>
  );
}
