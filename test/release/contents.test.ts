import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { demoLogin } from '../../dev/demo/start-demo';
import { expoCli, expoSettings, root } from '../../scripts/export-app';
import { pack, run, scratch } from './support';

const API_URL = 'https://roundbrush.example.com';

const tooling = (paths: string[]) =>
  paths.filter(
    (path) =>
      !path.includes('node_modules/') &&
      /(^|\/)(test|dev)\/|\.test\./.test(path),
  );

test.each(['ios', 'android', 'web'])(
  'the %s bundle builds, and holds nothing from test/ or dev/',
  async (platform) => {
    const folder = scratch();
    const out = join(folder, 'out');
    const options = ['--platform', platform, '--output-dir', out];
    // Hermes has no compiler for Linux on Arm.
    if (process.arch !== 'x64') options.push('--no-bytecode');
    await run(
      join(root, 'client'),
      [process.execPath, expoCli, 'export', ...options, '--source-maps'],
      // Metro caches in TMPDIR, so this build starts from nothing.
      { ...expoSettings, TMPDIR: folder, EXPO_PUBLIC_API_URL: API_URL },
    );

    const read = (pattern) =>
      globSync(pattern, { cwd: out, absolute: true }).map((file) =>
        readFileSync(file, 'latin1'),
      );
    const sources = read('**/*.map').flatMap((map) => JSON.parse(map).sources);
    expect(sources).toContainEqual(expect.stringMatching(/services\/notifier/));
    expect(tooling(sources)).toEqual([]);
    // The web app talks to the server that served it.
    const code = read('**/*.{js,hbc}').join('');
    expect(code.includes(API_URL)).toBe(platform !== 'web');
  },
);

test('the package holds the built server and app, and no tooling', async () => {
  const { paths } = await pack(scratch());
  expect(paths).toContain('dist/server/cli.js');
  expect(paths).toContain('dist/web/index.html');
  expect(tooling(paths)).toEqual([]);

  const code = paths
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(join(root, path), 'utf8'))
    .join('\n');
  // esbuild heads each module with its path.
  const sources = code.match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(sources).toContain('server/cli.ts');
  expect(tooling(sources)).toEqual([]);
  for (const trace of [demoLogin.password, 'Tresswick', 'openedLinks']) {
    expect(code.includes(trace), trace).toBe(false);
  }
});
