import { at, expect, test } from './support/fixtures';

test('a split shift is copied to other days', async ({ app, business }) => {
  await app.open(business);
  await app.tab('Settings');
  await app.inspect('settings');
  await app.tap(/^Weekly hours/);
  await app.tap('Add shift on Monday');
  await app.tap('Monday until: 18:00');
  await app.inspect('time-picker');
  await app.pickTime('12:30');
  await expect(app.button('Save hours')).toBeDisabled();
  await app.tap('Monday until: 12:30');
  await app.pickTime('19:30');
  await app.tap('Copy Monday to other days');
  await app.role('checkbox', 'Saturday').click();
  await app.tap('Copy hours');
  await app.inspect('weekly-hours');
  await app.tap('Save hours');

  const shiftsOn = async (day) =>
    (await business.rows('working-hours'))
      .filter(({ weekday }) => weekday === day)
      .map(({ start, end }) => `${start}-${end}`)
      .sort();
  await expect.poll(() => shiftsOn(5)).toEqual(['09:00-12:00', '13:00-19:30']);
  expect(await shiftsOn(6)).toEqual(['09:00-18:00']);
});

test('a blocked period names the visits that it hits', async ({
  app,
  business,
}) => {
  const cut = await business.service('Cut', 30, 3000);
  const ada = await business.client('Ada Whitlock');
  await business.visit(ada, at('10:00', '2027-01-22'), [cut]);
  await business.visit(ada, at('10:00', '2027-01-23'), [cut]);
  await app.open(business);
  await app.tab('Settings');
  await app.tap(/^Blocked periods/);
  await app.tap('Block time');
  await app.field('Reason').fill('Holiday');
  await app.tap(/^First day/);
  await app.inspect('date-picker');
  await app.pickDate('2027-01-20');
  await app.tap(/^Last day/);
  await app.pickDate('2027-01-22');
  await expect(app.text('1 visit falls in this period')).toBeVisible();
  await expect(app.text('Ada Whitlock')).toBeVisible();
  await app.inspect('blocked-period-editor');
  await app.tap('Save period');
  await expect
    .poll(() => business.rows('blocked-periods'))
    .toMatchObject([
      {
        reason: 'Holiday',
        start: at('00:00', '2027-01-20'),
        end: at('00:00', '2027-01-23'),
      },
    ]);

  await app.inspect('blocked-periods');
  await app.tap(/^Holiday/);
  await app.tap('Delete period');
  await expect.poll(() => business.rows('blocked-periods')).toEqual([]);
});

test('a change of currency says that amounts are not converted', async ({
  app,
  business,
}) => {
  await app.open(business);
  await app.tab('Settings');
  await app.tap(/^Business/);
  await app.field('Business name').fill('Robin at Home');
  await app.tap(/^Currency/);
  await app.field('Search').fill('eur');
  await app.tap('EUR (€)');
  await expect(app.text('£45.00 will read €45.00')).toBeVisible();
  await app.inspect('business');
  await app.tap('Save');
  await expect
    .poll(() => business.rows('business-profiles'))
    .toMatchObject([{ name: 'Robin at Home', currency: 'EUR' }]);
});
