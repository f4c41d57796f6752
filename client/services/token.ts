import * as SecureStore from 'expo-secure-store';
import { CREDENTIALS_KEY, type TokenStore } from './token-types';

// Readable while the phone is locked, and left out of backups.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokens: TokenStore = {
  read: async () =>
    JSON.parse(
      (await SecureStore.getItemAsync(CREDENTIALS_KEY, options)) ?? 'null',
    ),
  write: (credentials) =>
    SecureStore.setItemAsync(
      CREDENTIALS_KEY,
      JSON.stringify(credentials),
      options,
    ),
};
