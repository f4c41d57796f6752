import type { Device } from '../device';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

interface Parts {
  device: Device;
  /** Resolves to whether another round is needed. */
  round(): Promise<boolean>;
  onStart(): void;
  onEnd(failure?: unknown): void;
}

/** Decides when to sync, and keeps to one request at a time. */
export function startScheduler({ device, round, onStart, onEnd }: Parts) {
  let running: Promise<void> | null = null;
  let askedAgain = false;
  let failures = 0;
  let inView = true;
  let stopped = false;
  let cancelTimer = () => {};

  function backoffMs() {
    const ceiling = Math.min(
      FIRST_RETRY_MS * 2 ** (failures - 1),
      LAST_RETRY_MS,
    );
    return (ceiling * (1 + device.random())) / 2;
  }

  async function run() {
    onStart();
    let failure: unknown;
    try {
      let more = true;
      while ((more || askedAgain) && !stopped) {
        askedAgain = false;
        more = await round();
        failures = 0;
      }
    } catch (error) {
      failure = error;
      failures += 1;
    }
    running = null;
    if (stopped) return;
    if (failures > 0) cancelTimer = device.after(backoffMs(), syncNow);
    else if (inView) cancelTimer = device.after(POLL_MS, syncNow);
    onEnd(failure);
  }

  /** Resolves when all is sent and fetched, or the try has failed. */
  function syncNow() {
    if (stopped) return Promise.resolve();
    cancelTimer();
    askedAgain = true;
    return (running ??= run());
  }

  function wake(worthTrying: boolean) {
    if (!worthTrying) return;
    failures = 0;
    void syncNow();
  }

  const watchers = [
    device.watchConnection(wake),
    device.watchForeground((visible) => wake((inView = visible))),
  ];
  if (!running) void syncNow();

  return {
    syncNow,
    stop() {
      stopped = true;
      cancelTimer();
      for (const unwatch of watchers) unwatch();
    },
  };
}
