import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiForFile } from './support/api';
import { edit, minutesAgo, remove, signUp } from './support/calls';
import { fillDiary, newClient, newVisit, oneOfEach } from './support/samples';

const { url } = await apiForFile();
const ago = (minutes: number) => ({ updatedAt: minutesAgo(minutes) });

async function twoPhones() {
  const one = await signUp(url);
  const client = newClient({}, ago(600));
  await one.push(client);
  const setPhone = (phone, more) =>
    edit(client, { phone }, { phone: null }, more);
  return { one, two: one.anotherPhone(), client, setPhone };
}

test('a new number does not erase an allergy added on another phone', async () => {
  const { one, two, client, setPhone } = await twoPhones();
  await one.push(edit(client, { tags: ['PPD'] }, { tags: [] }, ago(5)));
  expect(await two.push(setPhone('1', ago(30)))).toEqual(['stored']);
  expect(two.row(client)).toMatchObject({ phone: '1', tags: ['PPD'] });
  expect(await one.pull()).toEqual(two.rows);
});

test('the newest edit of a field wins, whatever else was edited later', async () => {
  const { one, two, client, setPhone } = await twoPhones();
  await one.push(
    setPhone('1', ago(30)),
    edit(client, { tags: ['PPD'] }, { tags: [] }, ago(1)),
  );
  expect(await two.push(setPhone('2', ago(20)))).toEqual(['overrode']);
  expect(await two.push(setPhone('3', ago(25)))).toEqual(['conflict']);
  expect(two.row(client).phone).toBe('2');
});

test.each([
  ['a year fast', -525_600],
  ['a year slow', 525_600],
])('a clock %s neither always wins nor always loses', async (_name, error) => {
  const { one, two, setPhone } = await twoPhones();
  await one.push(setPhone('1', ago(20)));
  const { results } = await two.sync(
    [setPhone('2', ago(error + 30)), setPhone('3', ago(error + 10))],
    minutesAgo(error),
  );
  expect(results.map((each) => each.outcome)).toEqual(['conflict', 'overrode']);
  expect(await one.push(setPhone('4', ago(2)))).toEqual(['overrode']);
});

test('an edit dated in the future does not beat later ones', async () => {
  const { one, two, setPhone } = await twoPhones();
  await one.push(setPhone('1', ago(-10_000)));
  expect(await two.push(setPhone('2', ago(0)))).toEqual(['overrode']);
});

test('a replay changes nothing and repeats each outcome', async () => {
  const { one, two, client, setPhone } = await twoPhones();
  await one.push(setPhone('1', ago(20)));
  const batch = [newClient(), setPhone('2', ago(30)), setPhone('3', ago(10))];
  const outcomes = ['stored', 'conflict', 'overrode'];
  expect(await two.push(...batch)).toEqual(outcomes);
  // Back to what the writes expect, so that only their ids can stop them.
  await two.push(edit(client, { phone: null }, { phone: '3' }));

  const { results, changes } = await two.sync(batch);
  expect(results.map(({ outcome }) => outcome)).toEqual(outcomes);
  expect(results[2].row.phone).toBeNull();
  expect(changes).toEqual({});
});

test('bad writes are refused and the rest go on', async () => {
  const phone = await signUp(url);
  const [first, last] = [newClient(), newClient()];
  const { results } = await phone.sync([
    first,
    edit(first, { firstName: '' }, { firstName: 'Zoë' }),
    newClient({ lastName: 7 }),
    newClient({ createdAt: 'yesterday' }),
    newClient({}, { id: 'not a uuid' }),
    newClient({}, { table: 'users' }),
    newClient({}, { writeId: first.writeId }),
    newVisit({ id: randomUUID() }),
    last,
  ]);
  expect(results.map(({ error }) => Object.keys(error?.fields ?? {}))).toEqual([
    [],
    ['firstName'],
    ['lastName'],
    ['createdAt'],
    ['id'],
    ['table'],
    ['writeId'],
    ['clientId'],
    [],
  ]);
  expect(results[1]).toMatchObject({ outcome: 'refused', row: first.fields });
  expect(results[2]).toMatchObject({ outcome: 'refused', row: null });
  expect([...phone.rows.values()].map(({ id }) => id)).toEqual([
    first.id,
    last.id,
  ]);
});

test('a user has one live profile, under any id', async () => {
  const phone = await signUp(url);
  const [first, second] = [oneOfEach().profile, oneOfEach().profile];
  expect(await phone.push(first, second)).toEqual(['stored', 'refused']);
  expect(await phone.push(second)).toEqual(['refused']);
  expect(await phone.push(remove(first), second)).toEqual(['stored', 'stored']);
});

test('rows of two tables may share an id', async () => {
  const phone = await signUp(url);
  const { client, visit, leg } = oneOfEach();
  const twin = { ...leg, id: visit.id };
  await phone.push(client, visit, twin);
  await phone.push(remove(twin));
  expect(phone.row(visit)).toMatchObject(visit.fields);
  expect(phone.row(twin).deleted).toBe(true);
});

test('a long pull comes in pages, and misses no edit made between them', async () => {
  const one = await signUp(url);
  const preferences = 'x'.repeat(4000);
  const clients = Array.from({ length: 1400 }, () =>
    newClient({ preferences }),
  );
  for (let from = 0; from < clients.length; from += 200) {
    await one.push(...clients.slice(from, from + 200));
  }
  const two = one.anotherPhone();
  expect((await two.sync()).more).toBe(true);
  await one.push(
    edit(clients[0], { phone: '1' }, { phone: null }),
    remove(clients.at(-1)),
  );
  expect((await two.pull()).size).toBe(clients.length);
  expect(two.rows).toEqual(one.rows);
});

test('the essentials hold the settings and the weeks around today', async () => {
  const phone = await signUp(url);
  const diary = await fillDiary(phone);
  const distant = newClient();
  const near = [-7, 35].map((days) => newVisit(diary.client, days));
  const dropped = [newVisit(distant), oneOfEach().service];
  await phone.push(
    distant,
    ...near,
    ...[-9, 37].map((days) => newVisit(distant, days)),
    ...dropped,
    ...dropped.map((write) => remove(write)),
  );

  const { changes } = (await phone.call('GET', '/sync/essentials')).body;
  const { payment, note, photo, ...needed } = diary;
  expect(new Set(Object.values(changes).flat())).toEqual(
    new Set([...Object.values(needed), ...near].map(phone.row)),
  );
});
