import type { Format } from '../text/format';
import { MINUTE_MS } from '../time/calendar';
import type { Leg, Route } from '../travel/route';

/** iOS keeps 64 pending notifications, and drops the rest. */
export const MAX_REMINDERS = 50;
/** Allowed for a drive that is unknown, which never counts as zero. */
export const UNKNOWN_DRIVE_MIN = 30;

export interface Reminder {
  /** The id of the stop's first visit. */
  id: string;
  at: number;
  leg: Leg;
}

/**
 * One reminder a stop, `leadMin` before the hairdresser must leave for it.
 * `routes` come in date order, and are read no further than needed.
 */
export function nextReminders(
  routes: Iterable<Route>,
  leadMin: number,
  now: number,
) {
  const reminders: Reminder[] = [];
  for (const { legs } of routes) {
    for (const leg of legs) {
      const [{ id, status }] = leg.to.visits;
      const leave = leg.leaveBy ?? leg.to.start - UNKNOWN_DRIVE_MIN * MINUTE_MS;
      const at = leave - leadMin * MINUTE_MS;
      if (status === 'scheduled' && at > now) reminders.push({ id, at, leg });
    }
    if (reminders.length >= MAX_REMINDERS) break;
  }
  return reminders.sort((a, b) => a.at - b.at).slice(0, MAX_REMINDERS);
}

export function reminderText(
  { to, drive, leaveBy }: Leg,
  names: readonly string[],
  format: Pick<Format, 'time'>,
) {
  const who = `${names.join(' and ') || 'A visit'} at ${format.time(to.start)}`;
  const visit = [who, to.visits[0].address].filter(Boolean).join(', ');
  if (leaveBy === null) return `${visit}. The drive time is not known.`;
  const about = drive?.estimated ? 'about ' : '';
  return `Leave by ${about}${format.time(leaveBy)} for ${visit}`;
}
