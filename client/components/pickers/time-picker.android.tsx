import { AndroidWheel } from './android-wheel';
import type { TimePickerProps } from './picker-props';

export const TimePicker = ({ value, onPick, ...rest }: TimePickerProps) => (
  <AndroidWheel
    {...rest}
    mode="time"
    // Any day will do on which no zone changed its clocks.
    date={new Date(2025, 0, 15, 0, value)}
    onPick={(date) => onPick(date.getHours() * 60 + date.getMinutes())}
  />
);
