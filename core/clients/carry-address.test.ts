import { expect, test } from 'vitest';
import { typedLocation } from '../places/location';
import { visitsToCarry } from './carry-address';

const now = Date.parse('2030-03-04T10:00:00Z');
const from = typedLocation('8 Alder Walk');
const visit = (id, fields = {}) => ({
  id,
  status: 'scheduled',
  end: '2030-03-05T10:00:00Z',
  ...from,
  ...fields,
});
const visits = [
  visit('upcoming', { address: '8, alder walk' }),
  visit('past', { end: '2030-03-04T10:00:00Z' }),
  visit('cancelled', { status: 'cancelled' }),
  visit('at work', { address: '1 Bank Street' }),
  visit('nowhere', { address: '' }),
];
const carried = (change) =>
  visitsToCarry(visits, change, now).map(({ id }) => id);

test('a move or a fix reaches only upcoming visits at the old address', () => {
  expect(carried({ from, to: typedLocation('2 Mill Lane') })).toEqual([
    'upcoming',
  ]);
  expect(carried({ from, to: { ...from, lat: 47, lng: 9 } })).toEqual([
    'upcoming',
  ]);
});

test('a first address reaches visits that were booked without one', () => {
  expect(carried({ from: typedLocation(''), to: from })).toEqual(['nowhere']);
});

test('clearing an address leaves the visits theirs', () => {
  expect(carried({ from, to: typedLocation('') })).toEqual([]);
});
