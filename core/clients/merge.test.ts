import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clientFields } from '../records/schemas';
import { mergeClients } from './merge';

const client = (fields) =>
  clientFields.parse({ firstName: 'Ida', lastName: 'Voss', ...fields });
const merge = (kept, other) =>
  mergeClients(
    client(kept),
    client(other),
    'CH',
    (terms) => `Cut at ${terms.priceCents}`,
  );

test('fills the gaps of the kept client, and says nothing twice', () => {
  const both = { preferences: 'Tea, no sugar', address: '8 Alder Walk' };
  const place = { lat: 47, lng: 9, addressStatus: 'manual' };
  expect(
    merge(
      {
        ...both,
        phone: '+41765550218',
        tags: ['Fine'],
        addressStatus: 'not_found',
      },
      {
        ...both,
        ...place,
        phone: '076 555 02 18',
        email: 'ida@example.org',
        tags: ['fine', 'Allergy: PPD'],
      },
    ),
  ).toEqual(
    client({
      ...both,
      ...place,
      phone: '+41765550218',
      email: 'ida@example.org',
      tags: ['Fine', 'Allergy: PPD'],
    }),
  );
});

test('a second address keeps its own door code', () => {
  expect(
    merge(
      { address: '8 Alder Walk', accessNotes: 'Code 1111' },
      { address: '2 Mill Lane', accessNotes: 'Code 2222', lat: 47, lng: 9 },
    ),
  ).toMatchObject({
    address: '8 Alder Walk',
    lat: null,
    accessNotes: 'Code 1111\nOther address: 2 Mill Lane\nCode 2222',
  });
});

test('an overruled price is noted', () => {
  const serviceId = crypto.randomUUID();
  expect(
    merge(
      { serviceTerms: [{ serviceId, priceCents: 3000 }] },
      { serviceTerms: [{ serviceId, priceCents: 2500, durationMin: 45 }] },
    ),
  ).toMatchObject({
    serviceTerms: [{ serviceId, priceCents: 3000, durationMin: 45 }],
    preferences: 'Other terms: Cut at 2500',
  });
});

test('the merged client no longer belongs to an import', () => {
  expect(merge({ importId: crypto.randomUUID() }, {}).importId).toBeNull();
});

test('no value of either client is lost', () => {
  const maybe = (...values) => fc.constantFrom(null, ...values);
  const numbers = ['+41765550218', '+41445550218', 'ask her son'];
  const anyone = fc.record({
    lastName: fc.constantFrom('Voss', 'Brandt'),
    phone: maybe(...numbers),
    otherPhones: fc.subarray(numbers.map((number) => ({ label: '', number }))),
    email: maybe('a@example.org', 'b@example.org'),
    address: maybe('8 Alder Walk', '2 Mill Lane'),
    accessNotes: maybe('Code 1111', 'Side door'),
    preferences: maybe('Tea', 'No razor'),
    tags: fc.subarray(['Fine', 'Allergy: PPD', '⭐']),
  });
  fc.assert(
    fc.property(anyone, anyone, (kept, other) => {
      const merged = JSON.stringify(clientFields.parse(merge(kept, other)));
      const values = [kept, other]
        .flatMap(Object.values)
        .flat()
        .filter(Boolean);
      for (const value of values)
        expect(merged).toContain(value.number ?? value);
    }),
  );
});
