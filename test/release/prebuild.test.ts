import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { expoCli, expoSettings, root } from '../../scripts/export-app';
import { run, scratch } from './support';

test('the native projects carry our settings, and only the permissions used', async () => {
  const folder = scratch();
  const app = join(folder, 'client');
  cpSync(join(root, 'client'), app, {
    recursive: true,
    filter: (path) => !/client\/(android|ios)$/.test(path),
  });
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'));
  await run(app, [process.execPath, expoCli, 'prebuild', '--no-install'], {
    ...expoSettings,
    CI: '1',
    APP_ID: 'com.example.hair',
    GOOGLE_MAPS_API_KEY: 'the-map-key',
  });
  const read = (path) => readFileSync(join(app, path), 'utf8');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = manifest.match(/(?<=android\.permission\.)\w+(?="\s*\/>)/g);
  expect(granted.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
  ]);
  expect(manifest).toContain('the-map-key');
  expect(read('android/app/build.gradle')).toContain('com.example.hair');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size');

  const plist = read('ios/Roundbrush/Info.plist');
  const reasons = [
    ...plist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g),
  ];
  expect(reasons.map(([, use, firstWord]) => [use, firstWord])).toEqual([
    ['Camera', 'Roundbrush'],
    ['Contacts', 'Roundbrush'],
    // Of development builds. A build step takes it out of a release.
    ['LocalNetwork', 'Expo'],
    ['LocationWhenInUse', 'Roundbrush'],
  ]);
  expect(plist).toContain('the-map-key');

  for (const picture of [
    'ios/**/AppIcon.appiconset/*.png',
    'ios/**/SplashScreenLogo.imageset/*.png',
    'android/**/ic_launcher_foreground.*',
    'android/**/splashscreen_logo.png',
  ]) {
    expect(globSync(picture, { cwd: app }), picture).not.toEqual([]);
  }
});
