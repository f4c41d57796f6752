import { apiAddress } from '@/services/api-address';
import { httpTransport } from '@/services/api-transport';
import { watchForeground } from '@/services/foreground';
import { newId } from '@/services/ids';
import { watchConnection } from '@/services/network';
import { showNotice } from '@/services/notices';
import { storage } from '@/services/storage';
import { tokens } from '@/services/token';
import type { Device } from './device';

export const thisDevice: Device = {
  storage,
  tokens,
  transport: httpTransport(apiAddress),
  watchConnection,
  watchForeground,
  showNotice,
  newId,
  now: () => Date.now(),
  random: Math.random,
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
