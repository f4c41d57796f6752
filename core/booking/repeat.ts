import { dequal } from 'dequal';
import type { Appointment } from '../records/types';
import { addDays, daysBetween } from '../time/calendar';
import { localDateOf } from '../time/zone';
import { type Schedule, without } from './availability';
import { type Booking, type Person, stayOf, visitIdsOf } from './booking';
import { DEFAULT_INTERVAL_DAYS, usualIntervalDays } from './habits';
import { sameTimeOn } from './nearest';
import { overlaps, spanOf } from './ranges';
import { type Warning, warningsFor } from './warnings';
import { visitsOf } from './writes';

export interface Repeat {
  everyWeeks: number;
  /** The first visit included. */
  visits: number;
}

export const repeatLimits = {
  everyWeeks: { min: 1, max: 26 },
  visits: { min: 2, max: 52 },
};

/** A first suggestion, from how often the client has been seen. */
export function usualRepeat(history: readonly Appointment[]): Repeat {
  const days = usualIntervalDays(history) ?? DEFAULT_INTERVAL_DAYS;
  return {
    everyWeeks: Math.min(Math.round(days / 7), repeatLimits.everyWeeks.max),
    visits: 4,
  };
}

const daysLater = (start: number, days: number, timeZone: string) =>
  sameTimeOn(addDays(localDateOf(start, timeZone), days), start, timeZone);

/** The bookings that follow the first of a repeat. */
export const repeatsOf = (first: Booking, repeat: Repeat, timeZone: string) =>
  Array.from({ length: repeat.visits - 1 }, (_, index): Booking => ({
    people: first.people.map((person) => ({
      ...person,
      visit: null,
      pauseMin: 0,
    })),
    location: first.location,
    start: daysLater(
      first.start,
      (index + 1) * repeat.everyWeeks * 7,
      timeZone,
    ),
    stopId: null,
  }));

const ifChanged = <T>(before: T, after: T, otherwise: T) =>
  dequal(before, after) ? otherwise : after;

function carryPeople(before: Person[], after: Person[], later: Person[]) {
  const staying = later.flatMap((person) => {
    const was = before.find(({ clientId }) => clientId === person.clientId);
    if (!was) return person;
    const now = after.find(({ visit }) => visit?.id === was.visit?.id);
    if (!now) return [];
    return {
      ...person,
      clientId: now.clientId,
      lines: ifChanged(was.lines, now.lines, person.lines),
      needsNote: ifChanged(was.needsNote, now.needsNote, person.needsNote),
    };
  });
  const joining = after.filter(
    ({ visit, clientId }) =>
      !visit && !later.some((person) => person.clientId === clientId),
  );
  return {
    people: [...staying, ...joining],
    whole: staying.length === later.length,
  };
}

/**
 * Makes the change from `before` to `after` in a later booking of the series.
 * What was not changed keeps the later booking's own value.
 */
export function carryChange(
  before: Booking,
  after: Booking,
  later: Booking,
  timeZone: string,
): Booking {
  const { people, whole } = carryPeople(
    before.people,
    after.people,
    later.people,
  );
  const daysApart = daysBetween(
    localDateOf(before.start, timeZone),
    localDateOf(later.start, timeZone),
  );
  // Placing an address on the map is no reason to send a later visit there.
  const { address } = after.location;
  const elsewhere =
    address === before.location.address && address !== later.location.address;
  return {
    people,
    location: elsewhere
      ? later.location
      : ifChanged(before.location, after.location, later.location),
    start:
      before.start === after.start
        ? later.start
        : daysLater(after.start, daysApart, timeZone),
    stopId: whole ? later.stopId : null,
  };
}

/** By position among the later bookings: left out, or given another start. */
export type Exceptions = Record<number, 'skip' | number | undefined>;

export interface Occurrence {
  booking: Booking;
  state: 'planned' | 'moved' | 'skipped';
  warnings: Warning[];
  /** The diary as it will be, but for this booking. */
  others: Schedule;
}

/** The later bookings with their clashes, with the diary and with each other. */
export function previewOf(
  first: Booking,
  later: readonly Booking[],
  exceptions: Exceptions,
  schedule: Schedule,
) {
  const rows = later.map((booking, index) => {
    const exception = exceptions[index];
    if (exception === undefined) return { booking, state: 'planned' as const };
    return exception === 'skip'
      ? { booking, state: 'skipped' as const }
      : { booking: { ...booking, start: exception }, state: 'moved' as const };
  });
  const kept = [first, ...bookingsIn(rows)];
  const rest = without(
    schedule,
    kept.flatMap(({ people }) => visitIdsOf(people)),
  );
  const unsaved = kept.flatMap((booking) =>
    visitsOf(booking).map(({ fields }) => ({
      booking,
      span: spanOf(fields),
      visit: {
        id: '',
        userId: '',
        createdAt: '',
        updatedAt: '',
        ...fields,
      } satisfies Appointment,
    })),
  );

  return rows.map(({ booking, state }): Occurrence => {
    const others: Schedule = {
      ...rest,
      visitsIn: (span) => [
        ...rest.visitsIn(span),
        ...unsaved
          .filter(
            (other) => other.booking !== booking && overlaps(other.span, span),
          )
          .map((other) => other.visit),
      ],
    };
    const warnings =
      state === 'skipped' ? [] : warningsFor(stayOf(booking), others);
    return { booking, state, warnings, others };
  });
}

/** The bookings of a preview that will be saved. */
export const bookingsIn = (
  preview: readonly Pick<Occurrence, 'booking' | 'state'>[],
) =>
  preview.flatMap(({ booking, state }) => (state === 'skipped' ? [] : booking));
