// Numbers are searched as plain digits, since parsing thousands is too slow.
import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  parseDigits,
} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import {
  type Country,
  isPlainInternational,
  phoneKey,
  phoneRegion,
} from '../contacts/phone';

interface Dialling {
  code: string;
  /** Stands for the country code in a local number: mostly 0, in Hungary 06. */
  trunk: string;
}

const diallings = new Map<Country, Dialling | null>();

function homeDialling(country: Country) {
  if (!diallings.has(country)) {
    const region = phoneRegion(country);
    const example = region && getExampleNumber(region, examples);
    const local = parseDigits(example?.formatNational() ?? '');
    const trunkLength = local.indexOf(example?.nationalNumber ?? '');
    const trunk = trunkLength < 0 ? '0' : local.slice(0, trunkLength);
    diallings.set(
      country,
      example ? { code: `+${example.countryCallingCode}`, trunk } : null,
    );
  }
  return diallings.get(country);
}

let callingCodes: Set<string> | undefined;

function diallingOf(international: string, country: Country) {
  const home = homeDialling(country);
  if (home && international.startsWith(home.code)) return home;
  const codes = (callingCodes ??= new Set(
    getCountries().map((region) => `+${getCountryCallingCode(region)}`),
  ));
  const code = [2, 3, 4]
    .map((length) => international.slice(0, length))
    .find((start) => codes.has(start));
  return code ? { code, trunk: '0' } : null;
}

/** The digits, after a + if the number starts with + or 00. */
function compact(number: string) {
  if (isPlainInternational(number)) return number;
  const digits = parseDigits(number.replace(/(\d\s*)\(0\)/, '$1'));
  return /^\D*\+/.test(number) ? `+${digits}` : digits.replace(/^00/, '+');
}

const without = (start: string, text: string) =>
  text.startsWith(start) ? text.slice(start.length) : text;

/** A client's number in its international and its local form. */
export function writtenNumbers(number: string, country: Country): string[] {
  const written = compact(number);
  if (written.startsWith('+')) {
    const dialling = diallingOf(written, country);
    if (!dialling) return [written];
    return [written, dialling.trunk + without(dialling.code, written)];
  }
  const home = homeDialling(country);
  if (!home || !written) return [written];
  const national = without(home.trunk, written);
  return [home.code + national, home.trunk + national];
}

const WHOLE_NUMBER_DIGITS = 10;

/** What the digits in a search may stand for. */
export function soughtNumbers(typed: string, country: Country): string[] {
  const digits = parseDigits(typed);
  const written = compact(typed);
  // "0041" may start a number from abroad, or lie in the middle of any.
  const forms = new Set(typed.includes('+') ? [written] : [written, digits]);

  const dialling = written.startsWith('+') && diallingOf(written, country);
  if (dialling) {
    const { code, trunk } = dialling;
    forms.add(code + without(trunk, without(code, written)));
  }
  if (digits.length >= WHOLE_NUMBER_DIGITS) forms.add(phoneKey(typed, country));
  forms.delete('');
  return [...forms];
}
