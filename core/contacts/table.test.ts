import { describe, expect, test } from 'vitest';
import { contactsIn, lines, opened } from '../../test/support/contacts';
import { unreadParts } from './layout';

const lea = {
  firstName: 'Léa',
  lastName: 'Favre',
  phone: '+41795550141',
  email: 'lea@example.org',
  address: 'Rue du Lac 3, 1003 Lausanne',
  problems: [],
};

describe('the same client is read from', () => {
  test.each(
    Object.entries({
      'Google, old headings': [
        'Name,Given Name,Family Name,Given Name Yomi,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Address 1 - Type,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Postal Code',
        'Léa Favre,Léa,Favre,Leh,* Home,lea@example.org ::: l@example.net,Home,021 555 01 40 ::: 021 555 01 42,Mobile,079 555 01 41,Home,"Rue du Lac 3\nLausanne 1003",Rue du Lac 3,Lausanne,1003',
      ],
      'Google, new headings': [
        'First Name,Middle Name,Last Name,Phonetic First Name,File As,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 2 - Label,Address 2 - Formatted',
        'Léa,,Favre,Leh,,Banque,* myContacts,* Other,lea@example.org,Mobile,+41 79 555 01 41,Work,Werkweg 1,Home,"Rue du Lac 3\n1003 Lausanne"',
      ],
      Outlook: [
        "Title,First Name,Last Name,Company,Business Street,Business City,Home Street,Home City,Home Postal Code,Assistant's Phone,Business Fax,Home Phone,Mobile Phone,E-mail Address,E-mail Type,E-mail Display Name",
        'Mme,Léa,Favre,Banque,Werkweg 1,Zug,Rue du Lac 3,Lausanne,1003,079 555 01 99,021 555 01 98,021 555 01 40,079 555 01 41,lea@example.org,SMTP,Léa (lea@example.org)',
      ],
      'French Outlook': [
        'Titre,Prénom,Deuxième prénom,Nom,Société ,Rue (domicile),Ville (domicile),Code postal (domicile),Téléphone (domicile),Tél. mobile,Adresse de messagerie',
        'Mme,Léa,Anne,Favre,Banque,Rue du Lac 3,Lausanne,1003,021 555 01 40,079 555 01 41,lea@example.org',
      ],
      'German Outlook': [
        'Anrede;Vorname;Weitere Vornamen;Nachname;Straße privat;Ort privat;Postleitzahl privat;Telefon (privat);Mobiltelefon;E-Mail-Adresse',
        'Frau;Léa;;Favre;Rue du Lac 3;Lausanne;1003;021 555 01 40;079 555 01 41;lea@example.org',
      ],
      Thunderbird: [
        'First Name,Last Name,Display Name,Primary Email,Screen Name,Work Phone,Fax Number,Mobile Number,Home Address,Home Address 2,Home City,Home ZipCode,Birth Day,',
        ',,Léa Favre,lea@example.org,lf,021 555 01 40,,079 555 01 41,Rue du Lac 3,,Lausanne,1003,12,',
      ],
      'a Fresha-like export': [
        'Client ID,First Name,Last Name,Full Name,Blocked,Mobile Number,Telephone,Email,Accepts SMS Marketing,Address,Area,City,Post Code,Added',
        '84712345,Léa,Favre,Léa Favre,No,41 79 555 01 41,,lea@example.org,Yes,Rue du Lac 3,,Lausanne,1003,2024-05-01',
      ],
      'a Square-like export': [
        'Reference ID,First Name,Surname,Email Address,Phone Number,Company Name,Street Address 1,Street Address 2,City,Postal Code,Memo,Square Customer ID,Last Visit,Email Subscription Status',
        ",Léa,Favre,lea@example.org,'+41795550141,,Rue du Lac 3,,Lausanne,1003,,AB12,2024-05-01,unknown",
      ],
      'a Vagaro-like export': [
        'Customer Since,Last Visited,First Name,Last Name,Address,Apt/Suite,City,Zip,Mobile,Day Phone,Night Phone,Email',
        '01/02/2020,03/04/2024,Léa,Favre,Rue du Lac 3,---,Lausanne,1003,(079) 555-0141,---,---,lea@example.org',
      ],
      'a Booksy-like export': [
        'customer_name,cell_phone,email,address_line_1,zipcode,city,total_bookings',
        'Léa Favre,0795550141,lea@example.org,Rue du Lac 3,1003,Lausanne,12',
      ],
      'a German sheet': [
        'Nr.\tName\tVorname\tStrasse\tNr.\tPLZ/Ort\tNatel\tMail',
        '1\tFavre\tLéa\tRue du Lac\t3\t1003 Lausanne\t079/555 01 41\tLéa <lea@example.org>',
      ],
      'a French sheet with a separator line': [
        'sep=|',
        'Nom et prénom|N° de portable|Courriel|Adresse',
        'Favre Léa|079.555.01.41|lea@example.org|Rue du Lac 3, 1003 Lausanne',
      ],
      'a sheet with titles, gaps and a total': [
        'Salon Bea, 021 555 01 00, clients, 2026',
        '',
        'Printed;12.01.2027',
        'CLIENT;Contact;E-Mail;Address;;',
        ';;;',
        'Favre, Léa;795550141;lea@example.org;Rue du Lac 3, 1003 Lausanne',
        '---;---;---;---',
        'CLIENT;Contact;E-Mail;Address',
        'Total;1',
      ],
      'a list typed with spaces after its commas': [
        'Name, Address, Phone, Email',
        '"Favre, Léa", "Rue du Lac 3, 1003 Lausanne", 079 555 01 41, lea@example.org',
      ],
      'a sheet with no headings': [
        'Léa;Favre;12.03.1980;Rue du Lac 3;1003;Lausanne;079 555 01 41;lea@example.org',
      ],
      'a sheet with Italian headings': [
        'Nome;Cognome;Telefono;Posta;Indirizzo',
        'Léa;Favre;079 555 01 41;lea@example.org;Rue du Lac 3, 1003 Lausanne',
      ],
    }),
  )('%s', (_, rows) => {
    expect(contactsIn(lines(...rows))).toMatchObject([lea]);
  });
});

test('guessed names are marked for checking', () => {
  expect(opened('Léa Favre,079 555 01 41').layout.guessed).toBe(true);
  expect(opened('Name,Tel\nLéa Favre,079 555 01 41').layout.guessed).toBe(
    false,
  );
});

test('says which rows and columns it does not read', () => {
  const { rows, layout } = opened(
    lines(
      'My clients',
      '',
      'Name,Tel,Born,Unused',
      'Léa Favre,,1980',
      'Total,1',
    ),
  );
  expect(unreadParts(rows, layout)).toEqual({
    rows: [1, 5],
    columns: ['Born'],
  });
});

test('reads one column of names that hold commas', () => {
  expect(contactsIn(lines('Name', 'Favre, Léa', 'Roth, Eva'))).toMatchObject([
    { firstName: 'Léa', lastName: 'Favre' },
    { firstName: 'Eva', lastName: 'Roth' },
  ]);
});

const withPhone = (cell) =>
  contactsIn(lines('Name;Tel', `Léa Favre;${cell}`))[0];

test.each([
  '795550141',
  '41795550141',
  '0041795550141',
  '795550141.0',
  '795550141,00',
  '795’550’141',
  '41,795,550,141',
  '4.1795550141E+10',
  '7,9555014100E+08',
  "'0795550141",
  '="0795550141"',
  '\u202a+41\u00a079 555 01 41\u202c',
  'Tel. 079 555 01 41',
  '021 555 01 40 / 079 555 01 41',
])('restores the number %s', (cell) => {
  expect(withPhone(cell)).toMatchObject({
    phone: '+41795550141',
    problems: [],
  });
});

test('makes up no digits that scientific notation lost', () => {
  expect(withPhone('4.17956E+10')).toMatchObject({
    phone: '4.17956E+10',
    problems: [expect.stringContaining('scientific notation')],
  });
});

test('keeps a remark beside a number as its label', () => {
  expect(withPhone('079 555 01 41 (daughter), 021 555 01 40')).toMatchObject({
    phone: '+41215550140',
    otherPhones: [{ label: 'daughter', number: '+41795550141' }],
  });
  expect(withPhone('079 555 01 41 (daughter)').preferences).toBe(
    'Main number: daughter',
  );
});

test('carries over notes, access, tags and allergies', () => {
  const file = lines(
    'Name,Notes,Formula,Door code,Tags,Allergies',
    'Léa Favre,"No fringe\r\nTea",6.1 + 7.0,1234A,Fine; Wavy,"PPD, latex"',
    'Eva Roth,,,,,None known',
  );
  expect(contactsIn(file)).toMatchObject([
    {
      preferences: 'No fringe\nTea\nFormula: 6.1 + 7.0',
      accessNotes: 'Door code: 1234A',
      tags: ['Fine', 'Wavy', 'Allergy: PPD', 'Allergy: latex'],
    },
    { place: 'Row 3', tags: [] },
  ]);
});

test('queries a row whose cells have shifted, and a broken e-mail address', () => {
  const file = lines(
    'Name,Address,Email',
    'Léa Favre,Rue du Lac 3, Lausanne,lea@example.org',
    'Eva Roth,,eva roth@example.org',
  );
  expect(contactsIn(file).map(({ problems }) => problems[0])).toEqual([
    expect.stringContaining('more cells than headings'),
    'This is not an e-mail address: “eva roth@example.org”',
  ]);
});

test('an open quotation mark swallows no rows', () => {
  const file = lines(
    'Name,Notes',
    'Léa Favre,',
    'Eva Roth,"short',
    'Tom Okafor,',
  );
  expect(() => opened(file)).toThrow('Row 3 has a quotation mark');
});

test('a long file loses no row where its slices meet', () => {
  const notes = Array.from(
    { length: 3000 },
    (_, at) => `${at}\n${'x, '.repeat(at % 150)}end`,
  );
  const file = lines(
    'Name,Notes',
    ...notes.map((note) => `Eva Roth,"${note}"`),
  );
  expect(contactsIn(file).map(({ preferences }) => preferences)).toEqual(notes);
});
