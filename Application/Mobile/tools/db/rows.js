import { UserFacingError } from '../rules/errors';

// Table and column names passed to these functions come from code. Values are always bound.

const MAX_ROWS_PER_INSERT = 200;
const SORT_KEYS_PER_SECOND = 1000;

const BOOLEAN_COLUMNS = new Set([
  'done',
  'hasSession',
  'hasSourceText',
  'hasSubmittedJob',
  'isDraft',
  'isEdited',
  'isPaused',
  'isSubmitted',
  'isTitleEdited',
  'lowConfidence',
  'savedToTrip',
]);

const JSON_COLUMNS = new Set([
  'allergens',
  'dietConflicts',
  'imagePaths',
  'skippedPageNumbers',
  'jobError',
  'options',
  'originalIdentity',
  'printedAllergens',
  'reminderBasis',
  'segments',
  'source',
]);

const encodeValue = (column, value) => {
  if (value == null) return null;
  if (JSON_COLUMNS.has(column)) return JSON.stringify(value);
  if (BOOLEAN_COLUMNS.has(column)) return Number(value);
  // The native bindings truncate text at a NUL character.
  return typeof value === 'string' ? value.replaceAll('\0', ' ') : value;
};

const decodeValue = (column, value) => {
  if (value === null) return null;
  if (JSON_COLUMNS.has(column)) return JSON.parse(value);
  return BOOLEAN_COLUMNS.has(column) ? Boolean(value) : value;
};

const encodeValues = (record) =>
  Object.entries(record).map(([column, value]) => encodeValue(column, value));

// sortKey is local to one database file, so it is not part of any record.
const decodeRow = ({ sortKey, ...row }) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [column, decodeValue(column, value)]),
  );

const listEqualities = (record) => Object.keys(record).map((column) => `${column} = ?`);

const formatCondition = (filter) => listEqualities(filter).join(' AND ') || 'TRUE';

export const queryRows = async (connection, sql, parameters = []) =>
  (await connection.getAllAsync(sql, parameters)).map(decodeRow);

export const queryRow = async (connection, sql, parameters) =>
  (await queryRows(connection, sql, parameters))[0] ?? null;

/** Returns the rows of `table` whose columns equal the values in `filter`. */
export const findRows = (connection, table, filter, orderBy = 'rowid') =>
  queryRows(
    connection,
    `SELECT * FROM ${table} WHERE ${formatCondition(filter)} ORDER BY ${orderBy}`,
    encodeValues(filter),
  );

export const findRow = async (connection, table, filter) =>
  (await findRows(connection, table, filter))[0] ?? null;

/** Runs a statement that writes to `table`, and records the table as changed. */
export const executeWrite = (transaction, table, sql, parameters = []) => {
  transaction.changedTables.add(table);
  return transaction.runAsync(sql, parameters);
};

const writeRows = (transaction, command, table, rows) => {
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  return executeWrite(
    transaction,
    table,
    `${command} INTO ${table} (${columns.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap((row) => columns.map((column) => encodeValue(column, row[column]))),
  );
};

/** Inserts `rows`, which all have the same keys. */
export const insertRows = async (transaction, table, rows) => {
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_INSERT) {
    await writeRows(transaction, 'INSERT', table, rows.slice(index, index + MAX_ROWS_PER_INSERT));
  }
};

/** Inserts a trip or a capture with the next free `sortKey` in the second of its `createdAt`. */
export const insertSortedRow = async (transaction, table, row) => {
  const firstKey = Math.floor(Date.parse(row.createdAt) / 1000) * SORT_KEYS_PER_SECOND;
  const { lastKey } = await queryRow(
    transaction,
    `SELECT max(sortKey) AS lastKey FROM ${table} WHERE sortKey >= ? AND sortKey < ?`,
    [firstKey, firstKey + SORT_KEYS_PER_SECOND],
  );
  const sortKey = lastKey === null ? firstKey : lastKey + 1;
  await insertRows(transaction, table, [{ ...row, sortKey }]);
};

export const replaceRow = (transaction, table, row) =>
  writeRows(transaction, 'INSERT OR REPLACE', table, [row]);

export const updateRows = (transaction, table, filter, changes) =>
  executeWrite(
    transaction,
    table,
    `UPDATE ${table} SET ${listEqualities(changes).join(', ')} WHERE ${formatCondition(filter)}`,
    [...encodeValues(changes), ...encodeValues(filter)],
  );

export const deleteRows = (transaction, table, filter) =>
  executeWrite(
    transaction,
    table,
    `DELETE FROM ${table} WHERE ${formatCondition(filter)}`,
    encodeValues(filter),
  );

/** Returns the row of `table` with `id`; throws when it was deleted after the screen read it. */
export const requireRow = async (connection, table, id) => {
  const row = await findRow(connection, table, { id });
  if (!row) throw new UserFacingError('This was removed or replaced, so it can’t be changed.');
  return row;
};
