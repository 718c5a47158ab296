import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_RANKED_DISH_COUNT } from '@pocketcue/contract/limits.js';
import { analyzePages } from './analyzePages.js';
import { computeShare } from './collections.js';
import { detectMenuLanguage } from './detectMenuLanguage.js';
import { createItems } from './entries/createItems.js';
import { findTitle } from './findTitle.js';
import { buildOrderPhrase } from './lexicon/buildOrderPhrase.js';
import { describeDish } from './lexicon/describeDish.js';
import { getDietConflicts } from './lexicon/inferContents.js';
import { measureFoodShare } from './lexicon/measureFoodShare.js';
import { pairTranslations } from './pairTranslations.js';
import { rankDishes } from './ranking/rankDishes.js';
import { writeReasons } from './ranking/writeReasons.js';

const MIN_FOOD_SHARE = 0.5;
const MIN_FOOD_ITEM_SHARE = 0.25;
const NOT_A_MENU_MESSAGE =
  'This does not look like a menu: no dishes were found. Try a closer photo, or another mode.';

const mergeLists = (first, second) => [...new Set([...first, ...second])];

const isMenu = (items, language) =>
  computeShare(items, ({ name, description, heading }) =>
    [name, description, heading].some(
      (text) => text && measureFoodShare(text, language) >= MIN_FOOD_SHARE,
    ),
  ) >= MIN_FOOD_ITEM_SHARE;

/** Overlapping photos and picture captions repeat a dish. */
const removeDuplicates = (items) => {
  const pricedNames = new Set(
    items.filter(({ price }) => price).map(({ name }) => name.toLowerCase()),
  );
  const itemsByKey = new Map();
  for (const item of items) {
    const name = item.name.toLowerCase();
    const key = JSON.stringify([name, item.price, item.description, item.heading]);
    if ((item.price || !pricedNames.has(name)) && !itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
};

const createDish = (item, language, targetLanguage) => {
  const { name, description, heading, legendAllergens, printedTranslation } = item;
  const facts = describeDish({ name, description, heading, language, targetLanguage });
  return {
    ...facts,
    ...buildOrderPhrase({ name, language, category: facts.category }),
    originalName: name,
    translatedName: printedTranslation ?? facts.translatedName,
    description: description === printedTranslation ? null : description,
    price: item.price,
    currency: item.currency,
    allergens: mergeLists(facts.allergens, legendAllergens),
    printedAllergens: mergeLists(facts.printedAllergens, legendAllergens),
    dietConflicts: mergeLists(facts.dietConflicts, getDietConflicts(legendAllergens)),
    lowConfidence: item.lowConfidence,
    source: item.source,
  };
};

/** Builds a menu result from `pages`. Throws RelayError "no_items" when they are not a menu. */
export const buildMenuCard = ({ pages, language: targetLanguage, sourceLanguage }) => {
  const menuLanguage = sourceLanguage ?? detectMenuLanguage(pages);
  const entriesByPage = analyzePages(pages, menuLanguage);
  const items = removeDuplicates(
    pairTranslations(entriesByPage.flatMap(createItems), menuLanguage),
  );
  if (!isMenu(items, menuLanguage)) throw new RelayError('no_items', NOT_A_MENU_MESSAGE);

  const dishes = rankDishes(items.map((item) => createDish(item, menuLanguage, targetLanguage)));
  const bestDishes = dishes.slice(0, MAX_RANKED_DISH_COUNT);
  const reasons = writeReasons(bestDishes, dishes);
  return {
    title: findTitle(entriesByPage[0], menuLanguage),
    menuLanguage,
    dishes: bestDishes.map((dish, index) => ({ ...dish, rank: index + 1, reason: reasons[index] })),
    otherDishes: dishes.slice(MAX_RANKED_DISH_COUNT),
  };
};
