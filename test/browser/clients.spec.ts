import { at, expect, places, test, TODAY } from './support/fixtures';

const rows = (app) =>
  app.page.getByTestId('client-row').filter({ visible: true });

/** The names from top to bottom, which is not the order of recycled rows. */
const names = (app) =>
  rows(app).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => row.innerText.split('\n')[1]),
  );

test('the list is searched and filtered', async ({ app, business }) => {
  await business.client('Zoé Young', places.weir, {
    phone: '+442079460123',
    tags: ['Fine', 'Allergy: latex'],
  });
  await business.client('Marc Émery', null, {
    phone: '+441134960456',
    address: 'The Old Forge',
    addressStatus: 'not_found',
  });
  await business.client("Anne-Marie O'Dell", places.kiln);
  await app.open(business);
  await app.tab('Clients');
  await expect
    .poll(() => names(app))
    .toEqual(['Marc Émery', "Anne-Marie O'Dell", 'Zoé Young']);
  await expect(app.button(/^Zoé Young.*Allergy: latex$/)).toBeVisible();
  await app.inspect('clients');

  const search = app.field('Search by name or phone');
  for (const [query, name] of [
    ['young zoe', 'Zoé Young'],
    ['odell', "Anne-Marie O'Dell"],
    ['0113 49', 'Marc Émery'],
    ['+44 20', 'Zoé Young'],
  ]) {
    await search.fill(query);
    await expect.poll(() => names(app)).toEqual([name]);
  }

  await app.tap('Clear');
  await app.role('radio', 'No number').click();
  await expect.poll(() => names(app)).toEqual(["Anne-Marie O'Dell"]);
  await app.role('radio', 'No address').click();
  await expect.poll(() => names(app)).toEqual(['Marc Émery']);

  await search.fill('tom okafor');
  await app.tap('Show all clients');
  await app.inspect('clients-none-found');
  await app.tap('Add as a new client');
  await expect(app.field('Last name')).toHaveValue('Okafor');
});

test('the letter index jumps through a long list', async ({
  app,
  business,
}) => {
  for (const letter of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
    await business.client(`Ada ${letter}arrow`);
    await business.client(
      `Maria-Magdalena ${letter}etherstonehaugh-Cholmondeley`,
    );
  }
  await app.open(business);
  await app.tab('Clients');
  await expect(app.text('Ada Aarrow')).toBeInViewport();
  await app.inspect('clients-long');

  await app
    .role('slider', 'Letter index')
    .click({ position: { x: 30, y: 18.5 * 20 } });
  await expect(app.text('Ada Sarrow')).toBeInViewport();

  // Under another screen, the list keeps its place and draws no more of itself.
  await app.tap(/^Ada Sarrow/);
  await app.tab('History');
  expect(await app.page.getByTestId('client-row').count()).toBeLessThan(35);
  await app.tap('Back');
  await expect(app.text('Ada Sarrow')).toBeInViewport();

  await app.field('Search by name or phone').fill('ada');
  await expect(app.text('Ada Aarrow')).toBeInViewport();
});

test('a client is called, texted, e-mailed and driven to', async ({
  app,
  business,
}) => {
  await business.client(
    'Maria-Magdalena Featherstonehaugh-Cholmondeley',
    places.weir,
    {
      phone: '+442079460123',
      otherPhones: [{ label: 'Carer', number: '+441134960456' }],
      email: 'maria-magdalena.featherstonehaugh@example.org',
      tags: ['Fine', 'Wavy', 'Grey', 'Allergy: latex'],
    },
  );
  await app.open(business);
  await app.tab('Clients');
  await app.tap(/^Maria-Magdalena/);
  await app.inspect('client-detail-long');

  await app.page.setViewportSize({ width: 320, height: 568 });
  for (const tab of [
    'Info',
    'History',
    'Payments',
    'Technical notes',
    'Gallery',
  ]) {
    await expect(app.role('tab', tab)).toBeInViewport({ ratio: 1 });
  }
  for (const button of [
    'Call',
    '020 7946 0123',
    'Text',
    'Carer · 0113 496 0456',
    'E-mail',
    'Directions',
  ]) {
    await app.tap(button);
  }
  expect(await app.openedLinks()).toEqual([
    'tel:+442079460123',
    'sms:+441134960456',
    'mailto:maria-magdalena.featherstonehaugh@example.org',
    expect.stringContaining(String(places.weir.lat)),
  ]);
});

test('merging two clients keeps all of both', async ({ app, business }) => {
  const cut = [await business.service('Cut', 30, 3000)];
  const short = await business.client('H Marsh', null, {
    phone: '+442079460123',
    tags: ['Allergy: PPD'],
  });
  const full = await business.client('Hélène Marsh', places.weir, {
    phone: '+441134960456',
    otherPhones: [{ label: 'Home', number: '+442079460123' }],
  });
  await business.visit(short, at('10:00', '2026-11-03'), cut, {
    status: 'done',
  });
  await business.visit(full, at('10:00'), cut);
  const clientId = full.id;
  await business.put('payments', {
    clientId,
    amountCents: 3000,
    method: 'cash',
    paidOn: TODAY,
  });
  await business.put('technical-notes', {
    clientId,
    date: TODAY,
    text: 'Roots first',
  });
  await business.put('gallery-photos', {
    clientId,
    localPath: 'photos/a.jpg',
    takenAt: at('07:00'),
  });

  await app.open(business);
  await app.tab('Clients');
  await app.tap(/^H Marsh/);
  await app.tap('More');
  await app.tap(/^Merge with another client/);
  await expect(app.text('Possibly the same person')).toBeVisible();
  await app.inspect('merge-choose');
  await app
    .button(/^Hélène Marsh/)
    .first()
    .click();
  await app.role('radio', /^Hélène Marsh/).click();
  await expect(
    app.text('1 visit, 1 payment, 1 technical note and 1 photo'),
  ).toBeVisible();
  await app.inspect('merge-preview');
  await app.tap('Merge clients');

  await expect(app.role('heading', 'Hélène Marsh')).toBeVisible();
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([
      {
        id: short.id,
        firstName: 'Hélène',
        phone: full.phone,
        otherPhones: full.otherPhones,
        address: places.weir.label,
        tags: ['Allergy: PPD'],
      },
    ]);
  const tables = [
    'appointments',
    'payments',
    'technical-notes',
    'gallery-photos',
  ];
  const records = (await Promise.all(tables.map(business.rows))).flat();
  expect(records.map((row) => row.clientId)).toEqual(Array(5).fill(short.id));
});
