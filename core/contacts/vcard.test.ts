import { expect, test } from 'vitest';
import { card, contactsIn } from '../../test/support/contacts';

test('reads Android’s 2.1, with a line break inside a letter', () => {
  const file = card(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4B=C3=A4=73=65=72;=52=65=6E=C3=',
    '=A9;;;',
    'TEL;HOME;PREF:021 555 01 30',
    'TEL;CELL:079 555 01 31',
    'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=4D=C3=A8=72=65):079 555 01 32',
    'PHOTO;ENCODING=BASE64;JPEG:AAAA',
    ' BBBB==',
    '',
    'CATEGORIES:My Contacts',
  );
  expect(contactsIn(file)).toMatchObject([
    {
      firstName: 'René',
      lastName: 'Käser',
      phone: '+41795550131',
      otherPhones: [
        { label: 'Home', number: '+41215550130' },
        { label: 'Mère', number: '+41795550132' },
      ],
      tags: [],
      problems: [],
    },
  ]);
});

test('reads Outlook’s 2.1 in Windows-1252', () => {
  const file = card(
    '2.1',
    'N;LANGUAGE=de-ch;CHARSET=Windows-1252:Weiß;Jürg;;Herr',
    'TEL;WORK;FAX:044 555 01 00',
    'TEL;HOME;VOICE:044 555 01 01',
    'ADR;WORK:;;Werkweg 1;Zug;;6300',
    'ADR;HOME;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:;;M=FChleweg 2, 3. Stock;Z=FCrich;;8001',
    'NOTE;ENCODING=QUOTED-PRINTABLE:Caf=E9 zuerst=0D=',
    '=0AKein Pony',
  );
  expect(contactsIn(Buffer.from(file, 'latin1'))).toMatchObject([
    {
      firstName: 'Jürg',
      lastName: 'Weiß',
      phone: '+41445550101',
      address: 'Mühleweg 2, 3. Stock, 8001 Zürich',
      preferences: 'Café zuerst\nKein Pony\nOther address: Werkweg 1, 6300 Zug',
    },
  ]);
});

test('reads the labels and escapes of iPhone and Gmail', () => {
  const file = card(
    '3.0',
    'N:Whitlock;Ada;;;',
    'item1.TEL;type=pref:07911 123401',
    'item1.X-ABLabel:Daughter',
    'item2.TEL:0113 496 0102',
    'item2.X-ABLabel:_$!<Home>!$_',
    'EMAIL;type=INTERNET;type=WORK:ada@work.example',
    'EMAIL;type=INTERNET;type=HOME;type=pref:ada@example.org',
    String.raw`item3.ADR;type=HOME:;;Flat 2\n4 Orchard Row;Millbrook;;LS1 4AB;`,
    String.raw`NOTE:Says \"short\"\; means long\, always\nSee http\://exa`,
    ' mple.org',
    'CATEGORIES:Fine,myContacts,Allergy: PPD',
  );
  expect(contactsIn(file, 'GB')).toMatchObject([
    {
      phone: '+441134960102',
      otherPhones: [{ label: 'Daughter', number: '+447911123401' }],
      email: 'ada@example.org',
      address: 'Flat 2, 4 Orchard Row, Millbrook, LS1 4AB',
      preferences:
        'Says "short"; means long, always\nSee http://example.org\nOther e-mail: ada@work.example',
      tags: ['Fine', 'Allergy: PPD'],
    },
  ]);
});

test('reads 4.0', () => {
  const file = card(
    '4.0',
    'FN:Mme Léa de Montet',
    'TEL;VALUE=uri;TYPE="voice,home";PREF=1:tel:+41-21-555-01-40',
    'TEL;VALUE=uri;TYPE="text,cell":tel:+41-79-555-01-41',
    'ADR;GEO="geo:46.5,6.6";LABEL="Rue du Lac 3; Lausanne":;;Rue du Lac 3;Lausanne;;1003;',
  );
  expect(contactsIn(file)).toMatchObject([
    {
      firstName: 'Léa',
      lastName: 'de Montet',
      phone: '+41795550141',
      address: 'Rue du Lac 3, 1003 Lausanne',
      problems: [],
    },
  ]);
});

test('names what is wrong with a card, and keeps the others', () => {
  const file = [
    card('3.0', 'EMAIL:nobody@example.org'),
    card('2.1', 'N:Roth;Eva', 'TEL;CELL:ask her son').trimEnd(),
    card('3.0', 'N:Joined;Jo'),
    'BEGIN:VCARD\r\nN:Cut;Off\r\n',
    card('3.0', 'N:Fine;Fay', 'BDAY:not a date'),
  ].join('');
  expect(
    contactsIn(file).map(({ lastName, problems }) => [lastName, ...problems]),
  ).toEqual([
    ['', 'No first name', 'No last name'],
    ['Roth', 'This does not look like a phone number: “ask her son”'],
    ['Joined'],
    ['Cut', 'This card is cut short, so details may be missing'],
    ['Fine'],
  ]);
});
