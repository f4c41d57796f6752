import { bookingForm } from '../support/booking';
import { at, expect, test } from '../support/fixtures';

test('3. Appointment times and total', async ({ app, business }) => {
  const form = bookingForm(app, business);
  await business.service('Cut', 30, 3000);
  await business.service('Colour', 90, 5500);
  await business.client('Ada Whitlock');
  await app.open(business);

  await form.openFor('Ada Whitlock');
  await form.service('Cut').click();
  await form.service('Colour').click();
  await form.chip('10:00').click();
  await expect(form.summary).toContainText('10:00–12:00');
  await expect(form.summary).toContainText('£85.00');

  await app.tap('Book');
  await expect(app.role('heading', 'Planning')).toBeVisible();
  await form.expectScheduled([
    { start: at('10:00'), end: at('12:00'), totalCents: 8500 },
  ]);
});
