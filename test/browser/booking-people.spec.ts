import { bookingForm } from './support/booking';
import { at, expect, places, test } from './support/fixtures';

let form, cut, ada;

test.beforeEach(async ({ app, business }) => {
  form = bookingForm(app, business);
  cut = await business.service('Cut', 30, 3000);
  ada = await business.client('Ada Whitlock', places.weir);
});

test('a family is booked back to back, and moves as one', async ({
  app,
  business,
}) => {
  const ben = await business.client(
    'Bartholomew Whitlock-Featherstonehaugh',
    places.weir,
  );
  await app.open(business);
  await form.openFor('Ada');
  await form.service('Cut').click();
  await form.chip('10:00').click();
  await app.field('Client’s needs').fill('Keep the length');
  await app.tap('Add another person at this address');
  await expect(app.role('heading', 'At this address')).toBeVisible();
  await form.client('Bartholomew').click();
  await app.tap('Book');
  await expect(app.role('alert')).toHaveText(
    'Choose a service for Bartholomew first',
  );
  await form.service('Cut').last().click();
  await app.inspect('booking-family');
  await app.tap('Book');
  const [{ stopId }] = await form.expectScheduled([
    {
      clientId: ada.id,
      start: at('10:00'),
      totalCents: 3000,
      needsNote: 'Keep the length',
      stopId: expect.any(String),
    },
    { clientId: ben.id, start: at('10:30'), totalCents: 3000, needsNote: null },
  ]);

  await app.tap(/Bartholomew/);
  await app.tap('Move');
  await form.chip('14:00').click();
  await app.tap('Save');
  await form.expectScheduled([
    { clientId: ada.id, start: at('14:00'), stopId },
    { clientId: ben.id, start: at('14:30'), stopId },
  ]);
});

test('a changed duration and price are remembered, beside a one-off service', async ({
  app,
  business,
}) => {
  await app.open(business);
  await form.openFor('Ada');
  await app.inspect('booking-no-service');
  await form.service('Cut').click();
  await app.tap(/^Change time or price/);
  await app.field('Duration').fill('2');
  await app.field('Price').fill('34,50');
  await app.tap('Done');
  await expect(app.role('alert')).toContainText('5 to 480');
  await app.inspect('booking-line');
  await app.field('Duration').fill('45');
  await app.tap('Done');

  await app.tap('One-off service');
  await app.field('Name').fill('Wig fitting');
  await app.field('Price').fill('10');
  await app.tap('Add service');
  await form.chip('09:00').click();
  await app.tap('Book');
  await form.expectScheduled([{ end: at('10:15'), totalCents: 4450 }]);

  await form.openFor('Ada');
  await expect(app.text('Already booked for Tue 12 Jan, 09:00')).toBeVisible();
  await form.service('Wig fitting').click();
  await expect(app.text('45 min · £34.50')).toBeVisible();
});

test('a repeat shows its clashes, and later changes from one visit on', async ({
  app,
  business,
}) => {
  const tom = await business.client('Tom Okafor', places.kiln);
  await business.visit(tom, at('10:00', '2027-02-23'), [cut]);
  await business.put('blocked-periods', {
    start: at('00:00', '2027-05-17'),
    end: at('00:00', '2027-05-24'),
    reason: 'Holiday',
  });
  await app.open(business);
  await form.openFor('Ada');
  await form.service('Cut').click();
  await form.chip('10:15').click();
  await app.role('switch', 'Repeat').click();
  await expect(app.text('2 following visits have a clash')).toBeVisible();
  await app.text('Blocked: Holiday').scrollIntoViewIfNeeded();
  await app.inspect('booking-repeat');
  await app.tap('Use 11:10');
  await app.tap(/^Skip Tue 18 May/);
  await app.tap('Book 3 visits');
  await form.expectScheduled([
    { start: at('10:15') },
    { clientId: tom.id },
    { start: at('11:10', '2027-02-23') },
    { start: '2027-04-06T09:15:00.000Z' },
  ]);

  await app.tap(/Ada Whitlock/);
  await app.tap('Move');
  await app.role('radio', 'This and 2 following').click();
  await form.day('Wednesday 13').click();
  await form.chip('15:00').click();
  await app.tap('Save 3 visits');
  await form.expectScheduled([
    { start: at('15:00', '2027-01-13') },
    { clientId: tom.id },
    { start: at('15:00', '2027-02-24') },
    { start: '2027-04-07T14:00:00.000Z' },
  ]);
});

test('a done visit can be corrected, and booked again at the usual interval', async ({
  app,
  business,
}) => {
  await business.visit(ada, at('10:00', '2026-12-15'), [cut], {
    status: 'done',
  });
  const { id } = await business.visit(ada, at('07:00'), [cut], {
    status: 'done',
    doneAt: at('07:30'),
  });
  await app.open(business);
  await app.tap(/Ada Whitlock/);
  await app.tap(/^Edit/);
  await app.tap(/^Change time or price/);
  await app.field('Price').fill('20');
  await app.role('switch', /^Remember/).click();
  await app.tap('Done');
  await app.tap('Save');
  await expect
    .poll(() => business.rows('appointments'))
    .toContainEqual(
      expect.objectContaining({ id, status: 'done', totalCents: 2000 }),
    );

  await app.tap(/Ada Whitlock/);
  await app.tap(/^Book again/);
  await expect(form.best.first()).toContainText('Tue 9 Feb');
  await form.best.first().click();
  await app.tap('Book');
  await form.expectScheduled([
    { start: expect.stringContaining('2027-02-09'), totalCents: 3000 },
  ]);
});

test('the form asks before discarding, and only when there is something to lose', async ({
  app,
  business,
}) => {
  await app.open(business);
  await form.openFor('Ada');
  await app.tap('Close');

  await form.openFor('Ada');
  await app.field('Client’s needs').fill('Shorter');
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.field('Client’s needs')).toHaveValue('Shorter');
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.text('No visits')).toBeVisible();
});

test('one of a family moves alone, to a date picked weeks ahead', async ({
  app,
  business,
}) => {
  const ben = await business.client('Ben Whitlock', places.weir);
  const stopId = crypto.randomUUID();
  await business.visit(ada, at('10:00'), [cut], { stopId });
  await business.visit(ben, at('10:30'), [cut], { stopId });
  await app.open(business);
  await app.tap(/Ben Whitlock/);
  await app.tap('Move');
  await app.tap('Leave out Ada');
  await app.tap('Other date');
  await app.text(/^29$/).first().click();
  await expect(app.text('Around Fri 29 Jan')).toBeVisible();
  await app.tap('Save');
  await form.expectScheduled([
    { clientId: ada.id, start: at('10:00') },
    { clientId: ben.id, start: at('10:30', '2027-01-29'), stopId: null },
  ]);
});

test('with no services on offer a one-off will do, and a new client loses nothing entered', async ({
  app,
  business,
}) => {
  await business.remove('services', cut.id);
  await app.open(business);
  await form.openFor('Ada');
  await app.inspect('booking-no-services');
  await app.tap('One-off service');
  await app.field('Name').fill('Trim');
  await app.field('Price').fill('12');
  await app.tap('Add service');
  await form.chip('10:00').click();
  await app.field('Client’s needs').fill('Shorter');

  await form.client('Ada').click();
  await app.field('Name or phone number').fill('Noor Haddad');
  await app.tap(/^New client/);
  await app.tap('Save client');
  await app.tap('Book');
  const [visit] = await form.expectScheduled([
    { start: at('10:00'), totalCents: 1200, needsNote: 'Shorter', address: '' },
  ]);
  expect(visit.clientId).not.toBe(ada.id);
});
