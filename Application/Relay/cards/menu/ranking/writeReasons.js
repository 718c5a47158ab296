import { capitalizeText } from '../../common/phrases.js';

const MIN_COMPARISON_COUNT = 3;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

const CATEGORY_NOUNS = {
  main: 'main dish',
  starter: 'starter',
  soup: 'soup',
  side: 'side',
  dessert: 'dessert',
  softDrink: 'drink',
  alcohol: 'alcoholic drink',
};

const getNoun = ({ category }) => CATEGORY_NOUNS[category] ?? 'dish';

const describeStatus = ({ isHouseSpecial, isLocalSpeciality }) => {
  if (isHouseSpecial && isLocalSpeciality) return 'A local classic that the menu singles out';
  if (isHouseSpecial) return 'Singled out by the menu';
  return isLocalSpeciality ? 'A local classic' : null;
};

const describeContents = (dish) => {
  const ingredients = LIST_FORMAT.format(dish.mainIngredients);
  if (!ingredients && !dish.cookingMethod && !dish.category) return null;
  const parts = [
    dish.isSpicy && 'spicy',
    dish.cookingMethod,
    getNoun(dish),
    ingredients && `with ${ingredients}`,
  ];
  return capitalizeText(parts.filter(Boolean).join(' '));
};

const comparePrices = (a, b) =>
  a.price && b.price && a.currency === b.currency ? Math.sign(a.price - b.price) : null;

const describePrice = (dish, menuDishes) => {
  const comparisons = menuDishes
    .filter((other) => other !== dish && other.category === dish.category)
    .map((other) => comparePrices(dish, other))
    .filter((comparison) => comparison !== null);
  if (!dish.category || comparisons.length + 1 < MIN_COMPARISON_COUNT) return null;
  if (comparisons.every((sign) => sign < 0)) return `The cheapest ${getNoun(dish)} found here`;
  if (comparisons.every((sign) => sign > 0)) return `The priciest ${getNoun(dish)} found here`;
  return null;
};

const describeListing = ({ heading, translatedName }) =>
  heading ? `Listed under “${heading}”` : `On the menu as “${translatedName}”`;

const PRICE_RELATIONS = { '-1': 'Costs less than', 0: 'Same price as', 1: 'Costs more than' };

const describeDifference = (dish, similarDish) =>
  `${PRICE_RELATIONS[comparePrices(dish, similarDish)] ?? 'An alternative to'} “${similarDish.translatedName}”`;

/**
 * Returns one reason for each of `rankedDishes`, from facts about it and the rest of `menuDishes`.
 * Dishes with the same facts are told apart by comparing each with the one before it.
 */
export const writeReasons = (rankedDishes, menuDishes) => {
  const dishesByFacts = new Map();
  return rankedDishes.map((dish) => {
    const facts =
      [describeStatus(dish), describeContents(dish), describePrice(dish, menuDishes)]
        .filter(Boolean)
        .join('. ') || describeListing(dish);
    const similarDish = dishesByFacts.get(facts);
    dishesByFacts.set(facts, dish);
    return similarDish ? `${facts}. ${describeDifference(dish, similarDish)}.` : `${facts}.`;
  });
};
