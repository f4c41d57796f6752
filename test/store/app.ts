import { ApiError } from '@/services/api-error';
import { type Call, httpTransport } from '@/services/api-transport';
import { create } from '@/store/edits';
import { createStore } from '@/store/store';
import { MINUTE_MS, toIso } from '@roundbrush/core/time/calendar';
import { copyDatabase } from '@roundbrush/server/models/copy';
import { connectSqlite } from '@roundbrush/server/models/database';
import { migrate } from '@roundbrush/server/models/migrations/index';
import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { Hardware, standInDevice } from '../stand-ins/phone';
import { type StandIn, startStandIn } from '../stand-ins/server';

export let server: StandIn;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

export const newLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});

/**
 * Starts the real store on `hardware`, talking to the stand-in server.
 * `online` may be a function, which decides for each call.
 */
export async function launch(
  hardware = new Hardware(),
  { online = true } = {},
) {
  const http = httpTransport(server.url);
  const network = { online, calls: [] as Call[], inFlight: 0, mostInFlight: 0 };
  const run = standInDevice(hardware, {
    async transport(call) {
      const { online } = network;
      if (!(typeof online === 'function' ? await online(call) : online))
        throw new ApiError(0, { code: 'unreachable', message: 'No signal.' });
      network.calls.push(call);
      network.mostInFlight = Math.max(network.mostInFlight, ++network.inFlight);
      const { body } = await http(call).finally(() => network.inFlight--);
      // Node's Date header does not follow a clock that a test has set.
      return { body, serverTime: Date.now() };
    },
  });
  const store = createStore(run.device);
  store.start();
  await settle();
  return {
    ...run,
    ...store.account,
    hardware,
    network,
    store,
    stage: () => store.state.getState().account.stage,
    status: () => store.state.getState().sync,
    diary: () => store.opened().diary,
    save: (...edits) => store.opened().save(edits.flat()),
    sync: () => store.opened().syncNow(),
  };
}

/** A phone signed in and up to date: to a new account, unless `login` is given. */
export async function signedIn(login?: ReturnType<typeof newLogin>) {
  const app = { ...(await launch()), login: login ?? newLogin() };
  await (login ? app.signIn : app.signUp)(app.login);
  await app.sync();
  return app;
}

/** Backs the server up. Resolves to the way to restore it. */
export async function backUp() {
  const backup = connectSqlite(':memory:');
  onTestFinished(() => backup.destroy());
  await migrate(backup);
  await copyDatabase(server.db, backup);
  return () => copyDatabase(backup, server.db);
}

/** Starts the app anew, with a signal that is gone as soon as it sends writes. */
export async function pullOnly({ hardware }) {
  const app = await launch(hardware, {
    online: ({ body }) => !body?.writes.length,
  });
  await app.sync();
  app.network.online = true;
  return app;
}

export const newProfile = () =>
  create(
    'business-profiles',
    { name: 'Shears', baseAddress: '', bufferMin: 15, currency: 'EUR' },
    randomUUID(),
  );

export const newClient = (fields = {}) =>
  create(
    'clients',
    { firstName: 'Ada', lastName: 'Whitlock', ...fields },
    randomUUID(),
  );

export const newVisit = (
  clientId: string,
  start = Date.UTC(2030, 0, 7, 9),
  minutes = 60,
) =>
  create(
    'appointments',
    {
      clientId,
      start: toIso(start),
      end: toIso(start + minutes * MINUTE_MS),
      totalCents: 4000,
      address: '',
      status: 'scheduled',
    },
    randomUUID(),
  );

export const newPayment = (clientId: string, appointmentId: string) =>
  create(
    'payments',
    {
      clientId,
      appointmentId,
      amountCents: 2500,
      method: 'cash',
      paidOn: '2030-01-07',
    },
    randomUUID(),
  );
