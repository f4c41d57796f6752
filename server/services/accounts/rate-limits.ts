import ipaddr from 'ipaddr.js';
import { DAY_MS, MINUTE_MS } from '@roundbrush/core/time/calendar';
import { countAttempt, findAttempts } from '../../models/attempts';
import type { Database } from '../../models/schema';
import { rateLimited } from '../../problem';
import type { KeyOf } from './keys';

/** Which account is asked about, and from which network address. */
export interface Caller {
  email: string;
  address: string;
}

const rule = (max: number, windowMs: number, ...by: (keyof Caller)[]) => ({
  max,
  windowMs,
  by,
});

// The tight limits count by account and address together, so a stranger who
// reaches one shuts out only themselves, and neighbours don't hinder each other.
const rules = {
  signUps: rule(300, 60 * MINUTE_MS, 'address'),
  checks: rule(1000, 15 * MINUTE_MS, 'address'),
  failures: rule(10, 15 * MINUTE_MS, 'email', 'address'),
  failuresByAddress: rule(200, 15 * MINUTE_MS, 'address'),
  failuresByEmail: rule(100, 60 * MINUTE_MS, 'email'),
  resets: rule(20, 15 * MINUTE_MS, 'email', 'address'),
  mails: rule(5, 60 * MINUTE_MS, 'email', 'address'),
  mailsByAddress: rule(100, 60 * MINUTE_MS, 'address'),
  mailsByEmail: rule(20, 60 * MINUTE_MS, 'email'),
  /** No limit: marks the addresses from which the owner has signed in. */
  familiar: rule(Infinity, 90 * DAY_MS, 'email', 'address'),
};

type Rule = keyof typeof rules;

/** One household or phone holds a whole IPv6 /64. */
function networkOf(address: string) {
  if (!ipaddr.isValid(address)) return address;
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join('.');
}

export function createRateLimits(
  db: Database,
  keyOf: KeyOf,
  factor: number,
  now: () => number,
) {
  const counter = (name: Rule, { email, address }: Caller) => {
    const { by } = rules[name];
    return {
      rule: name,
      email_key: by.includes('email') ? keyOf('email', email) : '',
      address_key: by.includes('address')
        ? keyOf('address', networkOf(address))
        : '',
    };
  };
  const count = (name: Rule, caller: Caller, trx = db) =>
    countAttempt(trx, counter(name, caller), now(), rules[name].windowMs);
  const read = (name: Rule, caller: Caller) =>
    findAttempts(db, counter(name, caller), now());

  async function enforce(
    name: Rule,
    caller: Caller,
    attempts: number,
    until: number,
  ) {
    const { max, by } = rules[name];
    if (attempts <= Math.ceil(max * factor)) return;
    // Strangers on many addresses cannot keep the owner out of a familiar one.
    if (!by.includes('address') && (await read('familiar', caller))) return;
    throw rateLimited(until - now());
  }

  /** Counts an attempt under each rule in turn, and throws at the first passed. */
  async function spend(caller: Caller, ...names: Rule[]) {
    for (const name of names) {
      const counted = await count(name, caller);
      await enforce(name, caller, counted.count, counted.expires_at);
    }
  }

  async function requireRoom(caller: Caller, ...names: Rule[]) {
    for (const name of names) {
      const used = await read(name, caller);
      if (used) await enforce(name, caller, used.count + 1, used.expires_at);
    }
  }

  const failures: Rule[] = ['failures', 'failuresByAddress', 'failuresByEmail'];

  return {
    spend,

    /** Runs a check of a password. Only failures count against the account. */
    async guard(caller: Caller, check: () => Promise<boolean>) {
      await requireRoom(caller, ...failures);
      await spend(caller, 'checks');
      const passed = await check();
      // Guesses sent side by side all found room above. Those that turn out to
      // be past the limit learn nothing, right or wrong.
      await (passed ? requireRoom : spend)(caller, ...failures);
      return passed;
    },

    markFamiliar: (trx: Database, caller: Caller) =>
      count('familiar', caller, trx),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
