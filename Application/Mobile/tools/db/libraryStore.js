import { parseSearchTerms } from '../rules/searchText';
import { withConnection } from './connection';
import { queryRows } from './rows';
import { findSnippet } from './searchIndex';

const FILTERS = {
  all: { captureType: null, includesTrips: true },
  trips: { captureType: 'menu', includesTrips: true },
  meetings: { captureType: 'meeting', includesTrips: false },
  study: { captureType: 'study', includesTrips: false },
  documents: { captureType: 'document', includesTrips: false },
};

export const CAPTURE_ROW_COLUMNS = `id, type, title, createdAt, status, isPaused,
  NULL AS destination, NULL AS mealCount`;

const TRIP_ROW_COLUMNS = `id, 'trip', name, createdAt, NULL, FALSE, destination,
  (SELECT count(*) FROM captures JOIN dishes ON dishes.captureId = captures.id
   WHERE captures.tripId = trips.id AND dishes.savedToTrip = TRUE)`;

const SOURCES = {
  captures: { columns: CAPTURE_ROW_COLUMNS, indexName: 'captureIndex' },
  trips: { columns: TRIP_ROW_COLUMNS, indexName: 'tripIndex' },
};

const buildSelect = (table, terms) => {
  const { columns, indexName } = SOURCES[table];
  if (terms.length === 0)
    return { sql: `SELECT sortKey, ${columns} FROM ${table}`, parameters: [] };
  return {
    // CROSS JOIN makes the index the outer loop, so the scan stops once the page is full.
    sql: `SELECT ${indexName}.rowid AS sortKey, ${columns}
          FROM ${indexName}(?) CROSS JOIN ${table} ON ${table}.sortKey = ${indexName}.rowid`,
    // Folded terms contain no quotation marks, so quoting makes each a literal FTS5 phrase.
    parameters: [terms.map((term) => `"${term}"`).join(' AND ')],
  };
};

const buildCaptureSelect = (captureType, terms) => {
  const { sql, parameters } = buildSelect('captures', terms);
  return captureType
    ? { sql: `${sql} WHERE isDraft = FALSE AND type = ?`, parameters: [...parameters, captureType] }
    : { sql: `${sql} WHERE isDraft = FALSE`, parameters };
};

/** Returns one page of captures and trips, newest first. */
export const listLibraryRows = ({ database }, { filter, searchText = '', limit, offset }) =>
  withConnection(database, async (connection) => {
    const terms = parseSearchTerms(searchText);
    if (terms.length === 0 && searchText.trim() !== '') return [];

    const { captureType, includesTrips } = FILTERS[filter];
    const selects = [buildCaptureSelect(captureType, terms)];
    if (includesTrips) selects.push(buildSelect('trips', terms));
    const rows = await queryRows(
      connection,
      `${selects.map((select) => select.sql).join(' UNION ALL ')}
       ORDER BY sortKey DESC LIMIT ? OFFSET ?`,
      [...selects.flatMap((select) => select.parameters), limit, offset],
    );
    return Promise.all(
      rows.map(async (row) => ({ ...row, snippet: await findSnippet(connection, row.id, terms) })),
    );
  });
