import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import createModule from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.mjs';
import wasmAsset from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.wasm';
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js';
import { Asset } from 'expo-asset';

/** SQLite on IndexedDB. expo-sqlite's own web build lacks FTS5. */
export const openBrowserDatabase = async () => {
  const module = await createModule({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const sqlite = Factory(module);
  sqlite.vfs_register(await IDBBatchAtomicVFS.create('pocketcue-database', module), true);
  const connection = await sqlite.open_v2('pocketcue.db');
  const lockName = crypto.randomUUID();

  // The asynchronous build of SQLite is not reentrant.
  const executeSql = (sql, parameters = []) =>
    navigator.locks.request(lockName, async () => {
      const rows = [];
      for await (const statement of sqlite.statements(connection, sql)) {
        sqlite.bind_collection(statement, parameters);
        const columnNames = sqlite.column_names(statement);
        while ((await sqlite.step(statement)) === SQLITE_ROW) {
          rows.push(
            Object.fromEntries(
              sqlite.row(statement).map((value, index) => [columnNames[index], value]),
            ),
          );
        }
      }
      return { rows, changes: sqlite.changes(connection) };
    });

  return {
    execAsync: executeSql,
    runAsync: executeSql,
    getAllAsync: async (sql, parameters) => (await executeSql(sql, parameters)).rows,
    getFirstAsync: async (sql, parameters) => (await executeSql(sql, parameters)).rows[0] ?? null,
  };
};
