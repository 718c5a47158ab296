import { addItem, removeItem, setTaskDone, updateItem } from '../db/itemStore';
import { clearReminder } from '../db/reminderStore';
import { setReminder } from '../queue/reconcileReminders';
import { getEditChanges } from '../rules/items';
import { OPEN_TASKS_QUERY_KEY } from './attention';
import { createCardUpdate } from './cards';
import { useOptimisticMutation, useStoreMutation } from './storeHooks';

/** Returns an optimistic update that merges `getChanges(item)` into one item of a cached card. */
export const createItemUpdate = ({ captureId, listName, itemId }, getChanges) =>
  createCardUpdate(captureId, (card) => ({
    [listName]: card[listName].map((item) =>
      item.id === itemId ? { ...item, ...getChanges(item) } : item,
    ),
  }));

const omitItem = (items, itemId) => items.filter((item) => item.id !== itemId);

const createOpenTaskRemoval = (itemId) => ({
  queryKey: OPEN_TASKS_QUERY_KEY,
  update: (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, rows: omitItem(page.rows, itemId) })),
  }),
});

export const useUpdateItem = () =>
  useOptimisticMutation(updateItem, ({ changes, ...target }) => [
    createItemUpdate(target, (item) => getEditChanges(item, changes)),
  ]);

export const useAddItem = () => useStoreMutation(addItem);

export const useRemoveItem = () =>
  useOptimisticMutation(removeItem, ({ captureId, listName, itemId }) => [
    createCardUpdate(captureId, (card) => ({ [listName]: omitItem(card[listName], itemId) })),
  ]);

export const useSetTaskDone = () =>
  useOptimisticMutation(setTaskDone, ({ captureId, itemId, done }) => [
    createItemUpdate({ captureId, listName: 'actionItems', itemId }, () => ({ done })),
    ...(done ? [createOpenTaskRemoval(itemId)] : []),
  ]);

export const useSetReminder = () => useStoreMutation(setReminder);

export const useCancelReminder = () => useStoreMutation(clearReminder);
