import type { Database, Schema } from './schema';

/** Replaces any earlier code for the same address. */
export const saveResetCode = (db: Database, code: Schema['reset_codes']) =>
  db
    .insertInto('reset_codes')
    .values(code)
    .onConflict((conflict) => conflict.column('email_key').doUpdateSet(code))
    .execute();

/** Counts a try and reads the code in one step, so parallel tries all count. */
export const tryResetCode = (db: Database, emailKey: string) =>
  db
    .updateTable('reset_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email_key', '=', emailKey)
    .returningAll()
    .executeTakeFirst();

/** Resolves to the code, unless it was gone already. */
export const deleteResetCode = (db: Database, emailKey: string) =>
  db
    .deleteFrom('reset_codes')
    .where('email_key', '=', emailKey)
    .returningAll()
    .executeTakeFirst();
