import type { TableName } from '@roundbrush/core/records/tables';
import { inChunks } from './chunks';
import type { Database, RecordRow } from './schema';

export type IdColumn = 'id' | 'client_id' | 'appointment_id';

/** Every query on records. None can be made without naming the user. */
export function recordsOf(db: Database, userId: string) {
  const own = db.selectFrom('records').where('user_id', '=', userId);

  return {
    withAny: (column: IdColumn, ids: string[]) =>
      inChunks([...new Set(ids)], (chunk) =>
        own.selectAll().where(column, 'in', chunk).execute(),
      ),

    liveIn: (tables: TableName[]) =>
      own
        .selectAll()
        .where('table_name', 'in', tables)
        .where('times', 'is not', null)
        .execute(),

    visitsBetween: (from: number, until: number) =>
      own
        .selectAll()
        .where('starts_at', '>=', from)
        .where('starts_at', '<', until)
        .execute(),

    after: (stamp: number, limit: number, table?: TableName) =>
      (table ? own.where('table_name', '=', table) : own)
        .select(['table_name', 'stamp', 'body'])
        .where('stamp', '>', stamp)
        .orderBy('stamp')
        .limit(limit)
        .execute(),

    save: (rows: Omit<RecordRow, 'user_id'>[]) =>
      inChunks(rows, (chunk) =>
        db
          .insertInto('records')
          .values(chunk.map((row) => ({ ...row, user_id: userId })))
          .onConflict((conflict) =>
            conflict
              .columns(['user_id', 'id', 'table_name'])
              .doUpdateSet(({ ref }) => ({
                stamp: ref('excluded.stamp'),
                body: ref('excluded.body'),
                times: ref('excluded.times'),
                merged_into: ref('excluded.merged_into'),
                client_id: ref('excluded.client_id'),
                appointment_id: ref('excluded.appointment_id'),
                starts_at: ref('excluded.starts_at'),
              })),
          )
          .execute(),
      ),
  };
}

export type Records = ReturnType<typeof recordsOf>;
