// The full zone data: the reduced builds end in 2030 or reach back only five
// years, and either would show part of a ten-year diary an hour off.
import moment from 'moment-timezone';
import {
  DAY_MINUTES,
  DAY_MS,
  type LocalDate,
  MINUTE_MS,
  toIso,
} from './calendar';

/** A half-open span of time, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

export const timeZoneNames = () => moment.tz.names();

let knownZones: Set<string> | undefined;

export const isTimeZone = (name: string) =>
  (knownZones ??= new Set(timeZoneNames())).has(name);

export const timeZonesOf = (country: string): string[] =>
  moment.tz.zonesForCountry(country) ?? [];

function rulesOf(timeZone: string) {
  const rules = moment.tz.zone(timeZone);
  if (!rules) throw new Error(`Unknown time zone: ${timeZone}`);
  return rules;
}

export const countriesOfZone = (timeZone: string) =>
  rulesOf(timeZone).countries();

/**
 * The instant at which the wall clock shows `minutes` past midnight on `date`.
 * A time that the clocks skip moves forward; one that comes twice is the first.
 */
export function instantAt(date: LocalDate, minutes: number, timeZone: string) {
  const wall = Date.parse(date) + minutes * MINUTE_MS;
  return wall + rulesOf(timeZone).parse(wall) * MINUTE_MS;
}

const wallClockMs = (instant: number, timeZone: string) =>
  instant - rulesOf(timeZone).utcOffset(instant) * MINUTE_MS;

export const localDateOf = (instant: number, timeZone: string): LocalDate =>
  toIso(wallClockMs(instant, timeZone)).slice(0, 10);

/** What the wall clock shows at `instant`, in minutes past midnight. */
export function clockMinutesOf(instant: number, timeZone: string) {
  const wall = wallClockMs(instant, timeZone);
  return Math.floor((wall - Math.floor(wall / DAY_MS) * DAY_MS) / MINUTE_MS);
}

export const daySpan = (date: LocalDate, timeZone: string): Span => ({
  start: instantAt(date, 0, timeZone),
  end: instantAt(date, DAY_MINUTES, timeZone),
});
