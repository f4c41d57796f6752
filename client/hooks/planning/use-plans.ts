import { calendarOf } from '@roundbrush/core/booking/availability';
import { overlaps, spanOf } from '@roundbrush/core/booking/ranges';
import { homeOf, pointOf } from '@roundbrush/core/places/location';
import { bookedDay, planOf } from '@roundbrush/core/planning/day-plan';
import {
  addDays,
  datesFrom,
  type LocalDate,
} from '@roundbrush/core/time/calendar';
import { instantAt } from '@roundbrush/core/time/zone';
import { routePairs } from '@roundbrush/core/travel/pairs';
import { travelOf } from '@roundbrush/core/travel/rule';
import { useMemo } from 'react';
import { useDrives } from '../use-drives';
import { useNow } from '../use-now';
import { useProfile, useRows, useVisitsIn } from '../use-records';

/** The calendar of `count` days from `first`. It knows no other days' visits. */
export function useCalendar(first: LocalDate, count: number) {
  const profile = useProfile();
  const hours = useRows('working-hours');
  const blocked = useRows('blocked-periods');
  const visits = useVisitsIn({
    start: instantAt(first, 0, profile.timeZone),
    end: instantAt(addDays(first, count), 0, profile.timeZone),
  });
  return useMemo(
    () =>
      calendarOf({
        profile,
        hours,
        blocked,
        visitsIn: (span) =>
          visits.filter((visit) => overlaps(spanOf(visit), span)),
      }),
    [profile, hours, blocked, visits],
  );
}

/** The stops, driving and free time of `count` days from `first`. */
export function usePlans(first: LocalDate, count: number) {
  const profile = useProfile();
  const calendar = useCalendar(first, count);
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
