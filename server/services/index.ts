import { ping } from '../models/database';
import type { Database } from '../models/schema';
import { storedSecret } from '../models/secrets';
import type { Settings } from '../settings';
import { createAccounts } from './accounts/accounts';
import { keyMaker } from './accounts/keys';
import type { Passwords } from './accounts/passwords';
import { createRateLimits } from './accounts/rate-limits';
import { createResetCodes } from './accounts/reset-codes';
import { createTokens } from './accounts/tokens';
import type { Geography } from './geography';
import type { Mailer } from './mail';
import { createSync } from './sync';

/** What the services need from outside. Whoever opens these closes them. */
export interface Resources {
  db: Database;
  geography: Geography;
  mailer: Mailer | null;
  passwords: Passwords;
  now: () => number;
}

export async function createServices(settings: Settings, resources: Resources) {
  const { db, geography, now } = resources;
  const secret = settings.TOKEN_SECRET ?? (await storedSecret(db));
  const keyOf = keyMaker(secret);
  const limits = createRateLimits(db, keyOf, settings.RATE_LIMIT_FACTOR, now);
  const tokens = createTokens(db, secret, now);
  const parts = { ...resources, keyOf, limits, tokens };
  const resetCodes = createResetCodes(parts);
  return {
    accounts: createAccounts({ ...parts, resetCodes }),
    resetCodes,
    tokens,
    sync: createSync(db, now),
    geography,
    checkHealth: () => ping(db),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
