import {
  type Blocked,
  type Calendar,
  type Day,
  dayOf,
} from '../booking/availability';
import { spanOf } from '../booking/ranges';
import { openingsOf } from '../booking/slots';
import type { Appointment } from '../records/types';
import { type LocalDate, MINUTE_MS } from '../time/calendar';
import type { Span } from '../time/zone';
import { type Leg, type Route, routeOf } from '../travel/route';
import type { Travel } from '../travel/rule';
import { lastToEnd, type Stop, stopsOf, takesTime } from '../travel/stops';

/** A shorter gap holds no visit worth the drive. */
const SHORTEST_GAP_MIN = 30;

/** A day as booked, before any drive is looked up. */
export interface BookedDay extends Day {
  stops: Stop[];
  /** Cancelled visits and no-shows, and last night's visit running over. */
  asides: Appointment[];
}

export interface DayPlan extends BookedDay {
  route: Route;
  /** Still to come, and clear of the day's drives and buffers. */
  free: Span[];
}

export function bookedDay(date: LocalDate, calendar: Calendar): BookedDay {
  const day = dayOf(date, calendar);
  const startsToday = (visit: Appointment) =>
    spanOf(visit).start >= day.span.start;
  return {
    ...day,
    stops: stopsOf(day.stays.map((stay) => stay.visit)),
    asides: calendar
      .visitsIn(day.span)
      .filter((visit) => takesTime(visit) !== startsToday(visit)),
  };
}

/** The room for a visit next door to the last place, by the slots' own rule. */
const freeSpans = (day: Day, travel: Travel, now: number) =>
  day.gaps.flatMap((gap) => {
    const previous = lastToEnd(
      day.stays.filter((stay) => stay.start < gap.start),
    );
    const need = {
      durationMin: SHORTEST_GAP_MIN,
      point: previous ? previous.point : travel.home,
    };
    return openingsOf({ ...day, gaps: [gap] }, need, travel, now).map(
      ({ earliest, latest }) => ({
        start: earliest,
        end: latest + SHORTEST_GAP_MIN * MINUTE_MS,
      }),
    );
  });

export const planOf = (
  day: BookedDay,
  travel: Travel,
  now: number,
): DayPlan => ({
  ...day,
  route: routeOf(day.stops, travel),
  free: freeSpans(day, travel, now),
});

/** The visits that take time on `days`, and what they come to. */
export function takingsOf(days: readonly Day[]) {
  const stays = days.flatMap((day) => day.stays);
  return {
    visits: stays.length,
    cents: stays.reduce((sum, { visit }) => sum + visit.totalCents, 0),
  };
}

export type AgendaRow = { key: string; at: number } & (
  | { kind: 'stop'; item: Leg }
  | { kind: 'home'; item: NonNullable<Route['wayHome']> }
  | { kind: 'aside'; item: Appointment }
  | { kind: 'blocked'; item: Blocked }
  | { kind: 'free'; item: Span }
);

/** Keys repeat from day to day, so that a change of day reuses what is drawn. */
const rows = <Kind extends string, Item>(
  kind: Kind,
  items: readonly Item[],
  timeOf: (item: Item) => number,
) =>
  items.map((item, index) => ({
    kind,
    item,
    key: kind + index,
    at: timeOf(item),
  }));

/** All that the day view lists, in order. */
export const agendaOf = ({ route, ...plan }: DayPlan): AgendaRow[] =>
  [
    ...rows(
      'home',
      route.wayHome ? [route.wayHome] : [],
      (way) => way.from.end,
    ),
    ...rows('blocked', plan.blocked, (period) => period.start),
    ...rows('aside', plan.asides, (visit) => spanOf(visit).start),
    ...rows('stop', route.legs, (leg) => leg.to.start),
    ...rows('free', plan.free, (span) => span.start),
  ].sort((a, b) => a.at - b.at);
