import type { Fields } from '../records/tables';
import {
  clockToMinutes,
  DAY_MINUTES,
  minutesToClock,
  weekdays,
} from '../time/calendar';

/** A stretch of work, in minutes past midnight. */
export interface Shift {
  start: number;
  end: number;
}

/** The shifts of each weekday, as the hours editor holds them. */
export type WeekHours = Record<number, Shift[]>;

export const usualShift: Shift = { start: 9 * 60, end: 18 * 60 };

const eachDay = (shiftsOn: (weekday: number) => Shift[]): WeekHours =>
  Object.fromEntries(weekdays.map((weekday) => [weekday, shiftsOn(weekday)]));

export const usualWeek = () =>
  eachDay((weekday) => (weekday < 7 ? [usualShift] : []));

export const weekFromRows = (rows: readonly Fields<'working-hours'>[]) =>
  eachDay((weekday) =>
    rows
      .filter((row) => row.weekday === weekday)
      .map(({ start, end }) => ({
        start: clockToMinutes(start),
        end: clockToMinutes(end),
      }))
      .sort((a, b) => a.start - b.start),
  );

export const rowsFromWeek = (week: WeekHours): Fields<'working-hours'>[] =>
  weekdays.flatMap((weekday) =>
    (week[weekday] ?? []).map(({ start, end }) => ({
      weekday,
      start: minutesToClock(start),
      end: minutesToClock(end),
    })),
  );

const NOON = 12 * 60;
const BREAK_MIN = 60;

/** Cuts a lunch break into a day of one long shift, or else adds a later one. */
export function withAnotherShift(shifts: Shift[]): Shift[] {
  const last = shifts.at(-1);
  if (!last) return [usualShift];
  if (shifts.length === 1 && last.start < NOON && last.end > NOON + BREAK_MIN) {
    return [
      { start: last.start, end: NOON },
      { start: NOON + BREAK_MIN, end: last.end },
    ];
  }
  const start = Math.min(last.end + BREAK_MIN, DAY_MINUTES - 60);
  return [...shifts, { start, end: Math.min(start + 120, DAY_MINUTES) }];
}

export const isBackwards = (shift: Shift) => shift.end <= shift.start;

/** Why the week cannot be saved, if it cannot. */
export function weekProblem(week: WeekHours) {
  const shifts = Object.values(week).flat();
  if (shifts.length === 0) return 'Choose at least one working day';
  return shifts.some(isBackwards) ? 'Mend the hours marked in red' : null;
}
