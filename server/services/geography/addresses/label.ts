import addressFormatter from '@fragaria/address-formatter';
import type { Street } from './street';

// The library tidies values as it formats them, and can drop or rewrite a real
// name. It is given only markers, to learn each country's order from.
const orders = new Map<string | null, ReturnType<typeof learnOrder>>();

function learnOrder(country: string | null) {
  const markers = {
    houseNumber: '77',
    road: 'Rrr',
    postcode: '99',
    city: 'Ccc',
  };
  const text = addressFormatter.format({
    ...markers,
    countryCode: country ?? undefined,
  });
  const at = (part: keyof typeof markers) => text.indexOf(markers[part]);
  return {
    numberFirst: at('houseNumber') < at('road'),
    postcodeFirst: at('postcode') >= 0 && at('postcode') < at('city'),
  };
}

/** How a country writes its addresses. */
export function addressOrder(country: string | null) {
  if (!orders.has(country)) orders.set(country, learnOrder(country));
  return orders.get(country)!;
}

const line = (parts: (string | null)[], separator = ' ') =>
  parts.filter(Boolean).join(separator);

/** "Kornweg 5, 9490 Vaduz" or "27 Weir Lane, Brindle PR6 8NG". */
export function labelOf(
  street: Pick<Street, 'name' | 'town' | 'district' | 'country'>,
  number: string | null,
  postcode: string | null,
) {
  const { name, district, country } = street;
  const { numberFirst, postcodeFirst } = addressOrder(country);
  const town = line([street.town, district && `(${district})`]);
  return line(
    [
      line(numberFirst ? [number, name] : [name, number]),
      line(postcodeFirst ? [postcode, town] : [town, postcode]),
    ],
    ', ',
  );
}
