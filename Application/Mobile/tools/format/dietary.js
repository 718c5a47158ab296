export const ALLERGEN_LABELS = {
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  peanuts: 'Peanuts',
  soy: 'Soy',
  milk: 'Milk',
  nuts: 'Tree nuts',
  celery: 'Celery',
  mustard: 'Mustard',
  sesame: 'Sesame',
  sulphites: 'Sulphites',
  lupin: 'Lupin',
  molluscs: 'Molluscs',
};

export const DIET_LABELS = { vegetarian: 'Vegetarian', vegan: 'Vegan', noPork: 'No pork' };

export const DIET_CONFLICT_LABELS = {
  vegetarian: 'Not vegetarian',
  vegan: 'Not vegan',
  noPork: 'Pork',
};

/** Describes a dish's conflicts with the dietary profile; null when there are none. */
export const formatConflicts = ({ allergens, diets }) => {
  const labels = [
    ...allergens.map((allergen) => ALLERGEN_LABELS[allergen]),
    ...diets.map((diet) => DIET_CONFLICT_LABELS[diet]),
  ];
  return labels.length > 0
    ? `Conflicts with your profile: ${labels.join(', ').toLowerCase()}`
    : null;
};
