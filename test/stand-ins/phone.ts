// A phone for the real store to run on in Node: its disk, clock and timers.
import type { Transport } from '@/services/api-transport';
import { orderedStorage } from '@/services/storage-ordered';
import type { Credentials } from '@/services/token-types';
import type { Device } from '@/store/device';
import { randomUUID } from 'node:crypto';

/** What outlasts a run of the app. */
export class Hardware {
  entries = new Map<string, string>();
  credentials: Credentials | null = null;
  notices: string[] = [];
  clockErrorMs = 0;
  unreadable = false;
  /** How many more entries can be written before the disk is full. */
  room = Infinity;
}

interface Options {
  transport: Transport;
  now?: () => number;
  newId?: () => string;
  random?: () => number;
}

// A shared promise would keep every killed app in memory.
const never = () => new Promise<never>(() => {});

function watched(first?: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  return {
    set: (value: boolean) => listeners.forEach((listener) => listener(value)),
    watch(listener: (value: boolean) => void) {
      listeners.add(listener);
      if (first !== undefined) listener(first);
      return () => void listeners.delete(listener);
    },
  };
}

/** One run of the app on `hardware`. */
export function standInDevice(
  hardware: Hardware,
  {
    transport,
    now = () => Date.now(),
    newId = randomUUID,
    random = Math.random,
  }: Options,
) {
  const { entries } = hardware;
  const timers = new Set<{ delayMs: number; task: () => void }>();
  const connection = watched(true);
  const foreground = watched();
  const life = { writesLeft: Infinity };
  const killed = () => life.writesLeft < 0;

  /** One entry at a time, as on iOS, so the app can end between any two. */
  async function each<Item>(
    items: readonly Item[],
    write: (item: Item) => void,
  ) {
    for (const item of items) {
      life.writesLeft -= 1;
      if (killed()) await never();
      write(item);
    }
  }

  const device: Device = {
    storage: orderedStorage({
      getAllKeys: async () => [...entries.keys()],
      async multiGet(keys) {
        if (hardware.unreadable) throw new Error('disk I/O error');
        return keys.map((key) => [key, entries.get(key) ?? null]);
      },
      multiSet: (pairs) =>
        each(pairs, ([key, text]) => {
          if (hardware.room-- <= 0) throw new Error('database or disk is full');
          entries.set(key, Buffer.from(text).toString());
        }),
      multiRemove: (keys) => each(keys, (key) => entries.delete(key)),
    }),
    tokens: {
      read: async () => hardware.credentials,
      write: (next) => each([next], () => (hardware.credentials = next)),
    },
    transport: (call) => (killed() ? never() : transport(call)),
    watchConnection: connection.watch,
    watchForeground: foreground.watch,
    showNotice: ({ text }) => killed() || hardware.notices.push(text),
    now: () => now() + hardware.clockErrorMs,
    newId,
    random,
    after(delayMs, task) {
      const timer = { delayMs, task };
      timers.add(timer);
      if (delayMs === 0) queueMicrotask(() => timers.delete(timer) && task());
      return () => void timers.delete(timer);
    },
  };

  return {
    device,
    killed,
    /** Ends the app just before a further write, once `writes` are done. */
    killAfter: (writes: number) => void (life.writesLeft = writes),
    setConnected: connection.set,
    setInView: foreground.set,
    timerDelays: () => [...timers].map((timer) => timer.delayMs),
    fireTimers() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.task();
    },
  };
}
