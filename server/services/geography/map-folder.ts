import type { MapInfo } from '@roundbrush/core/api/geography';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Raise this when a map built by earlier code can no longer be read. */
export const MAP_FORMAT = 1;

export const OSM_CREDIT = '© OpenStreetMap contributors';

export interface Manifest {
  format: number;
  /** False if it was built where Valhalla cannot run. */
  hasRoads: boolean;
  houses: number;
  info: MapInfo;
}

/** What a built map's folder holds. It may be moved or copied. */
export const mapFiles = (folder: string) => ({
  manifest: join(folder, 'map.json'),
  addresses: join(folder, 'addresses.sqlite'),
  tiles: join(folder, 'tiles'),
});

/** A short id that changes whenever one of `sources` does. */
export const mapIdOf = (...sources: unknown[]) =>
  createHash('sha256')
    .update(JSON.stringify(sources))
    .digest('hex')
    .slice(0, 16);

export const mapsFolder = (dataDir: string) => join(dataDir, 'maps');

/** Names the folder in use. Replacing this one file swaps the whole map. */
export const pointerFile = (dataDir: string) =>
  join(mapsFolder(dataDir), 'current');

export function currentMapFolder(dataDir: string): string | undefined {
  const pointer = pointerFile(dataDir);
  const name = existsSync(pointer) && readFileSync(pointer, 'utf8').trim();
  return name ? join(mapsFolder(dataDir), basename(name)) : undefined;
}
