import type { Appointment } from '@roundbrush/core/records/types';
import { addDays, type LocalDate } from '@roundbrush/core/time/calendar';
import { instantAt, localDateOf } from '@roundbrush/core/time/zone';
import type { Diary } from '../diary/diary';

/** How far ahead legs and reminders are looked after without being asked. */
export const UPCOMING_DAYS = 400;

export const dateOfVisit = (visit: Appointment, timeZone: string) =>
  localDateOf(Date.parse(visit.start), timeZone);

/** The visits of `count` days from `first`, by the day they start, in order. */
export function visitsByDay(
  diary: Diary,
  first: LocalDate,
  count: number,
  timeZone: string,
) {
  const start = instantAt(first, 0, timeZone);
  const end = instantAt(addDays(first, count), 0, timeZone);
  const days = new Map<LocalDate, Appointment[]>();
  for (const visit of diary.visitsIn({ start, end })) {
    const date = dateOfVisit(visit, timeZone);
    if (date >= first) days.set(date, [...(days.get(date) ?? []), visit]);
  }
  return days;
}

export const legsOn = (diary: Diary, date: LocalDate) =>
  diary.rowsOf('travel-legs', 'date', date);
