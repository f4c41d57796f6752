import { bookingForm } from './support/booking';
import { at, expect, places, test } from './support/fixtures';

let form, cut, ada, tom;

// Tom lives 25 minutes from Ada, and has the hour from 10:00.
test.beforeEach(async ({ app, business }) => {
  form = bookingForm(app, business);
  cut = await business.service('Cut', 60, 3000);
  ada = await business.client('Ada Whitlock', places.weir);
  tom = await business.client('Tom Okafor', places.kiln);
  await business.visit(ada, at('10:00', '2026-12-01'), [cut], {
    status: 'done',
  });
  await business.visit(tom, at('10:00'), [cut]);
});

test('warnings name the visit and the minutes, offer a time, and never block', async ({
  app,
  business,
}) => {
  await app.open(business);
  await form.openFor('Ada');
  await form.pickTime('11:30');
  await expect(app.text('10 min short after Tom Okafor')).toBeVisible();
  await app.inspect('booking-warning');
  await app.tap('Use 11:40');
  await expect(form.summary).toContainText('11:40–12:40');
  await expect(app.role('alert')).toHaveCount(0);

  await form.pickTime('10:45');
  await expect(app.text('Overlaps Tom Okafor by 15 min')).toBeVisible();
  await app.button('Book').dblclick();
  await form.expectScheduled([{ clientId: tom.id }, { start: at('10:45') }]);
});

test('outside hours and blocked periods must be confirmed', async ({
  app,
  business,
}) => {
  await business.put('blocked-periods', {
    start: at('00:00', '2027-01-13'),
    end: at('00:00', '2027-01-15'),
    reason: 'Course',
  });
  await app.open(business);
  await form.openFor('Ada');
  await form.pickTime('07:00');
  await expect(app.text('This time is in the past')).toBeVisible();
  await form.pickTime('17:30');
  await app.tap('Book');
  await expect(
    app.role('heading', 'Book outside working hours?'),
  ).toBeVisible();
  await app.inspect('booking-outside-hours');
  await app.tap('Choose another time');

  await form.chip('14:00').click();
  await form.day('Wednesday 13 January, no room').click();
  await expect(app.button('Go to Fri 15 Jan')).toBeVisible();
  await app.inspect('booking-blocked');
  await app.tap('Book');
  await expect(app.role('heading', 'Book in a blocked period?')).toBeVisible();
  await app.tap('Book anyway');
  await form.expectScheduled([
    { clientId: tom.id },
    { start: at('14:00', '2027-01-13') },
  ]);
});

test('a day with no room says why, and leads to the next', async ({
  app,
  business,
}) => {
  await business.put('clients', { preferredParts: ['morning'] }, ada.id);
  await app.open(business);
  await form.openFor('Ada');
  await form.day('Sunday 17').click();
  await expect(app.text('Sunday is a day off')).toBeVisible();
  await app.tap('Go to Mon 18 Jan');
  await form.chip('15:00').click();
  await expect(app.text('Ada prefers mornings')).toBeVisible();
  await app.tap('Book');
  await form.expectScheduled([{}, { start: at('15:00', '2027-01-18') }]);
});

test('road times come in one request, and move no chip', async ({
  app,
  business,
  page,
}) => {
  await app.open(business);
  await expect.poll(() => business.rows('travel-legs')).not.toEqual([]);
  const held = [];
  await page.route('**/api/drives', (route) => held.push(route));
  await form.openFor('Ada');
  // From this far, the road takes longer than the estimate.
  await app.tap(/^Address/);
  await app.field('Address').fill('2 beacon');
  await app.tap(/^2 Beacon Hill/);
  await app.tap('Use this address');
  await expect(app.text('Drive times are estimates')).toBeVisible();
  await expect.poll(() => held.length, 'one request for each address').toBe(2);

  await form.chips.first().scrollIntoViewIfNeeded();
  const boxes = () =>
    app
      .role('radio')
      .evaluateAll((all) =>
        all.map((one) => one.getBoundingClientRect().toJSON()),
      );
  const before = await boxes();
  await Promise.all(held.map((route) => route.continue()));
  await expect(form.chip(/no longer fits/).first()).toBeVisible();
  expect(await boxes()).toEqual(before);
  await app.inspect('booking-marked');
});

test('offline, the form works on marked estimates', async ({
  app,
  business,
  context,
}) => {
  await app.open(business);
  await expect(app.text('Tom Okafor')).toBeVisible();
  await context.setOffline(true);
  await form.openFor('Ada');
  await expect(
    app.text('No connection, so drive times are estimates'),
  ).toBeVisible();
  await expect(form.best.first()).toContainText('≈');
  await form.chip('14:00').click();
  await app.tap('Book');
  await expect(app.button(/Ada Whitlock/)).toBeVisible();

  await context.setOffline(false);
  await form.expectScheduled([{}, { clientId: ada.id, start: at('14:00') }]);
});

test('a free gap in Planning starts a booking there', async ({
  app,
  business,
}) => {
  await app.open(business);
  await app.button(/free/i).last().click();
  await form.client('Ada').click();
  await expect(form.summary).toContainText(/Tue 12 Jan · 11:[45]\d–/);
  await expect(app.role('alert')).toHaveCount(0);
});

test('an address with no place keeps the buffer, and can be fixed on the spot', async ({
  app,
  business,
}) => {
  await business.client('Ines Varga', null);
  await app.open(business);
  await form.openFor('Ines');
  await form.service('Cut').click();
  await expect(app.text('Travel not checked: no address')).toBeVisible();
  await expect(form.chips.first()).toHaveText('11:15');
  await app.inspect('booking-no-address');

  await app.tap('Add address');
  await app.field('Address').fill('27 weir');
  await app.tap(/^27 Weir Lane/);
  await app.tap('Save address');
  await expect(app.text('Travel not checked')).toHaveCount(0);
  // Role locators match only inside the address sheet until it closes.
  await expect(app.button('Book')).toBeVisible();
  await expect(form.chip('11:15')).toBeHidden();
});
