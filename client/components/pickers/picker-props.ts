import type { LocalDate } from '@roundbrush/core/time/calendar';

/** A picker is open while mounted. It calls `onClose` after a pick too. */
interface PickerProps<Value> {
  title: string;
  value: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export type DatePickerProps = PickerProps<LocalDate>;
/** The value is in minutes past midnight. */
export type TimePickerProps = PickerProps<number>;
