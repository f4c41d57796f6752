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
    'address addr fulladdress postaladdress mailingaddress addressformatted adresse adressepostale adressecomplete anschrift wohnadresse',
  street:
    'street streetname streetaddress addressstreet addressline addressaddress road rue voie strasse str strassehausnummer strassehausnr',
  houseNumber: 'house hausnummer hausnr haus',
  extra:
    'apt aptsuite apartment apartmentsuite flat unit building pobox addresspobox addressextendedaddress complement complementadresse boitepostale adresszusatz zusatz postfach',
  postcode:
    'postcode postalcode zip zipcode zippostalcode postalzipcode addresspostalcode addresszip codepostal cp npa plz postleitzahl',
  town: 'city town towncity citytown village suburb locality addresscity ville localite commune lieu ort wohnort stadt ortschaft plzort npalocalite npaville npalieu cpville codepostalville',
  region:
    'state county province region area stateprovince addressregion departement depregion canton kanton bundesland bundeslandkanton',
  country:
    'country countryregion addresscountry pays paysregion land landregion',
  addressLabel: 'addresstype addresslabel',
  accessNotes:
    'access accessnotes doorcode gatecode entrycode keysafe parking directions acces digicode codeporte codeacces etage interphone zugang turcode stockwerk klingel',
  notes:
    'note notes comment comments memo remark remarks preference preferences commentaire commentaires remarque remarques observations notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar vorlieben info infos',
  namedNote:
    'staffalert alert formula colourformula colorformula colour color hairtype formule couleur typecheveux farbe rezeptur haartyp',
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
  if (key) return roleOfKey.get(key) ?? 'skip';

  const phrase = words.join(' ');
  if (/^(company|business|societe|firma)$/.test(phrase)) return 'company';
  if (/^(day|evening|night|other|autre|andere)$/.test(phrase)) return 'skip';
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
      .replace(/([a-z])([A-Z\d])/g, '$1 $2')
      .replace(/^(home|work|mobile|phone)(phone|number)$/i, '$1 $2')
      .replace(/['’]/g, ' '),
  );
  const label = kindAmong(words) ?? '';
  // Google numbers its sets; elsewhere "Address 2" is a second line.
  const set = /(\d+)[ _-]+[a-z]/i.exec(heading)?.[1] ?? '';
  return { role: roleOf(words, label), label, set };
}

/** Headings are looked for in this many rows from the top. */
export const TOP_ROWS = 30;

export const knownHeadings = (cells: readonly string[]) =>
  cells.filter((cell) => cell && readHeading(cell).role !== 'skip').length;
