import { CARD_JOB_KINDS } from '../rules/captureStatus';
import { validateFields } from '../rules/fieldSchemas';
import { createItem, getListNames, LIST_NAMES } from '../rules/items';
import { mergeItems, omitRemovedItems } from '../rules/mergeItems';
import { runInTransaction, withConnection } from './connection';
import {
  deleteRows,
  findRow,
  findRows,
  insertRows,
  queryRow,
  replaceRow,
  requireRow,
  updateRows,
} from './rows';
import { indexCard, indexSourceText } from './searchIndex';
import { refreshStudySet } from './studyStore';

const readItemLists = async (connection, { id, type }) => {
  const lists = Object.fromEntries(LIST_NAMES.map((listName) => [listName, []]));
  for (const listName of getListNames(type)) {
    lists[listName] = await findRows(connection, listName, { captureId: id }, 'position');
  }
  return lists;
};

/** Returns a capture with everything that its screen displays, or null. */
export const getCard = ({ database }, captureId) =>
  withConnection(database, async (connection) => {
    const capture = await queryRow(
      connection,
      `SELECT *, (SELECT name FROM trips WHERE trips.id = tripId) AS tripName,
         EXISTS (SELECT 1 FROM sourceTexts WHERE captureId = captures.id) AS hasSourceText,
         (SELECT resultJson -> 'skippedPageNumbers' FROM results
          WHERE captureId = captures.id AND json_valid(resultJson)) AS skippedPageNumbers,
         (SELECT kind FROM jobs WHERE captureId = captures.id AND state = 'active') AS activeJob
       FROM captures WHERE id = ?`,
      [captureId],
    );
    if (!capture) return null;
    return {
      ...capture,
      ...(await readItemLists(connection, capture)),
      activeJob: CARD_JOB_KINDS.includes(capture.activeJob) ? capture.activeJob : null,
      emailDraft: await findRow(connection, 'emailDrafts', { captureId }),
      lastQuizSession: await queryRow(
        connection,
        'SELECT * FROM quizSessions WHERE captureId = ? ORDER BY startedAt DESC LIMIT 1',
        [captureId],
      ),
    };
  });

export const getSourceText = ({ database }, captureId) =>
  withConnection(database, (connection) => findRow(connection, 'sourceTexts', { captureId }));

/** Recomputes the rows that are derived from a card's title and items. */
export const refreshDerivedRows = async (transaction, captureId) => {
  await indexCard(transaction, captureId);
  await refreshStudySet(transaction, captureId);
};

export const writeSourceText = async (transaction, { captureId, text, segments = null }) => {
  await replaceRow(transaction, 'sourceTexts', { captureId, text, segments });
  await indexSourceText(transaction, captureId, text);
};

const getGeneratedValues = (result, listName) =>
  listName === 'dishes' ? [...result.dishes, ...result.otherDishes] : result[listName];

/** Merges a validated structuring `result` into its capture. */
export const writeResult = async (transaction, { captureId, result, createId, now }) => {
  const capture = await requireRow(transaction, 'captures', captureId);
  for (const listName of getListNames(capture.type)) {
    const existingItems = await findRows(transaction, listName, { captureId }, 'position');
    const generatedItems = getGeneratedValues(result, listName).map((values) =>
      createItem(listName, values, { id: createId(), captureId, now }),
    );
    const removedItems = await findRows(transaction, 'removedItems', { captureId, listName });
    const newItems = omitRemovedItems(generatedItems, { existingItems, removedItems });
    const items = mergeItems(listName, existingItems, newItems);
    await deleteRows(transaction, listName, { captureId });
    await insertRows(
      transaction,
      listName,
      items.map((item, position) => ({ ...item, position })),
    );
  }

  const { sourceText, ...card } = result;
  if (sourceText) await writeSourceText(transaction, { captureId, text: sourceText });
  await replaceRow(transaction, 'results', { captureId, resultJson: JSON.stringify(card) });
  const changes = {
    title: capture.isTitleEdited ? capture.title : (result.title ?? capture.title),
    menuLanguage: result.menuLanguage,
    droppedItemCount: result.droppedItemCount,
  };
  await updateRows(transaction, 'captures', { id: captureId }, changes);
  await refreshDerivedRows(transaction, captureId);
};

export const writeEmailDraft = async (transaction, { captureId, subject, body }) => {
  const updatedAt = new Date().toISOString();
  await replaceRow(transaction, 'emailDrafts', { captureId, subject, body, updatedAt });
  await indexCard(transaction, captureId);
};

export const updateEmailDraft = ({ database }, { captureId, changes }) =>
  runInTransaction(database, async (transaction) => {
    await requireRow(transaction, 'captures', captureId);
    const draft = await findRow(transaction, 'emailDrafts', { captureId });
    await writeEmailDraft(transaction, { ...draft, ...validateFields('emailDraft', changes) });
  });

export const renameCapture = ({ database }, { captureId, title }) =>
  runInTransaction(database, async (transaction) => {
    const { id } = await requireRow(transaction, 'captures', captureId);
    const changes = { ...validateFields('capture', { title }), isTitleEdited: true };
    await updateRows(transaction, 'captures', { id }, changes);
    await indexCard(transaction, id);
  });
