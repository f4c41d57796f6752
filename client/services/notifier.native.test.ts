// The library's own JavaScript runs here. Only its native modules are replaced.
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { notifier } from './notifier';

test('a reminder reaches the phone with its id, text, time and channel', async () => {
  scheduler.scheduleNotificationAsync = jest.fn();
  scheduler.cancelScheduledNotificationAsync = jest.fn();
  const date = new Date('2031-03-11T08:40:00Z');
  await notifier.schedule('visit', date, 'Leave by 09:50');
  await notifier.cancel('visit');

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'visit',
    { title: 'Your next visit', body: 'Leave by 09:50', sound: true },
    { type: 'date', timestamp: date.getTime(), channelId: 'reminders' },
  );
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'visit',
  );
});

test('the pending reminders are read from the phone', async () => {
  scheduler.getAllScheduledNotificationsAsync = async () => [
    { identifier: 'earlier', content: {}, trigger: null },
  ];
  expect(await notifier.pending()).toEqual(['earlier']);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('%j counts as %s', async (status, permission) => {
  permissions.getPermissionsAsync = async () => status;
  permissions.requestPermissionsAsync = async () => status;
  expect(await notifier.permission()).toBe(permission);
  expect(await notifier.askPermission()).toBe(permission);
});

test('the tap that started the app is told once', () => {
  let last = {
    notification: { request: { identifier: 'visit', content: {} } },
  };
  emitter.getLastNotificationResponse = () => last;
  emitter.clearLastNotificationResponse = () => (last = null);
  const opened = jest.fn();
  notifier.onOpen(opened)();
  notifier.onOpen(opened)();
  expect(opened.mock.calls).toEqual([['visit']]);
});
