import NativePicker from 'react-native-date-picker';
import { useColors } from '@/theme';

interface Props {
  title: string;
  mode: 'date' | 'time';
  date: Date;
  onPick: (date: Date) => void;
  onClose: () => void;
}

/** Android only: linked into iOS, this library stops the app at launch. */
export function AndroidWheel({ onPick, onClose, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativePicker
      {...rest}
      modal
      open
      minuteInterval={5}
      is24hourSource="device"
      buttonColor={colors.accent}
      dividerColor={colors.accent}
      onCancel={onClose}
      onConfirm={(date) => {
        onPick(date);
        onClose();
      }}
    />
  );
}
