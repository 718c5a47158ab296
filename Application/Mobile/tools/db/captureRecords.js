import { LIST_NAMES } from '../rules/items';
import { insertCapture } from './captureStore';
import { refreshDerivedRows } from './cardStore';
import { findRow, findRows, insertRows, queryRows } from './rows';
import { indexSourceText } from './searchIndex';

// Every table with a `captureId`, apart from the derived ones and `jobs`.
const CHILD_TABLES = [
  ...LIST_NAMES,
  'removedItems',
  'quizSessions',
  'emailDrafts',
  'sourceTexts',
  'results',
];

export const listCaptureIds = async (connection) => {
  const sql = 'SELECT id FROM captures WHERE isDraft = FALSE ORDER BY sortKey';
  return (await queryRows(connection, sql)).map((row) => row.id);
};

/** Returns `{ capture, tables }` with every stored row of a capture, or null. */
export const readCaptureRecord = async (connection, id) => {
  const capture = await findRow(connection, 'captures', { id });
  if (!capture) return null;
  const tables = {};
  for (const table of CHILD_TABLES) {
    const rows = await findRows(connection, table, { captureId: id });
    tables[table] = rows.map(({ captureId, ...row }) => row);
  }
  return { capture, tables };
};

export const insertCaptureRecord = async (transaction, { capture, tables }) => {
  const captureId = capture.id;
  await insertCapture(transaction, capture);
  for (const table of CHILD_TABLES) {
    const rows = tables[table].map((row) => ({ ...row, captureId }));
    await insertRows(transaction, table, rows);
  }
  for (const { text } of tables.sourceTexts) await indexSourceText(transaction, captureId, text);
  await refreshDerivedRows(transaction, captureId);
};
