import { expect } from './fixtures';

/** Waits for the server to hold these values of a field, in A to Z order. */
export const poll = (business, table: string, field: string) =>
  expect.poll(async () =>
    (await business.rows(table)).map((row) => row[field]).sort(),
  );

export async function draftService(app, name: string) {
  await app.tab('Services');
  await app.tap('New service');
  await app.field('Name').fill(name);
  await app.field('Price').fill('20');
}
