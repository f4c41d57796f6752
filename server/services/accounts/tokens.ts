import type { SignedIn } from '@roundbrush/core/api/accounts';
import jwt from 'jsonwebtoken';
import { createSecretKey, randomUUID } from 'node:crypto';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import type { Database, UserRow } from '../../models/schema';
import {
  deleteToken,
  extendToken,
  findTokenHolder,
  insertToken,
} from '../../models/tokens';
import { signedOut } from '../../problem';

export interface Session {
  tokenId: string;
  user: UserRow;
}

/** How long a token lasts unused. */
const IDLE_LIFE = 180 * DAY_MS;

export function createTokens(db: Database, secret: string, now: () => number) {
  const key = createSecretKey(secret, 'utf8');

  function idOf(token: string) {
    try {
      const claims = jwt.verify(token, key, { algorithms: ['HS256'] });
      return (claims as jwt.JwtPayload).jti;
    } catch {
      return undefined;
    }
  }

  return {
    async issue(trx: Database, user: UserRow): Promise<SignedIn> {
      const id = randomUUID();
      const expires_at = now() + IDLE_LIFE;
      await insertToken(trx, { id, user_id: user.id, expires_at });
      return {
        token: jwt.sign({}, key, { jwtid: id, subject: user.id }),
        user: {
          id: user.id,
          email: user.email,
          createdAt: new Date(user.created_at).toISOString(),
        },
      };
    },

    async authenticate(token: string): Promise<Session> {
      const tokenId = idOf(token);
      const holder = tokenId && (await findTokenHolder(db, tokenId, now()));
      if (!holder) throw signedOut();
      const { expires_at, ...user } = holder;
      const renewed = now() + IDLE_LIFE;
      if (renewed - expires_at > DAY_MS)
        await extendToken(db, tokenId, renewed);
      return { tokenId, user };
    },

    revoke: ({ tokenId }: Session) => deleteToken(db, tokenId),
  };
}

export type Tokens = ReturnType<typeof createTokens>;
