import { plainLabel } from './labels';
import type { Country } from './phone';
import type { RawAddress } from './raw-contact';
import { plainDigits } from './spreadsheet-digits';
import { distinct, tidyValue } from './tidy';

const postcodeLast = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'ZA', 'IN'];

// Where postcodes have five digits and may start with a zero.
const ownNames: Record<string, RegExp> = {
  DE: /^(de?|deutschland|germany)?$/i,
  FR: /^(fr?|france)?$/i,
  US: /^(usa?|united states.*)?$/i,
};

const oneLine = (text = '') =>
  text
    .split('\n')
    .map((line) => tidyValue(line).replace(/^, ?| ?,$/g, ''))
    .filter(Boolean)
    .join(', ');

/** With the zero that a spreadsheet dropped, unless the address is abroad. */
function postcodeOf(address: RawAddress, home: Country) {
  const postcode = plainDigits(oneLine(address.postcode).normalize('NFKC'));
  const lostZero =
    /^\d{4}$/.test(postcode) &&
    ownNames[home ?? '']?.test(oneLine(address.country));
  return lostZero ? `0${postcode}` : postcode;
}

function addressLine(address: RawAddress, home: Country) {
  const street = oneLine(address.street);
  const town = oneLine(address.town);
  const region = oneLine(address.region);
  const postcode = postcodeOf(address, home);
  const townFirst =
    postcodeLast.includes(home ?? '') || /^[A-Z]{1,2}\d/.test(postcode);
  const locality = townFirst
    ? [town, `${region} ${postcode}`.trim()]
    : [`${postcode} ${town}`.trim(), region];

  const stated = street.split(', ');
  const rest = [oneLine(address.extra), ...locality];
  // Salon apps fill in the country for everyone; alone it is no address.
  if (!street && !rest.some(Boolean)) return '';
  return distinct([
    street,
    ...[...rest, oneLine(address.country)].filter(
      (part) => !stated.includes(part),
    ),
  ]).join(', ');
}

const rank = ({ label }: RawAddress) => {
  const kind = plainLabel(label);
  return kind === 'Home' ? 0 : kind === 'Work' ? 2 : 1;
};

/** Each address on one line, the one to drive to first: a street, at home. */
export const addressLines = (addresses: readonly RawAddress[], home: Country) =>
  distinct(
    [...addresses]
      .sort(
        (a, b) => Number(!a.street) - Number(!b.street) || rank(a) - rank(b),
      )
      .map((address) => addressLine(address, home)),
  );
