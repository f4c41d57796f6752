import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { toIso } from '@roundbrush/core/time/calendar';
import { type Device, letScreenDraw } from './device';
import type { View } from './diary/view';
import type { Disk } from './disk/disk';
import { appended } from './disk/page';
import { type QueuedWrite, type Stored, withLists } from './disk/stored';
import type { Edit } from './edits';
import { planWrite, SaveError } from './plan-write';
import type { Clocks } from './sync/clocks';
import { recordName } from './sync/record-name';

/** A large import lets the screen draw after this many edits. */
const EDITS_AT_A_TIME = 250;

const NOT_STORED =
  'Could not save on this phone. Its storage may be full: free some space and try again.';

interface Parts {
  device: Device;
  userId: string;
  disk: Disk;
  view: View;
  clocks: Clocks;
  onQueued(): void;
}

export function createSave({
  device,
  userId,
  disk,
  view,
  clocks,
  onQueued,
}: Parts) {
  let lastTime = 0;

  /** Saves in one millisecond still get times in their order. */
  function nextTime() {
    const now = device.now();
    const tied = now <= lastTime && lastTime - now < 1000;
    return (lastTime = tied ? lastTime + 1 : now);
  }

  async function plan(edits: readonly Edit[]) {
    const draft = view.shown.draft();
    const updatedAt = toIso(nextTime());
    const clock = clocks.last() ?? undefined;
    const writes: QueuedWrite[] = [];
    for (const [index, edit] of edits.entries()) {
      if (index > 0 && index % EDITS_AT_A_TIME === 0)
        await letScreenDraw(device);
      const id = edit.table === 'business-profiles' ? userId : edit.id;
      const write = planWrite(
        draft,
        { ...edit, id },
        { writeId: device.newId(), updatedAt },
      );
      if (!write) continue;
      const queued = { ...write, clock, record: recordName(draft, write) };
      draft.apply(queued);
      writes.push(queued);
    }
    return writes;
  }

  /** `alongside` is a further change that stands or falls with the edits. */
  return async function save(
    edits: readonly Edit[],
    alongside = (stored: Stored) => stored,
  ) {
    try {
      await disk.commit(
        async (stored) => {
          const queue = appended(stored.lists.queue, await plan(edits));
          return alongside(withLists(stored, { queue }));
        },
        { local: true },
      );
    } catch (error) {
      if (error instanceof SaveError) throw error;
      if (disk.closed)
        throw new SaveError('You are signed out, so nothing was saved.');
      if (edits.some((edit) => !isDerived(edit.table)))
        device.showNotice({ text: NOT_STORED });
      throw new SaveError(NOT_STORED);
    }
    if (disk.stored.lists.queue.length > 0) onQueued();
  };
}
