import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, phoneKey, readPhone } from './phone';

test.each([
  ['076 555 02 18', 'CH', '+41765550218'],
  ['765550218', 'CH', '+41765550218'],
  ['41765550218', 'CH', '+41765550218'],
  ['076/555.02.18', 'CH', '+41765550218'],
  ['+41 (0)76 555 02 18', 'GB', '+41765550218'],
  ['(+41) 76 555 02 18', 'FR', '+41765550218'],
  ['0041 76 555 02 18', 'US', '+41765550218'],
  ['0041 76 555 02 18', null, '+41765550218'],
  ['tel:+41-76-555-02-18', 'CH', '+41765550218'],
  ['\u202a076\u202f555\u00a002\u201118\u202c', 'CH', '+41765550218'],
  ['33612345678', 'CH', '+33612345678'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['044 555 02 18 x12', 'CH', '+41445550218 ext. 12'],
])('reads %s in %s', (typed, country, stored) => {
  expect(readPhone(typed, country)).toMatchObject({ stored, doubt: null });
});

test.each([
  ['076 555', 'CH', '076 555', /too short/],
  ['076 555 02 1', 'CH', '076 555 02 1', /too short/],
  ['33625550123', 'US', '33625550123', /too long/],
  ['ask her son', 'CH', 'ask her son', /not look like/],
  ['4.17656E+10', 'CH', '4.17656E+10', /not look like/],
  ['076 555 02 18', null, '076 555 02 18', /start with \+/],
  ['07700 900456', 'GB', '+447700900456', /may not exist/],
])('queries %s in %s, and keeps it', (typed, country, stored, doubt) => {
  expect(readPhone(typed, country)).toMatchObject({
    stored,
    doubt: expect.stringMatching(doubt),
  });
});

test('tells a mobile from a landline', () => {
  expect(readPhone('076 555 02 18', 'CH').mobile).toBe(true);
  expect(readPhone('044 555 02 18', 'CH').mobile).toBe(false);
});

test('shows a number as it is dialled from the country', () => {
  expect(formatPhone('+41765550218', 'CH')).toBe('076 555 02 18');
  expect(formatPhone('+41765550218', 'LI')).toBe('+41 76 555 02 18');
  expect(formatPhone('076 555', 'CH')).toBe('076 555');
});

test('what is shown reads back as the same number', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(\+|0|00)?[1-9][0-9]{3,12}$/),
      fc.constantFrom('CH', 'GB', 'US', 'IT', 'DE', 'AR', 'LI', null),
      (typed, country) => {
        const { stored } = readPhone(typed, country);
        const shown = formatPhone(stored, country);
        expect(phoneKey(shown, country)).toBe(phoneKey(stored, country));
      },
    ),
    { numRuns: 1000 },
  );
});
