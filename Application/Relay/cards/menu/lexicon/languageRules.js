const ROMANCE = { isHeadInitial: true, isEuropean: true };
const GERMANIC = { hasCompounds: true, isEuropean: true };
const ASIAN = { hasVerbMethods: true, atypicalTags: ['celery'] };
const MALAY = {
  directory: 'ms',
  atypicalTags: ['celery'],
  isHeadInitial: true,
  inflections: [[/nya$/, '']],
};
const SOY_SAUCE = ['soy', 'gluten'];

/**
 * - directory: the data directory, where it differs from the language code.
 * - isEuropean: the language has a column in european.tsv.
 * - isHeadInitial: a noun precedes its attributes ("salade verte").
 * - hasCompounds: nouns are joined without spaces ("Tomatensuppe").
 * - hasVerbMethods: a cooking method applies to the whole dish, not to the adjacent noun.
 * - inflections: replacements that reduce a folded word to its stem, applied in order.
 * - seasoningTags: what the cuisine's basic seasoning adds to a savoury dish.
 * - atypicalTags: what English terms usually imply but this cuisine does not use.
 */
export const LANGUAGE_RULES = {
  en: {
    inflections: [
      [/(ies|ie|y)$/, 'i'],
      [/(?<=o|ch|sh|ss)es?$|(?<!s)s$/, ''],
    ],
  },
  fr: { ...ROMANCE, inflections: [[/e{0,2}[sx]?$/, '']] },
  es: { ...ROMANCE, inflections: [[/((?<=...)c?it)?[aeo]s?$/, '']] },
  it: { ...ROMANCE, inflections: [[/h?i?[aeio]$/, '']] },
  pt: {
    ...ROMANCE,
    inflections: [
      [/[oa]es$/, 'ao'],
      [/(?<=[aeo])is$/, 'l'],
      [/ns$/, 'm'],
      [/((?<=...)z?inh)?[aeo]s?$/, ''],
    ],
  },
  de: {
    ...GERMANIC,
    inflections: [
      [/(?<=[aou])e(?=..)/g, ''],
      [/(e[mnrs]?|(?<=[lr])n|(?<!s)s)$/, ''],
      [/(?<=...)en$/, ''],
    ],
  },
  nl: {
    ...GERMANIC,
    inflections: [
      [/((?<=ng|ll|mm|nn)et|(?<=[aeioulnr])t)?jes?$|en$|e$|(?<=e[lnrt]|on|[aeo])s$/, ''],
      [/(.)\1/g, '$1'],
      [/z$/, 's'],
      [/v$/, 'f'],
    ],
  },
  tr: {
    atypicalTags: ['pork', 'celery'],
    inflections: [
      [/(l[ae]r[i]?|l[iu]|(?<=[aeiou])s[iu]|[iu])$/, ''],
      [/g$/, 'k'],
      [/b$/, 'p'],
      [/d$/, 't'],
    ],
  },
  el: { isHeadInitial: true, inflections: [[/(ακι)?ι?(ου?σ?|οι|ων|[αεη]σ?|ι)$/, '']] },
  vi: { ...ASIAN, isHeadInitial: true, seasoningTags: ['fish'] },
  id: MALAY,
  ms: MALAY,
  zh: { ...ASIAN, seasoningTags: SOY_SAUCE },
  ja: { ...ASIAN, seasoningTags: SOY_SAUCE },
  ko: { ...ASIAN, seasoningTags: [...SOY_SAUCE, 'sesame'] },
  th: { ...ASIAN, isHeadInitial: true, seasoningTags: ['fish'] },
};

/** Malay is absent because it shares its lexicon with Indonesian. */
export const LATIN_SCRIPT_LANGUAGES = ['en', 'it', 'es', 'fr', 'pt', 'de', 'nl', 'tr', 'id', 'vi'];

export const getDataDirectory = (language) => LANGUAGE_RULES[language]?.directory ?? language;
