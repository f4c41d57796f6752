import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { showNotice } from './notices';
import { notifier } from './notifier.web';

vi.mock('./notices');

const HOUR_MS = 3_600_000;
const showNotification = vi.fn();
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS);

beforeEach(() => {
  vi.useFakeTimers({ now: Date.UTC(2031, 0, 1) });
  vi.clearAllMocks();
  vi.stubGlobal('Notification', { permission: 'granted' });
  vi.stubGlobal('navigator', {
    serviceWorker: { getRegistration: async () => ({ showNotification }) },
  });
});
afterEach(() => void vi.useRealTimers());

test('a reminder rings on time, even beyond the reach of one timer', async () => {
  await notifier.schedule('a', inHours(1000), 'Leave now');
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(showNotice).not.toHaveBeenCalled();
  vi.setSystemTime(inHours(998));
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(showNotice).toHaveBeenCalledExactlyOnceWith({ text: 'Leave now' });
  expect(showNotification.mock.calls[0][1].body).toBe('Leave now');
});

test('without permission it shows in the page alone', async () => {
  Notification.permission = 'denied';
  await notifier.schedule('a', inHours(1), 'Leave now');
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(showNotice).toHaveBeenCalledOnce();
  expect(showNotification).not.toHaveBeenCalled();
});

test('one that was cancelled, or slept through, stays silent', async () => {
  await notifier.schedule('a', inHours(1), 'Slept through');
  await notifier.schedule('b', inHours(6), 'Cancelled');
  await notifier.cancel('b');
  vi.setSystemTime(inHours(5));
  await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(showNotice).not.toHaveBeenCalled();
  expect(await notifier.pending()).toEqual([]);
});
