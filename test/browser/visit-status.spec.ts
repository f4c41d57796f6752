import { randomUUID } from 'node:crypto';
import { at, expect, test } from './support/fixtures';
import { regularClient, shown } from './support/visits';

const expectStored = (business, statuses) =>
  expect
    .poll(async () =>
      (await business.rows('appointments'))
        .sort((a, b) => a.start.localeCompare(b.start))
        .map((visit) => visit.status),
    )
    .toEqual(statuses);

async function openVisit(app, business, fields = {}) {
  await (await regularClient(business)).visit(at('10:00'), fields);
  await app.open(business);
  await app.tap(/Hélène Marsh/);
}

test('done can be reverted, and its payment stays', async ({
  app,
  business,
}) => {
  await openVisit(app, business);
  await app.tap('Mark done');
  await app.tap('Cash');
  await expectStored(business, ['done']);
  await expect(app.button(/^(No-show|Cancel appointment|Move)$/)).toHaveCount(
    0,
  );

  await app.tap(/^Revert to scheduled/);

  await expect(app.button('Mark done')).toBeVisible();
  await expect(shown(app, 'bill')).toContainText('Still due£0.00');
  await expectStored(business, ['scheduled']);
});

test('reverting ends 24 hours after the visit was marked done', async ({
  app,
  business,
  page,
}) => {
  await openVisit(app, business, {
    status: 'done',
    doneAt: at('08:30', '2027-01-11'),
  });
  await expect(app.button(/^Revert to scheduled/)).toContainText('08:30');
  await page.clock.fastForward('31:00');
  await expect(app.button(/^Revert to scheduled/)).toBeHidden();
});

test('a revert made in time with no signal still counts when it arrives late', async ({
  app,
  business,
  page,
  context,
}) => {
  await openVisit(app, business, {
    status: 'done',
    doneAt: at('08:30', '2027-01-11'),
  });
  await context.setOffline(true);
  await app.tap(/^Revert to scheduled/);
  await expect(app.button('Mark done')).toBeVisible();
  await page.clock.fastForward('05:00:00');
  await context.setOffline(false);
  await expectStored(business, ['scheduled']);
});

for (const [button, answer, status, word] of [
  ['Cancel appointment', 'Cancel appointment', 'cancelled', 'Cancelled'],
  ['No-show', 'Mark no-show', 'no_show', 'No-show'],
]) {
  test(`"${button}" asks first, offers to rebook, and is final`, async ({
    app,
    business,
  }) => {
    await openVisit(app, business);
    await app.tap(button);
    await app.tap('Keep appointment');
    await expect(shown(app, 'visit-summary')).toContainText('Scheduled');

    await app.tap(button);
    await expect(app.text('It cannot be undone')).toBeVisible();
    await app.tap(answer);
    await app.tap('Rebook');
    await expect(app.role('heading', 'New appointment')).toBeVisible();
    await app.tap('Close');

    await expect(shown(app, 'visit-summary')).toContainText(word);
    await expect(
      app.button(/^(Mark done|Revert|Move|Edit|No-show|Cancel)/),
    ).toHaveCount(0);
    await expectStored(business, [status]);
    await app.inspect(`appointment-${status}`);
  });
}

for (const [button, answer, statuses] of [
  [
    'Cancel appointment',
    'Cancel only this one',
    ['cancelled', 'scheduled', 'scheduled'],
  ],
  [
    'Cancel appointment',
    'Cancel this and the 2 following',
    ['cancelled', 'cancelled', 'cancelled'],
  ],
  [
    'No-show',
    'Also cancel the 2 following',
    ['no_show', 'cancelled', 'cancelled'],
  ],
]) {
  test(`in a series: "${answer}"`, async ({ app, business }) => {
    const helene = await regularClient(business);
    const seriesId = randomUUID();
    for (const date of [
      '2026-12-15',
      '2027-01-12',
      '2027-02-09',
      '2027-03-09',
    ]) {
      await helene.visit(at('10:00', date), { seriesId });
    }
    await app.open(business);
    await app.tap(/Hélène Marsh/);
    await app.tap(button);
    await app.tap(answer);
    await app.tap('Not now');
    await expectStored(business, ['scheduled', ...statuses]);
  });
}
