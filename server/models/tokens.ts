import type { Database, Schema } from './schema';

export const insertToken = (db: Database, token: Schema['tokens']) =>
  db.insertInto('tokens').values(token).execute();

export const findTokenHolder = (db: Database, id: string, now: number) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .selectAll('users')
    .select('tokens.expires_at')
    .where('tokens.id', '=', id)
    .where('tokens.expires_at', '>', now)
    .executeTakeFirst();

export const extendToken = (db: Database, id: string, expires_at: number) =>
  db.updateTable('tokens').set({ expires_at }).where('id', '=', id).execute();

export const deleteToken = (db: Database, id: string) =>
  db.deleteFrom('tokens').where('id', '=', id).execute();

export const deleteTokensOf = (db: Database, userId: string) =>
  db.deleteFrom('tokens').where('user_id', '=', userId).execute();
