import { foldedWords } from '../text/fold';
import { tidyLine } from './tidy';

// The first kind that a label mentions wins: "Home Fax" is a fax.
const kinds = {
  Fax: 'fax telefax telecopie homefax workfax otherfax faxhome faxwork',
  Pager: 'pager',
  Mobile:
    'mobile mob mobil cell cellphone cellular cellulaire iphone portable natel handy handynummer natelnummer mobiltelefon mobilnummer gsm sms whatsapp',
  Home: 'home landline evening night personal private privat prive privee domicile fixe maison personnel personnelle perso festnetz',
  Work: 'work business office company day daytime bureau travail pro professionnel professionnelle societe geschaftlich geschaft dienstlich arbeit buro firma',
  Other: 'other autre weitere weiterer weiteres andere sonstige',
};

export type LabelKind = keyof typeof kinds;

const kindOfWord = new Map(
  Object.entries(kinds).flatMap(([kind, words]) =>
    words.split(' ').map((word) => [word, kind as LabelKind] as const),
  ),
);

export const wordKind = (folded: string) => kindOfWord.get(folded);

/** The kind of number or address that these folded words speak of. */
export function kindAmong(words: readonly string[]) {
  const found = words.map(wordKind);
  return (Object.keys(kinds) as LabelKind[]).find((kind) =>
    found.includes(kind),
  );
}

const MAX_LABEL_CHARS = 40;

/** "CELL" and "* Portable" give "Mobile"; "Daughter's mobile" stays. */
export function plainLabel(label: string): string {
  const own = tidyLine(label).replace(/^\* ?|^_\$!<|>!\$_$/g, '');
  if (/^main$/i.test(own)) return 'Main';
  const words = foldedWords(own);
  const kind = words.every(wordKind) ? kindAmong(words) : undefined;
  return kind ?? tidyLine(own.slice(0, MAX_LABEL_CHARS));
}

/** Whether a plain label names a person, as "Daughter" does, and not a kind. */
export const isPersonalLabel = (label: string) =>
  !['', 'Main', ...Object.keys(kinds)].includes(label);
