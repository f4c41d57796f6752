import { countries, type TCountryCode } from 'countries-list';
import { countriesOfZone, isTimeZone, timeZonesOf } from '../time/zone';

export interface Region {
  country: string | null;
  timeZone: string;
  currency: string;
}

const countryOf = (code: string | null) =>
  code && code in countries ? countries[code as TCountryCode] : undefined;

export const countryCodes = () => Object.keys(countries);
export const countryName = (code: string) => countryOf(code)?.name ?? code;

export const currencyCodes = (): string[] => [
  ...new Set(Object.values(countries).flatMap(({ currency }) => currency)),
];

// Funds that ISO 4217 lists beside a country's money. Nobody pays in them.
const funds = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];

const currencyOf = (country: string | null) =>
  countryOf(country)?.currency.find((code) => !funds.includes(code));

/** The business's likely region, from what the phone tells. */
export function guessRegion(
  phone: Record<keyof Region, string | null>,
): Region {
  const timeZone =
    phone.timeZone && isTimeZone(phone.timeZone) ? phone.timeZone : 'UTC';
  // Phones set to US English are used everywhere, so the zone counts for more.
  const inZone = countriesOfZone(timeZone);
  const told = countryOf(phone.country) ? phone.country : null;
  const country = inZone.find((code) => code === told) ?? inZone[0] ?? told;
  const currency = (country === told && phone.currency) || currencyOf(country);
  return { country, timeZone, currency: currency ?? 'EUR' };
}

/** Moves a region to `country`, with that country's zone and currency. */
export function regionIn(country: string, from: Region): Region {
  const zones = timeZonesOf(country);
  return {
    country,
    timeZone: zones.includes(from.timeZone)
      ? from.timeZone
      : (zones[0] ?? from.timeZone),
    currency: currencyOf(country) ?? from.currency,
  };
}
