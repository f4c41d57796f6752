import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { at } from './business';
import { finders } from './finders';

const CREDENTIALS_KEY = 'roundbrush.credentials';

/** The app in one browser page. Its finders see only what is in front. */
export async function driveApp(page: Page) {
  const complaints: string[] = [];
  page.on('pageerror', (error) => complaints.push(String(error.stack)));
  page.on('console', (message) => {
    // The browser itself logs each request that a test makes fail.
    const failedRequest = message.text().startsWith('Failed to load resource');
    const blockedWorker = message.text().includes('blocked by Playwright');
    if (
      ['error', 'warning'].includes(message.type()) &&
      !failedRequest &&
      !blockedWorker
    ) {
      complaints.push(message.text());
    }
  });
  await page.clock.install({ time: at('08:00') });

  const found = finders(page);
  const { role, button } = found;

  return {
    ...found,
    complaints,

    /** Opens the app already signed in to `account`. */
    async open(account) {
      const credentials = JSON.stringify({
        ...(await account.signIn()),
        retired: [],
      });
      await page.addInitScript(
        ([key, value]) => {
          if (location.origin !== 'null') localStorage[key] ??= value;
        },
        [CREDENTIALS_KEY, credentials],
      );
      await page.goto(account.url);
      await expect(
        role('tab', 'Settings').or(button('Continue')),
      ).toBeVisible();
    },

    /** Picks "HH:mm" in the open time picker. */
    async pickTime(time: string) {
      await role('radio', time.slice(0, 2)).click();
      await role('radio', time).click();
    },

    /** Picks "YYYY-MM-DD" in the open date picker, within the month shown. */
    pickDate(date: string) {
      const [year, month, day] = date.split('-').map(Number);
      return page
        .getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`)
        .click();
    },

    /** The calls, texts, e-mails and directions handed to other apps. */
    openedLinks: () => page.evaluate(() => globalThis.openedLinks ?? []),

    /**
     * Fails on a serious accessibility fault. With SHOTS set to a folder, also
     * saves pictures there: 320, 390 and 1280 px wide, and one dark.
     */
    async inspect(name: string) {
      if (process.env.SHOTS)
        await savePictures(page, `${process.env.SHOTS}/${name}`);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
        );
      expect(serious, `accessibility of ${name}`).toEqual([]);
    },
  };
}

async function savePictures(page: Page, prefix: string) {
  const size = page.viewportSize();
  for (const [width, height, colorScheme] of [
    [320, 640, 'light'],
    [1280, 844, 'light'],
    [390, 844, 'dark'],
    [390, 844, 'light'],
  ]) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({
      path: `${prefix}-${colorScheme === 'dark' ? 'dark' : width}.png`,
    });
  }
  await page.setViewportSize(size);
}
