import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { pickContactFile } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function pickedCopy(size: number) {
  const copy = {
    size,
    exists: true,
    bytes: jest.fn(async () => Uint8Array.of(65)),
    delete: jest.fn(),
  };
  File.mockImplementation(() => copy);
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'clients.csv', uri: 'file:///cache/clients.csv' }],
  });
  return copy;
}

test('reads the chosen file and leaves no copy behind', async () => {
  const copy = pickedCopy(1);
  expect(await pickContactFile()).toEqual({
    name: 'clients.csv',
    bytes: Uint8Array.of(65),
  });
  expect(copy.delete).toHaveBeenCalled();
});

test('refuses a file over the limit without reading it', async () => {
  const copy = pickedCopy(2e9);
  await expect(pickContactFile()).rejects.toThrow('larger than 50 MB');
  expect(copy.bytes).not.toHaveBeenCalled();
  expect(copy.delete).toHaveBeenCalled();
});

test('a closed picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickContactFile()).toBeNull();
});
