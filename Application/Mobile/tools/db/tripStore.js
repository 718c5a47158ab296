import { UserFacingError } from '../rules/errors';
import { getTripDateError, validateFields } from '../rules/fieldSchemas';
import { runInTransaction, withConnection } from './connection';
import { CAPTURE_ROW_COLUMNS } from './libraryStore';
import {
  deleteRows,
  findRow,
  findRows,
  insertSortedRow,
  queryRows,
  requireRow,
  updateRows,
} from './rows';
import { indexTrip } from './searchIndex';

export const listTrips = ({ database }) =>
  withConnection(database, (connection) => findRows(connection, 'trips', {}, 'sortKey DESC'));

/** Returns a trip with its saved meals and its menus, or null. */
export const getTrip = ({ database }, tripId) =>
  withConnection(database, async (connection) => {
    const trip = await findRow(connection, 'trips', { id: tripId });
    if (!trip) return null;
    const meals = await queryRows(
      connection,
      `SELECT dishes.*, title AS captureTitle,
         coalesce(imagePaths ->> (source ->> 'page' - 1), imagePaths ->> 0) AS thumbnailPath
       FROM captures JOIN dishes ON dishes.captureId = captures.id
       WHERE tripId = ? AND savedToTrip = TRUE ORDER BY savedAt DESC, position`,
      [tripId],
    );
    const menus = await queryRows(
      connection,
      `SELECT ${CAPTURE_ROW_COLUMNS}, NULL AS snippet FROM captures
       WHERE tripId = ? AND NOT isDraft ORDER BY sortKey DESC`,
      [tripId],
    );
    return { ...trip, meals, menus };
  });

export const insertTrip = async (transaction, trip) => {
  await insertSortedRow(transaction, 'trips', trip);
  await indexTrip(transaction, trip);
};

export const createTrip = ({ database, createId }, { name, destination }) =>
  runInTransaction(database, async (transaction) => {
    const trip = {
      id: createId(),
      ...validateFields('trip', { name, destination }),
      startDate: null,
      endDate: null,
      createdAt: new Date().toISOString(),
    };
    await insertTrip(transaction, trip);
    return trip;
  });

export const updateTrip = ({ database }, { tripId, changes: input }) =>
  runInTransaction(database, async (transaction) => {
    const changes = validateFields('trip', input);
    const trip = { ...(await requireRow(transaction, 'trips', tripId)), ...changes };
    const dateError = getTripDateError(trip);
    if (dateError) throw new UserFacingError(dateError);
    await updateRows(transaction, 'trips', { id: tripId }, changes);
    await indexTrip(transaction, trip);
  });

/** Deletes a trip. Its menus and their saved meals remain, with `tripId` cleared. */
export const deleteTrip = ({ database }, { tripId }) =>
  runInTransaction(database, (transaction) => deleteRows(transaction, 'trips', { id: tripId }));

export const saveMeal = ({ database }, { itemId, savedToTrip, tripId }) =>
  runInTransaction(database, async (transaction) => {
    const { id, captureId } = await requireRow(transaction, 'dishes', itemId);
    if (tripId) {
      await requireRow(transaction, 'trips', tripId);
      await updateRows(transaction, 'captures', { id: captureId }, { tripId });
    }
    const savedAt = savedToTrip ? new Date().toISOString() : null;
    await updateRows(transaction, 'dishes', { id }, { savedToTrip, savedAt });
  });
