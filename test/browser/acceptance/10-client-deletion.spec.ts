import { expect, test } from '../support/fixtures';
import {
  addPhoto,
  filesOf,
  openClientTab,
  regularClient,
} from '../support/visits';

test('10. Client deletion', async ({ app, business }) => {
  const helene = await regularClient(business);
  await helene.visit();
  await helene.payment(2500);
  await helene.note('2027-01-05', { shade: '6.1' });
  await business.client('Ada Whitlock');
  await app.open(business);
  await openClientTab(app, 'Gallery');
  await addPhoto(app, 'Bob');
  await expect.poll(() => business.rows('gallery-photos')).toHaveLength(1);
  expect(await filesOf(app)).toHaveLength(1);

  await app.tap('More');
  await app.tap('Delete client');
  await expect(
    app.text(/Hélène Marsh, with 1 visit, 1 payment, 1 .*note and 1 photo/),
  ).toBeVisible();
  await expect(app.button('Delete for good')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('delete');
  await app.inspect('client-delete');
  await app.tap('Delete for good');

  await expect(app.button(/^Ada Whitlock/)).toBeVisible();
  await expect(app.button(/Hélène Marsh/)).toHaveCount(0);
  await app.tab('Planning');
  await expect(app.text('No visits')).toBeVisible();
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ lastName: 'Whitlock' }]);
  for (const table of [
    'appointments',
    'payments',
    'technical-notes',
    'gallery-photos',
  ]) {
    expect(await business.rows(table), table).toEqual([]);
  }
  await expect.poll(() => filesOf(app)).toEqual([]);
});
