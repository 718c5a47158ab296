import { moveDishToRank, rankDishes } from '../../tools/rules/dishRanking';

const DISHES = [
  { id: 'clams', rank: 1, allergens: ['molluscs'], dietConflicts: ['vegan'] },
  { id: 'ribs', rank: 2, allergens: [], dietConflicts: ['vegan', 'noPork'] },
  { id: 'salad', rank: 3, allergens: [], dietConflicts: [] },
  { id: 'bread', rank: null, allergens: ['gluten'], dietConflicts: [] },
];

test.each([
  [{ allergens: [], diets: [] }, ['1 clams', '2 ribs', '3 salad']],
  [{ allergens: ['molluscs'], diets: [] }, ['1 ribs', '2 salad', '3 clams']],
  [{ allergens: [], diets: ['vegan'] }, ['1 salad', '2 clams', '3 ribs']],
])('the profile %j gives the order %j', (profile, expectedOrder) => {
  const { rankedDishes } = rankDishes(DISHES, profile);

  expect(rankedDishes.map(({ displayRank, id }) => `${displayRank} ${id}`)).toEqual(expectedOrder);
});

test('an unranked dish is flagged too', () => {
  const { otherDishes } = rankDishes(DISHES, { allergens: ['gluten', 'milk'], diets: [] });

  expect(otherDishes).toMatchObject([{ hasConflict: true, conflicts: { allergens: ['gluten'] } }]);
});

test('moving a dish past the end gives it the last rank', () => {
  const ranks = moveDishToRank(DISHES, 'clams', 99).map(({ id, rank }) => `${rank} ${id}`);

  expect(ranks).toEqual(['1 ribs', '2 salad', '3 clams', 'null bread']);
});
