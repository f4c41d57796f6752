import {
  type ClockReading,
  clockWasSet,
  readClocks,
} from '@roundbrush/core/sync/edit-time';
import type { Device } from '../device';
import type { Disk } from '../disk/disk';

/** After this long, or any jump of the clock as large, the clocks are compared again. */
const READING_LIFE_MS = 90_000;

const isRecent = (then: number, now: number) =>
  now >= then && now - then < READING_LIFE_MS;

export type Clocks = ReturnType<typeof createClocks>;

/** How the phone's clock stands to the server's. */
export function createClocks(device: Device, disk: Disk) {
  let reading: ClockReading | null = null;
  const last = () => reading ?? disk.stored.progress.clock;

  return {
    last,

    /** Both clocks now, if they were compared lately. */
    now(): ClockReading | null {
      const phone = device.now();
      return reading && isRecent(reading.phone, phone)
        ? { phone, server: reading.server + phone - reading.phone }
        : null;
    },

    /** Call it as the reply arrives to a request that left at `sent`. */
    compare(sent: number, serverTime: number | null) {
      const received = device.now();
      // The app may have slept, or the clock been set, while the reply was due.
      if (!isRecent(sent, received)) return;
      reading = readClocks(
        { sent, received, serverTime: serverTime ?? received },
        last(),
      );
    },

    /** A poll that brings no news is worth a write only if the clock was set. */
    toStore(news: boolean) {
      const { clock } = disk.stored.progress;
      const same = clock && reading && !clockWasSet(clock, reading);
      return same && !news ? clock : last();
    },
  };
}
