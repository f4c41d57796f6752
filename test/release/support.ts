import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { root } from '../../scripts/export-app';
import { scratchFolder } from '../support/server';

export function scratch() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a command as a person would, outside any test. Resolves to its output. */
export async function run(cwd: string, [command, ...args], settings = {}) {
  const own =
    /^(NODE_ENV|INIT_CWD|VITEST.*|npm_(config_local_prefix|command))$/;
  const env = Object.entries(process.env).filter(([name]) => !own.test(name));
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: { ...Object.fromEntries(env), ...settings },
    maxBuffer: 100_000_000,
  });
  return stdout;
}

/** Packs the project into `folder`. */
export async function pack(folder: string) {
  const command = ['npm', 'pack', '--json', '--pack-destination', folder];
  const [{ filename, files }] = JSON.parse(await run(root, command));
  return {
    tarball: join(folder, filename),
    paths: files.map(({ path }) => path),
  };
}
