import { bookingForm, countTaps } from './support/booking';
import { at, expect, places, test } from './support/fixtures';

const THURSDAY = '2027-01-14';

test('a returning client is booked in 4 taps, beside a neighbour', async ({
  app,
  business,
  page,
}) => {
  const form = bookingForm(app, business);
  const cut = await business.service('Cut', 30, 3000);
  const colour = await business.service('Colour', 90, 5500);
  await business.service('Blow-dry', 30, 2200);
  const helene = await business.client('Hélène Marsh', places.weir, {
    phone: '+447400123456',
    tags: ['Allergy: latex'],
    preferences: 'No hairspray',
    preferredParts: ['morning'],
  });
  for (const date of ['2026-10-20', '2026-12-01']) {
    await business.visit(helene, at('10:00', date), [cut, colour], {
      status: 'done',
    });
  }
  const clientId = helene.id;
  await business.put('payments', {
    clientId,
    amountCents: 15500,
    method: 'cash',
    paidOn: '2026-12-01',
  });
  await business.put('technical-notes', {
    clientId,
    date: '2026-12-01',
    text: '',
    shade: '6.1',
  });
  const tom = await business.client('Tom Okafor', places.heron);
  await business.visit(tom, at('09:00', '2027-01-05'), [cut], {
    status: 'done',
  });
  await business.visit(tom, at('09:00', THURSDAY), [cut]);
  await app.open(business);
  const taps = await countTaps(page);

  await app.tap('New appointment');
  await expect(app.field('Name or phone number')).toBeFocused();
  await expect(app.role('heading', 'Due a visit')).toBeVisible();
  await app.inspect('booking-search');
  await form.client('Hélène Marsh').click();
  for (const known of [
    'Allergy: latex',
    'No hairspray',
    '6.1',
    '£15.00',
    'As last time, 6 weeks ago',
  ]) {
    await expect(app.text(known)).toBeVisible();
  }
  await expect(form.best).toHaveCount(3);
  await form.best.filter({ hasText: 'Thu 14 Jan' }).click();
  await expect(
    app.text('you are 1.6 km away, with Tom Okafor until 09:30'),
  ).toBeVisible();
  await app.inspect('booking-form');
  await app.tap('Book');

  await form.expectScheduled([
    { clientId: tom.id },
    { clientId, totalCents: 8500 },
  ]);
  expect(await taps()).toBe(4);
  await expect(form.day('Thursday 14')).toBeChecked();
  await app.tap('Text client');
  const [link] = await app.openedLinks();
  expect(decodeURIComponent(link)).toContain(
    'sms:+447400123456?body=Hello Hélène, your hair appointment is booked for Thursday 14 January at',
  );
});

test('a new caller with phone and address is booked within 8 taps', async ({
  app,
  business,
  page,
}) => {
  const form = bookingForm(app, business);
  await business.service('Cut', 30, 3000);
  await app.open(business);
  const taps = await countTaps(page);

  await app.tap('New appointment');
  await expect(app.field('Name or phone number')).toBeFocused();
  await page.keyboard.type('Noor Haddad');
  await app.inspect('booking-no-match');
  await app.tap(/^New client/);
  await expect(app.field('Phone')).toBeFocused();
  await page.keyboard.type('07400 123456');
  await app.field('Address').click();
  await page.keyboard.type('27 weir');
  await app.tap(/^27 Weir Lane/);
  await app.tap('Save client');
  await form.service('Cut').click();
  await form.best.first().click();
  await app.tap('Book');

  await form.expectScheduled([
    { address: places.weir.label, lat: places.weir.lat },
  ]);
  expect(await business.rows('clients')).toMatchObject([
    { lastName: 'Haddad', phone: '+447400123456' },
  ]);
  expect(await taps()).toBe(8);
});

test('a visit is moved in 4 taps, at the price that it was booked for', async ({
  app,
  business,
  page,
}) => {
  const form = bookingForm(app, business);
  const cut = await business.service('Cut', 30, 3000);
  const ada = await business.client('Ada Whitlock', places.weir, {
    phone: '+447400123456',
  });
  const { id } = await business.visit(ada, at('10:00'), [
    { ...cut, priceCents: 2500 },
  ]);
  await app.open(business);
  const taps = await countTaps(page);

  await app.tap(/Ada Whitlock/);
  await app.tap('Move');
  await form.chip('10:15').click();
  await app.inspect('booking-move');
  await app.tap('Save');

  await form.expectScheduled([{ id, start: at('10:15'), totalCents: 2500 }]);
  expect(await taps()).toBe(4);
  await app.tap('Text client');
  expect(decodeURIComponent((await app.openedLinks())[0])).toContain(
    'has moved to Tuesday 12 January at 10:15',
  );
});
