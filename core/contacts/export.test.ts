import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { entriesIn } from '../../test/support/contacts';
import { distinctTags } from '../clients/tag-list';
import { exportCsv, exportVCard } from './export';
import { clientOf } from './problems';
import { finish } from './work';

const awkward = [
  'é',
  '💇',
  ',',
  ';',
  ':',
  '"',
  "'",
  '\\',
  '\\n',
  '=',
  '+',
  '-',
  '@',
  '|',
  'a b',
  'long '.repeat(3) + 'x',
];
const around = (extra = []) =>
  fc
    .array(fc.constantFrom(...awkward, ...extra), { maxLength: 2 })
    .map((parts) => parts.join(''));
const line = fc.tuple(around(), around()).map((ends) => ends.join('Ab'));
const note = fc.array(line, { maxLength: 4 }).map((parts) => parts.join('\n'));
const numbers = fc.shuffledSubarray([
  '+41795550141',
  '+41215550140',
  '+33612345678',
  '+41215550142 ext. 12',
  '555 01',
]);

const draft = fc
  .record({
    firstName: line,
    lastName: line,
    numbers,
    label: fc.constantFrom(
      '',
      'Mobile',
      'Home',
      'Daughter; evenings',
      '=Carer',
    ),
    email: fc.constantFrom('', '+lea@example.org'),
    address: fc.constantFrom(
      '',
      'Rue du Lac 3; 2e étage, 1003 Lausanne',
      '-1 floor, Weg 2',
    ),
    accessNotes: note,
    preferences: note,
    tags: fc
      .array(
        line.filter((tag) => tag.length <= 60),
        { maxLength: 3 },
      )
      .map(distinctTags),
  })
  .map(({ numbers: [phone = '', ...others], label, ...rest }) => ({
    ...rest,
    phone,
    otherPhones: others.map((number) => ({ label, number })),
  }));
const drafts = fc.array(draft, { minLength: 1, maxLength: 4 });

test.each([
  ['vCard', exportVCard],
  ['CSV', exportCsv],
])('our %s imports back the same', (_, write) => {
  fc.assert(
    fc.property(drafts, (clients) => {
      const file = finish(write(clients.map(clientOf)));
      expect(entriesIn(file).map((entry) => entry.draft)).toEqual(clients);
    }),
  );
});

test('no cell starts like a formula', () => {
  fc.assert(
    fc.property(drafts, (clients) => {
      const { data } = Papa.parse(finish(exportCsv(clients.map(clientOf))), {
        delimiter: ',',
      });
      expect(data.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual(
        [],
      );
    }),
  );
});
