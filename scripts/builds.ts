import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { exportApp, root } from './export-app';
import { writeServiceWorker } from './service-worker';
import { whenStale } from './when-stale';

export const webDir = join(root, 'dist/web');
export const serverDir = join(root, 'dist/server');

/** `standIns` names a folder of files that replace the device's services. */
export const buildWeb = (outDir = webDir, standIns = '') =>
  whenStale(outDir, ['client', standIns].filter(Boolean), async () => {
    console.error('Building the app. The first time takes a minute or two…');
    exportApp(outDir, ['--platform', 'web'], {
      DEVICE_STAND_INS: standIns && join(root, standIns),
    });
    await writeServiceWorker(outDir);
  });

export const buildServer = () =>
  whenStale(serverDir, ['server'], async () => {
    rmSync(serverDir, { recursive: true, force: true });
    await build({
      absWorkingDir: root,
      entryPoints: ['server/cli.ts', 'server/**/*-worker.ts'],
      entryNames: '[name]',
      outdir: serverDir,
      bundle: true,
      // Keeps the map builder's libraries out of the server's start.
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys({
        ...manifest.dependencies,
        ...manifest.optionalDependencies,
      }),
    });
  });
