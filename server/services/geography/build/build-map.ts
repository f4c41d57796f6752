import type { MapInfo } from '@roundbrush/core/api/geography';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  type Manifest,
  MAP_FORMAT,
  mapFiles,
  mapIdOf,
  OSM_CREDIT,
} from '../map-folder';
import { buildRoads } from './build-roads';
import { openGatherer } from './gather';
import type { BuildOptions } from './options';
import { readExtract } from './read-extract';
import { writeIndex } from './write-index';

/**
 * Builds roads and addresses from an `.osm.pbf` into `folder`. `describe`
 * replaces what would be said about the map.
 */
export async function buildMap(
  extract: string,
  folder: string,
  options: BuildOptions & { describe?: Partial<MapInfo> } = {},
): Promise<Manifest> {
  const { addresses, tiles, manifest: manifestFile } = mapFiles(folder);
  const scratch = join(folder, 'scratch');
  await mkdir(scratch, { recursive: true });

  const gathered = openGatherer(join(scratch, 'gathered.sqlite'));
  let hash, covered;
  try {
    hash = await readExtract(extract, gathered.take, options);
    covered = await writeIndex(gathered, addresses, options);
  } finally {
    gathered.close();
  }
  const hasRoads = await buildRoads({ extract, tiles, scratch }, options);
  await rm(scratch, { recursive: true });

  const { houses, ...area } = covered;
  const manifest: Manifest = {
    format: MAP_FORMAT,
    hasRoads,
    houses,
    info: {
      // The same file gives the same id, so phones have nothing to look up again.
      id: mapIdOf(hash, MAP_FORMAT),
      ...area,
      credit: OSM_CREDIT,
      ...options.describe,
    },
  };
  await writeFile(manifestFile, JSON.stringify(manifest), { flush: true });
  return manifest;
}
