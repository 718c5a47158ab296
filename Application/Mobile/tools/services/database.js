import { openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'pocketcue.db';

// FTS5 finalizes its own statements; finalizing them again on close crashes the process.
export const createDatabase = () =>
  openDatabaseSync(DATABASE_NAME, { finalizeUnusedStatementsBeforeClosing: false });
