import type { DeleteWrite, PutWrite } from '@roundbrush/core/api/sync';
import {
  references,
  type Row,
  type TableName,
  tableNames,
} from '@roundbrush/core/records/tables';
import { dequal } from 'dequal/lite';
import { isLive, type QueuedWrite, type StoredRow } from '../disk/stored';
import { heirOf } from './heir';
import { type IndexName, RowSet, type TableReader } from './row-set';

export const byTable = <Value>(make: (table: TableName) => Value) =>
  Object.fromEntries(tableNames.map((table) => [table, make(table)])) as Record<
    TableName,
    Value
  >;

/** A table seen through the rows that stand in for some of its own. */
class LayerTable implements TableReader {
  readonly own = new RowSet();
  private readonly below: TableReader;

  constructor(below: TableReader) {
    this.below = below;
  }

  get(id: string) {
    return this.own.get(id) ?? this.below.get(id);
  }

  all() {
    return this.over(this.below.all(), this.own.all());
  }

  where(index: IndexName, key: string) {
    return this.over(this.below.where(index, key), this.own.where(index, key));
  }

  some(index: IndexName, key: string, counts: (id: string) => boolean) {
    return (
      this.own.some(index, key, counts) ||
      this.below.some(index, key, (id) => !this.own.get(id) && counts(id))
    );
  }

  /** An edited row keeps its place, and new rows follow. */
  private over(below: Row[], own: Row[]) {
    const unplaced = new Set<StoredRow>(own);
    const rows: Row[] = [];
    for (const row of below) {
      const edited = this.own.get(row.id);
      if (!edited) rows.push(row);
      else if (unplaced.delete(edited)) rows.push(edited as Row);
    }
    return rows.concat([...unplaced] as Row[]);
  }
}

type Links = Record<string, string | null>;

// The queue is replayed after every reply. The same write on the same row
// gives the same object, so screens see no change where there is none.
const replayed = new WeakMap<
  PutWrite,
  { before?: Row; links: Links; after: Row }
>();

/** Writes applied on top of other tables, the way the server will apply them. */
export class Layer {
  readonly tables: Record<TableName, LayerTable>;
  private readonly userId: string;
  /** Hears of each row before it changes. */
  willChange?: (table: TableName, id: string, before?: StoredRow) => void;

  constructor(userId: string, below: Record<TableName, TableReader>) {
    this.userId = userId;
    this.tables = byTable((table) => new LayerTable(below[table]));
  }

  /** A layer on top of this one, to try writes out on. */
  draft() {
    return new Layer(this.userId, this.tables);
  }

  apply(write: QueuedWrite) {
    if (write.kind === 'put') this.put(write, write.isNew);
    else this.remove(write);
  }

  private set(table: TableName, before: Row | undefined, after: StoredRow) {
    this.willChange?.(table, after.id, before);
    this.tables[table].own.set(after.id, after);
  }

  private put(write: PutWrite, isNew = false) {
    const { table, id, updatedAt, fields } = write;
    const before = isNew ? undefined : this.tables[table].get(id);
    if (before && !isLive(before)) return;
    if (!before && write.previous) return;
    if (before && write.reoffer && before.updatedAt >= updatedAt) return;
    const links = this.linksOf(write);
    if (!links) return;
    let known = replayed.get(write);
    if (!known || known.before !== before || !dequal(known.links, links)) {
      const { userId } = this;
      const after = { id, userId, ...before, ...fields, ...links, updatedAt };
      replayed.set(write, (known = { before, links, after: after as Row }));
    }
    this.set(table, before, known.after);
  }

  /** The parents that a write names, as they now are. Null if a needed one is gone. */
  private linksOf({ table, fields }: PutWrite) {
    const links: Links = {};
    for (const { table: child, field, parent, onDelete } of references) {
      const id = fields[field];
      if (child !== table || typeof id !== 'string') continue;
      links[field] = heirOf(this.tables[parent], id);
      if (!links[field] && onDelete === 'cascade') return null;
    }
    return links;
  }

  private remove({
    table,
    id,
    mergeInto,
  }: Pick<DeleteWrite, 'table' | 'id' | 'mergeInto'>) {
    const before = this.tables[table].get(id);
    if (before && !isLive(before)) return;
    const heir = mergeInto && heirOf(this.tables[table], mergeInto);
    // With nobody to take over the records, the server keeps the client.
    if (heir === null || heir === id) return;
    this.set(table, before, { id, deleted: true, mergedInto: heir });
    for (const { table: childTable, field, parent, onDelete } of references) {
      if (parent !== table) continue;
      for (const child of this.tables[childTable].where(field, id)) {
        if (heir || onDelete === 'unlink') {
          this.set(childTable, child, { ...child, [field]: heir ?? null });
        } else {
          this.remove({ table: childTable, id: child.id });
        }
      }
    }
  }
}
