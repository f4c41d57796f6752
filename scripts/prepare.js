// npm runs this before it packs the project, also for an install from a git
// URL. It runs after an install in the checkout too, which needs no build.
import { execSync } from 'node:child_process';

const { npm_command, npm_config_local_prefix } = process.env;
const packing = npm_command === 'pack' || npm_command === 'publish';

if (packing || npm_config_local_prefix !== process.cwd()) {
  // Options of the outer command, such as --global, are not meant for this one.
  const outer = /^npm_config_(global|location|prefix|omit|dry_run|json)$/i;
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !outer.test(name)),
  );
  execSync('npm run build', { env, stdio: ['ignore', 2, 2] });
}
