import { capitalizeText } from '../../common/phrases.js';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

// `purpose` describes a dish whose contents are unknown.
const COURSES = {
  main: { singular: 'main dish', plural: 'main dishes', purpose: 'for a full meal' },
  starter: { singular: 'starter', plural: 'starters', purpose: 'to open the meal' },
  soup: { singular: 'soup', plural: 'soups', purpose: 'to have first or on its own' },
  side: { singular: 'side', plural: 'sides', purpose: 'to go with a main dish' },
  dessert: { singular: 'dessert', plural: 'desserts', purpose: 'to finish the meal' },
  softDrink: {
    singular: 'drink',
    plural: 'soft or hot drinks',
    purpose: 'to have with or after the meal',
  },
  alcohol: {
    singular: 'alcoholic drink',
    plural: 'alcoholic drinks',
    purpose: 'to go with the meal',
  },
};

const PRICE_RANKS = ['', 'second ', 'third '];

const describeContents = (dish) => {
  const course = COURSES[dish.category];
  const ingredients = LIST_FORMAT.format(dish.mainIngredients);
  const qualities = [
    dish.isLocalSpeciality && 'traditional',
    dish.isSpicy && 'spicy',
    dish.cookingMethod,
  ].filter(Boolean);
  if (!course && !ingredients && qualities.length === 0) {
    return dish.heading
      ? `Listed under “${dish.heading}”`
      : `Ask staff what “${dish.originalName}” is`;
  }
  const parts = [
    ...qualities,
    course?.singular ?? 'dish',
    ingredients ? `with ${ingredients}` : course?.purpose,
  ];
  return capitalizeText(parts.filter(Boolean).join(' '));
};

const comparePrices = (a, b) =>
  a.price && b.price && a.currency === b.currency ? Math.sign(a.price - b.price) : null;

/** Describes where the price of `dish` stands among the priced dishes of its course. */
const describePrice = (dish, menuDishes) => {
  const signs = menuDishes
    .filter(({ category }) => category && category === dish.category)
    .map((other) => comparePrices(dish, other))
    .filter((sign) => sign !== null);
  const [cheaperCount, equalCount, dearerCount] = [1, 0, -1].map(
    (sign) => signs.filter((other) => other === sign).length,
  );
  if (equalCount === signs.length) return null;

  const group = `the ${signs.length} ${COURSES[dish.category].plural} found`;
  if (cheaperCount === dearerCount) return `Mid-priced among ${group}`;
  const [comparative, superlative] =
    cheaperCount < dearerCount ? ['cheaper', 'cheapest'] : ['pricier', 'priciest'];
  if (signs.length === 2) return `The ${comparative} of ${group}`;

  const rank = PRICE_RANKS[Math.min(cheaperCount, dearerCount)];
  if (equalCount === 1 && rank !== undefined) return `The ${rank}${superlative} of ${group}`;
  return `${capitalizeText(comparative)} than ${Math.max(cheaperCount, dearerCount)} of ${group}`;
};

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
    const status = dish.isHouseSpecial && 'Singled out by the menu';
    const facts = [status, describeContents(dish), describePrice(dish, menuDishes)]
      .filter(Boolean)
      .join('. ');
    const similarDish = dishesByFacts.get(facts);
    dishesByFacts.set(facts, dish);
    return similarDish ? `${facts}. ${describeDifference(dish, similarDish)}.` : `${facts}.`;
  });
};
