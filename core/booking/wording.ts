import { fullName, type Named } from '../clients/name';
import { type Drive, driveMinutes } from '../places/point';
import { duration, type Format, period } from '../text/format';
import { daysBetween, type LocalDate, weekdayOf } from '../time/calendar';
import type { Span } from '../time/zone';
import type { VisitStay } from '../travel/stops';
import type { Day } from './availability';
import type { Detour, Reason } from './detour';
import type { Preference } from './preferences';
import type { NoRoom } from './room';
import type { TravelWarning, Warning } from './warnings';

const about = ({ estimated }: { estimated: boolean }) =>
  estimated ? '≈ ' : '';

function shortfall({ drive, neededMin, gapMin }: TravelWarning) {
  const driveMin = drive ? driveMinutes(drive) : 0;
  const parts = [
    drive && driveMin > 0 && `${about(drive)}${duration(driveMin)} drive`,
    neededMin > driveMin && `${duration(neededMin - driveMin)} buffer`,
  ];
  return `Needs ${parts.filter(Boolean).join(' and ')}; the gap is ${duration(gapMin)}.`;
}

/** Puts what the booking rules find into plain words. */
export function bookingWording(
  format: Format,
  today: LocalDate,
  clientOf: (id: string) => Named | undefined,
) {
  function nameOf({ visit }: VisitStay) {
    const client = clientOf(visit.clientId);
    return client ? fullName(client) : 'another client';
  }

  const dayOf = (instant: number | string) =>
    format.day(format.dateOf(instant));

  /** A period that ends at midnight is known by its last day. */
  const endOf = ({ end }: Span) =>
    dayOf(end) === dayOf(end - 1)
      ? `${dayOf(end)}, ${format.time(end)}`
      : `the end of ${dayOf(end - 1)}`;

  function away({ distanceM }: Drive) {
    const metres = Math.ceil(distanceM / 50) * 50;
    if (metres < 1000) return `${metres} m away`;
    if (metres < 10_000) return `${format.km(distanceM)} away`;
    // A third digit overflows the proposal card in a 320 px viewport.
    return `${Math.round(distanceM / 1000)} km away`;
  }

  function nearness(drive: Drive | null) {
    if (!drive) return { short: 'Joins a day', long: '' };
    if (drive.distanceM === 0) return { short: 'Same place', long: 'there ' };
    return { short: away(drive), long: `${about(drive)}${away(drive)}, ` };
  }

  function ago(instant: number | string) {
    const days = daysBetween(format.dateOf(instant), today);
    return ['today', 'yesterday'][days] ?? `${period(days)} ago`;
  }

  function reason(why: Reason) {
    if (why.kind === 'empty-day') {
      return {
        short: 'Free day',
        long: 'nothing else is booked yet',
      };
    }
    if (why.kind === 'on-the-way') {
      const from = why.previous ? nameOf(why.previous) : 'home';
      const way = why.next
        ? `from ${from} to ${nameOf(why.next)}`
        : `home from ${from}`;
      return { short: 'On the way', long: `on your way ${way}` };
    }
    const { other, drive } = why;
    const near = nearness(drive);
    const where = `${near.long}with ${nameOf(other)}`;
    return {
      short: near.short,
      long:
        why.kind === 'after'
          ? `you are ${where} until ${format.time(other.end)}`
          : `you are due ${where} at ${format.time(other.start)}`,
    };
  }

  function warning(what: Warning) {
    switch (what.kind) {
      case 'overlap':
        return {
          title: `Overlaps ${nameOf(what.other)} by ${duration(what.minutes)}`,
          text: `That visit is ${format.timeRange(what.other.start, what.other.end)}.`,
        };
      case 'blocked':
        return {
          title: what.period.reason
            ? `Blocked: ${what.period.reason}`
            : 'In a blocked period',
          text: `Until ${endOf(what.period)}.`,
        };
      case 'outside-hours': {
        const hours = what.working.map(({ start, end }) =>
          format.timeRange(start, end),
        );
        return {
          title: 'Outside working hours',
          text:
            hours.length > 0
              ? `You work ${hours.join(' and ')} that day.`
              : 'That is a day off.',
        };
      }
      default:
        return {
          title: `${duration(what.shortMin)} short ${what.kind === 'drive-in' ? 'after' : 'before'} ${nameOf(what.other)}`,
          text: shortfall(what),
        };
    }
  }

  function noRoom(why: NoRoom, day: Day, durationMin: number) {
    const length = duration(durationMin);
    const reasons = day.blocked
      .flatMap((blocked) => blocked.reason || [])
      .join(', ');
    return {
      past: 'This day has passed.',
      'day-off': `${format.weekday(weekdayOf(day.date))} is a day off.`,
      'too-long': `This day's working hours have no stretch of ${length}.`,
      blocked: reasons ? `Blocked: ${reasons}.` : 'This day is blocked.',
      'too-late': `Too little of today is left for ${length}.`,
      booked: `Booked up: no gap of ${length} is left.`,
      travel: `No gap leaves ${length} after the drive and the buffer.`,
    }[why];
  }

  return {
    ago,
    day: (date: LocalDate) =>
      ['Today', 'Tomorrow'][daysBetween(today, date)] ?? format.day(date),
    reason,
    warning,
    noRoom,
    /** "Thu 14 Jan · 10:15–12:15" */
    span: ({ start, end }: Span) =>
      `${dayOf(start)} · ${format.timeRange(start, end)}`,
    /** A time, with its day unless that is the day of `beside`. */
    start: (start: number, beside?: number) =>
      beside && dayOf(beside) === dayOf(start)
        ? format.time(start)
        : `${dayOf(start)}, ${format.time(start)}`,
    detour: (detour: Detour | null) =>
      detour ? `${about(detour)}+${detour.minutes} min` : '—',
    rhythm: (lastStart: number, intervalDays?: number | null) =>
      `Seen ${ago(lastStart)}${intervalDays ? ` · every ${period(intervalDays)}` : ''}`,
    /** "Tue, Thu mornings", or nothing if any time suits. */
    preference: ({ preferredDays, preferredParts }: Preference) =>
      [
        preferredDays.map((day) => format.weekday(day, 'short')).join(', '),
        preferredParts.map((part) => `${part}s`).join(' or '),
      ]
        .join(' ')
        .trim(),
  };
}
