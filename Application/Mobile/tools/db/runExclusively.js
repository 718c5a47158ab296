const lastTaskByResource = new WeakMap();

/** Runs `task` once every task queued earlier for the object `resource` has settled. */
export const runExclusively = (resource, task) => {
  const previousTask = lastTaskByResource.get(resource) ?? Promise.resolve();
  const result = previousTask.then(() => task());
  lastTaskByResource.set(resource, Promise.allSettled([result]));
  return result;
};
