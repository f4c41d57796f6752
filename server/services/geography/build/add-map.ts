import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { OperatorError } from '../../../settings';
import { currentMapFolder, mapsFolder, pointerFile } from '../map-folder';
import { buildMap } from './build-map';
import { download } from './download';
import type { BuildOptions } from './options';

const FOLDER_PREFIX = 'map-';
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

// Windows refuses while a server has the files open. The next map sweeps up.
const discard = (folder: string) =>
  rm(folder, { recursive: true, force: true, maxRetries: 3 }).catch(() => {});

/** Removes the map that was replaced, and what killed builds left behind. */
async function sweep(dataDir: string, replaced?: string) {
  for (const name of await readdir(mapsFolder(dataDir))) {
    const folder = join(mapsFolder(dataDir), name);
    if (!name.startsWith(FOLDER_PREFIX)) continue;
    if (folder === currentMapFolder(dataDir)) continue;
    const touched = (await stat(folder).catch(() => null))?.mtimeMs ?? 0;
    if (folder === replaced || Date.now() - touched > ABANDONED_AFTER_MS) {
      await discard(folder);
    }
  }
}

async function build(source: string, folder: string, options: BuildOptions) {
  if (!isUrl(source)) return buildMap(source, folder, options);
  const file = join(folder, 'download.osm.pbf');
  await download(source, file, options);
  const manifest = await buildMap(file, folder, options);
  await rm(file);
  return manifest;
}

export const isUrl = (source: string) => /^https?:\/\//i.test(source);

/** Builds a map beside the one in use, and swaps it in only once it is whole. */
export async function addMap(
  source: string,
  dataDir: string,
  options: BuildOptions = {},
) {
  if (!isUrl(source) && !(await stat(source).catch(() => null))?.isFile()) {
    throw new OperatorError(`There is no file at ${source}.`);
  }
  const folder = join(mapsFolder(dataDir), FOLDER_PREFIX + randomUUID());
  await mkdir(folder, { recursive: true });

  let manifest, replaced;
  try {
    manifest = await build(source, folder, options);
    const pointer = join(folder, 'current');
    await writeFile(pointer, basename(folder), { flush: true });
    replaced = currentMapFolder(dataDir);
    await rename(pointer, pointerFile(dataDir));
  } catch (error) {
    await discard(folder);
    throw error;
  }
  await sweep(dataDir, replaced);
  return manifest;
}
