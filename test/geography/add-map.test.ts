import { estimateDrive } from '@roundbrush/core/places/point';
import { addMap } from '@roundbrush/server/services/geography/build/add-map';
import {
  currentMapFolder,
  mapFiles,
  mapsFolder,
} from '@roundbrush/server/services/geography/map-folder';
import { findValhallaPrograms } from '@roundbrush/server/services/geography/roads/valhalla-programs';
import express from 'express';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { ensureMadeUpMap } from '../../dev/map';
import { sketch } from '../../dev/map/sketch';
import { extractBlocks } from '../../dev/map/write-extract';
import { runCommand } from '../support/server';
import { drawStreet, geographyWith, newFolder, serve } from './support';

vi.mock('@roundbrush/server/services/geography/roads/valhalla-programs', {
  spy: true,
});

function fileOf(bytes: Buffer | string) {
  const file = join(newFolder(), 'area.osm.pbf');
  writeFileSync(file, bytes);
  return file;
}

const hamlet = sketch({ lat: 45, lng: -30 });
drawStreet(hamlet, [0, 0], 'Weir Lane', ['1', '3', '5'], {
  'addr:city': 'Brindle',
});
const whole = Buffer.concat(extractBlocks(hamlet.elements));
const pair = { from: hamlet.pointAt([20, 0]), to: hamlet.pointAt([300, 0]) };
const estimate = estimateDrive(pair.from, pair.to);

/** Its blocks: header, nodes, a full block of ways, more ways, relations. */
function townBlocks() {
  const town = sketch({ lat: 45, lng: -30 });
  drawStreet(town, [0, 0], 'Kiln Row', ['4']);
  const members = Array.from({ length: 8100 }, () => ({
    type: 'way',
    ref: town.way([
      [0, 50],
      [50, 50],
    ]),
    role: 'outer',
  }));
  town.elements.push({
    type: 'relation',
    id: 1,
    members,
    tags: { natural: 'wood' },
  });
  return extractBlocks(town.elements);
}

test('with no map, nothing is found and drives are estimates', async () => {
  const geography = await geographyWith();
  expect(await geography.map()).toBeNull();
  expect(await geography.geocode('3 Weir Lane')).toEqual({
    match: null,
    candidates: [],
  });
  expect(await geography.drives([pair])).toEqual([estimate]);
});

test('a running server picks up the map that `map add` builds', async () => {
  const dataDir = newFolder();
  const geography = await geographyWith({
    dataDir,
    fallbackMapDir: await ensureMadeUpMap(),
  });
  const before = (await geography.map())!;
  expect(await geography.drives([pair])).toEqual([estimate]);

  const { code, stdout } = await runCommand(['map', 'add', fileOf(whole)], {
    DATA_DIR: dataDir,
  });
  expect(code).toBe(0);
  expect(stdout).toMatch(/Reading.*Indexing.*Building roads.*around Brindle/s);
  expect(stdout).toContain('House numbers on it: 3');
  expect((await geography.map())!.id).not.toBe(before.id);
  expect((await geography.geocode('3 Weir Lane')).match?.precision).toBe(
    'house',
  );
  expect((await geography.geocode(before.example!)).match).toBeNull();
  expect(await geography.drives([pair])).toMatchObject([{ estimated: false }]);
});

describe('with a map in place', async () => {
  const dataDir = newFolder();
  await addMap(fileOf(whole), dataDir);
  const blocks = townBlocks();
  const cutAfter = (count) => fileOf(Buffer.concat(blocks.slice(0, count)));
  const url = await serve(
    express()
      .get('/whole', (_, response) => response.send(Buffer.concat(blocks)))
      .get('/dropped', (_, response) => {
        response.set('Content-Length', String(whole.length));
        response.write(whole.subarray(0, 100), () => response.destroy());
      }),
  );

  test.each([
    ['no file', join(dataDir, 'missing.osm.pbf'), /no file/],
    ['a folder', dataDir, /no file/],
    ['an empty file', fileOf(''), /not an OpenStreetMap extract/],
    ['a web page', fileOf('<html>Not found</html>'), /not an OpenStreetMap/],
    ['a cut inside a block', fileOf(whole.subarray(0, -9)), /cut short/],
    [
      'a damaged block',
      fileOf(Buffer.from(whole).fill(7, 120, 140)),
      /damaged/,
    ],
    ['a cut after the nodes', cutAfter(2), /no roads/],
    ['a cut among the ways', cutAfter(3), /after a full block/],
    ['a cut after the ways', cutAfter(4), /before its relations/],
    ['a wrong link', `${url}/missing`, /HTTP 404/],
    ['a dropped download', `${url}/dropped`, /download failed/],
  ])('%s is refused, and changes nothing', async (_, source, message) => {
    const state = () => [
      currentMapFolder(dataDir),
      readdirSync(mapsFolder(dataDir)),
    ];
    const before = state();
    await expect(addMap(source, dataDir)).rejects.toThrow(message);
    expect(state()).toEqual(before);
  });

  test('a download replaces it, and its files go', async () => {
    const geography = await geographyWith({ dataDir });
    expect((await geography.geocode('3 Weir Lane')).match).not.toBeNull();
    await addMap(`${url}/whole`, dataDir);
    expect((await geography.geocode('4 Kiln Row')).match).not.toBeNull();
    expect(readdirSync(mapsFolder(dataDir))).toHaveLength(2);
  });

  test('a damaged map does not stop the server', async () => {
    writeFileSync(mapFiles(currentMapFolder(dataDir)!).manifest, '{');
    expect(await (await geographyWith({ dataDir })).map()).toBeNull();
  });
});

test('where Valhalla cannot run, addresses work and drives are estimates', async () => {
  const dataDir = newFolder();
  vi.mocked(findValhallaPrograms).mockResolvedValueOnce(null);
  expect(await addMap(fileOf(whole), dataDir)).toMatchObject({
    hasRoads: false,
  });
  const geography = await geographyWith({ dataDir });
  expect((await geography.geocode('3 Weir Lane')).match).not.toBeNull();
  expect(await geography.drives([pair])).toEqual([estimate]);
});
