import { createApp } from '@roundbrush/server/app';
import { createLog } from '@roundbrush/server/log';
import { createServices } from '@roundbrush/server/services/index';
import { openMailer } from '@roundbrush/server/services/mail';
import { readSettings } from '@roundbrush/server/settings';
import { afterAll, onTestFinished } from 'vitest';
import { straightLineGeography } from '../../stand-ins/geography';
import { listenOnLoopback, quickPasswords } from '../../stand-ins/server';
import { startServer } from '../../support/server';
import { scratchDatabase } from './database';

/** The app in this process, on a database of its own, until the file ends. */
export async function apiForFile(env: Record<string, string> = {}) {
  const database = await scratchDatabase();
  const db = await database.open();
  const settings = readSettings(env);
  const log = createLog('error');
  const mailer = openMailer(settings, createLog('silent'));
  const clock = { aheadMs: 0 };
  const services = await createServices(settings, {
    db,
    mailer,
    geography: straightLineGeography(),
    passwords: quickPasswords,
    now: () => Date.now() + clock.aheadMs,
  });
  const app = createApp(settings, services, log);
  const { url, close } = await listenOnLoopback(app);
  afterAll(async () => {
    await close();
    await mailer?.close();
    await db.destroy();
    await database.drop();
  });
  return { url, app, db, clock, dataDir: database.env.DATA_DIR };
}

/** An empty database, until the test ends. */
export async function databaseForTest() {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  return database;
}

/** The real server as a process, until the test ends. */
export async function serverForTest(env: Record<string, string>) {
  const server = await startServer(env);
  onTestFinished(server.close);
  return server;
}
