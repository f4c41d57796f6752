import type { Row, RowMeta, TableName } from '@roundbrush/core/records/tables';
import type { Appointment, Profile } from '@roundbrush/core/records/types';
import type { Span } from '@roundbrush/core/time/zone';
import { isLive } from '../disk/stored';
import { byTable } from './layer';
import type { IndexedField } from './row-set';
import type { RowChange, View } from './view';
import { findVisits } from './visits-in';

export type { IndexedField, RowChange };

/** `local` is true for a save made here, and false for what sync brought. */
export type DiaryListener = (changes: RowChange[], local: boolean) => void;

/**
 * Reads the open diary. Lists are shared, so copy one before sorting it. Each
 * keeps its identity until one of its rows changes.
 */
export interface Diary {
  row<T extends TableName>(
    table: T,
    id: string | null | undefined,
  ): Row<T> | undefined;
  rows<T extends TableName>(table: T): Row<T>[];
  rowsOf<T extends TableName>(
    table: T,
    field: IndexedField,
    value: string | null | undefined,
  ): Row<T>[];
  /** The visits of any status that overlap the span, by start. */
  visitsIn(span: Span): Appointment[];
  /** Whether any visit, of any status, has this service. */
  usesService(serviceId: string): boolean;
  profile(): Profile | undefined;
  subscribe(listener: DiaryListener): () => void;
}

const REMEMBERED_QUERIES = 2000;
const none: never[] = [];

interface Result {
  version: number;
  rows: RowMeta[];
}

export function createDiary(view: View, userId: string) {
  const listeners = new Set<DiaryListener>();
  const versions = byTable(() => 0);
  const wholeTables = new Map<string, Result>();
  const queries = new Map<string, Result>();

  function remembered<T extends TableName>(
    results: Map<string, Result>,
    table: T,
    query: string,
    find: () => RowMeta[],
  ) {
    const key = `${table} ${query}`;
    const known = results.get(key);
    if (known?.version === versions[table]) return known.rows as Row<T>[];
    const found = find();
    const same =
      known?.rows.length === found.length &&
      found.every((row, index) => row === known.rows[index]);
    const rows = same ? known.rows : found;
    results.delete(key);
    results.set(key, { version: versions[table], rows });
    if (results.size > REMEMBERED_QUERIES)
      results.delete(results.keys().next().value!);
    return rows as Row<T>[];
  }

  const diary: Diary = {
    row<T extends TableName>(table: T, id: string | null | undefined) {
      const row = id ? view.shown.tables[table].get(id) : undefined;
      return isLive(row) ? (row as RowMeta as Row<T>) : undefined;
    },
    rows: (table) =>
      remembered(wholeTables, table, '', () => view.shown.tables[table].all()),
    rowsOf: (table, field, value) =>
      value
        ? remembered(queries, table, `${field} ${value}`, () =>
            view.shown.tables[table].where(field, value),
          )
        : none,
    visitsIn: (span) =>
      remembered(queries, 'appointments', `${span.start} ${span.end}`, () =>
        findVisits(view, span),
      ),
    usesService: (id) =>
      view.shown.tables.appointments.some('serviceId', id, () => true),
    profile: () => diary.row('business-profiles', userId),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  function announce(changes: RowChange[], local: boolean) {
    if (changes.length === 0) return;
    for (const { table } of changes) versions[table] += 1;
    for (const listener of [...listeners]) {
      try {
        listener(changes, local);
      } catch (error) {
        // The change is on disk: a listener's fault must not fail the save.
        console.error(error);
      }
    }
  }

  return { diary, announce };
}
