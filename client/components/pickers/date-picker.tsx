import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { device } from '@/hooks/use-format';
import { space } from '@/theme';
import { Sheet } from '../sheet';
import { fromDeviceDate, toDeviceDate } from './device-date';
import type { DatePickerProps } from './picker-props';

// Month and day names follow the phone; the buttons' labels are English.
registerTranslation(device.locale, en);

const styles = StyleSheet.create({
  calendar: { height: 400, marginHorizontal: -space.gutter },
});

export const DatePicker = ({
  title,
  value,
  onPick,
  onClose,
}: DatePickerProps) => (
  <Sheet title={title} onClose={onClose}>
    <View style={styles.calendar}>
      <Calendar
        mode="single"
        locale={device.locale}
        startWeekOnMonday
        startYear={1990}
        endYear={2100}
        date={toDeviceDate(value)}
        onChange={({ date }) => {
          if (date) onPick(fromDeviceDate(date));
          onClose();
        }}
      />
    </View>
  </Sheet>
);
