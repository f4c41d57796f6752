import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldErrors } from '../records/validate';
import { noteForm, typedFormula } from './note-form';

const blank = { date: '2027-01-12', text: '', ...typedFormula(undefined) };
const read = (typed) => noteForm.safeParse({ ...blank, ...typed });

test.each([
  ['developerPct', '1.9%', 1.9],
  ['developerPct', '1,9', 1.9],
  ['developerPct', ' 6\u00a0% ', 6],
  ['developerPct', '0', 0],
  ['processingMin', '35 min', 35],
  ['processingMin', '35 Minuten', 35],
  ['processingMin', '35’', 35],
  ['shade', ' 6.10 ', '6.10'],
])('%s typed as "%s" is %j', (field, typed, value) => {
  expect(read({ [field]: typed }).data[field]).toBe(value);
});

test.each([
  ['developerPct', '20 vol', /percentage/],
  ['developerPct', '-6', /percentage/],
  ['developerPct', '%', /percentage/],
  ['developerPct', '1.95', /one decimal/],
  ['developerPct', '120', /0 to 100/],
  ['processingMin', '1h', /minutes, like 35/],
  ['processingMin', '30-40', /minutes, like 35/],
  ['processingMin', '2,5', /whole number/],
  ['text', '  ', /Write a note/],
])('%s typed as "%s" is refused', (field, typed, message) => {
  expect(fieldErrors(read({ [field]: typed }).error)).toEqual({
    [field]: expect.stringMatching(message),
  });
});

test('any formula comes back from the editor as it went in', () => {
  const formulas = fc.record({
    product: fc.option(fc.constant('Permanent cream')),
    shade: fc.option(fc.constant('6/07 + 7.1')),
    developerPct: fc.option(fc.nat(1000).map((tenths) => tenths / 10)),
    processingMin: fc.option(fc.nat(480)),
  });
  fc.assert(
    fc.property(formulas, (formula) => {
      const { data } = read({ text: 'Roots', ...typedFormula(formula) });
      expect(data).toMatchObject(formula);
    }),
  );
});
