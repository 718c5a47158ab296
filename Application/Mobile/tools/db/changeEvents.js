const subscriptions = new Set();

/** Calls `listener(changedNames)` after each committed write, with a Set of tables or keys. */
export const subscribeToAllChanges = (listener) => {
  subscriptions.add(listener);
  return () => subscriptions.delete(listener);
};

/** Calls `listener()` after each committed write to one of the tables or keys in `names`. */
export const subscribeToChanges = (names, listener) =>
  subscribeToAllChanges((changedNames) => {
    if (names.some((name) => changedNames.has(name))) listener();
  });

export const publishChanges = (changedNames) => {
  for (const listener of [...subscriptions]) listener(changedNames);
};
