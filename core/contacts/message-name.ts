import type { Named } from '../clients/name';
import { fold } from '../text/fold';
import { endsPlaceName } from './message-address';
import { isParticle, isTitle, splitName } from './names';

// Words that follow "I'm" or "Thanks" with a capital, yet are nobody's name.
const notNames = new Set(
  `i im id ive a an and at am the my our your we from here in on is its so very not just new sorry ok okay yes no again please pls
  hi hiya hello hey dear good morning thanks thank many kind regards cheers see you can could would was looking interested available free call text sent x xx xxx
  great lovely perfect brilliant fab happy merry
  monday tuesday wednesday thursday friday saturday sunday today tomorrow christmas easter
  mobile phone tel number email mail address cut colour color hair haircut highlights appointment booking flat
  je j jai et ma mon votre pour un une au il elle bonjour bonsoir salut coucou merci beaucoup bien possible urgent davance bonne cordialement cdlt bises
  lundi mardi mercredi jeudi vendredi samedi dimanche demain adresse portable coupe couleur rdv jhabite
  ich und aus hier mein meine ihre ihr deine eine ein kein die sie wir neu kundin kunde neukundin mutter tochter rentnerin nachbarin
  hallo hoi guten gruezi servus moin liebe lieber danke viele vielen schonen schones alles bis fur lg vg mfg gruss gruess
  montag dienstag mittwoch donnerstag freitag samstag sonntag heute morgen termin handy natel telefon nummer anfang ende mitte zuhause`.split(
    /\s+/,
  ),
);
// On their own, these say what the writer is: "I'm French", "Ich bin Lehrerin".
const description =
  /^(english|french|german|swiss|.{4,}(erin|ärztin|schwester|frau)|studentin)$/i;

const MAX_WORDS = 4;
const nameWord = /^\p{L}[\p{L}\p{M}'’-]*\.?$/u;
const clauseEnd = /[^\p{L}\p{M}\d '’.&-]| - /u;
const hasCapital = (word: string) => /^(d['’])?\p{Lu}/u.test(word);

interface Found {
  words: string[];
  /** Without titles and particles. */
  count: number;
  /** The word that follows in the same clause, kisses aside. */
  next?: string;
}

/** The name that `text` starts with. */
function leadingName(text: string, anyCase = false): Found | null {
  const [clause = ''] = text.trim().split(clauseEnd);
  if (!anyCase && !hasCapital(clause)) return null;
  const tokens = clause.split(' ').filter((word) => /[^.-]/.test(word));
  const words: string[] = [];
  let ended = false;
  for (const token of tokens) {
    const fits = anyCase || hasCapital(token) || isParticle(token);
    if (!fits || !nameWord.test(token) || notNames.has(fold(token))) break;
    // "This is Anna's daughter" names somebody else.
    if (/['’]s\.?$/.test(token)) return null;
    ended = token.endsWith('.') && token.length > 2 && !isTitle(token);
    words.push(ended ? token.slice(0, -1) : token);
    if (ended) break;
  }
  const rest = ended ? [] : tokens.slice(words.length);
  const next = rest.find((word) => !/^x+$/i.test(word));
  if (/^(mutter|tochter|nachbarin)/i.test(next ?? '')) return null;
  let particle;
  while (isParticle(words[words.length - 1] ?? '')) particle = words.pop();

  const count = words.filter((w) => !isParticle(w) && !isTitle(w)).length;
  if (count === 0 || count > MAX_WORDS) return null;
  return { words, count, next: particle ?? next };
}

const isWhole = ({ words }: Found) => words.length > 1;
const standsAlone = (name: Found) =>
  !name.next && !endsPlaceName(name.words[name.words.length - 1] ?? '');

/** "It's Noor, …" and "It's Noor from …", but not "C'est Noël bientôt". */
const soundsIntroduced = ({ words: [first = '', second], next }: Found) =>
  !!second ||
  (!description.test(first) &&
    (!next || isParticle(next) || notNames.has(fold(next))));

const cues = {
  onBehalf:
    /(?:\bfor my (?:\w+ )?(?:mum|mom|mother|dad|father|nan|gran\w*|aunt\w*)|\bpour (?:ma|mon) (?:mère|maman|père|papa|grand-mère|tante)|\bfür meinen? (?:mutter|mama|vater|oma|tante)),? /gi,
  stated:
    /(?:\bmy name(?: is|['’]?s)|(?:^|[.!] )name['’]?s|\bje m['’ ]?appelle|\bmon nom est|\bich hei(?:ss|ß)e|\bmein name ist) /gi,
  introduced:
    /\b(?:this is|it['’]?s|i['’]?m|i am|c['’]est|je suis|ici|hier (?:ist|spricht|schreibt)|ich bin|(?:da|do|hie) isch)(?: die| der| de?)? /gi,
  here: /(?:^|[,.!] |^(?:hi|hello|hallo|bonjour) )(?=[^,.!\n]{1,60} (?:here|hier|à l['’]appareil)\b)/gim,
  farewell:
    /(?:\b(?:regards|best wishes|sincerely|cordialement|cdlt|amicalement|salutations|bises|bien à vous|gr(?:ü|ue|u)(?:ss|ß)(?:en?)?|[lv]g|mfg))[,.!\s–-]+/gi,
  thanks:
    /(?:\b(?:thanks|thank you|cheers|merci(?: beaucoup| d['’]avance)?|bonne journée|danke|vielen dank)|à bientôt)[,.!\s–-]+/gi,
};

const textsAfter = (text: string, cue: RegExp) =>
  [...text.matchAll(cue)].map(({ 0: found, index }) =>
    text.slice(index + found.length, index + found.length + 200),
  );

const namesIn = (texts: string[]) =>
  texts.flatMap((text) => leadingName(text) ?? []);

/** The names that the text's own words vouch for, the surest first. */
function* announcedNames(text: string) {
  const namesAfter = (cue: RegExp) => namesIn(textsAfter(text, cue));
  yield* namesAfter(cues.onBehalf).filter(isWhole);
  for (const after of textsAfter(text, cues.stated)) {
    // In lower case nothing but the sentence's end shows where a name stops.
    const loose = leadingName(after, true);
    const fits =
      loose && loose.count <= 2 && (!loose.next || !hasCapital(after));
    yield* fits ? [loose] : namesIn([after]);
  }
  yield* namesAfter(cues.introduced).filter(soundsIntroduced);
  yield* namesAfter(cues.here).filter(({ next = '' }) =>
    /^(here|hier|à)/i.test(next),
  );
  yield* namesAfter(cues.farewell).filter(standsAlone);
  for (const after of textsAfter(text, cues.thanks)) {
    // "Thanks Bea" may well thank the hairdresser.
    const ownLine = text.includes(`\n${after}`);
    yield* namesIn([after]).filter(
      (name) => standsAlone(name) && (isWhole(name) || ownLine),
    );
  }
}

/** A name set apart, as on a calling card, or signed with no greeting. */
function namesSetApart(text: string) {
  const parts = text
    .split(/[\n,;!]| [-–/] /)
    .filter((part) => !/[?:]/.test(part));
  const onCard = namesIn(parts).filter(standsAlone).filter(isWhole);
  if (onCard.length > 0) return onCard.length === 1 ? onCard : [];

  const [, signature = '', kisses] =
    /[.!?]\s([^.!?,\n]{2,60}?)( x+)?$/i.exec(text.trimEnd()) ?? [];
  return namesIn([signature]).filter(
    (name) => standsAlone(name) && (isWhole(name) || kisses),
  );
}

const capitalised = (word: string) =>
  hasCapital(word) || isParticle(word)
    ? word
    : word.replace(/(^|[-'’])\p{Ll}/gu, (start) => start.toUpperCase());

interface Context {
  /** A number or an address was found, and has been replaced by a line break. */
  amongDetails: boolean;
  /** Whom the chat or mail program names as the writer. */
  sender: string;
}

/** The client's name, where the text says whose it is. */
export function nameInMessage(text: string, context: Context): Named {
  const found = [
    ...announcedNames(text),
    ...namesIn([context.sender]).filter(standsAlone),
    ...(context.amongDetails ? namesSetApart(text) : []),
  ].map(({ words }) => words.map(capitalised));
  const [surest = []] = found;
  // "It's Noor" may be signed "Noor Marsh".
  const fuller = found.find(
    (words) =>
      words.length > surest.length &&
      surest.every((word) => words.includes(word)),
  );
  return splitName((fuller ?? surest).join(' '));
}
