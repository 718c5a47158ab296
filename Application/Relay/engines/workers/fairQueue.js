/** A queue that serves its owners in turn, and each owner's items in order of arrival. */
export const createFairQueue = () => {
  // Map iteration follows insertion order, which is the order of turns.
  const itemsByOwner = new Map();

  const add = (owner, item) => {
    if (!itemsByOwner.has(owner)) itemsByOwner.set(owner, new Set());
    itemsByOwner.get(owner).add(item);
  };

  const remove = (owner, item) => {
    const items = itemsByOwner.get(owner);
    items?.delete(item);
    if (items?.size === 0) itemsByOwner.delete(owner);
  };

  /** Removes and returns the next item, or undefined if the queue is empty. */
  const take = () => {
    const [entry] = itemsByOwner;
    if (!entry) return undefined;
    const [owner, items] = entry;
    const [item] = items;
    itemsByOwner.delete(owner);
    itemsByOwner.set(owner, items);
    remove(owner, item);
    return item;
  };

  const listItems = () => [...itemsByOwner.values()].flatMap((items) => [...items]);

  return { add, remove, take, listItems };
};
