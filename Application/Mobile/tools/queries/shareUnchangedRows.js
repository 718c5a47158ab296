import { replaceEqualDeep } from '@tanstack/react-query';

const isRowList = (value) => Array.isArray(value) && value[0]?.id !== undefined;

const shareRows = (previousRows, rows) => {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  return rows.map((row) => replaceEqualDeep(previousRowsById.get(row.id), row));
};

/**
 * Structural sharing that pairs rows by `id`. The default pairs them by index, so removing one
 * row would give every later row a new identity and render it again.
 */
export const shareUnchangedRows = (previousData, data) => {
  const sharedData = replaceEqualDeep(previousData, data);
  if (sharedData === previousData || !previousData || !data) return sharedData;
  if (Array.isArray(data)) return shareRows(previousData, data);

  const changedLists = Object.keys(data)
    .filter((key) => sharedData[key] !== previousData[key])
    .filter((key) => isRowList(previousData[key]) && isRowList(data[key]))
    .map((key) => [key, shareRows(previousData[key], data[key])]);
  return { ...sharedData, ...Object.fromEntries(changedLists) };
};
