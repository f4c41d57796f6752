import { at, expect, test } from './support/fixtures';
import { part, twoStops } from './support/round';

/** Waits for the stand-in notifier to hold reminders at just these times. */
const expectReminders = (app, times: string[]) =>
  expect
    .poll(() =>
      app.page.evaluate(() =>
        Object.values(globalThis.notifierStandIn.pending)
          .map(({ at }) => at)
          .sort(),
      ),
    )
    .toEqual(times.map((time) => at(time)));

async function openReminders(app) {
  await app.tab('Settings');
  await app.tap(/^Reminders/);
}

test('reminders ring a set time before leaving, and can be turned off', async ({
  app,
  business,
}) => {
  await twoStops(business);
  await app.open(business);
  await openReminders(app);
  await app.inspect('reminders-off');

  await app.role('switch').click();
  await expectReminders(app, ['09:35', '11:20']);
  await app.role('radio', '30 min').click();
  await expectReminders(app, ['09:20', '11:05']);
  await expect(
    app.text('Leave by 09:50 for Ada Whitlock at 10:00'),
  ).toBeVisible();
  await app.inspect('reminders');

  await app.role('switch').click();
  await expectReminders(app, []);
});

test('reminders follow a move, a cancellation, a deletion and sign-out', async ({
  app,
  business,
  page,
}) => {
  const { cut, ada, first } = await twoStops(business, '11:30');
  const last = await business.visit(ada, at('16:00'), [cut]);
  await business.profile({ reminderMin: 10 });
  await app.open(business);
  await expectReminders(app, ['09:40', '10:55', '15:25']);

  await app.tap('Move Tom to 11:40');
  await expectReminders(app, ['09:40', '11:05', '15:25']);

  await business.put('appointments', { status: 'cancelled' }, first.id);
  await business.remove('appointments', last.id);
  await page.clock.fastForward('05:00');
  await expect(part(app, 'stop')).toHaveCount(1);
  await expectReminders(app, ['10:55']);

  await app.tab('Settings');
  await app.tap(/^Sign out/);
  await app.tap('Sign out');
  await expectReminders(app, []);
});

test('a tapped reminder opens its visit', async ({ app, business, page }) => {
  const { second } = await twoStops(business);
  await app.open(business);
  await expect(part(app, 'stop')).toHaveCount(2);
  await page.evaluate((id) => globalThis.notifierStandIn.tap(id), second.id);
  await expect(app.button('Mark done')).toBeVisible();
  await expect(app.text('Tom Okafor')).toBeVisible();
});

test('a refused permission is explained, with the way to the settings', async ({
  app,
  business,
  page,
}) => {
  await page.addInitScript(() => {
    globalThis.notifierStandIn = { permission: 'unasked', answer: 'refused' };
  });
  await twoStops(business);
  await app.open(business);
  await openReminders(app);
  await app.role('switch').click();
  await expect(app.text('Notifications are off')).toBeVisible();
  await app.tap('Open settings');
  await app.inspect('reminders-refused');
  expect(await page.evaluate(() => globalThis.notifierStandIn.calls)).toEqual([
    { call: 'openSettings' },
  ]);
});
