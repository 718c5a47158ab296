/**
 * Returns a function that starts `task`, or, if it is running, makes it run once more afterwards.
 * The returned promise resolves when no run is outstanding. Errors go to `onError`.
 */
export const createCoalescedTask = (task, onError) => {
  let currentRun = null;
  let isRequested = false;

  const runUntilIdle = async () => {
    while (isRequested) {
      isRequested = false;
      await task().catch(onError);
    }
    currentRun = null;
  };

  return () => {
    isRequested = true;
    currentRun ??= Promise.resolve().then(runUntilIdle);
    return currentRun;
  };
};
