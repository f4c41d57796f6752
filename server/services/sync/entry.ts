import {
  references,
  type Row,
  type TableName,
  type Tombstone,
} from '@roundbrush/core/records/tables';
import { type Versioned, versionsOf } from '@roundbrush/core/sync/merge';
import type { RecordRow } from '../../models/schema';

export interface Target {
  table: TableName;
  id: string;
}

export interface LiveEntry extends Target {
  createdAt: string;
  row: Versioned;
}

export interface DeletedEntry extends Target {
  row: null;
  mergedInto: string | null;
}

/** A record, opened for merging. */
export type Entry = LiveEntry | DeletedEntry;

export const referencesFrom = (table: TableName) =>
  references.filter((reference) => reference.table === table);

export function toEntry(record: RecordRow): Entry {
  const target = { table: record.table_name, id: record.id };
  if (record.times === null) {
    return { ...target, row: null, mergedInto: record.merged_into };
  }
  const { id, userId, createdAt, updatedAt, ...fields }: Row = JSON.parse(
    record.body,
  );
  const times = JSON.parse(record.times);
  return {
    ...target,
    createdAt,
    row: { fields, times, updatedAt: Date.parse(updatedAt) },
  };
}

export function toBody(entry: Entry, userId: string): Row | Tombstone {
  if (!entry.row) {
    // After a restore, phones must offer a merge again as a merge.
    const { id, mergedInto } = entry;
    return { id, deleted: true, ...(mergedInto && { mergedInto }) };
  }
  return {
    id: entry.id,
    userId,
    ...entry.row.fields,
    createdAt: entry.createdAt,
    updatedAt: new Date(entry.row.updatedAt).toISOString(),
    versions: versionsOf(entry.row),
  } as Row;
}

export function toRecord(entry: Entry, userId: string, stamp: number) {
  const { table, id, row } = entry;
  const parentIn = (parent: TableName) => {
    const link = referencesFrom(table).find((each) => each.parent === parent);
    return link && row ? (row.fields[link.field] as string | null) : null;
  };
  return {
    id,
    table_name: table,
    stamp,
    body: JSON.stringify(toBody(entry, userId)),
    times: row && JSON.stringify(row.times),
    merged_into: entry.row ? null : entry.mergedInto,
    client_id: parentIn('clients'),
    appointment_id: parentIn('appointments'),
    starts_at:
      row && table === 'appointments'
        ? Date.parse(row.fields.start as string)
        : null,
  };
}
