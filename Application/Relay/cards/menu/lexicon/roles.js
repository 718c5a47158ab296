// Groups of the `role` column of data/en/terms.tsv.
export const DRINK_ROLES = ['softDrink', 'alcohol'];
export const DISH_ROLES = ['main', 'starter', 'soup', 'dessert'];
export const FORM_ROLES = [...DISH_ROLES, ...DRINK_ROLES, 'staple'];
export const INGREDIENT_ROLES = ['protein', 'ingredient', 'fruit'];
export const NOUN_ROLES = [
  ...FORM_ROLES,
  ...INGREDIENT_ROLES,
  'side',
  'seasoning',
  'cut',
  'sauce',
  'serving',
];
export const BOUNDARY_ROLES = ['punctuation', 'preposition', 'negation'];
export const FUNCTION_ROLES = [...BOUNDARY_ROLES, 'conjunction', 'genitive', 'filler'];
