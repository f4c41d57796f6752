import { remove } from '@/store/edits';
import {
  createReminderKeeper,
  remindersOf,
} from '@/store/travel/reminder-keeper';
import { createFormat } from '@roundbrush/core/text/format';
import { addDays, datesFrom, toIso } from '@roundbrush/core/time/calendar';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recordingNotifier } from '../stand-ins/device/notifier';
import { at, profile, TUESDAY } from '../support/sample-day';
import { phoneOnRound } from './round';

const format = createFormat({
  ...profile,
  locale: 'en-GB',
  uses24Hours: true,
  currency: 'CHF',
});

async function start(preset = {}) {
  const phone = await phoneOnRound();
  const { notifier, record } = recordingNotifier(preset);
  const keeper = createReminderKeeper(notifier);
  async function pending(now = at('07:00')) {
    await keeper.follow(remindersOf(phone.diary(), phone.book, format, now));
    return Object.values(record.pending);
  }
  return { ...phone, record, keeper, pending };
}

test('a reminder says when its drive is an estimate, or unknown', async () => {
  const { put, pending } = await start();
  await put('10:00-11:00', 'weir');
  await put('14:00-15:00', null);
  expect(await pending()).toEqual([
    {
      at: toIso(at('09:37')),
      text: 'Leave by about 09:47 for Ada Whitlock at 10:00, 27 Weir Lane, Brindle',
    },
    {
      at: toIso(at('13:20')),
      text: 'Ada Whitlock at 14:00, Nowhere. The drive time is not known.',
    },
  ]);
});

test('a family gets one reminder; what is done or past gets none', async () => {
  const { put, pending, record } = await start();
  const family = { stopId: randomUUID() };
  await put('07:10-08:00', 'weir');
  await put('09:00-09:30', 'weir', { status: 'done' });
  const first = await put('10:00-11:00', 'weir', family);
  await put('11:00-12:00', 'weir', family);
  await pending();
  expect(Object.keys(record.pending)).toEqual([first]);
});

test('only what changed is scheduled again, and leftovers are cancelled', async () => {
  const { put, save, client, pending, record } = await start({
    pending: { leftover: {} },
  });
  const a = await put('10:00-11:00', 'weir');
  const b = await put('14:00-15:00', 'kiln');
  await pending();
  await put('15:00-16:00', 'kiln', { id: b });
  await pending();
  expect(record.calls.map(({ id }) => id)).toEqual(['leftover', a, b, b]);
  await save(remove('clients', client.id));
  expect(await pending()).toEqual([]);
});

test('the next 50 are kept, and more follow as days pass', async () => {
  const { put, pending } = await start();
  for (const date of datesFrom(TUESDAY, 55))
    await put('10:00-11:00', 'weir', { date });
  const lastDay = (list) => list.at(-1).at.slice(0, 10);
  expect(lastDay(await pending())).toBe(addDays(TUESDAY, 49));
  const later = await pending(at('12:00'));
  expect([later.length, lastDay(later)]).toEqual([50, addDays(TUESDAY, 50)]);
});

test('permission is asked for once, when the first reminder needs it', async () => {
  const { put, pending, record, keeper } = await start({
    permission: 'unasked',
    answer: 'refused',
  });
  await pending();
  expect(keeper.permission.get()).toBe('unasked');
  await put('10:00-11:00', 'weir');
  expect(await pending()).toEqual([]);
  expect(keeper.permission.get()).toBe('refused');
  record.permission = 'granted';
  expect(await pending()).toHaveLength(1);
});
