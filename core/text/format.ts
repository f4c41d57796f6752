import { decimalsOf, majorUnits } from '../money/currency';
import {
  addDays,
  DAY_MINUTES,
  type LocalDate,
  minutesToClock,
} from '../time/calendar';
import { clockMinutesOf, localDateOf } from '../time/zone';

export interface FormatSettings {
  locale: string;
  uses24Hours: boolean;
  timeZone: string;
  currency: string;
}

/** An instant, in milliseconds or as ISO 8601. */
type Instant = number | string;

const A_SUNDAY = '2023-12-31';

const ms = (instant: Instant) =>
  typeof instant === 'string' ? Date.parse(instant) : instant;

/** "1 visit", "3 visits". */
export const count = (amount: number, one: string, many = `${one}s`) =>
  `${amount} ${amount === 1 ? one : many}`;

/** "45 min", "2 h", "1 h 30 min". */
export function duration(minutes: number) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** A number of days in round terms: "3 days", "6 weeks", "2 years". */
export function period(days: number) {
  if (days < 14) return count(days, 'day');
  if (days < 120) return count(Math.round(days / 7), 'week');
  if (days < 730) return count(Math.round(days / 30.4), 'month');
  return count(Math.round(days / 365), 'year');
}

/** Writes dates, times, money and distances the way this user reads them. */
export function createFormat(settings: FormatSettings) {
  const { locale, uses24Hours, timeZone, currency } = settings;

  // Intl's formatters are slow to make, so each is made once, on first use.
  function dates(options: Intl.DateTimeFormatOptions) {
    let intl: Intl.DateTimeFormat | undefined;
    return (date: LocalDate) => {
      intl ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return intl.format(Date.parse(date));
    };
  }

  function numbers(decimals: number, options?: Intl.NumberFormatOptions) {
    let intl: Intl.NumberFormat | undefined;
    return (value: number) => {
      intl ??= new Intl.NumberFormat(locale, {
        ...options,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
      return intl.format(value);
    };
  }

  function clock(minutes: number) {
    if (uses24Hours) return minutesToClock(minutes);
    const hour = Math.floor((minutes % DAY_MINUTES) / 60);
    return `${hour % 12 || 12}${minutesToClock(minutes).slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
  }

  const time = (at: Instant) => clock(clockMinutesOf(ms(at), timeZone));
  const money = numbers(decimalsOf(currency), { style: 'currency', currency });
  const oneDecimal = numbers(1);
  const weekdayNames = {
    short: dates({ weekday: 'short' }),
    long: dates({ weekday: 'long' }),
  };

  return {
    /** Minutes past midnight: "09:30". */
    clock,
    hour: (hour: number) => clock(hour * 60).replace(':00', ''),
    time,
    timeRange: (start: Instant, end: Instant) => `${time(start)}–${time(end)}`,
    /** The business's calendar day at an instant. */
    dateOf: (at: Instant) => localDateOf(ms(at), timeZone),
    /** "Thu 14 Jan" */
    day: dates({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** "Thursday 14 January" */
    fullDay: dates({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** "14 January 2027" */
    longDate: dates({ day: 'numeric', month: 'long', year: 'numeric' }),
    /** "14 Jan 2027" */
    shortDate: dates({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** "January 2027" */
    month: dates({ month: 'long', year: 'numeric' }),
    weekday: (weekday: number, length: 'short' | 'long' = 'long') =>
      weekdayNames[length](addDays(A_SUNDAY, weekday)),
    money: (cents: number) => money(majorUnits(cents, currency)),
    km: (metres: number) => `${oneDecimal(metres / 1000)} km`,
  };
}

export type Format = ReturnType<typeof createFormat>;
