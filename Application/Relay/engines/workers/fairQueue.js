// The queue is a tree of Maps whose leaves are keyed by the items. Map iteration follows
// insertion order, which is the order of turns at each level.

const removePath = (node, [key, ...remainingKeys]) => {
  const child = node.get(key);
  if (!child) return;
  if (remainingKeys.length > 0) removePath(child, remainingKeys);
  if (child.size === 0) node.delete(key);
};

const takeLeaf = (node) => {
  const [[key, child]] = node;
  node.delete(key);
  if (child.size === 0) return key;
  const item = takeLeaf(child);
  if (child.size > 0) node.set(key, child);
  return item;
};

const listLeaves = (node) =>
  [...node].flatMap(([key, child]) => (child.size === 0 ? [key] : listLeaves(child)));

/**
 * A queue whose items belong to nested `owners`, such as [address, install]. The owners at each
 * level take turns, and one owner's items leave in order of arrival.
 */
export const createFairQueue = () => {
  const root = new Map();

  const add = (owners, item) => {
    let node = root;
    for (const key of [...owners, item]) {
      if (!node.has(key)) node.set(key, new Map());
      node = node.get(key);
    }
  };

  return {
    add,
    remove: (owners, item) => removePath(root, [...owners, item]),
    take: () => (root.size > 0 ? takeLeaf(root) : undefined),
    listItems: () => listLeaves(root),
  };
};
