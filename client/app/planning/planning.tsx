import {
  addDays,
  type LocalDate,
  mondayOf,
  weekdayOf,
} from '@roundbrush/core/time/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '@/components/button';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { SyncBanner } from '@/components/sync-banner';
import { usePlans } from '@/hooks/planning/use-plans';
import { useToday } from '@/hooks/use-now';
import type { ScreenProps } from '../navigation/flows';
import { DateBar } from './date-bar';
import { DayStrip } from './day-strip';
import { DayView } from './day-view';
import { useStyles } from './planning-styles';
import { WeekHeadings } from './week-headings';
import { WeekView } from './week-view';

const views = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function Planning({ navigation, route }: ScreenProps<'Planning'>) {
  const styles = useStyles();
  const today = useToday();
  const [view, setView] = useState<'day' | 'week'>('day');
  // Null follows today, so that an app left open overnight shows the new day.
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const choose = (date: LocalDate) => setChosen(date === today ? null : date);

  function showDay(date: LocalDate) {
    choose(date);
    setView('day');
  }

  // Each navigation brings new params, also when it names the same date again.
  const [followed, setFollowed] = useState<typeof route.params>();
  if (route.params !== followed) {
    setFollowed(route.params);
    if (route.params?.date) showDay(route.params.date);
  }

  const date = chosen ?? today;
  const { plans, updated } = usePlans(mondayOf(date), 7);
  const plan = plans[weekdayOf(date) - 1]!;

  return (
    <Screen
      kind="tab"
      title="Planning"
      scroll={false}
      actions={
        <>
          <Segmented
            label="View"
            options={views}
            value={view}
            onChange={setView}
          />
          <IconButton
            kind="primary"
            icon={Plus}
            label="New appointment"
            onPress={() =>
              navigation.navigate('Booking', { date: chosen ?? undefined })
            }
          />
        </>
      }
      header={
        <>
          <DateBar
            date={date}
            onPick={choose}
            onToday={() => choose(today)}
            onStep={(weeks) => choose(addDays(date, weeks * 7))}
          />
          {view === 'day' ? (
            <DayStrip plans={plans} selected={date} onSelect={choose} />
          ) : (
            <WeekHeadings plans={plans} onOpenDay={showDay} />
          )}
        </>
      }
    >
      <SyncBanner style={styles.banner} />
      {view === 'day' ? (
        <DayView plan={plan} updated={updated} />
      ) : (
        <WeekView plans={plans} updated={updated} onOpenDay={showDay} />
      )}
    </Screen>
  );
}
