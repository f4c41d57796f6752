import type { Row } from '@roundbrush/core/records/tables';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { isLive, type StoredRow } from '../disk/stored';

export type IndexedField =
  | 'clientId'
  | 'appointmentId'
  | 'toAppointmentId'
  | 'stopId'
  | 'seriesId'
  | 'importId'
  | 'date';

/** `startDay` is the UTC day on which a visit starts, or `LONG_VISITS`. */
export type IndexName = IndexedField | 'startDay';

/** Where visits of more than a day are filed, to be checked for any span. */
export const LONG_VISITS = 'long';

function keyOf(row: StoredRow | undefined, index: IndexName) {
  if (!isLive(row)) return null;
  const values = row as unknown as Record<string, string>;
  if (index !== 'startDay') return values[index] ?? null;
  const { start = '', end = '' } = values;
  const day = start.slice(0, 10);
  const long =
    !end.startsWith(day) && Date.parse(end) - Date.parse(start) > DAY_MS;
  return long ? LONG_VISITS : day;
}

/** The reads of one table. Only `get` answers with tombstones. */
export interface TableReader {
  get(id: string): StoredRow | undefined;
  all(): Row[];
  where(index: IndexName, key: string): Row[];
}

type Index = Map<string, string[]>;

function file(index: Index, key: string | null, id: string) {
  if (key === null) return;
  const ids = index.get(key);
  if (ids) ids.push(id);
  else index.set(key, [id]);
}

/** Rows by id. An index is built at its first use and kept up from then on. */
export class RowSet implements TableReader {
  private readonly rows = new Map<string, StoredRow>();
  private readonly indexes = new Map<IndexName, Index>();

  get(id: string) {
    return this.rows.get(id);
  }

  ids() {
    return this.rows.keys();
  }

  all() {
    return [...this.rows.values()].filter(isLive);
  }

  where(name: IndexName, key: string) {
    const ids = this.index(name).get(key) ?? [];
    return ids.map((id) => this.rows.get(id) as Row);
  }

  set(id: string, row: StoredRow | undefined) {
    const before = this.rows.get(id);
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    this.indexes.forEach((index, name) => {
      const from = keyOf(before, name);
      const to = keyOf(row, name);
      if (from === to) return;
      const ids = from === null ? undefined : index.get(from);
      ids?.splice(ids.indexOf(id), 1);
      file(index, to, id);
    });
  }

  index(name: IndexName) {
    const known = this.indexes.get(name);
    if (known) return known;
    const index: Index = new Map();
    this.rows.forEach((row, id) => file(index, keyOf(row, name), id));
    this.indexes.set(name, index);
    return index;
  }
}
