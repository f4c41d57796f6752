import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { clockWasSet, editTime, readClocks } from './edit-time';

const SYNCED = Date.UTC(2030, 5, 1);
const SENT = SYNCED + DAY_MS;
const edited = fc.integer({ min: SYNCED, max: SENT });
const error = fc
  .integer({ min: -1e6, max: 1e6 })
  .map((minutes) => minutes * MINUTE_MS);

/** The edit's time as the server will work it out. */
const judged = (stamp: number, errorBefore: number, errorNow: number) =>
  editTime(
    stamp,
    { server: SYNCED, phone: SYNCED + errorBefore },
    { server: SENT, phone: SENT + errorNow },
  ) - errorNow;

test('an edit keeps its true time, however the clock is set afterwards', () => {
  fc.assert(
    fc.property(edited, error, error, (time, before, now) => {
      expect(judged(time + before, before, now)).toBe(time);
    }),
  );
});

test('so does an edit made after the clock was set far off', () => {
  fc.assert(
    fc.property(edited, error, (time, now) => {
      fc.pre(Math.abs(now) > 2 * DAY_MS);
      expect(judged(time + now, 0, now)).toBe(time);
    }),
  );
});

test('a clock that was wrong only while offline puts the edit midway', () => {
  for (const stamp of [SYNCED - 400 * DAY_MS, SENT + 400 * DAY_MS]) {
    expect(judged(stamp, 0, 0)).toBe(SYNCED + DAY_MS / 2);
  }
});

test('a slow reply is not taken for a clock that was set', () => {
  const last = { phone: SYNCED, server: SYNCED };
  const trip = { sent: SENT, received: SENT + 40_000 };
  const reading = (serverTime: number) =>
    readClocks({ ...trip, serverTime }, last);
  expect(clockWasSet(last, reading(SENT + 1000))).toBe(false);
  expect(clockWasSet(last, reading(SENT - MINUTE_MS))).toBe(true);
});
