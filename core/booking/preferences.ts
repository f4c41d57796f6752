import type { Client, DayPart } from '../records/types';
import { DAY_MINUTES, type LocalDate, weekdayOf } from '../time/calendar';
import { instantAt, localDateOf, type Span } from '../time/zone';
import { mergeSpans, rangeAt } from './ranges';

export type Preference = Pick<Client, 'preferredDays' | 'preferredParts'>;

const NOON = 12 * 60;
const EVENING = 17 * 60;
const PARTS: (Span & { part: DayPart })[] = [
  { part: 'morning', start: 0, end: NOON },
  { part: 'afternoon', start: NOON, end: EVENING },
  { part: 'evening', start: EVENING, end: DAY_MINUTES },
];

const allows = <T>(chosen: readonly T[], value: T) =>
  chosen.length === 0 || chosen.includes(value);

/** The parts of a date that suit all of `people`. */
export function suitingRanges(
  date: LocalDate,
  people: readonly Preference[],
  timeZone: string,
) {
  const weekday = weekdayOf(date);
  const parts = PARTS.filter(({ part }) =>
    people.every(
      (person) =>
        allows(person.preferredDays, weekday) &&
        allows(person.preferredParts, part),
    ),
  );
  return mergeSpans(
    parts.map(({ start, end }) => ({
      start: instantAt(date, start, timeZone),
      end: instantAt(date, end, timeZone),
    })),
  );
}

/** Whether a visit starts on a day, and in a part of it, that suits. */
export const suits = (start: number, person: Preference, timeZone: string) =>
  !!rangeAt(
    start,
    suitingRanges(localDateOf(start, timeZone), [person], timeZone),
  );
