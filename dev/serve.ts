import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { buildServer, serverDir } from '../scripts/builds';
import { ensureMadeUpMap } from './map/index';

/**
 * Runs the built server, on the made-up area until a real map is added.
 * Resolves to its address once it is ready. This process ends with the server.
 */
export async function serve(settings: Record<string, string> = {}) {
  await buildServer();
  const FALLBACK_MAP_DIR = await ensureMadeUpMap();
  const server = spawn(process.execPath, [join(serverDir, 'cli.js'), 'serve'], {
    env: { FALLBACK_MAP_DIR, ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) {
    process.on(event, () => server.kill());
  }
  server.on('close', (code) => process.exit(code ?? 1));
  server.stdout.pipe(process.stdout);

  return new Promise<string>((resolve) => {
    server.stdout.on('data', (printed) => {
      const address = /running at (http\S+)/.exec(String(printed))?.[1];
      if (address) resolve(address);
    });
  });
}
