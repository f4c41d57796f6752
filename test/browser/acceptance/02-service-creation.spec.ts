import { bookingForm } from '../support/booking';
import { expect, test } from '../support/fixtures';

test('2. Service creation', async ({ app, business }) => {
  const form = bookingForm(app, business);
  await business.client('Ada Whitlock');
  await app.open(business);
  await app.tab('Services');
  await expect(app.text('Add your first service')).toBeVisible();

  await app.tap('New service');
  await app.field('Name').fill('Colour');
  await app.field('Duration').fill('90');
  await app.field('Price').fill('55.00');
  await app.tap('Save service');
  await expect(app.button('Colour 1 h 30 min £55.00')).toBeVisible();

  await app.tab('Planning');
  await form.openFor('Ada Whitlock');
  await form.service('Colour').check();
  await form.chip('10:00').click();
  await expect(form.summary).toContainText('10:00–11:30');
  await expect(form.summary).toContainText('£55.00');
});
