import type { Named } from '../clients/name';
import { fold } from '../text/fold';
import { isParticle, isTitle, splitName } from './names';

// Words that follow "I'm" or "Thanks" with a capital, yet are nobody's name.
const notNames = new Set(
  `i im a an and at am the my your from here in on is its so very not just new sorry ok okay yes no again please pls
  hi hello hey dear good morning thanks thank regards see you can could would looking interested available free call text sent x xx xxx
  monday tuesday wednesday thursday friday saturday sunday today tomorrow christmas easter english french german swiss
  mobile phone tel number email mail address cut colour color hair haircut highlights appointment booking flat
  je j jai et ma mon votre pour un une au il elle bonjour bonsoir salut coucou merci beaucoup bien possible urgent davance bonne cordialement
  lundi mardi mercredi jeudi vendredi samedi dimanche demain adresse portable coupe couleur rdv jhabite
  ich und aus mein meine ihre ihr deine eine ein die sie wir neu kundin kunde neukundin mutter tochter rentnerin nachbarin
  hallo hoi guten gruezi liebe lieber danke vielen bis fur montag dienstag mittwoch donnerstag freitag samstag sonntag heute morgen
  termin handy natel telefon nummer anfang ende mitte zuhause`.split(/\s+/),
);

const MAX_WORDS = 4;
const nameWord = /^\p{L}[\p{L}\p{M}'’-]*\.?$/u;
const hasCapital = (word: string) => /^(d['’])?\p{Lu}/u.test(word);

/** The name that `text` starts with, and whether its sentence ends there. */
function leadingName(text: string, anyCase = false) {
  const [clause = ''] = text.trim().split(/[,;:!?()\n]| [-–—] /);
  const tokens = clause.split(' ').filter((word) => /[\p{L}\d]/u.test(word));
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
  if (/^(mutter|tochter|nachbarin)/i.test(rest[0] ?? '')) return null;
  while (isParticle(words[words.length - 1] ?? '')) words.pop();

  const count = words.filter((w) => !isParticle(w) && !isTitle(w)).length;
  if (count === 0 || count > MAX_WORDS) return null;
  const alone = rest.every((word) => /^x+$/i.test(word));
  return { words, count, alone };
}

const capitalised = (word: string) =>
  hasCapital(word) || isParticle(word)
    ? word
    : word.replace(/(^|[-'’])\p{Ll}/gu, (start) => start.toUpperCase());

const statesName =
  /(?:\bmy name(?: is|['’]s)|\bje m['’ ]appelle|\bmon nom est|\bich hei(?:ss|ß)e|\bmein name ist) /gi;
const introduces =
  /\b(?:this is|it['’]?s|i['’]?m|i am|c['’]est|je suis|ici|hier (?:ist|spricht|schreibt)|ich bin)(?: die| der)? /gi;
const signsOff =
  /(?:\b(?:thanks|thank you|regards|cheers|best wishes|sincerely|merci(?: beaucoup| d['’]avance)?|cordialement|salutations|bonne journée|danke|vielen dank|gr(?:ü|ue|u)(?:ss|ß)(?:en?)?|[lv]g|mfg)|à bientôt)[,.!\s–-]+/gi;
const saysHere =
  /(?:^|[,.!] |^(?:hi|hello|hallo) )(?=[^,.!\n]+ (?:here|hier)\b)/gim;

const textsAfter = (text: string, cue: RegExp) =>
  [...text.matchAll(cue)].map(({ 0: found, index }) =>
    text.slice(index + found.length, index + found.length + 200),
  );

function* candidates(text: string) {
  for (const after of textsAfter(text, statesName)) {
    // In lower case nothing but the sentence's end shows where a name stops.
    const loose = leadingName(after, true);
    yield loose && loose.count <= 2 && (loose.alone || !hasCapital(after))
      ? loose
      : leadingName(after);
  }
  for (const cue of [introduces, saysHere]) {
    for (const after of textsAfter(text, cue)) {
      if (hasCapital(after)) yield leadingName(after);
    }
  }
  for (const after of textsAfter(text, signsOff)) {
    const name = hasCapital(after) ? leadingName(after) : null;
    // "Thanks Bea" may well thank the hairdresser.
    const ownLine = text.includes(`\n${after}`);
    if (name?.alone && (name.count > 1 || ownLine)) yield name;
  }
}

/** A name set apart among the other details, as on a calling card. */
function nameOnCard(text: string) {
  const names = text
    .split(/[\n,;]/)
    .map((part) => (/[.!?] |[?:]/.test(part) ? null : leadingName(part)))
    .filter((name) => name?.alone && name.count > 1);
  return names.length === 1 ? names[0] : null;
}

/**
 * The writer's name, where the text says whose it is. `amongDetails` says that a
 * number or an address was found, and has been replaced by a line break.
 */
export function nameInMessage(text: string, amongDetails: boolean): Named {
  const found = [
    ...candidates(text),
    amongDetails ? nameOnCard(text) : null,
  ].flatMap((name) => (name ? [name.words.map(capitalised)] : []));
  const [surest = []] = found;
  // "It's Noor" may be signed "Noor Marsh".
  const fuller = found.find(
    (words) =>
      words.length > surest.length &&
      surest.every((word) => words.includes(word)),
  );
  return splitName((fuller ?? surest).join(' '));
}
