import type { Row } from '@roundbrush/core/records/tables';
import type { Appointment } from '@roundbrush/core/records/types';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { dequal } from 'dequal/lite';
import { isLive, type StoredRow } from '../disk/stored';

export type IndexedField =
  | 'clientId'
  | 'appointmentId'
  | 'toAppointmentId'
  | 'stopId'
  | 'seriesId'
  | 'importId'
  | 'date';

/**
 * `startDay` is the UTC day on which a visit starts, or `LONG_VISITS`.
 * Under `serviceId`, a visit is filed for each of its services.
 */
export type IndexName = IndexedField | 'startDay' | 'serviceId';

/** Where visits of more than a day are filed, to be checked for any span. */
export const LONG_VISITS = 'long';

function startDayOf({ start, end }: Appointment) {
  const day = start.slice(0, 10);
  const long =
    !end.startsWith(day) && Date.parse(end) - Date.parse(start) > DAY_MS;
  return long ? LONG_VISITS : day;
}

function keysOf(row: StoredRow | undefined, index: IndexName): string[] {
  if (!isLive(row)) return [];
  if (index === 'startDay') return [startDayOf(row as Appointment)];
  if (index === 'serviceId')
    return (row as Appointment).services.flatMap(
      (line) => line.serviceId ?? [],
    );
  const key = (row as Partial<Record<IndexedField, string>>)[index];
  return key ? [key] : [];
}

/** The reads of one table. Only `get` answers with tombstones. */
export interface TableReader {
  get(id: string): StoredRow | undefined;
  all(): Row[];
  where(index: IndexName, key: string): Row[];
  /** Whether `where` would find a row that `counts`, without listing them all. */
  some(index: IndexName, key: string, counts: (id: string) => boolean): boolean;
}

type Index = Map<string, string[]>;

function file(index: Index, key: string, id: string) {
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

  some(name: IndexName, key: string, counts: (id: string) => boolean) {
    return this.index(name).get(key)?.some(counts) ?? false;
  }

  set(id: string, row: StoredRow | undefined) {
    const before = this.rows.get(id);
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    this.indexes.forEach((index, name) => {
      const from = keysOf(before, name);
      const to = keysOf(row, name);
      if (dequal(from, to)) return;
      for (const ids of from.map((key) => index.get(key)!))
        ids.splice(ids.lastIndexOf(id), 1);
      for (const key of to) file(index, key, id);
    });
  }

  index(name: IndexName) {
    const known = this.indexes.get(name);
    if (known) return known;
    const index: Index = new Map();
    this.rows.forEach((row, id) => {
      for (const key of keysOf(row, name)) file(index, key, id);
    });
    this.indexes.set(name, index);
    return index;
  }
}
