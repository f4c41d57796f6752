import type { Api } from '@/services/api';
import { createCache } from './cache';
import type { Device } from './device';
import { createDiary } from './diary/diary';
import { View } from './diary/view';
import { startWarmUp } from './diary/warm-up';
import { openDisk } from './disk/disk';
import type { Stored } from './disk/stored';
import type { Save } from './edits';
import { createSave } from './save';
import { accountSlice, type StateStore } from './state';
import { createClocks } from './sync/clocks';
import { createExchange } from './sync/exchange';
import { createRefusals } from './sync/refusals';
import { afterFailure, reportStored } from './sync/report';
import { startScheduler } from './sync/scheduler';
import { initialSyncState, syncSlice } from './sync/status';

const { changed, answered } = syncSlice.actions;

export type OpenDiary = Awaited<ReturnType<typeof openDiary>>;

/** Opens one user's diary and keeps it in sync until it is closed. */
export async function openDiary(
  device: Device,
  api: Api,
  state: StateStore,
  userId: string,
) {
  const { dispatch } = state;
  const view = new View(userId);
  const { diary, announce } = createDiary(view, userId);
  let shown = false;

  function report(stored: Stored) {
    reportStored(state, stored);
    const next = diary.profile() ? 'ready' : 'setup';
    const stage = stored.progress.usable ? next : 'first-sync';
    dispatch(accountSlice.actions.changed({ stage }));
  }

  const disk = await openDisk(device.storage, userId, (stored, local) => {
    announce(view.show(stored.lists), local);
    if (shown) report(stored);
  });

  const warmUp = startWarmUp(view, device);

  dispatch(changed(initialSyncState));
  const clocks = createClocks(device, disk);
  const round = createExchange({
    device,
    api,
    disk,
    view,
    clocks,
    parse: warmUp.parse,
    onReceived: (rows) => shown && dispatch(answered(rows)),
  });
  const scheduler = startScheduler({
    device,
    round,
    onStart: () => dispatch(changed({ syncing: true, received: 0 })),
    onEnd(failure) {
      const outcome = failure
        ? afterFailure(failure)
        : { problem: null, syncedAt: device.now() };
      dispatch(changed({ syncing: false, ...outcome }));
    },
  });
  const saveWith = createSave({
    device,
    userId,
    disk,
    view,
    clocks,
    onQueued: scheduler.syncNow,
  });
  const save: Save = (edits) => saveWith(edits);

  const stoppers = [
    scheduler.stop,
    warmUp.stop,
    device.watchConnection((connected) => {
      if (!connected) dispatch(changed({ online: false }));
    }),
  ];
  // Leftovers only take room, so a sweep that fails can wait for the next start.
  disk.sweep().catch(() => {});

  return {
    userId,
    diary,
    save,
    cache: createCache(disk),
    refusals: createRefusals(saveWith),
    syncNow: scheduler.syncNow,
    /** Moves the app on to this diary's screens. */
    show() {
      shown = true;
      report(disk.stored);
    },
    close() {
      shown = false;
      for (const stop of stoppers) stop();
      return disk.close();
    },
  };
}
