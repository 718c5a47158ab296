import { foldText } from '@pocketcue/relay/cards/common/foldText.js';
import { distance } from 'fastest-levenshtein';
import { computePercent, foldForComparison } from './common.js';

const MIN_NAME_SIMILARITY = 0.85;
const MAX_EXTRA_ALLERGEN_COUNT = 3;
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'of', 'on', 'or', 'the', 'with', 'style']);

/** Returns 0 when the names do not match; a closer match has a higher score. */
const scoreName = (name, label) => {
  const similarity = 1 - distance(name, label) / Math.max(name.length, label.length, 1);
  const containsLabel = name.includes(label) && name.length <= 2 * label.length + 4;
  return similarity >= MIN_NAME_SIMILARITY || containsLabel ? similarity : 0;
};

/** Returns one-to-one `{label, dish}` pairs, closest names first, then equal prices. */
const matchDishes = (labels, dishes) => {
  const candidates = labels.flatMap((label) => {
    const labelNames = [label.name, ...(label.otherNames ?? [])].map(foldForComparison);
    return dishes.map((dish) => {
      const name = foldForComparison(dish.originalName);
      const score = Math.max(...labelNames.map((labelName) => scoreName(name, labelName)));
      return { label, dish, score, hasEqualPrice: hasLabelledPrice({ label, dish }) };
    });
  });
  candidates.sort((a, b) => b.score - a.score || b.hasEqualPrice - a.hasEqualPrice);

  const matched = new Set();
  const matches = [];
  for (const { label, dish, score } of candidates) {
    if (score === 0 || matched.has(label) || matched.has(dish)) continue;
    matched.add(label).add(dish);
    matches.push({ label, dish });
  }
  return matches;
};

const hasLabelledPrice = ({ label, dish }) =>
  Boolean(label.price && dish.price) &&
  [label.price, ...(label.otherPrices ?? [])].map(Number).includes(Number(dish.price));

const getContentWords = (text) =>
  (foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/(?<=o)es$|s$/, ''));

const hasLabelledTranslation = ({ label, dish }) => {
  const expectedWords = [...new Set(getContentWords(label.english))];
  const actualWords = getContentWords(dish.translatedName);
  const sharedWords = expectedWords.filter((word) => actualWords.includes(word));
  return 2 * sharedWords.length >= expectedWords.length;
};

const selectShownAllergens = ({ label, dish }) =>
  label.allergens.filter((allergen) => dish.allergens.includes(allergen));

const hasExcessAllergens = ({ label, dish }) =>
  dish.allergens.length - label.allergens.length > MAX_EXTRA_ALLERGEN_COUNT;

export const countCase = (expected, result) => {
  const dishes = result ? [...result.dishes, ...result.otherDishes] : [];
  const matches = matchDishes(expected.dishes, dishes);
  const allergenMatches = matches.filter(({ label }) => label.allergens);
  const translatedMatches = matches.filter(({ label }) => label.english);
  return {
    labelledDishes: expected.dishes.length,
    returnedDishes: dishes.length,
    matchedDishes: matches.length,
    labelledPrices: expected.dishes.filter(({ price }) => price).length,
    comparedPrices: matches.filter(({ label, dish }) => label.price && dish.price).length,
    correctPrices: matches.filter(hasLabelledPrice).length,
    allergenDishes: allergenMatches.length,
    labelledAllergens: allergenMatches.flatMap(({ label }) => label.allergens).length,
    shownAllergens: allergenMatches.flatMap(selectShownAllergens).length,
    excessAllergenDishes: allergenMatches.filter(hasExcessAllergens).length,
    comparedTranslations: translatedMatches.length,
    correctTranslations: translatedMatches.filter(hasLabelledTranslation).length,
  };
};

export const computeMeasures = (counts) => ({
  recall: computePercent(counts.matchedDishes, counts.labelledDishes),
  precision: computePercent(counts.matchedDishes, counts.returnedDishes),
  priceRecall: computePercent(counts.correctPrices, counts.labelledPrices),
  priceErrorRate: computePercent(
    counts.comparedPrices - counts.correctPrices,
    counts.comparedPrices,
  ),
  allergenRecall: computePercent(counts.shownAllergens, counts.labelledAllergens),
  excessAllergenRate: computePercent(counts.excessAllergenDishes, counts.allergenDishes),
  translationAccuracy: computePercent(counts.correctTranslations, counts.comparedTranslations),
});
