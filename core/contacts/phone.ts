import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

/** The business's two-letter country, for which local numbers are read. */
export type Country = string | null | undefined;

export interface PhoneReading {
  /** In international form, or as typed when it cannot be read. */
  stored: string;
  /** Why the number may be wrong, fit to show. It can be kept all the same. */
  doubt: string | null;
  /** Also true where, as in North America, a number does not tell. */
  mobile: boolean;
}

export const phoneRegion = (country: Country) =>
  country && isSupportedCountry(country) ? country : undefined;

// A number copied from a phone comes with direction marks and unusual spaces.
const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?tel:/i, '')
    .trim();

const parse = (text: string, country?: Country) =>
  parsePhoneNumberFromString(text, {
    defaultCountry: phoneRegion(country),
    extract: false,
  });

function bestReading(text: string, country: Country) {
  const local = parse(text.replace(/^\(\+/, '+('), country);
  if (local?.isValid()) return local;
  // People write 00 for + even where another prefix dials abroad.
  if (text.startsWith('00')) return parse(`+${text.slice(2)}`);
  // A spreadsheet drops the +. A local number with a digit too many is no such case.
  if (/^\d{11,}$/.test(text) && !parse(text.slice(0, -1), country)?.isValid()) {
    const foreign = parse(`+${text}`);
    if (foreign?.isValid()) return foreign;
  }
  return local;
}

const isInternational = (text: string) => /^\(?(\+|00)/.test(text);

const storedForm = ({ number, ext }: PhoneNumber) =>
  ext ? `${number} ext. ${ext}` : number;

const TOO_SHORT = 'This number looks too short';

function doubtAbout(text: string, country: Country) {
  if (!parseDigits(text) || /\p{L}/u.test(text)) {
    return 'This does not look like a phone number';
  }
  const defaultCountry = phoneRegion(country);
  switch (validatePhoneNumberLength(text, { defaultCountry })) {
    case 'TOO_SHORT':
      return TOO_SHORT;
    case 'TOO_LONG':
      return 'This number looks too long';
    case 'INVALID_LENGTH':
      return 'This number has too many or too few digits';
    default:
      return isInternational(text)
        ? 'This number may not exist'
        : 'This number may not exist. If it is from abroad, start with +';
  }
}

/** Reads a number as people type, paste or export it. Blank stays blank. */
export function readPhone(typed: string, country: Country): PhoneReading {
  const text = tidy(typed);
  if (!text) return { stored: '', doubt: null, mobile: false };

  const number = bestReading(text, country);
  if (number?.isValid()) {
    const type = number.getType();
    const mobile = type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
    return { stored: storedForm(number), doubt: null, mobile };
  }
  // With its last digit missing, a number's trunk zero passes for a digit.
  if (parse(`${text}0`, country)?.isValid()) {
    return { stored: text, doubt: TOO_SHORT, mobile: false };
  }
  // A doubtful number is rewritten only if it will be shown with every digit.
  const whole =
    number?.isPossible() &&
    (isInternational(text) ||
      parseDigits(number.formatNational()).endsWith(parseDigits(text)));
  return {
    stored: number && whole ? storedForm(number) : text,
    doubt: doubtAbout(text, country),
    mobile: false,
  };
}

/** A stored number as it is dialled from the business's country. */
export function formatPhone(stored: string, country: Country): string {
  const number = parse(stored, country);
  const readable = stored.startsWith('+')
    ? number?.isPossible()
    : number?.isValid();
  if (!number || !readable) return stored;

  const region = phoneRegion(country);
  if (region && number.countryCallingCode === getCountryCallingCode(region)) {
    const local = number.formatNational();
    // A number that does not exist may lose its trunk prefix when written so.
    if (number.isValid() || parse(local, country)?.isEqual(number))
      return local;
  }
  return number.formatInternational();
}

/** False for a number that was kept as typed, or has an extension. */
export const isPlainInternational = (number: string) => /^\+\d+$/.test(number);

/** Equal for two ways of writing one number; empty if there are no digits. */
export function phoneKey(number: string, country: Country): string {
  // Most stored numbers are their own key, and reading one is slow.
  if (isPlainInternational(number)) return number;
  const { stored } = readPhone(number, country);
  const digits = parseDigits(stored);
  return digits && stored.startsWith('+') ? `+${digits}` : digits;
}
