const CATEGORY_SCORES = {
  main: 6,
  soup: 4.5,
  starter: 4.5,
  dessert: 3.5,
  alcohol: 1,
  side: 0.5,
  softDrink: 0,
};
const UNKNOWN_CATEGORY_SCORE = 4;

const scoreDish = (dish) =>
  (CATEGORY_SCORES[dish.category] ?? UNKNOWN_CATEGORY_SCORE) +
  (dish.isLocalSpeciality ? 2.5 : 0) +
  (dish.isHouseSpecial ? 2.5 : 0) +
  // Prefer what the visitor can understand and knows the price of.
  (dish.foodShare > 0.5 ? 1 : 0) +
  (dish.price ? 1 : 0) -
  (dish.lowConfidence ? 1 : 0);

/** Sorts `dishes` for a visitor, best first. Equal dishes keep the menu's order. */
export const rankDishes = (dishes) => dishes.toSorted((a, b) => scoreDish(b) - scoreDish(a));
