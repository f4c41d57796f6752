import type { Place } from '@roundbrush/core/places/location';
import { drawArea } from './area';
import { cachedMap } from './cached-map';
import { extractBlocks } from './write-extract';

const describe = {
  area: 'the made-up villages around Tresswick',
  example: '12 Curlwright Street, Tresswick',
  credit: null,
};

/** Every house of the made-up area, village by village and street by street. */
export const madeUpAddresses = (): Place[] => drawArea().addresses;

/** The made-up area as the bytes of an `.osm.pbf` file. */
export const madeUpExtract = () =>
  Buffer.concat(extractBlocks(drawArea().elements));

/** Builds the made-up area once. Resolves to the folder for FALLBACK_MAP_DIR. */
export const ensureMadeUpMap = (): Promise<string> =>
  cachedMap(madeUpExtract(), describe);
