// Redraws the app's icons from the mark: npx tsx dev/draw-icons.ts
import { chromium } from '@playwright/test';
import { markPaths } from '../client/theme/mark';
import { fixedColors } from '../client/theme/tokens';
import { launchOptions } from '../scripts/chromium';

const gradient = `linear-gradient(${fixedColors.gradient.join()})`;

// Android crops its icon to the middle two thirds, so `mark` has wide margins.
const icons = [
  {
    name: 'assets/icon',
    size: 1024,
    margin: 14,
    style: `background:${gradient}`,
  },
  {
    name: 'public/icon',
    size: 512,
    margin: 14,
    style: `background:${gradient}`,
  },
  { name: 'assets/mark', size: 1024, margin: 38, style: '' },
  {
    name: 'assets/favicon',
    size: 96,
    margin: 4,
    style: `background:${gradient};border-radius:22%`,
  },
];

const drawing = markPaths
  .map(
    (path) =>
      `<path d="${path.d}" stroke="${path.stroke}" stroke-width="${path.strokeWidth}" stroke-linecap="round" transform="${path.transform}"/>`,
  )
  .join('');

const browser = await chromium.launch(launchOptions());
for (const { name, size, margin, style } of icons) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  const side = 100 + 2 * margin;
  await page.setContent(
    `<body style="margin:0"><svg style="display:block;${style}" viewBox="${-margin} ${-margin} ${side} ${side}">${drawing}</svg>`,
  );
  await page.screenshot({
    path: `client/${name}.png`,
    omitBackground: name !== 'icon',
  });
}
await browser.close();
