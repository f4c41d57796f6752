import { randomUUID } from 'node:crypto';
import { at, expect, places, test, TODAY } from './support/fixtures';
import {
  openClientTab,
  photograph,
  regularClient,
  shown,
} from './support/visits';

async function openVisit(app, business) {
  await app.open(business);
  await shown(app, 'visit').first().click();
}

test('the doorstep view has all that the visit needs', async ({
  app,
  business,
  page,
}) => {
  const helene = await regularClient(business, {
    accessNotes: 'Side gate, code 4417. Park on the lane.',
    preferences: 'No hairspray',
  });
  const colour = await business.service('Colour', 90, 5500);
  const stopId = randomUUID();
  const visit = await business.visit(
    helene.client,
    at('10:00'),
    [helene.cut, colour],
    {
      stopId,
      needsNote: 'A shade warmer than last time',
    },
  );
  await business.visit(
    await business.client('Noor Marsh'),
    at('12:00'),
    [helene.cut],
    { stopId },
  );
  await helene.visit(at('10:00', '2026-12-03'), { status: 'done' });
  await helene.payment(2000, { appointmentId: visit.id });
  await helene.note('2026-12-03', {
    shade: '6.1',
    developerPct: 1.9,
    processingMin: 35,
  });
  await openVisit(app, business);

  for (const text of [
    '10:00–12:00',
    'Allergy: latex',
    places.weir.label,
    'code 4417',
    'A shade warmer',
    '6.1 · 1.9% · 35 min',
  ]) {
    await expect(app.text(text)).toBeInViewport();
  }
  await expect(shown(app, 'bill')).toHaveText(
    /Total£95\.00.*£20\.00Still due£75\.00£40\.00 owed from other visits/,
  );
  await app.inspect('appointment');
  await app.button('Cancel appointment').scrollIntoViewIfNeeded();
  await app.inspect('appointment-end');

  await page.setViewportSize({ width: 320, height: 568 });
  await app.tap(/Noor Marsh/);
  await expect(app.text('12:00–12:30')).toBeInViewport();
  await expect(app.button('Move')).toBeInViewport();
  await expect(app.button('Add a number')).toBeVisible();
});

test('done and paid takes three taps from Planning', async ({
  app,
  business,
}) => {
  const visit = await (await regularClient(business)).visit();
  await app.open(business);

  await app.tap(/Hélène Marsh/);
  await app.tap('Mark done');
  await app.tap('Card');

  await expect(app.text('Paid in full')).toBeInViewport();
  await expect
    .poll(() => business.rows('payments'))
    .toMatchObject([
      {
        appointmentId: visit.id,
        amountCents: 4000,
        method: 'card',
        paidOn: TODAY,
      },
    ]);
  expect(await business.rows('appointments')).toMatchObject([
    { status: 'done' },
  ]);
});

test('double taps act once, and a quick payment can be undone', async ({
  app,
  business,
}) => {
  await (await regularClient(business)).visit();
  await openVisit(app, business);
  await app.button('Mark done').dblclick({ delay: 40 });
  await app.button('Cash').dblclick();
  await expect.poll(() => business.rows('payments')).toHaveLength(1);
  await app.tap('Undo');
  await expect.poll(() => business.rows('payments')).toEqual([]);
});

test('marking done leads on to a note, photos and the next booking', async ({
  app,
  business,
}) => {
  const visit = await (await regularClient(business)).visit();
  await openVisit(app, business);
  await app.tap('Mark done');
  await expect(app.button('Cash')).toBeInViewport();
  await app.inspect('appointment-done');

  await app.tap('Add technical note');
  await app.field('Note').fill('Two centimetres off');
  await app.tap('Save note');
  await expect(shown(app, 'technical-note')).toContainText(
    'Two centimetres off',
  );

  await photograph(app, 'Add photos');
  await app.field('Caption').fill('Front');
  await photograph(app, 'Save and take another');
  await expect(app.field('Caption')).toHaveValue('');
  await app.tap('Save photo');
  await expect(app.button(/^Photo, /)).toHaveCount(2);
  await expect
    .poll(() => business.rows('gallery-photos'))
    .toMatchObject([
      { appointmentId: visit.id, caption: 'Front' },
      { appointmentId: visit.id, caption: null },
    ]);
  await app.button(/^Revert/).scrollIntoViewIfNeeded();
  await app.inspect('appointment-records');

  await app.tap('Book again');
  await expect(app.role('heading', 'New appointment')).toBeVisible();
});

test('call, directions and ready-written texts go to the phone’s apps', async ({
  app,
  business,
}) => {
  await (await regularClient(business)).visit();
  await openVisit(app, business);
  await app.tap('Call');
  // Unless links are being recorded, the next tap would open a real map site.
  expect(await app.openedLinks()).toHaveLength(1);
  await app.tap('Directions');
  await app.tap('Text');
  await app.inspect('appointment-texts');
  await app.tap('Running 15 min late');
  for (const text of [/^Confirmation/, /^Change of time/]) {
    await app.tap('Text');
    await app.tap(text);
  }
  expect((await app.openedLinks()).map(decodeURIComponent)).toEqual([
    'tel:+447700900123',
    expect.stringContaining(`${places.weir.lat},${places.weir.lng}`),
    expect.stringMatching(
      /^sms:\+447700900123.*Hélène.*15 minutes late.*10:15/,
    ),
    expect.stringMatching(/booked for Tuesday,? 12 January at 10:00/),
    expect.stringMatching(/moved to Tuesday,? 12 January at 10:00/),
  ]);
});

test('an address that was not found is fixed from the visit', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business, {
    lastName: 'Featherstonehaugh-Wolfeschlegelsteinhausen de la Tour',
    address: 'The cottage behind the old signal box, second track on the left',
    lat: null,
    lng: null,
    addressStatus: 'not_found',
  });
  const long = await business.service(
    'Full head of highlights with toner and a bonding treatment',
    210,
    123450,
  );
  await business.visit(helene.client, at('10:00'), [long]);
  await openVisit(app, business);
  await app.inspect('appointment-long');

  await app.tap('Fix address');
  await app.field('Address').fill('9 Orchard');
  await app.tap(/9 Orchard Close/);
  await app.tap('Save address');

  await expect(app.text(places.orchard.label)).toBeVisible();
  await expect(app.button('Fix address')).toBeHidden();
  await expect
    .poll(() => business.rows('appointments'))
    .toMatchObject([{ lat: places.orchard.lat }]);
});

test('History is newest first, and draws only what is in view', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  await helene.visit(at('14:00', '2026-12-03'), { status: 'no_show' });
  await helene.visit(at('10:00', '2027-02-23'));
  for (let year = 2020; year < 2027; year++) {
    for (let month = 1; month < 10; month++) {
      await helene.visit(at('10:00', `${year}-0${month}-15`), {
        status: 'done',
      });
    }
  }
  await app.open(business);
  await openClientTab(app, 'History');

  const cards = shown(app, 'history-visit');
  await expect(cards).toContainText([
    /23 February 2027/,
    /3 December 2026.*No-show/,
    /15 September 2026/,
  ]);
  expect(await cards.count()).toBeLessThan(30);
  await app.inspect('history');
  await app.tap(/3 December 2026/);
  await expect(shown(app, 'bill')).toContainText('Not charged');
});
