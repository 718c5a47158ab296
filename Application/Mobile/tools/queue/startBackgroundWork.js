import { focusManager, onlineManager } from '@tanstack/react-query';
import { subscribeToChanges } from '../db/changeEvents';
import { deleteOrphanedFiles } from '../db/fileDeletionStore';
import { refreshAllowance } from './allowance';
import { createCoalescedTask } from './createCoalescedTask';
import { resetQueueStore } from './queueStore';
import { reconcileReminders } from './reconcileReminders';
import { startQueue } from './startQueue';

// For idempotent work that runs again at the next launch or return to the foreground.
const ignoreError = () => {};

/**
 * Starts the queue, reminder reconciliation, file clean-up and the allowance refresh.
 * `onError` receives storage errors of the queue. `catchUp()` resolves when all are idle.
 */
export const startBackgroundWork = (services, { onError }) => {
  const controller = new AbortController();
  const { signal } = controller;
  const createTask = (task) =>
    createCoalescedTask(async () => {
      if (!signal.aborted) await task();
    }, ignoreError);

  resetQueueStore();
  const fileCleanup = deleteOrphanedFiles(services).catch(ignoreError);
  const wakeQueue = startQueue(services, { signal, onError });
  const updateReminders = createTask(() => reconcileReminders(services));
  const updateAllowance = createTask(() => onlineManager.isOnline() && refreshAllowance(services));

  const catchUp = async () => {
    await Promise.all([fileCleanup, updateReminders(), updateAllowance(), wakeQueue()]);
    // A renewed allowance restarts the queue.
    await wakeQueue();
  };
  const catchUpIf = (condition) => {
    if (condition) catchUp();
  };

  const unsubscribeFunctions = [
    subscribeToChanges(['captures', 'actionItems', 'keyDates', 'settings'], updateReminders),
    focusManager.subscribe(catchUpIf),
    onlineManager.subscribe(catchUpIf),
  ];
  for (const unsubscribe of unsubscribeFunctions) signal.addEventListener('abort', unsubscribe);

  catchUp();
  return { catchUp, stop: () => controller.abort() };
};
