/** Caches `compute` by its only argument. The cache is unbounded: never key it by user text. */
export const memoize = (compute) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
};
