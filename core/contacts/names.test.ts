import { expect, test } from 'vitest';
import { nameOf, splitName } from './names';
import { rawContact } from './raw-contact';

test.each([
  ['Ada Whitlock', 'Ada', 'Whitlock'],
  ['Whitlock, Ada', 'Ada', 'Whitlock'],
  ['Whitlock,Mrs Ada May', 'Ada May', 'Whitlock'],
  ['Anna Maria Rossi', 'Anna Maria', 'Rossi'],
  ['Zoë van der Berg', 'Zoë', 'van der Berg'],
  ['Marie de La Tour', 'Marie', 'de La Tour'],
  ['Di Marsh', 'Di', 'Marsh'],
  ['Anh Le', 'Anh', 'Le'],
  ['Frau Dr. Eva von Arx', 'Eva', 'von Arx'],
  ['M. Luc Favre', 'Luc', 'Favre'],
  ['M. Favre', 'M.', 'Favre'],
  ['Mrs Whitlock', '', 'Whitlock'],
  ['Mr & Mrs Okafor', '', 'Okafor'],
  ['Tom & Sue Okafor', 'Tom & Sue', 'Okafor'],
  ['DUPONT MOREL Anne-Sophie', 'Anne-Sophie', 'DUPONT MOREL'],
  ['AJ Marsh', 'AJ', 'Marsh'],
  ['ADA WHITLOCK', 'ADA', 'WHITLOCK'],
  ['Tom Okafor, Jr.', 'Tom', 'Okafor Jr.'],
  ['Ada Whitlock (Noor’s mum)', 'Ada', 'Whitlock (Noor’s mum)'],
  ['Sandra ✂️', 'Sandra ✂️', ''],
  [' , ', '', ''],
])('splits %s', (whole, firstName, lastName) => {
  expect(splitName(whole)).toEqual({ firstName, lastName });
});

test('splits a name that is known to start with the last name', () => {
  expect(splitName('von Arx Eva Maria', true)).toEqual({
    firstName: 'Eva Maria',
    lastName: 'von Arx',
  });
});

test.each([
  [
    { firstName: 'Zoë', middleName: 'van der', lastName: 'Berg' },
    'Zoë',
    'van der Berg',
  ],
  [{ firstName: 'Ada Whitlock' }, 'Ada', 'Whitlock'],
  [{ lastName: 'Whitlock', fullName: 'Ada Whitlock' }, 'Ada', 'Whitlock'],
  [{ lastName: 'Lloyd Marsh' }, '', 'Lloyd Marsh'],
  [{ firstName: 'Nan', lastName: 'Null' }, 'Nan', 'Null'],
])('names %o', (parts, firstName, lastName) => {
  expect(nameOf(rawContact(parts))).toEqual({ firstName, lastName });
});
