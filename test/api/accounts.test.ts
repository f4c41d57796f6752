import { DAY_MS } from '@roundbrush/core/time/calendar';
import { deleteExpired } from '@roundbrush/server/models/expiry';
import jwt from 'jsonwebtoken';
import { afterEach, expect, test } from 'vitest';
import { apiForFile } from './support/api';
import { bearer, caller, newLogin, signUp } from './support/calls';
import { dump } from './support/database';
import { fillDiary } from './support/samples';

const { url, db, clock } = await apiForFile();
const call = caller(url);
const signIn = (login) => call('POST', '/auth/sign-in', login);
const statusWith = async (token: string) =>
  (await caller(url, bearer(token))('GET', '/tables/clients')).status;

afterEach(() => void (clock.aheadMs = 0));

test('an address ignores case and outer spaces', async () => {
  const { login, user } = await signUp(url);
  const typed = { ...login, email: ` ${login.email.toUpperCase()} ` };
  const { body } = await signIn(typed);
  expect(body.user).toEqual({
    id: user.id,
    email: login.email,
    createdAt: user.createdAt,
  });
  expect(await statusWith(body.token)).toBe(200);
  expect(await call('POST', '/auth/sign-up', typed)).toMatchObject({
    status: 409,
    body: { error: { code: 'email_taken' } },
  });
});

test('of several sign-ups with one address at once, one succeeds', async () => {
  const login = newLogin();
  const answers = await Promise.all(
    [1, 2, 3].map(() => call('POST', '/auth/sign-up', login)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test.each([
  ['password', 'seven77'],
  ['password', 'é'.repeat(37)],
  ['email', 'nobody'],
  ['email', 'a@example.com\r\nBcc: b@example.com'],
  ['email', 'a\0@example.com'],
])('sign-up names a bad %s: %j', async (field, value) => {
  const login = { ...newLogin(), [field]: value };
  const { status, body } = await call('POST', '/auth/sign-up', login);
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { login } = await signUp(url);
  const wrong = await signIn({ ...login, password: 'not the password' });
  const unknown = await signIn(newLogin());
  expect([wrong.status, unknown.status]).toEqual([401, 401]);
  expect(wrong.body).toEqual(unknown.body);
});

test('sign-out ends that token and no other', async () => {
  const account = await signUp(url);
  const other = (await signIn(account.login)).body.token;
  expect((await account.call('POST', '/auth/sign-out')).status).toBe(200);
  expect(await statusWith(account.token)).toBe(401);
  expect(await statusWith(other)).toBe(200);
});

test('a new password ends every old token and gives a fresh one', async () => {
  const { call, login, token } = await signUp(url);
  const other = (await signIn(login)).body.token;
  const newPassword = newLogin().password;
  const change = (password) =>
    call('POST', '/account/password', { password, newPassword });

  expect((await change('not the password')).status).toBe(403);
  const { body } = await change(login.password);
  expect(await statusWith(body.token)).toBe(200);
  expect(await statusWith(token)).toBe(401);
  expect(await statusWith(other)).toBe(401);
  expect((await signIn(login)).status).toBe(401);
  expect((await signIn({ ...login, password: newPassword })).status).toBe(200);
});

test('a token that this server did not sign is refused', async () => {
  const claims = jwt.decode((await signUp(url)).token);
  for (const token of [
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    'nonsense',
  ]) {
    expect(await statusWith(token)).toBe(401);
  }
});

test('a token lasts while it is used, and ends after 180 idle days', async () => {
  const [used, idle] = [await signUp(url), await signUp(url)];
  clock.aheadMs = 179 * DAY_MS;
  expect(await statusWith(used.token)).toBe(200);
  clock.aheadMs = 181 * DAY_MS;
  expect(await statusWith(used.token)).toBe(200);
  expect(await statusWith(idle.token)).toBe(401);
});

test('the sweep removes what has expired, and no record', async () => {
  await fillDiary(await signUp(url));
  const before = await dump(db);
  await deleteExpired(db, Date.now());
  expect(await dump(db)).toEqual(before);
  await deleteExpired(db, Date.now() + 400 * DAY_MS);
  expect(await dump(db)).toEqual({
    ...before,
    tokens: [],
    attempts: [],
    writes: [],
  });
});
