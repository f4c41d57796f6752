import { at, expect, test, TODAY } from './support/fixtures';
import { openClientTab, regularClient, shown } from './support/visits';

test('a payment starts from what the visit still needs, and reads amounts as typed', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  const { id: appointmentId } = await helene.visit();
  await helene.payment(2500, { appointmentId, method: 'transfer' });
  await app.open(business);
  await app.tap(/Hélène Marsh/);
  await expect(shown(app, 'bill')).toContainText('Still due£15.00');
  await app.tap('Record payment');
  await expect(app.field('Amount')).toHaveValue('15.00');
  await expect(app.role('radio', 'Transfer')).toBeChecked();
  await app.inspect('record-payment');

  for (const [typed, message] of [
    ['0', 'above zero'],
    ['-5', 'cannot be negative'],
    ['1,200', 'Is that 1200?'],
    ['€10', 'in GBP'],
  ]) {
    await app.field('Amount').fill(typed);
    await app.tap('Save payment');
    await expect(app.text(message)).toBeVisible();
  }
  await app.field('Amount').fill('£ 12,50');
  await app.role('radio', 'Card').click();
  await app.tap('Save payment');

  await expect(shown(app, 'bill')).toContainText('Still due£2.50');
  await expect
    .poll(() => business.rows('payments'))
    .toMatchObject([
      { amountCents: 2500 },
      { appointmentId, amountCents: 1250, method: 'card', paidOn: TODAY },
    ]);
});

test('a mistaken payment shows as credit until it is corrected or deleted', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  const visit = await helene.visit(at('10:00', '2027-01-05'), {
    status: 'done',
  });
  const { id } = await helene.payment(40000, { appointmentId: visit.id });
  await app.open(business);
  await openClientTab(app, 'Payments');
  await expect(shown(app, 'balance')).toContainText('Credit£360.00');

  await shown(app, 'payment').click();
  await app.field('Amount').fill('30');
  await business.put('payments', { method: 'card' }, id);
  await app.tap('Save payment');
  await expect(shown(app, 'balance')).toContainText('Balance due£10.00');
  await expect
    .poll(() => business.rows('payments'))
    .toMatchObject([{ amountCents: 3000, method: 'card' }]);
  await app.inspect('payments');

  await shown(app, 'payment').click();
  await app.tap('Delete payment');
  await app.tap('Delete');
  await expect(shown(app, 'balance')).toContainText('Balance due£40.00');
  await expect(app.text('No payments yet')).toBeVisible();
  await app.inspect('payments-empty');
});

test('the proposed amount follows the linked appointment, and a typed one is kept', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  for (const date of ['2026-12-01', '2027-01-05']) {
    await helene.visit(at('10:00', date), { status: 'done' });
  }
  await app.open(business);
  await openClientTab(app, 'Payments');
  await expect(shown(app, 'balance')).toContainText('Balance due£80.00');
  await app.tap('Record payment');
  await expect(app.field('Amount')).toHaveValue('80.00');

  await app.tap(/^Linked appointment/);
  await app.inspect('linked-appointment');
  await app.tap(/^1 Dec 2026/);
  await expect(app.field('Amount')).toHaveValue('40.00');

  await app.field('Amount').fill('55');
  await app.tap(/^Linked appointment/);
  await app.tap('No appointment');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save payment');
  await expect(shown(app, 'balance')).toContainText('Balance due£25.00');
});
