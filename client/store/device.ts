import type { Transport } from '@/services/api-transport';
import type { Storage } from '@/services/storage-types';
import type { TokenStore } from '@/services/token-types';

type Watch = (listener: (value: boolean) => void) => () => void;

/** All that the store needs of the outside world, so that it runs in Node too. */
export interface Device {
  storage: Storage;
  tokens: TokenStore;
  transport: Transport;
  watchConnection: Watch;
  watchForeground: Watch;
  showNotice(notice: { text: string }): void;
  now(): number;
  newId(): string;
  random(): number;
  /** Runs `task` later, and returns the way to call it off. */
  after(delayMs: number, task: () => void): () => void;
}

export const letScreenDraw = (device: Device) =>
  new Promise<void>((resolve) => device.after(0, resolve));
