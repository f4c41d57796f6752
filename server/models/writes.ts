import { inChunks } from './chunks';
import type { Database, WriteRow } from './schema';

export const findWrites = (db: Database, userId: string, ids: string[]) =>
  inChunks(ids, (chunk) =>
    db
      .selectFrom('writes')
      .selectAll()
      .where('user_id', '=', userId)
      .where('id', 'in', chunk)
      .execute(),
  );

export const insertWrites = (db: Database, writes: WriteRow[]) =>
  inChunks(writes, (chunk) => db.insertInto('writes').values(chunk).execute());
