import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');
export const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Expo's commands then need no account and call no hosted service. */
export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exportApp(outDir: string, options: string[], env = {}) {
  execFileSync(
    process.execPath,
    [expoCli, 'export', '--output-dir', outDir, ...options],
    {
      cwd: join(root, 'client'),
      env: { ...process.env, ...expoSettings, NODE_ENV: 'production', ...env },
      stdio: ['ignore', 2, 2],
    },
  );
}
