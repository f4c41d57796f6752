import { isPersonalLabel, plainLabel } from './labels';
import { type Country, type PhoneReading, readPhone } from './phone';
import type { RawPhone } from './raw-contact';
import { hasLostDigits, plainDigits } from './spreadsheet-digits';
import { tidyValue } from './tidy';

export interface LabelledNumber extends PhoneReading {
  label: string;
  main: boolean;
}

const MIN_DIGITS = 7;
const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** A slash or comma parts two numbers only if each side is long enough. */
function splitOn(text: string, separator: RegExp) {
  const parts = text.split(separator);
  return parts.every((part) => digitCount(part) >= MIN_DIGITS) ? parts : [text];
}

const numbersIn = (cell: string) =>
  cell
    .split(/:::|\n/)
    .map(tidyValue)
    .flatMap((part) => splitOn(part, /[;,|]| (?:\/|or|ou|oder|&) /))
    .flatMap((part) => splitOn(part, /\//))
    // Only a label may stand between two: "… (home) …", "Home: … Mobile: …".
    .flatMap((part) => splitOn(part, /(?<=[a-z]\)) |(?<=\d) (?=[a-z]+:)/i))
    .map((part) => part.trim())
    .filter(Boolean);

function readNumber(text: string, country: Country) {
  const plain = plainDigits(text.replace(/^O(?=\d)/i, '0'));
  if (hasLostDigits(plain)) {
    const doubt =
      'A spreadsheet wrote this number in scientific notation, which lost digits';
    return { stored: plain, doubt, mobile: false, remark: '' };
  }
  const whole = readPhone(plain, country);
  if (!whole.doubt) return { ...whole, remark: '' };

  // "079 555 01 12 (daughter)" and "Home: 021 555 01 10" carry their own label.
  const [, before = '', number = '', after = ''] =
    /^([^\d+(]{0,30})([\d+(][\d ()./-]{5,25}\d)(\D{0,30})$/.exec(plain) ?? [];
  const remark = `${before} ${after}`.replace(/[():.,–-]/g, ' ').trim();
  const bare = remark ? readPhone(number, country) : whole;
  return bare.doubt
    ? { ...whole, remark: '' }
    : { ...bare, remark: remark.replace(/^t[eé]l$/i, '') };
}

/** The lower, the better a main number. */
function rank({ main, label, mobile, doubt, stored }: LabelledNumber) {
  if (main) return 0;
  if (label === 'Fax' || label === 'Pager') return 20;
  const onlyWords = digitCount(stored) === 0 ? 10 : 0;
  if (label === 'Mobile') return onlyWords + (doubt ? 3 : 1);
  // A mobile under a label such as "Daughter" is somebody else's.
  const own = !isPersonalLabel(label);
  if (own && mobile) return 2;
  return onlyWords + (own && label !== 'Work' ? 4 : 5);
}

/** Every number once, with the one to ring first: the client's own mobile. */
export function readNumbers(
  phones: readonly RawPhone[],
  country: Country,
): LabelledNumber[] {
  const numbers = phones.flatMap(({ label, value, main = false }) =>
    numbersIn(value).map((text) => {
      const { remark, ...reading } = readNumber(text, country);
      return { ...reading, label: plainLabel(remark || label), main };
    }),
  );
  const first = [...numbers].sort((a, b) => rank(a) - rank(b)).slice(0, 1);
  const byNumber = new Map<string, LabelledNumber>();
  for (const number of [...first, ...numbers]) {
    if (!byNumber.has(number.stored)) byNumber.set(number.stored, number);
  }
  return [...byNumber.values()];
}

/** Whether a cell with no heading holds a number, and not a date or a price. */
export const looksLikeNumber = (cell: string) =>
  numbersIn(cell)
    .map(plainDigits)
    .some(
      (text) =>
        hasLostDigits(text) ||
        (/^[+(\d][\d ()./+-]{6,22}$/.test(text) &&
          digitCount(text) >= MIN_DIGITS &&
          !/^(\d\d?[./-]\d\d?[./-]\d{4}|\d{4}[./-]\d\d[./-]\d\d)$/.test(text)),
    );
