import { expect, test } from 'vitest';
import { changedFields } from './changed-fields';

const place = { address: '1 Mill Row', lat: 1, lng: 2, addressStatus: 'house' };
const client = { phone: null, tags: ['curly'], ...place };

test('an equal list is no change', () => {
  expect(
    changedFields('clients', client, { ...client, tags: ['curly'] }),
  ).toBeNull();
});

test('a lone field travels alone', () => {
  expect(changedFields('clients', client, { ...client, phone: '1' })).toEqual({
    fields: { phone: '1' },
    previous: { phone: null },
  });
});

test('a field takes its group along', () => {
  expect(changedFields('clients', client, { ...client, lat: 3 })).toEqual({
    fields: { ...place, lat: 3 },
    previous: place,
  });
});
