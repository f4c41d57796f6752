import { expect, test } from '../support/fixtures';
import { twoStops } from '../support/round';

test('5. Travel conflict', async ({ app, business }) => {
  await twoStops(business, '11:30');
  await app.open(business);

  const flag = app.role('group', 'Travel conflict');
  await expect(flag).toContainText('Needs 40 min with buffer, gap is 30');
  await expect(flag.getByText('12.5 km · 25 min · 10 min short')).toHaveCSS(
    'color',
    'rgb(185, 28, 28)',
  );
});
