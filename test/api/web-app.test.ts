import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { scratchFolder } from '../support/server';
import { apiForFile } from './support/api';

const folder = scratchFolder();
afterAll(() => rmSync(folder, { recursive: true }));

// An install often lies under a dot folder, such as ~/.nvm.
const WEB_DIR = join(folder, '.installed', 'web');
const script = '/_expo/static/js/web/index-1a2b.js';
const font = '/assets/__node_modules/.store/inter/400.3c4d.ttf';
for (const file of [
  '/index.html',
  '/service-worker.js',
  script,
  font,
  '/../outside.txt',
]) {
  mkdirSync(dirname(join(WEB_DIR, file)), { recursive: true });
  writeFileSync(join(WEB_DIR, file), file);
}

const { url } = await apiForFile({
  WEB_DIR,
  TRUST_PROXY: 'loopback',
  CORS_ORIGINS: 'https://app.example.com',
});

const forGood = 'public, max-age=31536000, immutable';

test.each([
  ['/', '/index.html', 'no-cache'],
  ['/clients/42', '/index.html', 'no-cache'],
  ['/service-worker.js', '/service-worker.js', 'no-cache'],
  [script, script, forGood],
  [font, font, forGood],
])('%s serves %s as %s', async (path, file, caching) => {
  const response = await fetch(url + path);
  expect(await response.text()).toBe(file);
  expect(response.headers.get('Cache-Control')).toBe(caching);
});

test.each([
  ['/_expo/static/js/web/index-old.js', 404],
  ['/missing.png', 404],
  ['/..%2Foutside.txt', 404],
  ['/assets/..%2F..%2Foutside.txt', 400],
])('%s gets %i, which is not kept for good', async (path, status) => {
  const response = await fetch(url + path);
  expect(response.status).toBe(status);
  expect(response.headers.get('Cache-Control')).not.toBe(forGood);
});

test('the security headers fit plain HTTP, and tighten over HTTPS', async () => {
  const { headers } = await fetch(url);
  const policy = headers.get('Content-Security-Policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.has('X-Powered-By')).toBe(false);
  expect(headers.has('Strict-Transport-Security')).toBe(false);

  const secure = await fetch(url, {
    headers: { 'X-Forwarded-Proto': 'https' },
  });
  expect(secure.headers.has('Strict-Transport-Security')).toBe(true);
});

test.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://elsewhere.example.com', null],
])('the API lets %s read its answers: %s', async (Origin, allowed) => {
  const { headers } = await fetch(`${url}/api/health`, { headers: { Origin } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
  expect(headers.get('Cache-Control')).toBe('no-store');
});
