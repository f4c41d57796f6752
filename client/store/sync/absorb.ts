import type { Changes, WriteResult } from '@roundbrush/core/api/sync';
import { tableNames } from '@roundbrush/core/records/tables';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { byTable } from '../diary/layer';
import type { View } from '../diary/view';
import { appended, revised } from '../disk/page';
import {
  type Lists,
  type QueuedWrite,
  type Refusal,
  type Stored,
  type StoredRow,
  withLists,
} from '../disk/stored';

export interface Settled {
  write: QueuedWrite;
  result: WriteResult;
}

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
  const rows = byTable(() => new Map<string, StoredRow | null>());
  const resultOf = new Map(results.map((result) => [result.writeId, result]));
  const settled: Settled[] = [];
  const refusals: Refusal[] = [];

  const queue = revised(stored.lists.queue, (write) => {
    const result = resultOf.get(write.writeId);
    if (!result) return write;
    rows[write.table].set(write.id, result.row);
    if (isDerived(write.table)) return null;
    settled.push({ write, result });
    if (result.outcome === 'refused')
      refusals.push({ write, error: result.error });
    return null;
  });

  const lists: Partial<Lists> = {
    queue,
    refused: appended(stored.lists.refused, refusals),
  };
  for (const table of tableNames) {
    // Changes are listed after the writes are stored, so they are the newer.
    for (const changes of pages) {
      for (const row of changes[table] ?? []) rows[table].set(row.id, row);
    }
    if (rows[table].size > 0)
      lists[table] = view.server[table].pagesWith(rows[table]);
  }
  return { next: withLists(stored, lists), settled };
}
