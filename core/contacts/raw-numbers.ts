import { plainLabel } from './labels';
import { type Country, type PhoneReading, readPhone } from './phone';
import type { RawPhone } from './raw-contact';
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
    .map((part) => part.trim())
    .filter(Boolean);

const scientific = /^\+?(\d)[.,](\d+)E\+?(\d{1,2})$/i;

/** Undoes what a spreadsheet does to a number that it takes for an amount. */
function unformatted(text: string) {
  const [, lead, decimals = '', exponent] = scientific.exec(text) ?? [];
  if (lead && /^0*$/.test(decimals.slice(Number(exponent)))) {
    const digits = decimals.slice(0, Number(exponent));
    if (digits.length === Number(exponent)) return lead + digits;
  }
  return text
    .replace(/^'/, '')
    .replace(/^(\+?\d{6,}|\d{1,3}([,.'’ ]\d{3}){2,})[.,]00?$/, '$1')
    .replace(/^\d{1,3}([,.'’]\d{3}){2,}$/, (whole) => whole.replace(/\D/g, ''));
}

function readNumber(text: string, country: Country) {
  const plain = unformatted(text);
  if (scientific.test(plain)) {
    const doubt =
      'A spreadsheet rounded this number to scientific notation, and its last digits are lost';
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

function rank({ main, label, mobile, doubt, stored }: LabelledNumber) {
  if (main) return 0;
  if (label === 'Fax' || label === 'Pager') return 9;
  const words = digitCount(stored) === 0 ? 4 : 0;
  if (label === 'Mobile') return words + (doubt ? 2 : 1);
  // A mobile under a label such as "Daughter" is somebody else's.
  const own = ['', 'Home', 'Work', 'Other'].includes(label);
  return words + (mobile && own ? 1.5 : label === 'Work' || !own ? 4 : 3);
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
    .map(unformatted)
    .some(
      (text) =>
        scientific.test(text) ||
        (/^[+(\d][\d ()./+-]{6,22}$/.test(text) &&
          digitCount(text) >= MIN_DIGITS &&
          !/^(\d\d?[./-]\d\d?[./-]\d{4}|\d{4}[./-]\d\d[./-]\d\d)$/.test(text)),
    );
