import { sameTimeOn } from '@roundbrush/core/booking/nearest';
import { addDays, type LocalDate } from '@roundbrush/core/time/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { DatePicker } from '@/components/pickers/date-picker';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { WeekStrip } from '@/components/week-strip';
import { useWeekRoom } from '@/hooks/booking/use-times';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-now';
import { useStyles } from './booking-styles';
import { DayTimes } from './day-times';
import type { PartProps } from './part-props';

export function FreeTimes({ form, plan }: PartProps) {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { date } = form.draft;
  const week = useWeekRoom(date, plan);
  const [picking, setPicking] = useState(false);

  // A chosen time goes along, so what is booked is always on the day in view.
  const goTo = (day: LocalDate) =>
    form.change({
      date: day,
      start: plan.start && sameTimeOn(day, plan.start, plan.schedule.timeZone),
    });

  function pick(day: LocalDate) {
    goTo(day);
    form.change({ around: day > today ? day : null });
  }

  return (
    <Section
      title="All free times"
      action={{
        label: 'Other date',
        icon: Calendar,
        onPress: () => setPicking(true),
      }}
    >
      <Row spread style={styles.weekBar}>
        <Text weight="medium" color="muted">
          {format.month(date)}
        </Text>
        <Row gap={0}>
          <IconButton
            icon={ChevronLeft}
            color="accent"
            label="Previous week"
            onPress={() => goTo(addDays(date, -7))}
          />
          <IconButton
            icon={ChevronRight}
            color="accent"
            label="Next week"
            onPress={() => goTo(addDays(date, 7))}
          />
        </Row>
      </Row>
      <WeekStrip
        days={week.map((day) => ({
          date: day.date,
          dots: Number(day.room),
          closed: !day.room,
          note: day.room ? 'has room' : 'no room',
        }))}
        selected={date}
        onSelect={goTo}
      />
      <DayTimes form={form} plan={plan} onDate={goTo} />
      {picking && (
        <DatePicker
          title="Date"
          value={date}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
