import { getListNames, ITEM_LISTS } from '../rules/items';
import { createSnippet } from '../rules/searchSnippet';
import { foldSearchText, splitPassages } from '../rules/searchText';
import { deleteRows, executeWrite, findRow, findRows, insertRows, queryRow } from './rows';

const FIELD_SEPARATOR = ' · ';

/** Replaces the passages of one `section` ("card" or "source") and reindexes the capture. */
const indexSection = async (transaction, { captureId, section, text }) => {
  const passages = splitPassages(text).map((passage, position) => ({
    captureId,
    section,
    position,
    foldedText: foldSearchText(passage),
    text: passage,
  }));
  await deleteRows(transaction, 'searchPassages', { captureId, section });
  await insertRows(transaction, 'searchPassages', passages);

  // The title is indexed but has no passage: the Library row already displays it.
  const { title } = await findRow(transaction, 'captures', { id: captureId });
  await executeWrite(
    transaction,
    'captureIndex',
    `INSERT OR REPLACE INTO captureIndex (rowid, foldedText)
     SELECT sortKey, ? || (SELECT coalesce(group_concat(foldedText, '' ORDER BY section, position), '')
                           FROM searchPassages WHERE captureId = captures.id)
     FROM captures WHERE id = ?`,
    [foldSearchText(title), captureId],
  );
};

const formatItemLine = (listName, item) =>
  ITEM_LISTS[listName].searchFields
    .flatMap((field) => item[field] ?? [])
    .filter((value, index, values) => value !== values[index - 1])
    .join(FIELD_SEPARATOR);

/** Reindexes the title, items and email draft of a capture. */
export const indexCard = async (transaction, captureId) => {
  const { type } = await findRow(transaction, 'captures', { id: captureId });
  const lines = [];
  for (const listName of getListNames(type)) {
    const items = await findRows(transaction, listName, { captureId }, 'position');
    lines.push(...items.map((item) => formatItemLine(listName, item)));
  }
  const emailDraft = await findRow(transaction, 'emailDrafts', { captureId });
  if (emailDraft) lines.push(emailDraft.subject, emailDraft.body);
  await indexSection(transaction, { captureId, section: 'card', text: lines.join('\n') });
};

export const indexSourceText = (transaction, captureId, text) =>
  indexSection(transaction, { captureId, section: 'source', text });

export const indexTrip = (transaction, { id, name, destination }) =>
  executeWrite(
    transaction,
    'tripIndex',
    'INSERT OR REPLACE INTO tripIndex (rowid, foldedText) SELECT sortKey, ? FROM trips WHERE id = ?',
    [foldSearchText(`${name} ${destination ?? ''}`), id],
  );

/** Erases the index contents; deleting a row only marks its entries as deleted. */
export const clearSearchIndexes = async (transaction) => {
  for (const name of ['tripIndex', 'captureIndex']) {
    await executeWrite(transaction, name, `INSERT INTO ${name} (${name}) VALUES ('delete-all')`);
  }
};

/** Returns a snippet for the first of `terms` that occurs outside the title, or null. */
export const findSnippet = async (connection, captureId, terms) => {
  for (const term of terms) {
    const passage = await queryRow(
      connection,
      `SELECT text FROM searchPassages WHERE captureId = ? AND instr(foldedText, ?)
       ORDER BY section, position LIMIT 1`,
      [captureId, term],
    );
    if (passage) return createSnippet(passage.text, term);
  }
  return null;
};
