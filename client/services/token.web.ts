import { CREDENTIALS_KEY, type TokenStore } from './token-types';

export const tokens: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  write: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  watch(listener) {
    const onStorage = ({ key }: StorageEvent) => {
      // The key is null when all storage was cleared.
      if (key === CREDENTIALS_KEY || key === null) listener();
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
