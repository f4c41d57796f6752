import { tableNames } from '@roundbrush/core/records/tables';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { toIso } from '@roundbrush/core/time/calendar';
import type { Device } from '../device';
import { heirOf } from '../diary/heir';
import type { View } from '../diary/view';
import { appended, itemsOf } from '../disk/page';
import {
  isLive,
  type QueuedWrite,
  type Stored,
  withLists,
  withProgress,
} from '../disk/stored';
import { recordName } from './record-name';

/**
 * What is stored on learning that the server went back to a backup: every row
 * and deletion that it once confirmed is queued again, ahead of the unsent
 * edits, and the pull starts over.
 */
export function afterRestore(view: View, stored: Stored, device: Device) {
  const queued = [...itemsOf(stored.lists.queue)];
  // Offers still waiting from an earlier restore were once confirmed too.
  const confirmed = view.overServer();
  // An offer and a row may each hold newer fields, so the server gets both.
  const rivals: QueuedWrite[] = [];
  for (const write of queued.filter(({ reoffer }) => reoffer)) {
    const row = confirmed.tables[write.table].get(write.id);
    if (write.kind === 'put' && isLive(row)) rivals.push(write);
    else confirmed.apply(write);
  }

  const puts: QueuedWrite[] = [];
  const deletes: QueuedWrite[] = [];
  const now = toIso(device.now());
  for (const table of tableNames.filter((name) => !isDerived(name))) {
    const rows = confirmed.tables[table];
    const ids = [...itemsOf(stored.lists[table])].map((row) => row.id);
    for (const id of new Set([...ids, ...rows.own.ids()])) {
      const row = rows.get(id);
      const target = { writeId: device.newId(), table, id, reoffer: true };
      if (isLive(row)) {
        puts.push({
          kind: 'put',
          ...target,
          updatedAt: row.updatedAt,
          fields: { ...row },
        });
      } else {
        deletes.push({
          kind: 'delete',
          ...target,
          updatedAt: now,
          mergeInto: heirOf(rows, id) ?? undefined,
        });
      }
    }
  }
  for (const write of puts) write.record = recordName(confirmed, write);
  const unsent = queued.filter((write) => !write.reoffer);
  const queue = appended([], [...puts, ...rivals, ...deletes, ...unsent]);
  return withProgress(withLists(stored, { queue, 'travel-legs': [] }), {
    cursor: null,
    complete: false,
  });
}
