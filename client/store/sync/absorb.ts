import type { Changes, WriteResult } from '@roundbrush/core/api/sync';
import { tableNames } from '@roundbrush/core/records/tables';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { dequal } from 'dequal/lite';
import { byTable } from '../diary/layer';
import type { View } from '../diary/view';
import { appended, revised } from '../disk/page';
import {
  isLive,
  type Lists,
  type QueuedWrite,
  type Refusal,
  type Stored,
  type StoredRow,
  withLists,
} from '../disk/stored';

/** Whether a restored server turns out to have what was to be offered to it. */
const isNeedless = (write: QueuedWrite, onServer?: StoredRow | null) =>
  write.reoffer &&
  onServer &&
  (!isLive(onServer) ||
    (write.kind === 'put' && dequal(write.fields, onServer)));

/**
 * What is stored once the server's answers are in: its rows taken over, the
 * answered writes out of the queue, and the refused ones set aside.
 */
export function absorb(
  view: View,
  stored: Stored,
  results: WriteResult[],
  pages: Changes[],
) {
  const rows = byTable(
    (table) =>
      new Map<string, StoredRow | null>(
        pages
          .flatMap<StoredRow>((changes) => changes[table] ?? [])
          .map((row) => [row.id, row]),
      ),
  );
  const resultOf = new Map(results.map((result) => [result.writeId, result]));
  const refusals: Refusal[] = [];

  const queue = revised(stored.lists.queue, (write) => {
    const pulled = rows[write.table].get(write.id);
    const result = resultOf.get(write.writeId);
    if (!result && isNeedless(write, pulled)) return null;
    // The row can be there before the answer, if an earlier answer was lost.
    if (!result)
      return pulled && write.isNew ? { ...write, isNew: false } : write;
    // Changes are listed after the writes are stored, so they are the newer.
    rows[write.table].set(write.id, pulled ?? result.row);
    if (result.outcome === 'refused' && !isDerived(write.table)) {
      refusals.push({ write, error: result.error });
    }
    return null;
  });

  const lists: Partial<Lists> = {
    queue,
    refused: appended(stored.lists.refused, refusals),
  };
  for (const table of tableNames) {
    if (rows[table].size > 0)
      lists[table] = view.server[table].pagesWith(rows[table]);
  }
  return withLists(stored, lists);
}
