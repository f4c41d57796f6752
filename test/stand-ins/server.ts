// The real Express app on an in-memory database, with switches to misbehave.
import { createApp } from '@roundbrush/server/app';
import { createLog } from '@roundbrush/server/log';
import { connectSqlite } from '@roundbrush/server/models/database';
import { migrate } from '@roundbrush/server/models/migrations/index';
import { Problem, signedOut } from '@roundbrush/server/problem';
import type { Passwords } from '@roundbrush/server/services/accounts/passwords';
import type { Geography } from '@roundbrush/server/services/geography/geography';
import { createServices } from '@roundbrush/server/services/index';
import { openMailer } from '@roundbrush/server/services/mail';
import type { SentWrite } from '@roundbrush/server/services/sync/push';
import { readSettings } from '@roundbrush/server/settings';
import { compareSync, hashSync } from 'bcryptjs';
import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { straightLineGeography } from './geography';

export interface Switches {
  /** Holds every API call back for this long. */
  delayMs: number;
  /** Answers every API call with 500. */
  fail: boolean;
  /** Answers every call that carries a token with 401. Signing in still works. */
  unauthorized: boolean;
  /** Makes every edit of a stored row lose, as if another phone's were newer. */
  conflict: boolean;
}

export interface StandInOptions {
  webDir?: string;
  smtpUrl?: string;
  geography?: Geography;
  /** The server's clock. */
  now?: () => number;
}

/** bcrypt at its lowest cost, which needs no pool. */
export const quickPasswords: Passwords = {
  hash: async (password) => hashSync(password, 4),
  matches: async (password, stored) => compareSync(password, stored ?? ''),
};

const outdated = (write: SentWrite) =>
  write.previous
    ? { ...write, previous: undefined, updatedAt: '1970-01-01T00:00:00Z' }
    : write;

export async function listenOnLoopback(app: express.Express) {
  const server = app.listen(0, '127.0.0.1');
  // On a busy machine a client may reuse a connection just as it times out.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function startStandIn({
  webDir,
  smtpUrl,
  geography = straightLineGeography(),
  now = () => Date.now(),
}: StandInOptions = {}) {
  const switches: Switches = {
    delayMs: 0,
    fail: false,
    unauthorized: false,
    conflict: false,
  };
  const settings = readSettings({
    WEB_DIR: webDir,
    SMTP_URL: smtpUrl,
    CORS_ORIGINS: '*',
    RATE_LIMIT_FACTOR: '10000',
  });
  const log = createLog('error');
  const db = connectSqlite(':memory:');
  await migrate(db);
  const mailer = openMailer(settings, log);
  const resources = { db, geography, mailer, passwords: quickPasswords, now };
  const services = await createServices(settings, resources);

  const { push } = services.sync;
  services.sync.push = (userId, writes, sentAt) =>
    push(userId, switches.conflict ? writes.map(outdated) : writes, sentAt);

  const server = await listenOnLoopback(
    express()
      .use('/api', cors(), async (request, response, next) => {
        if (switches.delayMs > 0) await setTimeout(switches.delayMs);
        const error = switches.fail
          ? new Problem('internal', 'The server is switched to fail.')
          : switches.unauthorized &&
            request.get('Authorization') &&
            signedOut();
        if (error) response.status(error.status).json({ error });
        else next();
      })
      .use(createApp(settings, services, log)),
  );

  return {
    url: server.url,
    switches,
    /** For tests that go round HTTP, or that copy the data away and back. */
    services,
    db,
    async close() {
      await server.close();
      await mailer?.close();
      await db.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
