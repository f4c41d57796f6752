/** Matches the words in either case, inside a pattern that minds capitals. */
const anyCase = (words: string) =>
  `(?:${words
    .split(/\s+/)
    .map((word) =>
      word.replace(/[a-zé]/g, (letter) => `[${letter}${letter.toUpperCase()}]`),
    )
    .join('|')})`;

const r = String.raw;
const start = r`(?<![\p{L}\d:/£$€'’-]|\d\.)`;
const end = r`(?![\p{L}\d])`;
const word = r`\p{L}[\p{L}'’-]{0,30}`;
// Words that start the next thought, or show that a number is a time or a date.
const stop = r`${anyCase(
  `i im i'm i’m my me we you your and or but at on in to for from is it its the a an if so can could please thanks thank x xx xxx
  call ring phone tel mobile email see am pm min mins minute minutes hour hours mile miles year years
  monday tuesday wednesday thursday friday saturday sunday today tomorrow
  et je mon ma vous tu merci pour vers au chez tél portable code digicode bât
  lundi mardi mercredi jeudi vendredi samedi dimanche demain
  und ich um mein meine danke bitte lg vg gruss gruß handy natel telefon
  montag dienstag mittwoch donnerstag freitag samstag sonntag`,
)}(?![\p{L}\d'’-])`;
const plain = r`(?!${stop}|à )${word}`;
const proper = r`(?!${stop})(?:St\.? )?\p{Lu}[\p{L}'’-]{1,30}${end}`;
const unit = anyCase('uhr h heure heures min minute minuten minutes');
const house = r`\d{1,5}(?:[-/]\d{1,3}){0,2}(?: ?(?:bis|ter)|[a-gA-G]| [a-gA-G](?=,|\n|$| \d{4}))?${end}(?![:.]\d| ?${unit}${end})`;
const gap = r`(?:,? (?:in|à) |, ?\n?| ?\n| )`;

const englishKind = anyCase(
  'road rd street st lane ln avenue ave crescent cres terrace gardens grove mews boulevard blvd parade promenade',
);
// Everyday words too, so they count only after a capital or an announcement.
const englishLoose = anyCase(
  'close drive dr way court ct place row hill square park green walk rise view',
);
const building = anyCase('cottage house farm lodge barn hall court mansions');
const frenchKind = anyCase(
  'rue ruelle avenue av chemin ch route rte boulevard bd impasse allée place quai passage sentier cours square',
);
const germanKind = r`(?:${anyCase('strasse strass straße weg gasse platz allee ring damm ufer steig halde rain')}|[sS]tr\.?)`;

const flat = r`${anyCase('flat apt apartment unit suite')}\.? #?(?:\d\w{0,3}|[A-Z]\d{0,3})${end}`;
const indoors = r`(?:${flat},? )?(?:(?:${proper} ){1,2}${building}, ?|[Rr]ésidence(?: ${plain}){1,3},? )?`;
const announced = r`(?<=(?:${anyCase('address')}(?: is|:)?|${anyCase("live lives i'm i’m im we're we’re she's she’s")} at) )`;
const englishWord = r`(?:${plain}|\d{1,3}(?:st|nd|rd|th))`;
const germanLead = r`(?:Am|Im|Zum|Zur|Beim|(?:An|Auf|In|Bei|Hinter|Unter|Vor) de[rmn])`;

const streets = [
  r`${house},? (?:(?:${englishWord} ){1,3}${englishKind}|(?:${proper} ){1,3}${englishLoose}|The (?:${englishKind}|${englishLoose}))${end}(?:,? ${flat})?`,
  r`${announced}${house} (?:(?:${plain} ){1,2}${englishLoose}${end}|(?:The )?${proper}(?: ${proper})?)`,
  r`${house},? ${frenchKind}\.?(?: \d{1,2}(?= \p{L}))?(?: du \d{1,2})?(?: ${plain}){1,5}`,
  // "Une place le 15" asks for an appointment.
  r`(?<!une |en )${frenchKind}\.?(?: ${plain}){1,5}(?<! le) (?!\d{4})${house}`,
  r`(?:(?:Am|Im|Zum|Zur) )?(?:(?:Alte|Neue|Obere|Untere)[rn]? |St\. )?(?:\p{Lu}\p{L}{2,30}er? |${word})${germanKind} ?${house}`,
];

const town = r`${proper}(?: (?:(?:am|im|an der|bei|sur|en|upon|on) )?${proper})?`;
const ukPostcode = r`[A-Za-z]{1,2}\d[A-Za-z\d]? ?\d(?![ap]m)[A-Za-z]{2}${end}`;
const toUkPostcode = r`(?:${gap}(?:${town}|${plain})){0,3}(?:${gap}|\. )${ukPostcode}`;
const postcodeTown = r`${gap}(?:[A-Z]{1,2}-)?\d{4,5} (?:${town}|${plain}(?: (?:en|sur|sous) ${plain})?)`;
// On a line of its own, a word is as likely a signature unless a postcode follows.
const locality = r`(?:${postcodeTown}|${toUkPostcode}|${gap}${town},? [A-Z]{2,3} \d{4,5}|(?:,? (?:in|à) |, ?| )${town})?`;

// "Im Feld 3" has no word for a street, so its postcode has to vouch for it.
const vouched = [
  r`(?:${germanLead} (?:${proper} )?|[ai]m )?${proper} ${house}${postcodeTown}`,
  r`(?:${house},? (?:The )?${proper}|(?:The )?(?:${proper} ){1,2}${building})${toUkPostcode}`,
];

const address = new RegExp(
  r`${start}${indoors}(?:(?:${streets.join('|')})${locality}|${vouched.join('|')})`,
  'gu',
);

/** Each stretch of the text that reads as the address of a house. */
export const addressesInMessage = (text: string): string[] =>
  text.match(address) ?? [];

const placeWord = new RegExp(
  `^${anyCase('road street avenue crescent terrace gardens close drive cottage house farm haus stock')}$`,
);

/** Whether a name that ends in this word is a place's, as "Rose Cottage" is. */
export const endsPlaceName = (last: string) => placeWord.test(last);
