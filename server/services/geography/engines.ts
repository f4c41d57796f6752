import type { MapInfo } from '@roundbrush/core/api/geography';
import { readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import { openAddressIndex } from './addresses/address-index';
import { photonAddresses } from './addresses/photon';
import type { Addresses, Geography } from './geography';
import {
  type Manifest,
  MAP_FORMAT,
  mapFiles,
  mapIdOf,
  OSM_CREDIT,
} from './map-folder';
import { estimate, roadDrives } from './roads/roads';
import { QUESTIONS_AT_ONCE } from './roads/valhalla';
import { valhallaPool } from './roads/valhalla-pool';
import { valhallaProcess } from './roads/valhalla-process';
import { findValhallaPrograms } from './roads/valhalla-programs';
import { remoteValhalla } from './roads/valhalla-remote';

export interface EngineOptions {
  valhallaUrl?: string;
  photonUrl?: string;
  log: Logger;
}

const noAddresses: Addresses = {
  geocode: async () => ({ match: null, candidates: [] }),
  suggest: async () => [],
};

// Photon's API does not say what it covers.
const photonInfo: Omit<MapInfo, 'id'> = {
  area: 'the area of its address service',
  example: null,
  center: null,
  credit: OSM_CREDIT,
};

/** Null if the map cannot be read: records must keep syncing without it. */
async function openMap(folder: string, log: Logger) {
  const files = mapFiles(folder);
  try {
    const manifest: Manifest = JSON.parse(
      await readFile(files.manifest, 'utf8'),
    );
    if (manifest.format !== MAP_FORMAT) {
      throw new Error('It was built by another version of Roundbrush');
    }
    const center = manifest.info.center ?? { lat: 0, lng: 0 };
    const index = openAddressIndex(files.addresses, center);
    return { ...manifest, index, tiles: files.tiles };
  } catch (err) {
    log.error({ err, folder }, 'the map cannot be read: add it again');
    return null;
  }
}

/** The engines for one built map, or for none. */
export async function openEngines(
  folder: string | undefined,
  { valhallaUrl, photonUrl, log }: EngineOptions,
): Promise<Geography> {
  const map = folder ? await openMap(folder, log) : null;

  async function openValhalla() {
    if (valhallaUrl) return remoteValhalla(valhallaUrl);
    if (map?.hasRoads && (await findValhallaPrograms())) {
      const engine = () => valhallaProcess(map.tiles, log);
      return valhallaPool(Array.from({ length: QUESTIONS_AT_ONCE }, engine));
    }
    if (map) log.warn('no router runs here: drives are estimates');
    return null;
  }
  const valhalla = await openValhalla();

  const addresses = photonUrl
    ? photonAddresses(photonUrl)
    : (map?.index ?? noAddresses);
  const described = photonUrl ? photonInfo : map?.info;
  // Phones look everything up again when this changes, so it covers the engines.
  const hosts = [valhallaUrl, photonUrl].map((url) => url && new URL(url).host);
  const id = mapIdOf(map?.info.id, Boolean(valhalla), hosts);

  return {
    map: async () => (described ? { ...described, id } : null),
    geocode: addresses.geocode,
    suggest: addresses.suggest,
    drives: valhalla
      ? roadDrives(valhalla)
      : async (pairs) => pairs.map(estimate),
    async close() {
      valhalla?.close();
      map?.index.close();
    },
  };
}
