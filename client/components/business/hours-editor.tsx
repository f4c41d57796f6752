import type { Shift, WeekHours } from '@roundbrush/core/business/week-hours';
import { weekdays } from '@roundbrush/core/time/calendar';
import { useState } from 'react';
import { useFormat } from '@/hooks/use-format';
import { Button } from '../button';
import { Chip } from '../chip';
import { Column, Row } from '../layout';
import { Sheet } from '../sheet';
import { DayHours } from './day-hours';

interface CopyProps {
  from: number;
  /** The days that start ticked. */
  working: number[];
  onCopy: (days: number[]) => void;
  onClose: () => void;
}

function CopySheet({ from, working, onCopy, onClose }: CopyProps) {
  const format = useFormat();
  const [days, setDays] = useState(working);
  const toggle = (day: number) =>
    setDays(
      days.includes(day)
        ? days.filter((other) => other !== day)
        : [...days, day],
    );
  return (
    <Sheet
      title={`Copy ${format.weekday(from)} to`}
      onClose={onClose}
      footer={<Button label="Copy hours" onPress={() => onCopy(days)} />}
    >
      <Row wrap>
        {weekdays
          .filter((day) => day !== from)
          .map((day) => (
            <Chip
              key={day}
              label={format.weekday(day)}
              selected={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
      </Row>
    </Sheet>
  );
}

export function HoursEditor({
  week,
  onChange,
}: {
  week: WeekHours;
  onChange: (week: WeekHours) => void;
}) {
  const [copying, setCopying] = useState<number | null>(null);
  const shiftsOn = (day: number) => week[day] ?? [];
  const setShifts = (days: number[], shifts: Shift[]) =>
    onChange({
      ...week,
      ...Object.fromEntries(days.map((day) => [day, shifts])),
    });

  return (
    <Column gap={10}>
      {weekdays.map((day) => (
        <DayHours
          key={day}
          weekday={day}
          shifts={shiftsOn(day)}
          onChange={(shifts) => setShifts([day], shifts)}
          onCopy={() => setCopying(day)}
        />
      ))}
      {copying !== null && (
        <CopySheet
          from={copying}
          working={weekdays.filter((day) => shiftsOn(day).length > 0)}
          onClose={() => setCopying(null)}
          onCopy={(days) => {
            setShifts(days, shiftsOn(copying));
            setCopying(null);
          }}
        />
      )}
    </Column>
  );
}
