import { randomUUID } from 'node:crypto';
import { startStandIn } from '../stand-ins/server';
import { startMailServer } from '../support/mail';
import { testWebDir } from './support/build';
import { newBusiness } from './support/business';
import { expect, test } from './support/fixtures';

test('sign-in and sign-up say what is wrong', async ({ app, business }) => {
  await app.page.goto(business.url);
  await expect(app.button('Sign in')).toBeVisible();
  await app.inspect('sign-in');
  await app.signIn({ ...business, password: 'not the password' });
  await expect(app.role('alert')).toContainText(/password/i);

  await app.tap('Create an account');
  await app.field('Password').fill('short');
  await app.tap('Create account');
  await expect(app.role('alert')).toHaveText('Use at least 8 characters');
  await app.inspect('sign-up');

  await app.tap('Back');
  await app.signIn({ ...business, email: ` ${business.email.toUpperCase()} ` });
  await expect(app.role('tab', 'Settings')).toBeVisible();
});

test('a forgotten password is reset with a code sent by SMTP', async ({
  app,
}) => {
  const mail = await startMailServer();
  const server = await startStandIn({ webDir: testWebDir, smtpUrl: mail.url });
  const business = await newBusiness(server.url);
  await app.page.goto(server.url);
  await app.tap('Forgot password?');
  await app.field('E-mail').fill(business.email);
  await app.tap('Send code');
  await app.field('Code').fill(await mail.nextCode(business.email));
  await app.field('New password').fill(randomUUID());
  await app.inspect('reset-password');
  await app.tap('Set password');

  await expect(app.role('tab', 'Settings')).toBeVisible();
  await expect(business.signIn()).rejects.toThrow();
  await Promise.all([server.close(), mail.close()]);
});

test('a server with no mail says so', async ({ app, business }) => {
  await app.page.goto(business.url);
  await app.field('E-mail').fill(business.email);
  await app.tap('Forgot password?');
  await app.tap('Send code');
  await expect(app.text(/cannot send mail/)).toBeVisible();
  await app.inspect('forgot-password');
});

test('changing the password ends the other sign-ins', async ({
  app,
  business,
}) => {
  await app.open(business);
  await app.tab('Settings');
  await app.tap('Change password');
  await app.field('Current password').fill(business.password);
  await app.field('New password').fill(randomUUID());
  await app.inspect('change-password');
  await app.tap('Change password');
  await expect(app.text('Password changed')).toBeVisible();
  await expect(business.rows('clients')).rejects.toThrow();
});

test('signing out keeps unsent changes, and the next person sees none', async ({
  app,
  business,
  server,
}) => {
  const neighbour = await newBusiness(server.url);
  await app.open(business);
  await app.tab('Services');
  server.switches.fail = true;
  await app.tap('Perm');
  await app.field('Price').fill('60');
  await app.tap('Save service');
  await app.tab('Settings');
  await app.tap('Sign out');
  await expect(app.text('1 change has not been sent yet')).toBeVisible();
  await app.tap('Sign out');
  await expect(app.button('Sign in')).toBeVisible();
  server.switches.fail = false;

  await app.signIn(neighbour);
  await app.tab('Services');
  await expect(app.text('Add your first service')).toBeVisible();
  await app.tab('Settings');
  await app.tap('Sign out');
  await expect(app.text('Sign out?')).toBeVisible();
  await app.tap('Sign out');

  await app.signIn(business);
  await expect
    .poll(() => business.rows('services'))
    .toMatchObject([{ name: 'Perm' }]);
  expect(await neighbour.rows('services')).toEqual([]);
});

test('deleting the account needs its password', async ({ app, business }) => {
  await app.open(business);
  await app.tab('Settings');
  await app.tap('Delete account');
  await app.field('Password').fill('not the password');
  await app.tap('Delete everything');
  await expect(
    app.role('alert').filter({ hasText: /password/i }),
  ).toBeVisible();
  await app.inspect('delete-account');

  await app.field('Password').fill(business.password);
  await app.tap('Delete everything');
  await expect(app.text('Your account has been deleted')).toBeVisible();
  await expect(business.signIn()).rejects.toThrow();
});
