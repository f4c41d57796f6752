import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startMailServer } from '../support/mail';
import { runCommand } from '../support/server';
import { databaseForTest, serverForTest } from './support/api';
import { caller, newLogin, signUp } from './support/calls';
import { administer, onPostgres } from './support/database';
import { fillDiary, newClient } from './support/samples';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });

test('wrong settings are named, and their values are not repeated', async () => {
  const wrong = [
    'PORT',
    'DATABASE_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'TRUST_PROXY',
    'CORS_ORIGINS',
    'RATE_LIMIT_FACTOR',
    'LOG_LEVEL',
    'VALHALLA_URL',
    'PHOTON_URL',
  ];
  const env = Object.fromEntries(wrong.map((name) => [name, 'mistyped']));
  const { code, stderr } = await runCommand(['serve'], env);
  expect(code).toBe(1);
  expect(stderr.match(/(?<=^The setting )\w+/gm)).toEqual(wrong);
  expect(stderr).not.toContain('mistyped');
});

test('a taken port or an unusable folder is named too', async () => {
  const { env } = await serverForTest((await databaseForTest()).env);
  expect(await runCommand(['serve'], env)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Port \d+ is taken.* PORT\.\n$/),
  });
  expect(
    await runCommand(['serve'], { DATA_DIR: import.meta.filename }),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot open the database in DATA_DIR.*\n$/),
  });
});

test('it listens on loopback and logs no secret or client detail', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  const { env } = await databaseForTest();
  const server = await serverForTest({
    ...env,
    SMTP_URL: mail.url,
    LOG_LEVEL: 'debug',
  });
  expect(server.output().stdout).toMatch(
    /^Roundbrush is running at http:\/\/127\.0\.0\.1:\d+\nMap: none yet/,
  );

  const phone = await signUp(server.url);
  const { call, login, token } = phone;
  await fillDiary(phone);
  await phone.send(newClient({ email: 'Quill' }));
  await call('POST', '/sync', '{"lastName": Quill');
  await call('GET', '/tables/Quill?cursor=Quill');
  await call('POST', '/geocode', { address: '1 Quill Street' });
  await call('POST', '/auth/reset-request', login);
  const code = await mail.nextCode(login.email);
  await call('POST', '/auth/reset', { ...login, code });
  await server.stop();

  const { stderr } = server.output();
  expect(
    stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({ route: '/auth/reset', status: 200 }),
  );
  for (const secret of [token, code, login.email, login.password, 'Quill']) {
    expect(stderr).not.toContain(secret);
  }
});

test('only the whole of a 72-byte password signs in', async () => {
  const { url } = await serverForTest((await databaseForTest()).env);
  const login = { ...newLogin(), password: 'é'.repeat(36) };
  await caller(url)('POST', '/auth/sign-up', login);
  const answers = await Promise.all(
    [login, { ...login, password: `${login.password}x` }, newLogin()].map(
      (each) => caller(url)('POST', '/auth/sign-in', each),
    ),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 401]);
});

test('a request under way at shutdown is answered, and tokens outlive it', async () => {
  const server = await serverForTest((await databaseForTest()).env);
  const phone = await signUp(server.url);
  const slow = request(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = server.stop();
  await eventually(() => expect(server.output().stderr).toContain('stopping'));
  const [response] = await once(
    slow.end(JSON.stringify(phone.login)),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);

  await server.start();
  expect(await phone.push(newClient())).toEqual(['stored']);
});

if (onPostgres) {
  test('it carries on when PostgreSQL drops its connections', async () => {
    const { env } = await databaseForTest();
    const phone = await signUp((await serverForTest(env)).url);
    await administer(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
      [new URL(env.DATABASE_URL).pathname.slice(1)],
    );
    await eventually(async () =>
      expect(await phone.push(newClient())).toEqual(['stored']),
    );
  });
}
