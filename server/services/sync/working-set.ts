import type { Write } from '@roundbrush/core/api/sync';
import { id as uuid } from '@roundbrush/core/records/fields';
import type { Reference, TableName } from '@roundbrush/core/records/tables';
import type { Records } from '../../models/records';
import type { RecordRow } from '../../models/schema';
import { type Entry, type LiveEntry, referencesFrom, toEntry } from './entry';

const keyOf = (...parts: unknown[]) => parts.join('/');

/**
 * The records that a batch of writes can touch. The batch runs on these in
 * memory, so it takes the same few queries however long it is.
 */
export class WorkingSet {
  private readonly entries = new Map<string, Entry>();
  private readonly changedKeys = new Set<string>();
  /** The ids of all rows that have ever pointed to a parent. */
  private readonly childIds = new Map<string, Set<string>>();

  load(records: RecordRow[]) {
    for (const record of records) this.place(toEntry(record));
    return records;
  }

  get(table: TableName, id: string) {
    return this.entries.get(keyOf(table, id));
  }

  set(entry: Entry) {
    this.place(entry);
    this.changedKeys.add(keyOf(entry.table, entry.id));
  }

  liveIds(table: TableName) {
    return [...this.entries.values()]
      .filter((entry) => entry.table === table && entry.row)
      .map((entry) => entry.id);
  }

  /** The row itself or, if it was merged away, the one that took its place. */
  heir(table: TableName, id: string) {
    let entry = this.get(table, id);
    while (entry && !entry.row && entry.mergedInto) {
      entry = this.get(table, entry.mergedInto);
    }
    return entry;
  }

  children({ table, field }: Reference, parentId: string) {
    return [...(this.childIds.get(keyOf(table, field, parentId)) ?? [])]
      .map((id) => this.get(table, id)!)
      .filter(
        (child): child is LiveEntry => child.row?.fields[field] === parentId,
      );
  }

  changed() {
    return [...this.changedKeys].map((key) => this.entries.get(key)!);
  }

  private place(entry: Entry) {
    this.entries.set(keyOf(entry.table, entry.id), entry);
    for (const { table, field } of referencesFrom(entry.table)) {
      const key = keyOf(table, field, entry.row?.fields[field]);
      const ids = this.childIds.get(key) ?? new Set();
      this.childIds.set(key, ids.add(entry.id));
    }
  }
}

function idsNamedBy(write: Write) {
  const others =
    write.kind === 'delete'
      ? [write.mergeInto]
      : referencesFrom(write.table).map(({ field }) => write.fields[field]);
  return [
    write.id,
    ...others.filter(Boolean).flatMap((id) => uuid.safeParse(id).data ?? []),
  ];
}

export async function loadWorkingSet(records: Records, writes: Write[]) {
  const set = new WorkingSet();

  let ids = writes.flatMap(idsNamedBy);
  while (ids.length > 0) {
    ids = set
      .load(await records.withAny('id', ids))
      .flatMap((record) => record.merged_into ?? [])
      .filter((heir) => !set.get('clients', heir));
  }

  if (writes.some((write) => write.table === 'business-profiles')) {
    set.load(await records.liveIn(['business-profiles']));
  }

  const deletedFrom = (table: TableName) =>
    writes
      .filter((write) => write.kind === 'delete' && write.table === table)
      .map((write) => write.id);
  const clients = deletedFrom('clients');
  set.load(await records.withAny('client_id', clients));
  // Any visit at hand may belong to a client by the time that one is deleted.
  const visits =
    clients.length > 0
      ? set.liveIds('appointments')
      : deletedFrom('appointments');
  set.load(await records.withAny('appointment_id', visits));

  return set;
}
