export async function openClientsMenu(app, item: 'Import' | 'Export') {
  await app.tab('Clients');
  const menu = app.button('Import or export');
  const target = app.button(new RegExp(`^${item} clients`));
  // An empty list has no menu, and offers the import itself.
  await menu.or(target).waitFor();
  if (await menu.isVisible()) await menu.click();
  await target.click();
}

/** Taps `button`, and answers the file picker that it opens. */
export async function chooseFile(app, button, name: string, content) {
  const picker = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await picker
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export const importFile = (app, name: string, content) =>
  chooseFile(app, /^From a file/, name, content);

const contacts = [
  {
    firstName: 'Noor',
    lastName: 'Marsh',
    phones: [
      { label: 'home', value: '0113 496 0102' },
      { label: 'mobile', value: '07911 123456' },
    ],
    emails: ['noor@example.org'],
    addresses: [{ label: 'home', street: '27 Weir Lane', town: 'Brindle' }],
  },
  { fullName: 'Tom Okafor', phones: [{ label: '', value: '07911 123457' }] },
  {
    fullName: 'Ashwick Taxis',
    phones: [{ label: '', value: '0113 496 0000' }],
  },
  { firstName: 'Sandra' },
];

/** Gives the browser a phone's contacts. Call it before the app opens. */
export const givePhoneContacts = (app, behaviour = {}) =>
  app.page.addInitScript((phone) => (globalThis.phoneContacts = phone), {
    contacts,
    ...behaviour,
  });
