import { formatTime } from '@maplehound/rules/format';
import { PickerField } from './PickerField';
import { TimeChips } from './TimeChips';

export const TimeField = ({ stepMinutes, after, ...props }) => (
  <PickerField icon="clock-outline" format={formatTime} {...props}>
    {(value, choose) => <TimeChips value={value} onSelect={choose} stepMinutes={stepMinutes} after={after} />}
  </PickerField>
);
