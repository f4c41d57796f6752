import { randomBytes } from 'node:crypto';
import type { Database } from './schema';

/** The first process to ask makes the secret, and all others get the same. */
export async function storedSecret(db: Database) {
  const { value } = await db
    .insertInto('secrets')
    .values({ name: 'tokens', value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ name: 'tokens' }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
