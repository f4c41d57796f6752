import type { MapInfo } from '@roundbrush/core/api/geography';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const inProject = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
const cache = inProject('.cache/maps');
const builders = inProject('server/services/geography');

/** Changes with the extract, and with the code that builds from it. */
function cacheKey(extract: Buffer, describe: object) {
  const hash = createHash('sha256').update(extract);
  hash.update(JSON.stringify(describe));
  for (const folder of ['addresses', 'build']) {
    for (const file of readdirSync(join(builders, folder)).sort()) {
      hash.update(readFileSync(join(builders, folder, file)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/** The folder of the map built from an extract, which is built only once. */
export async function cachedMap(
  extract: Buffer,
  describe: Partial<MapInfo> = {},
): Promise<string> {
  const folder = join(cache, cacheKey(extract, describe));
  if (existsSync(folder)) return folder;

  const { buildMap } =
    await import('@roundbrush/server/services/geography/build/build-map');
  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(`${folder}-draft-`);
  try {
    const file = join(draft, 'area.osm.pbf');
    await writeFile(file, extract);
    await buildMap(file, join(draft, 'map'), { describe });
    // Of two builds at once the first to finish stays, and both get its folder.
    await rename(join(draft, 'map'), folder).catch((error: unknown) => {
      if (!existsSync(folder)) throw error;
    });
    return folder;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
