/** A day on the wall calendar, as `YYYY-MM-DD`. Text order is date order. */
export type LocalDate = string;
/** A time on the wall clock, as `HH:mm`, up to `24:00`. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const toIso = (ms: number) => new Date(ms).toISOString();

export const addDays = (date: LocalDate, days: number): LocalDate =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: LocalDate, to: LocalDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** `count` days in a row, starting on `first`. */
export const datesFrom = (first: LocalDate, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** 1 is Monday and 7 is Sunday. */
export const weekdays = [1, 2, 3, 4, 5, 6, 7];

export const weekdayOf = (date: LocalDate) => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: LocalDate) => addDays(date, 1 - weekdayOf(date));

export const clockToMinutes = (time: ClockTime) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const minutesToClock = (minutes: number): ClockTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
