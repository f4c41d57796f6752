import { afterAll, afterEach, expect, test } from 'vitest';
import { startMailServer } from '../support/mail';
import { apiForFile } from './support/api';
import { bearer, caller, newLogin, signUp } from './support/calls';
import { dump } from './support/database';

const mail = await startMailServer();
afterAll(mail.close);
const { url, db, clock } = await apiForFile({
  SMTP_URL: mail.url,
  MAIL_FROM: 'Curl Up <hello@example.com>',
});
const withoutMail = await apiForFile();
const fading = await startMailServer();
const withFadingMail = await apiForFile({ SMTP_URL: fading.url });

afterEach(() => void (clock.aheadMs = 0));

const request = (email: string, at = url) =>
  caller(at)('POST', '/auth/reset-request', { email });

async function forgotten() {
  const account = await signUp(url);
  const login = { ...account.login, password: newLogin().password };
  await request(login.email);
  return {
    account,
    login,
    code: await mail.nextCode(login.email),
    reset: (code: string) =>
      caller(url)('POST', '/auth/reset', { ...login, code }),
  };
}

test('the mailed code sets a new password and ends the old tokens', async () => {
  const { account, login, code, reset } = await forgotten();
  expect(mail.mails.at(-1).from).toBe('"Curl Up" <hello@example.com>');
  expect(JSON.stringify(await dump(db))).not.toContain(code);

  const { body } = await reset(` ${code.slice(0, 4)} ${code.slice(4)} `);
  expect(body.user).toEqual(account.user);
  const signIn = (login) => caller(url)('POST', '/auth/sign-in', login);
  const answers = [
    await caller(url, bearer(body.token))('GET', '/map'),
    await account.call('GET', '/map'),
    await signIn(login),
    await signIn(account.login),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 200, 401]);
});

test('a code works once, even if sent several times at once', async () => {
  const { code, reset } = await forgotten();
  const answers = await Promise.all([code, code, code].map(reset));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect((await reset(code)).body.error.code).toBe('wrong_code');
});

test.each([
  [5, 200],
  [10, 400],
])('after %i minutes a code gets %i', async (minutes, status) => {
  const { code, reset } = await forgotten();
  clock.aheadMs = minutes * 60_000;
  expect((await reset(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { code, reset } = await forgotten();
  await Promise.all(Array.from({ length: tries }, () => reset('wrong')));
  expect((await reset(code)).status).toBe(status);
});

test("neither another's code nor a replaced one works", async () => {
  const [mine, theirs] = [await forgotten(), await forgotten()];
  expect((await mine.reset(theirs.code)).status).toBe(400);
  await request(mine.login.email);
  const newer = await mail.nextCode(mine.login.email);
  expect((await mine.reset(mine.code)).status).toBe(400);
  expect((await mine.reset(newer)).status).toBe(200);
});

test('an unknown address gets the same answers and limits, and no mail', async () => {
  async function answersFor({ email, password }) {
    const answers = [];
    for (let i = 0; i < 6; i++) answers.push(await request(email));
    const guess = { email, password, code: 'wrong' };
    answers.push(await caller(url)('POST', '/auth/reset', guess));
    return answers.map(({ status, body }) => [status, body.error?.code]);
  }
  const [unknown, { login }] = [newLogin(), await signUp(url)];
  const answers = await answersFor(unknown);
  expect(answers.slice(4).flat()).toEqual([
    ...[200, undefined, 429, 'rate_limited'],
    ...[400, 'wrong_code'],
  ]);
  expect(await answersFor(login)).toEqual(answers);
  await mail.nextMail(login.email);
  expect(mail.mails.flatMap(({ to }) => to)).not.toContain(unknown.email);
});

test('a reset lets in an owner who has used up the sign-in tries', async () => {
  const { login, code, reset } = await forgotten();
  const signIn = () => caller(url)('POST', '/auth/sign-in', login);
  for (let i = 0; i < 10; i++) await signIn();
  expect((await signIn()).status).toBe(429);
  await reset(code);
  expect((await signIn()).status).toBe(200);
});

test('a server that cannot send mail says so to everyone', async () => {
  await fading.close();
  for (const { url } of [withoutMail, withFadingMail]) {
    for (const { email } of [(await signUp(url)).login, newLogin()]) {
      const { status, body } = await request(email, url);
      expect(status).toBe(503);
      expect(body.error.message).toContain('This server cannot send mail');
    }
  }
});
