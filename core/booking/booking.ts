import { type Location, locationOf, pointOf } from '../places/location';
import type { Appointment } from '../records/types';
import { MINUTE_MS } from '../time/calendar';
import { localDateOf } from '../time/zone';
import { stopsOf } from '../travel/stops';
import { type Calendar, dayOf } from './availability';
import { type Line, linesOf, type Terms } from './lines';
import { contains, minutesOf, spanOf } from './ranges';

/** One client's part of a booking. */
export interface Person {
  clientId: string;
  /** Their visit as it was when the form opened, or null for a new one. */
  visit: Appointment | null;
  lines: Line[];
  needsNote: string;
  /** The wait before their turn, left by someone who cancelled. */
  pauseMin: number;
  /** Durations and prices to remember once the booking is saved. */
  newTerms: Terms[];
}

/** A stop as it will be saved: its people back to back at one address. */
export interface Booking {
  people: Person[];
  location: Location;
  start: number;
  /** Null unless these people are a stop already. */
  stopId: string | null;
}

export const newPerson = (clientId: string, lines: Line[]): Person => ({
  clientId,
  visit: null,
  lines,
  needsNote: '',
  pauseMin: 0,
  newTerms: [],
});

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

/** A visit made through the API may have a time and a total but no services. */
const unitemised = ({ lines, visit }: Person) =>
  lines.length === 0 && visit?.services.length === 0 ? visit : null;

export function minutesFor(person: Person) {
  const visit = unitemised(person);
  return visit
    ? minutesOf(spanOf(visit))
    : sum(person.lines.map((line) => line.durationMin));
}

export const centsFor = (person: Person) =>
  unitemised(person)?.totalCents ??
  sum(person.lines.map((line) => line.priceCents));

export const totalMinutes = (people: readonly Person[]) =>
  sum(people.map((person) => person.pauseMin + minutesFor(person)));

export const totalCents = (people: readonly Person[]) =>
  sum(people.map(centsFor));

/** When each person's visit starts and ends. */
export const turnsOf = ({ people, start }: Pick<Booking, 'people' | 'start'>) =>
  people.map((person, index) => {
    const end = start + totalMinutes(people.slice(0, index + 1)) * MINUTE_MS;
    return { person, start: end - minutesFor(person) * MINUTE_MS, end };
  });

export const stayOf = ({ people, location, start, stopId }: Booking) => ({
  start,
  end: start + totalMinutes(people) * MINUTE_MS,
  point: pointOf(location),
  stopId,
});

export const visitIdsOf = (people: readonly Person[]) =>
  people.flatMap((person) => person.visit?.id ?? []);

/** Whether saving would take any time that is not booked already. */
export const takesNewTime = (booking: Booking) =>
  turnsOf(booking).some(
    ({ person: { visit }, start, end }) =>
      !visit || !contains(spanOf(visit), { start, end }),
  );

/**
 * The visits that are edited with this one: those at its stop. A done visit
 * stays put when the others move, so only those of the same status count.
 */
function editedWith(visit: Appointment, calendar: Calendar) {
  const date = localDateOf(Date.parse(visit.start), calendar.timeZone);
  const stop = stopsOf(
    dayOf(date, calendar).stays.map((stay) => stay.visit),
  ).find(({ visits }) => visits.some(({ id }) => id === visit.id));
  return (
    stop?.visits.filter(({ status }) => status === visit.status) ?? [visit]
  );
}

/** The booking that a stored visit is part of, snapshots and all. */
export function bookingOf(visit: Appointment, calendar: Calendar): Booking {
  const visits = editedWith(visit, calendar);
  const people = visits.map((own, index): Person => {
    const waitsFrom = visits[index - 1]?.end ?? own.start;
    return {
      clientId: own.clientId,
      visit: own,
      lines: linesOf(own),
      needsNote: own.needsNote ?? '',
      pauseMin: Math.max(
        0,
        minutesOf(spanOf({ start: waitsFrom, end: own.start })),
      ),
      newTerms: [],
    };
  });
  return {
    people,
    location: locationOf(visit),
    start: Date.parse((visits[0] ?? visit).start),
    stopId: visit.stopId,
  };
}
