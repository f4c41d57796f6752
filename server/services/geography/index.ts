import { type EngineOptions, openEngines } from './engines';
import { EngineDown, type Geography } from './geography';
import { currentMapFolder } from './map-folder';

export type { Geography } from './geography';

export interface GeographyOptions extends EngineOptions {
  dataDir: string;
  /** A built map to use until one is added to `dataDir`. */
  fallbackMapDir?: string;
}

/** Answers from whichever map is current, so a new one needs no restart. */
export async function openGeography(
  options: GeographyOptions,
): Promise<Geography> {
  const folderNow = () =>
    currentMapFolder(options.dataDir) ?? options.fallbackMapDir;
  const open = (folder: string | undefined) => ({
    folder,
    engines: openEngines(folder, options),
    calls: new Set<Promise<unknown>>(),
  });
  let current = open(folderNow());
  await current.engines;

  async function ask<Answer>(question: (map: Geography) => Promise<Answer>) {
    const folder = folderNow();
    if (folder !== current.folder) {
      const { engines, calls } = current;
      void Promise.allSettled(calls).then(async () => (await engines).close());
      current = open(folder);
      options.log.info({ folder }, 'map changed');
    }
    const { engines, calls } = current;
    const call = engines.then(question);
    calls.add(call);
    try {
      return await call;
    } catch (error) {
      if (error instanceof EngineDown) options.log.warn(error.message);
      throw error;
    } finally {
      calls.delete(call);
    }
  }

  return {
    map: () => ask((map) => map.map()),
    geocode: (address, near) => ask((map) => map.geocode(address, near)),
    suggest: (typed, near) => ask((map) => map.suggest(typed, near)),
    drives: (pairs) => ask((map) => map.drives(pairs)),
    close: async () => (await current.engines).close(),
  };
}
