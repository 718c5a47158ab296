/** Returns the fraction of `items` that satisfy `predicate`; 0 for an empty array. */
export const computeShare = (items, predicate) =>
  items.length ? items.filter(predicate).length / items.length : 0;

/** Returns the first item with the highest score; undefined for an empty array. */
export const findMaximum = (items, getScore) => {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
};

export const findMinimum = (items, getCost) => findMaximum(items, (item) => -getCost(item));

export const getMode = (values) => {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return findMaximum(counts.keys(), (value) => counts.get(value));
};

export const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;
