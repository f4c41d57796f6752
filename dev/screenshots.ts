// Takes the README's picture from the demo.
import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';
import { demoLogin, startDemo } from './demo/start-demo';

const now = Date.parse('2027-01-05T08:00Z');
const timezoneId = 'Europe/London';
const viewport = { width: 390, height: 844 };

const url = await startDemo(now, timezoneId, { PORT: '0' });
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  viewport,
  deviceScaleFactor: 1.5,
  locale: 'en-GB',
  timezoneId,
});
const tap = (role: 'button' | 'radio' | 'tab', name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).first().click();

const pictures: string[] = [];
async function shoot() {
  // Time for the drives to arrive.
  await page.waitForTimeout(3000);
  pictures.push((await page.screenshot()).toString('base64'));
}

await page.clock.install({ time: now });
await page.goto(url);
await page.getByLabel('E-mail').fill(demoLogin.email);
await page.getByLabel('Password', { exact: true }).fill(demoLogin.password);
await tap('button', 'Sign in');
await tap('tab', 'Planning');
await shoot();
await tap('button', 'New appointment');
await tap('button', /Seen /);
await tap('radio', /\+\d+ min/);
await shoot();
await page.reload();
await tap('radio', 'Week');
await shoot();
await tap('tab', 'Clients');
await tap('button', /Allergy/);
await shoot();

await page.goto('about:blank');
await page.setContent(`
  <style>
    main { display: flex; gap: 24px; padding: 24px; width: max-content; background: #ECFDF5 }
    img { width: ${viewport.width}px; border-radius: 24px; box-shadow: 0 2px 12px #0002 }
  </style>
  <main>${pictures.map((png) => `<img src="data:image/png;base64,${png}">`).join('')}</main>`);
await page.locator('main').screenshot({ path: 'docs/screens.png' });
await browser.close();
process.exit();
