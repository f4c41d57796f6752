import type { DriveLookup } from '../places/point';
import type {
  Appointment,
  BlockedPeriod,
  Profile,
  WorkingHours,
} from '../records/types';
import {
  clockToMinutes,
  DAY_MS,
  type LocalDate,
  MINUTE_MS,
  weekdayOf,
} from '../time/calendar';
import { daySpan, instantAt, type Span } from '../time/zone';
import { type Travel, travelOf } from '../travel/rule';
import { staysOf, type VisitStay } from '../travel/stops';
import { mergeSpans, overlaps, spanOf, subtractSpans } from './ranges';

type Hours = readonly Pick<WorkingHours, 'weekday' | 'start' | 'end'>[];

export interface Blocked extends Span {
  reason: string | null;
}

/** When the hairdresser works, and what is booked. */
export interface Calendar {
  timeZone: string;
  hours: Hours;
  blocked: readonly Blocked[];
  /** The visits, of any status, that overlap a span. */
  visitsIn: (span: Span) => readonly Appointment[];
}

/** All that decides whether a time works. */
export type Schedule = Calendar & Travel;

export interface CalendarRecords {
  profile: Profile;
  hours: Hours;
  blocked: readonly BlockedPeriod[];
  visitsIn: Calendar['visitsIn'];
}

export const calendarOf = (records: CalendarRecords): Calendar => ({
  timeZone: records.profile.timeZone,
  hours: records.hours,
  blocked: records.blocked.map((period) => ({
    ...spanOf(period),
    reason: period.reason,
  })),
  visitsIn: records.visitsIn,
});

export const scheduleOf = (
  records: CalendarRecords,
  drive: DriveLookup,
): Schedule => ({
  ...calendarOf(records),
  ...travelOf(records.profile, drive),
});

/** Leaves out the visits being moved, which never collide with themselves. */
export const without = <C extends Calendar>(
  calendar: C,
  visitIds: readonly string[],
): C => ({
  ...calendar,
  visitsIn: (span) =>
    calendar.visitsIn(span).filter((visit) => !visitIds.includes(visit.id)),
});

/** A date's working hours. Touching or overlapping ranges count as one. */
function workingRanges(date: LocalDate, span: Span, calendar: Calendar) {
  const { hours, timeZone } = calendar;
  const weekday = weekdayOf(date);
  const onTheClock = mergeSpans(
    hours
      .filter((range) => range.weekday === weekday)
      .map(({ start, end }) => ({
        start: clockToMinutes(start),
        end: clockToMinutes(end),
      })),
  );
  if (span.end - span.start === DAY_MS) {
    return onTheClock.map(({ start, end }) => ({
      start: span.start + start * MINUTE_MS,
      end: span.start + end * MINUTE_MS,
    }));
  }
  // The clocks change today, and the hour that they skip can swallow a range.
  return mergeSpans(
    onTheClock.map(({ start, end }) => ({
      start: instantAt(date, start, timeZone),
      end: instantAt(date, end, timeZone),
    })),
  );
}

export interface Day {
  date: LocalDate;
  span: Span;
  working: Span[];
  /** The blocked periods that touch the day, whole. */
  blocked: Blocked[];
  /** Working hours less blocked periods. */
  open: Span[];
  /** Open time less visits, before any travel or buffer. */
  gaps: Span[];
  /** The visits that start on this day and take time, in order. */
  stays: VisitStay[];
}

export function dayOf(date: LocalDate, calendar: Calendar): Day {
  const span = daySpan(date, calendar.timeZone);
  const working = workingRanges(date, span, calendar);
  const blocked = calendar.blocked.filter((period) => overlaps(period, span));
  const open = subtractSpans(working, blocked);
  // Last night's visit may run into today: it takes time, but has no leg here.
  const busy = staysOf(calendar.visitsIn(span));
  return {
    date,
    span,
    working,
    blocked,
    open,
    gaps: subtractSpans(open, busy),
    stays: busy.filter((stay) => stay.start >= span.start),
  };
}
