import { expect, places, test } from './support/fixtures';
import { chooseFile, givePhoneContacts } from './support/importing';

async function openForm(app, business) {
  await app.open(business);
  await app.tab('Clients');
  await app.button('New client').first().click();
}

const noor = {
  firstName: 'Noor',
  lastName: 'Marsh',
  phone: '+447911123456',
  email: 'noor@example.org',
  lat: places.weir.lat,
};

test('a contact from the phone fills the form, address included', async ({
  app,
  business,
}) => {
  await givePhoneContacts(app);
  await openForm(app, business);
  await app.tap('From contacts');
  await expect(app.field('Phone')).toHaveValue('07911 123456');
  await app.tap('Save client');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([
      { ...noor, otherPhones: [{ label: 'Home', number: '+441134960102' }] },
    ]);
});

test('with permission refused, the form is filled by hand', async ({
  app,
  business,
}) => {
  await givePhoneContacts(app, { refused: true });
  await openForm(app, business);
  await app.tap('From contacts');
  await expect(app.text('may not read your contacts')).toBeVisible();
  await app.inspect('prefill-refused');
  await app.field('First name').fill('Ada');
  await app.field('Last name').fill('Whitlock');
  await app.tap('Save client');
  await expect.poll(() => business.rows('clients')).toHaveLength(1);
});

test('after a picker that never answers, a list takes its place', async ({
  app,
  business,
}) => {
  await givePhoneContacts(app, { picker: 'silent' });
  await openForm(app, business);
  await app.tap('From contacts');
  await app.field('E-mail').fill('tom@example.org');
  await app.page.clock.fastForward(2000);
  await app.tap('From contacts');
  await expect(app.button(/^Tom Okafor/)).toBeVisible();
  await app.inspect('prefill-choose');
  await app.tap(/^Tom Okafor/);
  await expect(app.field('Last name')).toHaveValue('Okafor');
  await expect(app.field('E-mail')).toHaveValue('tom@example.org');
});

test('a browser takes a contact file in the picker’s place', async ({
  app,
  business,
}) => {
  await openForm(app, business);
  await chooseFile(
    app,
    'Contact file',
    'zoe.vcf',
    'BEGIN:VCARD\nVERSION:3.0\nN:Marsh;Zoë\nTEL:+447911123456\nEND:VCARD',
  );
  await expect(app.field('First name')).toHaveValue('Zoë');
  await expect(app.field('Phone')).toHaveValue('07911 123456');
});

test('a copied message fills the form', async ({ app, business, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openForm(app, business);
  await app.page.evaluate(() =>
    navigator.clipboard.writeText('See you Friday!'),
  );
  await app.tap('Paste a message');
  await expect(
    app.text('No name, number, e-mail or address found'),
  ).toBeVisible();
  await expect(app.button('Fill in the form')).toBeDisabled();

  await app
    .field('The client’s message')
    .fill(
      'Hi Robin, this is Noor Marsh. Could you come on Friday at 10? I’m at 27 Weir Lane, Brindle. 07911 123456 or noor@example.org',
    );
  await app.inspect('prefill-paste');
  await app.tap('Fill in the form');
  await app.tap('Save client');
  await expect.poll(() => business.rows('clients')).toMatchObject([noor]);
});
