import { at, expect, test, TODAY } from './support/fixtures';
import { openClientTab, regularClient, shown } from './support/visits';

const formula = {
  product: 'Permanent cream',
  shade: '6.0',
  developerPct: 6,
  processingMin: 30,
};

test('a new note starts from the last formula, and belongs to today’s visit', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  const visit = await helene.visit();
  await helene.note('2026-10-22', {
    ...formula,
    text: 'Came out slightly warm. Go ash next time.',
  });
  await helene.note('2026-12-03', { text: 'Fringe only' });
  await app.open(business);
  await openClientTab(app, 'Technical notes');

  await app.tap('Add technical note');
  await app.tap(/^Start from last formula/);
  await expect(app.field('Shade')).toHaveValue('6.0');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.field(/^Developer/).fill('20 vol');
  await app.tap('Save note');
  await expect(app.text('Enter a percentage')).toBeVisible();
  await app.inspect('note-editor');
  await app.field(/^Developer/).fill('1,9');
  await app.tap('Save note');

  await expect(
    shown(app, 'technical-note').filter({ hasText: 'Latest' }),
  ).toHaveText(/12 January 2027Cut · Permanent cream.*1\.9%/);
  await expect
    .poll(() => business.rows('technical-notes'))
    .toContainEqual(
      expect.objectContaining({
        ...formula,
        developerPct: 1.9,
        date: TODAY,
        appointmentId: visit.id,
      }),
    );
  await app.inspect('notes');
});

test('a note is edited, linked to a visit and deleted', async ({
  app,
  business,
}) => {
  const helene = await regularClient(business);
  const visit = await helene.visit(at('10:00', '2026-10-21'), {
    status: 'done',
  });
  await helene.note('2026-10-22', formula);
  await app.open(business);
  await openClientTab(app, 'Technical notes');

  await shown(app, 'technical-note').click();
  await app.field(/^Developer/).fill('1.9%');
  await app.field('Product').fill('');
  await app.tap(/^Linked appointment/);
  await app.tap(/^21 Oct 2026/);
  await app.tap('Save note');
  await expect
    .poll(() => business.rows('technical-notes'))
    .toMatchObject([
      {
        ...formula,
        product: null,
        developerPct: 1.9,
        date: '2026-10-22',
        appointmentId: visit.id,
      },
    ]);

  await shown(app, 'technical-note').click();
  await app.tap('Delete note');
  await app.tap('Delete');
  await expect(app.text('No technical notes yet')).toBeVisible();
  await app.inspect('notes-empty');

  await app.tap('Add technical note');
  await app.tap('Save note');
  await expect(app.text('Write a note, or fill in the formula')).toBeVisible();
  await app.field('Shade').fill('7.1');
  await expect(app.text('Write a note, or fill in the formula')).toBeHidden();
});
