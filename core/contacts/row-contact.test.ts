import { describe, expect, test } from 'vitest';
import { contactsIn, lines } from '../../test/support/contacts';

/** Parses a one-row CSV whose columns are a full name followed by `cells`. */
function parseRow(cells: Record<string, string>, country = 'CH') {
  const row = { Name: 'Léa Favre', ...cells };
  const csv = lines(Object.keys(row).join(';'), Object.values(row).join(';'));
  return contactsIn(csv, country)[0];
}

describe('allergy tags', () => {
  test('a note that mentions an allergy adds a tag', () => {
    const contact = parseRow({ Notes: 'Likes tea. Allergic to PPD.' });
    expect(contact.tags).toEqual(['Allergy: see preferences']);
  });

  test('a note that negates an allergy adds no tag', () => {
    expect(parseRow({ Notes: 'No known allergies' }).tags).toEqual([]);
  });

  test('a boolean value in the allergy column adds a tag', () => {
    expect(parseRow({ Allergies: 'yes' }).tags).toEqual(['Allergy: ask which']);
  });
});

describe('four-digit postcodes', () => {
  test('a French postcode is zero-padded', () => {
    const cells = { Street: '3 rue du Port', Postcode: '6000', City: 'Nice' };
    expect(parseRow(cells, 'FR').address).toBe('3 rue du Port, 06000 Nice');
  });

  test('a foreign postcode is unchanged', () => {
    const cells = {
      Street: 'Rue du Lac 3',
      Postcode: '1003',
      City: 'Lausanne',
      Country: 'Suisse',
    };
    expect(parseRow(cells, 'FR').address).toContain(', 1003 Lausanne');
  });
});

test('a cell with a phone number and an e-mail address fills both fields', () => {
  expect(parseRow({ Phone: '079 555 01 41 / lea@example.org' })).toMatchObject({
    phone: '+41795550141',
    email: 'lea@example.org',
  });
});
