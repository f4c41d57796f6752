import { remove, update } from '@/store/edits';
import { expect, test } from 'vitest';
import {
  backUp,
  newClient,
  newPayment,
  newVisit,
  pullOnly,
  signedIn,
} from './app';

/** Two phones that know one client twice, with a visit on the double. */
async function withDouble() {
  const one = await signedIn();
  const [kept, double] = [newClient(), newClient()];
  await one.save(kept, double, newVisit(double.id));
  await one.sync();
  async function merge() {
    await one.save(remove('clients', double.id, { mergeInto: kept.id }));
    await one.sync();
  }
  return { one, two: await signedIn(one.login), kept, double, merge };
}

const ownersIn = (app, table) =>
  app
    .diary()
    .rows(table)
    .map(({ clientId }) => clientId);

test('a visit and a payment made offline follow the merge, before and after they are sent', async () => {
  const { one, two, kept, double, merge } = await withDouble();
  const visit = newVisit(double.id);
  two.network.online = false;
  await two.save(visit, newPayment(double.id, visit.id));
  await merge();

  const later = await pullOnly(two);
  expect(later.status().waiting).toBe(2);
  expect(ownersIn(later, 'appointments')).toEqual([kept.id, kept.id]);
  expect(ownersIn(later, 'payments')).toEqual([kept.id]);

  await later.sync();
  await one.sync();
  expect(ownersIn(one, 'appointments')).toEqual([kept.id, kept.id]);
  expect(ownersIn(one, 'payments')).toEqual([kept.id]);
  expect(later.hardware.notices).toEqual([]);
});

test('a form that was open during the merge saves to the kept client', async () => {
  const { two, kept, double, merge } = await withDouble();
  await merge();
  await two.sync();
  await two.save(newVisit(double.id));
  expect(ownersIn(two, 'appointments')).toEqual([kept.id, kept.id]);
});

test('an edit of the double itself is lost with a toast that names the merge', async () => {
  const { two, double, merge } = await withDouble();
  await merge();
  await two.save(update('clients', double.id, { phone: '1' }));
  await two.sync();
  expect(two.hardware.notices).toEqual([
    expect.stringMatching(/Ada Whitlock was merged .* not kept/),
  ]);
});

test('a merge is offered again as a merge, through two restores in a row', async () => {
  const { one, two, kept, double, merge } = await withDouble();
  const restore = await backUp();
  await two.save(newClient());
  await two.sync();
  two.network.online = false;
  await two.save(newVisit(double.id));
  await merge();
  await pullOnly(two);

  await restore();
  // A phone notices a restore only if it has seen something that was undone.
  const third = await signedIn(one.login);
  await third.save(newClient());
  await third.sync();
  await pullOnly(two);
  await restore();
  const later = await pullOnly(two);
  expect(ownersIn(later, 'appointments')).toEqual([kept.id, kept.id]);

  await later.sync();
  const fresh = await signedIn(one.login);
  expect(ownersIn(fresh, 'appointments')).toEqual([kept.id, kept.id]);
  expect(fresh.diary().row('clients', double.id)).toBeUndefined();
  expect(later.status()).toMatchObject({ waiting: 0, refused: 0 });
});
