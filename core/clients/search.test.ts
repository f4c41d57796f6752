import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPhone } from '../contacts/phone';
import { directoryOf, letterStarts } from './directory';
import { search } from './search';

const file = [
  { firstName: 'Anne-Marie', lastName: "O'Dell", phone: '+41765550218' },
  { firstName: 'Jürg', lastName: 'Weiß', phone: '044 555 00 41' },
  {
    firstName: 'Chloé',
    lastName: 'Émery',
    otherPhones: [{ label: 'Son', number: '+33639981234' }],
  },
  { firstName: 'Ida', lastName: 'Eberle', phone: 'ask her son' },
  { firstName: 'Pia', lastName: 'Mueller', phone: '775550990' },
  { firstName: 'Ольга', lastName: 'Орлова' },
  { firstName: 'Tom', lastName: 'de Vries' },
];
const found = (query, clients = file, country = 'CH') =>
  search(directoryOf(clients, country), query, country).map(
    ({ client }) => client.lastName,
  );

describe('search', () => {
  test.each([
    [
      '',
      ['de Vries', 'Eberle', 'Émery', 'Mueller', "O'Dell", 'Weiß', 'Орлова'],
    ],
    ['CHLOE', ['Émery']],
    ['emery, chl', ['Émery']],
    ['odell annemarie', ["O'Dell"]],
    ['marie o’dell', ["O'Dell"]],
    ['juerg weiss', ['Weiß']],
    ['müller', ['Mueller']],
    ['devries', ['de Vries']],
    ['орл', ['Орлова']],
    ['076 555', ["O'Dell"]],
    ['02.18', ["O'Dell"]],
    ['0041 76', ["O'Dell"]],
    ['+41 (0)76 5', ["O'Dell"]],
    ['+41 076 5', ["O'Dell"]],
    ['+41 44', ['Weiß']],
    ['041', ['Weiß']],
    ['077 555', ['Mueller']],
    ['06 39 98', ['Émery']],
    ['555 anne', ["O'Dell"]],
    ['+44', []],
    ['chloe weiss', []],
    ['.*z', []],
  ])('%j', (query, lastNames) => expect(found(query)).toEqual(lastNames));

  test('finds any part of a number as the list shows it', () => {
    const starts = [
      ['CH', '+4176555'],
      ['GB', '+44740012'],
      ['US', '+1201555'],
      ['IT', '+39021234'],
      ['HU', '+3620123'],
      ['LI', '+4176555'],
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...starts),
        fc.stringMatching(/^\d{4}$/),
        fc.nat(8),
        fc.integer({ min: 1, max: 16 }),
        ([country, start], end, from, length) => {
          const client = { firstName: 'A', lastName: 'B', phone: start + end };
          const part = formatPhone(client.phone, country).slice(
            from,
            from + length,
          );
          expect(found(part, [client], country)).toEqual(['B']);
        },
      ),
      { numRuns: 500 },
    );
  });

  test('finds anyone by their own names, in either order', () => {
    const name = fc.string({
      unit: fc.constantFrom(..."abEéÖüßłŞя李 -'’."),
      minLength: 1,
    });
    fc.assert(
      fc.property(name, name, (firstName, lastName) => {
        const query = `${lastName} ${firstName}`.toUpperCase();
        expect(found(query, [{ firstName, lastName }])).toEqual([lastName]);
      }),
    );
  });
});

describe('the directory', () => {
  test('sorts by first name within a last name, whatever its case', () => {
    const clients = [
      { firstName: 'Zoe', lastName: 'lee' },
      { firstName: 'Amy', lastName: 'Leeson' },
      { firstName: 'Éva', lastName: 'LEE' },
    ];
    expect(found('', clients)).toEqual(['LEE', 'lee', 'Leeson']);
  });

  test('knows where each letter starts', () => {
    const starts = letterStarts(directoryOf(file, 'CH'));
    expect(starts.map(({ letter, index }) => letter + index)).toEqual([
      'D0',
      'E1',
      'M3',
      'O4',
      'W5',
      '#6',
    ]);
  });

  test('brought up to date in steps, equals one made afresh', () => {
    const name = fc.stringMatching(/^[a-d]{1,3}$/);
    const people = fc.array(fc.record({ firstName: name, lastName: name }));
    fc.assert(
      fc.property(people, people, people, (gone, kept, added) => {
        const now = [...added, ...kept];
        let earlier = directoryOf([...kept, ...gone], 'CH');
        do earlier = directoryOf(now, 'CH', { earlier, atMost: 2 });
        while (earlier.length < now.length);
        expect(earlier).toEqual(directoryOf(now, 'CH'));
      }),
    );
  });
});
