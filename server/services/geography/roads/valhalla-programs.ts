import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** The folder of Valhalla's programs, or null where they are missing or cannot run. */
export async function findValhallaPrograms(): Promise<string | null> {
  try {
    const require = createRequire(import.meta.url);
    const root = dirname(require.resolve('@valhallajs/valhallajs'));
    const { bin } = require(join(root, 'package.json'));
    const command = [join(root, bin.valhalla), 'print_bin_path'];
    const folder = (await run(process.execPath, command)).stdout.trim();
    await run(join(folder, 'valhalla_build_tiles'), ['--version']);
    return folder;
  } catch {
    return null;
  }
}
