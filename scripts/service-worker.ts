import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds the service worker with which the web build opens offline. */
export async function writeServiceWorker(webDir: string) {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'service-worker.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Expo puts the fonts.
    globIgnores: ['**/*.{map,gz,br}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file left out would show only later, to someone with no signal.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
