import { foldedWords } from '../text/fold';
import { kindAmong, wordKind } from './labels';

// Folded, and without the small words and the kinds ("home") that go with them.
const headings = {
  firstName:
    'firstname first givenname forename fname christianname prenom vorname rufname',
  middleName: 'middlename additionalname deuxiemeprenom vornamen',
  lastName:
    'lastname last surname familyname lname nomfamille nachname familienname zuname',
  fullName:
    'name names nom fullname displayname nomcomplet nomafficher anzeigename vollstandigername kundenname firstlastname firstnamelastname namesurname prenomnom vornamename vornamenachname vornachname',
  lastFirst:
    'lastfirst lastnamefirstname surnamefirstname surnamename nomprenom namevorname nachnamevorname',
  company:
    'organization organisation organizationname nickname surnom spitzname',
  phone:
    'phone phones ph tel telephone telefon fon telefonnummer telefonnr telnr rufnummer haupttelefon carphone autotelefon',
  dialCode:
    'dialcode diallingcode dialingcode callingcode phonecountrycode indicatif vorwahl landesvorwahl',
  phoneLabel: 'phonetype phonelabel',
  email:
    'email emails mail emailaddress mailaddress courriel mel adresseemail adressemail adressecourriel adressemessagerie adresseelectronique emailadresse mailadresse',
  address:
    'address addr fulladdress postaladdress mailingaddress addressformatted adresse adressepostale adressecomplete anschrift wohnadresse where',
  street:
    'street streetname streetaddress addressstreet addressline addressaddress road rue voie strasse str strassehausnummer strassehausnr',
  houseNumber: 'house hausnummer hausnr haus',
  extra:
    'apt aptsuite apartment apartmentsuite apartementsuite area district flat unit building pobox addresspobox addressextendedaddress complement complementadresse boitepostale adresszusatz zusatz postfach',
  postcode:
    'postcode postalcode zip zipcode zippostalcode postalzipcode addresspostalcode addresszip codepostal cp npa plz postleitzahl',
  town: 'city town towncity citytown village suburb locality addresscity ville localite commune lieu ort wohnort stadt ortschaft plzort npalocalite npaville npalieu cpville codepostalville',
  region:
    'state county province region stateprovince addressregion departement depregion canton kanton bundesland bundeslandkanton',
  country:
    'country countryregion addresscountry pays paysregion land landregion',
  addressLabel: 'addresstype addresslabel',
  accessNotes:
    'access accessnotes doorcode gatecode entrycode keysafe keysafecode accesscode parking directions acces digicode codeporte codeacces etage interphone zugang turcode stockwerk klingel',
  notes:
    'note notes comment comments memo remark remarks preference preferences commentaire commentaires remarque remarques observations notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar vorlieben info infos',
  namedNote:
    'usual colour color hairtype couleur typecheveux farbe haartyp emergency emergencyname',
  allergies: 'allergy allergies allergens allergie allergien',
  tags: 'tag tags labels group groups groupmembership category categories categorie groupe groupes etiquettes kategorie kategorien gruppe gruppen',
};

/** What a column holds. A `namedNote` goes to the notes under its heading. */
export type Role = keyof typeof headings | 'skip';

export interface Column {
  role: Role;
  /** The kind of number or address that the heading names, such as "Home". */
  label: string;
  /** Ties together the columns of one number or address: "Phone 2 - Type". */
  set: string;
}

/** Our own export's heading for the number that no mobile displaces. */
export const MAIN_NUMBER = 'Main number';
/** Our own export's heading for notes, which are taken as they are. */
export const OWN_NOTES = 'Preferences';

const roleOfKey = new Map(
  Object.entries(headings).flatMap(([role, keys]) =>
    keys.split(' ').map((key) => [key, role as Role] as const),
  ),
);

const person =
  /^(clients?|clientes?|customers?|contact|kunden?|kundin|kontakt)$/;
const numberWord = /^(number|no|n|nr|num|numero|nummer)$/;
const smallWord =
  /^(\d+|s|and|or|of|a|de|du|d|et|und|value|main|primary|secondary|alternate|alternative|default|principale?|secondaire|primare|sekundare|optional|required)$/;

const noteWord =
  /\b(notes?|comments?|alerts?|allerg\w+|formul[ae]|patch test|medical|infos|remarques?|notizen|rezeptur)\b/;
const wayToReach =
  /^(contact (details|info)|(phone|tel) (or )?e ?mail|coordonnees|kontaktdaten)$/;
// Outlook's "Private" holds True or False. Only their cells make these numbers.
const vagueKind =
  /^(day|evening|night|other|autre|andere|private?|prive|office|bureau|buro|sms)$/;

export const column = (role: Role): Column => ({ role, label: '', set: '' });

function roleOf(words: string[], label: string): Role {
  const key = words
    .filter(
      (word) =>
        !wordKind(word) &&
        ![person, numberWord, smallWord].some((kind) => kind.test(word)),
    )
    .join('');
  if (key === 'name' && label === 'Work') return 'company';
  if (key === 'countrycode' && label === 'Mobile') return 'dialCode';
  const phrase = words.join(' ');
  if (wayToReach.test(phrase)) return 'phone';
  if (key) {
    return roleOfKey.get(key) ?? (noteWord.test(phrase) ? 'namedNote' : 'skip');
  }

  if (/^(company|business|societe|firma)$/.test(phrase)) return 'company';
  if (vagueKind.test(phrase)) return 'skip';
  if (label || /^(contact|main) n/.test(phrase)) return 'phone';
  if (person.test(phrase)) return 'fullName';
  return numberWord.test(phrase) ? 'houseNumber' : 'skip';
}

const MAX_HEADING_CHARS = 60;

/** Reads an English, French or German heading, with no look at its neighbours. */
export function readHeading(heading: string): Column {
  if (heading.length > MAX_HEADING_CHARS) return column('skip');
  const words = foldedWords(
    heading
      .replace(/whatsapp|iphone/gi, 'mobile')
      .replace(/^(t[eé]l\w*\.?) ?P\.?$/i, '$1 privat')
      .replace(/^(t[eé]l\w*\.?) ?G\.?$/i, '$1 geschäftlich')
      .replace(/([a-z])([A-Z\d])/g, '$1 $2')
      .replace(/^(home|work|mobile|phone)(phone|number)$/i, '$1 $2')
      .replace(/['’]/g, ' '),
  );
  const label = kindAmong(words) ?? '';
  // Google numbers its sets; elsewhere "Address 2" is a second line.
  const set = /(\d+)[ _-]+[a-z]/i.exec(heading)?.[1] ?? '';
  return { role: roleOf(words, label), label, set };
}

const phoneWord =
  /phone|\btel|mobil|handy|natel|portable|emergency|urgence|notfall/;

/** Reads an unknown heading above phone numbers: "Night", "Mobile (son)". */
export function readPhoneHeading(heading: string): Column | null {
  const words = foldedWords(heading);
  const fits =
    phoneWord.test(words.join(' ')) ||
    (words.length > 0 && words.every(wordKind));
  return fits ? { ...column('phone'), label: heading } : null;
}

/** Headings are looked for in this many rows from the top. */
export const TOP_ROWS = 30;

export const knownHeadings = (cells: readonly string[]) =>
  cells.filter((cell) => cell && readHeading(cell).role !== 'skip').length;
