import type { DeleteWrite, PutWrite, Write } from '@roundbrush/core/api/sync';
import {
  references,
  type Row,
  type TableName,
  tableNames,
} from '@roundbrush/core/records/tables';
import { isLive, type StoredRow } from '../disk/stored';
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

// The queue is replayed after every reply. The same write on the same row
// gives the same object, so screens see no change where there is none.
const replayed = new WeakMap<PutWrite, { before?: Row; after: Row }>();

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

  apply(write: Write) {
    if (write.kind === 'put') this.put(write);
    else this.remove(write);
  }

  private set(table: TableName, row: StoredRow) {
    this.willChange?.(table, row.id, this.tables[table].get(row.id));
    this.tables[table].own.set(row.id, row);
  }

  private put(write: PutWrite) {
    const { table, id, updatedAt, fields } = write;
    const before = this.tables[table].get(id);
    if (before && !isLive(before)) return;
    if (!before && write.previous) return;
    if (before && write.reoffer && before.updatedAt >= updatedAt) return;
    if (this.lostParent(write)) return;
    let known = replayed.get(write);
    if (!known || known.before !== before) {
      const after = {
        id,
        userId: this.userId,
        ...before,
        ...fields,
        updatedAt,
      } as Row;
      replayed.set(write, (known = { before, after }));
    }
    this.set(table, known.after);
  }

  private lostParent({ table, fields }: PutWrite) {
    return references.some((reference) => {
      if (reference.table !== table || reference.onDelete !== 'cascade')
        return false;
      const parentId = fields[reference.field];
      const parent =
        typeof parentId === 'string' &&
        this.tables[reference.parent].get(parentId);
      return parent && !isLive(parent);
    });
  }

  private remove({
    table,
    id,
    mergeInto,
  }: Pick<DeleteWrite, 'table' | 'id' | 'mergeInto'>) {
    this.set(table, { id, deleted: true });
    for (const { table: childTable, field, parent, onDelete } of references) {
      if (parent !== table) continue;
      for (const child of this.tables[childTable].where(field, id)) {
        if (mergeInto || onDelete === 'unlink') {
          this.set(childTable, { ...child, [field]: mergeInto ?? null });
        } else {
          this.remove({ table: childTable, id: child.id });
        }
      }
    }
  }
}
