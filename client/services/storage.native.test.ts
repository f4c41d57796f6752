import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const second = {
  put: [['b', 'new']],
  head: ['head', '2'],
  expected: '1',
  remove: ['a'],
};
const stored = () => storage.read(['head', 'a', 'b']);

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.commit({
    put: [['a', 'old']],
    head: ['head', '1'],
    expected: null,
    remove: [],
  });
});

test('a commit swaps the old entries for the new', async () => {
  expect(await storage.commit(second)).toBe(true);
  expect(await stored()).toEqual(['2', null, 'new']);
});

test('a commit on a head that has moved writes nothing', async () => {
  expect(await storage.commit({ ...second, expected: null })).toBe(false);
  expect(await stored()).toEqual(['1', 'old', null]);
});

test('if the entries cannot be written, the head stays', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
  await expect(storage.commit(second)).rejects.toThrow('disk is full');
  expect(await stored()).toEqual(['1', 'old', null]);
});

test('a commit stands even if the old entries cannot be removed', async () => {
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk is full'));
  expect(await storage.commit(second)).toBe(true);
  expect(await stored()).toEqual(['2', 'old', 'new']);
});
