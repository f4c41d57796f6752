import { update } from '@/store/edits';
import { expect, test } from 'vitest';
import { launch, newClient, newLogin, server, signedIn } from './app';

const soon = (read) => expect.poll(read, { timeout: 30_000 });

test('a 401 leads to Sign-in, and the queue waits for it', async () => {
  const app = await signedIn();
  const other = await signedIn(app.login);
  const { password } = newLogin();
  await other.changePassword({
    password: app.login.password,
    newPassword: password,
  });

  await app.save(newClient());
  await soon(app.stage).toBe('signed-out');
  expect(app.store.state.getState().account).toMatchObject({
    expired: true,
    user: { email: app.login.email },
  });

  await app.signIn({ ...app.login, password });
  await app.sync();
  await other.sync();
  expect(other.diary().rows('clients')).toHaveLength(1);
});

test('signing out offline keeps unsent writes from the next person, and ends the token later', async () => {
  const first = await signedIn();
  const headers = {
    authorization: `Bearer ${first.hardware.credentials.token}`,
  };
  first.network.online = false;
  await first.save(newClient());
  await first.signOut();
  expect(first.stage()).toBe('signed-out');
  await expect(first.save(newClient())).rejects.toThrow('You are signed out');

  const app = await launch(first.hardware);
  await soon(
    async () => (await fetch(`${server.url}/api/map`, { headers })).status,
  ).toBe(401);
  await app.signUp(newLogin());
  await app.sync();
  expect(app.diary().rows('clients')).toEqual([]);

  await app.signOut();
  await app.signIn(first.login);
  await app.sync();
  expect((await signedIn(first.login)).diary().rows('clients')).toHaveLength(1);
});

test('a conflict that is answered after sign-out is told only to its owner', async () => {
  const app = await signedIn();
  const client = newClient();
  await app.save(client);
  await app.sync();
  const other = await signedIn(app.login);
  await other.save(update('clients', client.id, { phone: '1' }));
  await other.sync();

  app.network.online = false;
  await app.save(update('clients', client.id, { phone: '2' }));
  await app.sync();
  app.network.online = ({ path }) =>
    path === '/sync' && app.signOut().then(() => true);
  await app.sync();
  expect(app.hardware.notices).toEqual([]);

  app.network.online = true;
  await app.signIn(app.login);
  await app.sync();
  expect(app.hardware.notices).toEqual([expect.stringContaining('Ada')]);
});

test("deleting the account wipes that user's storage, but not on a wrong password", async () => {
  const app = await signedIn();
  await app.signOut();
  const othersKeys = [...app.hardware.entries.keys()];
  const login = newLogin();
  await app.signUp(login);
  await app.save(newClient());

  await expect(
    app.deleteAccount({ password: 'not this one' }),
  ).rejects.toMatchObject({ status: 403 });
  expect(app.diary().rows('clients')).toHaveLength(1);

  await app.deleteAccount(login);
  expect(app.store.state.getState().account).toEqual({
    stage: 'signed-out',
    user: null,
    expired: false,
  });
  expect([...app.hardware.entries.keys()]).toEqual(othersKeys);
});
