// expo-sqlite's asynchronous API on real SQLite.
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { createNativeFunction } from '../appProcess';
import { deviceState } from '../deviceState';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE)\b/i;

// Like expo-sqlite, handles that have the same name share a connection.
const connections = new Map();

const getConnection = (name) => {
  if (!connections.has(name)) {
    const connection = new Database(path.join(deviceState.storageDirectory, name));
    // This build has no shared memory, so WAL mode requires exclusive locking.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE');
    // foreign_keys defaults to OFF on a phone and to ON in this build of SQLite.
    connection.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF');
    connections.set(name, connection);
  }
  return connections.get(name);
};

/** Rolls back open transactions, as recovery after a kill does. */
export const closeDatabases = () => {
  connections.forEach((connection) => connection.close());
  connections.clear();
};

const openDatabaseSync = (name) => {
  const createMethod = (methodName) =>
    createNativeFunction((sql, ...parameters) => {
      if (deviceState.isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error('Error code 13: database or disk is full');
      }
      return getConnection(name)[methodName](sql, parameters.flat());
    });
  return {
    execAsync: createMethod('exec'),
    runAsync: createMethod('run'),
    getAllAsync: createMethod('all'),
    getFirstAsync: createMethod('get'),
  };
};

export const sqliteFake = {
  openDatabaseSync,
  openDatabaseAsync: createNativeFunction(openDatabaseSync),
};
