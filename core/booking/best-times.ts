import {
  addDays,
  datesFrom,
  daysBetween,
  type LocalDate,
  MINUTE_MS,
} from '../time/calendar';
import { clockMinutesOf, localDateOf } from '../time/zone';
import { doubting } from '../travel/rule';
import { type Day, dayOf, type Schedule } from './availability';
import {
  COST,
  drivingCost,
  minutesOut,
  type Outlook,
  placingCost,
} from './costs';
import { type Preference, suitingRanges } from './preferences';
import { rangeAt } from './ranges';
import {
  type Need,
  type Opening,
  openingAt,
  openingsOf,
  startsIn,
} from './slots';

export interface Wish extends Need {
  /** Everyone at the stop. */
  people: readonly Preference[];
  /** Looks on both sides of this date instead of in the next two weeks. */
  around?: LocalDate | null;
  /** The start of a visit that is being moved, to another day. */
  movedFrom?: number;
}

export interface Proposal extends Pick<Opening, 'previous' | 'next'> {
  date: LocalDate;
  start: number;
  cost: number;
}

const PROPOSALS = 3;
const WEEK = 7;
/** Time to finish the call and pack, before setting off. */
const NOTICE_MIN = 30;
/** The visits in two weeks that make a diary busy. */
const BUSY_VISITS = 20;

/** The dates that best times looks at. */
export function horizonOf(today: LocalDate, around?: LocalDate | null) {
  const first = around ? addDays(around, -WEEK) : today;
  return datesFrom(first > today ? first : today, 2 * WEEK + 1);
}

function bestOfDay(
  day: Day,
  wish: Wish,
  schedule: Schedule,
  from: number,
  outlook: Outlook,
) {
  const suiting = suitingRanges(day.date, wish.people, schedule.timeZone);
  const safe = openingsOf(day, wish, doubting(schedule), from);
  const clock = (instant: number) => clockMinutesOf(instant, schedule.timeZone);
  const shiftMin = (start: number) =>
    wish.movedFrom ? Math.abs(clock(start) - clock(wish.movedFrom)) : 0;
  let best: Proposal | null = null;

  for (const opening of openingsOf(day, wish, schedule, from)) {
    const { previous, next } = opening;
    const driving = drivingCost(day, opening, wish, schedule, outlook);
    for (const start of startsIn([opening], from)) {
      const part = rangeAt(start, suiting);
      if (!part) continue;
      const overruns = start + wish.durationMin * MINUTE_MS > part.end;
      const sure = openingAt(start, safe);
      const cost =
        driving +
        placingCost(start, sure ?? opening, schedule.bufferMin) +
        COST.minuteFromOldTime * shiftMin(start) +
        (overruns ? COST.pastPreferredPart : 0) +
        (sure ? 0 : COST.restingOnEstimate);
      if (!best || cost < best.cost) {
        best = { date: day.date, start, previous, next, cost };
      }
    }
  }
  return best;
}

const cheapestFirst = (proposals: Proposal[]) =>
  [...proposals].sort((a, b) => a.cost - b.cost);

/** Up to three free slots on different days, the best first. */
export function bestTimes(wish: Wish, schedule: Schedule, now: number) {
  const { timeZone } = schedule;
  const today = localDateOf(now, timeZone);
  const oldDate = wish.movedFrom && localDateOf(wish.movedFrom, timeZone);
  const from =
    now + (NOTICE_MIN + minutesOut(wish.point, schedule)) * MINUTE_MS;
  const days = horizonOf(today, wish.around)
    .filter((date) => date !== oldDate)
    .map((date) => dayOf(date, schedule));
  const visits = days.flatMap((day) => day.stays).length;
  const demand = Math.min(1, visits / BUSY_VISITS) ** 2;

  const byDate = days.flatMap((day): Proposal | [] => {
    const wait = daysBetween(today, day.date);
    const filling = Math.min(1, wait / (2 * WEEK));
    const best = bestOfDay(day, wish, schedule, from, { filling, demand });
    const dateCost = wish.around
      ? COST.dayFromTarget * Math.abs(daysBetween(wish.around, day.date))
      : COST.dayOfWaiting * wait;
    return best ? { ...best, cost: best.cost + dateCost } : [];
  });

  // Three empty days, or three distant ones, would be no choice. So the best day
  // already begun has a place, and so has the best of the soonest.
  const begun = byDate.filter(({ previous, next }) => previous || next);
  const soonest = wish.around ? [] : byDate.slice(0, PROPOSALS);
  const picks = new Set([
    ...[begun, soonest].flatMap((some) => cheapestFirst(some).slice(0, 1)),
    ...cheapestFirst(byDate),
  ]);
  return cheapestFirst([...picks].slice(0, PROPOSALS));
}
