import * as SecureStore from 'expo-secure-store';
import { tokens } from './token';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  };
});

test('the token is kept in the keychain, on this device only', async () => {
  const credentials = { user: { id: 'u' }, token: 't', retired: [] };
  expect(await tokens.read()).toBeNull();
  await tokens.write(credentials);
  expect(await tokens.read()).toEqual(credentials);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    // The only keys that expo-secure-store accepts.
    expect.stringMatching(/^[\w.-]+$/),
    expect.any(String),
    { keychainAccessible: 'this device only' },
  );
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(tokens.read()).rejects.toThrow('locked');
});
