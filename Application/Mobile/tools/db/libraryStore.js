import { parseSearchTerms } from '../rules/searchText';
import { withConnection } from './connection';
import { queryRows } from './rows';
import { buildMatchQuery, findSnippet } from './searchIndex';

const FILTERS = {
  all: { captureType: null, includesTrips: true },
  trips: { captureType: 'menu', includesTrips: true },
  meetings: { captureType: 'meeting', includesTrips: false },
  study: { captureType: 'study', includesTrips: false },
  documents: { captureType: 'document', includesTrips: false },
};

export const CAPTURE_ROW_COLUMNS = `id, type, title, createdAt, status, isPaused,
  imagePaths ->> 0 AS thumbnailPath, NULL AS destination, NULL AS mealCount`;

const TRIP_ROW_COLUMNS = `id, 'trip', name, createdAt, NULL, FALSE, NULL, destination,
  (SELECT count(*) FROM captures JOIN dishes ON dishes.captureId = captures.id
   WHERE captures.tripId = trips.id AND dishes.savedToTrip = TRUE)`;

// CROSS JOIN fixes the join order, so the search index drives the query.
const buildSource = (table, terms) => {
  if (terms.length === 0) return { sql: table, parameters: [] };
  const { sql, parameters } = buildMatchQuery(table, terms);
  return { sql: `(${sql}) CROSS JOIN ${table} USING (searchId)`, parameters };
};

const buildCaptureSelect = (captureType, terms) => {
  const source = buildSource('captures', terms);
  const sql = `SELECT ${CAPTURE_ROW_COLUMNS} FROM ${source.sql} WHERE isDraft = FALSE`;
  return captureType
    ? { sql: `${sql} AND type = ?`, parameters: [...source.parameters, captureType] }
    : { sql, parameters: source.parameters };
};

const buildTripSelect = (terms) => {
  const { sql, parameters } = buildSource('trips', terms);
  return { sql: `SELECT ${TRIP_ROW_COLUMNS} FROM ${sql}`, parameters };
};

/** Returns one page of captures and trips, newest first. */
export const listLibraryRows = ({ database }, { filter, searchText = '', limit, offset }) =>
  withConnection(database, async (connection) => {
    const terms = parseSearchTerms(searchText);
    if (terms.length === 0 && searchText.trim() !== '') return [];

    const { captureType, includesTrips } = FILTERS[filter];
    const selects = [buildCaptureSelect(captureType, terms)];
    if (includesTrips) selects.push(buildTripSelect(terms));
    const rows = await queryRows(
      connection,
      `${selects.map((select) => select.sql).join(' UNION ALL ')}
       ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?`,
      [...selects.flatMap((select) => select.parameters), limit, offset],
    );
    return Promise.all(
      rows.map(async (row) => ({ ...row, snippet: await findSnippet(connection, row.id, terms) })),
    );
  });
