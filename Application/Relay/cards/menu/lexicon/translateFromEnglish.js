import { partition } from 'es-toolkit';
import { getEuropeanIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { isNoun, parseGloss, parseTerms, splitPhrases } from './parseEnglish.js';
import { splitTerms } from './readTable.js';
import { FORM_ROLES } from './roles.js';
import { joinWords } from './translateToEnglish.js';

// How a noun links to what it is made of: "soupe de poisson", "Suppe mit Fisch".
const LINKS = { fr: 'de', es: 'de', it: 'di', pt: 'de', de: 'mit', nl: 'met' };
const COMPOUNDING_LANGUAGES = ['de', 'nl'];
const LINKED_ROLES = ['main', 'starter', 'soup', 'staple', 'serving'];
const FRENCH_ELISION = /\bde (?=[aeiouéœ]|hu[iî]|herbes)/g;

const isUnknown = ({ role }) => role === 'unknown';

const createItems = ({ text, entry }, language) => {
  if (!entry) return parseTerms(text).filter(({ role }) => role !== 'filler');
  if (!entry.translations) return [{ ...entry, text: entry.english }];
  return [
    { role: parseGloss(entry.terms[0]).role, text: splitTerms(entry.translations[language])[0] },
  ];
};

/** Joins nouns that are in English order, the last being the head. */
const joinNouns = (nouns, language) => {
  const texts = nouns.map(({ text }) => text);
  return COMPOUNDING_LANGUAGES.includes(language)
    ? texts.join('-')
    : texts.toReversed().join(` ${LINKS[language]} `);
};

// The lexicon holds no genders, so adjectives stand in parentheses, where they need not agree.
const appendAdjectives = (nounText, items) => {
  const [names, adjectives] = partition(items, isUnknown).map((group) =>
    group.map(({ text }) => text),
  );
  const text = [nounText, ...names].filter(Boolean).join(' ');
  const adjectiveText = adjectives.join(', ');
  return text && adjectiveText ? `${text} (${adjectiveText})` : text || adjectiveText;
};

const splitSegments = (items) => {
  const segments = [{ nouns: [], others: [] }];
  let followsGenitive = false;
  for (const item of items) {
    const { nouns, others } = segments.at(-1);
    if (item.role === 'conjunction') segments.push({ nouns: [], others: [] });
    else if (item.role === 'genitive') followsGenitive = true;
    else if (!isNoun(item)) others.push(item);
    else nouns.splice(followsGenitive ? -1 : nouns.length, 0, item);
  }
  return segments;
};

const translatePhrase = (items, language) => {
  const segments = splitSegments(items);
  const listFormat = new Intl.ListFormat(language);
  const nouns = segments.flatMap((segment) => segment.nouns);
  const head = segments.at(-1).nouns.at(-1);

  // In "tomato and egg soup" the last noun heads all the segments.
  const hasSharedHead =
    LINKED_ROLES.includes(head?.role) &&
    segments.at(-1).nouns.length > 1 &&
    (segments.length === 1 || !FORM_ROLES.includes(nouns[0].role));
  if (hasSharedHead) {
    const ingredients = listFormat.format(nouns.slice(0, -1).map(({ text }) => text));
    return appendAdjectives(
      `${head.text} ${LINKS[language]} ${ingredients}`,
      segments.flatMap(({ others }) => others),
    );
  }
  return listFormat.format(
    segments
      .map((segment) => appendAdjectives(joinNouns(segment.nouns, language), segment.others))
      .filter(Boolean),
  );
};

/** Translates an English dish name into a European `language`. A missing word stays in English. */
export const translateFromEnglish = (english, language) => {
  const items = matchWords(english, [getEuropeanIndex()]).flatMap((token) =>
    createItems(token, language),
  );
  const text = joinWords(
    splitPhrases(items).flatMap((phrase) => [
      phrase.boundary?.text,
      translatePhrase(phrase.items, language),
    ]),
  );
  return language === 'fr' ? text.replace(FRENCH_ELISION, "d'") : text;
};
