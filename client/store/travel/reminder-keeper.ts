import { fullName } from '@roundbrush/core/clients/name';
import type { Profile } from '@roundbrush/core/records/types';
import {
  nextReminders,
  reminderText,
} from '@roundbrush/core/reminders/next-reminders';
import type { Format } from '@roundbrush/core/text/format';
import { routeOf } from '@roundbrush/core/travel/route';
import { travelOf } from '@roundbrush/core/travel/rule';
import { stopsOf } from '@roundbrush/core/travel/stops';
import type { Notifier, NotifierPermission } from '@/services/notifier-types';
import { observable } from '@/services/observable';
import type { Diary } from '../diary/diary';
import { createTurns } from '../in-turn';
import { legsOn, UPCOMING_DAYS, visitsByDay } from './days';
import { type DriveBook, lookupIn } from './drive-book';

export interface WrittenReminder {
  id: string;
  at: number;
  text: string;
}

/** The reminders that the diary calls for, the soonest first. */
export function remindersOf(
  diary: Diary,
  book: DriveBook,
  format: Format,
  now: number,
): WrittenReminder[] {
  function* routes(profile: Profile) {
    const today = format.dateOf(now);
    const days = visitsByDay(diary, today, UPCOMING_DAYS, profile.timeZone);
    for (const [date, visits] of days) {
      const drive = lookupIn(book.state.get().known, legsOn(diary, date));
      yield routeOf(stopsOf(visits), travelOf(profile, drive));
    }
  }

  const profile = diary.profile();
  if (!profile || profile.reminderMin === null) return [];
  return nextReminders(routes(profile), profile.reminderMin, now).map(
    ({ id, at, leg }) => {
      const names = leg.to.visits
        .flatMap((visit) => diary.row('clients', visit.clientId) ?? [])
        .map(fullName);
      return { id, at, text: reminderText(leg, names, format) };
    },
  );
}

/** Makes the notifier's reminders match a list, with as few calls as it can. */
export function createReminderKeeper(notifier: Notifier) {
  const inTurn = createTurns();
  const permission = observable<NotifierPermission | null>(null);
  let asked = false;
  let scheduled = new Map<string, WrittenReminder>();

  async function match(wanted: readonly WrittenReminder[]) {
    const pending = new Set(await notifier.pending());
    const ids = new Set(wanted.map(({ id }) => id));
    for (const id of pending) if (!ids.has(id)) await notifier.cancel(id);

    const earlier = scheduled;
    scheduled = new Map();
    for (const reminder of wanted) {
      const { id, at, text } = reminder;
      const known = pending.has(id) ? earlier.get(id) : undefined;
      if (known?.at !== at || known.text !== text) {
        await notifier.schedule(id, new Date(at), text);
      }
      scheduled.set(id, reminder);
    }
  }

  function notePermission(answer: NotifierPermission) {
    if (answer !== permission.get()) permission.set(answer);
  }

  async function askPermission() {
    asked = true;
    notePermission(await notifier.askPermission());
  }

  async function follow(wanted: readonly WrittenReminder[]) {
    notePermission(await notifier.permission());
    // A page needs no permission for its own notice, and may not ask unprompted.
    if (notifier.needsOpenPage) return match(wanted);
    // Reminders may have been turned on in Setup, or on another phone.
    if (wanted.length > 0 && permission.get() === 'unasked' && !asked) {
      await askPermission();
    }
    return match(permission.get() === 'granted' ? wanted : []);
  }

  return {
    /** Null until it has been read. */
    permission,
    askPermission,
    follow: (wanted: readonly WrittenReminder[]) =>
      inTurn(() => follow(wanted)),
    /** Leaves no client's name on the phone's screen, now or later. */
    clear: () => inTurn(() => match([]).then(notifier.dismissShown)),
  };
}
