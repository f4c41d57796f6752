// The real routes, services and database, called with no socket in between.
import { ApiError } from '@/services/api-error';
import type { Answer, Call } from '@/services/api-transport';
import { requireToken } from '@roundbrush/server/middleware/bearer';
import { copyDatabase } from '@roundbrush/server/models/copy';
import { connectSqlite } from '@roundbrush/server/models/database';
import { migrate } from '@roundbrush/server/models/migrations/index';
import { Problem } from '@roundbrush/server/problem';
import { accountRoutes } from '@roundbrush/server/routes/accounts';
import { syncRoutes } from '@roundbrush/server/routes/sync';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { startStandIn } from '../stand-ins/server';

const START = Date.UTC(2031, 2, 3);

export async function startServer() {
  const clock = { now: START };
  const { services, db, close } = await startStandIn({ now: () => clock.now });
  const login = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const caller = { email: login.email, address: '' };
  await services.accounts.signUp(caller, login.password);
  const [user] = await db.selectFrom('users').selectAll().execute();

  const [fresh, backup] = [
    connectSqlite(':memory:'),
    connectSqlite(':memory:'),
  ];
  await Promise.all([fresh, backup].map((copy) => migrate(copy)));
  await copyDatabase(db, fresh);

  const guard = requireToken(services.tokens);
  const sync = Router().use(guard, syncRoutes(services.sync));
  const account = Router().use(guard, accountRoutes(services));

  // Signing in skips the password, whose hashing is slow on purpose.
  const route = ({ method, path, body = {}, token }: Call) =>
    path === '/auth/sign-in'
      ? services.tokens.issue(db, user)
      : new Promise((resolve, reject) => {
          const request = {
            method,
            url: path,
            body: JSON.parse(JSON.stringify(body)),
            get: () => `Bearer ${token}`,
          };
          const response = {
            locals: {},
            type: () => response,
            json: resolve,
            send: (text: string) => resolve(JSON.parse(text)),
          };
          (path.startsWith('/sync') ? sync : account)(
            request,
            response,
            reject,
          );
        });

  return {
    clock,
    login,
    async answer(call: Call): Promise<Answer | ApiError> {
      try {
        // Like the Date header, in whole seconds.
        return {
          body: await route(call),
          serverTime: clock.now - (clock.now % 1000),
        };
      } catch (error) {
        if (error instanceof Problem) return new ApiError(error.status, error);
        throw error;
      }
    },
    async records() {
      const records = await db.selectFrom('records').selectAll().execute();
      return records.map(({ table_name, body }) => ({
        table: table_name,
        row: JSON.parse(body),
      }));
    },
    endTokens: () => db.deleteFrom('tokens').execute(),
    backUp: () => copyDatabase(db, backup),
    restore: () => copyDatabase(backup, db),
    async reset() {
      clock.now = START;
      await copyDatabase(fresh, db);
      await copyDatabase(fresh, backup);
    },
    close: () => Promise.all([close(), fresh.destroy(), backup.destroy()]),
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
