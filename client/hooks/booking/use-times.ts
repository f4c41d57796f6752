import { dayOf } from '@roundbrush/core/booking/availability';
import { bestTimes } from '@roundbrush/core/booking/best-times';
import { detourOf, reasonFor } from '@roundbrush/core/booking/detour';
import {
  hasRoom,
  nextDayWithRoom,
  whyNoRoom,
} from '@roundbrush/core/booking/room';
import {
  openingAt,
  openingsOf,
  startsIn,
} from '@roundbrush/core/booking/slots';
import {
  datesFrom,
  type LocalDate,
  mondayOf,
} from '@roundbrush/core/time/calendar';
import { driveBetween } from '@roundbrush/core/travel/rule';
import { useMemo } from 'react';
import { useNow } from '../use-now';
import { useDiary } from '../use-records';
import type { Draft } from './draft';
import type { Plan } from './use-plan';
import { useSteady } from './use-steady';

/** The proposals keep their places; their figures follow the latest drives. */
export function useBestTimes(
  { people, around, opened }: Draft,
  { need, schedule, question }: Plan,
) {
  const diary = useDiary();
  const now = useNow();
  const clientIds = people.map((person) => person.clientId).join();
  const fresh = useMemo(() => {
    const clients = clientIds
      .split(',')
      .flatMap((id) => diary.row('clients', id) ?? []);
    return bestTimes(
      { ...need, people: clients, around, movedFrom: opened?.start },
      schedule,
      now,
    );
  }, [diary, clientIds, need, around, opened, schedule, now]);
  const { shown, refresh } = useSteady(fresh, [question, around]);

  const times = shown.map((proposal) => {
    const { date, start } = proposal;
    const opening = openingAt(
      start,
      openingsOf(dayOf(date, schedule), need, schedule, now),
    );
    return {
      date,
      start,
      fits: !!opening,
      detour: detourOf(opening ?? proposal, need.point, schedule),
      reason: reasonFor(opening ?? proposal, need.point, schedule),
    };
  });
  // A few minutes' difference is not worth the hairdresser's attention.
  const outdated =
    fresh[0]?.date !== shown[0]?.date || times.some((time) => !time.fits);
  return { times, refresh: outdated ? refresh : null };
}

export type BestTime = ReturnType<typeof useBestTimes>['times'][number];

/** A day's chips keep their places; one that no longer fits is marked. */
export function useFreeTimes(
  date: LocalDate,
  { need, schedule, question }: Plan,
) {
  const now = useNow();
  const day = dayOf(date, schedule);
  const openings = openingsOf(day, need, schedule, now);
  const fresh = startsIn(openings, now);
  const { shown, refresh } = useSteady(fresh, [question, date]);
  const full = fresh.length === 0;
  const nextDate = useMemo(
    () => (full ? nextDayWithRoom(date, need, schedule, now) : null),
    [full, date, need, schedule, now],
  );
  const drives = day.stays.map((stay) =>
    driveBetween(stay.point, need.point, schedule),
  );

  return {
    day,
    chips: shown.map((start) => ({
      start,
      fits: !!openingAt(start, openings),
    })),
    /** How many more times have come to fit since the chips were laid out. */
    more: fresh.filter((start) => !shown.includes(start)).length,
    refresh,
    noRoom: full ? { why: whyNoRoom(day, need, now), nextDate } : null,
    unchecked: drives.includes(null),
    estimated: drives.some((drive) => drive?.estimated),
  };
}

export type FreeTimes = ReturnType<typeof useFreeTimes>;

export function useWeekRoom(date: LocalDate, { need, schedule }: Plan) {
  const now = useNow();
  const monday = mondayOf(date);
  return useMemo(
    () =>
      datesFrom(monday, 7).map((day) => ({
        date: day,
        room: hasRoom(dayOf(day, schedule), need, schedule, now),
      })),
    [monday, need, schedule, now],
  );
}
