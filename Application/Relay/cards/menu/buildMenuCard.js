import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_RANKED_DISH_COUNT } from '@pocketcue/contract/limits.js';
import { union, uniqBy } from 'es-toolkit';
import { analyzePages } from './analyzePages.js';
import { detectMenuLanguage, refineMenuLanguage } from './detectMenuLanguage.js';
import { createItems } from './entries/createItems.js';
import { findTitle } from './findTitle.js';
import { isMenu } from './isMenu.js';
import { buildOrderPhrase } from './lexicon/buildOrderPhrase.js';
import { describeDish } from './lexicon/describeDish.js';
import { findAllergenNames } from './lexicon/findAllergenNames.js';
import { getDietConflicts } from './lexicon/inferContents.js';
import { pairTranslations } from './pairTranslations.js';
import { rankDishes } from './ranking/rankDishes.js';
import { writeReasons } from './ranking/writeReasons.js';

const NOT_A_MENU_MESSAGE =
  'This does not look like a menu: no dishes were found. Try a closer photo, or another mode.';

const getBaseName = ({ name }) => name.toLowerCase().replace(/(?<=.) ?[(（].*/, '');

/** Overlapping photos repeat a dish, and picture captions repeat it without its price. */
const removeDuplicates = (items) => {
  const pricedNames = new Set(items.filter(({ price }) => price).map(getBaseName));
  return uniqBy(
    items.filter(
      (item) => item.price || item.description || !pricedNames.has(item.name.toLowerCase()),
    ),
    ({ name, price, description, heading }) => JSON.stringify([name, price, description, heading]),
  );
};

const createDish = (item, language, targetLanguage) => {
  const { name, description, heading, legendAllergens, printedTranslation } = item;
  const facts = describeDish({ name, description, heading, language, targetLanguage });
  const sectionAllergens = findAllergenNames(item.sectionNote, language);
  return {
    ...facts,
    ...buildOrderPhrase({ name, language, category: facts.category }),
    originalName: name,
    translatedName: printedTranslation ?? facts.translatedName,
    description: description === printedTranslation ? null : description,
    price: item.price,
    currency: item.currency,
    allergens: union(facts.allergens, [...legendAllergens, ...sectionAllergens]),
    printedAllergens: union(facts.printedAllergens, legendAllergens),
    dietConflicts: union(facts.dietConflicts, getDietConflicts(legendAllergens)),
    lowConfidence: item.lowConfidence,
    source: item.source,
  };
};

/** Builds a menu result from `pages`. Throws RelayError "no_items" when they are not a menu. */
export const buildMenuCard = ({ pages, language: targetLanguage, sourceLanguage }) => {
  const textLanguage = sourceLanguage ?? detectMenuLanguage(pages);
  const entriesByPage = analyzePages(pages, textLanguage);
  const printedItems = entriesByPage.flatMap(createItems);
  const menuLanguage = sourceLanguage ?? refineMenuLanguage(textLanguage, printedItems);
  const items = removeDuplicates(pairTranslations(printedItems, menuLanguage));
  if (!isMenu(items, pages, menuLanguage)) throw new RelayError('no_items', NOT_A_MENU_MESSAGE);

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
