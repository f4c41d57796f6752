import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, else one on PATH, else Playwright's. */
function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));
  const found =
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find(existsSync);
  if (found) return found;
  execSync('npx playwright install --no-shell chromium', { stdio: 'inherit' });
  return chromium.executablePath();
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
