import { type Drive, driveMinutes } from '../places/point';
import { count, type Format } from '../text/format';
import type { Span } from '../time/zone';
import type { DrivingTotal, Leg } from '../travel/route';
import type { Conflict } from '../travel/rule';

type Distances = Pick<Format, 'km'>;

/** Stands for a drive that is not known, which is never shown as zero. */
const UNKNOWN = '—';

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Names a stop by its first client: "Ada", or "Ada and 2 more". */
export const andMore = (name: string, visits: readonly unknown[]) =>
  visits.length > 1 ? `${name} and ${visits.length - 1} more` : name;

const about = (estimated: boolean) => (estimated ? '≈ ' : '');

/** "3.2 km · 8 min" */
export const driveText = (drive: Drive | null, format: Distances) =>
  drive
    ? `${about(drive.estimated)}${format.km(drive.distanceM)} · ${driveMinutes(drive)} min`
    : UNKNOWN;

/** Whether the total holds nothing but unknown drives and standstills. */
const nothingKnown = (total: DrivingTotal) =>
  total.partial && total.distanceM === 0;

/** "14.6 km · 34 min driving" */
export function totalText(total: DrivingTotal, format: Distances) {
  if (nothingKnown(total)) return 'Driving not known';
  return `${driveText({ ...total, durationS: total.minutes * 60 }, format)} driving`;
}

export function partialText(legs: readonly Leg[]) {
  const unknown = legs.filter((leg) => !leg.drive).length;
  return `Partial total: ${count(unknown, 'drive')} not counted`;
}

/** The red flag's two lines. */
export function flagText(leg: Leg, conflict: Conflict, format: Distances) {
  const { neededMin, gapMin, shortMin } = conflict;
  const needs = leg.drive
    ? `Needs ${neededMin} min with buffer`
    : `Needs ${neededMin} min for the buffer alone`;
  return {
    title: dotted(driveText(leg.drive, format), `${shortMin} min short`),
    detail:
      leg.overlapMin > 0
        ? `The visits overlap by ${leg.overlapMin} min`
        : `${needs}, gap is ${gapMin}`,
  };
}

/** A total in two short lines, "15 km" and "34 min". A partial one has a plus. */
export function shortTotal(total: DrivingTotal) {
  if (nothingKnown(total)) return [UNKNOWN];
  const km = Math.round(total.distanceM / 1000);
  const distance = km === 0 && total.distanceM > 0 ? '<1' : km;
  const space = total.partial ? '+' : ' ';
  return [
    `${about(total.estimated).trim()}${distance}${space}km`,
    `${total.minutes}${space}min`,
  ];
}

/** When a blocked period runs, as seen from one of its days. */
export function blockedText(period: Span, day: Span, format: Format) {
  const began = period.start <= day.start;
  const goesOn = period.end >= day.end;
  if (began) return goesOn ? 'All day' : `Until ${format.time(period.end)}`;
  return goesOn
    ? `From ${format.time(period.start)}`
    : format.timeRange(period.start, period.end);
}
