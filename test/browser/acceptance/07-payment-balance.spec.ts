import { expect, test } from '../support/fixtures';
import { regularClient, shown } from '../support/visits';

test('7. Payment balance', async ({ app, business }) => {
  await (await regularClient(business)).visit();
  await app.open(business);
  await app.tap(/Hélène Marsh/);
  await app.tap('Mark done');
  await expect(app.text('£40.00 to pay')).toBeVisible();
  await app.tap('Record payment');
  await expect(app.field('Amount')).toHaveValue('40.00');
  await app.field('Amount').fill('25.00');
  await app.tap('Save payment');

  await app.tap(/Hélène Marsh/);
  await app.tab('Payments');

  await expect(shown(app, 'balance')).toContainText(/Balance due\s*£15\.00/);
  await expect(shown(app, 'payment')).toContainText(['£25.00']);
});
