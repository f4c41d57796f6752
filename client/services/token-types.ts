import type { User } from '@roundbrush/core/api/accounts';

export interface Credentials {
  user: User | null;
  /** Null beside a user when the server has ended the sign-in. */
  token: string | null;
  /** Tokens signed out here, which the server has yet to hear of. */
  retired: string[];
}

export interface TokenStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  /** Tells when another tab has signed in or out. */
  watch?(listener: () => void): () => void;
}

export const CREDENTIALS_KEY = 'roundbrush.credentials';
