/** English names of the supported menu languages, by ISO 639-1 code. */
export const LANGUAGE_NAMES = {
  zh: 'Chinese',
  nl: 'Dutch',
  en: 'English',
  fr: 'French',
  de: 'German',
  el: 'Greek',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  ms: 'Malay',
  pt: 'Portuguese',
  es: 'Spanish',
  th: 'Thai',
  tr: 'Turkish',
  vi: 'Vietnamese',
};

export const MENU_LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Languages that the relay's lexicon translates dish names into. */
export const TARGET_LANGUAGES = ['en', 'nl', 'fr', 'de', 'it', 'pt', 'es'];
