/** What the phone's clock and the server's showed at one moment. */
export interface ClockReading {
  phone: number;
  server: number;
}

/** A reading is this rough: the server tells whole seconds, a reply late. */
const ROUGHNESS_MS = 5000;

const skewOf = (reading: ClockReading) => reading.server - reading.phone;

/**
 * The clocks as a reply arrives. The server read its own at some moment of the
 * round trip, so a slow reply is not taken for a clock that was set.
 */
export function readClocks(
  {
    sent,
    received,
    serverTime,
  }: Record<'sent' | 'received' | 'serverTime', number>,
  last: ClockReading | null,
): ClockReading {
  const expected = serverTime - (last ? skewOf(last) : 0);
  const answered = Math.min(Math.max(expected, sent), received);
  return { phone: received, server: serverTime + received - answered };
}

/** Whether the phone's clock was set between two readings. */
export const clockWasSet = (then: ClockReading, now: ClockReading) =>
  Math.abs(skewOf(now) - skewOf(then)) > ROUGHNESS_MS;

/**
 * When an edit was made, told by the phone's clock as it runs now. The server
 * takes out a steady error; this takes out a jump since the edit.
 * `before` is the last reading before the edit.
 */
export function editTime(
  stamp: number,
  before: ClockReading | null,
  now: ClockReading,
) {
  if (!before) return Math.min(stamp, now.phone);
  const skews = clockWasSet(before, now)
    ? [skewOf(before), skewOf(now)]
    : [skewOf(now)];
  const possible = skews
    .map((skew) => stamp + skew)
    .find(
      (time) =>
        time >= before.server - ROUGHNESS_MS &&
        time <= now.server + ROUGHNESS_MS,
    );
  // With a stamp that fits neither clock, all that is known is that the edit
  // lies between the readings. Either end would always win or always lose.
  const time = possible ?? Math.round((before.server + now.server) / 2);
  return Math.min(time, now.server) - skewOf(now);
}
