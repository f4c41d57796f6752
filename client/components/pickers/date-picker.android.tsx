import { AndroidWheel } from './android-wheel';
import { fromDeviceDate, toDeviceDate } from './device-date';
import type { DatePickerProps } from './picker-props';

export const DatePicker = ({ value, onPick, ...rest }: DatePickerProps) => (
  <AndroidWheel
    {...rest}
    mode="date"
    date={toDeviceDate(value)}
    onPick={(date) => onPick(fromDeviceDate(date))}
  />
);
