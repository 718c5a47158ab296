import { getCalendars, getLocales } from 'expo-localization';

/** Nothing is cached: a traveler's time zone changes while the app is running. */
export const createLocale = () => ({
  getLanguage: () => getLocales()[0].languageCode ?? 'en',
  getRegion: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
});
