import { sumBy } from 'es-toolkit';

/** Returns the weighted median of the items' values, or undefined when there is no item. */
export const computeMedian = (items, getValue, getWeight = () => 1) => {
  let remainingWeight = sumBy(items, getWeight) / 2;
  for (const item of items.toSorted((first, second) => getValue(first) - getValue(second))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return undefined;
};

/** Returns the mean of the items' values, or 0 when there is no item. */
export const computeMean = (items, getValue) => sumBy(items, getValue) / Math.max(1, items.length);
