import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { OperatorError } from '../../../settings';
import { findValhallaPrograms } from '../roads/valhalla-programs';
import type { BuildOptions } from './options';
import { roadSpeeds } from './road-speeds';

// Each thread holds its own tiles in memory.
const MOST_THREADS = 4;
const LOG_TAIL_CHARS = 400;

async function run(program: string, args: string[], signal?: AbortSignal) {
  const child = spawn(program, args, {
    signal,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let tail = '';
  child.stderr.on('data', (text) => {
    tail = (tail + text).slice(-LOG_TAIL_CHARS);
  });
  const [code, stoppedBy] = await once(child, 'close');
  if (code === 0) return;
  throw new OperatorError(
    stoppedBy === 'SIGKILL'
      ? 'Building the roads was stopped, most likely for lack of memory. Try a smaller extract.'
      : `The roads could not be built. ${basename(program)} ended with:\n${tail.trim()}`,
  );
}

/** Builds Valhalla's tiles. Resolves to false where Valhalla cannot run. */
export async function buildRoads(
  paths: { extract: string; tiles: string; scratch: string },
  { progress, signal }: BuildOptions,
): Promise<boolean> {
  const programs = await findValhallaPrograms();
  if (!programs) return false;

  const config = join(paths.scratch, 'valhalla.json');
  const speeds = join(paths.scratch, 'speeds.json');
  await writeFile(speeds, JSON.stringify(roadSpeeds));
  await writeFile(
    config,
    JSON.stringify({
      logging: { type: 'std_err', color: false },
      mjolnir: {
        tile_dir: paths.tiles,
        admin: join(paths.scratch, 'borders.sqlite'),
        default_speeds_config: speeds,
        concurrency: Math.min(availableParallelism(), MOST_THREADS),
        include_bicycle: false,
        include_pedestrian: false,
      },
    }),
  );

  const args = ['--config', config, resolve(paths.extract)];
  // Borders tell Valhalla which side people drive on, and the local road rules.
  progress?.('Reading borders');
  await run(join(programs, 'valhalla_build_admins'), args, signal);
  progress?.('Building roads');
  await run(join(programs, 'valhalla_build_tiles'), args, signal);
  return true;
}
