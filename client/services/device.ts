import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

/** How this phone is set up. */
export const device = {
  locale: locale.languageTag,
  country: locale.regionCode,
  currency: locale.currencyCode,
  timeZone: calendar.timeZone,
  // A browser does not tell the phone's own switch, only its language.
  uses24Hours:
    calendar.uses24hourClock ??
    !new Intl.DateTimeFormat(locale.languageTag, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};
