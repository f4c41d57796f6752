/** Matches the words in either case, inside a pattern that minds capitals. */
const anyCase = (words: string) =>
  `(?:${words
    .split(' ')
    .map((word) =>
      word.replace(/[a-zé]/g, (letter) => `[${letter}${letter.toUpperCase()}]`),
    )
    .join('|')})`;

const r = String.raw;
const end = r`(?![\p{L}\d])`;
const word = r`\p{L}[\p{L}'’-]{0,30}`;
// Words that start the next thought, or show that a number is a time or a date.
const stop = r`${anyCase(
  "i i'm i’m my and or at on in to for is it the a an if so can could please thanks thank call phone tel mobile email see am pm min mins minutes hour hours mile miles monday tuesday wednesday thursday friday saturday sunday et je mon ma merci pour vers au chez tél portable code lundi mardi mercredi jeudi vendredi samedi dimanche demain und ich um mein meine danke bitte lg gruss handy natel telefon montag dienstag mittwoch donnerstag freitag samstag sonntag",
)}(?![\p{L}\d'’-])`;
const plain = r`(?!${stop}|à )${word}`;
const proper = r`(?!${stop})(?:St\.? )?\p{Lu}[\p{L}'’-]{1,30}${end}`;
const house = r`\d{1,4}(?:[-/]\d{1,3})?(?: ?(?:bis|ter)|[a-gA-G])?${end}(?![:.]\d| ?(?:Uhr|h|heures?)${end})`;

const englishKind = anyCase(
  'road rd street st lane ln avenue ave crescent terrace gardens grove mews boulevard blvd',
);
// Everyday words too, so they count only after a name with a capital.
const englishLoose = anyCase(
  'close drive dr way court place row hill square park green walk rise view',
);
const frenchKind = anyCase(
  'rue ruelle avenue av chemin ch route rte boulevard bd impasse allée place quai passage sentier cours',
);
const germanKind = r`(?:${anyCase('strasse straße weg gasse platz allee ring damm ufer steig halde rain')}|[sS]tr\.?)`;
const flat = r`(?:${anyCase('flat apt apartment unit')} \w{1,4},? )?`;

const streets = [
  r`${flat}${house},? (?:(?:${plain} ){1,3}${englishKind}|(?:${proper} ){1,3}${englishLoose})${end}`,
  r`${house},? ${frenchKind}\.?(?: \d{1,2}(?= \p{L}))?(?: du \d{1,2})?(?: ${plain}){1,5}`,
  r`${frenchKind}\.?(?: ${plain}){1,5} (?!\d{4})${house}`,
  r`(?:(?:Alte|Neue|Obere|Untere)r? |St\. )?(?:\p{Lu}\p{L}{2,30}er? |${word})${germanKind} ?${house}`,
];

const town = r`${proper}(?: (?:(?:am|im|an der|bei|sur|upon|on) )?${proper})?`;
const ukPostcode = r`[A-Za-z]{1,2}\d[A-Za-z\d]? ?\d(?![ap]m)[A-Za-z]{2}${end}`;
const gap = r`(?:,? (?:in|à) |, ?\n?| ?\n| )`;
const postcodeTown = r`(?:[A-Z]{1,2}-)?\d{4,5} (?:${town}|${plain})`;
// On a line of its own, a word is as likely a signature unless a postcode follows.
const locality = r`(?:${gap}${postcodeTown}|(?:${gap}(?:${town}|${plain})){0,2}${gap}${ukPostcode}|(?:,? (?:in|à) |, ?| )${town}(?:,? [A-Z]{2} \d{5})?)?`;

const start = r`(?<![\p{L}\d:/£$€'’-])`;
const withStreet = new RegExp(
  r`${start}(?:${streets.join('|')})${locality}`,
  'gu',
);
// "Im Feld 3" has no word for a street, so its postcode has to vouch for it.
const withPostcode = new RegExp(
  r`${start}(?:(?:[AaIi]m|(?:An|Auf|In) de[rmn]) )?${proper} ${house}${gap}${postcodeTown}`,
  'gu',
);

/** Each stretch of the text that reads as a street with its house number. */
export function addressesInMessage(text: string): string[] {
  return text.match(withStreet) ?? text.match(withPostcode) ?? [];
}
