import type { Point } from '../places/point';
import { MINUTE_MS } from '../time/calendar';
import { driveBetween, minutesNeeded, type Travel } from '../travel/rule';
import { lastToEnd, type VisitStay } from '../travel/stops';
import type { Day } from './availability';

/** The stop that needs a time. */
export interface Need {
  durationMin: number;
  point: Point | null;
}

/** A run of starts that all work, from `earliest` to `latest` inclusive. */
export interface Opening {
  earliest: number;
  latest: number;
  previous: VisitStay | null;
  next: VisitStay | null;
}

const QUARTER_MS = 15 * MINUTE_MS;
export const STEP_MS = 5 * MINUTE_MS;

// Every zone's offset is a whole number of quarter hours, so rounding an
// instant rounds the wall clock too.
const roundUp = (ms: number, step: number) => Math.ceil(ms / step) * step;
const roundDown = (ms: number, step: number) => Math.floor(ms / step) * step;

export const nextQuarterHour = (ms: number) => roundUp(ms, QUARTER_MS);

/** Where a stop fits in a day, counting the drive in and the drive out. */
export function openingsOf(day: Day, need: Need, travel: Travel, now: number) {
  const durationMs = need.durationMin * MINUTE_MS;
  const passageMs = (from: Point | null, to: Point | null) =>
    minutesNeeded(driveBetween(from, to, travel), travel) * MINUTE_MS;

  const openings: Opening[] = [];
  for (const gap of day.gaps) {
    const from = Math.max(gap.start, now);
    if (gap.end - from < durationMs) continue;
    const before = day.stays.filter((stay) => stay.start < gap.start);
    const previous = lastToEnd(before);
    const next = day.stays[before.length] ?? null;
    const arrive = previous
      ? previous.end + passageMs(previous.point, need.point)
      : from;
    const leave = next
      ? next.start - passageMs(need.point, next.point)
      : gap.end;
    const earliest = roundUp(Math.max(from, arrive), STEP_MS);
    const latest = roundDown(Math.min(gap.end, leave) - durationMs, STEP_MS);
    if (earliest <= latest) openings.push({ earliest, latest, previous, next });
  }
  return openings;
}

export const openingAt = (start: number, openings: readonly Opening[]) =>
  openings.find(({ earliest, latest }) => earliest <= start && start <= latest);

/** The free slots: every quarter hour in the openings. */
export function quarterHoursIn(openings: readonly Opening[]) {
  const starts: number[] = [];
  for (const { earliest, latest } of openings) {
    const first = nextQuarterHour(earliest);
    for (let start = first; start <= latest; start += QUARTER_MS) {
      starts.push(start);
    }
  }
  return starts;
}

/** The free slots, and the earliest five-minute start after each visit. */
export const startsIn = (openings: readonly Opening[], now: number) =>
  openings.flatMap((opening) => {
    const { earliest, previous } = opening;
    const followsVisit = previous && earliest > roundUp(now, STEP_MS);
    const slots = quarterHoursIn([opening]);
    return followsVisit && earliest !== slots[0] ? [earliest, ...slots] : slots;
  });

/** The starts that a day offers, in order. */
export const freeStarts = (day: Day, need: Need, travel: Travel, now: number) =>
  startsIn(openingsOf(day, need, travel, now), now);
