import type { Api } from '@/services/api';
import type { Changes, Write } from '@roundbrush/core/api/sync';
import { type TableName, tableNames } from '@roundbrush/core/records/tables';
import { firstBatch } from '@roundbrush/core/sync/batch';
import { type ClockReading, editTime } from '@roundbrush/core/sync/edit-time';
import { toIso } from '@roundbrush/core/time/calendar';
import type { Device } from '../device';
import type { View } from '../diary/view';
import type { Disk } from '../disk/disk';
import { itemsOf } from '../disk/page';
import { type Lists, type Stored, withProgress } from '../disk/stored';
import { absorb } from './absorb';
import { announcement } from './announce';
import type { Clocks } from './clocks';
import { afterRestore } from './reoffer';

const RESTORED =
  'The server was restored from a backup. This phone is sending it what it lacks.';

interface Parts {
  device: Device;
  api: Api;
  disk: Disk;
  view: View;
  clocks: Clocks;
  parse(tables: TableName[]): Promise<void>;
  onReceived(rows: number): void;
}

function* outgoing(queue: Lists['queue'], now: ClockReading): Iterable<Write> {
  for (const { clock, record, isNew, ...write } of itemsOf(queue)) {
    if (!write.reoffer) {
      write.updatedAt = toIso(
        editTime(Date.parse(write.updatedAt), clock ?? null, now),
      );
    }
    yield write;
  }
}

/** The conversation with the server, one round at a time. */
export function createExchange(parts: Parts) {
  const { device, api, disk, view, clocks, parse, onReceived } = parts;
  let unstoredNotice: string | null = null;

  /** On a full disk the same answer comes at every try, but is told once. */
  function tell(text: string | null) {
    if (text === null || text === unstoredNotice) return;
    // After a sign-out, whoever holds the phone must not see clients' names.
    if (disk.closed) return;
    device.showNotice({ text: (unstoredNotice = text) });
  }

  async function ask(
    cursor: string | null,
    writes: Write[],
    sentAt = device.now(),
  ) {
    const { reply, serverTime } = await api.sync({
      cursor,
      sentAt: toIso(sentAt),
      writes,
    });
    clocks.compare(sentAt, serverTime);
    if (!reply.restored) onReceived(reply.more ? countRows(reply.changes) : 0);
    return reply;
  }

  /** Commits unless another tab has moved on from `cursor`, with newer rows. */
  async function commitFrom(
    cursor: string | null,
    change: (stored: Stored) => Stored,
  ) {
    let current = false;
    await disk.commit((stored) => {
      current = stored.progress.cursor === cursor;
      return current ? change(stored) : stored;
    });
    return current;
  }

  async function fetchEssentials() {
    const { changes } = await api.essentials();
    await commitFrom(null, (stored) =>
      withProgress(absorb(view, stored, [], [changes]), { usable: true }),
    );
  }

  /** Sends a batch and stores the answer. Resolves to whether more is to do. */
  return async function round(): Promise<boolean> {
    const { cursor, usable, complete } = disk.stored.progress;
    if (!usable) {
      await fetchEssentials();
      return true;
    }

    // A round only pulls if the clocks are yet to be compared, or after a
    // restore, when the pull shows that most rows need not be offered.
    const { queue } = disk.stored.lists;
    const restoring = !complete && queue[0]?.items[0]?.reoffer;
    const now = restoring ? null : clocks.now();
    const writes = now ? firstBatch(outgoing(queue, now)) : [];
    let reply = await ask(cursor, writes, now?.phone);
    const results = reply.restored ? [] : reply.results;
    // Told before it is stored: if the app ends in between, it is told again.
    tell(reply.restored ? RESTORED : announcement(itemsOf(queue), results));

    // A whole diary changes in one step, so no visit is seen without its client.
    const pages: Changes[] = [];
    while (!reply.restored && reply.more && complete) {
      pages.push(reply.changes);
      reply = await ask(reply.cursor, []);
    }
    const last = reply;
    if (!last.restored) pages.push(last.changes);
    // Only a whole table can tell that a row is new to it.
    await parse(
      tableNames.filter((table) => pages.some((page) => page[table])),
    );
    const current = await commitFrom(cursor, (stored) =>
      last.restored
        ? afterRestore(view, stored, device)
        : withProgress(absorb(view, stored, results, pages), {
            cursor: last.cursor,
            complete: complete || !last.more,
            clock: clocks.toStore(last.cursor !== cursor),
          }),
    );
    unstoredNotice = null;
    return (
      !current ||
      last.restored ||
      last.more ||
      disk.stored.lists.queue.length > 0
    );
  };
}

const countRows = (changes: Changes) =>
  Object.values(changes).reduce((count, rows) => count + rows.length, 0);
