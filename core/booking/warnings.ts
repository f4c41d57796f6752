import type { Drive } from '../places/point';
import { localDateOf, type Span } from '../time/zone';
import { type Conflict, passageBetween } from '../travel/rule';
import { lastToEnd, type Stay, staysOf, type VisitStay } from '../travel/stops';
import { type Blocked, dayOf, type Schedule } from './availability';
import { contains, intersect, minutesOf, overlaps } from './ranges';

export interface TravelWarning extends Conflict {
  /** Too little time to come from `other`, or to go on to it. */
  kind: 'drive-in' | 'drive-out';
  other: VisitStay;
  drive: Drive | null;
}

export type Warning =
  | TravelWarning
  | { kind: 'overlap'; other: VisitStay; minutes: number }
  | { kind: 'blocked'; period: Blocked }
  | { kind: 'outside-hours'; working: Span[] };

/** Overlaps and travel conflicts only warn. These two must be confirmed. */
export const needsConfirming = ({ kind }: Warning) =>
  kind === 'blocked' || kind === 'outside-hours';

/**
 * What is wrong with a stop at this time and place. `stopId` names the visits
 * that it was booked with, which need no buffer from it.
 */
export function warningsFor(
  stay: Stay & { stopId?: string | null },
  schedule: Schedule,
) {
  const day = dayOf(localDateOf(stay.start, schedule.timeZone), schedule);

  const warnings = staysOf(schedule.visitsIn(stay)).map((other): Warning => ({
    kind: 'overlap',
    other,
    minutes: minutesOf(intersect(other, stay)),
  }));

  function checkDrive(kind: TravelWarning['kind'], other?: VisitStay | null) {
    if (!other || (stay.stopId && other.visit.stopId === stay.stopId)) return;
    const { drive, conflict } =
      kind === 'drive-in'
        ? passageBetween(other, stay, schedule)
        : passageBetween(stay, other, schedule);
    if (conflict) warnings.push({ kind, other, drive, ...conflict });
  }
  const earlier = day.stays.filter((other) => other.end <= stay.start);
  const next = day.stays.find((other) => other.start >= stay.end);
  checkDrive('drive-in', lastToEnd(earlier));
  checkDrive('drive-out', next);

  for (const period of schedule.blocked) {
    if (overlaps(period, stay)) warnings.push({ kind: 'blocked', period });
  }
  if (!day.working.some((range) => contains(range, stay))) {
    warnings.push({ kind: 'outside-hours', working: day.working });
  }
  return warnings;
}
