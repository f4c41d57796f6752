import { readFile } from 'node:fs/promises';
import { at, expect, places, test } from './support/fixtures';
import {
  givePhoneContacts,
  importFile,
  openClientsMenu,
} from './support/importing';

const sheet = `My clients 2026;;;;;
Name;Mobile;E-mail;Address;Allergies;Birthday
Whitlock, Ada;7911123401;ada@example.org;${places.orchard.label};PPD;3 May
Zoë van der Berg-Featherstonehaugh;447911123402;zoe.van.der.berg@a-long-domain.example;${places.kiln.label};;
Hélène Marsh;07911 123403;;;;
Sandra;07911 123404;;;;
Tom Okafor;4.47911E+11;;;;
Ada Whitlock;07911 123401;;;;
`;

const names = async (business) =>
  (await business.rows('clients'))
    .map(({ firstName, lastName }) => `${firstName}|${lastName}`)
    .sort();

async function expectCounts(
  app,
  fresh: number,
  attention: number,
  known: number,
) {
  await expect(app.role('tab', `New: ${fresh}`)).toBeVisible();
  await expect(app.role('tab', `Needs attention: ${attention}`)).toBeVisible();
  await expect(app.role('tab', `Already here: ${known}`)).toBeVisible();
}

test('a sheet is previewed, mended and imported, and a second time adds nothing', async ({
  app,
  business,
}) => {
  await business.client('Helene Marsh', places.weir, {
    phone: '+447911123403',
  });
  await app.open(business);
  await openClientsMenu(app, 'Import');
  const file = Buffer.from(sheet, 'latin1');
  await importFile(app, 'clients.csv', file);
  await expectCounts(app, 2, 2, 2);
  await expect(app.text('Columns not imported: Birthday')).toBeVisible();
  await app.inspect('import-new');
  await app.tab('Already here: 2');
  await expect(app.text('Already here as Helene Marsh')).toBeVisible();
  await app.inspect('import-known');
  await app.tab('Needs attention: 2');
  await app.inspect('import-attention');

  await app.tap(/^Sandra/);
  await app.field('Last name').fill('Keller');
  await app.tap('Save');
  await app.tap(/^Tom Okafor.*scientific notation/);
  await app.inspect('import-mend');
  await app.field('Phone').fill('07911 123405');
  await app.tap('Save');
  await expectCounts(app, 4, 0, 2);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Import 4 clients');
  await expect(app.text('4 clients added')).toBeVisible();
  await app.tap('Done');
  await expect(app.text('Sandra Keller')).toBeVisible();

  await expect
    .poll(() => business.rows('clients'))
    .toContainEqual(
      expect.objectContaining({
        firstName: 'Ada',
        phone: '+447911123401',
        tags: ['Allergy: PPD'],
        addressStatus: 'house',
        lat: places.orchard.lat,
      }),
    );
  expect(await names(business)).toEqual([
    'Ada|Whitlock',
    'Helene|Marsh',
    'Sandra|Keller',
    'Tom|Okafor',
    'Zoë|van der Berg-Featherstonehaugh',
  ]);

  await openClientsMenu(app, 'Import');
  await importFile(app, 'clients.csv', file);
  await expectCounts(app, 0, 0, 6);
  await expect(app.button('Nothing to import')).toBeDisabled();
});

test('rows that were left out can be reviewed and kept as they are', async ({
  app,
  business,
}) => {
  await app.open(business);
  await openClientsMenu(app, 'Import');
  await importFile(app, 'clients.csv', sheet);
  await app.tap('Import 3 clients');
  await expect(app.text('Left out: 2 contacts')).toBeVisible();
  await app.inspect('import-done');
  await app.tap('Review');
  await app.tap('Keep all');
  await app.tap('Import 2 clients');
  await expect.poll(() => names(business)).toContain('Sandra|–');
  expect(await names(business)).toHaveLength(5);
});

test('the columns of a sheet with no headings are chosen', async ({
  app,
  business,
}) => {
  await app.open(business);
  await openClientsMenu(app, 'Import');
  await importFile(
    app,
    'list.txt',
    'Whitlock\tAda\t07911 123401\t1234#\nOkafor\tTom\t07911 123402\t\n',
  );
  await expect(app.text('These columns are guessed')).toBeVisible();
  await app.inspect('import-columns');
  await app.tap('Column 1: First name');
  await app.inspect('import-role');
  await app.role('radio', 'Last name').click();
  await app.tap('Column 2: Last name');
  await app.role('radio', 'First name').click();
  await app.tap('Continue');

  await expect(app.text('Columns not imported: Column 4')).toBeVisible();
  await app.tap('Columns');
  await app.tap('Column 4: Not imported');
  await app.role('radio', 'Access notes').click();
  await app.tap('Continue');
  await app.role('checkbox', 'Import Tom Okafor').click();
  await app.tap('Import 1 client');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([
      { firstName: 'Ada', lastName: 'Whitlock', accessNotes: '1234#' },
    ]);
});

test('undo removes an import, at once or later, but no client with a visit', async ({
  app,
  business,
}) => {
  await business.client('Ines Varga');
  await app.open(business);
  await openClientsMenu(app, 'Import');
  await importFile(app, 'clients.csv', sheet);
  await app.tap('Import 3 clients');
  await app.tap('Undo import');
  await app.tap('Remove 3 clients');
  await importFile(app, 'clients.csv', sheet);
  await app.tap('Import 3 clients');
  await app.tap('Done');
  await expect
    .poll(() => business.rows('clients'))
    .toContainEqual(
      expect.objectContaining({ firstName: 'Ada', addressStatus: 'house' }),
    );

  const ada = (await business.rows('clients')).find(
    ({ firstName }) => firstName === 'Ada',
  );
  await business.visit(ada, at('10:00'), [
    await business.service('Cut', 30, 3000),
  ]);
  await app.page.reload();
  await expect(app.text('10:00').first()).toBeVisible();
  await openClientsMenu(app, 'Import');
  await app.inspect('import-start');
  await app.tap('Undo the import of 3 clients');
  await expect(
    app.text('1 client with visits, payments, notes or photos will stay'),
  ).toBeVisible();
  await app.inspect('import-undo');
  await app.tap('Remove 2 clients');
  await expect
    .poll(() => names(business))
    .toEqual(['Ada|Whitlock', 'Ines|Varga']);
  expect(await business.rows('appointments')).toHaveLength(1);
  await expect(app.text('Earlier imports')).toBeHidden();
});

test('many of the phone’s contacts are ticked and imported', async ({
  app,
  business,
}) => {
  await givePhoneContacts(app);
  await app.open(business);
  await openClientsMenu(app, 'Import');
  await app.tap(/^From the phone/);
  await app.role('checkbox', /^Tom Okafor/).click();
  await app.inspect('import-tick');
  await app.tap('Continue with 1');
  await expectCounts(app, 1, 0, 0);
  await app.tap('Back');
  await app.field('Search contacts').fill('0113 496 01');
  await app.tap('Tick all');
  await app.tap('Continue with 2');
  await app.tap('Import 2 clients');
  await expect
    .poll(() => names(business))
    .toEqual(['Noor|Marsh', 'Tom|Okafor']);
});

test('a refused permission and an unreadable file each name their cause', async ({
  app,
  business,
}) => {
  await givePhoneContacts(app, { refused: true });
  await app.open(business);
  await openClientsMenu(app, 'Import');
  await app.tap(/^From the phone/);
  await app.tap('Open settings');
  expect(await app.openedLinks()).toEqual(['app-settings:']);
  await importFile(app, 'clients.xlsx', 'PK\x03\x04 xl/workbook.xml');
  await expect(app.text('This is a spreadsheet workbook')).toBeVisible();
  await app.inspect('import-failure');
});

test('both exports import back as already here', async ({ app, business }) => {
  await business.client('=Zoë Marsh', places.weir, {
    phone: '+447911123403',
    accessNotes: '-1, code 12',
  });
  await business.client('Tom Okafor');
  await app.open(business);
  await openClientsMenu(app, 'Export');
  await expect(app.text('2 clients in one file')).toBeVisible();
  await app.inspect('export');

  const files = {};
  for (const kind of [/^Contact cards/, /^Spreadsheet/]) {
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.tap(kind),
    ]);
    files[download.suggestedFilename()] = await readFile(
      await download.path(),
      'utf8',
    );
  }
  expect(files['roundbrush-clients-2027-01-12.vcf']).toContain('FN:Tom Okafor');
  expect(files['roundbrush-clients-2027-01-12.csv']).toContain(
    `"'=Zoë","Marsh","'+447911123403"`,
  );

  await app.tap('Back');
  await openClientsMenu(app, 'Import');
  for (const [name, text] of Object.entries(files)) {
    await importFile(app, name, text);
    await expectCounts(app, 0, 0, 2);
    await app.tap('Back');
  }
});
