// Letters that Unicode does not take apart into a base and an accent.
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const specialLetter = new RegExp(
  `[${Object.keys(plainLetters).join('')}]`,
  'g',
);

const accentOrApostrophe = /[\u0300-\u036f'`‘’ʻʼ\p{Cf}]/gu;
const betweenWords = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Text for comparing: lower case, with no accents or apostrophes, and one space
 * for any other punctuation. "Zoé O'Neil-Weiß" gives "zoe oneil weiss".
 */
export const fold = (text: string) =>
  text
    // Typed for an apostrophe, and would decompose into a space.
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(accentOrApostrophe, '')
    .replace(specialLetter, (letter) => plainLetters[letter] ?? letter)
    .replace(betweenWords, ' ')
    .trim();

export const foldedWords = (text: string) =>
  fold(text).split(' ').filter(Boolean);

/** The folded text, and its other spelling if any: Müller is also Mueller. */
export function spellings(text: string): string[] {
  const apart = text.normalize('NFD');
  const spelledOut = apart.replace(/([aou])\u0308/gi, '$1e');
  return spelledOut === apart ? [fold(text)] : [fold(text), fold(spelledOut)];
}
