const annotateConflicts = (dish, profile) => {
  const allergens = dish.allergens.filter((allergen) => profile.allergens.includes(allergen));
  const diets = dish.dietConflicts.filter((diet) => profile.diets.includes(diet));
  const hasConflict = allergens.length > 0 || diets.length > 0;
  return { ...dish, conflicts: { allergens, diets }, hasConflict };
};

const demoteConflicts = (dishes) => [
  ...dishes.filter((dish) => !dish.hasConflict),
  ...dishes.filter((dish) => dish.hasConflict),
];

/** Applies the allergy and diet `profile` at display time, so it covers existing cards too. */
export const rankDishes = (dishes, profile) => {
  const orderedDishes = demoteConflicts(dishes.map((dish) => annotateConflicts(dish, profile)));
  return {
    rankedDishes: orderedDishes
      .filter((dish) => dish.rank !== null)
      .map((dish, index) => ({ ...dish, displayRank: index + 1 })),
    otherDishes: orderedDishes.filter((dish) => dish.rank === null),
  };
};

/** Returns `dishes` with the ranked ones first and numbered consecutively from 1. */
export const renumberRanks = (dishes) => [
  ...dishes
    .filter((dish) => dish.rank !== null)
    .map((dish, index) => ({ ...dish, rank: index + 1 })),
  ...dishes.filter((dish) => dish.rank === null),
];

/** Returns `dishes` with the dish `dishId` moved to `rank`, or to the last rank if that is lower. */
export const moveDishToRank = (dishes, dishId, rank) => {
  const movedDish = { ...dishes.find((dish) => dish.id === dishId), rank };
  const others = dishes.filter((dish) => dish.id !== dishId);
  return renumberRanks([...others.slice(0, rank - 1), movedDish, ...others.slice(rank - 1)]);
};
