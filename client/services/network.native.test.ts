import { NativeModules } from 'react-native';

test('watching the connection calls no outside host', async () => {
  // As on iOS, which leaves the test for the internet to NetInfo's JavaScript.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
  const fetch = (globalThis.fetch = jest.fn(async () => ({ status: 204 })));
  const { watchConnection } = jest.requireActual('./network');

  expect(await new Promise(watchConnection)).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
