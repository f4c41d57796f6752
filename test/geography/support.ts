import type { Tags } from '@roundbrush/server/services/geography/build/read-extract';
import {
  type GeographyOptions,
  openGeography,
} from '@roundbrush/server/services/geography/index';
import { rmSync } from 'node:fs';
import pino from 'pino';
import { afterAll } from 'vitest';
import type { Sketch, Spot } from '../../dev/map/sketch';
import { listenOnLoopback } from '../stand-ins/server';
import { scratchFolder } from '../support/server';

const cleanUps: (() => unknown)[] = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** Closes `resource` when the file's tests are over. */
export function kept<Resource extends { close(): unknown }>(
  resource: Resource,
) {
  cleanUps.push(() => resource.close());
  return resource;
}

export function newFolder() {
  const folder = scratchFolder();
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const serve = async (app) => kept(await listenOnLoopback(app)).url;

export const geographyWith = async (options: Partial<GeographyOptions> = {}) =>
  kept(
    await openGeography({
      dataDir: newFolder(),
      log: pino({ enabled: false }),
      ...options,
    }),
  );

/** A road running east from `start`, with a house every 80 m. */
export function drawStreet(
  map: Sketch,
  [east, north]: Spot,
  name: string,
  numbers: string[],
  tags: Tags = {},
) {
  const end = east + 80 * (numbers.length + 1);
  map.way(
    [
      [east, north],
      [end, north],
    ],
    { highway: 'residential', name },
  );
  return numbers.map((number, i) =>
    map.node([east + 80 * (i + 1), north + 15], {
      'addr:housenumber': number,
      'addr:street': name,
      ...tags,
    }),
  );
}
