import initSqlJs from 'sql.js/dist/sql-wasm';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { insertDataset } from '../../src/db/dataset.repository';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { createReminderSync } from '../../src/services/reminder.service';
import { createFakeAdapters } from '../fakes/fakeAdapters';

let SQL;

beforeAll(async () => {
  SQL = await initSqlJs();
});

/** Opens real SQLite in memory, empty or from the `bytes` of a database file. */
export function openEmptyDatabase(bytes) {
  return openSqlJsDatabase(SQL, { bytes });
}

export function createDatabase(dataset) {
  const database = openEmptyDatabase();
  initializeDatabase(database);
  if (dataset) database.withTransactionSync(() => insertDataset(database, dataset));
  return database;
}

/** Returns what services take as `dependencies`, with fake adapters. */
export function createDependencies(dataset) {
  const database = createDatabase(dataset);
  const adapters = createFakeAdapters(database);
  return {
    ...adapters,
    database,
    reminderSync: createReminderSync(database, adapters.reminderScheduler),
  };
}

/** Makes every write fail until `shouldFail` is false again. */
export function setWriteFailure(database, shouldFail) {
  database.execSync(`PRAGMA query_only = ${shouldFail ? 'ON' : 'OFF'}`);
}
