import { expect, test } from '../support/fixtures';
import { part, twoStops } from '../support/round';

test('4. Travel rows', async ({ app, business }) => {
  await twoStops(business);
  await app.open(business);

  await expect(part(app, 'leg')).toHaveText([
    '5.0 km · 10 min · leave by 09:50',
    '12.5 km · 25 min · leave by 11:35',
  ]);
  await expect(part(app, 'total')).toContainText('17.5 km · 35 min driving');
  await expect(part(app, 'total')).toContainText(
    '2 visits · £80.00 · home by 13:35',
  );
  await expect(part(app, 'way-home')).toHaveText(
    'Drive home · 17.5 km · 35 min',
  );
  await expect(app.role('group', 'Travel conflict')).toBeHidden();
  await expect(app.text('travel not updated')).toBeHidden();
});
