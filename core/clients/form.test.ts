import { expect, test } from 'vitest';
import { typedLocation } from '../places/location';
import {
  blankClient,
  clientForm,
  clientFromQuery,
  editedFields,
  storedClient,
  typedClient,
  withDraft,
} from './form';
import { suggestTags, tagsByUse } from './tag-list';

const ida = { ...blankClient, firstName: 'Ida', lastName: 'Voss' };
const stored = (typed) => storedClient({ ...ida, ...typed }, 'CH');
const faulty = (typed) =>
  clientForm('CH')
    .safeParse(typed)
    .error?.issues.map(({ path }) => path.join());

test('only the two names are required', () => {
  expect(faulty({ ...blankClient, firstName: ' ' })).toEqual([
    'firstName',
    'lastName',
  ]);
  expect(faulty({ ...ida, phone: '076 5' })).toBeUndefined();
});

test('errors are on the fields that the form shows', () => {
  const location = typedLocation('x'.repeat(301));
  expect(
    faulty({ ...ida, email: 'ida@home', location, newTag: 'x'.repeat(61) }),
  ).toEqual(['email', 'location', 'tags']);
});

test('numbers are stored international and shown local', () => {
  const otherPhones = [{ label: 'Home', number: '044 555 02 18' }];
  const client = stored({
    phone: '0765550218',
    otherPhones: [{ label: 'Son', number: ' ' }, ...otherPhones],
  });
  expect(client.phone).toBe('+41765550218');
  expect(typedClient(client, 'CH')).toMatchObject({
    phone: '076 555 02 18',
    otherPhones,
  });
});

test('an allergy left in its box is saved', () => {
  expect(
    stored({
      tags: ['Fine'],
      newAllergy: 'latex, toluene-2,5-diamine',
      newTag: 'fine',
    }).tags,
  ).toEqual(['Fine', 'Allergy: latex', 'Allergy: toluene-2,5-diamine']);
});

test('only edited fields are saved, and a tag that arrived meanwhile stays', () => {
  const opened = stored({ tags: ['Fine'] });
  const current = stored({
    tags: ['Fine', 'Allergy: PPD'],
    email: 'ida@example.org',
  });
  expect(editedFields(opened, opened, current)).toEqual({});
  expect(
    editedFields(
      opened,
      stored({ phone: '0765550218', tags: ['Wavy'] }),
      current,
    ),
  ).toEqual({
    phone: '+41765550218',
    tags: ['Wavy', 'Allergy: PPD'],
  });
});

test.each([
  ["anne-marie o'dell", 'Anne-Marie', "O'Dell", ''],
  ['Tom de Vries +41 76 555 02 18', 'Tom', 'de Vries', '+41 76 555 02 18'],
  ['(076) 555', '', '', '(076) 555'],
])('a search for %s begins a client', (query, firstName, lastName, phone) => {
  expect(clientFromQuery(query)).toMatchObject({ firstName, lastName, phone });
});

test('a draft leaves what it does not know, and keeps a number that it replaces', () => {
  const draft = {
    ...blankClient,
    address: '8 Alder Walk',
    phone: '+41765550218',
  };
  expect(withDraft({ ...ida, phone: '044 555 02 18' }, draft, 'CH')).toEqual({
    ...ida,
    phone: '076 555 02 18',
    otherPhones: [{ label: '', number: '044 555 02 18' }],
    location: typedLocation('8 Alder Walk'),
  });
});

test('the most used tags are suggested first', () => {
  const known = tagsByUse([
    { tags: ['Care home'] },
    { tags: ['curly'] },
    { tags: ['curly'] },
  ]);
  expect(suggestTags(known, [], '').slice(0, 2)).toEqual([
    'curly',
    'Care home',
  ]);
  expect(suggestTags(known, ['Coily'], 'LY')).toEqual(['curly', 'Oily']);
});
