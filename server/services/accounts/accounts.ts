import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { deleteAttempts } from '../../models/attempts';
import { deleteResetCode } from '../../models/reset-codes';
import type { Database, UserRow } from '../../models/schema';
import { emptyLog } from '../../models/sqlite';
import { deleteTokensOf } from '../../models/tokens';
import {
  deleteUser,
  findUser,
  insertUser,
  lockUser,
  updateUser,
} from '../../models/users';
import { Problem, signedOut } from '../../problem';
import type { KeyOf } from './keys';
import type { Passwords } from './passwords';
import type { Caller, RateLimits } from './rate-limits';
import type { ResetCodes } from './reset-codes';
import type { Tokens } from './tokens';

interface Parts {
  db: Database;
  keyOf: KeyOf;
  limits: RateLimits;
  passwords: Passwords;
  resetCodes: ResetCodes;
  tokens: Tokens;
  now: () => number;
}

// Each check also commits to the database. Taken a few at a time, a burst of
// sign-ins spreads those commits out, and holds up nobody's sync.
const CHECKS_AT_ONCE = 6;

const refusals = {
  email_taken: ['email', 'This e-mail address has an account already.'],
  wrong_credentials: [null, 'The e-mail address or the password is wrong.'],
  wrong_password: ['password', 'This is not your current password.'],
  wrong_code: ['code', 'This code is wrong or no longer valid.'],
} as const;

function refusal(code: keyof typeof refusals) {
  const [field, message] = refusals[code];
  return new Problem(code, message, field ? { [field]: message } : undefined);
}

export function createAccounts(parts: Parts) {
  const { db, keyOf, limits, passwords, resetCodes, tokens, now } = parts;
  const inTurn = pLimit(CHECKS_AT_ONCE);

  async function verify(
    caller: Caller,
    password: string,
    whenWrong: 'wrong_credentials' | 'wrong_password',
  ) {
    const user = await findUser(db, caller.email);
    const right = await limits.guard(caller, () =>
      passwords.matches(password, user?.password_hash),
    );
    if (!user || !right) throw refusal(whenWrong);
    return user;
  }

  /** Acts under the user's lock, unless the password changed while bcrypt ran. */
  const unlessChanged = <Result>(
    user: UserRow,
    act: (trx: Database) => Promise<Result>,
  ) =>
    db.transaction().execute(async (trx) => {
      const locked = await lockUser(trx, user.id);
      if (locked?.password_hash !== user.password_hash) throw signedOut();
      return act(trx);
    });

  async function admit(trx: Database, user: UserRow, caller: Caller) {
    await limits.markFamiliar(trx, caller);
    return tokens.issue(trx, user);
  }

  /** Removes what is kept under the e-mail address and not under the user. */
  async function forget(trx: Database, { email }: UserRow) {
    await deleteAttempts(trx, keyOf('email', email));
    await deleteResetCode(trx, keyOf('email', email));
  }

  async function setPassword(user: UserRow, caller: Caller, password: string) {
    const password_hash = await passwords.hash(password);
    return unlessChanged(user, async (trx) => {
      await updateUser(trx, user.id, { password_hash });
      await deleteTokensOf(trx, user.id);
      await forget(trx, user);
      return admit(trx, user, caller);
    });
  }

  return {
    async signUp(caller: Caller, password: string) {
      await limits.spend(caller, 'signUps');
      const password_hash = await passwords.hash(password);
      return db.transaction().execute(async (trx) => {
        const user = await insertUser(trx, {
          id: randomUUID(),
          email: caller.email,
          password_hash,
          created_at: now(),
          stamp: 0,
          lost_at: null,
        });
        if (!user) throw refusal('email_taken');
        await forget(trx, user);
        return admit(trx, user, caller);
      });
    },

    async signIn(caller: Caller, password: string) {
      const user = await inTurn(verify, caller, password, 'wrong_credentials');
      return unlessChanged(user, (trx) => admit(trx, user, caller));
    },

    async reset(caller: Caller, code: string, password: string) {
      const user = await findUser(db, caller.email);
      const redeemed = await resetCodes.redeem(caller, code);
      if (!user || !redeemed) throw refusal('wrong_code');
      return setPassword(user, caller, password);
    },

    async changePassword(caller: Caller, password: string, next: string) {
      const user = await verify(caller, password, 'wrong_password');
      return setPassword(user, caller, next);
    },

    async remove(caller: Caller, password: string) {
      const user = await verify(caller, password, 'wrong_password');
      await unlessChanged(user, async (trx) => {
        await forget(trx, user);
        await deleteUser(trx, user.id);
      });
      await emptyLog(db);
    },
  };
}
