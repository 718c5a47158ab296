import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { ALLERGY_PHRASES } from '../../constants/allergyPhrases.js';

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Hermes has no Intl.ListFormat.
const formatList = (names, { listSeparator, lastListSeparator }) =>
  [names.slice(0, -1).join(listSeparator), names[names.length - 1]]
    .filter(Boolean)
    .join(lastListSeparator);

const listAllergyStatements = (allergens, phraseSet) => {
  const names = ALLERGENS.filter((allergen) => allergens.includes(allergen)).map(
    (allergen) => phraseSet.allergens[allergen],
  );
  if (names.length === 0) return [];
  return [
    capitalize(phraseSet.allergyStatement.replace('{allergens}', formatList(names, phraseSet))),
  ];
};

// The vegan statement covers the vegetarian one.
const listDietStatements = (diets, phraseSet) =>
  DIETS.filter((diet) => diets.includes(diet))
    .filter((diet) => diet !== 'vegetarian' || !diets.includes('vegan'))
    .map((diet) => phraseSet.diets[diet]);

/** Calls `listSentences` with each phrase set of `language` and pairs up the results. */
const buildLines = ({ allergens, diets }, language, listSentences) => {
  const phrases = ALLERGY_PHRASES[language];
  if (!phrases || allergens.length + diets.length === 0) return [];
  const transliterations = phrases.transliteration ? listSentences(phrases.transliteration) : [];
  const englishSentences = listSentences(ALLERGY_PHRASES.en.text);
  return listSentences(phrases.text).map((text, index) => ({
    text,
    transliteration: transliterations[index] ?? null,
    english: englishSentences[index],
  }));
};

/**
 * Returns `{text, transliteration, english}` that states `profile` and asks about one dish, or null
 * when `profile` is empty or `language` is not a menu language.
 */
export const buildAllergyQuestion = (profile, language) =>
  buildLines(profile, language, (phraseSet) => [
    [
      ...listAllergyStatements(profile.allergens, phraseSet),
      ...listDietStatements(profile.diets, phraseSet),
      phraseSet.dishQuestion,
    ].join(phraseSet.sentenceSeparator),
  ])[0] ?? null;

/** Returns the `{text, transliteration, english}` sentences of a card to show the waiter. */
export const buildAllergyCard = (profile, language) =>
  buildLines(profile, language, (phraseSet) => [
    ...listAllergyStatements(profile.allergens, phraseSet).flatMap((statement) => [
      statement,
      phraseSet.traceWarning,
    ]),
    ...listDietStatements(profile.diets, phraseSet),
    phraseSet.kitchenRequest,
    phraseSet.menuQuestion,
  ]);
