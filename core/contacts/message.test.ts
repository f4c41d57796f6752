import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold } from '../text/fold';
import { readMessage } from './message';

const summary = (text, country) => {
  const { firstName, lastName, phone, email, address } = readMessage(
    text,
    country,
  );
  return [firstName, lastName, phone, email, address].join('|');
};

test.each([
  [
    'Hi Robin, this is Noor Marsh. Could you do a cut on Friday at 10? I’m at 27 Weir Lane, Millbrook. 07911 123456',
    'Noor|Marsh|+447911123456||27 Weir Lane, Millbrook',
  ],
  [
    'hi my name is noor marsh and i live at 27 weir lane millbrook ls1 4ab, email noor.m@example.org.',
    'Noor|Marsh||noor.m@example.org|27 weir lane millbrook ls1 4ab',
  ],
  [
    "It's Noor! Flat 2, 14b St Mary's Close in Eastmere\nThanks,\nNoor Marsh xx",
    "Noor|Marsh|||Flat 2, 14b St Mary's Close, Eastmere",
  ],
  [
    'Ada Whitlock\n4 Orchard Row\nMillbrook\nLS1 4AB\n0113 496 0102',
    'Ada|Whitlock|+441134960102||4 Orchard Row, Millbrook, LS1 4AB',
  ],
  [
    'Name: Ada Whitlock\nPhone: 07911 123456\nAddress: Rose Cottage, Millbrook\nPostcode: LS1 4AB',
    'Ada|Whitlock|+447911123456||Rose Cottage, Millbrook, LS1 4AB',
  ],
  [
    'Hello, Tom Okafor here, 9 Quarry Hill. See you 12/01/2027 at 10:30',
    'Tom|Okafor|||9 Quarry Hill',
  ],
  [
    'Hi this is Mrs Whitlock, 4 Orchard Road\nAda',
    '|Whitlock|||4 Orchard Road',
  ],
  ['Can you come at 3 to 27 Weir Lane? Thanks Robin', '||||27 Weir Lane'],
])('English: %s', (text, expected) => {
  expect(summary(text, 'GB')).toBe(expected);
});

test.each([
  [
    "Bonjour, je m'appelle Léa de Montet, j'habite au 12 bis rue des Lilas, 75011 Paris. Mon numéro : 06 12 34 56 78",
    'FR',
    'Léa|de Montet|+33612345678||12 bis rue des Lilas, 75011 Paris',
  ],
  [
    'Coucou c’est Inès ! RDV mardi 14h au 3 avenue du 8 Mai à Saint-Malo ?',
    'FR',
    'Inès||||3 avenue du 8 Mai, Saint-Malo',
  ],
  [
    'Chemin des Vignes 4\n1009 Pully\n079 555 01 41\nCordialement,\nFAVRE Léa',
    'CH',
    'Léa|FAVRE|+41795550141||Chemin des Vignes 4, 1009 Pully',
  ],
  [
    'Grüezi, mein Name ist Eva von Arx und ich wohne an der Bahnhofstrasse 12a in 8001 Zürich. Natel 079 555 01 41',
    'CH',
    'Eva|von Arx|+41795550141||Bahnhofstrasse 12a, 8001 Zürich',
  ],
  [
    'Hallo, ich bin Neukundin. Geht Freitag 10 Uhr? Berliner Str. 5, 60311 Frankfurt am Main. LG Jürg Weiß',
    'DE',
    'Jürg|Weiß|||Berliner Str. 5, 60311 Frankfurt am Main',
  ],
  [
    'Hoi, hier ist die Sandra. Im Feld 3, 9490 Vaduz, sandra@example.org',
    'CH',
    'Sandra|||sandra@example.org|Im Feld 3, 9490 Vaduz',
  ],
])('French and German: %s', (text, country, expected) => {
  expect(summary(text, country)).toBe(expected);
});

test.each([
  'Hi Robin, I’m free on Monday 12 January at 10.30, is £45 ok?',
  "This is Ada's daughter. It's 5 minutes down the road",
  'I am Looking For A Hairdresser',
  "It's Tuesday today. 2 kids on the way",
  "Bonjour, c'est possible demain à 14h30 ? Merci Robin",
  'Ich bin Annas Mutter. Ist noch Platz 15 Uhr?',
  'We moved from 4 Orchard Road to 27 Weir Lane',
  'a@example.org or b@example.org',
])('leaves empty what is unsure: %s', (text) => {
  expect(summary(text, 'GB')).toBe('||||');
});

test('any text is read, and no name or address is made up', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.constantFrom(
      'my name is',
      "I'm",
      'Thanks,',
      'Name:',
      'Noor',
      'van',
      '27',
      'Weir',
      'Lane',
      'rue',
      '9490',
      '\n',
      '@',
      '07911 123456',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 25, size: 'max' }), (pieces) => {
      const { firstName, lastName, address } = readMessage(
        pieces.join(' '),
        'GB',
      );
      const letters = fold(pieces.join('')).replaceAll(' ', '');
      for (const word of fold(`${firstName} ${lastName} ${address}`).split(
        ' ',
      )) {
        expect(letters).toContain(word);
      }
    }),
    { numRuns: 500 },
  );
});

test('a door code is extracted into accessNotes', () => {
  const draft = readMessage('27 Weir Lane, door code 4821', 'GB');
  expect(draft.accessNotes).toBe('door code 4821');
});

test('the sender of a copied chat message is used as the name', () => {
  const message = '[12/01/2027, 09:14] Ada Whitlock: Are you free on Friday?';
  expect(readMessage(message, 'GB')).toMatchObject({
    firstName: 'Ada',
    lastName: 'Whitlock',
  });
});

test('the address in a To header is ignored', () => {
  const message = 'From: Ada Whitlock <ada@example.org>\nTo: robin@example.org';
  expect(readMessage(message, 'GB').email).toBe('ada@example.org');
});
