import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { globSync } from 'tinyglobby';
import { root } from './export-app';

const ignore = ['**/node_modules', '**/*.test.*', 'client/{android,ios,dist}'];

/** Runs `build` unless `outDir` was made from these very sources. */
export async function whenStale(
  outDir: string,
  sources: string[],
  build: () => unknown,
) {
  const hash = createHash('sha256');
  const patterns = [...sources, 'core', 'scripts', 'package-lock.json'];
  for (const file of globSync(patterns, { cwd: root, ignore }).sort()) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  const digest = hash.digest('hex');
  const stamp = join(root, '.cache', `${basename(outDir)}.built`);
  if (
    existsSync(outDir) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === digest
  )
    return;

  mkdirSync(join(root, '.cache'), { recursive: true });
  writeFileSync(stamp, '');
  await build();
  writeFileSync(stamp, digest);
}
