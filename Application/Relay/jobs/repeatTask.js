/** Calls `task` now and `intervalMs` after each run. Returns a function that stops it. */
export const repeatTask = (task, intervalMs, onError) => {
  let isStopped = false;
  const runTask = async () => {
    if (isStopped) return;
    await task().catch(onError);
    setTimeout(runTask, intervalMs).unref();
  };
  runTask();
  return () => (isStopped = true);
};
