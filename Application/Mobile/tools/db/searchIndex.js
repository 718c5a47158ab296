import { getListNames, ITEM_LISTS } from '../rules/items';
import { createSnippet } from '../rules/searchSnippet';
import { foldSearchText, splitPassages } from '../rules/searchText';
import { deleteRows, executeWrite, findRow, findRows, insertRows, queryRow } from './rows';

const FIELD_SEPARATOR = ' · ';

// Card text and source text have separate indexes, so an edit does not reindex a transcript.
const INDEX_NAMES_BY_TABLE = { trips: ['tripIndex'], captures: ['cardIndex', 'sourceIndex'] };

const writeIndexEntry = (transaction, { indexName, table, id, foldedText }) =>
  executeWrite(
    transaction,
    indexName,
    `INSERT OR REPLACE INTO ${indexName} (rowid, foldedText)
     VALUES ((SELECT searchId FROM ${table} WHERE id = ?), ?)`,
    [id, foldedText],
  );

// The title is indexed but has no passage: the Library row already displays it.
const indexCaptureText = async (transaction, { indexName, captureId, title = '', text }) => {
  const passages = splitPassages(text).map((passage, position) => ({
    captureId,
    indexName,
    position,
    foldedText: foldSearchText(passage),
    text: passage,
  }));
  await deleteRows(transaction, 'searchPassages', { captureId, indexName });
  await insertRows(transaction, 'searchPassages', passages);
  const foldedText = foldSearchText(title) + passages.map((passage) => passage.foldedText).join('');
  await writeIndexEntry(transaction, { indexName, table: 'captures', id: captureId, foldedText });
};

const formatItemLine = (listName, item) =>
  ITEM_LISTS[listName].searchFields
    .flatMap((field) => item[field] ?? [])
    .filter((value, index, values) => value !== values[index - 1])
    .join(FIELD_SEPARATOR);

/** Reindexes the title, items and email draft of a capture. */
export const indexCard = async (transaction, captureId) => {
  const { type, title } = await findRow(transaction, 'captures', { id: captureId });
  const lines = [];
  for (const listName of getListNames(type)) {
    const items = await findRows(transaction, listName, { captureId }, 'position');
    lines.push(...items.map((item) => formatItemLine(listName, item)));
  }
  const emailDraft = await findRow(transaction, 'emailDrafts', { captureId });
  if (emailDraft) lines.push(emailDraft.subject, emailDraft.body);
  const text = lines.join('\n');
  await indexCaptureText(transaction, { indexName: 'cardIndex', captureId, title, text });
};

export const indexSourceText = (transaction, captureId, text) =>
  indexCaptureText(transaction, { indexName: 'sourceIndex', captureId, text });

export const indexTrip = (transaction, { id, name, destination }) =>
  writeIndexEntry(transaction, {
    indexName: 'tripIndex',
    table: 'trips',
    id,
    foldedText: foldSearchText(`${name} ${destination ?? ''}`),
  });

/** Erases the index contents; deleting a row only marks its entries as deleted. */
export const clearSearchIndexes = async (transaction) => {
  for (const name of Object.values(INDEX_NAMES_BY_TABLE).flat()) {
    await executeWrite(transaction, name, `INSERT INTO ${name} (${name}) VALUES ('delete-all')`);
  }
};

/** Returns a subquery for the `searchId` of each row of `table` that contains every term. */
export const buildMatchQuery = (table, terms) => {
  const indexNames = INDEX_NAMES_BY_TABLE[table];
  const termQuery = indexNames
    .map((name) => `SELECT rowid AS searchId FROM ${name} WHERE ${name} MATCH ?`)
    .join(' UNION ');
  return {
    sql: terms.map(() => `SELECT searchId FROM (${termQuery})`).join(' INTERSECT '),
    // Folded terms contain no quotation marks, so quoting makes each a literal FTS5 phrase.
    parameters: terms.flatMap((term) => indexNames.map(() => `"${term}"`)),
  };
};

/** Returns a snippet for the first of `terms` that occurs outside the title, or null. */
export const findSnippet = async (connection, captureId, terms) => {
  for (const term of terms) {
    const passage = await queryRow(
      connection,
      `SELECT text FROM searchPassages WHERE captureId = ? AND instr(foldedText, ?)
       ORDER BY indexName, position LIMIT 1`,
      [captureId, term],
    );
    if (passage) return createSnippet(passage.text, term);
  }
  return null;
};
