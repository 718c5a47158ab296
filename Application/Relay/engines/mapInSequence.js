/** Like `Promise.all(items.map(...))`, but one item at a time, so that one input is in memory. */
export const mapInSequence = async (items, mapItem) => {
  const results = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
};
