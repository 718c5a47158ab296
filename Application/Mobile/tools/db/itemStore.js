import { moveDishToRank, renumberRanks } from '../rules/dishRanking';
import { validateFields } from '../rules/fieldSchemas';
import { createItem, getEditChanges, ITEM_LISTS } from '../rules/items';
import { moveReminderToDate } from '../rules/reminderTime';
import { refreshDerivedRows } from './cardStore';
import { runInTransaction } from './connection';
import { getReminderSettings } from './reminderStore';
import { deleteRows, findRows, insertRows, queryRow, requireRow, updateRows } from './rows';

const getReminderChanges = async (services, { listName, item, changes }) => {
  const { dateField } = ITEM_LISTS[listName];
  const isDateChanged = dateField in changes && changes[dateField] !== item[dateField];
  if (!item.reminderId || !isDateChanged) return {};
  return moveReminderToDate(changes[dateField], await getReminderSettings(services), new Date());
};

/** Saves the order and ranks that `reorder(dishes)` returns. */
const reorderDishes = async (transaction, captureId, reorder) => {
  const dishes = await findRows(transaction, 'dishes', { captureId }, 'position');
  for (const [position, { id, rank }] of reorder(dishes).entries()) {
    await updateRows(transaction, 'dishes', { id }, { rank, position });
  }
};

export const updateItem = (services, { listName, itemId, changes: input }) =>
  runInTransaction(services.database, async (transaction) => {
    const changes = validateFields(listName, input);
    const item = await requireRow(transaction, listName, itemId);
    const reminderChanges = await getReminderChanges(services, { listName, item, changes });
    const allChanges = { ...getEditChanges(item, changes), ...reminderChanges };
    await updateRows(transaction, listName, { id: itemId }, allChanges);
    if (changes.rank) {
      await reorderDishes(transaction, item.captureId, (dishes) =>
        moveDishToRank(dishes, itemId, changes.rank),
      );
    }
    await refreshDerivedRows(transaction, item.captureId);
  });

/** Appends an item that the user typed and returns it. */
export const addItem = ({ database, createId }, { captureId, listName, values }) =>
  runInTransaction(database, async (transaction) => {
    await requireRow(transaction, 'captures', captureId);
    const { position } = await queryRow(
      transaction,
      `SELECT coalesce(max(position) + 1, 0) AS position FROM ${listName} WHERE captureId = ?`,
      [captureId],
    );
    const context = { id: createId(), captureId, now: new Date() };
    const item = {
      ...createItem(listName, validateFields(listName, values), context),
      position,
      isEdited: true,
    };
    await insertRows(transaction, listName, [item]);
    await refreshDerivedRows(transaction, captureId);
    return item;
  });

export const removeItem = ({ database }, { listName, itemId }) =>
  runInTransaction(database, async (transaction) => {
    const { id, captureId, originalIdentity } = await requireRow(transaction, listName, itemId);
    await deleteRows(transaction, listName, { id });
    await insertRows(transaction, 'removedItems', [{ captureId, listName, originalIdentity }]);
    if (listName === 'dishes') await reorderDishes(transaction, captureId, renumberRanks);
    await refreshDerivedRows(transaction, captureId);
  });

export const setTaskDone = ({ database }, { itemId, done }) =>
  runInTransaction(database, async (transaction) => {
    const { id } = await requireRow(transaction, 'actionItems', itemId);
    await updateRows(transaction, 'actionItems', { id }, { done });
  });
