import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import {
  deleteResetCode,
  saveResetCode,
  tryResetCode,
} from '../../models/reset-codes';
import type { Database } from '../../models/schema';
import { findUser } from '../../models/users';
import { Problem } from '../../problem';
import type { Mailer } from '../mail';
import type { KeyOf } from './keys';
import type { Caller, RateLimits } from './rate-limits';

const DIGITS = 8;
const LIFE_MINUTES = 10;
const TRIES = 5;

interface Parts {
  db: Database;
  keyOf: KeyOf;
  limits: RateLimits;
  mailer: Mailer | null;
  now: () => number;
}

const letter = (to: string, code: string) => ({
  to,
  subject: 'Your Roundbrush code',
  text: [
    `Your code is ${code}`,
    `Enter it in Roundbrush to choose a new password. It works once, within ${LIFE_MINUTES} minutes.`,
    'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
  ].join('\n\n'),
});

export function createResetCodes({ db, keyOf, limits, mailer, now }: Parts) {
  return {
    /** Does the same work for an unknown address, all but the sending. */
    async request(caller: Caller) {
      if (!mailer) {
        throw new Problem(
          'mail_unavailable',
          'This server cannot send mail. Ask whoever runs it to set that up.',
        );
      }
      await limits.spend(caller, 'mailsByAddress');
      if (!(await mailer.isReachable())) {
        throw new Problem(
          'mail_unavailable',
          'This server cannot send mail right now. Try again later.',
        );
      }
      await limits.spend(caller, 'mails', 'mailsByEmail');

      const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
      await saveResetCode(db, {
        email_key: keyOf('email', caller.email),
        code_key: keyOf('code', code),
        tries: 0,
        expires_at: now() + LIFE_MINUTES * MINUTE_MS,
      });
      const user = await findUser(db, caller.email);
      if (user) mailer.post(letter(user.email, code));
    },

    /** True for the right code, once. */
    async redeem(caller: Caller, typed: string) {
      await limits.spend(caller, 'checks', 'resets');
      const emailKey = keyOf('email', caller.email);
      const code = await tryResetCode(db, emailKey);
      const right =
        code?.code_key === keyOf('code', typed.replace(/[\s-]/g, '')) &&
        code.tries <= TRIES &&
        code.expires_at > now();
      return right && (await deleteResetCode(db, emailKey)) !== undefined;
    },
  };
}

export type ResetCodes = ReturnType<typeof createResetCodes>;
