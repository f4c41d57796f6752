import type { LocalDate } from '@roundbrush/core/time/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useFormat } from '@/hooks/use-format';
import { ChoiceField, type FieldProps } from '../field';
import { DatePicker } from './date-picker';
import { TimePicker } from './time-picker';

interface Props<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

function usePicker<Value>({ label, value, onChange }: Props<Value>) {
  const [shown, setShown] = useState(false);
  const onClose = () => setShown(false);
  return {
    open: () => setShown(true),
    picker: shown && { title: label, value, onPick: onChange, onClose },
  };
}

export function DateField(props: Props<LocalDate>) {
  const { open, picker } = usePicker(props);
  const text = useFormat().longDate(props.value);
  return (
    <>
      <ChoiceField icon={Calendar} {...props} value={text} onPress={open} />
      {picker && <DatePicker {...picker} />}
    </>
  );
}

/** The value is in minutes past midnight. */
export function TimeField(props: Props<number>) {
  const { open, picker } = usePicker(props);
  const text = useFormat().clock(props.value);
  return (
    <>
      <ChoiceField {...props} value={text} onPress={open} />
      {picker && <TimePicker {...picker} />}
    </>
  );
}
