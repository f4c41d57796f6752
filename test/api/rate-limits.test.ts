import { afterEach, expect, test } from 'vitest';
import { apiForFile } from './support/api';
import { caller, newLogin, signUp } from './support/calls';

const proxied = await apiForFile({ TRUST_PROXY: '1' });
const direct = await apiForFile({ RATE_LIMIT_FACTOR: '0.1' });
afterEach(() => void (proxied.clock.aheadMs = 0));

const from = (address: string, { url } = proxied) =>
  caller(url, { 'X-Forwarded-For': address });
const signIn = async (call, login) =>
  (await call('POST', '/auth/sign-in', login)).status;
const wrong = (login) => ({ ...login, password: 'not the password' });
const times = (count: number, run: (i: number) => Promise<number>) =>
  Promise.all(Array.from({ length: count }, (_, i) => run(i)));
const tally = (statuses: number[]) =>
  statuses.reduce(
    (sum, each) => ({ ...sum, [each]: (sum[each] ?? 0) + 1 }),
    {},
  );

test('ten wrong passwords shut out that address for a while, not the owner', async () => {
  const { login } = await signUp(proxied.url);
  const stranger = from('203.0.113.1');
  expect(tally(await times(25, () => signIn(stranger, wrong(login))))).toEqual({
    401: 10,
    429: 15,
  });
  const refused = await stranger('POST', '/auth/sign-in', login);
  expect(refused.body.error.message).toMatch(/Try again in \d+ minutes/);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);

  expect(await signIn(from('203.0.113.2'), login)).toBe(200);
  proxied.clock.aheadMs = 15 * 60_000;
  expect(await signIn(stranger, wrong(login))).toBe(401);
  expect(await signIn(stranger, login)).toBe(200);
});

test('guesses from many addresses stop, and a familiar address still gets in', async () => {
  const login = newLogin();
  const home = from('203.0.113.3');
  await home('POST', '/auth/sign-up', login);
  const guesses = await times(110, (i) =>
    signIn(from(`198.51.100.${i}`), wrong(login)),
  );
  expect(tally(guesses)).toEqual({ 401: 100, 429: 10 });
  expect(await signIn(home, login)).toBe(200);
});

test('right passwords and neighbours on one address are not hindered', async () => {
  const shared = from('203.0.113.4');
  await times(11, () => signIn(shared, wrong({ email: 'a@example.com' })));
  const { login } = await signUp(proxied.url);
  expect(tally(await times(50, () => signIn(shared, login)))).toEqual({
    200: 50,
  });
});

test.each([
  ['an IPv6 network', (i: number) => `2001:db8:0:1::${i + 1}`],
  ['what precedes the proxy', (i: number) => `192.0.2.${i}, 203.0.113.5`],
])('%s counts as one address', async (_name, address) => {
  const login = newLogin();
  const guesses = await times(12, (i) => signIn(from(address(i)), login));
  expect(tally(guesses)).toEqual({ 401: 10, 429: 2 });
});

test('a token does not allow more guesses at the password', async () => {
  const { call } = await signUp(proxied.url);
  const guess = async () =>
    (await call('DELETE', '/account', { password: 'wrong' })).status;
  expect(tally(await times(12, guess))).toEqual({ 403: 10, 429: 2 });
});

test('sign-ups are limited, and with no proxy set its header is ignored', async () => {
  const statuses = await times(33, async (i) => {
    const call = from(`192.0.2.${i}`, direct);
    return (await call('POST', '/auth/sign-up', newLogin())).status;
  });
  expect(tally(statuses)).toEqual({ 200: 30, 429: 3 });
});
