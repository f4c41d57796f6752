import fc from 'fast-check';
import { expect, test } from 'vitest';
import { duplicateIndex } from './duplicates';

const known = {
  firstName: 'Renée',
  lastName: 'Köhler',
  phone: '+41765550218',
  otherPhones: [{ label: 'Home', number: '+41445550218' }],
  email: 'renee@example.org',
  address: '8 Alder Walk',
};
const person = (firstName, lastName, more = {}) => ({
  firstName,
  lastName,
  ...more,
});

test.each([
  ['same', person('renee', 'KOHLER')],
  ['same', person('Koehler', 'Renee', { phone: '076 555 02 18' })],
  [
    'same',
    person('Renée', 'Köhler', {
      phone: '0785550000',
      email: 'Renee@example.org',
    }),
  ],
  ['similar', person('Renée', 'Köhler', { phone: '078 555 00 00' })],
  ['similar', person('R.', 'Köhler', { phone: '076 555 02 18' })],
  ['similar', person('Renée', 'Kölher', { address: 'Alder Walk 8' })],
  ['household', person('Tim', 'Köhler', { phone: '044 555 02 18' })],
  ['household', person('', '', { phone: '0041765550218' })],
  [undefined, person('Tim', 'Köhler')],
  [undefined, person('Tim', 'Oakes', { address: '8 Alder Walk' })],
  [undefined, person('', '')],
])('%s: %j', (likeness, typed) => {
  const [match] = duplicateIndex([known], 'CH').matches(typed);
  expect(match?.likeness).toBe(likeness);
});

test('the person comes before their household', () => {
  const son = person('Tim', 'Köhler', { phone: known.phone });
  const found = duplicateIndex([son, known], 'CH').matches(known);
  expect(found.map((match) => match.person)).toEqual([known, son]);
});

test('everyone added is found again, however many share a name or number', () => {
  const people = fc.array(
    fc.record({
      firstName: fc.constantFrom('Ann', 'Bo'),
      lastName: fc.constantFrom('Lee', 'Öz'),
      phone: fc.option(fc.nat(99).map((n) => `+41765550${100 + n}`)),
    }),
    { maxLength: 200, size: 'max' },
  );
  fc.assert(
    fc.property(people, (all) => {
      const index = duplicateIndex(all, 'CH');
      return all.every((one) => index.matches(one)[0].likeness === 'same');
    }),
    { numRuns: 20 },
  );
});
