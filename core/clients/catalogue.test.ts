import { expect, test } from 'vitest';
import { clientFields } from '../records/schemas';
import { cataloguer } from './catalogue';

const client = (lastName, fields = {}) =>
  clientFields.parse({ firstName: 'Ida', lastName, ...fields });
const names = (entries) => entries.map((entry) => entry.client.lastName);

const voss = client('Voss', { phone: '+41765550218' });
const brandt = client('Brandt', { phone: 'ask her son', lat: 47, lng: 9 });

test('lists who lacks a number or a place', () => {
  const { lists } = cataloguer('CH').read([voss, brandt]);
  expect(names(lists.number)).toEqual(['Brandt']);
  expect(names(lists.address)).toEqual(['Voss']);
});

test('forgets a row that changed, and reuses the others', () => {
  const { read } = cataloguer('CH');
  const before = read([voss, brandt]);
  const after = read([client('Adler'), brandt]);
  expect(names(after.lists.all)).toEqual(['Adler', 'Brandt']);
  expect(after.lists.all[1]).toBe(before.lists.all[0]);
  expect(after.matches(voss)).toEqual([]);
});

test('is whole when it is read half prepared', () => {
  const { prepare, read } = cataloguer('CH');
  const clients = [voss, brandt];
  expect(prepare(clients, 1)).toBe(false);
  expect(read(clients).matches(brandt)).toHaveLength(1);
  expect(prepare(clients, 1)).toBe(true);
});
