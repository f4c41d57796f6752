// Control codes, direction marks and zero-width spaces: pasted in, never meant.
const invisible =
  /[\0-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const halfSurrogate = /[\ud800-\udfff]/gu;
const plainAscii = /^[ -~]*$/;

/** Text fit to store, its line breaks kept. */
export const tidyText = (text: string) =>
  (plainAscii.test(text)
    ? text
    : text
        .replace(invisible, '')
        .replace(halfSurrogate, '\ufffd')
        .replace(/\r\n?/g, '\n')
        .normalize('NFC')
  ).trim();

export const tidyLine = (text: string) => tidyText(text).replace(/\s+/g, ' ');

const filler =
  /^([-–—.?/_]+|0|#?n\/a|n\.a\.|na|nan|null|\\n|none|no|unknown|aucune?|non|néant|keine?|nein|unbekannt)$/i;

/** One line, and empty where it only says that there is nothing, as "n/a" does. */
export function tidyValue(text: string) {
  const line = tidyLine(text);
  return filler.test(line) ? '' : line;
}

export const distinct = (values: readonly string[]) =>
  [...new Set(values)].filter(Boolean);
