import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import {
  type Notifier,
  type NotifierPermission,
  REMINDER_TITLE,
} from './notifier-types';

const CHANNEL = 'reminders';

// Without a handler, a reminder that rings while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until a channel exists. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Time to leave',
    importance: Notifications.AndroidImportance.HIGH,
  });

function permissionOf(
  status: Notifications.NotificationPermissionsStatus,
): NotifierPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'unasked' : 'refused';
}

export const notifier: Notifier = {
  needsOpenPage: false,
  openSettings,

  async schedule(id, date, text) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: REMINDER_TITLE, body: text, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  permission: async () =>
    permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    // The tap that started the app came before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
