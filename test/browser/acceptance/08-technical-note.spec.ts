import { expect, test } from '../support/fixtures';
import { openClientTab, regularClient, shown } from '../support/visits';

test('8. Technical note', async ({ app, business }) => {
  await (await regularClient(business)).note('2026-10-22', { shade: '6.0' });
  await app.open(business);
  await openClientTab(app, 'Technical notes');

  await app.tap('Add technical note');
  await app.field('Shade').fill('6.1');
  await app.tap('Save note');

  await expect(shown(app, 'technical-note')).toHaveText([
    /12 January 2027.*6\.1/,
    /22 October 2026.*6\.0/,
  ]);
});
