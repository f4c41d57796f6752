import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { Chip } from '../chip';
import { Field } from '../field';
import { Row } from '../layout';
import { Sheet } from '../sheet';
import type { TimePickerProps } from './picker-props';

const hours = Array.from({ length: 24 }, (_, hour) => hour);
const minutes = Array.from({ length: 12 }, (_, step) => step * 5);

const styles = StyleSheet.create({
  hour: { flexBasis: '14%', flexGrow: 1, minWidth: 0, paddingHorizontal: 0 },
  time: { flexBasis: '22%', flexGrow: 1, paddingHorizontal: 0 },
});

/** Any time in two taps. Paper's clock dial is wider than a small phone. */
export function TimePicker({ title, value, onPick, onClose }: TimePickerProps) {
  const format = useFormat();
  const [chosenHour, setChosenHour] = useState(Math.floor(value / 60) % 24);
  return (
    <Sheet title={title} onClose={onClose}>
      <Field label="Hour">
        <Row wrap gap={4} role="radiogroup" aria-label="Hour">
          {hours.map((hour) => (
            <Chip
              key={hour}
              single
              label={format.hour(hour)}
              selected={hour === chosenHour}
              onPress={() => setChosenHour(hour)}
              style={styles.hour}
            />
          ))}
        </Row>
      </Field>
      <Field label="Time">
        <Row wrap gap={4} role="radiogroup" aria-label="Time">
          {minutes.map((minute) => {
            const time = chosenHour * 60 + minute;
            return (
              <Chip
                key={minute}
                single
                label={format.clock(time)}
                selected={time === value}
                onPress={() => {
                  onPick(time);
                  onClose();
                }}
                style={styles.time}
              />
            );
          })}
        </Row>
      </Field>
    </Sheet>
  );
}
