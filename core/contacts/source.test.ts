import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  card,
  contactsIn,
  entriesIn,
  lines,
  previewRows,
} from '../../test/support/contacts';
import { limits } from '../limits';
import { validateFields } from '../records/validate';
import { ContactFileError } from './file-error';
import { clientOf } from './problems';

const bytes = (text: string) => Buffer.from(text, 'latin1');
const short = 'Name\nZoë O’Cœur';

test.each([
  ['UTF-8', Buffer.from(short)],
  ['UTF-8 with a mark', Buffer.from(`\ufeff${short}`)],
  ['UTF-16', Buffer.from(`\ufeff${short}`, 'utf16le')],
  ['UTF-16, big end first', Buffer.from(`\ufeff${short}`, 'utf16le').swap16()],
  ['Windows-1252', bytes('Name\nZo\xeb O\x92C\x9cur')],
])('reads a two-line file in %s', (_, file) => {
  expect(contactsIn(file)).toMatchObject([
    { firstName: 'Zoë', lastName: 'O’Cœur', problems: [] },
  ]);
});

test.each([
  [
    'spreadsheet workbook',
    bytes('PK\x03\x04\0\0[Content_Types].xml\0xl/workbook.xml'),
  ],
  ['Excel or Word file', bytes('\xd0\xcf\x11\xe0\xa1\xb1')],
  ['zip archive', bytes('PK\x03\x04\0\0contacts.vcf')],
  ['picture', bytes('\x89PNG\r\n')],
  ['PDF', '%PDF-1.7'],
  ['web page', '<!DOCTYPE html><table>'],
  ['not text', Buffer.from(short, 'utf16le')],
  ['is empty', '\ufeff \r\n'],
  ['no contacts', 'Name;Tel\n;\n'],
  [
    'garbled, as in “RenŽ Roth”',
    bytes('Name\nRen\x8e Roth\nJ\x9arg M\x9fller'),
  ],
  ['garbled, as in “LÃ©a Roth”', 'Name\nLÃ©a Roth\nEva MÃ¼ller'],
])('refuses a file, saying "%s"', (cause, file) => {
  expect(() => entriesIn(file)).toThrow(cause);
});

test('refuses a file past the limits', () => {
  const tooMany = limits.importContacts + 1;
  expect(() => entriesIn(new Uint8Array(limits.importBytes + 1))).toThrow(
    'larger than 50 MB',
  );
  expect(() => entriesIn(`Name\n${'Eva Roth\n'.repeat(tooMany)}`)).toThrow(
    '20,000 contacts at most',
  );
  expect(() => entriesIn(card('3.0').repeat(tooMany))).toThrow(
    '20,000 contacts at most',
  );
});

test('queries one garbled name, and no name that is merely foreign', () => {
  const names = [
    'Šárka Žáková',
    'JOÃO SÁ',
    'Łucja Bąk',
    'Þórður Þórðarson',
    'Иван Петров',
    'Nguyễn Hà',
    'Ren\ufffd Roth',
  ];
  const queried = contactsIn(lines('Name', ...names)).filter(
    ({ problems }) => problems.length > 0,
  );
  expect(queried).toMatchObject([{ lastName: 'Roth' }]);
});

const samples = [
  lines(
    'Nom;Prénom;Tél;Mail;Adresse;Tags',
    'Favre;Léa;079 555 01 41;l@example.org;"Rue du Lac 3;\nLausanne";a,b',
    'Roth;Eva;7.9E+08;;;',
  ),
  card(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4B=C3=',
    '=A4;Eva',
    'TEL;CELL:0795550141',
  ) +
    card(
      '4.0',
      'FN:Léa Favre',
      'item1.TEL;TYPE="a,b":1',
      'item1.X-ABLabel:Son',
      'ADR:;;Weg 1\\n;Zug',
      'CATEGORIES:a,b',
    ),
];
const damage = fc.tuple(
  fc.nat(),
  fc.nat(12),
  fc.oneof(
    fc.uint8Array({ maxLength: 6 }),
    fc
      .constantFrom(
        '"',
        '\n',
        ';',
        ':',
        '=',
        '\\',
        '\0',
        '=00',
        '=ED=A0',
        'x'.repeat(400),
        '\nBEGIN:VCARD\n',
      )
      .map(bytes),
  ),
);
const brokenFile = fc.oneof(
  fc.uint8Array({ maxLength: 200 }),
  ...samples.map((sample) =>
    fc.array(damage, { maxLength: 6 }).map((edits) => {
      const file = [...Buffer.from(sample)];
      for (const [at, cut, added] of edits)
        file.splice(at % file.length, cut, ...added);
      return Uint8Array.from(file);
    }),
  ),
);

test('a broken file is refused in words, or each row can be saved or says why not', () => {
  fc.assert(
    fc.property(brokenFile, (file) => {
      let entries;
      try {
        entries = entriesIn(file);
      } catch (error) {
        return void expect(error).toBeInstanceOf(ContactFileError);
      }
      expect(entries).not.toHaveLength(0);
      for (const { verdict, draft, problems, reason } of previewRows(entries)) {
        if (verdict === 'new')
          expect(validateFields('clients', clientOf(draft)).ok).toBe(true);
        else expect(reason ?? problems[0].message).not.toContain('undefined');
      }
    }),
    { numRuns: 600 },
  );
});
