import { at, expect, places, test } from './support/fixtures';

async function openNewClient(app, business) {
  await app.open(business);
  await app.tab('Clients');
  await app.tap('New client');
}

async function openEdit(app, business, name: RegExp) {
  await app.open(business);
  await app.tab('Clients');
  await app.tap(name);
  await app.tap('Edit client');
}

/** Types with no tap, so the field must have been given the focus. */
async function typeInto(app, label: string, keys: string) {
  await expect(app.field(label)).toBeFocused();
  await app.page.keyboard.type(keys);
}

test('a client is typed in, from field to field', async ({ app, business }) => {
  await openNewClient(app, business);
  await app.inspect('client-form-empty');

  await app.field('First name').click();
  await typeInto(app, 'First name', 'Noor\n');
  await typeInto(app, 'Last name', 'Haddad\n');
  await typeInto(app, 'Phone', '2079460123\n');
  await typeInto(app, 'Address', '27 weir l');
  await expect(app.field('Phone')).toHaveValue('020 7946 0123');
  await app.tap(/^27 Weir Lane/);
  await app.tap('Add another number');
  await typeInto(app, 'Number 2', '0033 6 12 34 56 78');
  await app.inspect('client-form-numbers');
  await app.tap('Carer');
  await app.field('E-mail').fill(' noor@example.org ');
  await app.page.keyboard.press('Enter');
  await typeInto(app, 'Access notes', 'Code 4711');
  await app.tap('Add Allergy: PPD');
  await app.field('Allergies').fill('henna');
  await app.tap('Add Curly');
  await app.field('Preferences').fill('No razor');
  await app.role('checkbox', 'Thursday').click();
  await app.role('checkbox', 'Tuesday').click();
  await app.role('checkbox', 'Mornings').click();
  await app.inspect('client-form-preferences');
  await app.button('Save client').dblclick();

  await expect(app.role('heading', 'Noor Haddad')).toBeVisible();
  await expect(app.text('Tue, Thu · Mornings')).toBeVisible();
  await app.inspect('client-detail');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([
      {
        phone: '+442079460123',
        otherPhones: [{ label: 'Carer', number: '+33612345678' }],
        email: 'noor@example.org',
        address: places.weir.label,
        lat: places.weir.lat,
        accessNotes: 'Code 4711',
        tags: ['Allergy: PPD', 'Curly', 'Allergy: henna'],
        preferences: 'No razor',
        preferredDays: [2, 4],
        preferredParts: ['morning'],
      },
    ]);
});

test('faults stand beside their field, and a doubtful number can be kept', async ({
  app,
  business,
}) => {
  await openNewClient(app, business);
  await app.field('First name').fill('Noor');
  await app.field('Phone').fill('020 79');
  await app.field('E-mail').fill('noor@home');
  await app.tap('Save client');
  await expect(app.text('Enter a last name')).toBeVisible();
  await expect(app.field('Last name')).toBeFocused();
  await expect(app.text('Enter an e-mail address like')).toBeVisible();
  await expect(app.text('This number looks too short')).toBeVisible();
  await app.inspect('client-form-faults');

  await app.tap('Close');
  await app.tap('Keep editing');
  await app.field('Last name').fill('Haddad');
  await app.field('E-mail').fill('');
  await app.tap('Save client');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ firstName: 'Noor', phone: '020 79', email: null }]);
});

test('a known name is pointed out, and a shared number offers its address', async ({
  app,
  business,
}) => {
  await business.client('Hélène Marsh', places.kiln, {
    phone: '+442079460123',
    accessNotes: 'Side door',
  });
  await openNewClient(app, business);
  await app.field('First name').fill('helene');
  await app.field('Last name').fill('MARSH');
  await expect(app.text('Hélène Marsh is already a client')).toBeVisible();
  await app.inspect('client-form-duplicate');
  await app.tap('Open');
  await expect(app.text('Side door')).toBeVisible();
  await app.tap('Back');

  await app.field('First name').fill('Noor');
  await app.field('Phone').fill('020 7946 0123');
  await expect(app.text('already a client')).toBeHidden();
  await expect(app.text('Hélène Marsh has this number')).toBeVisible();
  await app.inspect('client-form-household');
  await app.tap('Use address');
  await app.tap('Save client');

  const home = {
    address: places.kiln.label,
    lat: places.kiln.lat,
    accessNotes: 'Side door',
  };
  await expect.poll(() => business.rows('clients')).toMatchObject([home, home]);
});

test('a pasted message adds to what was typed', async ({ app, business }) => {
  await openNewClient(app, business);
  await app.field('Phone').fill('0113 496 0456');
  await app.tap('Paste a message');
  await app
    .field('The client’s message')
    .fill('Hi, my name is Noor Haddad. My number is 020 7946 0123.');
  await app.tap('Fill in the form');
  await expect(app.field('Phone')).toHaveValue('020 7946 0123');
  await expect(app.field('Number 2')).toHaveValue('0113 496 0456');

  await app.field('First name').press('Enter');
  await expect(app.field('Last name')).toBeFocused();
  await app.field('Label of number 2').fill('x'.repeat(41));
  await app.tap('Save client');
  await expect(app.text('Keep this to 40 characters')).toBeVisible();
  await app.tap('Remove number 2');
  await app.tap('Save client');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ lastName: 'Haddad', otherPhones: [] }]);
});

test('an edit leaves alone what another phone changed', async ({
  app,
  business,
}) => {
  const ada = await business.client('Ada Whitlock');
  await openEdit(app, business, /^Ada Whitlock/);
  await app.tap('Close');
  await app.tap('Edit client');
  await business.put('clients', { tags: ['Allergy: latex'] }, ada.id);
  await app.field('Phone').fill('020 7946 0999');
  await app.tap('Save client');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ phone: '+442079460999', tags: ['Allergy: latex'] }]);
});

test('a new address is offered to upcoming visits at the old one', async ({
  app,
  business,
}) => {
  const cut = [await business.service('Cut', 30, 3000)];
  const ada = await business.client('Ada Whitlock', places.weir);
  await business.visit(ada, at('10:00', '2027-01-05'), cut, { status: 'done' });
  await business.visit(ada, at('10:00', '2027-01-19'), cut);
  await business.visit(ada, at('10:00', '2027-01-26'), cut, {
    address: 'At her office',
  });
  const addresses = async () =>
    (await business.rows('appointments'))
      .sort((a, b) => a.start.localeCompare(b.start))
      .map(({ address }) => address);

  await openEdit(app, business, /^Ada Whitlock/);
  await app.field('Address').fill('4 kiln');
  await app.tap(/^4 Kiln Row/);
  await app.tap('Save client');
  await expect(app.text('Update 1 upcoming visit?')).toBeVisible();
  await app.inspect('client-carry-address');
  await app.tap('Use the new address');

  await expect(app.role('heading', 'Ada Whitlock')).toBeVisible();
  await expect
    .poll(addresses)
    .toEqual([places.weir.label, places.kiln.label, 'At her office']);
});
