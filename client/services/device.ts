import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

/** How this phone is set up. */
export const device = {
  locale: locale.languageTag,
  country: locale.regionCode,
  currency: locale.currencyCode,
  timeZone: calendar.timeZone,
  uses24Hours: calendar.uses24hourClock,
};
