import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entriesIn, lines, previewRows } from '../../test/support/contacts';
import { pastImports } from './imports';
import { keptAsItIs, mended, settled } from './mend';
import { clientOf } from './problems';

const sheet = (...rows) =>
  entriesIn(lines('Name;Tel;Mail;Address;Notes', ...rows));
const verdicts = (entries, clients?) =>
  previewRows(entries, clients).map(({ verdict }) => verdict);
const imported = (entries) =>
  previewRows(entries)
    .filter(({ verdict }) => verdict === 'new')
    .map(({ draft }) => ({ ...clientOf(draft), importId: 'first' }));
const mend = (row, fields) =>
  settled(row, mended(row, { ...row.draft, ...fields }, 'CH'), 'CH');

test('a shared number or address merges nobody', () => {
  const family = sheet(
    'Léa Favre;0215550140;;Weg 1',
    'Luc Favre;0215550140;;Weg 1',
    'Favre;0215550140',
  );
  expect(verdicts(family)).toEqual(['new', 'new', 'attention']);
  expect(verdicts(family, imported(family.slice(0, 1)))).toEqual([
    'known',
    'new',
    'attention',
  ]);
});

test('a repeat within the file gives its details to the first row', () => {
  const [first, repeat] = previewRows(
    sheet(
      'Léa Favre;0795550141;;;Tea',
      'FAVRE Lea;+41795550141, 0215550140;lea@example.org;;Dog',
    ),
  );
  expect(repeat).toMatchObject({
    verdict: 'known',
    reason: 'Repeats row 2, and is joined to it',
  });
  expect(first.draft).toMatchObject({
    firstName: 'Léa',
    otherPhones: [{ number: '+41215550140' }],
    email: 'lea@example.org',
    preferences: 'Tea\nDog',
  });
});

test('namesakes stay apart in a file, and are queried against a client', () => {
  const namesakes = sheet(
    'Eva Roth;;;6300 Zug',
    'Eva Roth;0795550141;;6300 Zug',
    'Eva Roth;0795550142;;6300 Zug',
  );
  expect(verdicts(namesakes)).toEqual(['new', 'known', 'new']);

  const clients = imported(namesakes);
  const [third] = previewRows(sheet('Eva Roth;0795550143'), clients);
  expect(third.problems).toMatchObject([
    { message: 'You have a client Eva Roth with other details' },
  ]);
  expect(verdicts([mend(third, {})], clients)).toEqual(['new']);
});

test('one who seems to be here can be added as a separate client', () => {
  const clients = imported(sheet('Eva Roth;0795550141'));
  const [row] = previewRows(sheet('Eva Roth'), clients);
  expect(row.verdict).toBe('known');
  expect(verdicts([mend(row, {})], clients)).toEqual(['new']);
});

test('rows that were mended the first time are known the second time', () => {
  const file = sheet(
    'Sandra;0795550141',
    ';;tom@example.org',
    'Eva Roth;4.18E+10',
    'Léa Favre;07955501;lea@',
    'Ren\ufffd Blanc;0795550145',
    'Bea',
  );
  const fixes = [
    { lastName: 'Keller' },
    { firstName: 'Tom', lastName: 'Okafor' },
    { phone: '079 555 01 43' },
    { phone: '079 555 01 44', email: 'lea@example.org' },
    { firstName: 'René' },
    {},
  ];
  const clients = imported(
    previewRows(file).map((row, at) => mend(row, fixes[at])),
  );
  expect(clients).toHaveLength(6);
  expect(verdicts(file, clients)).toEqual(Array(6).fill('known'));
});

test('keeping a row as it is loses nothing and makes nothing up', () => {
  const [half, nameless] = sheet(
    'Sandra;ask her son;sandra at home',
    ';0795550141',
  ).map((entry) => keptAsItIs(entry, 'CH'));
  expect(half.draft).toMatchObject({
    firstName: 'Sandra',
    lastName: '–',
    phone: '',
    email: '',
    preferences: 'Phone: ask her son\nE-mail: sandra at home',
  });
  expect(verdicts([half, nameless])).toEqual(['new', 'attention']);
});

const row = fc
  .tuple(
    fc.constantFrom(
      'Eva Roth',
      'Roth, Eva',
      'Léa Roth',
      'Luc Favre',
      'Sandra',
      '',
    ),
    fc.constantFrom(
      '',
      '0795550141',
      '41795550141',
      '0215550140',
      '0795550142',
      '12',
    ),
    fc.constantFrom('', 'a@example.org', 'b@example.org', 'a@'),
    fc.constantFrom('', 'Weg 1', 'Weg 2', 'Zug'),
  )
  .map((cells) => `${cells.join(';')};note`);

test('every row gets a verdict, and importing twice adds nothing', () => {
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 12 }), (rows) => {
      const entries = sheet(...rows);
      const clients = imported(entries.map((entry) => keptAsItIs(entry, 'CH')));
      const again = verdicts(entries, clients);
      expect(again).toHaveLength(rows.length);
      expect(again).not.toContain('new');
    }),
    { numRuns: 300 },
  );
});

test('lists earlier imports, newest first', () => {
  const clients = [
    ['a', '02'],
    [null, '03'],
    ['b', '04'],
    ['a', '01'],
  ].map(([importId, day]) => ({ importId, createdAt: `2027-01-${day}` }));
  expect(pastImports(clients)).toEqual([
    { id: 'b', at: '2027-01-04', count: 1 },
    { id: 'a', at: '2027-01-01', count: 2 },
  ]);
});
