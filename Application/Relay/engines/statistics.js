export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export const clamp = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/** Returns the weighted median of the items' values, or undefined when there is no item. */
export const computeMedian = (items, getValue, getWeight = () => 1) => {
  let remainingWeight = sumBy(items, getWeight) / 2;
  for (const item of items.toSorted((first, second) => getValue(first) - getValue(second))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return undefined;
};
