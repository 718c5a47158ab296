import { UserFacingError } from '../rules/errors';
import { publishChanges } from './changeEvents';
import library from './migrations/001_library';
import { runExclusively } from './runExclusively';

// MIGRATIONS[n] upgrades schema version n to n + 1.
const MIGRATIONS = [library];

// Foreign keys are off by default, and Android has no /tmp for SQLite's temporary files.
const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA journal_mode = WAL';

const preparedDatabases = new WeakSet();

const commitOrRollBack = async (database, work) => {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await Promise.allSettled([database.execAsync('ROLLBACK')]);
    throw error;
  }
};

const prepareDatabase = async (database) => {
  await database.execAsync(CONNECTION_PRAGMAS);
  const { user_version: schemaVersion } = await database.getFirstAsync('PRAGMA user_version', []);
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError('Your library was saved by a newer Pocketcue. Update the app.');
  }
  for (let version = schemaVersion; version < MIGRATIONS.length; version += 1) {
    await commitOrRollBack(database, () =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`),
    );
  }
  preparedDatabases.add(database);
};

/**
 * Runs `work(database)` with exclusive use of the one connection. Reads are queued too, since
 * they would otherwise see uncommitted rows. Not reentrant.
 */
export const withConnection = (database, work) =>
  runExclusively(database, async () => {
    if (!preparedDatabases.has(database)) await prepareDatabase(database);
    return work(database);
  });

/** Runs `work(transaction)` atomically, then publishes the tables that it changed. */
export const runInTransaction = (database, work) =>
  withConnection(database, async () => {
    const transaction = {
      runAsync: (sql, parameters) => database.runAsync(sql, parameters),
      getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
      changedTables: new Set(),
    };
    const result = await commitOrRollBack(database, () => work(transaction));
    publishChanges(transaction.changedTables);
    return result;
  });
