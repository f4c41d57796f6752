import { addDays, type LocalDate, MINUTE_MS } from '../time/calendar';
import { localDateOf, type Span } from '../time/zone';
import type { Travel } from '../travel/rule';
import { type Day, type Schedule } from './availability';
import { firstRoom } from './nearest';
import {
  freeStarts,
  type Need,
  nextQuarterHour,
  type Opening,
  startsIn,
} from './slots';

export const hasRoom = (day: Day, need: Need, travel: Travel, now: number) =>
  freeStarts(day, need, travel, now).length > 0;

export type NoRoom =
  | 'past'
  | 'day-off'
  | 'too-long'
  | 'blocked'
  | 'too-late'
  | 'booked'
  | 'travel';

/** The first thing that rules out a day with no free slot. */
export function whyNoRoom(day: Day, need: Need, now: number): NoRoom {
  const fitsIn = (ranges: Span[], from = -Infinity) =>
    ranges.some(
      ({ start, end }) =>
        end - nextQuarterHour(Math.max(start, from)) >=
        need.durationMin * MINUTE_MS,
    );

  if (day.span.end <= now) return 'past';
  if (day.working.length === 0) return 'day-off';
  if (!fitsIn(day.working)) return 'too-long';
  if (!fitsIn(day.open)) return 'blocked';
  if (!fitsIn(day.open, now)) return 'too-late';
  return fitsIn(day.gaps, now) ? 'travel' : 'booked';
}

export function nextDayWithRoom(
  after: LocalDate,
  need: Need,
  schedule: Schedule,
  now: number,
) {
  const today = localDateOf(now, schedule.timeZone);
  const first = after < today ? today : addDays(after, 1);
  const offersStart = (openings: Opening[]) =>
    startsIn(openings, now).length > 0;
  return firstRoom(first, need, schedule, now, offersStart)?.date ?? null;
}
