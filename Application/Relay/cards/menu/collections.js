import { countBy, maxBy } from 'es-toolkit';

/** Returns the fraction of `items` that satisfy `predicate`; 0 for an empty array. */
export const computeShare = (items, predicate) =>
  items.length ? items.filter(predicate).length / items.length : 0;

/** Returns the most frequent of `strings`; undefined for an empty array. */
export const getMode = (strings) => {
  const counts = countBy(strings, (string) => string);
  return maxBy(strings, (string) => counts[string]);
};
