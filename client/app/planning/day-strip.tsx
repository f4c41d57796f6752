import type { DayPlan } from '@roundbrush/core/planning/day-plan';
import { count } from '@roundbrush/core/text/format';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { View } from 'react-native';
import { WeekStrip } from '@/components/week-strip';
import { useStyles } from './planning-styles';

interface Props {
  plans: DayPlan[];
  selected: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The week strip, with a dot for each visit. */
export function DayStrip({ plans, ...choice }: Props) {
  const styles = useStyles();
  const days = plans.map(({ date, stays, open }) => ({
    date,
    dots: stays.length,
    closed: open.length === 0,
    note: count(stays.length, 'visit'),
  }));
  return (
    <View style={styles.strip}>
      <WeekStrip days={days} {...choice} />
    </View>
  );
}
