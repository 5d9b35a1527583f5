import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { listAllChildren } from '../../src/db/children.repository';
import { insertDataset } from '../../src/db/dataset.repository';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { updateSettings } from '../../src/db/settings.repository';
import { runTransaction } from '../../src/db/transactions';
import { openSqlJsDatabase } from '../sqlJsDatabase';

const STORAGE_KEY = 'minutekeep.db';

/** Opens the database that IndexedDB holds, and with `shouldPersist` stores it after each write. */
export async function openBrowserDatabase(shouldPersist) {
  const SQL = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  let timer;

  // Transactions are synchronous, so none is open when the timer fires.
  function schedulePersistence() {
    if (!shouldPersist) return;
    clearTimeout(timer);
    timer = setTimeout(() => set(STORAGE_KEY, database.serializeSync()));
  }

  const database = openSqlJsDatabase(SQL, {
    bytes: await get(STORAGE_KEY),
    onWrite: schedulePersistence,
  });
  return database;
}

export function seedEmptyDatabase(database, dataset) {
  initializeDatabase(database);
  if (listAllChildren(database).length > 0) return;
  runTransaction(database, () => {
    insertDataset(database, dataset);
    updateSettings(database, { disclaimerAccepted: true });
  });
}
