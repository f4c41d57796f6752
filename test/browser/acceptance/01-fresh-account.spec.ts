import { expect, places, test } from '../support/fixtures';
import { completeSetup, signUp } from '../support/set-up';

test('1. Fresh account', async ({ app, server }) => {
  await signUp(app, server.url);
  await completeSetup(app, places.home.label);

  await expect(app.text('No visits — tap + to book')).toBeVisible();
  await app.tab('Clients');
  await expect(app.text('Add your first client')).toBeVisible();
});
