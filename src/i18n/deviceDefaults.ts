import { getCalendars, getLocales } from 'expo-localization';

import type { Locale, User } from '../api/schema';

export const LOCALES = ['en', 'fr', 'de', 'zh'] as const satisfies Locale[];

/** Returns the phone's settings, which a new account starts with. */
export function getDeviceDefaults(): Pick<User, 'locale' | 'unit' | 'currency' | 'timeZone'> {
  const deviceLocales = getLocales();
  const [primaryLocale] = deviceLocales;
  const supportedLocale = deviceLocales
    .map(({ languageCode }) => LOCALES.find((locale) => locale === languageCode))
    .find(Boolean);
  return {
    locale: supportedLocale ?? 'en',
    unit: primaryLocale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    currency: primaryLocale.currencyCode ?? 'USD',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}

/** Combines the app's language with the phone's region, which decides number and date formats. */
export function getLanguageTag(locale: Locale): string {
  const { regionCode } = getLocales()[0];
  const language = locale === 'zh' ? 'zh-Hans' : locale;
  return regionCode ? `${language}-${regionCode}` : language;
}
