import { estimateDrive } from '@roundbrush/core/places/point';
import type { Logger } from 'pino';
import type { Geography } from './geography';

export type { Geography } from './geography';

export interface GeographyOptions {
  dataDir: string;
  /** A built map to use until one is added to `dataDir`. */
  fallbackMapDir?: string;
  valhallaUrl?: string;
  photonUrl?: string;
  log: Logger;
}

export async function openGeography(
  _options: GeographyOptions,
): Promise<Geography> {
  return {
    map: async () => null,
    geocode: async () => ({ match: null, candidates: [] }),
    suggest: async () => [],
    drives: async (pairs) =>
      pairs.map(({ from, to }) => estimateDrive(from, to)),
    close: async () => {},
  };
}
