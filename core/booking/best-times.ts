import { driveMinutes } from '../places/point';
import {
  addDays,
  datesFrom,
  daysBetween,
  type LocalDate,
  MINUTE_MS,
} from '../time/calendar';
import { localDateOf } from '../time/zone';
import { doubting, driveBetween } from '../travel/rule';
import { type Day, dayOf, type Schedule } from './availability';
import { COST, drivingCost, placingCost } from './costs';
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
  /** The day that a visit is being moved from. */
  notOn?: LocalDate | null;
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

/** The dates that best times looks at. */
export function horizonOf(today: LocalDate, around?: LocalDate | null) {
  const first = around ? addDays(around, -WEEK) : today;
  return datesFrom(first > today ? first : today, 2 * WEEK + 1);
}

function bestOfDay(day: Day, wish: Wish, schedule: Schedule, from: number) {
  const suiting = suitingRanges(day.date, wish.people, schedule.timeZone);
  const safe = openingsOf(day, wish, doubting(schedule), from);
  let best: Proposal | null = null;

  for (const opening of openingsOf(day, wish, schedule, from)) {
    const { previous, next } = opening;
    const driving = drivingCost(day, opening, wish.point, schedule);
    for (const start of startsIn([opening], from)) {
      const part = rangeAt(start, suiting);
      if (!part) continue;
      const overruns = start + wish.durationMin * MINUTE_MS > part.end;
      const sure = openingAt(start, safe);
      const cost =
        driving +
        placingCost(start, sure ?? opening, schedule.bufferMin) +
        (overruns ? COST.pastPreferredPart : 0) +
        (sure ? 0 : COST.restingOnEstimate);
      if (!best || cost < best.cost) {
        best = { date: day.date, start, previous, next, cost };
      }
    }
  }
  return best;
}

const opensDay = ({ previous, next }: Proposal) => !previous && !next;

/** Up to three free slots on different days, the best first. */
export function bestTimes(wish: Wish, schedule: Schedule, now: number) {
  const today = localDateOf(now, schedule.timeZone);
  const wayThere = driveBetween(schedule.home, wish.point, schedule);
  const leadMin = NOTICE_MIN + (wayThere ? driveMinutes(wayThere) : 0);
  const dateCost = (date: LocalDate) =>
    wish.around
      ? COST.dayFromTarget * Math.abs(daysBetween(wish.around, date))
      : COST.dayOfWaiting * daysBetween(today, date);

  const ranked = horizonOf(today, wish.around)
    .filter((date) => date !== wish.notOn)
    .flatMap((date): Proposal | [] => {
      const best = bestOfDay(
        dayOf(date, schedule),
        wish,
        schedule,
        now + leadMin * MINUTE_MS,
      );
      return best ? { ...best, cost: best.cost + dateCost(date) } : [];
    })
    .sort((a, b) => a.cost - b.cost);

  // Empty days are all alike, so the best day that is already begun always
  // gets a place among them.
  const top = ranked.slice(0, PROPOSALS);
  const begun = ranked.find((proposal) => !opensDay(proposal));
  return begun && !top.includes(begun) ? [...top.slice(0, -1), begun] : top;
}
