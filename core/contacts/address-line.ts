import { plainLabel } from './labels';
import type { Country } from './phone';
import type { RawAddress } from './raw-contact';
import { plainDigits } from './spreadsheet-digits';
import { distinct, tidyValue } from './tidy';

const postcodeLast = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'ZA', 'IN'];

const oneLine = (text = '') =>
  text
    .split('\n')
    .map((line) => tidyValue(line).replace(/^, ?| ?,$/g, ''))
    .filter(Boolean)
    .join(', ');

function addressLine(address: RawAddress, home: Country) {
  const street = oneLine(address.street);
  const town = oneLine(address.town);
  const region = oneLine(address.region);
  const postcode = plainDigits(oneLine(address.postcode).normalize('NFKC'));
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
