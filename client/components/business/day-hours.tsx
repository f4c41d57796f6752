import {
  isBackwards,
  type Shift,
  usualShift,
  withAnotherShift,
} from '@roundbrush/core/business/week-hours';
import { DAY_MINUTES } from '@roundbrush/core/time/calendar';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/theme';
import { Button, IconButton } from '../button';
import { Card } from '../card';
import { Column, Row } from '../layout';
import { SwitchRow } from '../list-row';
import { TimeField } from '../pickers/picker-fields';
import { Text } from '../text';

interface Props {
  weekday: number;
  shifts: Shift[];
  onChange: (shifts: Shift[]) => void;
  onCopy: () => void;
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  shifts: { paddingHorizontal: space.card },
  actions: { marginTop: -8 },
});

export function DayHours({ weekday, shifts, onChange, onCopy }: Props) {
  const name = useFormat().weekday(weekday);
  const change = (index: number, part: Partial<Shift>) =>
    onChange(
      shifts.map((shift, at) => (at === index ? { ...shift, ...part } : shift)),
    );

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={name}
        detail={shifts.length === 0 ? 'Day off' : undefined}
        value={shifts.length > 0}
        onChange={(working) => onChange(working ? [usualShift] : [])}
      />
      {shifts.length > 0 && (
        <Column gap={8} style={styles.shifts}>
          {shifts.map((shift, index) => (
            <Fragment key={index}>
              <Row>
                <TimeField
                  grow
                  hideLabel
                  label={`${name} from`}
                  value={shift.start}
                  onChange={(start) => change(index, { start })}
                />
                <Text color="muted">to</Text>
                <TimeField
                  grow
                  hideLabel
                  label={`${name} until`}
                  value={shift.end}
                  onChange={(end) => change(index, { end: end || DAY_MINUTES })}
                />
                {shifts.length > 1 && (
                  <IconButton
                    icon={X}
                    color="muted"
                    label={`Remove shift ${index + 1} of ${name}`}
                    onPress={() =>
                      onChange(shifts.filter((_, at) => at !== index))
                    }
                  />
                )}
              </Row>
              {isBackwards(shift) && (
                <Text role="alert" color="danger">
                  The end must come after the start
                </Text>
              )}
            </Fragment>
          ))}
          <Row spread wrap style={styles.actions}>
            <Button
              label="Add shift"
              aria-label={`Add shift on ${name}`}
              icon={Plus}
              kind="plain"
              small
              onPress={() => onChange(withAnotherShift(shifts))}
            />
            <Button
              label="Copy"
              aria-label={`Copy ${name} to other days`}
              icon={Copy}
              kind="plain"
              small
              onPress={onCopy}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}
