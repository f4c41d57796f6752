import type { Appointment } from '../records/types';
import { addDays, DAY_MS, toIso } from '../time/calendar';
import { localDateOf, type Span } from '../time/zone';
import { takesTime } from '../travel/stops';
import { newestFirst } from '../visits/order';

/** For a client who has no rhythm yet. */
export const DEFAULT_INTERVAL_DAYS = 42;
const GAPS_COUNTED = 5;
/** Visits closer than this are one occasion, like a patch test and a colour. */
const SAME_OCCASION_DAYS = 4;

const keptVisits = (history: readonly Appointment[]) =>
  newestFirst(history.filter(takesTime), 'start');

/** The visit to take a client's services from: the last, else any booked. */
export function lastVisitOf(history: readonly Appointment[], now: number) {
  const kept = keptVisits(history);
  return (
    kept.find((visit) => Date.parse(visit.start) <= now) ??
    kept.pop() ??
    newestFirst(history, 'start')[0] ??
    null
  );
}

export const nextVisitOf = (history: readonly Appointment[], now: number) =>
  keptVisits(history)
    .filter(
      ({ status, start }) => status === 'scheduled' && Date.parse(start) > now,
    )
    .pop() ?? null;

/** The median of the last few gaps, so that one holiday does not skew it. */
export function usualIntervalDays(history: readonly Appointment[]) {
  const starts = keptVisits(history).map((visit) => Date.parse(visit.start));
  const gaps = starts
    .map((start, index) =>
      Math.round((start - (starts[index + 1] ?? start)) / DAY_MS),
    )
    .filter((days) => days >= SAME_OCCASION_DAYS)
    .slice(0, GAPS_COUNTED)
    .sort((a, b) => a - b);
  return gaps[Math.floor((gaps.length - 1) / 2)] ?? null;
}

/**
 * The date to look around when booking again from `visit`. Null means as soon
 * as possible. A visit that did not happen is replaced near its own date.
 */
export function againAround(
  visit: Appointment,
  history: readonly Appointment[],
  timeZone: string,
  now: number,
) {
  const dateOf = ({ start }: Appointment) =>
    localDateOf(Date.parse(start), timeZone);
  const date = takesTime(visit)
    ? addDays(
        dateOf(keptVisits(history)[0] ?? visit),
        usualIntervalDays(history) ?? DEFAULT_INTERVAL_DAYS,
      )
    : dateOf(visit);
  return date > localDateOf(now, timeZone) ? date : null;
}

export interface LikelyCaller {
  clientId: string;
  lastStart: number;
  intervalDays: number | null;
}

interface Visits {
  visitsIn: (span: Span) => readonly Appointment[];
  historyOf: (clientId: string) => readonly Appointment[];
}

const LOOK_BACK_DAYS = 20 * 7;
const DUE_WITHIN_DAYS = 10;
const SHOWN = 4;

/**
 * Who is due a visit and has none booked, and who was seen last. It reads only
 * the last few months, so the age of the diary does not slow it.
 */
export function likelyCallers({ visitsIn, historyOf }: Visits, now: number) {
  const lately = visitsIn({ start: now - LOOK_BACK_DAYS * DAY_MS, end: now });
  const lastStarts = new Map<string, number>();
  for (const { clientId, start } of keptVisits(lately)) {
    if (!lastStarts.has(clientId)) lastStarts.set(clientId, Date.parse(start));
  }

  const nowIso = toIso(now);
  const seen = [...lastStarts].map(([clientId, lastStart]) => {
    const history = historyOf(clientId);
    const booked = history.some(
      (visit) => visit.start >= nowIso && takesTime(visit),
    );
    const intervalDays = booked ? null : usualIntervalDays(history);
    const daysToGo = (intervalDays ?? Infinity) - (now - lastStart) / DAY_MS;
    // A weekly client is not due again on the evening of their visit.
    const isDue =
      daysToGo <= Math.min(DUE_WITHIN_DAYS, (intervalDays ?? 0) / 2);
    return { clientId, lastStart, intervalDays, daysToGo, isDue };
  });

  // Those long overdue have more likely moved on, so the nearest lead.
  const due: LikelyCaller[] = seen
    .filter((caller) => caller.isDue)
    .sort((a, b) => Math.abs(a.daysToGo) - Math.abs(b.daysToGo))
    .slice(0, SHOWN);
  const recent: LikelyCaller[] = seen.filter((caller) => !due.includes(caller));
  return { due, recent: recent.slice(0, SHOWN) };
}
