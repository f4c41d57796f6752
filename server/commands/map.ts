import { Command } from 'commander';
import { resolve } from 'node:path';
import type { Manifest } from '../services/geography/map-folder';
import { OperatorError } from '../settings';

const REPORT_EVERY_MS = 5000;

/** Prints each step as it starts, and how a long one is getting on. */
function progressPrinter() {
  let now: { step: string; since: number; share?: number } | undefined;
  const timer = setInterval(() => {
    if (!now) return;
    const seconds = Math.round((Date.now() - now.since) / 1000);
    const done = now.share ? `${Math.floor(now.share * 100)}% after ` : '';
    if (seconds > 0) console.log(`  ${done}${seconds} s`);
  }, REPORT_EVERY_MS);
  return {
    progress(step: string, share?: number) {
      if (now?.step !== step) {
        console.log(`${step}…`);
        now = { step, since: Date.now() };
      }
      now.share = share;
    },
    stop: () => clearInterval(timer),
  };
}

const summary = ({ info, houses, hasRoads }: Manifest) =>
  [
    `The map now covers ${info.area}.`,
    houses > 0
      ? `House numbers on it: ${houses.toLocaleString('en')}`
      : 'It has no house numbers, so addresses are placed by their street alone.',
    info.example && `An address to try: ${info.example}`,
    'A running server picks it up by itself.',
    !hasRoads &&
      'Valhalla does not run on this computer, so the map has addresses only. Drives are estimates unless VALHALLA_URL is set.',
  ].filter(Boolean);

async function add(source: string, dataDir: string, complete?: boolean) {
  // The builders are heavy, and `serve` has no use for them.
  const { addMap, isUrl } = await import('../services/geography/build/add-map');
  // `npm run map` runs in the project's root, and says where it was called from.
  const { npm_lifecycle_event: script, INIT_CWD = '' } = process.env;
  const from = script === 'map' ? INIT_CWD : '';
  const interrupt = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) {
    process.on(name, () => interrupt.abort());
  }
  const { progress, stop } = progressPrinter();
  try {
    const manifest = await addMap(
      isUrl(source) ? source : resolve(from, source),
      dataDir,
      { progress, complete, signal: interrupt.signal },
    );
    console.log(summary(manifest).join('\n'));
  } catch (error) {
    // A code marks the system's own refusals, such as a full disk.
    const { message, code } = error as NodeJS.ErrnoException;
    if (!(error instanceof OperatorError) && !code) throw error;
    const cause = interrupt.signal.aborted ? 'Stopped.' : message;
    throw new OperatorError(`${cause}\nThe map was not changed.`);
  } finally {
    stop();
  }
}

export function mapCommand(dataDir: () => string) {
  const map = new Command('map').description(
    'manage the map of roads and addresses',
  );
  map
    .command('add')
    .description(
      'build the map from an OpenStreetMap extract, replacing the last',
    )
    .argument('<file-or-url>', 'an .osm.pbf file, or where to download one')
    .option('--complete', 'accept a file that only seems to be cut short')
    .action((source: string, { complete }: { complete?: boolean }) =>
      add(source, dataDir(), complete),
    );
  return map;
}
