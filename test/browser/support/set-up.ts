import { randomUUID } from 'node:crypto';

/** Creates a random account through the screens, and stops at Setup. */
export async function signUp(app, url: string) {
  const login = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  await app.page.goto(url);
  await app.tap('Create an account');
  await app.field('E-mail').fill(login.email);
  await app.field('Password').fill(login.password);
  await app.tap('Create account');
  return login;
}

/** Goes through Setup with the usual hours. `home` is an address on the map. */
export async function completeSetup(app, home: string) {
  await app.field('Business name').fill('Hair by Robin');
  await app.tap('Continue');
  await app.field('Home base address').fill(home);
  await app.tap(home);
  await app.tap('Continue');
  await app.tap('Finish setup');
}
