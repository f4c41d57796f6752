import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import { showNotice } from './notices';
import {
  type Notifier,
  type NotifierPermission,
  REMINDER_TITLE,
} from './notifier-types';

const TOO_LATE_MS = 10 * MINUTE_MS;
const timers = new Map<string, ReturnType<typeof setTimeout>>();

// Safari on an iPhone has no Notification. The page's own notice needs no leave.
const hasNotifications = () => 'Notification' in globalThis;

const permissions: Record<NotificationPermission, NotifierPermission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'refused',
};

/** Chrome on Android shows notifications through a service worker only. */
const worker = async () => navigator.serviceWorker?.getRegistration();

async function ring(id: string, text: string) {
  showNotice({ text });
  if (!hasNotifications() || Notification.permission !== 'granted') return;
  const registration = await worker();
  await registration?.showNotification(REMINDER_TITLE, { body: text, tag: id });
}

/** Looks at the clock each minute, since timers stand still during sleep. */
function wait(id: string, at: number, text: string) {
  const left = at - Date.now();
  if (left > 0) {
    const next = () => wait(id, at, text);
    timers.set(id, setTimeout(next, Math.min(left, MINUTE_MS)));
    return;
  }
  timers.delete(id);
  if (-left < TOO_LATE_MS) void ring(id, text);
}

export const notifier: Notifier = {
  needsOpenPage: true,

  async schedule(id, date, text) {
    clearTimeout(timers.get(id));
    wait(id, date.getTime(), text);
  },

  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },

  pending: async () => [...timers.keys()],

  async dismissShown() {
    if (!hasNotifications()) return;
    const shown = await (await worker())?.getNotifications();
    shown?.forEach((notification) => notification.close());
  },

  permission: async () =>
    hasNotifications() ? permissions[Notification.permission] : 'granted',

  async askPermission() {
    if (hasNotifications()) await Notification.requestPermission();
    return notifier.permission();
  },

  // The service worker, not the page, hears a click on its notification.
  onOpen: () => () => {},
};
