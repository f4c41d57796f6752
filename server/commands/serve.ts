import { Command } from 'commander';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { join } from 'node:path';
import { createApp } from '../app';
import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import { createLog } from '../log';
import { openDatabase, sqlitePath } from '../models/database';
import { deleteExpired } from '../models/expiry';
import { createServices } from '../services';
import { passwordPool } from '../services/accounts/passwords';
import { type Geography, openGeography } from '../services/geography';
import { openMailer } from '../services/mail';
import { OperatorError, type Settings } from '../settings';

const GRACE_MS = 5000;

async function listen(server: Server, { PORT, HOST }: Settings) {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE' || code === 'EACCES'
        ? `Port ${PORT} is taken or not allowed. Choose another with the setting PORT.`
        : `The setting HOST must be an address of this machine (${code}).`,
    );
  }
}

/** Lets the requests under way finish, for a while. */
async function drain(server: Server) {
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const overdue = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idle);
  clearTimeout(overdue);
}

function addressOf(server: Server) {
  const { address, port } = server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') {
    return `http://127.0.0.1:${port} and on every network of this machine`;
  }
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

async function summary(settings: Settings, geography: Geography) {
  const map = await geography.map();
  return [
    map
      ? `Map: ${map.area}`
      : 'Map: none yet, so no address can be found. Add one with: roundbrush map add FILE_OR_URL',
    `Data: ${settings.DATABASE_URL ? 'PostgreSQL' : sqlitePath(settings)}`,
    !settings.SMTP_URL &&
      'Mail: off, so a forgotten password cannot be reset. Set SMTP_URL to turn it on.',
    !existsSync(join(settings.WEB_DIR, 'index.html')) &&
      'Web app: none in WEB_DIR, so only the API is served.',
  ].filter(Boolean);
}

async function serve(settings: Settings) {
  // A terminal and npm may each pass the same signal on, so keep listening.
  const stopped = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const log = createLog(settings.LOG_LEVEL);
  const db = await openDatabase(settings, log);
  const geography = await openGeography({
    dataDir: settings.DATA_DIR,
    fallbackMapDir: settings.FALLBACK_MAP_DIR,
    valhallaUrl: settings.VALHALLA_URL,
    photonUrl: settings.PHOTON_URL,
    log,
  });
  const mailer = openMailer(settings, log);
  const passwords = passwordPool(log);
  const sweep = () =>
    deleteExpired(db, Date.now()).catch((err) =>
      log.error({ err }, 'cannot delete expired rows'),
    );
  const sweeper = setInterval(sweep, 60 * MINUTE_MS);

  try {
    await sweep();
    const resources = { db, geography, mailer, passwords, now: Date.now };
    const services = await createServices(settings, resources);
    // Longer than a proxy keeps an idle connection, so it never uses a closed one.
    const server = createServer(
      { keepAliveTimeout: 125_000 },
      createApp(settings, services, log),
    );
    const lines = await summary(settings, geography);
    await listen(server, settings);
    const greeting = `Roundbrush is running at ${addressOf(server)}`;
    console.log([greeting, ...lines].join('\n'));

    log.info({ signal: await stopped }, 'stopping');
    await drain(server);
  } finally {
    clearInterval(sweeper);
    await Promise.all([mailer?.close(), passwords.close(), geography.close()]);
    await db.destroy();
  }
}

export const serveCommand = (settings: () => Settings) =>
  new Command('serve')
    .description('serve the API and the web app')
    .action(() => serve(settings()));
