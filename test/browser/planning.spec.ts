import { randomUUID } from 'node:crypto';
import { bookingForm } from './support/booking';
import { at, expect, places, test } from './support/fixtures';
import { part, twoStops } from './support/round';

const unknownAddress = { address: '5 Lost Lane', addressStatus: 'not_found' };

/** A week with a little of everything. */
async function busyWeek(business) {
  const cut = await business.service('Cut', 45, 3500);
  const colour = await business.service('Full head of highlights', 75, 8500);
  async function book(name, place, start, services, { tags, ...fields } = {}) {
    const client = await business.client(name, place, {
      tags,
      ...(!place && unknownAddress),
    });
    return business.visit(client, start, services, fields);
  }
  const [mon, wed, thu, fri] = [11, 13, 14, 15].map((day) => `2027-01-${day}`);
  const family = { stopId: randomUUID() };
  const longName = 'Maximiliana-Josephine Featherstonehaugh-Cholmondeley';

  await book('Iris Bell', places.larch, at('10:00', mon), [colour], {
    status: 'done',
  });
  await book('Ada Whitlock', places.chapel, at('09:00'), [cut], {
    status: 'done',
  });
  await book('Hélène Marsh', places.weir, at('10:30'), [cut, colour], {
    tags: ['Fine', 'Allergy: latex'],
  });
  await book('Tom Okafor', places.tannery, at('13:00'), [cut], family);
  await book('Mia Okafor', places.tannery, at('13:45'), [cut], family);
  await book('Rex Dunn', places.heron, at('15:00'), [cut], {
    status: 'cancelled',
  });
  await book(longName, places.millAshwick, at('16:30'), [cut]);
  await book('Noor Haddad', null, at('09:30', wed), [colour]);
  await book('Ines Varga', places.kiln, at('14:00', wed), [cut]);
  await book('Otto Lind', places.orchard, at('14:30', wed), [cut]);
  await book('Una Frost', places.heron, at('16:00', wed), [cut], {
    status: 'no_show',
  });
  await book('Vera Stone', places.beacon, at('11:00', thu), [colour]);
  await business.put('blocked-periods', {
    start: at('14:00', thu),
    end: at('24:00', fri),
    reason: 'Course',
  });
}

test('an empty diary says how to book, by day and by week', async ({
  app,
  business,
}) => {
  await app.open(business);
  await expect(app.text('No visits — tap + to book')).toBeVisible();
  await app.inspect('planning-empty');
  await app.role('radio', /^Sunday/).click();
  await expect(app.text('is a day off')).toBeVisible();
  await app.role('radio', 'Week').click();
  await expect(app.text('No visits — tap + to book')).toBeVisible();
  await app.inspect('week-empty');
});

test('the day lists its stops, and keeps the rest quiet', async ({
  app,
  business,
}) => {
  await busyWeek(business);
  await app.open(business);
  await expect(part(app, 'stop')).toHaveText([
    /09:00.*Ada Whitlock.*Done.*Cut.*3 Chapel Walk/,
    /Hélène Marsh.*Scheduled.*Cut, Full head of highlightsAllergy: latex27 Weir/,
    /Tom Okafor.*Mia Okafor.*Same address/,
    /Maximiliana/,
  ]);
  await expect(part(app, 'leg')).toHaveCount(4);
  await expect(part(app, 'total')).toContainText('5 visits · £260.00');
  await expect(app.role('radio', /^Tuesday.*, 5 visits/)).toBeChecked();
  await expect(app.button(/Rex Dunn.*Cancelled/)).toBeVisible();
  await app.inspect('planning');
  await part(app, 'way-home').scrollIntoViewIfNeeded();
  await app.inspect('planning-afternoon');

  await app.role('radio', /^Wednesday/).click();
  await expect(app.text('The visits overlap by 15 min')).toBeVisible();
  await expect(app.button(/Una Frost.*No-show/)).toBeVisible();
  await app.inspect('planning-troubles');

  await app.role('radio', /^Thursday/).click();
  await expect(app.text('From 14:00')).toBeVisible();
  await app.role('radio', /^Friday/).click();
  await expect(app.text('All day')).toBeVisible();
  await expect(app.button(/^Free/)).toBeHidden();
});

test('the arrows, Today and the date picker change the day', async ({
  app,
  business,
}) => {
  await app.open(business);
  await app.tap('Next week');
  await expect(app.role('radio', /19 January/)).toBeChecked();
  await app.tap('Today');
  await app.tap('Previous week');
  await expect(app.role('radio', / 5 January/)).toBeChecked();
  await app.tap('January 2027, choose a date');
  await app.inspect('planning-date');
  await app.page.getByTestId('react-native-paper-dates-day-2027-0-28').click();
  await expect(app.role('radio', /28 January/)).toBeChecked();
});

test('one tap on the flag moves the visit, and Undo moves it back', async ({
  app,
  business,
}) => {
  const { second } = await twoStops(business, '11:30');
  const stored = async () =>
    (await business.rows('appointments')).find(({ id }) => id === second.id);
  await app.open(business);

  await app.tap('Move Tom to 11:40');
  await expect(app.role('group', 'Travel conflict')).toBeHidden();
  await expect(part(app, 'visit').last()).toContainText('11:4012:40');
  await app.tap('Undo');
  await expect(part(app, 'visit').last()).toContainText('11:3012:30');

  await app.tap('Move Tom to 11:40');
  await expect
    .poll(stored)
    .toMatchObject({ start: at('11:40'), end: at('12:40') });
});

test('a stop with no place shows dashes until its address is fixed', async ({
  app,
  business,
}) => {
  const { cut } = await twoStops(business, '15:00');
  const noor = await business.client('Noor Haddad', null, unknownAddress);
  await business.visit(noor, at('12:00'), [cut]);
  await app.open(business);
  await expect(part(app, 'leg')).toHaveText([
    /^5\.0 km/,
    '—Fix address',
    '—Fix address',
  ]);
  await expect(part(app, 'total')).toContainText(
    'Partial total: 2 drives not counted',
  );

  await app.button('Fix address').first().click();
  await app.field('Address').fill('9 Orchard');
  await app.text('9 Orchard Close').click();
  await app.tap('Save address');
  await expect(part(app, 'leg')).toHaveText([
    /^5\.0 km/,
    /^15\.0 km/,
    /^2\.5 km/,
  ]);
  await expect(part(app, 'total')).not.toContainText('Partial');
});

test('drives that the server does not answer are marked estimates, and asked for again', async ({
  app,
  business,
  page,
}) => {
  await twoStops(business);
  await page.route('**/api/drives', (route) => route.abort());
  await app.open(business);
  await expect(part(app, 'leg')).toHaveText([/^≈ 6\.8 km/, /^≈ 16\.9 km/]);
  await expect(part(app, 'total')).toContainText(/^≈ .*travel not updated/);

  await page.unroute('**/api/drives');
  await page.clock.fastForward('00:30');
  await expect(part(app, 'total')).toContainText(/^17\.5 km/);
  await expect(app.text('travel not updated')).toBeHidden();
});

test('the week shows visits, gaps, conflicts and driving, and leads to the day', async ({
  app,
  business,
}) => {
  await busyWeek(business);
  await app.open(business);
  await app.role('radio', 'Week').click();
  await expect(
    app.button(/^Thursday.*, 1 visit, 20\.0 km · 4\d min driving/),
  ).toBeVisible();
  await expect(app.button(/^Sat.*, free 09:00–18:00/)).toBeVisible();
  await expect(app.text('Course')).toHaveCount(2);
  await expect(part(app, 'total')).toContainText('10 visits');
  await app.inspect('week');

  await app.tap(/13:00, Tom Okafor and 1 more, travel conflict/);
  await expect(app.role('radio', 'Day')).toBeChecked();
  await expect(app.role('group', 'Travel conflict')).toBeVisible();
});

test('in the week, a visit opens and a free gap starts a booking', async ({
  app,
  business,
}) => {
  const form = bookingForm(app, business);
  await twoStops(business);
  await app.open(business);
  await app.role('radio', 'Week').click();
  await app.tap(/12:00, Tom Okafor/);
  await expect(app.button('Mark done')).toBeVisible();
  await app.tap('Back');

  await app.tap(/^Thu.*, free 09:00/);
  await form.client('Ada').click();
  await expect(form.summary).toContainText('Thu 14 Jan · 09:00–10:00');
  await app.tap('Book');
  await expect(app.role('radio', /^Thursday.*, 1 visit/)).toBeChecked();
  await expect(part(app, 'leg')).toHaveText([
    '5.0 km · 10 min · leave by 08:50',
  ]);
});

test('the map numbers the stops', async ({ app, business }) => {
  await busyWeek(business);
  await app.open(business);
  await app.tap('Map');
  await expect(app.role('img', 'Sketch of the route')).toContainText('1234');
  await expect(part(app, 'map-stop')).toHaveText([
    /^1Ada Whitlock/,
    /^2Hélène Marsh/,
    /^3Tom Okafor and 1 more.*min short/,
    /^4Maximiliana/,
    /^Home base/,
  ]);
  await app.inspect('map');
});

test('each stop has its directions', async ({ app, business }) => {
  await twoStops(business);
  await app.open(business);
  await app.tap('Map');
  await app.tap('Directions to Ada Whitlock');
  const [link] = await app.openedLinks();
  expect(decodeURIComponent(link)).toContain(
    `${places.weir.lat},${places.weir.lng}`,
  );
});
