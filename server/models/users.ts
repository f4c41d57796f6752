import type { Database, UserRow } from './schema';

export const findUser = (db: Database, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** Resolves to nothing if the address is taken. */
export const insertUser = (db: Database, user: UserRow) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/**
 * Keeps the user's other transactions waiting until this one ends. It is an
 * update because that locks on both databases. Call it first.
 */
export const lockUser = (db: Database, id: string) =>
  db
    .updateTable('users')
    .set(({ ref }) => ({ stamp: ref('stamp') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const updateUser = (
  db: Database,
  id: string,
  changes: Partial<UserRow>,
) => db.updateTable('users').set(changes).where('id', '=', id).execute();

export const raiseLostAt = (db: Database, id: string, moment: number) =>
  db
    .updateTable('users')
    .set({ lost_at: moment })
    .where('id', '=', id)
    .where((eb) => eb('lost_at', 'is', null).or('lost_at', '<', moment))
    .execute();

/** Tokens, records, writes and runs go with it. */
export const deleteUser = (db: Database, id: string) =>
  db.deleteFrom('users').where('id', '=', id).execute();
