// The whole app on React Native's own components, against the real server.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-maps', () => 'MapView');
jest.mock('@/services/notifier', () =>
  jest.requireActual('../../test/stand-ins/device/notifier'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
// FlashList's own Jest set-up is broken, and this is the part that it needs.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

const DATA_DIR = mkdtempSync(join(tmpdir(), 'roundbrush-'));
let server;

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'cli.ts', 'serve'], {
    cwd: join(__dirname, '../../server'),
    env: { DATA_DIR, PORT: '0', LOG_LEVEL: 'error' },
  });
  const [apiAddress] = /http\S+/.exec(await once(server.stdout, 'data'));
  jest.doMock('@/services/api-address', () => ({ apiAddress }));
  // Node's own, from outside Jest's sandbox.
  globalThis.fetch = runInThisContext('fetch');
  globalThis.AbortController = runInThisContext('AbortController');
});

afterAll(async () => {
  server.kill();
  await once(server, 'close');
  rmSync(DATA_DIR, { recursive: true });
});

const patience = { timeout: 90_000, interval: 200 };
const see = (text) => screen.findAllByText(text, {}, patience);
const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }, patience))[0]);
const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);

test('a first day, from sign-up to a paid visit with its note', async () => {
  // Changes come from the network too, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const errors = jest.spyOn(console, 'error');
  const { App } = jest.requireActual('./app');
  render(<App />);
  await tap('Create an account');
  await fill('E-mail', `${randomUUID()}@example.com`);
  await fill('Password', randomUUID());
  await tap('Create account');
  await fill('Business name', 'Hair by Robin');
  await tap('Continue');
  await fill('Home base address', '1 Mill Lane');
  await tap('Continue');
  await see('Address not found');
  await tap(/^Continue/);
  await tap('Finish setup');
  await see(/No visits/);

  await tap('Services', 'tab');
  await tap('New service');
  await fill('Name', 'Colour');
  await fill('Price', '55');
  await tap('Save service');

  await tap('Clients', 'tab');
  await tap('New client');
  await fill('First name', 'Ada');
  await fill('Last name', 'Whitlock');
  await tap('Save client');
  await tap(/^Book/);
  await tap('Colour', 'checkbox');
  await tap(/\d\d:\d\d/, 'radio');
  await tap('Book');

  await tap('Week', 'radio');
  await tap(/Ada Whitlock/);
  await tap('Add technical note');
  await fill('Shade', '6.1');
  await tap('Save note');
  await tap('Record payment');
  await fill('Amount', '40');
  await tap('Save payment');
  await tap('Mark done');
  await see('Done');

  await tap(/Ada Whitlock/);
  await tap('Technical notes', 'tab');
  await see(/6\.1/);
  await tap('Payments', 'tab');
  expect((await see('£15.00'))[0]).toBeOnTheScreen();
  expect(errors).not.toHaveBeenCalled();
}, 600_000);
