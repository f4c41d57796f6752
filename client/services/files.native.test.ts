import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { offerFile } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('an export reaches the share sheet, in place of the last one', async () => {
  const sheet = { name: 'clients.csv', mimeType: 'text/csv' };
  await offerFile({ ...sheet, text: 'Ada Whitlock and many more' });
  await offerFile({ ...sheet, text: 'Zoé' });

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/cache\/clients\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('Zoé');
});
