import { readdirSync, writeFileSync } from 'node:fs';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { madeUpAddresses, madeUpExtract } from '../../dev/map';
import { root } from '../../scripts/export-app';
import { newAccount } from '../support/account';
import { pack, run, scratch } from './support';

const sources = {
  'the tarball': async (folder) => (await pack(folder)).tarball,
  'a git URL': () => `git+${pathToFileURL(root)}`,
};

test.each(Object.keys(sources))(
  'installed from %s, it serves, adds a map and backs up',
  async (source) => {
    const folder = scratch();
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, ['npm', 'install', await sources[source](folder)]);
    const roundbrush = join(folder, 'node_modules/.bin/roundbrush');

    const server = spawn(roundbrush, ['serve'], {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'warn' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => server.kill() && once(server, 'close'));
    const greeting = String(await once(server.stdout, 'data'));
    expect(greeting).toContain('Map: none yet');
    const [url] = /http\S+/.exec(greeting);
    const page = await (await fetch(url)).text();
    const script = await fetch(url + /src="(.+?\.js)"/.exec(page)[1]);
    expect(await script.text()).toContain('Add your first client');

    writeFileSync(join(folder, 'area.osm.pbf'), madeUpExtract());
    await run(folder, [roundbrush, 'map', 'add', 'area.osm.pbf']);
    const { call } = await newAccount(url);
    const points = [madeUpAddresses().at(0), madeUpAddresses().at(-1)];
    await expect
      .poll(() => call('POST', '/geocode', { address: points[0].label }), {
        timeout: 20_000,
      })
      .toMatchObject({ match: points[0] });
    expect(await call('POST', '/legs', { points })).toMatchObject({
      legs: [{ estimated: false }],
    });

    await run(folder, [roundbrush, 'backup']);
    expect(readdirSync(join(folder, 'data/backups'))).toHaveLength(1);
  },
);
