import { homeOf, pointOf } from '@roundbrush/core/places/location';
import { bookedDay, planOf } from '@roundbrush/core/planning/day-plan';
import { datesFrom, type LocalDate } from '@roundbrush/core/time/calendar';
import { routePairs } from '@roundbrush/core/travel/pairs';
import { travelOf } from '@roundbrush/core/travel/rule';
import { useMemo } from 'react';
import { useCalendar } from '../booking/use-calendar';
import { useDrives } from '../use-drives';
import { useNow } from '../use-now';
import { useProfile } from '../use-records';

/** The stops, driving and free time of `count` days from `first`. */
export function usePlans(first: LocalDate, count: number) {
  const profile = useProfile();
  const calendar = useCalendar();
  const now = useNow();

  const { dates, days, pairs } = useMemo(() => {
    const home = pointOf(homeOf(profile));
    const dates = datesFrom(first, count);
    const days = dates.map((date) => bookedDay(date, calendar));
    const pairs = days.flatMap((day) => routePairs(day.stops, home));
    return { dates, days, pairs };
  }, [profile, first, count, calendar]);

  const { drive, updated } = useDrives(pairs, dates);
  const plans = useMemo(
    () => days.map((day) => planOf(day, travelOf(profile, drive), now)),
    [days, profile, drive, now],
  );
  return { plans, updated };
}
